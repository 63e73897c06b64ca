"""Verifies Google Play purchase tokens and real-time developer notifications."""

import logging
import re
from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from pydantic import ValidationError
from requests import RequestException, Response

from ahi_viene.auth.google_tokens import GoogleTokenVerifier, InvalidGoogleTokenError
from ahi_viene.billing.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from ahi_viene.billing.google_play_schemas import (
    DeveloperNotification,
    PubSubEnvelope,
    SubscriptionPurchase,
)
from ahi_viene.billing.settings import GooglePlaySettings
from ahi_viene.billing.verifier import StoreNotification, SubscriptionState
from ahi_viene.models.user import SubscriptionStatus

logger = logging.getLogger(__name__)

APPLICATIONS_URL = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications"
PUBLISHER_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
REQUEST_TIMEOUT_SECONDS = 8
# The token becomes a path segment of an authenticated request.
PURCHASE_TOKEN_PATTERN = re.compile(r"[\w-][\w.-]*", re.ASCII)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)

# Google Play extends expiryTime during the grace period, so no days are added here.
STATUS_BY_STATE = {
    "SUBSCRIPTION_STATE_ACTIVE": SubscriptionStatus.ACTIVE,
    "SUBSCRIPTION_STATE_CANCELED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_ON_HOLD": SubscriptionStatus.PAST_DUE,
    "SUBSCRIPTION_STATE_EXPIRED": SubscriptionStatus.CANCELED,
    "SUBSCRIPTION_STATE_PAUSED": SubscriptionStatus.CANCELED,
}
ENDED_STATES = ("SUBSCRIPTION_STATE_EXPIRED", "SUBSCRIPTION_STATE_PAUSED")


class GooglePlayVerifier:
    def __init__(self, settings: GooglePlaySettings, token_verifier: GoogleTokenVerifier) -> None:
        credentials = Credentials.from_service_account_file(
            settings.service_account_file, scopes=[PUBLISHER_SCOPE]
        )
        self._settings = settings
        self._token_verifier = token_verifier
        self._http = AuthorizedSession(credentials)

    def fetch_subscription(self, receipt: str, now: datetime) -> SubscriptionState:
        if not PURCHASE_TOKEN_PATTERN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token.")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{receipt}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError("Google Play does not know the purchase token for this app.")
        check_status(response)
        try:
            purchase = SubscriptionPurchase.model_validate_json(response.content)
        except ValidationError as error:
            raise StoreUnavailableError("Google Play sent a malformed response.") from error

        product_id = self._settings.product_id
        item = next((item for item in purchase.line_items if item.product_id == product_id), None)
        if item is None:
            raise InvalidReceiptError(f"productId is not {product_id!r}.")
        status = STATUS_BY_STATE.get(purchase.subscription_state)
        if status is None or item.expiry_time is None:
            raise PurchasePendingError("The purchase is not paid yet.")

        has_ended = purchase.subscription_state in ENDED_STATES
        is_acknowledged = purchase.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
        return SubscriptionState(
            store_subscription_id=receipt,
            purchase_account_id=parse_account_id(purchase.account_id),
            status=status,
            current_period_end=item.expiry_time,
            premium_until=min(item.expiry_time, now) if has_ended else item.expiry_time,
            replaced_subscription_id=purchase.linked_purchase_token or purchase.expired_token,
            needs_acknowledgement=not is_acknowledged and not has_ended,
        )

    def acknowledge_subscription(self, state: SubscriptionState) -> None:
        """Google Play refunds a new purchase that is not acknowledged within 3 days."""
        if state.needs_acknowledgement:
            path = f"subscriptions/{self._settings.product_id}/tokens/{state.store_subscription_id}"
            check_status(self._send_request("POST", f"{path}:acknowledge"))

    def verify_notification(self, body: bytes, bearer_token: str) -> StoreNotification | None:
        try:
            sender = self._token_verifier.verify_token(
                bearer_token, audiences=[self._settings.notification_audience]
            )
        except InvalidGoogleTokenError as error:
            raise InvalidNotificationError("The bearer token failed verification.") from error
        if sender.verified_email != self._settings.notification_email:
            raise InvalidNotificationError("The sender is not the push service account.")

        try:
            message = PubSubEnvelope.model_validate_json(body).message
            notification = DeveloperNotification.model_validate_json(message.data)
        except ValidationError:
            # An error status would only make Pub/Sub deliver the same message again.
            return None
        if notification.package_name != self._settings.package_name:
            return None
        if notification.purchase_token is None:
            return None
        return StoreNotification(id=message.message_id, receipt=notification.purchase_token)

    def _send_request(self, method: str, path: str) -> Response:
        url = f"{APPLICATIONS_URL}/{self._settings.package_name}/purchases/{path}"
        try:
            response: Response = self._http.request(method, url, timeout=REQUEST_TIMEOUT_SECONDS)
        except (GoogleAuthError, RequestException) as error:
            # The exception's message contains the URL, and so the purchase token.
            logger.warning("The Google Play request failed with %s", type(error).__name__)
            raise StoreUnavailableError("Google Play is unreachable.") from error
        return response


def check_status(response: Response) -> None:
    if not response.ok:
        logger.warning("Google Play answered status %d", response.status_code)
        raise StoreUnavailableError("Google Play refused the request.")


def parse_account_id(value: str | None) -> UUID | None:
    try:
        return UUID(value) if value else None
    except ValueError as error:
        raise InvalidReceiptError("obfuscatedExternalAccountId is not a UUID.") from error
