"""The operator's commands."""

import typer

from ahi_viene.catalogue.commands import run_export, run_import
from ahi_viene.console import open_database
from ahi_viene.migrations import upgrade_schema

app = typer.Typer(
    help="Operate the Ahí Viene server. Settings come from environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("import-catalogue")(run_import)
app.command("export-catalogue")(run_export)


@app.callback()
def main() -> None:
    pass


@app.command("migrate")
def migrate_database() -> None:
    """Create the database's tables, or bring them up to date."""
    with open_database(require_schema=False) as database:
        upgrade_schema(database)
    typer.echo("The schema is up to date.", err=True)
