"""A kill and a backup while riders write as fast as the server answers."""

import subprocess
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager, suppress
from threading import Event
from uuid import uuid4

import httpx2
import pytest
from sqlalchemy import make_url, select

from ahi_viene.database import Database
from ahi_viene.migrations import is_schema_current
from ahi_viene.models.point_event import PointEvent
from ahi_viene.models.report import Report
from dev.server_process import CLI_PATH, start_server
from tests.catalogue_factory import load_catalogue, make_route
from tests.support.invariants import assert_invariants
from tests.support.riders import Rider

ROUTE_IDS = [f"route-{index}" for index in range(50)]
WRITER_COUNT = 6
WARM_UP_REPORT_COUNT = 60


@pytest.fixture
def server(database, database_url):
    load_catalogue(database, [make_route(each, [[(0, 0), (2000, 0)]]) for each in ROUTE_IDS])
    settings = {"DATABASE_URL": database_url, "SIGN_INS_PER_MINUTE_PER_ADDRESS": "10000"}
    with start_server(settings) as server:
        yield server


@contextmanager
def send_reports(server):
    """Send reports until the block ends or the server dies. Yield the acknowledged ids."""
    acknowledged_ids = []
    is_warm, is_done = Event(), Event()

    def write(client):
        with suppress(httpx2.TransportError):
            while not is_done.is_set():
                rider = Rider(client)
                for route_id in ROUTE_IDS:
                    report_id = uuid4()
                    rider.send_report(id=str(report_id), routeId=route_id).raise_for_status()
                    acknowledged_ids.append(report_id)
                    if len(acknowledged_ids) >= WARM_UP_REPORT_COUNT:
                        is_warm.set()

    with server.create_client() as client, ThreadPoolExecutor(WRITER_COUNT) as pool:
        writers = [pool.submit(write, client) for _ in range(WRITER_COUNT)]
        try:
            assert is_warm.wait(timeout=120)
            yield acknowledged_ids
        finally:
            is_done.set()
            for writer in writers:
                writer.result()


def assert_reports_are_whole(database, expected_ids):
    with database.read() as session:
        report_ids = set(session.scalars(select(Report.id)))
        credited_ids = set(session.scalars(select(PointEvent.source_id)))
    assert set(expected_ids) <= report_ids == credited_ids
    assert_invariants(database)


def restore_backup(databases, database, path):
    if database.is_sqlite:
        return Database(f"sqlite:///{path}")
    url = databases.create_empty_url()
    address = make_url(url).set(drivername="postgresql").render_as_string(hide_password=False)
    subprocess.run(["pg_restore", f"--dbname={address}", path], check=True)
    return Database(url)


def test_every_acknowledged_report_and_point_survives_a_kill(server, database):
    database.close()
    with send_reports(server) as acknowledged_ids:
        server.process.kill()

    assert_reports_are_whole(database, acknowledged_ids)


def test_a_backup_taken_under_load_restores(server, databases, database, tmp_path):
    path = tmp_path / "backup"
    with send_reports(server) as acknowledged_ids:
        ids_before_backup = list(acknowledged_ids)
        subprocess.run([CLI_PATH, "backup", path], check=True)

    with closing(restore_backup(databases, database, path)) as restored:
        assert is_schema_current(restored)
        assert_reports_are_whole(restored, ids_before_backup)
