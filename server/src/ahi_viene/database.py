"""Connections and transactions, on SQLite or PostgreSQL.

Open, use and close a transaction inside one synchronous call, and never nest two. A transaction
held by a FastAPI dependency would keep its connection while the request waits for a thread, which
stalls the server under load.
"""

import sqlite3
import threading
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from typing import TypeVar

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import URL, Connection, Engine, QueuePool, create_engine, event, make_url
from sqlalchemy.orm import Session

from ahi_viene.priority import PriorityRunner

POOL_SIZE = 10
SQLITE_BUSY_TIMEOUT_SECONDS = 30

T = TypeVar("T")


class Database:
    def __init__(self, url: str) -> None:
        self.url = make_url(url)
        self._priority_runner = PriorityRunner()
        self._write_engine: Engine
        self._write_lock: AbstractContextManager[object]
        if self.is_sqlite:
            self.engine = _create_sqlite_engine(self.url)
            self._read_engine = self.engine
            self._write_engine = self.engine.execution_options(sqlite_begin="BEGIN IMMEDIATE")
            # SQLite's own busy handler sleeps and retries; a lock queues writers without delay.
            self._write_lock = threading.Lock()
        else:
            self.engine = create_engine(
                self.url,
                pool_size=POOL_SIZE,
                max_overflow=0,
                pool_pre_ping=True,
                hide_parameters=True,
            )
            self._read_engine = self.engine.execution_options(isolation_level="REPEATABLE READ")
            self._write_engine = self.engine
            self._write_lock = nullcontext()

    @property
    def is_sqlite(self) -> bool:
        return self.url.get_backend_name() == "sqlite"

    @contextmanager
    def read(self) -> Iterator[Session]:
        """Open a transaction that sees one snapshot and is never committed."""
        with Session(self._read_engine) as session:
            yield session

    @contextmanager
    def write(self) -> Iterator[Session]:
        """Open a transaction that commits on success and rolls back on an exception.

        SQLite runs one such transaction at a time. PostgreSQL runs many, so a check followed by
        a write must first lock a row, usually the user's.
        """
        with (
            self._write_lock,
            Session(self._write_engine, expire_on_commit=False) as session,
            session.begin(),
        ):
            yield session

    async def run_with_priority(self, job: Callable[[], T]) -> T:
        """Run a short `job` that opens its own transaction, ahead of the event loop's work."""
        if self.is_sqlite:
            return await self._priority_runner.run_job(job)
        # Pausing the event loop for network round trips would cost more than it saves.
        return await run_in_threadpool(job)

    def close(self) -> None:
        self.engine.dispose()


def _create_sqlite_engine(url: URL) -> Engine:
    # An in-memory database belongs to one connection, which threads take in turn.
    is_in_memory = url.database in (None, "", ":memory:")
    engine = create_engine(
        url,
        poolclass=QueuePool,
        pool_size=1 if is_in_memory else POOL_SIZE,
        max_overflow=0,
        hide_parameters=True,
        connect_args={"check_same_thread": False, "timeout": SQLITE_BUSY_TIMEOUT_SECONDS},
    )

    @event.listens_for(engine, "connect")
    def configure_connection(connection: sqlite3.Connection, _record: object) -> None:
        connection.isolation_level = None
        connection.execute("PRAGMA journal_mode = WAL")
        connection.execute("PRAGMA synchronous = NORMAL")
        connection.execute("PRAGMA foreign_keys = ON")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(connection.get_execution_options().get("sqlite_begin", "BEGIN"))

    return engine
