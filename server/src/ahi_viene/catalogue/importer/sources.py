"""Finds the GTFS feed and the route maps of a source, and reads them into one draft."""

import zipfile
import zlib
from pathlib import Path

from ahi_viene.catalogue.importer.config import CONFIG_FILE_NAME, CatalogueConfig
from ahi_viene.catalogue.importer.draft import Draft
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.gtfs.feed import REQUIRED_FILE_NAMES, read_feed
from ahi_viene.catalogue.importer.log import ImportLog

MAX_SOURCE_MEGABYTES = 500
"""Limit on the uncompressed size of a source."""

_ROUTE_MAP_SUFFIXES = (".kml", ".kmz", ".geojson", ".gpkg")
_ARCHIVE_SUFFIXES = (".zip", ".kmz")
_BASEMAP_FILE_NAME = "basemap.geojson"


def find_config(source: Path) -> Path | None:
    """Return the catalogue.toml in or beside `source`."""
    directories = [source] if source.is_dir() else [source.parent]
    if source.name in ("gtfs", "route_maps"):
        directories.append(source.parent)
    paths = (directory / CONFIG_FILE_NAME for directory in directories)
    return next((path for path in paths if path.is_file()), None)


def read_source(source: Path, config: CatalogueConfig, log: ImportLog) -> Draft:
    if not source.exists():
        raise CatalogueImportError(f"{source}: no such file or directory")
    feed_path = _find_feed(source)
    map_paths = _find_route_maps(source, has_feed=feed_path is not None)
    if feed_path is None and not map_paths:
        raise CatalogueImportError(
            f"{source}: expected a GTFS zip or directory, or route maps "
            f"({', '.join(_ROUTE_MAP_SUFFIXES)})"
        )

    input_paths = list(map_paths)
    if feed_path:
        input_paths.extend(feed_path.glob("*.txt") if feed_path.is_dir() else [feed_path])
    megabytes = sum(map(_measure_uncompressed_bytes, input_paths)) / 1_000_000
    if megabytes > MAX_SOURCE_MEGABYTES:
        raise CatalogueImportError(
            f"{source.name}: {megabytes:.0f} MB uncompressed exceeds the limit of "
            f"{MAX_SOURCE_MEGABYTES} MB"
        )

    draft = _read_feed_path(feed_path, log) if feed_path else Draft()
    if map_paths:
        # GDAL is slow to load, and only route maps need it.
        from ahi_viene.catalogue.importer.route_maps.reader import read_route_maps

        feed_route_ids = {route.id for route in draft.routes}
        draft.routes += read_route_maps(map_paths, config.route_maps, feed_route_ids, log)
    return draft


def _find_feed(source: Path) -> Path | None:
    if source.is_file():
        return source if source.suffix.lower() == ".zip" else None
    if any((source / name).exists() for name in REQUIRED_FILE_NAMES):
        return source
    paths = [path for path in (source / "gtfs.zip", source / "gtfs") if path.exists()]
    if len(paths) > 1:
        raise CatalogueImportError(f"{source}: holds both gtfs.zip and gtfs/; remove one")
    return paths[0] if paths else None


def _find_route_maps(source: Path, *, has_feed: bool) -> list[Path]:
    """Beside a feed only `route_maps*` is read, since other map files are not routes."""
    if source.is_file():
        paths = [source]
    else:
        paths = [*source.glob("route_maps*"), *source.glob("route_maps*/**/*")]
        if not paths and not has_feed:
            paths = [path for path in source.rglob("*") if path.name != _BASEMAP_FILE_NAME]
    return sorted(
        path
        for path in paths
        if path.suffix.lower() in _ROUTE_MAP_SUFFIXES and not path.name.startswith(".")
    )


def _open_archive(path: Path) -> zipfile.ZipFile:
    try:
        return zipfile.ZipFile(path)
    except (zipfile.BadZipFile, OSError) as error:
        raise CatalogueImportError(f"{path.name}: cannot open the archive: {error}") from error


def _measure_uncompressed_bytes(path: Path) -> int:
    if path.suffix.lower() not in _ARCHIVE_SUFFIXES:
        return path.stat().st_size
    with _open_archive(path) as archive:
        return sum(member.file_size for member in archive.infolist())


def _read_feed_path(path: Path, log: ImportLog) -> Draft:
    if path.is_dir():
        return read_feed(path, log)
    with _open_archive(path) as archive:
        # Zipping a directory rather than its files puts the feed below the archive's root.
        members = (name.rpartition("/") for name in archive.namelist())
        roots = {directory + slash for directory, slash, name in members if name == "routes.txt"}
        if len(roots) > 1:
            raise CatalogueImportError(
                f"{path.name}: holds several feeds: {', '.join(sorted(roots))}"
            )
        try:
            return read_feed(zipfile.Path(archive, min(roots, default="")), log)
        except (zipfile.BadZipFile, zlib.error, RuntimeError) as error:
            raise CatalogueImportError(f"{path.name}: cannot read the archive: {error}") from error
