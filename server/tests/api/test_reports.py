from uuid import uuid4

import pytest

from tests.support.riders import get_activity, get_error, get_vehicles, to_position


def test_a_report_50_m_from_the_route_earns_points_and_shows_at_once(client, rider):
    get_vehicles(client)

    response = rider.send_report((1000, 50), crowding="high")

    [vehicle] = get_vehicles(client)
    assert (response.status_code, response.json()) == (201, {"pointsAwarded": 10})
    assert rider.get_me()["points"] == 10
    assert vehicle == {
        "id": vehicle["id"],
        "type": "boarded",
        "directionId": 0,
        "lat": 25.67,
        "lon": pytest.approx(to_position((1000, 0))["lon"], abs=1e-6),
        "distanceAlongM": 1000,
        "bearing": 90,
        "observedAt": "2027-01-11T14:00:00Z",
        "crowding": "high",
        "riderCount": 1,
        "isPremium": False,
        "speedMps": None,
    }


def test_seeing_a_vehicle_pass_earns_5_points(rider):
    assert rider.send_report(type="saw_pass").json() == {"pointsAwarded": 5}


def test_a_guest_cannot_report(rider):
    rider.headers = {}

    assert get_error(rider.send_report()) == (401, "invalid_session")


def test_the_150_m_limit_is_inclusive(rider):
    assert rider.send_report((1000, -150)).status_code == 201


@pytest.mark.parametrize("point", [(1000, -151), (1000, 400), (2200, 0)])
def test_a_report_away_from_both_directions_is_off_route(client, rider, point):
    assert get_error(rider.send_report(point)) == (422, "off_route")
    assert get_vehicles(client) == []


def test_a_report_near_only_the_other_direction_is_wrong_direction(rider):
    response = rider.send_report((1000, 400), routeId="split")

    assert get_error(response) == (422, "wrong_direction")


def test_a_direction_that_the_route_lacks_is_wrong_direction(rider):
    response = rider.send_report(routeId="spur", directionId=1)

    assert get_error(response) == (422, "wrong_direction")


def test_the_chosen_direction_is_stored_although_the_other_is_closer(client, rider):
    rider.send_report((1000, 8), directionId=0)

    assert get_vehicles(client)[0]["directionId"] == 0


def test_an_unknown_route_is_not_found(client, rider):
    assert get_error(rider.send_report(routeId="unknown")) == (404, "route_not_found")
    assert get_error(client.get("/reports?routeId=unknown")) == (404, "route_not_found")


def test_a_poll_must_name_a_route(client):
    assert get_error(client.get("/reports")) == (422, "validation_error")


def test_a_second_report_after_a_minute_waits_and_earns_nothing(rider, clock):
    rider.send_report()
    clock.advance(60)

    response = rider.send_report(type="saw_pass", directionId=1)

    assert get_error(response) == (422, "rate_limited")
    assert response.json()["retryAfterSeconds"] == 60
    assert rider.get_me()["points"] == 10


def test_a_rejection_does_not_restart_the_interval(rider, clock):
    rider.send_report()
    clock.advance(119)
    rider.send_report()
    clock.advance(1)

    assert rider.send_report().status_code == 201


def test_the_interval_is_per_rider_and_route(rider, other_rider):
    rider.send_report()

    assert rider.send_report(routeId="long").status_code == 201
    assert other_rider.send_report().status_code == 201


def test_placement_is_checked_before_the_interval(rider):
    rider.send_report(routeId="split")

    assert get_error(rider.send_report((1000, 400), routeId="split"))[1] == "wrong_direction"
    assert get_error(rider.send_report((1000, 900), routeId="split"))[1] == "off_route"


def test_resending_an_id_returns_the_first_result(client, rider):
    report_id = str(uuid4())
    first = rider.send_report(id=report_id)

    second = rider.send_report((1000, 900), id=report_id, type="saw_pass")

    assert (second.status_code, second.json()) == (first.status_code, first.json())
    assert rider.get_me()["points"] == 10
    assert len(get_activity(client)["reports"]) == 1


def test_another_rider_may_use_the_same_id(rider, other_rider):
    report_id = str(uuid4())
    rider.send_report(id=report_id)

    assert other_rider.send_report(id=report_id, type="saw_pass").json() == {"pointsAwarded": 5}


def test_the_feed_lists_the_newest_report_first(client, rider, other_rider, clock):
    rider.send_report((200, 0), crowding="low")
    clock.advance(180)
    other_rider.send_report((1500, 10), type="saw_pass", directionId=1)

    activity = get_activity(client)

    assert activity["serverTime"] == "2027-01-11T14:03:00Z"
    assert [tuple(report.values()) for report in activity["reports"]] == [
        ("saw_pass", 1, 500, None, "2027-01-11T14:03:00Z"),
        ("boarded", 0, 200, "low", "2027-01-11T14:00:00Z"),
    ]


def test_a_cached_report_is_not_served_once_it_is_10_minutes_old(client, rider, clock):
    rider.send_report()
    clock.advance(599.9)
    assert len(get_vehicles(client)) == len(client.get("/reports/latest").json()["routes"]) == 1

    clock.advance(0.1)

    activity = get_activity(client)
    assert (activity["vehicles"], activity["reports"]) == ([], [])
    assert client.get("/reports/latest").json()["routes"] == []


def test_latest_gives_each_routes_newest_report_or_position(client, rider, other_rider, clock):
    rider.send_report()
    rider.send_report(routeId="long")
    clock.advance(60)
    client.get("/reports/latest")
    other_rider.start_trip(routeId="long")

    routes = client.get("/reports/latest").json()["routes"]

    assert {route["routeId"]: route["observedAt"] for route in routes} == {
        "straight": "2027-01-11T14:00:00Z",
        "long": "2027-01-11T14:01:00Z",
    }
