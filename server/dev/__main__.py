"""The dev server: `python -m dev`."""

import asyncio
import os
import socket
from contextlib import suppress
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.service import import_catalogue
from ahi_viene.console import exit_with_error, report_invalid_settings
from ahi_viene.database import Database
from ahi_viene.logs import configure_logging
from ahi_viene.migrations import upgrade_schema
from ahi_viene.server import UVICORN_OPTIONS
from ahi_viene.settings import Settings
from dev.app import create_dev_app
from dev.clock import AdjustableClock
from dev.context import create_dev_context
from dev.simulator.fleet import run_simulator

SAMPLE_DIRECTORY = Path(__file__).parents[2] / "data" / "sample"


class DevServer(uvicorn.Server):
    """Announces its address once it accepts requests, then starts the simulator."""

    def __init__(self, config: uvicorn.Config, *, has_simulator: bool) -> None:
        super().__init__(config)
        self._has_simulator = has_simulator

    async def main_loop(self) -> None:
        host, port = self.servers[0].sockets[0].getsockname()
        typer.echo(f"Dev server listening on http://{host}:{port}")
        async with asyncio.TaskGroup() as tasks:
            simulator = None
            if self._has_simulator:
                simulator = tasks.create_task(run_simulator(self.config.loaded_app))
            await super().main_loop()
            if simulator:
                simulator.cancel()


def run_dev_server(
    port: Annotated[int, typer.Option(min=0, max=65535, help="0 picks a free port.")] = 8000,
    host: Annotated[str, typer.Option(envvar="DEV_SERVER_HOST")] = "127.0.0.1",
    city_directory: Annotated[Path, typer.Option(envvar="CITY_DATA_DIR")] = SAMPLE_DIRECTORY,
    in_memory: Annotated[bool, typer.Option("--in-memory", help="Ignore DATABASE_URL.")] = False,
    simulator: Annotated[bool, typer.Option(help="Simulate riders.")] = True,
) -> None:
    """Serve the API with fake providers, a test login and simulated riders."""
    with report_invalid_settings():
        settings = Settings()
    try:
        listener = socket.create_server((host, port))
    except OSError as error:
        exit_with_error(f"cannot listen on {host}:{port}: {os.strerror(error.errno or 0)}.")

    configure_logging("warning")
    database = Database("sqlite://" if in_memory else settings.database_url)
    upgrade_schema(database)
    try:
        import_catalogue(database, city_directory, allow_mass_retirement=True)
    except CatalogueImportError as error:
        exit_with_error(str(error))

    clock = AdjustableClock()
    app = create_dev_app(create_dev_context(settings, database, clock), clock)
    server = DevServer(uvicorn.Config(app, **UVICORN_OPTIONS), has_simulator=simulator)
    with suppress(KeyboardInterrupt):
        server.run([listener])


if __name__ == "__main__":
    typer.run(run_dev_server)
