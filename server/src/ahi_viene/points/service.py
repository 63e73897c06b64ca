"""The ledger of points. `User.points` always equals the sum of the user's point events."""

from datetime import datetime, time, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.models.point_event import PointEvent
from ahi_viene.models.user import User
from ahi_viene.points.schemas import Contribution, ContributionPage

# A column for queries on `User`. Its parameters come from `get_day_parameters`.
POINTS_OF_DAY = (
    select(func.coalesce(func.sum(PointEvent.amount), 0))
    .where(
        PointEvent.user_id == User.id,
        PointEvent.created_at >= bindparam("day_start"),
        PointEvent.created_at < bindparam("day_end"),
    )
    .scalar_subquery()
)
_SELECT_POINTS_OF_DAY = (
    select(POINTS_OF_DAY).select_from(User).where(User.id == bindparam("user_id"))
)


def get_day_parameters(instant: datetime) -> dict[str, datetime]:
    """Return the bounds of the city's calendar day that contains `instant`."""
    day = instant.astimezone(rules.CITY_TIME_ZONE).date()
    start = datetime.combine(day, time.min, rules.CITY_TIME_ZONE)
    return {"day_start": start, "day_end": start + timedelta(days=1)}


def sum_points_of_day(session: Session, user: User, instant: datetime) -> int:
    parameters = {"user_id": user.id, **get_day_parameters(instant)}
    return int(session.scalars(_SELECT_POINTS_OF_DAY, parameters).one())


def apply_daily_cap(amount: int, points_of_day: int) -> int:
    return min(amount, rules.DAILY_POINTS_CAP - points_of_day)


def credit_points(session: Session, user: User, event: PointEvent) -> int:
    """Store `event` for a locked `user`, reduced by the daily cap, and return its amount."""
    event.user_id = user.id
    event.amount = apply_daily_cap(event.amount, sum_points_of_day(session, user, event.created_at))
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
