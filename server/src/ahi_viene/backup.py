"""Consistent copies of a database that is in use."""

import os
import sqlite3
import subprocess
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import URL, inspect

from ahi_viene.database import Database


class BackupError(Exception):
    pass


def create_backup(database: Database, destination: Path) -> None:
    """Write a backup that only its owner can read. `destination` appears once it is complete."""
    if destination.exists():
        raise BackupError(f"{destination} already exists.")
    if not inspect(database.engine).get_table_names():
        raise BackupError(f"DATABASE_URL {database.url} has no tables.")
    try:
        with TemporaryDirectory(dir=destination.parent) as directory:
            partial_path = Path(directory) / destination.name
            partial_path.touch(mode=0o600)
            if database.is_sqlite:
                _copy_sqlite(database.url, partial_path)
            else:
                _dump_postgres(database.url, partial_path)
            partial_path.rename(destination)
    except (OSError, sqlite3.Error) as error:
        raise BackupError(f"cannot write {destination}: {error}") from error


def _copy_sqlite(url: URL, path: Path) -> None:
    with closing(sqlite3.connect(str(url.database))) as connection:
        connection.execute("VACUUM INTO ?", (str(path),))


def _dump_postgres(url: URL, path: Path) -> None:
    # The password goes through the environment because other users can read a command line.
    address = url._replace(drivername="postgresql", password=None).render_as_string()
    environment = {**os.environ, "PGPASSWORD": url.password} if url.password else None
    command = ["pg_dump", "--format=custom", f"--file={path}", f"--dbname={address}"]
    result = subprocess.run(command, env=environment, capture_output=True, text=True)
    if result.returncode != 0:
        raise BackupError(result.stderr.strip())
