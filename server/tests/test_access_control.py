"""Goes through openapi.json, so a new operation is covered as soon as it is published."""

import pytest

from tests.support.operations import (
    OPERATIONS,
    PRIVATE_OPERATIONS,
    PUBLIC_OPERATIONS,
    create_every_kind_of_data,
    find_rider_rows,
    send_operation,
)
from tests.support.riders import get_error


def test_public_list_names_only_existing_operations():
    assert PUBLIC_OPERATIONS.issubset(OPERATIONS)


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS)
def test_operation_requires_a_token(client, routes, operation):
    assert get_error(send_operation(client, operation)) == (401, "invalid_session")


@pytest.mark.parametrize("operation", sorted(set(PRIVATE_OPERATIONS) - {"POST /auth/logout"}))
def test_operation_refuses_an_unknown_token(client, routes, operation):
    response = send_operation(client, operation, headers={"Authorization": "Bearer unknown"})

    assert get_error(response) == (401, "invalid_session")


@pytest.mark.parametrize("operation", OPERATIONS)
def test_operation_neither_reads_nor_changes_the_data_of_another_user(
    client, database, rider, other_rider, operation
):
    create_every_kind_of_data(rider)
    user = rider.get_me()
    rows = find_rider_rows(database, rider)

    response = send_operation(client, operation, trip_id=rider.trip_id, headers=other_rider.headers)

    assert operation in PUBLIC_OPERATIONS or response.status_code not in (401, 422)
    assert find_rider_rows(database, rider) == rows
    private_values = [user[key] for key in ("id", "email", "displayName", "purchaseAccountId")]
    assert [value for value in private_values if value in response.text] == []
    assert not (response.is_success and rider.trip_id in response.text)


@pytest.mark.parametrize(
    ("path", "list_name"), [("/favourites", "routes"), ("/me/contributions", "items")]
)
def test_lists_hold_nothing_of_another_user(rider, other_rider, path, list_name):
    create_every_kind_of_data(rider)

    assert other_rider.request("GET", path).json()[list_name] == []
