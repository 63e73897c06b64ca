"""Builds a direction's published polyline and the distances of its stops along it."""

import numpy as np
import polyline
import shapely

from ahi_viene.catalogue.importer.draft import DraftDirection
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.lines import (
    Coordinates,
    get_coordinates,
    get_planar_scale,
    measure_distance_m,
    remove_repeated_points,
)
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.stop_matching import StopMatch, match_stops
from ahi_viene.catalogue.schemas import RouteDirection
from ahi_viene.geometry import Shape
from ahi_viene.schemas import DirectionId

_POLYLINE_PRECISION = 5
_SIMPLIFICATION_TOLERANCE_M = 0.9
_GOOD_MATCH_COST_M = 25
"""A line that matches its stops this well is not also tried in reverse."""
_DISTANT_STOP_OFFSET_M = 300
_UNRELATED_LINE_DISTANCE_M = 100_000


def build_direction(
    route_id: str, direction_id: DirectionId, draft: DraftDirection, log: ImportLog
) -> RouteDirection:
    label = f"route {route_id}, direction {direction_id}"
    stops = get_coordinates(draft.stops)
    for line in draft.lines:
        _check_line_is_near_stops(label, line, stops)
    lines = [_simplify_line(line) for line in draft.lines or [stops]]
    line, match = _choose_line(lines, stops)
    if match.mean_cost_m > _GOOD_MATCH_COST_M:
        reversed_line, reversed_match = _choose_line([line[::-1] for line in lines], stops)
        if reversed_match.mean_cost_m < match.mean_cost_m / 2:
            line, match = reversed_line, reversed_match
            log.notes.append(f"{label}: the shape runs against the stop order and was reversed")

    if distant_stop_count := int((match.offsets_m > _DISTANT_STOP_OFFSET_M).sum()):
        log.notes.append(
            f"{label}: {distant_stop_count} of {len(stops)} stops are out of order or over "
            f"{_DISTANT_STOP_OFFSET_M} m from the shape"
        )
    distances_m = np.interp(
        match.vertex_positions, np.arange(len(line)), Shape(line).vertex_distances_m
    )
    return RouteDirection(
        direction_id=direction_id,
        headsign=draft.headsign or draft.stops[-1].name,
        polyline=polyline.encode(line.tolist(), _POLYLINE_PRECISION),
        stop_ids=[stop.id for stop in draft.stops],
        stop_distances_m=distances_m.round().astype(int).tolist(),
    )


def _choose_line(lines: list[Coordinates], stops: Coordinates) -> tuple[Coordinates, StopMatch]:
    matches = ((line, match_stops(stops, line)) for line in lines)
    return min(matches, key=lambda pair: pair[1].mean_cost_m)


def _simplify_line(line: Coordinates) -> Coordinates:
    """Drop the vertices that add nothing, and round the others as the polyline will."""
    scale = get_planar_scale(line)
    simplified = shapely.simplify(
        shapely.linestrings(line * scale), _SIMPLIFICATION_TOLERANCE_M, preserve_topology=False
    )
    vertices = shapely.get_coordinates(simplified) / scale
    rounded = remove_repeated_points(vertices.round(_POLYLINE_PRECISION))
    return rounded if len(rounded) > 1 else rounded[[0, 0]]


def _check_line_is_near_stops(label: str, line: Coordinates, stops: Coordinates) -> None:
    line_center, stops_center = line.mean(axis=0), stops.mean(axis=0)
    swapped_distance_m = measure_distance_m(line_center[::-1], stops_center)
    if (
        swapped_distance_m
        < _UNRELATED_LINE_DISTANCE_M
        < measure_distance_m(line_center, stops_center)
    ):
        raise CatalogueImportError(
            f"{label}: latitude and longitude appear to be swapped in its shape or its stops"
        )
