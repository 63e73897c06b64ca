import pytest
from fastapi.testclient import TestClient

from ahi_viene.settings import Settings
from tests.support.riders import PASSWORD, get_error

JSON_HEADERS = {"Content-Type": "application/json"}
LOGIN = {"email": "nobody@example.com", "password": PASSWORD}


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        max_request_bytes=1000,
        requests_per_minute_per_address=20,
        sign_ins_per_minute_per_address=3,
        writes_per_minute_per_session=5,
    )


def exhaust_request_limit(client):
    assert {client.get("/health").status_code for _ in range(20)} == {204}


def test_a_declared_body_past_the_limit_is_refused(client):
    response = client.post("/auth/login", content=b" " * 1001, headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_a_chunked_body_past_the_limit_is_refused(client):
    response = client.post("/auth/login", content=iter([b" " * 600] * 2), headers=JSON_HEADERS)

    assert get_error(response) == (413, "request_too_large")


def test_an_address_past_its_rate_waits_for_the_next_minute(client, clock):
    exhaust_request_limit(client)
    clock.advance(15)

    response = client.get("/health")
    clock.advance(45)

    assert get_error(response) == (429, "too_many_requests")
    assert response.json()["retryAfterSeconds"] == 45
    assert client.get("/health").status_code == 204


def test_another_address_has_its_own_rate(client):
    exhaust_request_limit(client)

    other_client = TestClient(client.app, client=("other", 0))

    assert other_client.get("/health").status_code == 204


def test_sign_ins_have_a_lower_rate_that_leaves_reads_alone(client):
    statuses = [client.post("/auth/login", json=LOGIN).status_code for _ in range(4)]

    assert statuses == [401, 401, 401, 429]
    assert client.post("/auth/register", json={**LOGIN, "displayName": "Ana"}).status_code == 429
    assert client.get("/reports/latest").status_code == 200


def test_one_sessions_writes_do_not_limit_a_rider_at_the_same_address(rider, other_rider):
    statuses = [rider.request("PUT", "/favourites/long").status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]
    assert other_rider.request("PUT", "/favourites/long").status_code == 204
