"""Simultaneous requests, spread over two server processes that share one database."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, closing
from copy import copy
from datetime import UTC, datetime, timedelta
from itertools import cycle
from threading import Barrier
from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from ahi_viene.clock import SystemClock
from ahi_viene.database import Database
from ahi_viene.maintenance import run_maintenance
from ahi_viene.migrations import upgrade_schema
from ahi_viene.models.trip import SharedTrip
from dev.server_process import start_server
from tests.catalogue_factory import load_catalogue
from tests.support.invariants import assert_invariants
from tests.support.network import ROUTES
from tests.support.points import grant_points
from tests.support.riders import PASSWORD, Rider

REQUEST_COUNT = 12


@pytest.fixture(scope="module")
def database_url(databases):
    return databases.create_empty_url()


@pytest.fixture(scope="module")
def database(database_url):
    with closing(Database(database_url)) as database:
        upgrade_schema(database)
        load_catalogue(database, ROUTES)
        yield database


@pytest.fixture(scope="module")
def clients(database, database_url):
    with ExitStack() as stack:
        settings = {"DATABASE_URL": database_url}
        servers = [stack.enter_context(start_server(settings)) for _ in range(2)]
        yield [stack.enter_context(server.create_client()) for server in servers]


@pytest.fixture
def rider(clients, database):
    yield Rider(clients[0])
    assert_invariants(database)


@pytest.fixture
def send_at_once(clients, rider):
    """Call `send(rider, index)` from many threads together, alternating between the servers."""
    barrier = Barrier(REQUEST_COUNT)

    def send_to_server(send, client, index):
        sender = copy(rider)
        sender.client = client
        barrier.wait()
        return send(sender, index)

    def send_all(send):
        with ThreadPoolExecutor(REQUEST_COUNT) as pool:
            indexes = range(REQUEST_COUNT)
            return list(pool.map(send_to_server, cycle([send]), cycle(clients), indexes))

    return send_all


def count_status(responses, status):
    return sum(response.status_code == status for response in responses)


def start_earlier_trip(database, rider, duration):
    rider.start_trip()
    with database.write() as session:
        trip = update(SharedTrip).where(SharedTrip.id == UUID(rider.trip_id))
        session.execute(trip.values(started_at=datetime.now(UTC) - duration))


def test_one_report_passes_the_interval(send_at_once):
    responses = send_at_once(lambda rider, _: rider.send_report())

    assert (count_status(responses, 201), count_status(responses, 422)) == (1, REQUEST_COUNT - 1)


def test_a_resent_report_is_credited_once(rider, send_at_once):
    report_id = str(uuid4())

    responses = send_at_once(lambda rider, _: rider.send_report(id=report_id))

    assert count_status(responses, 201) == REQUEST_COUNT
    assert rider.get_me()["points"] == 10


def test_reports_on_several_routes_share_the_daily_cap(rider, database, send_at_once):
    grant_points(database, rider, 285, datetime.now(UTC))

    send_at_once(lambda rider, index: rider.send_report(routeId=ROUTES[index % len(ROUTES)].id))

    assert rider.get_me()["points"] == 300


def test_one_trip_starts(send_at_once):
    responses = send_at_once(lambda rider, _: rider.start_trip())

    assert (count_status(responses, 201), count_status(responses, 409)) == (1, REQUEST_COUNT - 1)


def test_a_trip_is_credited_once_among_stops_and_positions(rider, database, send_at_once):
    start_earlier_trip(database, rider, timedelta(hours=2))

    responses = send_at_once(
        lambda rider, index: rider.stop_trip() if index % 3 else rider.send_position((50, 0))
    )

    assert count_status(responses, 200) == REQUEST_COUNT
    assert rider.get_me()["points"] == 60


def test_an_overdue_trip_is_credited_once_among_maintenance_runs(rider, database, send_at_once):
    start_earlier_trip(database, rider, timedelta(hours=4))

    send_at_once(
        lambda rider, index: (
            run_maintenance(database, SystemClock()) if index % 3 else rider.get_me()
        )
    )

    assert rider.get_me()["points"] == 60


def test_a_favourite_is_saved_once(send_at_once):
    responses = send_at_once(lambda rider, _: rider.request("PUT", "/favourites/long"))

    assert count_status(responses, 204) == REQUEST_COUNT


def test_an_email_is_registered_once(send_at_once):
    account = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana"}

    responses = send_at_once(lambda rider, _: rider.client.post("/auth/register", json=account))

    assert (count_status(responses, 201), count_status(responses, 409)) == (1, REQUEST_COUNT - 1)
