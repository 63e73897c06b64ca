from contextlib import closing

from alembic import command
from sqlalchemy import inspect

from ahi_viene.database import Database
from ahi_viene.migrations import create_alembic_config, upgrade_schema


def test_migrations_create_the_schema_of_the_models(database):
    command.check(create_alembic_config(database))


def test_downgrade_removes_every_table(databases):
    with closing(Database(databases.create_empty_url())) as database:
        upgrade_schema(database)

        command.downgrade(create_alembic_config(database), "base")

        assert inspect(database.engine).get_table_names() == ["alembic_version"]
