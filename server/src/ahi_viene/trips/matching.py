"""Matches a trip's positions to a shape by continuity, since a shape may use a street twice."""

from ahi_viene import rules
from ahi_viene.geometry import Projection, Shape, ShapePoint
from ahi_viene.placement import TOLERANCE_M

MAX_SPEED_MPS = 35
# How far location noise may put a position behind, or ahead of, where the vehicle is.
BACKWARD_NOISE_M = 30
FORWARD_NOISE_M = 100
# Between two passes ahead, one metre of offset costs as much as five metres of advance.
ADVANCE_COST = 0.2


def is_plausible_advance(advance_m: float, elapsed_seconds: float) -> bool:
    return -BACKWARD_NOISE_M <= advance_m <= MAX_SPEED_MPS * elapsed_seconds + FORWARD_NOISE_M


def match_position(
    shape: Shape, lat: float, lon: float, last_distance_m: float, elapsed_seconds: float
) -> ShapePoint | None:
    """Return the point that continues from `last_distance_m`, or None away from the shape.

    A pass that the vehicle can have reached wins over any other, however close.
    """

    def rank_pass(projection: Projection) -> tuple[bool, float]:
        advance_m = projection.point.distance_along_m - last_distance_m
        cost = projection.offset_m + ADVANCE_COST * abs(advance_m)
        return not is_plausible_advance(advance_m, elapsed_seconds), cost

    passes = shape.find_passes(lat, lon, rules.MARKER_MAX_OFFSET_M + TOLERANCE_M)
    return min(passes, key=rank_pass).point if passes else None
