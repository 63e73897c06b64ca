"""Vectorised geometry of lines and the many stops that are matched against them."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray

from ahi_viene.catalogue.schemas import Stop
from ahi_viene.geometry import METRES_PER_DEGREE, Shape

Coordinates = NDArray[np.float64]
"""Rows of (lat, lon) in degrees."""
PlanarPoints = NDArray[np.float64]
"""Rows of (north, east) in metres."""

POLYLINE_PRECISION = 5

_SIMPLIFICATION_TOLERANCE_M = 0.9
_MAX_ROUND_TRIP_GAP_RATIO = 0.05
"""A line is a round trip when its ends are closer than this share of its length."""


@dataclass(frozen=True)
class SegmentProjections:
    """Each matrix has a row per point and a column per segment."""

    offsets_m: NDArray[np.float64]
    """Distance from the point to the segment."""
    fractions: NDArray[np.float64]
    """Position of the closest point on the segment, from 0 at its start to 1 at its end."""


def get_coordinates(stops: Iterable[Stop]) -> Coordinates:
    return np.array([(stop.lat, stop.lon) for stop in stops], dtype=np.float64).reshape(-1, 2)


def get_planar_scale(coordinates: Coordinates) -> NDArray[np.float64]:
    """Return the metres per degree of (lat, lon) around `coordinates`."""
    latitude = math.radians(coordinates[:, 0].mean())
    return np.array([METRES_PER_DEGREE, METRES_PER_DEGREE * math.cos(latitude)])


def measure_distance_m(start: Coordinates, end: Coordinates) -> float:
    """Return the distance between two (lat, lon) points."""
    return math.hypot(*((end - start) * get_planar_scale(np.array([start, end]))))


def measure_terminal_gap_m(line: Coordinates, other_line: Coordinates) -> float:
    """Return the distance between the lines' starts plus the distance between their ends."""
    return sum(measure_distance_m(line[index], other_line[index]) for index in (0, -1))


def remove_repeated_points(line: Coordinates) -> Coordinates:
    return np.delete(line, np.flatnonzero((line[1:] == line[:-1]).all(axis=1)), axis=0)


def is_round_trip(line: Coordinates) -> bool:
    return measure_distance_m(line[0], line[-1]) < Shape(line).length_m * _MAX_ROUND_TRIP_GAP_RATIO


def simplify_line(line: Coordinates) -> Coordinates:
    """Drop the vertices that add nothing, and round the others as the polyline will."""
    scale = get_planar_scale(line)
    simplified = shapely.simplify(
        shapely.linestrings(line * scale), _SIMPLIFICATION_TOLERANCE_M, preserve_topology=False
    )
    vertices = shapely.get_coordinates(simplified) / scale
    rounded = remove_repeated_points(vertices.round(POLYLINE_PRECISION))
    return rounded if len(rounded) > 1 else rounded[[0, 0]]


def slice_line(line: Coordinates, start_m: float, end_m: float) -> Coordinates:
    """Return the part of `line` between two distances along it."""
    shape = Shape(line)
    start, end = shape.get_point_at(start_m), shape.get_point_at(end_m)
    is_inside = (start_m < shape.vertex_distances_m) & (shape.vertex_distances_m < end_m)
    return np.vstack([(start.lat, start.lon), line[is_inside], (end.lat, end.lon)])


def project_onto_segments(points: PlanarPoints, line: PlanarPoints) -> SegmentProjections:
    """Project every point onto every segment of `line`."""
    segment_north, segment_east = np.diff(line, axis=0).T
    squared_lengths = np.maximum(segment_north**2 + segment_east**2, np.finfo(float).eps)
    north = points[:, :1] - line[:-1, 0]
    east = points[:, 1:] - line[:-1, 1]
    fractions = ((north * segment_north + east * segment_east) / squared_lengths).clip(0, 1)
    north -= fractions * segment_north
    east -= fractions * segment_east
    return SegmentProjections(np.sqrt(north * north + east * east), fractions)
