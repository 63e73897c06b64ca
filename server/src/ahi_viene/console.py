"""What the operator's commands share: settings, the database and one-line errors."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import DatabaseError

from ahi_viene.database import Database
from ahi_viene.migrations import is_schema_current
from ahi_viene.settings import Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


@contextmanager
def report_invalid_settings() -> Iterator[None]:
    """Exit with the name and problem of each invalid setting, without printing its value."""
    try:
        yield
    except ValidationError as error:
        problems = (
            f"{'_'.join(map(str, problem['loc'])).upper()}: {problem['msg']}".removeprefix(": ")
            for problem in error.errors()
        )
        exit_with_error(f"invalid settings. {'; '.join(problems)}")


@contextmanager
def open_database(url: str | None = None, *, require_schema: bool = True) -> Iterator[Database]:
    """Open `url`, by default DATABASE_URL, or exit with the reason that it is unusable."""
    with report_invalid_settings():
        settings = Settings()
    with closing(Database(url or settings.database_url)) as database:
        try:
            is_current = is_schema_current(database)
        except DatabaseError as error:
            reason = str(error.orig).splitlines()[0]
            exit_with_error(f"cannot open the database {database.url}: {reason}")
        if require_schema and not is_current:
            exit_with_error(
                f"the schema of {database.url} is not current. Run `ahi-viene migrate`."
            )
        yield database
