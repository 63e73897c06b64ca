import gzip

import pytest

from ahi_viene.geometry import Shape
from tests.city.directory import CITY_DIRECTORY

MAX_COMPRESSED_BYTES = 450_000


@pytest.fixture(scope="module")
def city(import_once):
    return import_once(CITY_DIRECTORY)


def test_download_is_within_its_budget(city):
    assert len(gzip.compress(city.content.serialise())) <= MAX_COMPRESSED_BYTES


def test_stored_catalogue_has_the_revision_that_the_import_reported(city):
    assert city.content.revision == city.summary.revision


def test_every_route_has_a_known_fare(city):
    assert {route.fare_id for route in city.routes.values()} <= city.fares.keys()


def test_every_stop_is_near_its_position_along_the_shape(city):
    distant_stop_ids = []
    for route in city.routes.values():
        for direction in route.directions:
            shape = Shape.from_polyline(direction.polyline)
            for stop_id, distance_m in zip(
                direction.stop_ids, direction.stop_distances_m, strict=True
            ):
                stop, point = city.stops[stop_id], shape.get_point_at(distance_m)
                if Shape([(stop.lat, stop.lon), (point.lat, point.lon)]).length_m > 300:
                    distant_stop_ids.append(stop_id)

    assert distant_stop_ids == []
