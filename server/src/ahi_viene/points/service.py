"""The ledger of points. `User.points` always equals the sum of the user's point events."""

from datetime import datetime, time, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.models.point_event import PointEvent
from ahi_viene.models.user import User
from ahi_viene.points.schemas import Contribution, ContributionPage

_SUM_POINTS = select(func.sum(PointEvent.amount)).where(
    PointEvent.user_id == bindparam("user_id"),
    PointEvent.created_at >= bindparam("start"),
    PointEvent.created_at < bindparam("end"),
)


def sum_points_of_day(session: Session, user: User, instant: datetime) -> int:
    """Return the points credited on the city's calendar day that contains `instant`."""
    day = instant.astimezone(rules.CITY_TIME_ZONE).date()
    start = datetime.combine(day, time.min, rules.CITY_TIME_ZONE)
    parameters = {"user_id": user.id, "start": start, "end": start + timedelta(days=1)}
    return session.scalar(_SUM_POINTS, parameters) or 0


def apply_daily_cap(session: Session, user: User, amount: int, instant: datetime) -> int:
    return min(amount, rules.DAILY_POINTS_CAP - sum_points_of_day(session, user, instant))


def credit_points(session: Session, user: User, event: PointEvent) -> int:
    """Store `event` for a locked `user`, reduced by the daily cap, and return its amount."""
    event.user_id = user.id
    event.amount = apply_daily_cap(session, user, event.amount, event.created_at)
    user.points += event.amount
    session.add(event)
    return event.amount


def list_contributions(
    session: Session, user: User, cursor: str | None, limit: int
) -> ContributionPage:
    query = select(PointEvent).where(PointEvent.user_id == user.id).order_by(PointEvent.id.desc())
    if cursor:
        query = query.where(PointEvent.id < int(cursor))
    events = session.scalars(query.limit(limit + 1)).all()
    items = [
        Contribution(
            id=str(event.id),
            type=event.type,
            route_id=event.route_id,
            amount=event.amount,
            duration_seconds=event.duration_seconds,
            created_at=event.created_at,
        )
        for event in events[:limit]
    ]
    return ContributionPage(items=items, next_cursor=items[-1].id if len(events) > limit else None)
