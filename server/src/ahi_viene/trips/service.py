from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.auth.sessions import lock_current_user
from ahi_viene.context import AppContext
from ahi_viene.errors import ApiError
from ahi_viene.models.trip import SharedTrip, TripEndReason, TripState
from ahi_viene.models.user import User
from ahi_viene.placement import require_close_points
from ahi_viene.points.service import sum_points_of_day
from ahi_viene.trips.lifecycle import (
    describe_trip,
    expire_if_due,
    find_active_trip,
    find_expiry,
    finish_trip,
)
from ahi_viene.trips.positions import lock_trip_copy, save_tracking
from ahi_viene.trips.schemas import PositionRequest, Trip, TripStartRequest
from ahi_viene.trips.tracking import start_tracking, track_position


def start_trip(context: AppContext, token_hash: str, request: TripStartRequest) -> Trip:
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        now = context.clock.now()
        if find_active_trip(session, user, now):
            raise ApiError(409, "trip_already_active", "The user already has an active trip.")
        route = context.catalogue.get_route(request.route_id)
        points = require_close_points(route, request.lat, request.lon, rules.TRIP_MAX_DISTANCE_M)
        direction_id = request.direction_id if request.direction_id in points else min(points)
        trip = SharedTrip(
            user_id=user.id,
            route_id=route.id,
            direction_id=direction_id,
            state=TripState.ACTIVE,
            started_at=now,
        )
        start_tracking(trip, route, points[direction_id])
        session.add(trip)
        session.flush()
        description = describe_trip(trip, sum_points_of_day(session, user, now), now)
    context.activity.reload_route(route.id)
    return resolve_vehicle_id(context, description)


def get_trip(context: AppContext, token_hash: str, trip_id: UUID) -> Trip:
    now = context.clock.now()
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        trip = _get_own_trip(session, user, trip_id, now)
        description = describe_trip(trip, sum_points_of_day(session, user, now), now)
    return resolve_vehicle_id(context, description)


def add_position(
    context: AppContext, token_hash: str, trip_id: UUID, position: PositionRequest, now: datetime
) -> Trip:
    with context.database.write() as session:
        connection = session.connection()
        trip, points_today = lock_trip_copy(connection, token_hash, trip_id, now) or (None, 0)
        route = trip and context.catalogue.find_route(trip.route_id)
        if trip and route and trip.state is TripState.ACTIVE:
            track_position(trip, route, position, now)
            save_tracking(connection, trip)
        if trip is None or find_expiry(trip, now):
            # The rare cases take the general path, which raises 401 or 404, or expires the trip.
            trip = _get_own_trip(session, lock_current_user(session, token_hash), trip_id, now)
    return resolve_vehicle_id(context, describe_trip(trip, points_today, now))


def stop_trip(
    context: AppContext, token_hash: str, trip_id: UUID, elapsed_seconds: float | None
) -> Trip:
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        now = context.clock.now()
        trip = _get_own_trip(session, user, trip_id, now)
        if trip.state is TripState.ACTIVE:
            ended_at = now
            if elapsed_seconds is not None:
                ended_at = min(now, trip.started_at + timedelta(seconds=elapsed_seconds))
            finish_trip(session, user, trip, TripEndReason.STOPPED, ended_at)
        description = describe_trip(trip, sum_points_of_day(session, user, now), now)
    context.activity.reload_route(trip.route_id)
    return description


def resolve_vehicle_id(context: AppContext, trip: Trip) -> Trip:
    """Give `trip` the id of the marker that it is merged into. Call it outside a transaction."""
    if trip.state is TripState.ACTIVE:
        trip.vehicle_id = context.activity.get_marker_id(trip.route_id, trip.vehicle_id)
    return trip


def _get_own_trip(session: Session, user: User, trip_id: UUID, now: datetime) -> SharedTrip:
    trip = session.get(SharedTrip, trip_id)
    if trip is None or trip.user_id != user.id:
        raise ApiError(404, "trip_not_found", "The user has no trip with this id.")
    expire_if_due(session, user, trip, now)
    return trip
