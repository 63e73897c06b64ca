"""Shared fixtures. With TEST_DATABASE_URL set, every test database is on that PostgreSQL server."""

import os
from contextlib import closing
from datetime import UTC, datetime

import pytest
from fastapi.testclient import TestClient
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings

from ahi_viene.app import create_app
from ahi_viene.database import Database
from ahi_viene.settings import Settings
from dev.clock import AdjustableClock
from dev.context import create_dev_context
from tests.catalogue_factory import load_catalogue
from tests.support.databases import PostgresDatabases, SqliteDatabases
from tests.support.google import KeyServer
from tests.support.network import ROUTES
from tests.support.riders import Rider

# 08:00 in Monterrey.
START_TIME = datetime(2027, 1, 11, 14, 0, tzinfo=UTC)

hypothesis_settings.register_profile(
    "seeded", derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def databases(tmp_path_factory):
    if server_url := os.environ.get("TEST_DATABASE_URL"):
        factory = PostgresDatabases(server_url)
    else:
        factory = SqliteDatabases(tmp_path_factory.mktemp("databases"))
    with closing(factory):
        yield factory


@pytest.fixture
def database_url(databases, monkeypatch):
    """The URL of a migrated, empty database, also exported as DATABASE_URL for the CLI."""
    url = databases.get_migrated_url()
    monkeypatch.setenv("DATABASE_URL", url)
    return url


@pytest.fixture
def settings(database_url):
    return Settings(database_url=database_url)


@pytest.fixture
def database(settings):
    with closing(Database(settings.database_url)) as database:
        yield database


@pytest.fixture
def clock():
    return AdjustableClock(frozen_at=START_TIME)


@pytest.fixture
def context(settings, database, clock):
    return create_dev_context(settings, database, clock)


@pytest.fixture
def client(context):
    with TestClient(create_app(context)) as client:
        yield client


@pytest.fixture
def routes(context):
    load_catalogue(context.database, ROUTES)
    context.catalogue.refresh()


@pytest.fixture
def rider(client, routes):
    return Rider(client)


@pytest.fixture
def other_rider(client, routes):
    return Rider(client, "Beto Treviño")


@pytest.fixture
def key_server():
    with closing(KeyServer()) as server:
        yield server
