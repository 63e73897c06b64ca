import json
import math
import re

import pytest

from ahi_viene.geometry import Shape
from tests.city.directory import CITY_DIRECTORY

HEADING_PATTERN = re.compile(r"(OTE|PTE|NTE|SUR) *- *(OTE|PTE|NTE|SUR)")
BEARINGS = {("SUR", "NTE"): 0, ("PTE", "OTE"): 90, ("NTE", "SUR"): 180, ("OTE", "PTE"): 270}


@pytest.fixture(scope="module")
def map_path():
    path = CITY_DIRECTORY / "route_maps.geojson"
    if not path.exists():
        pytest.skip("CITY_DATA_DIR has no route_maps.geojson")
    return path


@pytest.fixture(scope="module")
def features(map_path):
    return json.loads(map_path.read_text("utf-8"))["features"]


@pytest.fixture(scope="module")
def imported(import_once, map_path):
    return import_once(map_path)


def read_stated_bearings(features):
    """Return the bearing in each stop's published name, by route id and rounded position."""
    bearings = {}
    for feature in features:
        properties, geometry = feature["properties"], feature["geometry"]
        match = HEADING_PATTERN.search(properties["name"] or "")
        if geometry["type"] == "Point" and match and match.groups() in BEARINGS:
            lon, lat = geometry["coordinates"]
            bearings[properties["route_id"], round(lat, 5), round(lon, 5)] = BEARINGS[
                match.groups()
            ]
    return bearings


def test_every_mapped_route_has_two_directions(imported, features):
    expected = {feature["properties"]["route_id"]: 2 for feature in features}

    assert {route.id: len(route.directions) for route in imported.routes.values()} == expected


def test_stops_are_served_in_the_heading_that_their_names_state(imported, features):
    stated_bearings = read_stated_bearings(features)
    agreements = {}
    for route in imported.routes.values():
        for direction in route.directions:
            shape = Shape.from_polyline(direction.polyline)
            for stop_id, distance_m in zip(
                direction.stop_ids, direction.stop_distances_m, strict=True
            ):
                key = (route.id, imported.stops[stop_id].lat, imported.stops[stop_id].lon)
                if key in stated_bearings:
                    angle = shape.get_point_at(distance_m).bearing - stated_bearings[key]
                    agreements[key] = (
                        agreements.get(key, True) and math.cos(math.radians(angle)) > 0
                    )

    assert sum(agreements.values()) / len(stated_bearings) >= 0.95


def test_stop_names_have_no_heading(imported):
    assert [
        stop.name for stop in imported.stops.values() if HEADING_PATTERN.search(stop.name)
    ] == []
