import pytest

from ahi_viene.maintenance import run_maintenance
from tests.catalogue_factory import load_catalogue, make_route
from tests.support.riders import get_error, get_vehicles

OFF_ROUTE = (1000, -301)
THREE_HOURS = 3 * 3600


def get_outcome(trip):
    return trip["state"], trip["endReason"], trip["pointsEarned"]


def test_a_started_trip_is_active_and_shows_at_once(client, rider):
    get_vehicles(client)

    response = rider.start_trip((500, 20))

    trip = response.json()
    [vehicle] = get_vehicles(client)
    assert response.status_code == 201
    assert get_outcome(trip) == ("active", None, 0)
    assert rider.get_me()["activeTrip"] == trip
    assert (vehicle["id"], vehicle["type"]) == (trip["vehicleId"], "trip")


def test_a_trip_starts_within_300_m_of_the_route(rider):
    assert get_error(rider.start_trip(OFF_ROUTE)) == (422, "off_route")
    assert rider.start_trip((1000, -300)).status_code == 201


def test_a_trip_near_only_the_other_direction_takes_that_one(rider):
    assert rider.start_trip((1000, 400), routeId="split").json()["directionId"] == 1


def test_a_rider_has_one_active_trip(rider):
    rider.start_trip()

    assert get_error(rider.start_trip(routeId="long")) == (409, "trip_already_active")


def test_stopping_after_5_minutes_ends_the_trip_and_adds_5_points(client, rider, clock):
    rider.start_trip()
    clock.advance(300)
    get_vehicles(client)

    trip = rider.stop_trip().json()

    me = rider.get_me()
    assert get_outcome(trip) == ("ended", "stopped", 5)
    assert (me["points"], me["activeTrip"]) == (5, None)
    assert get_vehicles(client) == []


@pytest.mark.parametrize(("seconds", "expected"), [(59, 0), (60, 1), (3599, 59), (7200, 60)])
def test_a_trip_earns_a_point_a_full_minute_up_to_60(rider, clock, seconds, expected):
    rider.start_trip()
    clock.advance(seconds)

    assert rider.stop_trip().json()["pointsEarned"] == expected


def test_points_so_far_are_shown_but_not_yet_credited(rider, clock):
    rider.start_trip()
    clock.advance(150)

    trip = rider.send_position((700, 0)).json()

    assert (trip["pointsEarned"], trip["elapsedSeconds"]) == (2, 150)
    assert rider.get_me()["points"] == 0


def test_a_minimal_response_has_no_body_until_the_trip_is_over(rider, clock):
    rider.start_trip()
    rider.headers["Prefer"] = "return=minimal"

    while_active = rider.send_position((100, 0))
    clock.advance(THREE_HOURS)
    once_expired = rider.send_position((200, 0))

    assert (while_active.status_code, while_active.content) == (204, b"")
    assert once_expired.json()["state"] == "expired"


def test_a_final_state_never_changes(rider, clock):
    rider.start_trip()
    clock.advance(300)
    ended_trip = rider.stop_trip().json()
    clock.advance(THREE_HOURS)

    assert rider.stop_trip({"elapsedSeconds": 60}).json() == ended_trip
    assert rider.send_position(OFF_ROUTE).json() == ended_trip
    assert rider.get_me()["points"] == 5


@pytest.mark.parametrize(("elapsed_seconds", "expected"), [(130, 2), (9000, 10)])
def test_a_deferred_stop_uses_the_smaller_duration(rider, clock, elapsed_seconds, expected):
    rider.start_trip()
    clock.advance(600)

    trip = rider.stop_trip({"elapsedSeconds": elapsed_seconds}).json()

    assert trip["pointsEarned"] == expected


def test_another_riders_trip_is_not_found(rider, other_rider):
    other_rider.trip_id = rider.start_trip().json()["id"]

    responses = [
        other_rider.request("GET", f"/trips/{rider.trip_id}"),
        other_rider.send_position((100, 0)),
        other_rider.stop_trip(),
    ]

    assert {get_error(response) for response in responses} == {(404, "trip_not_found")}
    assert rider.get_trip()["state"] == "active"


def test_a_silent_trip_expires_after_3_hours_without_a_request(rider, database, clock):
    rider.start_trip()
    clock.advance(THREE_HOURS + 600)

    run_maintenance(database, clock)
    run_maintenance(database, clock)

    [contribution] = rider.request("GET", "/me/contributions").json()["items"]
    assert (contribution["amount"], contribution["durationSeconds"]) == (60, THREE_HOURS)
    assert get_outcome(rider.get_trip()) == ("expired", "time_limit", 60)
    assert rider.get_me()["points"] == 60


def test_an_overdue_trip_does_not_block_the_next_before_maintenance(rider, clock):
    rider.start_trip()
    clock.advance(THREE_HOURS)

    assert rider.start_trip().status_code == 201
    assert rider.get_me()["points"] == 60


def test_3_minutes_off_the_route_expire_the_trip(rider, clock):
    rider.start_trip()
    clock.advance(60)
    rider.send_position(OFF_ROUTE)
    clock.advance(179)
    warned_trip = rider.send_position(OFF_ROUTE).json()
    clock.advance(1)

    expired_trip = rider.send_position(OFF_ROUTE).json()

    assert (warned_trip["state"], warned_trip["isOffRoute"]) == ("active", True)
    assert get_outcome(expired_trip) == ("expired", "off_route", 4)


def test_a_position_within_300_m_clears_the_off_route_time(rider, clock):
    rider.start_trip()
    for point in [OFF_ROUTE, (1000, -300), OFF_ROUTE, OFF_ROUTE]:
        clock.advance(100)
        trip = rider.send_position(point).json()

    assert trip["state"] == "active"


def test_silence_after_an_off_route_position_does_not_expire_the_trip(rider, database, clock):
    rider.start_trip()
    rider.send_position(OFF_ROUTE)
    clock.advance(600)
    run_maintenance(database, clock)

    trip = rider.send_position((1500, 0)).json()

    assert (trip["state"], trip["isOffRoute"]) == ("active", False)


@pytest.mark.parametrize("fields", [{"accuracyM": 301}, {"ageSeconds": 61}])
def test_an_imprecise_or_stale_position_is_not_off_route(rider, clock, fields):
    rider.start_trip()
    clock.advance(100)

    assert rider.send_position(OFF_ROUTE, **fields).json()["isOffRoute"] is False


def test_a_trip_on_a_route_that_was_retired_can_still_be_stopped(rider, context, clock):
    rider.start_trip()
    load_catalogue(context.database, [make_route("new", [[(0, 0), (500, 0)]])])
    context.catalogue.refresh()
    clock.advance(120)

    assert rider.send_position((600, 0)).json()["state"] == "active"
    assert get_outcome(rider.stop_trip().json()) == ("ended", "stopped", 2)
