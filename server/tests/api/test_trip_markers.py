import pytest

from tests.support.riders import get_vehicles


@pytest.fixture
def ride(client, rider, clock):
    """Start a trip at the first point, send the others 15 s apart, and return its markers."""

    def send_positions(route_id, first_point, *points):
        rider.start_trip(first_point, routeId=route_id)
        for point in points:
            clock.advance(15)
            rider.send_position(point).raise_for_status()
        return get_vehicles(client, route_id)

    return send_positions


def test_the_marker_follows_the_projected_position_and_keeps_its_id(client, rider, clock):
    vehicle_id = rider.start_trip().json()["vehicleId"]
    clock.advance(30)

    rider.send_position((200, -40), ageSeconds=10)

    [vehicle] = get_vehicles(client)
    assert (vehicle["id"], vehicle["distanceAlongM"], vehicle["lat"]) == (vehicle_id, 200, 25.67)
    assert vehicle["observedAt"] == "2027-01-11T14:00:20Z"


def test_a_position_shows_within_2_seconds(client, rider, clock):
    rider.start_trip()
    get_vehicles(client)
    rider.send_position((50, 0))

    clock.advance(2)

    assert get_vehicles(client)[0]["distanceAlongM"] == 50


@pytest.mark.parametrize(("offset_m", "expected_distance_m"), [(75, 200), (76, 0)])
def test_only_a_position_within_75_m_moves_the_marker(ride, offset_m, expected_distance_m):
    [vehicle] = ride("straight", (0, 0), (200, -offset_m))

    assert vehicle["distanceAlongM"] == expected_distance_m


def test_of_queued_positions_only_one_within_60_seconds_counts(client, rider, clock):
    rider.start_trip()
    clock.advance(420)

    for east, age_seconds in [(1900, 400), (1500, 61), (1000, 45)]:
        rider.send_position((east, 0), ageSeconds=age_seconds)
    clock.advance(2)

    assert get_vehicles(client)[0]["distanceAlongM"] == 1000


def test_a_position_older_than_the_last_is_ignored(client, rider, clock):
    rider.start_trip()
    clock.advance(60)
    rider.send_position((300, 0))

    rider.send_position((350, 0), ageSeconds=15)
    clock.advance(2)

    assert get_vehicles(client)[0]["distanceAlongM"] == 300


def test_noise_does_not_move_the_marker_backwards(ride):
    [vehicle] = ride("straight", (500, 0), (480, 0))

    assert vehicle["distanceAlongM"] == 500


def test_the_marker_goes_10_minutes_after_the_last_position(client, ride, clock):
    ride("straight", (0, 0), (150, 0))

    clock.advance(599)
    assert len(get_vehicles(client)) == 1
    clock.advance(1)
    assert get_vehicles(client) == []


def test_a_rider_who_makes_no_progress_is_hidden_until_they_move_on(client, rider, ride, clock):
    assert ride("straight", (500, 0), *[(590, 0)] * 40) == []

    clock.advance(15)
    rider.send_position((620, 0))

    assert len(get_vehicles(client)) == 1


def test_the_speed_is_unknown_during_the_first_minute(ride):
    [vehicle] = ride("long", (0, 0), (100, 0), (200, 0), (300, 0))

    assert vehicle["speedMps"] is None


def test_the_speed_is_the_mean_including_stops(ride):
    [vehicle] = ride("long", (0, 0), (180, 0), (360, 0), (360, 0), (360, 0))

    assert vehicle["speedMps"] == 6


def test_an_implausible_jump_does_not_count_as_speed(ride):
    [vehicle] = ride("long", (0, 0), (90, 0), (180, 0), (270, 0), (360, 0), (9000, 0))

    assert (vehicle["distanceAlongM"], vehicle["speedMps"]) == (9000, 6)


def test_on_a_street_used_twice_the_marker_stays_on_its_pass(ride):
    [vehicle] = ride("spur", (900, 0), (1000, 9))

    assert (vehicle["distanceAlongM"], vehicle["bearing"]) == (1000, 90)


def test_on_a_street_used_twice_the_marker_turns_with_the_vehicle(ride):
    [vehicle] = ride("spur", (1800, 0), (1950, 0), (1850, 1), (1700, 1))

    assert vehicle["distanceAlongM"] == pytest.approx(2310, abs=2)
    assert vehicle["bearing"] == 270


def test_a_trip_that_advances_along_the_other_direction_switches(rider, ride):
    [vehicle] = ride("straight", (1500, 0), (1390, 0), (1280, 0))

    assert (vehicle["directionId"], vehicle["distanceAlongM"]) == (1, 720)
    assert rider.get_trip()["directionId"] == 1


def test_a_short_move_backwards_does_not_switch_direction(ride):
    [vehicle] = ride("straight", (1000, 0), (880, 0), (1050, 0), (930, 0), (1100, 0))

    assert vehicle["directionId"] == 0


def test_a_trip_that_returns_by_another_street_switches(ride):
    [vehicle] = ride("split", (1900, 0), (2000, 0), (2000, 200), (1950, 400), (1700, 400))

    assert (vehicle["directionId"], vehicle["distanceAlongM"]) == (1, 300)
