from contextlib import closing

import pytest
from fastapi.testclient import TestClient
from typer.testing import CliRunner

from ahi_viene.app import create_app
from ahi_viene.cli import app
from ahi_viene.database import Database
from ahi_viene.migrations import upgrade_schema
from dev.context import create_dev_context
from tests.catalogue_factory import load_catalogue
from tests.support.network import ROUTES
from tests.support.riders import Rider


@pytest.fixture
def source_path(tmp_path):
    return tmp_path / "source.db"


@pytest.fixture
def source_rider(source_path, settings, clock):
    """A rider with a report and a trip, on a SQLite database other than DATABASE_URL."""
    with closing(Database(f"sqlite:///{source_path}")) as source:
        upgrade_schema(source)
        load_catalogue(source, ROUTES)
        with TestClient(create_app(create_dev_context(settings, source, clock))) as client:
            rider = Rider(client)
            rider.send_report()
            rider.start_trip()
            yield rider


def copy_database(path):
    return CliRunner().invoke(app, ["copy-database", str(path)])


def test_a_rider_carries_on_in_the_copy(source_rider, source_path, client, context):
    expected_user = source_rider.get_me()
    expected_catalogue = source_rider.client.get("/catalogue").json()

    copy_database(source_path)

    context.catalogue.refresh()
    source_rider.client = client
    assert source_rider.get_me() == expected_user
    assert client.get("/catalogue").json() == expected_catalogue
    assert source_rider.send_report(routeId="long").status_code == 201


@pytest.mark.usefixtures("source_rider")
def test_a_destination_with_rows_is_left_as_it_was(source_path, client):
    Rider(client)

    result = copy_database(source_path)

    assert "users" in result.stderr
    assert client.app.state.context.catalogue.refresh() is False
