from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from pydantic import ValidationError

from ahi_viene.billing.errors import InvalidNotificationError, InvalidReceiptError
from ahi_viene.billing.verifier import StoreNotification, SubscriptionState
from ahi_viene.models.user import SubscriptionStatus
from ahi_viene.rules import PREMIUM_GRACE_DAYS
from ahi_viene.schemas import ApiModel

PERIOD_DAYS = 30

STATUS_AND_DAYS_BY_STATE = {
    "active": (SubscriptionStatus.ACTIVE, PERIOD_DAYS),
    "canceled": (SubscriptionStatus.CANCELED, PERIOD_DAYS),
    "past_due": (SubscriptionStatus.PAST_DUE, PREMIUM_GRACE_DAYS),
    "refunded": (SubscriptionStatus.CANCELED, 0),
}


class FakeReceipt(ApiModel):
    id: str
    account_id: UUID | None = None
    state: Literal["active", "canceled", "past_due", "refunded"] = "active"


class FakeStoreVerifier:
    """Accepts the JSON of a `FakeReceipt`, whose state begins at the time of verification."""

    def fetch_subscription(self, receipt: str, now: datetime) -> SubscriptionState:
        try:
            purchase = FakeReceipt.model_validate_json(receipt)
        except ValidationError as error:
            raise InvalidReceiptError("receipt is not a fake receipt.") from error
        status, day_count = STATUS_AND_DAYS_BY_STATE[purchase.state]
        premium_until = now + timedelta(days=day_count)
        return SubscriptionState(
            store_subscription_id=purchase.id,
            purchase_account_id=purchase.account_id,
            status=status,
            current_period_end=premium_until,
            premium_until=premium_until,
        )

    def acknowledge_subscription(self, state: SubscriptionState) -> None:
        """Do nothing: the fake store never refunds an unacknowledged purchase."""

    def verify_notification(self, body: bytes, bearer_token: str) -> StoreNotification | None:
        raise InvalidNotificationError("The fake store sends no notifications.")
