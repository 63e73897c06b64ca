"""The interface between the billing service and a store."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from ahi_viene.models.user import SubscriptionStatus


@dataclass(frozen=True, kw_only=True)
class SubscriptionState:
    """A subscription as its store describes it at the time of the request."""

    store_subscription_id: str
    purchase_account_id: UUID | None
    status: SubscriptionStatus
    current_period_end: datetime
    premium_until: datetime
    replaced_subscription_id: str | None = None
    needs_acknowledgement: bool = False


@dataclass(frozen=True, kw_only=True)
class StoreNotification:
    """An authenticated signal that the subscription of `receipt` has changed."""

    id: str
    receipt: str


class StoreVerifier(Protocol):
    """All methods block on the network: call them outside database transactions."""

    def fetch_subscription(self, receipt: str, now: datetime) -> SubscriptionState:
        """Raise InvalidReceiptError, PurchasePendingError or StoreUnavailableError on failure."""

    def acknowledge_subscription(self, state: SubscriptionState) -> None:
        """Tell the store that the subscription was delivered, if the store requires it."""

    def verify_notification(self, body: bytes, bearer_token: str) -> StoreNotification | None:
        """Return None if no subscription is concerned; raise InvalidNotificationError if forged."""
