import pytest

from ahi_viene.auth.throttle import MAX_FAILED_ATTEMPTS
from ahi_viene.maintenance import run_maintenance
from tests.support.riders import PASSWORD, get_error

ACCOUNT = {"email": "ana@example.com", "password": PASSWORD, "displayName": "Ana"}


def log_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def fail_logins(client, email, count):
    for _ in range(count):
        assert log_in(client, email, "wrong password").status_code == 401


def test_registration_returns_a_token_and_the_body_of_me(client):
    response = client.post("/auth/register", json=ACCOUNT)

    session = response.json()
    me = client.get("/me", headers={"Authorization": f"Bearer {session['token']}"}).json()
    assert response.status_code == 201
    assert session["user"] == me
    assert (me["displayName"], me["points"], me["level"]) == ("Ana", 0, 1)


def test_an_email_is_taken_whatever_its_case_and_spaces(client):
    client.post("/auth/register", json=ACCOUNT)

    response = client.post("/auth/register", json={**ACCOUNT, "email": " ANA@Example.com "})

    assert get_error(response) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ana"),
        ("email", "a\x00@example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", " A "),
        ("displayName", "x" * 31),
        ("displayName", "Ana\nGarza"),
    ],
)
def test_registration_names_the_invalid_field(client, field, value):
    response = client.post("/auth/register", json={**ACCOUNT, field: value})

    assert get_error(response) == (422, "validation_error")
    assert field in response.json()["message"]


def test_login_opens_another_session(client, rider):
    session = log_in(client, rider.email.upper()).json()

    assert session["user"]["id"] == rider.id
    assert session["token"] != rider.token


def test_a_wrong_password_and_an_unknown_email_get_the_same_answer(client, rider):
    wrong_password = log_in(client, rider.email, "wrong")
    unknown_email = log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "invalid_credentials")
    assert unknown_email.json() == wrong_password.json()


def test_failed_logins_block_the_account_for_15_minutes(client, rider, clock):
    fail_logins(client, rider.email, MAX_FAILED_ATTEMPTS)

    blocked = log_in(client, rider.email)
    clock.advance(blocked.json()["retryAfterSeconds"])

    assert get_error(blocked) == (429, "too_many_requests")
    assert blocked.headers["Retry-After"] == "900"
    assert log_in(client, rider.email).status_code == 200


def test_failed_logins_do_not_block_another_account(client, rider, other_rider):
    fail_logins(client, rider.email, MAX_FAILED_ATTEMPTS)

    assert log_in(client, other_rider.email).status_code == 200


def test_a_successful_login_clears_the_failures(client, rider):
    fail_logins(client, rider.email, MAX_FAILED_ATTEMPTS - 1)
    log_in(client, rider.email)
    fail_logins(client, rider.email, 1)

    assert log_in(client, rider.email).status_code == 200


def test_logout_revokes_only_its_own_token(client, rider):
    other_token = log_in(client, rider.email).json()["token"]

    assert rider.request("POST", "/auth/logout").status_code == 204

    assert get_error(rider.request("GET", "/me")) == (401, "invalid_session")
    assert client.get("/me", headers={"Authorization": f"Bearer {other_token}"}).status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer unknown", "Basic YTpi"])
def test_a_missing_or_unknown_token_is_refused(client, authorization):
    response = client.get("/me", headers={"Authorization": authorization})

    assert get_error(response) == (401, "invalid_session")


@pytest.mark.parametrize(("days", "expected_status"), [(364, 200), (365, 401)])
def test_a_session_lasts_a_year(rider, database, clock, days, expected_status):
    clock.advance(days * 24 * 3600)
    run_maintenance(database, clock)

    assert rider.request("GET", "/me").status_code == expected_status
