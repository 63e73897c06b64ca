import time
from dataclasses import replace

import pytest

from ahi_viene.auth.google_tokens import JwksTokenVerifier
from tests.support.google import CLIENT_ID, UNPUBLISHED_KEY, create_id_token
from tests.support.riders import PASSWORD, get_error


@pytest.fixture(autouse=True)
def real_verifier(context, key_server):
    context.providers = replace(
        context.providers,
        google_client_ids=["other-platform.apps.googleusercontent.com", CLIENT_ID],
        google_token_verifier=JwksTokenVerifier(key_server.url),
    )


def request_nonce(client):
    return client.post("/auth/nonce").json()["nonce"]


def sign_in(client, **claims):
    id_token = create_id_token(**{"nonce": request_nonce(client)} | claims)
    return client.post("/auth/google", json={"idToken": id_token})


def test_first_sign_in_creates_an_account(client):
    token = sign_in(client).json()["token"]

    user = client.get("/me", headers={"Authorization": f"Bearer {token}"}).json()

    assert (user["displayName"], user["email"]) == ("Regina", "regina@example.com")


def test_account_is_keyed_on_the_subject_not_the_email(client):
    user_id = sign_in(client).json()["user"]["id"]

    assert sign_in(client, email="new@example.com").json()["user"]["id"] == user_id
    assert sign_in(client, sub="1002").json()["user"]["id"] != user_id


def test_password_account_with_the_same_email_stays_separate(client, rider):
    google_user = sign_in(client, email=rider.email).json()["user"]

    login = client.post("/auth/login", json={"email": rider.email, "password": PASSWORD})

    assert login.json()["user"]["id"] == rider.id != google_user["id"]


def test_unverified_email_is_not_stored(client):
    assert sign_in(client, email_verified=False).json()["user"]["email"] is None


@pytest.mark.parametrize(
    ("given_name", "expected"), [(None, "Pasajero"), ("A", "Pasajero"), ("ñ" * 40, "ñ" * 30)]
)
def test_display_name_fits_the_limits(client, given_name, expected):
    assert sign_in(client, given_name=given_name).json()["user"]["displayName"] == expected


def test_issuer_without_a_scheme_is_accepted(client):
    assert sign_in(client, iss="accounts.google.com").status_code == 200


def test_small_clock_skew_is_accepted(client):
    assert sign_in(client, iat=int(time.time()) + 30).status_code == 200


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"exp": 1}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
        pytest.param({"aud": "other.apps.googleusercontent.com"}, id="other audience"),
        pytest.param({"iss": "https://example.com"}, id="other issuer"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"nonce": "0" * 64}, id="unknown nonce"),
        pytest.param({"key": UNPUBLISHED_KEY}, id="forged signature"),
        pytest.param({"key": UNPUBLISHED_KEY, "key_id": "key-2"}, id="unknown key"),
        pytest.param({"key": "k" * 32, "algorithm": "HS256"}, id="symmetric signature"),
        pytest.param({"key": None, "algorithm": "none"}, id="no signature"),
    ],
)
def test_invalid_token_is_refused(client, claims):
    assert get_error(sign_in(client, **claims)) == (401, "invalid_google_token")


def test_malformed_token_is_refused(client):
    response = client.post("/auth/google", json={"idToken": '{"subject": "1001"}'})

    assert get_error(response) == (401, "invalid_google_token")


def test_nonce_works_once(client):
    nonce = request_nonce(client)

    assert [sign_in(client, nonce=nonce).status_code for _ in range(2)] == [200, 401]


@pytest.mark.parametrize(("elapsed_seconds", "expected_status"), [(599, 200), (600, 401)])
def test_nonce_lasts_ten_minutes(client, clock, elapsed_seconds, expected_status):
    nonce = request_nonce(client)
    clock.advance(elapsed_seconds)

    assert sign_in(client, nonce=nonce).status_code == expected_status


def test_keys_are_downloaded_once(client, key_server):
    sign_in(client)
    sign_in(client)

    assert key_server.request_count == 1


@pytest.mark.parametrize(("status", "body"), [(503, ""), (200, "<html>"), (200, '{"keys": []}')])
def test_failed_key_download_is_a_retryable_error(client, key_server, status, body):
    key_server.status, key_server.body = status, body

    assert get_error(sign_in(client)) == (503, "google_unavailable")


def test_server_without_client_ids_refuses(client, context):
    context.providers = replace(context.providers, google_client_ids=[])

    assert get_error(sign_in(client)) == (503, "google_not_configured")


def test_deleted_account_is_disabled(client):
    token = sign_in(client).json()["token"]
    client.post("/me/deletion", headers={"Authorization": f"Bearer {token}"})

    assert get_error(sign_in(client)) == (403, "account_disabled")
