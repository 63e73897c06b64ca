"""Locates an ordered list of stops along a line."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from ahi_viene.catalogue.importer.lines import Coordinates, get_planar_scale, project_onto_segments
from ahi_viene.geometry import Shape


@dataclass(frozen=True)
class StopMatch:
    line: Coordinates
    line_length_m: float
    distances_along_m: NDArray[np.float64]
    """Each stop's distance along `line`; non-decreasing."""
    offsets_m: NDArray[np.float64]
    """Each stop's distance from its position on `line`."""
    mean_cost_m: float
    """Mean offset plus mean backward movement: low when the line follows the stop order."""


def match_stops(stops: Coordinates, line: Coordinates) -> StopMatch:
    """Assign each stop a position on `line` such that positions follow the stop order.

    The nearest segment is the wrong one where a line passes a point twice, so this minimises the
    total offset over all ordered assignments by dynamic programming.
    """
    scale = get_planar_scale(line)
    projections = project_onto_segments(stops * scale, line * scale)
    shape = Shape(line)
    segment_lengths_m = np.diff(shape.vertex_distances_m)
    # backward_m[i, j]: how far stop i + 1 lies behind stop i when both are on segment j.
    backward_m = np.maximum(-np.diff(projections.fractions, axis=0), 0) * segment_lengths_m

    # costs[i, j]: least total cost of stops 0 to i with stop i on segment j.
    costs = projections.offsets_m.copy()
    for index in range(1, len(stops)):
        previous_costs = costs[index - 1] + backward_m[index - 1]
        earlier_segment_costs = np.minimum.accumulate(costs[index - 1, :-1])
        np.minimum(previous_costs[1:], earlier_segment_costs, out=previous_costs[1:])
        costs[index] += previous_costs

    segments = np.empty(len(stops), dtype=np.intp)
    segment = segments[-1] = costs[-1].argmin()
    for index in range(len(stops) - 2, -1, -1):
        costs[index, segment] += backward_m[index, segment]
        segment = segments[index] = costs[index, : segment + 1].argmin()

    chosen = (np.arange(len(stops)), segments)
    distances_along_m = (
        shape.vertex_distances_m[segments]
        + projections.fractions[chosen] * segment_lengths_m[segments]
    )
    return StopMatch(
        line=line,
        line_length_m=shape.length_m,
        distances_along_m=np.maximum.accumulate(distances_along_m),
        offsets_m=projections.offsets_m[chosen],
        mean_cost_m=float(costs[-1].min()) / len(stops),
    )
