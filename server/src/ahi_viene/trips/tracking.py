"""What a position does to an active trip: its marker, speed, direction and off-route time."""

from datetime import datetime, timedelta

from ahi_viene import rules
from ahi_viene.catalogue.cache import ActiveRoute
from ahi_viene.geometry import ShapePoint
from ahi_viene.models.trip import SharedTrip
from ahi_viene.placement import find_close_points
from ahi_viene.trips.matching import is_plausible_advance, match_position
from ahi_viene.trips.schemas import PositionRequest

SPEED_WINDOW_SECONDS = 300
DIRECTION_SWITCH_M = 200


def start_tracking(trip: SharedTrip, route: ActiveRoute, point: ShapePoint) -> None:
    trip.last_position_at = trip.started_at
    _restart_marker(trip, point, trip.started_at)
    opposite = _match_opposite_direction(trip, route, point.lat, point.lon, 0)
    trip.opposite_distance_m = opposite.distance_along_m if opposite else None


def track_position(
    trip: SharedTrip, route: ActiveRoute, position: PositionRequest, now: datetime
) -> None:
    """Apply a position, unless it is stale, out of order or imprecise."""
    measured_at = now - timedelta(seconds=position.age_seconds)
    if (
        position.age_seconds > rules.POSITION_MAX_AGE_SECONDS
        or measured_at < trip.last_position_at
        or (position.accuracy_m or 0) > rules.TRIP_MAX_DISTANCE_M
    ):
        return
    trip.last_position_at = measured_at

    lat, lon = position.lat, position.lon
    elapsed_seconds = (measured_at - trip.observed_at).total_seconds()
    point = None
    if shape := route.shapes.get(trip.direction_id):
        point = match_position(shape, lat, lon, trip.distance_along_m, elapsed_seconds)
    opposite = _match_opposite_direction(trip, route, lat, lon, elapsed_seconds)

    if point or opposite or find_close_points(route, lat, lon, rules.TRIP_MAX_DISTANCE_M):
        trip.off_route_since = None
    elif trip.off_route_since is None:
        trip.off_route_since = measured_at

    has_advanced = point is not None and point.distance_along_m > trip.distance_along_m
    if opposite and _measure_opposite_advance(trip, opposite, has_advanced) >= DIRECTION_SWITCH_M:
        trip.direction_id = 1 - trip.direction_id
        trip.opposite_distance_m = point.distance_along_m if point else None
        _restart_marker(trip, opposite, measured_at)
    elif point:
        _move_marker(trip, point, measured_at, elapsed_seconds)


def _match_opposite_direction(
    trip: SharedTrip, route: ActiveRoute, lat: float, lon: float, elapsed_seconds: float
) -> ShapePoint | None:
    shape = route.shapes.get(1 - trip.direction_id)
    if shape is None:
        return None
    return match_position(shape, lat, lon, trip.opposite_distance_m or 0, elapsed_seconds)


def _measure_opposite_advance(trip: SharedTrip, opposite: ShapePoint, has_advanced: bool) -> float:
    """Return the metres gained on the other direction since the trip last advanced on its own."""
    start_m = trip.opposite_distance_m
    if start_m is None or has_advanced or opposite.distance_along_m < start_m:
        trip.opposite_distance_m = start_m = opposite.distance_along_m
    return opposite.distance_along_m - start_m


def _restart_marker(trip: SharedTrip, point: ShapePoint, measured_at: datetime) -> None:
    trip.move_to(point)
    trip.observed_at = trip.progress_at = measured_at
    trip.progress_distance_m = point.distance_along_m
    trip.speed_mps = trip.speed_span_seconds = 0


def _move_marker(
    trip: SharedTrip, point: ShapePoint, measured_at: datetime, elapsed_seconds: float
) -> None:
    advance_m = point.distance_along_m - trip.distance_along_m
    is_plausible = is_plausible_advance(advance_m, elapsed_seconds)
    if is_plausible and elapsed_seconds > 0:
        _update_speed(trip, max(advance_m, 0), elapsed_seconds)
    # Noise never moves the marker backwards.
    if advance_m > 0 or not is_plausible:
        trip.move_to(point)
    trip.observed_at = measured_at
    if abs(trip.distance_along_m - trip.progress_distance_m) >= rules.MARKER_MIN_PROGRESS_M:
        trip.progress_distance_m = trip.distance_along_m
        trip.progress_at = measured_at


def _update_speed(trip: SharedTrip, advance_m: float, elapsed_seconds: float) -> None:
    """Keep the plain mean speed at first, then an exponential mean over `SPEED_WINDOW_SECONDS`."""
    kept_seconds = max(0, min(trip.speed_span_seconds, SPEED_WINDOW_SECONDS - elapsed_seconds))
    trip.speed_span_seconds = kept_seconds + elapsed_seconds
    trip.speed_mps = (trip.speed_mps * kept_seconds + advance_m) / trip.speed_span_seconds
