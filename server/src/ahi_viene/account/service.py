from datetime import datetime

from sqlalchemy.orm import Session

from ahi_viene.account import schemas
from ahi_viene.models.user import User
from ahi_viene.points.levels import get_level, get_level_start_points
from ahi_viene.points.service import sum_points_of_day
from ahi_viene.trips.lifecycle import describe_trip, find_active_trip


def describe_user(session: Session, user: User, now: datetime) -> schemas.User:
    """Return the body of `GET /me`. `user` must be locked, as an overdue trip expires here."""
    trip = find_active_trip(session, user, now)
    points_today = sum_points_of_day(session, user, now)
    level = get_level(user.points)
    return schemas.User(
        id=user.id,
        email=user.email,
        display_name=user.display_name,
        points=user.points,
        level=level,
        level_start_points=get_level_start_points(level),
        next_level_points=get_level_start_points(level + 1),
        points_today=points_today,
        premium_until=user.premium_until,
        subscription_status=user.subscription_status,
        purchase_account_id=user.purchase_account_id,
        active_trip=describe_trip(trip, points_today, now) if trip else None,
    )
