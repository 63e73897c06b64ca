"""Factories of test databases, each migrated once per test process."""

import shutil
from contextlib import closing
from uuid import uuid4

from sqlalchemy import create_engine, make_url, text

from ahi_viene.database import Database
from ahi_viene.migrations import upgrade_schema
from ahi_viene.models.base import Base
from ahi_viene.settings import Settings


class SqliteDatabases:
    def __init__(self, directory):
        self._directory = directory
        self._template_url = self.create_empty_url()
        with closing(Database(self._template_url)) as database:
            upgrade_schema(database)

    def create_empty_url(self):
        return f"sqlite:///{self._directory / uuid4().hex}.db"

    def get_migrated_url(self):
        url = self.create_empty_url()
        shutil.copy(make_url(self._template_url).database, make_url(url).database)
        return url

    def close(self):
        shutil.rmtree(self._directory)


class PostgresDatabases:
    def __init__(self, server_url):
        self._server = create_engine(
            Settings(database_url=server_url).database_url, isolation_level="AUTOCOMMIT"
        )
        self._names = []
        self._url = self.create_empty_url()
        self._database = Database(self._url)
        upgrade_schema(self._database)

    def create_empty_url(self):
        name = f"ahi_viene_test_{uuid4().hex}"
        self._execute(f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8'")
        self._names.append(name)
        return self._server.url.set(database=name).render_as_string(hide_password=False)

    def get_migrated_url(self):
        with self._database.write() as session:
            for table in reversed(Base.metadata.sorted_tables):
                session.execute(table.delete())
        return self._url

    def close(self):
        self._database.close()
        for name in self._names:
            self._execute(f"DROP DATABASE {name} WITH (FORCE)")
        self._server.dispose()

    def _execute(self, statement):
        with self._server.connect() as connection:
            connection.execute(text(statement))
