import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.simulator.fleet import CENTRE, create_riders
from tests.catalogue_factory import load_catalogue, make_route
from tests.support.riders import get_vehicles

ROUTE = make_route("central", [[(-6000, 400), (6000, 400)], [(6000, 410), (-6000, 410)]])
STEP_SECONDS = 60


@pytest.fixture
def client(context, clock):
    load_catalogue(context.database, [ROUTE])
    with TestClient(create_dev_app(context, clock)) as client:
        yield client


@pytest.fixture
def run_rounds(client, clock):
    riders = client.portal.call(create_riders, client.app)
    seconds = 0

    def run(round_count):
        nonlocal seconds
        for _ in range(round_count):
            for rider in riders:
                client.portal.call(rider.act, seconds)
            seconds += STEP_SECONDS
            clock.advance(STEP_SECONDS)

    return run


@pytest.fixture
def find_approached_directions(client, context):
    def find():
        shapes = context.catalogue.get_route("central").shapes
        return {
            vehicle["directionId"]
            for vehicle in get_vehicles(client, "central")
            if vehicle["type"] == "trip"
            and vehicle["distanceAlongM"]
            < shapes[vehicle["directionId"]].project(*CENTRE).point.distance_along_m
        }

    return find


def test_trips_approach_the_centre_in_both_directions_throughout_a_lap(
    run_rounds, find_approached_directions
):
    for _ in range(20):
        run_rounds(1)
        assert find_approached_directions() == {0, 1}


def test_riders_carry_on_after_the_clock_jumps(client, run_rounds, find_approached_directions):
    run_rounds(1)

    client.post("/dev/clock", json={"advanceSeconds": 3 * 24 * 3600})
    run_rounds(2)

    assert find_approached_directions() == {0, 1}


def test_riders_carry_on_after_a_reset(client, run_rounds, find_approached_directions):
    run_rounds(1)

    client.post("/dev/reset")
    run_rounds(2)

    assert find_approached_directions() == {0, 1}
