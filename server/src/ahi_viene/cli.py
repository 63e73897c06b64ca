"""The operator's commands."""

from pathlib import Path
from typing import Annotated

import typer

from ahi_viene.backup import BackupError, create_backup
from ahi_viene.catalogue.commands import run_export, run_import
from ahi_viene.clock import SystemClock
from ahi_viene.console import exit_with_error, open_database, report_invalid_settings
from ahi_viene.deletion.commands import commands as deletion_commands
from ahi_viene.maintenance import run_maintenance
from ahi_viene.migrations import upgrade_schema
from ahi_viene.server import run_server
from ahi_viene.transfer import TransferError, copy_rows

app = typer.Typer(
    help="Operate the Ahí Viene server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("import-catalogue")(run_import)
app.command("export-catalogue")(run_export)
app.add_typer(deletion_commands)


@app.command("migrate")
def migrate_database() -> None:
    """Create the database's tables, or bring them up to date."""
    with open_database(require_schema=False) as database:
        upgrade_schema(database)
    typer.echo("The schema is up to date.", err=True)


@app.command("serve")
def serve_api(
    port: Annotated[int, typer.Option(min=0, max=65535)] = 8000,
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    workers: Annotated[int, typer.Option(min=1, help="The number of server processes.")] = 1,
) -> None:
    """Serve the API. Each process also runs maintenance."""
    with open_database(), report_invalid_settings():
        run_server(host, port, workers)


@app.command("run-maintenance")
def run_maintenance_once() -> None:
    """Expire overdue trips, delete old data and carry out deletion requests."""
    with open_database() as database:
        run_maintenance(database, SystemClock())
    typer.echo("Maintenance is done.", err=True)


@app.command("backup")
def back_up_database(file: Annotated[Path, typer.Argument(help="A new file.")]) -> None:
    """Write a consistent copy of the database, also while the server is running."""
    with open_database(require_schema=False) as database:
        try:
            create_backup(database, file)
        except BackupError as error:
            exit_with_error(str(error))
    typer.echo(f"Wrote {file}.", err=True)


@app.command("copy-database")
def copy_database(
    file: Annotated[Path, typer.Argument(help="A SQLite database.", exists=True, dir_okay=False)],
) -> None:
    """Copy a SQLite database into the migrated, empty database that DATABASE_URL names."""
    with open_database(f"sqlite:///{file}") as source, open_database() as destination:
        try:
            row_count = copy_rows(source, destination)
        except TransferError as error:
            exit_with_error(str(error))
    typer.echo(f"Copied {row_count} rows.", err=True)
