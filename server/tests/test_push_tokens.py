import pytest
from sqlalchemy import select

from ahi_viene.models.push_token import PushToken
from tests.support.riders import PASSWORD, get_error


def register_token(rider, token):
    return rider.request("PUT", "/me/push-token", {"token": token, "platform": "android"})


def get_user_ids_by_token(database):
    with database.read() as session:
        return {row.token: str(row.user_id) for row in session.scalars(select(PushToken))}


def test_registration_is_idempotent(rider, database):
    assert [register_token(rider, "a").status_code for _ in range(2)] == [204, 204]
    assert get_user_ids_by_token(database) == {"a": rider.id}


def test_new_token_replaces_the_previous_one_of_the_session(rider, database):
    register_token(rider, "a")
    register_token(rider, "b")

    assert get_user_ids_by_token(database) == {"b": rider.id}


def test_token_moves_to_the_next_user_of_the_device(rider, other_rider, database):
    register_token(rider, "a")
    register_token(other_rider, "a")

    assert get_user_ids_by_token(database) == {"a": other_rider.id}


def test_sign_out_drops_only_the_token_of_that_device(rider, client, database):
    register_token(rider, "phone")
    login = client.post("/auth/login", json={"email": rider.email, "password": PASSWORD})
    rider.headers = {"Authorization": f"Bearer {login.json()['token']}"}
    register_token(rider, "tablet")

    rider.request("POST", "/auth/logout")

    assert get_user_ids_by_token(database) == {"phone": rider.id}


@pytest.mark.parametrize("token", ["", "a b", "a\0", "a" * 1025], ids=len)
def test_malformed_token_is_refused(rider, token):
    assert get_error(register_token(rider, token)) == (422, "validation_error")
