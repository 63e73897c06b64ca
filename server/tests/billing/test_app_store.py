from dataclasses import replace
from datetime import timedelta

import jwt
import pytest
from requests import ConnectionError

from ahi_viene.providers import create_providers
from tests.support.app_store import BUNDLE_ID, OCSP_URL, CertificateChain, to_milliseconds
from tests.support.purchases import get_account_id, get_entitlement, submit_receipt
from tests.support.riders import get_error

ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED = range(1, 6)
NOTIFICATION_PATH = "/store-notifications/app_store"


def submit(rider, receipt):
    return submit_receipt(rider, "app_store", receipt)


@pytest.fixture
def subscriber(rider, app_store):
    app_store.set_status(ACTIVE, appAccountToken=get_account_id(rider))
    submit(rider, app_store.create_receipt()).raise_for_status()
    return rider


def test_valid_receipt_grants_premium_until_expiry(subscriber, app_store):
    assert get_entitlement(subscriber) == ("active", app_store.expires_at)


def test_resubmitting_a_receipt_changes_nothing(subscriber, app_store):
    assert submit(subscriber, app_store.create_receipt()).status_code == 204
    assert get_entitlement(subscriber) == ("active", app_store.expires_at)


def test_api_request_is_signed_with_the_configured_key(subscriber, app_store, http_mock):
    token = http_mock.calls[0].request.headers["Authorization"].removeprefix("Bearer ")

    claims = jwt.decode(
        token,
        jwt.Key.load(app_store.api_key.public_key(), "ES256"),
        ["ES256"],
        audience="appstoreconnect-v1",
    )

    assert (claims["iss"], claims["bid"]) == ("issuer-id", BUNDLE_ID)


def test_sandbox_receipt_is_checked_with_the_sandbox_api(rider, app_store):
    app_store.set_status(ACTIVE, environment="Sandbox")

    submit(rider, app_store.create_receipt(environment="Sandbox"))

    assert get_entitlement(rider) == ("active", app_store.expires_at)


def test_paid_time_is_kept_when_renewal_is_off(rider, app_store):
    app_store.set_status(ACTIVE, renewal={"autoRenewStatus": 0})

    submit(rider, app_store.create_receipt())

    assert get_entitlement(rider) == ("canceled", app_store.expires_at)


def test_expired_subscription_grants_nothing(rider, app_store, clock):
    app_store.expires_at = clock.now() - timedelta(days=1)
    app_store.set_status(EXPIRED)

    submit(rider, app_store.create_receipt())

    assert get_entitlement(rider) == ("canceled", app_store.expires_at)


def test_receipt_from_before_a_refund_grants_nothing(rider, app_store, clock):
    app_store.set_status(REVOKED)

    submit(rider, app_store.create_receipt())

    assert get_entitlement(rider) == ("canceled", clock.now())


@pytest.mark.parametrize(
    "overrides",
    [
        {"bundleId": "mx.example.other"},
        {"productId": "other_product"},
        {"environment": "Xcode"},
        {"environment": "LocalTesting"},
    ],
    ids=str,
)
def test_receipt_of_another_app_product_or_environment_is_refused(rider, app_store, overrides):
    app_store.set_status(ACTIVE)

    response = submit(rider, app_store.create_receipt(**overrides))

    assert get_error(response) == (422, "invalid_receipt")


def test_receipt_from_another_root_certificate_is_refused(rider, app_store):
    app_store.set_status(ACTIVE)
    app_store.chain = CertificateChain()

    assert get_error(submit(rider, app_store.create_receipt())) == (422, "invalid_receipt")


def test_receipt_with_a_genuine_chain_and_a_forged_signature_is_refused(rider, app_store):
    app_store.set_status(ACTIVE)
    app_store.chain.leaf_key = CertificateChain().leaf_key

    assert get_error(submit(rider, app_store.create_receipt())) == (422, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["text", '{"id": "fake"}', "ñ.ñ.ñ"])
def test_malformed_receipt_is_refused(rider, app_store, receipt):
    assert get_error(submit(rider, receipt)) == (422, "invalid_receipt")


def test_replay_by_a_second_account_is_refused(subscriber, other_rider, app_store):
    response = submit(other_rider, app_store.create_receipt())

    assert get_error(response) == (409, "purchase_owned_by_another_account")
    assert get_entitlement(other_rider) == (None, None)


