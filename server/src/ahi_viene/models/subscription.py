from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference
from ahi_viene.models.user import SubscriptionStatus


class Store(StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Subscription(Base):
    """`store_subscription_id` is Apple's original transaction id or Google's purchase token."""

    __tablename__ = "subscriptions"

    store: Mapped[Store] = mapped_column(primary_key=True)
    store_subscription_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    status: Mapped[SubscriptionStatus]
    current_period_end: Mapped[datetime]
    premium_until: Mapped[datetime]
    # When the store was asked. The answer to an earlier request never overwrites this row.
    fetched_at: Mapped[datetime]
    is_replaced: Mapped[bool] = mapped_column(default=False)


class ProcessedNotification(Base):
    __tablename__ = "processed_notifications"

    store: Mapped[Store] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime] = mapped_column(index=True)
