from datetime import timedelta

import pytest
from sqlalchemy import update

from ahi_viene.models.user import User
from tests.support.riders import Rider, get_activity, get_vehicles


def list_ids(client):
    return [vehicle["id"] for vehicle in get_vehicles(client)]


def test_riders_on_one_vehicle_make_one_marker_per_direction(client, rider, other_rider):
    rider.send_report((200, 0))
    rider.start_trip((1000, 0))
    other_rider.start_trip((1030, 0))
    Rider(client).start_trip((1010, 10), directionId=1)

    activity = get_activity(client)

    vehicles = activity["vehicles"]
    assert [(each["type"], each["directionId"], each["riderCount"]) for each in vehicles] == [
        ("trip", 0, 2),
        ("trip", 1, 1),
    ]
    assert vehicles[0]["id"] != vehicles[1]["id"]
    assert [report["type"] for report in activity["reports"]] == ["boarded"]


def test_a_marker_keeps_its_id_while_riders_join_and_move(client, rider, other_rider, clock):
    rider.start_trip((1000, 0))
    expected_ids = list_ids(client)

    clock.advance(5)
    other_rider.start_trip((1030, 0))
    assert list_ids(client) == expected_ids
    for east, sender in [(1080, rider), (1130, other_rider)]:
        clock.advance(8)
        sender.send_position((east, 0))
        assert list_ids(client) == expected_ids


def test_both_riders_of_a_merged_marker_know_its_id(client, rider, other_rider, clock):
    rider.start_trip((1000, 0))
    clock.advance(5)

    trip = other_rider.start_trip((1030, 0)).json()

    assert list_ids(client) == [trip["vehicleId"]] == [rider.get_trip()["vehicleId"]]
    assert other_rider.get_me()["activeTrip"]["vehicleId"] == trip["vehicleId"]


@pytest.mark.parametrize(
    ("elapsed_seconds", "advance_m", "expected_count"),
    [(0, 90, 1), (0, 150, 2), (20, 0, 1), (180, 900, 1), (180, 0, 2), (180, 1500, 2)],
)
def test_reports_merge_when_close_once_their_times_are_aligned(
    client, rider, other_rider, clock, elapsed_seconds, advance_m, expected_count
):
    rider.send_report((200, 0), type="saw_pass")
    clock.advance(elapsed_seconds)
    other_rider.send_report((200 + advance_m, 0), type="saw_pass")

    assert len(get_vehicles(client)) == expected_count


def test_a_merged_marker_has_the_newest_position_and_crowding(client, rider, other_rider, clock):
    rider.send_report((200, 0), crowding="low")
    clock.advance(60)
    other_rider.send_report((500, 0), crowding="high")
    clock.advance(60)
    Rider(client).send_report((800, 0), type="saw_pass")

    [vehicle] = get_vehicles(client)

    assert (vehicle["distanceAlongM"], vehicle["crowding"]) == (800, "high")


def test_a_report_of_a_shared_vehicle_leaves_it_a_trip(client, rider, other_rider, clock):
    rider.start_trip((1000, 0))
    clock.advance(10)

    other_rider.send_report((1050, 0), type="saw_pass", crowding="medium")

    [vehicle] = get_vehicles(client)
    assert (vehicle["type"], vehicle["crowding"]) == ("trip", "medium")


def test_a_trip_takes_the_crowding_of_the_report_that_it_replaces(client, rider):
    rider.send_report((200, 0), crowding="high")
    rider.start_trip((1000, 0))

    [vehicle] = get_vehicles(client)

    assert (vehicle["crowding"], vehicle["riderCount"]) == ("high", 1)


def test_a_replaced_marker_does_not_return_after_stop(client, rider, clock):
    rider.send_report((200, 0))
    rider.start_trip((200, 0))
    clock.advance(60)

    rider.stop_trip()

    assert get_vehicles(client) == []


def test_boarding_after_a_finished_trip_shows_a_marker(client, rider, clock):
    rider.start_trip()
    rider.stop_trip()
    clock.advance(60)

    rider.send_report()

    assert [vehicle["type"] for vehicle in get_vehicles(client)] == ["boarded"]


def test_a_trip_does_not_replace_its_riders_sighting_of_another_vehicle(client, rider):
    rider.send_report((1500, 0), type="saw_pass")
    rider.start_trip((200, 0))

    assert [vehicle["type"] for vehicle in get_vehicles(client)] == ["trip", "saw_pass"]


def test_a_trip_has_the_premium_badge_until_premium_ends(client, rider, database, clock):
    with database.write() as session:
        session.execute(update(User).values(premium_until=clock.now() + timedelta(seconds=60)))
    rider.start_trip()

    assert get_vehicles(client)[0]["isPremium"] is True
    clock.advance(60)
    assert get_vehicles(client)[0]["isPremium"] is False
