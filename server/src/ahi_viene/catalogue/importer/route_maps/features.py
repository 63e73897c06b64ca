"""Reads the lines and points of one map file through GDAL, in latitude and longitude."""

import math
import unicodedata
import warnings
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

import numpy as np
import pyogrio
import pyogrio.raw
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import Transformer
from pyproj.exceptions import ProjError

from ahi_viene.catalogue.importer.columns import normalise_column_name
from ahi_viene.catalogue.importer.coordinates import describe_invalid_position, is_valid_position
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.lines import Coordinates, remove_repeated_points
from ahi_viene.catalogue.importer.log import ImportLog

_WGS84 = "EPSG:4326"


@dataclass(eq=False)
class Feature:
    """A line or a point. Each part of a multi-part geometry is its own feature."""

    location: str
    """The file, layer and feature number, for messages."""
    layer_name: str
    attributes: dict[str, Any]
    coordinates: Coordinates

    def get_text(self, name: str) -> str:
        """Return the attribute `name`, in any letter case, as text; empty when it has no value."""
        value = self.attributes.get(normalise_column_name(name))
        # GDAL reads an integer column that has empty cells as floats, with NaN for those cells.
        if isinstance(value, float):
            return "" if math.isnan(value) else str(value).removesuffix(".0")
        text = "" if value is None else str(value).replace("\0", "")
        return " ".join(unicodedata.normalize("NFC", text).split())


@dataclass
class MapFile:
    path: Path
    lines: list[Feature] = field(default_factory=list)
    points: list[Feature] = field(default_factory=list)


def read_map_file(path: Path, log: ImportLog) -> MapFile:
    log.report_progress(f"Reading {path.name}")
    map_file = MapFile(path)
    with warnings.catch_warnings(record=True, action="always", category=RuntimeWarning) as caught:
        try:
            layer_names = [name for name, geometry in pyogrio.list_layers(path) if geometry]
            for layer_name in layer_names:
                label = path.name if len(layer_names) == 1 else f"{path.name}, layer {layer_name}"
                _read_layer(map_file, layer_name, label, log)
        except (DataSourceError, DataLayerError, ProjError, UnicodeDecodeError) as error:
            raise CatalogueImportError(f"{path.name}: cannot read the map: {error}") from error
    if not map_file.lines and not map_file.points:
        raise CatalogueImportError(
            f"{path.name}: it has no lines or points (a KML network link has none)"
        )
    log.notes += {f"{path.name}: {warning.message}" for warning in caught}
    return map_file


def _read_layer(map_file: MapFile, layer_name: str, label: str, log: ImportLog) -> None:
    metadata, _, encoded_geometries, columns = pyogrio.raw.read(
        map_file.path, layer=layer_name, force_2d=True, datetime_as_string=True
    )
    geometries = shapely.from_wkb(encoded_geometries, on_invalid="ignore")
    if metadata["crs"] not in (None, _WGS84):
        transformer = Transformer.from_crs(metadata["crs"], _WGS84, always_xy=True)
        geometries = shapely.transform(geometries, transformer.transform, interleaved=False)
    for index in np.flatnonzero(shapely.get_num_coordinates(geometries) == 0).tolist():
        log.skipped.append(f"{label}, feature {index + 1}: it has no valid geometry")

    column_values = {
        normalise_column_name(name): column.tolist()
        for name, column in zip(metadata["fields"], columns, strict=True)
    }
    for index, geometry_type, coordinates in _split_into_parts(geometries):
        attributes = {name: values[index] for name, values in column_values.items()}
        feature = Feature(f"{label}, feature {index + 1}", layer_name, attributes, coordinates)
        for lat, lon in coordinates.tolist():
            if not is_valid_position(lat, lon):
                cause = describe_invalid_position(lat, lon)
                raise CatalogueImportError(f"{feature.location}: {cause}")
        if geometry_type == shapely.GeometryType.POINT:
            map_file.points.append(feature)
            continue
        feature.coordinates = remove_repeated_points(coordinates)
        if geometry_type == shapely.GeometryType.LINESTRING and len(feature.coordinates) > 1:
            map_file.lines.append(feature)
        else:
            log.skipped.append(f"{feature.location}: it is neither a line nor a point")


def _split_into_parts(geometries: Any) -> Iterator[tuple[int, int, Coordinates]]:
    """Yield each part's feature index, geometry type and (lat, lon) coordinates.

    The parts of a multi-line are joined where one starts at the end of another.
    """
    is_multi_line = (shapely.get_type_id(geometries) == shapely.GeometryType.MULTILINESTRING) & (
        shapely.get_num_geometries(geometries) > 1
    )
    geometries[is_multi_line] = shapely.line_merge(geometries[is_multi_line], directed=True)
    parts, feature_indexes = shapely.get_parts(geometries, return_index=True)
    coordinates = shapely.get_coordinates(parts)[:, ::-1]
    ends = shapely.get_num_coordinates(parts).cumsum().tolist()
    for index, type_id, start, end in zip(
        feature_indexes.tolist(),
        shapely.get_type_id(parts).tolist(),
        [0, *ends],
        ends,
        strict=False,
    ):
        if end > start:
            yield index, type_id, coordinates[start:end]
