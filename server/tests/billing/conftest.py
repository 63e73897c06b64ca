"""The real verifiers, configured as in production. `http_mock` refuses any unmocked request."""

import json
from dataclasses import replace

import pytest
import responses

from ahi_viene.auth.google_tokens import JwksTokenVerifier
from ahi_viene.billing.app_store import AppStoreVerifier
from ahi_viene.billing.google_play import GooglePlayVerifier
from ahi_viene.billing.settings import AppStoreSettings, GooglePlaySettings
from ahi_viene.models.subscription import Store
from tests.support import app_store as apple
from tests.support import google_play as play


@pytest.fixture(autouse=True)
def http_mock():
    with responses.RequestsMock(assert_all_requests_are_fired=False) as mock:
        yield mock


@pytest.fixture
def app_store(http_mock, context, monkeypatch, tmp_path):
    store = apple.MockAppStore(http_mock, context.clock.now())
    (tmp_path / "root.cer").write_bytes(store.chain.root)
    (tmp_path / "key.p8").write_bytes(apple.export_private_key(store.api_key))
    monkeypatch.setenv("APP_STORE_BUNDLE_ID", apple.BUNDLE_ID)
    monkeypatch.setenv("APP_STORE_APP_ID", str(apple.APP_ID))
    monkeypatch.setenv("APP_STORE_ISSUER_ID", "issuer-id")
    monkeypatch.setenv("APP_STORE_KEY_ID", "key-id")
    monkeypatch.setenv("APP_STORE_PRIVATE_KEY_FILE", str(tmp_path / "key.p8"))
    monkeypatch.setenv("APP_STORE_ROOT_CERTIFICATE_FILE", str(tmp_path / "root.cer"))
    verifier = AppStoreVerifier(AppStoreSettings(), check_revocation=False)
    context.providers = replace(context.providers, store_verifiers={Store.APP_STORE: verifier})
    return store


@pytest.fixture
def google_play(http_mock, key_server, context, monkeypatch, tmp_path):
    (tmp_path / "account.json").write_text(json.dumps(play.SERVICE_ACCOUNT))
    monkeypatch.setenv("GOOGLE_PLAY_PACKAGE_NAME", play.PACKAGE_NAME)
    monkeypatch.setenv("GOOGLE_PLAY_SERVICE_ACCOUNT_FILE", str(tmp_path / "account.json"))
    monkeypatch.setenv("GOOGLE_PLAY_NOTIFICATION_AUDIENCE", play.NOTIFICATION_AUDIENCE)
    monkeypatch.setenv("GOOGLE_PLAY_NOTIFICATION_EMAIL", play.NOTIFICATION_EMAIL)
    verifier = GooglePlayVerifier(GooglePlaySettings(), JwksTokenVerifier(key_server.url))
    context.providers = replace(context.providers, store_verifiers={Store.GOOGLE_PLAY: verifier})
    return play.MockGooglePlay(http_mock, context.clock.now())
