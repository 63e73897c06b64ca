"""The production entry: the application with its real dependencies, under Uvicorn."""

import gc
from typing import Any

import uvicorn
from fastapi import FastAPI
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from ahi_viene.app import create_app
from ahi_viene.clock import SystemClock
from ahi_viene.context import AppContext
from ahi_viene.database import Database
from ahi_viene.logs import configure_logging
from ahi_viene.providers import create_providers
from ahi_viene.settings import Settings

UVICORN_OPTIONS: dict[str, Any] = {
    "log_config": None,
    "access_log": False,
    "server_header": False,
    "ws": "none",
    # Longer than the intervals of polls and positions, so that phones reuse their connection.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 10,
}


def create_production_app() -> FastAPI:
    settings = Settings()
    configure_logging(settings.log_level)
    # OWASP's Argon2id parameters: 19 MiB, two passes, one lane.
    argon2 = Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)
    context = AppContext(
        settings=settings,
        database=Database(settings.database_url),
        clock=SystemClock(),
        password_hasher=PasswordHash([argon2]),
        providers=create_providers(settings),
    )
    app = create_app(context)
    # Otherwise each full garbage collection walks every imported module, for about 100 ms.
    gc.freeze()
    return app


def run_server(host: str, port: int, worker_count: int) -> None:
    settings = Settings()
    # Invalid provider settings fail once here, rather than in each restarting worker.
    create_providers(settings)
    configure_logging(settings.log_level)
    uvicorn.run(
        f"{__name__}:{create_production_app.__name__}",
        factory=True,
        host=host,
        port=port,
        workers=worker_count,
        # On a busy machine a worker needs more than the default 5 s to import the application.
        timeout_worker_healthcheck=60,
        forwarded_allow_ips=settings.trusted_proxies,
        **UVICORN_OPTIONS,
    )
