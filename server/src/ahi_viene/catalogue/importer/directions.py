"""Builds a direction's published polyline and the distances of its stops along it."""

import numpy as np
import polyline

from ahi_viene.catalogue.importer.draft import DraftDirection
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.lines import (
    POLYLINE_PRECISION,
    Coordinates,
    get_coordinates,
    is_round_trip,
    measure_distance_m,
    simplify_line,
    slice_line,
)
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.stop_matching import StopMatch, match_stops
from ahi_viene.catalogue.schemas import RouteDirection
from ahi_viene.schemas import DirectionId

_GOOD_MATCH_COST_M = 25
"""A line that matches its stops this well is used as it was drawn."""
_MIN_LOOP_COVERAGE = 0.75
"""A round trip is cut to its stops when they span less than this share of it."""
_DISTANT_STOP_OFFSET_M = 300
_UNRELATED_LINE_DISTANCE_M = 100_000


def build_direction(
    route_id: str, direction_id: DirectionId, draft: DraftDirection, log: ImportLog
) -> RouteDirection:
    label = f"route {route_id}, direction {direction_id}"
    stops = get_coordinates(draft.stops)
    for line in draft.lines:
        _check_axis_order(label, line, stops)
    matches = (match_stops(stops, simplify_line(line)) for line in draft.lines or [stops])
    match = min(matches, key=lambda match: match.mean_cost_m)
    if draft.lines:
        match = _fit_to_stops(label, match, stops, log)

    if distant_stop_count := int((match.offsets_m > _DISTANT_STOP_OFFSET_M).sum()):
        log.notes.append(
            f"{label}: stops out of order or over {_DISTANT_STOP_OFFSET_M} m from the shape: "
            f"{distant_stop_count} of {len(stops)}"
        )
    return RouteDirection(
        direction_id=direction_id,
        headsign=draft.headsign or draft.stops[-1].name,
        polyline=polyline.encode(match.line.tolist(), POLYLINE_PRECISION),
        stop_ids=[stop.id for stop in draft.stops],
        stop_distances_m=match.distances_along_m.round().astype(int).tolist(),
    )


def _fit_to_stops(label: str, match: StopMatch, stops: Coordinates, log: ImportLog) -> StopMatch:
    """Reverse a line that runs against the stops, and cut a round trip to the part they span."""
    line = match.line
    is_loop = is_round_trip(line)
    if is_loop and match.mean_cost_m > _GOOD_MATCH_COST_M:
        # Two laps let the stops pass the point where the drawing happens to start.
        line = np.concatenate([line, line])
        match = _prefer_clearly_better(match, match_stops(stops, line))
    if match.mean_cost_m > _GOOD_MATCH_COST_M:
        reversed_match = match_stops(stops, line[::-1])
        match = _prefer_clearly_better(match, reversed_match)
        if match is reversed_match:
            log.notes.append(f"{label}: the shape runs against the stop order and was reversed")

    start_m, end_m = match.distances_along_m[[0, -1]]
    if is_loop and 0 < end_m - start_m < match.line_length_m * _MIN_LOOP_COVERAGE:
        log.notes.append(f"{label}: the shape is a round trip and was cut to the stops")
        return match_stops(stops, simplify_line(slice_line(match.line, start_m, end_m)))
    return match


def _prefer_clearly_better(match: StopMatch, alternative: StopMatch) -> StopMatch:
    return alternative if alternative.mean_cost_m < match.mean_cost_m / 2 else match


def _check_axis_order(label: str, line: Coordinates, stops: Coordinates) -> None:
    """Detect a swap of the axes that leaves both within their valid ranges."""
    line_center, stops_center = line.mean(axis=0), stops.mean(axis=0)
    distance_m = measure_distance_m(line_center, stops_center)
    swapped_distance_m = measure_distance_m(line_center[::-1], stops_center)
    if swapped_distance_m < _UNRELATED_LINE_DISTANCE_M < distance_m:
        raise CatalogueImportError(
            f"{label}: latitude and longitude appear to be swapped in its shape or its stops"
        )
