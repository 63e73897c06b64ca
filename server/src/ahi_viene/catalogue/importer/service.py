"""The import: read and build outside any transaction, then replace the catalogue in one."""

from collections.abc import Callable
from pathlib import Path

from ahi_viene.catalogue.content import CatalogueContent, create_content
from ahi_viene.catalogue.importer.build import build_content
from ahi_viene.catalogue.importer.config import CatalogueConfig, merge_fares, read_config
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.sources import find_config, read_source
from ahi_viene.catalogue.importer.summary import ImportSummary, create_summary
from ahi_viene.catalogue.storage import lock_catalogue, read_content, write_content
from ahi_viene.database import Database


def import_catalogue(
    database: Database,
    source: Path,
    *,
    config_path: Path | None = None,
    dry_run: bool = False,
    allow_mass_retirement: bool = False,
    report_progress: Callable[[str], None] = lambda _message: None,
) -> ImportSummary:
    """Import `source`. A TOML file as `source` updates only the fares.

    Raises CatalogueImportError, with the catalogue unchanged, when the input is not usable.
    """
    log = ImportLog(report_progress)
    is_fare_update = source.suffix.lower() == ".toml"
    config_path = source if is_fare_update else config_path or find_config(source)
    config = read_config(config_path) if config_path else CatalogueConfig()
    imported = None
    if not is_fare_update:
        imported = build_content(read_source(source, config, log), config, source.name, log)

    with database.read() if dry_run else database.write() as session:
        if not dry_run:
            lock_catalogue(session)
        current = read_content(session)
        content = imported or _update_fares(current, config, log)
        summary = create_summary(current, content, log)
        if dry_run or not summary.has_changes:
            return summary
        if summary.is_mass_retirement and not allow_mass_retirement:
            raise CatalogueImportError(
                f"{source.name} would retire {len(summary.routes.removed)} of the "
                f"{summary.routes.previous_count} current routes. List them with --dry-run, "
                "or pass --allow-mass-retirement if that is intended."
            )
        report_progress("Writing the catalogue")
        write_content(session, content)
    return summary


def _update_fares(
    current: CatalogueContent | None, config: CatalogueConfig, log: ImportLog
) -> CatalogueContent:
    if current is None:
        raise CatalogueImportError("there are no routes yet; import them before updating fares")
    if not config.fares:
        raise CatalogueImportError("the file has no [fares] table, so there is nothing to update")
    log.notes.append("Only [fares] was applied; the other tables need an import of the routes.")
    network = current.network
    fares = merge_fares(current.fares, config)
    return create_content(network.source, network.stops, network.routes, fares)
