"""Stores what a store said about a subscription, and derives its owner's entitlement."""

from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from ahi_viene.billing.verifier import SubscriptionState
from ahi_viene.models.subscription import Store, Subscription
from ahi_viene.models.user import User


def lock_owner(session: Session, store: Store, state: SubscriptionState) -> User | None:
    """Return the enabled user that the subscription belongs to, if any, and lock their row.

    The account named in the purchase comes first, since one Apple ID keeps its subscription id
    when it subscribes again from another account.
    """
    conditions: list[ColumnElement[bool]] = [User.purchase_account_id == state.purchase_account_id]
    for subscription_id in (state.store_subscription_id, state.replaced_subscription_id):
        owner_id = select(Subscription.user_id).where(
            Subscription.store == store, Subscription.store_subscription_id == subscription_id
        )
        conditions.append(User.id.in_(owner_id))

    enabled_users = select(User).where(User.deletion_requested_at.is_(None)).with_for_update()
    for condition in conditions:
        if owner := session.scalar(enabled_users.where(condition)):
            return owner
    return None


def save_subscription(
    session: Session, owner: User, store: Store, state: SubscriptionState, fetched_at: datetime
) -> None:
    subscription = session.get(Subscription, (store, state.store_subscription_id))
    if subscription and (subscription.is_replaced or subscription.fetched_at > fetched_at):
        return
    affected_user_ids = {owner.id, subscription.user_id} if subscription else {owner.id}

    session.merge(
        Subscription(
            store=store,
            store_subscription_id=state.store_subscription_id,
            user_id=owner.id,
            status=state.status,
            current_period_end=state.current_period_end,
            premium_until=state.premium_until,
            fetched_at=fetched_at,
        )
    )
    if state.replaced_subscription_id and (
        replaced := session.get(Subscription, (store, state.replaced_subscription_id))
    ):
        replaced.is_replaced = True
        affected_user_ids.add(replaced.user_id)

    for user_id in affected_user_ids:
        update_entitlement(session, session.get_one(User, user_id, with_for_update=True))


def update_entitlement(session: Session, user: User) -> None:
    """Copy the end and status of the user's longest-lasting subscription to the user's row."""
    subscription = session.scalar(
        select(Subscription)
        .where(Subscription.user_id == user.id, ~Subscription.is_replaced)
        .order_by(Subscription.premium_until.desc())
        .limit(1)
    )
    user.premium_until = subscription.premium_until if subscription else None
    user.subscription_status = subscription.status if subscription else None
