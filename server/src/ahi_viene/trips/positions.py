"""Stores positions. They are the most frequent write, and cost half as much without the ORM."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Connection, bindparam, update

from ahi_viene.auth.sessions import SELECT_CURRENT_USER
from ahi_viene.models.trip import SharedTrip
from ahi_viene.models.user import User
from ahi_viene.points.service import POINTS_OF_DAY, get_day_parameters

_TRACKED_COLUMNS = (
    SharedTrip.direction_id,
    SharedTrip.lat,
    SharedTrip.lon,
    SharedTrip.distance_along_m,
    SharedTrip.bearing,
    SharedTrip.off_route_since,
    SharedTrip.last_position_at,
    SharedTrip.observed_at,
    SharedTrip.speed_mps,
    SharedTrip.speed_span_seconds,
    SharedTrip.progress_distance_m,
    SharedTrip.progress_at,
    SharedTrip.opposite_distance_m,
)
_IS_REQUESTED_TRIP = SharedTrip.id == bindparam("trip_id")
_LOCK_TRIP = (
    SELECT_CURRENT_USER.join(SharedTrip, SharedTrip.user_id == User.id)
    .with_only_columns(SharedTrip, POINTS_OF_DAY.label("points_today"))
    .where(_IS_REQUESTED_TRIP)
    .with_for_update(of=[User, SharedTrip])
)
_UPDATE_TRIP = update(SharedTrip).where(_IS_REQUESTED_TRIP)


def lock_trip_copy(
    connection: Connection, token_hash: str, trip_id: UUID, now: datetime
) -> tuple[SharedTrip, int] | None:
    """Return a copy, outside any session, of the current user's trip, and their points today."""
    parameters = {"token_hash": token_hash, "trip_id": trip_id, **get_day_parameters(now)}
    row = connection.execute(_LOCK_TRIP, parameters).first()
    if row is None:
        return None
    columns = row._asdict()
    points_today = columns.pop("points_today")
    return SharedTrip(**columns), points_today


def save_tracking(connection: Connection, trip: SharedTrip) -> None:
    """Write the columns that a position can change."""
    values = {column.key: getattr(trip, column.key) for column in _TRACKED_COLUMNS}
    connection.execute(_UPDATE_TRIP, {"trip_id": trip.id, **values})
