"""Purchases and store notifications. Both ask the store for the subscription's current state.

Neither a receipt nor a notification is believed about that state, so replays and deliveries out
of order are harmless.
"""

from contextlib import suppress
from datetime import datetime, timedelta

from sqlalchemy import delete
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from ahi_viene.auth.sessions import get_current_user, lock_current_user
from ahi_viene.billing.errors import InvalidReceiptError, PurchasePendingError
from ahi_viene.billing.subscriptions import lock_owner, save_subscription
from ahi_viene.billing.verifier import StoreVerifier
from ahi_viene.context import AppContext
from ahi_viene.errors import ApiError
from ahi_viene.models.subscription import ProcessedNotification, Store

# Longer than either store's period of redelivery.
NOTIFICATION_RETENTION = timedelta(days=14)


def get_verifier(context: AppContext, store: Store) -> StoreVerifier:
    verifier = context.providers.store_verifiers.get(store)
    if verifier is None:
        message = f"This server has no {store.name}_* settings."
        raise ApiError(503, "store_not_configured", message)
    return verifier


def verify_purchase(context: AppContext, token_hash: str, store: Store, receipt: str) -> None:
    with context.database.read() as session:
        get_current_user(session, token_hash)
    verifier = get_verifier(context, store)
    fetched_at = context.clock.now()
    state = verifier.fetch_subscription(receipt, fetched_at)

    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        if lock_owner(session, store, state) not in (None, user):
            message = "The purchase belongs to another account."
            raise ApiError(409, "purchase_owned_by_another_account", message)
        save_subscription(session, user, store, state, fetched_at)
    verifier.acknowledge_subscription(state)


def process_notification(context: AppContext, store: Store, body: bytes, bearer_token: str) -> None:
    notification = get_verifier(context, store).verify_notification(body, bearer_token)
    if notification is None:
        return
    with context.database.read() as session:
        if session.get(ProcessedNotification, (store, notification.id)):
            return

    # Another product or an unpaid purchase changes nothing, and redelivery would not help.
    with suppress(InvalidReceiptError, PurchasePendingError):
        refresh_subscription(context, store, notification.receipt)

    # A concurrent delivery of the same notification may have recorded it first.
    with suppress(IntegrityError), context.database.write() as session:
        now = context.clock.now()
        session.add(ProcessedNotification(store=store, id=notification.id, created_at=now))


def refresh_subscription(context: AppContext, store: Store, receipt: str) -> None:
    verifier = get_verifier(context, store)
    fetched_at = context.clock.now()
    state = verifier.fetch_subscription(receipt, fetched_at)
    with context.database.write() as session:
        owner = lock_owner(session, store, state)
        if owner is None:
            return
        save_subscription(session, owner, store, state, fetched_at)
    verifier.acknowledge_subscription(state)


def delete_old_notifications(session: Session, now: datetime) -> None:
    cutoff = now - NOTIFICATION_RETENTION
    session.execute(delete(ProcessedNotification).where(ProcessedNotification.created_at <= cutoff))
