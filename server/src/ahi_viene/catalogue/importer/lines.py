"""Vectorised planar geometry for matching many stops against a line."""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from ahi_viene.catalogue.schemas import Stop
from ahi_viene.geometry import METRES_PER_DEGREE

Coordinates = NDArray[np.float64]
"""Rows of (lat, lon) in degrees."""
PlanarPoints = NDArray[np.float64]
"""Rows of (north, east) in metres."""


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
