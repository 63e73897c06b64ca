"""Alembic migrations. They live in the package so that an installed wheel can apply them."""

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory

from ahi_viene.database import Database


def create_alembic_config(database: Database) -> Config:
    config = Config(attributes={"database": database})
    config.set_main_option("script_location", "ahi_viene:migrations")
    return config


def upgrade_schema(database: Database) -> None:
    command.upgrade(create_alembic_config(database), "head")


def is_schema_current(database: Database) -> bool:
    head = ScriptDirectory.from_config(create_alembic_config(database)).get_current_head()
    with database.read() as session:
        return MigrationContext.configure(session.connection()).get_current_revision() == head
