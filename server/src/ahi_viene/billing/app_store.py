"""Verifies App Store transactions and App Store Server Notifications V2."""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import TypeVar
from uuid import UUID

from appstoreserverlibrary.api_client import APIException, AppStoreServerAPIClient
from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSRenewalInfoDecodedPayload import JWSRenewalInfoDecodedPayload
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.LastTransactionsItem import LastTransactionsItem
from appstoreserverlibrary.models.Status import Status
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from pydantic import BaseModel, Field, ValidationError
from requests import RequestException

from ahi_viene.billing.errors import (
    InvalidNotificationError,
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from ahi_viene.billing.settings import AppStoreSettings
from ahi_viene.billing.verifier import StoreNotification, SubscriptionState
from ahi_viene.models.user import SubscriptionStatus
from ahi_viene.rules import PREMIUM_GRACE_DAYS

logger = logging.getLogger(__name__)

Payload = TypeVar("Payload")

# App Review and TestFlight buy in Sandbox. The library skips the signature check in its other
# environments, so the environment never comes from the payload.
ACCEPTED_ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)


class NotificationBody(BaseModel):
    signed_payload: str = Field(alias="signedPayload")


@dataclass(frozen=True)
class EnvironmentClients:
    decoder: SignedDataVerifier
    api: AppStoreServerAPIClient


class AppStoreVerifier:
    def __init__(self, settings: AppStoreSettings, *, check_revocation: bool = True) -> None:
        root_certificates = [settings.root_certificate_file.read_bytes()]
        private_key = settings.private_key_file.read_bytes()
        self._product_id = settings.product_id
        self._environments = [
            EnvironmentClients(
                SignedDataVerifier(
                    root_certificates,
                    check_revocation,
                    environment,
                    settings.bundle_id,
                    settings.app_id,
                ),
                AppStoreServerAPIClient(
                    private_key,
                    settings.key_id,
                    settings.issuer_id,
                    settings.bundle_id,
                    environment,
                ),
            )
            for environment in ACCEPTED_ENVIRONMENTS
        ]

    def fetch_subscription(self, receipt: str, now: datetime) -> SubscriptionState:
        clients, submitted = self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction, receipt
        )
        if submitted.productId != self._product_id or not submitted.originalTransactionId:
            raise InvalidReceiptError(f"productId is not {self._product_id!r}.")

        # A transaction keeps its valid signature after a refund, so the state comes from the API.
        latest = fetch_latest_transaction(clients.api, submitted.originalTransactionId)
        _, transaction = self._decode(
            SignedDataVerifier.verify_and_decode_signed_transaction,
            latest.signedTransactionInfo or "",
        )
        _, renewal = self._decode(
            SignedDataVerifier.verify_and_decode_renewal_info, latest.signedRenewalInfo or ""
        )
        status, premium_until = derive_entitlement(latest.status, transaction, renewal, now)
        account_token = transaction.appAccountToken
        return SubscriptionState(
            store_subscription_id=submitted.originalTransactionId,
            purchase_account_id=UUID(account_token) if account_token else None,
            status=status,
            current_period_end=parse_timestamp(transaction.expiresDate),
            premium_until=premium_until,
        )

    def acknowledge_subscription(self, state: SubscriptionState) -> None:
        """Do nothing: on the App Store, the app finishes the transaction."""

    def verify_notification(self, body: bytes, bearer_token: str) -> StoreNotification | None:
        try:
            signed_payload = NotificationBody.model_validate_json(body).signed_payload
            _, payload = self._decode(
                SignedDataVerifier.verify_and_decode_notification, signed_payload
            )
        except (ValidationError, InvalidReceiptError) as error:
            raise InvalidNotificationError("signedPayload failed verification.") from error
        if payload.data is None or payload.data.signedTransactionInfo is None:
            return None
        return StoreNotification(
            id=str(payload.notificationUUID), receipt=payload.data.signedTransactionInfo
        )

    def _decode(
        self, decode: Callable[[SignedDataVerifier, str], Payload], signed_data: str
    ) -> tuple[EnvironmentClients, Payload]:
        """Return the environment that accepts `signed_data`, and the decoded payload."""
        for clients in self._environments:
            try:
                return clients, decode(clients.decoder, signed_data)
            except VerificationException as error:
                if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                    raise StoreUnavailableError("Apple's OCSP responder is unreachable.") from error
        raise InvalidReceiptError("The signature, bundleId or environment is invalid.")


def fetch_latest_transaction(
    api: AppStoreServerAPIClient, original_transaction_id: str
) -> LastTransactionsItem:
    try:
        response = api.get_all_subscription_statuses(original_transaction_id)
    except APIException as error:
        logger.warning("The App Store Server API answered status %d", error.http_status_code)
        raise StoreUnavailableError("The App Store Server API refused the request.") from error
    except RequestException as error:
        raise StoreUnavailableError("The App Store Server API is unreachable.") from error

    for group in response.data or []:
        for item in group.lastTransactions or []:
            if item.originalTransactionId == original_transaction_id:
                return item
    raise StoreUnavailableError("The App Store does not list originalTransactionId yet.")


def derive_entitlement(
    status: Status | None,
    transaction: JWSTransactionDecodedPayload,
    renewal: JWSRenewalInfoDecodedPayload,
    now: datetime,
) -> tuple[SubscriptionStatus, datetime]:
    """Return our status and the end of premium for Apple's `status`."""
    expires_at = parse_timestamp(transaction.expiresDate)
    if status in (Status.EXPIRED, Status.REVOKED) or transaction.revocationDate is not None:
        return SubscriptionStatus.CANCELED, min(expires_at, now)
    match status:
        case Status.ACTIVE if renewal.autoRenewStatus == AutoRenewStatus.ON:
            return SubscriptionStatus.ACTIVE, expires_at
        case Status.ACTIVE:
            return SubscriptionStatus.CANCELED, expires_at
        case Status.BILLING_GRACE_PERIOD:
            return SubscriptionStatus.PAST_DUE, parse_timestamp(renewal.gracePeriodExpiresDate)
        case Status.BILLING_RETRY:
            return SubscriptionStatus.PAST_DUE, expires_at + timedelta(days=PREMIUM_GRACE_DAYS)
        case _:
            raise PurchasePendingError("The subscription has an unknown status.")


def parse_timestamp(milliseconds: int | None) -> datetime:
    if milliseconds is None:
        raise InvalidReceiptError("The subscription has no expiry date.")
    return datetime.fromtimestamp(milliseconds / 1000, UTC)
