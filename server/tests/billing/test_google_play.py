from datetime import timedelta

import pytest
from requests import ConnectionError

from tests.support.google import UNPUBLISHED_KEY
from tests.support.google_play import (
    PURCHASE_TOKEN,
    TOKEN_URL,
    create_notification,
    create_push_headers,
)
from tests.support.operations import find_rider_rows
from tests.support.purchases import get_account_id, get_entitlement, submit_receipt
from tests.support.riders import get_error

UNACKNOWLEDGED = {"acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING"}
NOTIFICATION_PATH = "/store-notifications/google_play"


def submit(rider, token=PURCHASE_TOKEN):
    return submit_receipt(rider, "google_play", token)


def notify(client, notification, **claims):
    return client.post(NOTIFICATION_PATH, json=notification, headers=create_push_headers(**claims))


@pytest.fixture
def subscriber(rider, google_play):
    google_play.set_state("ACTIVE", account_id=get_account_id(rider))
    submit(rider).raise_for_status()
    return rider


def test_valid_token_grants_premium_until_expiry(subscriber, google_play):
    assert get_entitlement(subscriber) == ("active", google_play.expires_at)


def test_api_request_carries_the_service_account_token(subscriber, http_mock):
    assert http_mock.calls[-1].request.headers["Authorization"] == "Bearer access-token"


@pytest.mark.parametrize(
    ("state", "expiry_days", "expected_status", "expected_days"),
    [
        ("CANCELED", 10, "canceled", 10),
        ("IN_GRACE_PERIOD", 3, "past_due", 3),
        ("ON_HOLD", -1, "past_due", -1),
        ("EXPIRED", -1, "canceled", -1),
        ("EXPIRED", 10, "canceled", 0),
        ("PAUSED", 10, "canceled", 0),
    ],
)
def test_state_mapping(
    rider, google_play, clock, state, expiry_days, expected_status, expected_days
):
    google_play.expires_at = clock.now() + timedelta(days=expiry_days)
    google_play.set_state(state)

    submit(rider)

    assert get_entitlement(rider) == (expected_status, clock.now() + timedelta(days=expected_days))


@pytest.mark.parametrize("state", ["PENDING", "PENDING_PURCHASE_CANCELED", "FUTURE_STATE"])
def test_unpaid_purchase_is_neither_granted_nor_acknowledged(rider, google_play, state):
    google_play.set_state(state, **UNACKNOWLEDGED)

    assert get_error(submit(rider)) == (409, "purchase_pending")
    assert get_entitlement(rider) == (None, None)
    assert google_play.acknowledgement.call_count == 0


@pytest.mark.parametrize(("fields", "expected_count"), [(UNACKNOWLEDGED, 1), ({}, 0)])
def test_only_a_new_purchase_is_acknowledged(rider, google_play, fields, expected_count):
    google_play.set_state("ACTIVE", **fields)

    submit(rider)

    assert google_play.acknowledgement.call_count == expected_count


@pytest.mark.parametrize("status", [400, 404, 410])
def test_token_that_is_forged_or_of_another_app_is_refused(rider, google_play, status):
    google_play.set_response(status=status)

    assert get_error(submit(rider)) == (422, "invalid_receipt")


def test_token_of_another_product_is_refused(rider, google_play):
    google_play.set_state("ACTIVE", product_id="other_product")

    assert get_error(submit(rider)) == (422, "invalid_receipt")


@pytest.mark.parametrize("token", ["..", "a/b", "a?b", "a:cancel", '{"id": "fake"}'])
def test_token_with_url_syntax_is_refused_without_a_request(rider, google_play, http_mock, token):
    assert get_error(submit(rider, token)) == (422, "invalid_receipt")
    assert len(http_mock.calls) == 0


@pytest.mark.parametrize(
    "response",
    [{"body": ConnectionError()}, {"status": 503}, {"status": 403}, {"body": "<html>"}],
    ids=str,
)
def test_unreachable_api_is_a_retryable_error(rider, google_play, response):
    google_play.set_response(**response)

    assert get_error(submit(rider)) == (503, "store_unavailable")


