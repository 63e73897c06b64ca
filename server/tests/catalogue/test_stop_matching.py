import numpy as np
import pytest
from hypothesis import given
from hypothesis import strategies as st

from ahi_viene.catalogue.importer.lines import simplify_line
from ahi_viene.catalogue.importer.stop_matching import match_stops
from ahi_viene.geometry import Shape
from tests.catalogue_factory import to_lat_lon


def generate_positions(extent_m):
    coordinate = st.integers(-extent_m, extent_m)
    points = st.lists(st.tuples(coordinate, coordinate), min_size=2, max_size=12)
    return points.map(lambda items: np.array([to_lat_lon(*item) for item in items]))


@given(stops=generate_positions(2000), line=generate_positions(2000))
def test_distances_never_decrease_and_stay_on_the_line(stops, line):
    match = match_stops(stops, line)

    bounds_m = [0, *match.distances_along_m, match.line_length_m + 1e-6]
    assert bounds_m == sorted(bounds_m)


@given(line=generate_positions(2000))
def test_stops_at_the_vertices_are_located_at_those_vertices(line):
    shape = Shape(line)

    match = match_stops(line, line)

    points = [shape.get_point_at(distance_m) for distance_m in match.distances_along_m]
    assert np.array([(point.lat, point.lon) for point in points]) == pytest.approx(line, abs=1e-6)


@given(line=generate_positions(20))
def test_simplification_moves_no_vertex_by_two_metres(line):
    shape = Shape(simplify_line(line))

    assert max(shape.project(lat, lon).offset_m for lat, lon in line) < 1.7
