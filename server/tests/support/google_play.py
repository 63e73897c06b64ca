"""A stand-in for Google Play: mocked responses of the Android Publisher API."""

import base64
import json
import re
from datetime import timedelta
from uuid import uuid4

from tests.support.app_store import export_private_key
from tests.support.google import SIGNING_KEY, create_id_token

PACKAGE_NAME = "mx.example.transit"
PURCHASE_TOKEN = "abc.DEF-123_x"
NOTIFICATION_AUDIENCE = "https://api.example.com/store-notifications/google_play"
NOTIFICATION_EMAIL = "push@example.com"
TOKEN_URL = "https://oauth.invalid/token"
PURCHASES_URL = (
    "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
    f"/{PACKAGE_NAME}/purchases"
)
SERVICE_ACCOUNT = {
    "client_email": "publisher@example.com",
    "token_uri": TOKEN_URL,
    "private_key": export_private_key(SIGNING_KEY).decode(),
}


class MockGooglePlay:
    def __init__(self, http_mock, now):
        self.expires_at = now + timedelta(days=30)
        self._http_mock = http_mock
        http_mock.post(TOKEN_URL, json={"access_token": "access-token", "expires_in": 3600})
        self.acknowledgement = http_mock.post(
            re.compile(rf"{PURCHASES_URL}/subscriptions/premium_monthly/tokens/.+:acknowledge")
        )

    def set_state(
        self,
        state="ACTIVE",
        *,
        token=PURCHASE_TOKEN,
        account_id=None,
        product_id="premium_monthly",
        **fields,
    ):
        """Set what the API answers about `token`."""
        purchase = {
            "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
            "lineItems": [{"productId": product_id, "expiryTime": self.expires_at.isoformat()}],
        }
        if account_id:
            purchase["externalAccountIdentifiers"] = {"obfuscatedExternalAccountId": account_id}
        return self.set_response(token=token, json=purchase | fields)

    def set_response(self, *, token=PURCHASE_TOKEN, **response):
        url = f"{PURCHASES_URL}/subscriptionsv2/tokens/{token}"
        return self._http_mock.upsert("GET", url, **response)


def create_notification(kind="subscriptionNotification", *, token=PURCHASE_TOKEN, **fields):
    notification = {"packageName": PACKAGE_NAME, kind: {"purchaseToken": token}} | fields
    data = base64.b64encode(json.dumps(notification).encode()).decode()
    return {"message": {"messageId": uuid4().hex, "data": data}}


def create_push_headers(**overrides):
    claims = {"aud": NOTIFICATION_AUDIENCE, "email": NOTIFICATION_EMAIL} | overrides
    return {"Authorization": f"Bearer {create_id_token(**claims)}"}