def test_rejected_service_account_is_a_retryable_error(rider, google_play, http_mock):
    http_mock.replace("POST", TOKEN_URL, status=400, json={"error": "invalid_grant"})

    assert get_error(submit(rider)) == (503, "store_unavailable")


def test_replay_by_a_second_account_is_refused(subscriber, other_rider):
    assert get_error(submit(other_rider)) == (409, "purchase_owned_by_another_account")
    assert get_entitlement(other_rider) == (None, None)


def test_replacement_retires_the_linked_token_for_good(subscriber, google_play, clock):
    google_play.expires_at = clock.now() + timedelta(days=5)
    google_play.set_state("ACTIVE", token="new", linkedPurchaseToken=PURCHASE_TOKEN)

    submit(subscriber, "new")
    submit(subscriber, PURCHASE_TOKEN)

    assert get_entitlement(subscriber) == ("active", google_play.expires_at)


def test_pending_replacement_keeps_the_linked_token(subscriber, google_play):
    google_play.set_state("PENDING", token="new", linkedPurchaseToken=PURCHASE_TOKEN)

    submit(subscriber, "new")

    assert get_entitlement(subscriber) == ("active", google_play.expires_at)


def test_resubscription_in_the_play_store_finds_its_account(rider, google_play, client):
    identifiers = {"obfuscatedExternalAccountId": get_account_id(rider)}
    context = {"expiredExternalAccountIdentifiers": identifiers}
    google_play.set_state("ACTIVE", outOfAppPurchaseContext=context, **UNACKNOWLEDGED)

    notify(client, create_notification())

    assert get_entitlement(rider) == ("active", google_play.expires_at)
    assert google_play.acknowledgement.call_count == 1


def test_purchase_of_no_known_account_stays_unacknowledged(google_play, client):
    google_play.set_state("ACTIVE", **UNACKNOWLEDGED)

    assert notify(client, create_notification()).status_code == 200
    assert google_play.acknowledgement.call_count == 0


def test_voided_purchase_ends_premium_at_once(subscriber, google_play, client, clock):
    google_play.set_state("EXPIRED")

    notify(client, create_notification("voidedPurchaseNotification"))

    assert get_entitlement(subscriber) == ("canceled", clock.now())


def test_duplicate_notification_is_processed_once(google_play, client):
    read_request = google_play.set_state("ACTIVE")
    notification = create_notification()

    statuses = [notify(client, notification).status_code for _ in range(2)]

    assert (statuses, read_request.call_count) == ([200, 200], 1)


def test_notification_that_failed_is_processed_on_redelivery(
    subscriber, google_play, client, clock
):
    notification = create_notification()
    google_play.set_response(status=503)
    assert notify(client, notification).status_code == 503

    google_play.set_state("EXPIRED")
    notify(client, notification)

    assert get_entitlement(subscriber) == ("canceled", clock.now())


@pytest.mark.parametrize(
    "notification",
    [
        create_notification("testNotification"),
        create_notification(packageName="mx.example.other"),
        {"message": {"messageId": "1", "data": "bm90IEpTT04="}},
    ],
    ids=["test", "other app", "not JSON"],
)
def test_irrelevant_notification_is_accepted_and_ignored(
    google_play, client, http_mock, notification
):
    assert notify(client, notification).status_code == 200
    assert len(http_mock.calls) == 0


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "https://other.example.com"},
        {"email": "other@example.com"},
        {"email_verified": False},
        {"exp": 1},
        {"key": UNPUBLISHED_KEY},
    ],
    ids=lambda claims: next(iter(claims)),
)
def test_notification_from_another_sender_is_refused(google_play, client, claims):
    response = notify(client, create_notification(), **claims)

    assert get_error(response) == (401, "invalid_notification")


def test_notification_without_a_bearer_token_is_refused(google_play, client):
    response = client.post(NOTIFICATION_PATH, json=create_notification())

    assert get_error(response) == (401, "invalid_notification")


def test_notification_stores_nothing_for_a_deleted_account(rider, google_play, client, database):
    google_play.set_state("ACTIVE", account_id=get_account_id(rider))
    rider.request("POST", "/me/deletion")

    assert notify(client, create_notification()).status_code == 200
    assert list(find_rider_rows(database, rider)) == ["users"]
