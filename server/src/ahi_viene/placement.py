"""Where a rider is on a route."""

from ahi_viene.catalogue.cache import ActiveRoute
from ahi_viene.errors import ApiError
from ahi_viene.geometry import ShapePoint

# Limits are inclusive. This absorbs the rounding error of a position exactly at one.
TOLERANCE_M = 0.001


def find_close_points(
    route: ActiveRoute, lat: float, lon: float, max_offset_m: float
) -> dict[int, ShapePoint]:
    """Return the closest point of each direction within `max_offset_m`, by direction id."""
    return {
        direction_id: projection.point
        for direction_id, shape in route.shapes.items()
        if (projection := shape.project(lat, lon)).offset_m <= max_offset_m + TOLERANCE_M
    }


def require_close_points(
    route: ActiveRoute, lat: float, lon: float, max_offset_m: float
) -> dict[int, ShapePoint]:
    """Like `find_close_points`, but raise a 422 error when no direction is close."""
    if points := find_close_points(route, lat, lon, max_offset_m):
        return points
    raise ApiError(422, "off_route", f"The route is over {max_offset_m} m from lat and lon.")
