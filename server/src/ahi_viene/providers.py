"""The clients of Google and the app stores."""

import os
from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from ahi_viene.auth.google_tokens import GoogleTokenVerifier, JwksTokenVerifier
from ahi_viene.billing.app_store import AppStoreVerifier
from ahi_viene.billing.google_play import GooglePlayVerifier
from ahi_viene.billing.settings import AppStoreSettings, GooglePlaySettings
from ahi_viene.billing.verifier import StoreVerifier
from ahi_viene.models.subscription import Store
from ahi_viene.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Providers:
    google_client_ids: Sequence[str]
    google_token_verifier: GoogleTokenVerifier
    store_verifiers: Mapping[Store, StoreVerifier]


def create_providers(settings: Settings) -> Providers:
    """Create the real clients from the environment. Invalid settings raise `ValidationError`."""
    token_verifier = JwksTokenVerifier()
    store_verifiers: dict[Store, StoreVerifier] = {}
    if has_any_variable("APP_STORE_"):
        store_verifiers[Store.APP_STORE] = AppStoreVerifier(AppStoreSettings())
    if has_any_variable("GOOGLE_PLAY_"):
        store_verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(
            GooglePlaySettings(), token_verifier
        )
    return Providers(
        google_client_ids=settings.google_client_ids.replace(",", " ").split(),
        google_token_verifier=token_verifier,
        store_verifiers=store_verifiers,
    )


def has_any_variable(prefix: str) -> bool:
    return any(name.startswith(prefix) and value for name, value in os.environ.items())
