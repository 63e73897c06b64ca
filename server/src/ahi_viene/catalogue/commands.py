"""The operator's commands for the catalogue."""

from pathlib import Path
from typing import Annotated

import typer

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.service import import_catalogue
from ahi_viene.catalogue.importer.summary import format_summary
from ahi_viene.catalogue.storage import read_content
from ahi_viene.console import exit_with_error, open_database


def run_import(
    source: Annotated[
        Path,
        typer.Argument(
            help="A city data directory, a GTFS zip or directory, a route map (KML, KMZ, GeoJSON, "
            "GeoPackage) or a directory of them; or catalogue.toml, to update only the fares."
        ),
    ],
    config: Annotated[
        Path | None,
        typer.Option(metavar="FILE", help="Default: the catalogue.toml in or beside SOURCE."),
    ] = None,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Print the summary and write nothing.")
    ] = False,
    allow_mass_retirement: Annotated[
        bool,
        typer.Option(
            "--allow-mass-retirement", help="Allow retiring more than half of the routes."
        ),
    ] = False,
) -> None:
    """Replace the catalogue in one transaction, and print what changed."""
    with open_database() as database:
        try:
            summary = import_catalogue(
                database,
                source,
                config_path=config,
                dry_run=dry_run,
                allow_mass_retirement=allow_mass_retirement,
                report_progress=lambda message: typer.echo(message, err=True),
            )
        except CatalogueImportError as error:
            exit_with_error(f"{error}\nThe catalogue was not changed.")
    typer.echo(format_summary(summary, dry_run=dry_run))


def run_export() -> None:
    """Print the body of GET /catalogue."""
    with open_database() as database, database.read() as session:
        content = read_content(session)
    if content is None:
        exit_with_error("the database has no catalogue. Run `ahi-viene import-catalogue`.")
    typer.echo(content.serialise())