def test_subscribing_again_from_another_account_moves_the_subscription(
    subscriber, other_rider, app_store
):
    app_store.set_status(ACTIVE, appAccountToken=get_account_id(other_rider))

    submit(other_rider, app_store.create_receipt())

    assert get_entitlement(other_rider) == ("active", app_store.expires_at)
    assert get_entitlement(subscriber) == (None, None)


@pytest.mark.parametrize(
    "response",
    [{"body": ConnectionError()}, {"status": 500}, {"status": 401}, {"body": "<html>"}],
    ids=str,
)
def test_unreachable_api_is_a_retryable_error(rider, app_store, response):
    app_store.set_response(**response)

    assert get_error(submit(rider, app_store.create_receipt())) == (503, "store_unavailable")


def test_production_verifier_requires_the_revocation_check(rider, app_store, context, http_mock):
    store_verifiers = create_providers(context.settings).store_verifiers
    context.providers = replace(context.providers, store_verifiers=store_verifiers)
    app_store.set_status(ACTIVE)
    http_mock.post(OCSP_URL, status=503)

    assert get_error(submit(rider, app_store.create_receipt())) == (503, "store_unavailable")


def test_renewal_notification_extends_premium(subscriber, app_store, client):
    app_store.expires_at += timedelta(days=30)
    app_store.set_status(ACTIVE)

    assert client.post(NOTIFICATION_PATH, json=app_store.create_notification()).status_code == 200
    assert get_entitlement(subscriber) == ("active", app_store.expires_at)


def test_notification_alone_delivers_a_purchase(rider, app_store, client):
    app_store.set_status(ACTIVE, appAccountToken=get_account_id(rider))

    client.post(NOTIFICATION_PATH, json=app_store.create_notification("SUBSCRIBED"))

    assert get_entitlement(rider) == ("active", app_store.expires_at)


def test_grace_period_ends_when_the_store_says(subscriber, app_store, client):
    grace_end = app_store.expires_at + timedelta(days=3, hours=1)
    renewal = {"gracePeriodExpiresDate": to_milliseconds(grace_end)}
    app_store.set_status(GRACE_PERIOD, renewal=renewal)

    client.post(NOTIFICATION_PATH, json=app_store.create_notification("DID_FAIL_TO_RENEW"))

    assert get_entitlement(subscriber) == ("past_due", grace_end)


def test_billing_retry_counts_three_days_from_expiry(subscriber, app_store, client, clock):
    clock.advance(timedelta(days=32).total_seconds())
    app_store.set_status(BILLING_RETRY)

    client.post(NOTIFICATION_PATH, json=app_store.create_notification("DID_FAIL_TO_RENEW"))

    assert get_entitlement(subscriber) == ("past_due", app_store.expires_at + timedelta(days=3))


def test_refund_notification_ends_premium_at_once(subscriber, app_store, client, clock):
    app_store.set_status(REVOKED)

    client.post(NOTIFICATION_PATH, json=app_store.create_notification("REFUND"))

    assert get_entitlement(subscriber) == ("canceled", clock.now())


def test_late_renewal_notification_does_not_undo_a_refund(subscriber, app_store, client, clock):
    renewal = app_store.create_notification("DID_RENEW", status=ACTIVE)
    app_store.set_status(REVOKED)
    client.post(NOTIFICATION_PATH, json=app_store.create_notification("REFUND"))

    client.post(NOTIFICATION_PATH, json=renewal)

    assert get_entitlement(subscriber) == ("canceled", clock.now())


def test_notification_without_a_transaction_is_accepted(app_store, client):
    notification = app_store.create_notification("TEST", signedTransactionInfo=None)

    assert client.post(NOTIFICATION_PATH, json=notification).status_code == 200


def test_forged_notification_is_refused(app_store, client):
    app_store.chain = CertificateChain()

    response = client.post(NOTIFICATION_PATH, json=app_store.create_notification())

    assert get_error(response) == (401, "invalid_notification")


def test_notification_of_another_app_is_refused(app_store, client):
    response = client.post(NOTIFICATION_PATH, json=app_store.create_notification(appAppleId=1))

    assert get_error(response) == (401, "invalid_notification")


def test_notification_without_a_signed_payload_is_refused(app_store, client):
    assert get_error(client.post(NOTIFICATION_PATH, json={})) == (401, "invalid_notification")
