import json
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ahi_viene.geometry import Shape
from tests.catalogue_factory import to_lat_lon

VECTORS_PATH = Path(__file__).parents[3] / "test" / "fixtures" / "geometry_vectors.json"
VECTORS = json.loads(VECTORS_PATH.read_text())["shapes"]

points = st.tuples(st.integers(-5000, 5000), st.integers(-5000, 5000))
vertex_lists = st.lists(points, min_size=2, max_size=8).filter(lambda each: len(set(each)) > 1)


def create_shape(vertices):
    return Shape([to_lat_lon(*vertex) for vertex in vertices])


@pytest.mark.parametrize("vector", VECTORS, ids=lambda vector: vector["name"])
def test_matches_the_vectors_shared_with_the_app(vector):
    shape = Shape.from_polyline(vector["polyline"])

    assert shape.length_m == pytest.approx(vector["lengthM"], abs=0.01)
    for case in vector["projections"]:
        projection = shape.project(**case["position"])
        point, expected = projection.point, case["expected"]
        assert (point.lat, point.lon) == pytest.approx((expected["lat"], expected["lon"]), abs=1e-6)
        assert point.distance_along_m == pytest.approx(expected["distanceAlongM"], abs=0.01)
        assert point.bearing == pytest.approx(expected["bearing"], abs=0.01)
        assert projection.offset_m == pytest.approx(expected["offsetM"], abs=0.01)


def test_a_street_used_twice_has_two_passes():
    shape = create_shape([(0, 0), (690, 0), (710, 0), (2000, 0), (2000, 20), (0, 20)])

    passes = shape.find_passes(*to_lat_lon(700, 5), max_offset_m=75)

    assert [round(each.point.distance_along_m) for each in passes] == [700, 3320]


def test_the_outside_of_a_corner_is_one_pass():
    shape = create_shape([(0, 0), (1000, 0), (1000, 0), (1000, 1000)])

    passes = shape.find_passes(*to_lat_lon(1020, -20), max_offset_m=75)

    assert [round(each.point.distance_along_m) for each in passes] == [1000]


def test_a_distance_beyond_the_shape_gives_its_end():
    shape = create_shape([(0, 0), (1000, 0)])

    assert shape.get_point_at(5000).distance_along_m == shape.length_m


@given(vertex_lists, st.floats(0, 1))
def test_a_point_of_the_shape_has_no_offset(vertices, fraction):
    shape = create_shape(vertices)
    point = shape.get_point_at(fraction * shape.length_m)

    assert shape.project(point.lat, point.lon).offset_m < 0.001


@given(vertex_lists, points)
def test_the_closest_pass_is_the_projection(vertices, point):
    shape = create_shape(vertices)
    position = to_lat_lon(*point)

    passes = shape.find_passes(*position, max_offset_m=20_000)

    expected_offset_m = shape.project(*position).offset_m
    assert min(each.offset_m for each in passes) == pytest.approx(expected_offset_m, abs=0.001)
