"""Distances and projections on route shapes.

The Earth is a sphere. A segment's length is equirectangular at its own mid-latitude, and the
distance from a point to a segment is equirectangular at the point's latitude.
"""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Self

import numpy as np
import polyline
from numpy.typing import NDArray

EARTH_RADIUS_M = 6_371_008.8
METRES_PER_DEGREE = math.radians(EARTH_RADIUS_M)

FloatArray = NDArray[np.float64]


@dataclass(frozen=True, slots=True)
class ShapePoint:
    """A point on a shape. `bearing` is in degrees clockwise from north."""

    lat: float
    lon: float
    distance_along_m: float
    bearing: float


@dataclass(frozen=True, slots=True)
class Projection:
    """The point of a shape closest to a position, and the position's distance from it."""

    point: ShapePoint
    offset_m: float


class Shape:
    """The line that a route follows in one direction, from two or more (lat, lon) vertices."""

    def __init__(self, vertices: Sequence[tuple[float, float]] | FloatArray) -> None:
        coordinates = np.asarray(vertices, dtype=np.float64)
        self._start_lats, self._start_lons = coordinates[:-1].T
        self._lat_spans, self._lon_spans = np.diff(coordinates, axis=0).T
        mid_lats = self._start_lats + self._lat_spans / 2
        east_spans = self._lon_spans * np.cos(np.radians(mid_lats))
        self._lengths_m = np.hypot(east_spans, self._lat_spans) * METRES_PER_DEGREE
        self._bearings = np.degrees(np.arctan2(east_spans, self._lat_spans)) % 360
        self.vertex_distances_m: FloatArray = np.concatenate(([0], np.cumsum(self._lengths_m)))
        self.length_m = float(self.vertex_distances_m[-1])

    @classmethod
    def from_polyline(cls, encoded: str) -> Self:
        return cls(polyline.decode(encoded))

    def get_point_at(self, distance_along_m: float) -> ShapePoint:
        """Return the point at `distance_along_m`, clamped to the ends of the shape."""
        distance_m = min(max(distance_along_m, 0.0), self.length_m)
        index = int(self.vertex_distances_m[1:-1].searchsorted(distance_m, side="right"))
        length_m = self._lengths_m[index]
        fraction = (distance_m - self.vertex_distances_m[index]) / length_m if length_m else 0.0
        return ShapePoint(
            lat=float(self._start_lats[index] + fraction * self._lat_spans[index]),
            lon=float(self._start_lons[index] + fraction * self._lon_spans[index]),
            distance_along_m=distance_m,
            bearing=float(self._bearings[index]),
        )

    def project_on_segments(self, lat: float, lon: float) -> tuple[FloatArray, FloatArray]:
        """Return, for each segment, its closest point's offset and distance along, in metres."""
        lon_scale = math.cos(math.radians(lat))
        east = (lon - self._start_lons) * lon_scale
        north = lat - self._start_lats
        east_spans = self._lon_spans * lon_scale
        squared_spans = np.maximum(east_spans**2 + self._lat_spans**2, math.ulp(1.0) ** 2)
        fractions = ((east * east_spans + north * self._lat_spans) / squared_spans).clip(0, 1)
        offsets = np.hypot(east - fractions * east_spans, north - fractions * self._lat_spans)
        distances_along_m = self.vertex_distances_m[:-1] + fractions * self._lengths_m
        return offsets * METRES_PER_DEGREE, distances_along_m

    def project(self, lat: float, lon: float) -> Projection:
        """Return the closest point of the shape; of equally close points, the first."""
        offsets_m, distances_along_m = self.project_on_segments(lat, lon)
        index = offsets_m.argmin()
        point = self.get_point_at(float(distances_along_m[index]))
        return Projection(point, float(offsets_m[index]))

    def find_passes(self, lat: float, lon: float, max_offset_m: float) -> list[Projection]:
        """Return the closest point of each pass of the shape within `max_offset_m`, in order.

        A shape that uses a street twice has two passes there.
        """
        has_length = self._lengths_m > 0
        offsets_m, distances_m = (
            values[has_length] for values in self.project_on_segments(lat, lon)
        )
        # The offset has a local minimum where the shape stops approaching the position.
        is_approaching = distances_m > self.vertex_distances_m[:-1][has_length]
        is_receding = distances_m < self.vertex_distances_m[1:][has_length]
        is_approaching[:1] = True
        is_receding[:-1] |= ~is_approaching[1:]
        is_receding[-1:] = True
        indexes = np.flatnonzero(is_approaching & is_receding & (offsets_m <= max_offset_m))
        return [
            Projection(self.get_point_at(float(distances_m[index])), float(offsets_m[index]))
            for index in indexes
        ]
