"""One rider's whole journey, then a search of everything that it left behind."""

import json
import logging
from uuid import uuid4

import pytest
from sqlalchemy import text

from ahi_viene.logs import configure_logging
from ahi_viene.maintenance import run_maintenance
from ahi_viene.models.base import Base
from tests.support.riders import PASSWORD, to_position

# The route runs along latitude 25.67, so only a raw position has one of these latitudes.
RAW_POINTS = [(300, -43), (420, -61), (500, -222), (600, -777)]
RAW_LATITUDES = [str(to_position(point)["lat"])[:7] for point in RAW_POINTS]
REPORT_ID = str(uuid4())


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Return a reader of the log, and undo the test's `configure_logging` afterwards."""
    monkeypatch.setattr(logging.root, "handlers", [])
    yield lambda: capsys.readouterr().err
    logging.getLogger("ahi_viene").setLevel(logging.NOTSET)


def travel(rider, clock):
    rider.client.post("/auth/login", json={"email": rider.email, "password": "wrong"})
    rider.send_report(RAW_POINTS[3])
    rider.send_report(RAW_POINTS[0], id=REPORT_ID, type="saw_pass")
    rider.start_trip(RAW_POINTS[0])
    for point in RAW_POINTS[1:]:
        clock.advance(15)
        rider.send_position(point).raise_for_status()
    rider.send_position(RAW_POINTS[1], ageSeconds="invalid")


def dump_rows(database):
    with database.read() as session:
        return {
            table: repr(session.execute(text(f"SELECT * FROM {table}")).all())
            for table in Base.metadata.tables
        }


def find_leaks(content, secrets):
    return [secret for secret in secrets if secret in content or secret.replace("-", "") in content]


def test_public_responses_hold_no_raw_position_or_identity(client, rider, clock):
    travel(rider, clock)

    content = client.get("/reports?routeId=straight").text + client.get("/reports/latest").text

    identity = [rider.id, rider.email, "Ana", rider.trip_id, REPORT_ID]
    assert '"trip"' in content
    assert find_leaks(content, RAW_LATITUDES + identity) == []


def test_rows_hold_no_raw_position_password_or_token(rider, database, clock):
    travel(rider, clock)

    content = "".join(dump_rows(database).values())

    assert rider.email in content
    assert find_leaks(content, [*RAW_LATITUDES, PASSWORD, rider.token]) == []


def test_logs_hold_no_coordinates_identity_or_address(rider, clock, read_log):
    configure_logging("debug")
    travel(rider, clock)

    content = read_log()

    routes = {json.loads(line)["route"] for line in content.splitlines()}
    secrets = ["25.6", "-100.", rider.id, rider.email, rider.token, rider.trip_id, "testclient"]
    assert "/trips/{id}/positions" in routes
    assert find_leaks(content, secrets) == []


def test_a_logged_exception_has_its_type_and_stack_but_not_its_message(rider, read_log):
    configure_logging("info")
    try:
        raise ValueError(rider.email)
    except ValueError:
        logging.getLogger("uvicorn.error").exception("failed")

    exception = json.loads(read_log())["exception"]

    assert __file__ in exception
    assert exception.endswith("ValueError")
    assert rider.email not in exception


def test_reports_and_trips_are_deleted_a_day_later_and_the_history_stays(rider, database, clock):
    travel(rider, clock)
    rider.stop_trip()
    clock.advance(24 * 3600)

    run_maintenance(database, clock)

    rows = dump_rows(database)
    assert (rows["reports"], rows["trips"], rows["sign_in_attempts"]) == ("[]", "[]", "[]")
    assert len(rider.request("GET", "/me/contributions").json()["items"]) == 2
