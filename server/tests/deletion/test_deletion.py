from datetime import timedelta

import pytest

from ahi_viene.maintenance import run_maintenance
from ahi_viene.models.base import Base
from tests.support.operations import (
    PRIVATE_OPERATIONS,
    create_every_kind_of_data,
    dump_database,
    find_rider_rows,
    send_operation,
)
from tests.support.riders import PASSWORD, get_activity, get_error

RETENTION_SECONDS = timedelta(days=29).total_seconds()


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


@pytest.fixture
def deleted_rider(rider):
    create_every_kind_of_data(rider)
    rider.request("POST", "/me/deletion").raise_for_status()
    return rider


def test_sample_data_fills_every_table_that_has_a_user_column(rider, database):
    create_every_kind_of_data(rider)

    expected = {name for name, table in Base.metadata.tables.items() if "user_id" in table.c}
    assert set(find_rider_rows(database, rider)) == expected | {"users"}


def test_deletion_revokes_the_sessions_of_every_device(rider, client):
    token = log_in(client, rider.email).json()["token"]

    rider.request("POST", "/me/deletion")

    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert get_error(response) == (401, "invalid_session")


def test_deletion_removes_markers_from_the_next_response(rider, client):
    create_every_kind_of_data(rider)
    assert get_activity(client)["vehicles"] != []

    rider.request("POST", "/me/deletion")

    activity = get_activity(client)
    assert (activity["vehicles"], activity["reports"]) == ([], [])


def test_valid_password_is_told_that_the_account_is_disabled(deleted_rider, client):
    assert get_error(log_in(client, deleted_rider.email)) == (403, "account_disabled")


def test_wrong_password_learns_nothing_of_the_deletion(deleted_rider, client):
    response = log_in(client, deleted_rider.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


def test_first_maintenance_run_leaves_only_a_nameless_account(deleted_rider, database, clock):
    run_maintenance(database, clock)

    rows = find_rider_rows(database, deleted_rider)
    assert list(rows) == ["users"]
    assert "Ana Garza" not in rows["users"][0]


def test_account_is_disabled_until_day_29(deleted_rider, client, database, clock):
    clock.advance(RETENTION_SECONDS - 1)
    run_maintenance(database, clock)

    assert get_error(log_in(client, deleted_rider.email)) == (403, "account_disabled")


def test_no_table_holds_anything_of_the_user_after_the_purge(
    deleted_rider, client, database, clock
):
    log_in(client, deleted_rider.email, "wrong password")
    clock.advance(RETENTION_SECONDS)

    run_maintenance(database, clock)

    assert find_rider_rows(database, deleted_rider) == {}


def test_address_can_register_again_after_the_purge(deleted_rider, client, database, clock):
    clock.advance(RETENTION_SECONDS)
    run_maintenance(database, clock)

    account = {"email": deleted_rider.email, "password": PASSWORD, "displayName": "Ana"}
    assert client.post("/auth/register", json=account).json()["user"]["points"] == 0


def test_deletion_leaves_other_users_intact(rider, other_rider, database, clock):
    create_every_kind_of_data(other_rider)
    rows = find_rider_rows(database, other_rider)

    rider.request("POST", "/me/deletion")
    run_maintenance(database, clock)

    assert find_rider_rows(database, other_rider) == rows


@pytest.mark.parametrize("operation", [name for name in PRIVATE_OPERATIONS if "GET" not in name])
def test_request_in_flight_during_deletion_writes_nothing(
    rider, client, database, monkeypatch, operation
):
    rider.start_trip()
    snapshots = []

    def write_after_deletion():
        monkeypatch.undo()
        rider.request("POST", "/me/deletion").raise_for_status()
        snapshots.append(dump_database(database))
        return database.write()

    monkeypatch.setattr(database, "write", write_after_deletion)

    response = send_operation(client, operation, trip_id=rider.trip_id, headers=rider.headers)

    assert snapshots == [dump_database(database)]
    assert response.status_code == (204 if operation == "POST /auth/logout" else 401)
