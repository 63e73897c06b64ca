import sys
from pathlib import Path

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.server_process import start_server
from tests.support.riders import get_vehicles
from tests.support.waiting import wait_until

SERVER_DIRECTORY = Path(__file__).parents[2]
TEST_LOGIN = {"email": "rider@example.com", "password": "ahiviene-dev"}


@pytest.fixture
def client(context, clock):
    with TestClient(create_dev_app(context, clock)) as client:
        yield client


def test_advancing_the_clock_expires_a_report(client, rider):
    rider.send_report()

    client.post("/dev/clock", json={"advanceSeconds": 660})

    assert get_vehicles(client) == []


def test_reset_removes_riders_and_keeps_the_catalogue_and_the_test_login(client, rider):
    rider.send_report()
    get_vehicles(client)

    client.post("/dev/reset")

    assert rider.request("GET", "/me").status_code == 401
    assert get_vehicles(client) == []
    assert client.post("/auth/login", json=TEST_LOGIN).status_code == 200


def test_the_dev_server_starts_with_a_live_map(monkeypatch):
    monkeypatch.delenv("CITY_DATA_DIR", raising=False)
    command = [sys.executable, "-m", "dev", "--port", "0", "--in-memory"]

    with start_server({}, command, SERVER_DIRECTORY) as server, server.create_client() as client:
        wait_until(lambda: client.get("/reports/latest").json()["routes"])

        assert client.post("/auth/login", json=TEST_LOGIN).status_code == 200
