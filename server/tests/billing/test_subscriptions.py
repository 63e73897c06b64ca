"""Rules that hold for both stores, on the fake verifier."""

import json
from datetime import timedelta

import pytest
from pydantic import ValidationError

from ahi_viene.models.subscription import Store
from ahi_viene.providers import create_providers
from tests.support.purchases import get_account_id, get_entitlement, submit_receipt
from tests.support.riders import get_error, get_vehicles


def submit(rider, subscription_id="1", **fields):
    return submit_receipt(rider, "google_play", json.dumps({"id": subscription_id, **fields}))


def test_purchase_made_for_another_account_cannot_be_claimed_first(rider, other_rider):
    response = submit(other_rider, accountId=get_account_id(rider))

    assert get_error(response) == (409, "purchase_owned_by_another_account")


def test_purchase_that_names_no_account_belongs_to_its_first_sender(rider, other_rider):
    submit(rider)

    assert get_error(submit(other_rider)) == (409, "purchase_owned_by_another_account")


def test_purchase_of_a_deleted_account_can_be_restored_to_a_new_one(rider, other_rider, clock):
    account_id = get_account_id(rider)
    submit(rider, accountId=account_id)
    rider.request("POST", "/me/deletion")

    submit(other_rider, accountId=account_id)

    assert get_entitlement(other_rider) == ("active", clock.now() + timedelta(days=30))


def test_refund_of_one_subscription_keeps_the_other(rider, clock):
    submit(rider, "1")
    submit(rider, "2", state="refunded")

    assert get_entitlement(rider) == ("active", clock.now() + timedelta(days=30))


def test_slow_answer_does_not_overwrite_a_later_refund(rider, context, clock, monkeypatch):
    verifier = context.providers.store_verifiers[Store.GOOGLE_PLAY]

    def fetch_before_refund(receipt, now):
        monkeypatch.undo()
        state = verifier.fetch_subscription(receipt, now)
        clock.advance(1)
        submit(rider, state="refunded")
        return state

    monkeypatch.setattr(verifier, "fetch_subscription", fetch_before_refund)

    submit(rider)

    assert get_entitlement(rider) == ("canceled", clock.now())


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(259_199, True), (259_200, False)])
def test_past_due_trip_has_the_badge_for_three_days(
    rider, client, clock, elapsed_seconds, expected
):
    submit(rider, state="past_due")
    clock.advance(elapsed_seconds)

    rider.start_trip()

    assert [vehicle["isPremium"] for vehicle in get_vehicles(client)] == [expected]


@pytest.mark.parametrize("store", list(Store))
def test_production_server_without_store_settings_refuses_every_receipt(rider, context, store):
    context.providers = create_providers(context.settings)

    response = submit_receipt(rider, store, json.dumps({"id": "1"}))

    assert get_error(response) == (503, "store_not_configured")


def test_partial_store_settings_name_the_missing_variable(settings, monkeypatch):
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", "mx.example.transit")

    with pytest.raises(ValidationError, match="APP_STORE_KEY_ID"):
        create_providers(settings)


@pytest.mark.parametrize(
    "variable",
    [
        "APP_STORE_PRIVATE_KEY_FILE",
        "APP_STORE_ROOT_CERTIFICATE_FILE",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_FILE",
    ],
)
def test_credential_file_in_the_wrong_format_is_named(
    app_store, google_play, settings, monkeypatch, tmp_path, variable
):
    (tmp_path / "wrong").write_text("-----BEGIN CERTIFICATE-----")
    monkeypatch.setenv(variable, str(tmp_path / "wrong"))

    with pytest.raises(ValidationError, match=rf"{variable}\s+Value error, expected a readable"):
        create_providers(settings)
