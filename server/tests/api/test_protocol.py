import json

import pytest
from fastapi.testclient import TestClient

from tests.support.riders import get_error


def fail_transaction():
    raise RuntimeError("ana@example.com")


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_database(client, database, monkeypatch, method):
    monkeypatch.setattr(database, "read", fail_transaction)
    monkeypatch.setattr(database, "write", fail_transaction)

    assert client.request(method, "/health").status_code == 204


def test_an_unknown_path_and_method_have_the_error_format(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")
    assert get_error(client.delete("/health")) == (405, "method_not_allowed")


def test_the_production_application_has_no_dev_controls(client):
    assert client.post("/dev/clock", json={"advanceSeconds": 1}).status_code == 404


def test_an_unexpected_error_has_the_error_format_and_no_detail(rider, database, monkeypatch):
    rider.client = TestClient(rider.client.app, raise_server_exceptions=False)
    monkeypatch.setattr(database, "write", fail_transaction)

    response = rider.request("GET", "/me")

    assert get_error(response) == (500, "internal_error")
    assert "example.com" not in response.text


@pytest.mark.parametrize(
    "content",
    [
        '{"routeId": "long", "directionId": 0, "lat": NaN, "lon": 0}',
        '{"routeId": "long", "directionId": 0, "lat": 1e999, "lon": 0}',
        '{"routeId": "long", "directionId": 2, "lat": 0, "lon": 0}',
        '{"routeId": "\\u0000", "directionId": 0, "lat": 0, "lon": 0}',
        '{"routeId": "\\ud800", "directionId": 0, "lat": 0, "lon": 0}',
        json.dumps({"routeId": "long", "directionId": 0, "lat": 10**400, "lon": 0}),
        json.dumps({"routeId": "x" * 10_000, "directionId": 0, "lat": 0, "lon": 0}),
        "[" * 10_000,
        "{",
        b"\xff",
    ],
    ids=lambda content: repr(content[:64]),
)
def test_a_malformed_body_is_a_client_error(rider, content):
    headers = {**rider.headers, "Content-Type": "application/json"}

    response = rider.client.post("/trips", content=content, headers=headers)

    assert get_error(response) in {(422, "validation_error"), (400, "bad_request")}
