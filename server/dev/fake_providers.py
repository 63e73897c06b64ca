from ahi_viene.models.subscription import Store
from ahi_viene.providers import Providers
from dev.fake_google import FakeGoogleTokenVerifier
from dev.fake_store import FakeStoreVerifier


def create_fake_providers() -> Providers:
    return Providers(
        google_client_ids=["fake-client-id"],
        google_token_verifier=FakeGoogleTokenVerifier(),
        store_verifiers={store: FakeStoreVerifier() for store in Store},
    )
