import pytest
from fastapi.testclient import TestClient

from ahi_viene import background
from ahi_viene.app import create_app
from tests.catalogue_factory import load_catalogue
from tests.support.network import ROUTES
from tests.support.riders import Rider
from tests.support.waiting import wait_until


@pytest.fixture
def client(context, monkeypatch):
    monkeypatch.setattr(background, "CATALOGUE_REFRESH_SECONDS", 0.01)
    monkeypatch.setattr(background, "MAINTENANCE_INTERVAL_SECONDS", 0.01)
    with TestClient(create_app(context)) as client:
        yield client


def test_a_running_server_picks_up_a_new_catalogue(client, database):
    rider = Rider(client)
    assert rider.send_report().status_code == 404

    load_catalogue(database, ROUTES)

    wait_until(lambda: client.get("/reports?routeId=straight").status_code == 200)
    assert rider.send_report().status_code == 201


def test_a_running_server_expires_an_overdue_trip(rider, clock):
    rider.start_trip()

    clock.advance(3 * 3600)

    wait_until(lambda: rider.request("GET", "/me/contributions").json()["items"])
    assert rider.get_me()["points"] == 60


def test_a_job_runs_again_after_a_failure(client):
    run_count = 0

    def fail():
        nonlocal run_count
        run_count += 1
        raise RuntimeError

    job = client.portal.start_task_soon(background.repeat_job, fail, 0.01)

    wait_until(lambda: run_count >= 2)
    assert job.cancel()
