"""Account deletion: disable at once, remove the content next, and the account's row last."""

from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.models.favourite import FavouriteRoute
from ahi_viene.models.point_event import PointEvent
from ahi_viene.models.report import Report
from ahi_viene.models.subscription import Subscription
from ahi_viene.models.trip import SharedTrip
from ahi_viene.models.user import User, UserSession

# One day short of the promise, so that a daily maintenance run still keeps it.
ACCOUNT_RETENTION = timedelta(days=rules.DELETION_DAYS - 1)

_IS_DISABLED = User.deletion_requested_at.is_not(None)


def disable_account(session: Session, user: User, now: datetime) -> None:
    """Disable the locked `user`, and delete their sessions, push tokens, trips and reports."""
    user.deletion_requested_at = user.deletion_requested_at or now
    for model in (UserSession, SharedTrip, Report):
        session.execute(delete(model).where(model.user_id == user.id))


def purge_disabled_accounts(session: Session, now: datetime) -> None:
    """Leave only what recognises a disabled account's credentials, until its retention ends."""
    disabled_user_ids = select(User.id).where(_IS_DISABLED)
    for model in (FavouriteRoute, PointEvent, Subscription):
        session.execute(delete(model).where(model.user_id.in_(disabled_user_ids)))
    session.execute(
        update(User)
        .where(_IS_DISABLED, User.display_name != "")
        .values(display_name="", points=0, premium_until=None, subscription_status=None)
    )
    session.execute(delete(User).where(User.deletion_requested_at <= now - ACCOUNT_RETENTION))


def list_disabled_accounts(session: Session) -> Sequence[User]:
    query = select(User).where(_IS_DISABLED).order_by(User.deletion_requested_at)
    return session.scalars(query).all()


def lock_accounts_by_email(session: Session, email: str) -> Sequence[User]:
    """Return the password account and the Google accounts that have this address."""
    query = select(User).where(User.email == email.strip().lower()).with_for_update()
    return session.scalars(query).all()
