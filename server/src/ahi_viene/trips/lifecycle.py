"""The states of a trip: active, then ended or expired for good. Callers lock the user's row."""

from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.models.point_event import ContributionType, PointEvent
from ahi_viene.models.trip import SharedTrip, TripEndReason, TripState
from ahi_viene.models.user import User
from ahi_viene.points.service import apply_daily_cap, credit_points
from ahi_viene.trips.schemas import Trip

MAX_DURATION = timedelta(seconds=rules.TRIP_MAX_SECONDS)
MAX_OFF_ROUTE_TIME = timedelta(seconds=rules.TRIP_OFF_ROUTE_SECONDS)


def find_active_trip(session: Session, user: User, now: datetime) -> SharedTrip | None:
    """Return the user's active trip. One that is past its time limit expires instead."""
    trip = session.scalar(
        select(SharedTrip).where(
            SharedTrip.user_id == user.id, SharedTrip.state == TripState.ACTIVE
        )
    )
    if trip is None:
        return None
    expire_if_due(session, user, trip, now)
    return trip if trip.state is TripState.ACTIVE else None


def find_expiry(trip: SharedTrip, now: datetime) -> tuple[TripEndReason, datetime] | None:
    """Return why and when an active trip has run out, or None if it has not."""
    if trip.state is not TripState.ACTIVE:
        return None
    if now >= trip.started_at + MAX_DURATION:
        return TripEndReason.TIME_LIMIT, trip.started_at + MAX_DURATION
    # Positions must span the whole off-route time: silence does not count.
    if trip.off_route_since and trip.last_position_at - trip.off_route_since >= MAX_OFF_ROUTE_TIME:
        return TripEndReason.OFF_ROUTE, now
    return None


def expire_if_due(session: Session, user: User, trip: SharedTrip, now: datetime) -> None:
    if expiry := find_expiry(trip, now):
        finish_trip(session, user, trip, *expiry)


def finish_trip(
    session: Session, user: User, trip: SharedTrip, reason: TripEndReason, ended_at: datetime
) -> None:
    """Move an active trip to its final state and credit its points."""
    duration_seconds = _get_elapsed_seconds(trip, ended_at)
    event = PointEvent(
        type=ContributionType.TRIP,
        source_id=trip.id,
        route_id=trip.route_id,
        amount=_get_trip_points(duration_seconds),
        duration_seconds=duration_seconds,
        created_at=ended_at,
    )
    trip.points_earned = credit_points(session, user, event)
    trip.state = TripState.ENDED if reason is TripEndReason.STOPPED else TripState.EXPIRED
    trip.end_reason = reason
    trip.ended_at = ended_at
    session.flush()


def describe_trip(trip: SharedTrip, points_today: int, now: datetime) -> Trip:
    elapsed_seconds = _get_elapsed_seconds(trip, trip.ended_at or now)
    points = trip.points_earned
    if trip.state is TripState.ACTIVE:
        points = apply_daily_cap(_get_trip_points(elapsed_seconds), points_today)
    return Trip(
        id=trip.id,
        route_id=trip.route_id,
        direction_id=trip.direction_id,
        state=trip.state,
        started_at=trip.started_at,
        elapsed_seconds=elapsed_seconds,
        ended_at=trip.ended_at,
        end_reason=trip.end_reason,
        is_off_route=trip.off_route_since is not None,
        points_earned=points,
        vehicle_id=trip.vehicle_id,
    )


def _get_elapsed_seconds(trip: SharedTrip, instant: datetime) -> int:
    return max(0, int((instant - trip.started_at).total_seconds()))


def _get_trip_points(elapsed_seconds: int) -> int:
    return min(rules.TRIP_MAX_POINTS, elapsed_seconds // 60)


def expire_overdue_trips(session: Session, now: datetime) -> None:
    users = session.scalars(
        select(User)
        .join(SharedTrip)
        .where(SharedTrip.state == TripState.ACTIVE, SharedTrip.started_at <= now - MAX_DURATION)
        .with_for_update(of=User, skip_locked=True)
    )
    for user in users.all():
        find_active_trip(session, user, now)


def delete_old_trips(session: Session, now: datetime) -> None:
    cutoff = now - timedelta(seconds=rules.OBSERVATION_RETENTION_SECONDS)
    session.execute(delete(SharedTrip).where(SharedTrip.ended_at <= cutoff))
