from tests.support.riders import get_error


def list_contributions(rider, **params):
    return rider.request("GET", "/me/contributions", params=params).raise_for_status().json()


def send_reports(rider, clock, count, **fields):
    """Send reports as often as the interval allows, and return the points of each."""
    points = []
    for _ in range(count):
        points.append(rider.send_report(**fields).json()["pointsAwarded"])
        clock.advance(120)
    return points


def test_the_display_name_is_trimmed_and_kept_as_text(rider):
    rider.request("PATCH", "/me", {"displayName": "  <b>O'Higgins</b> 🚌 "})

    assert rider.get_me()["displayName"] == "<b>O'Higgins</b> 🚌"


def test_an_invalid_display_name_changes_nothing(rider):
    response = rider.request("PATCH", "/me", {"displayName": "A"})

    assert get_error(response) == (422, "validation_error")
    assert rider.get_me()["displayName"] == "Ana Garza"


def test_fifty_points_reach_level_2(rider, clock):
    send_reports(rider, clock, 5)

    me = rider.get_me()
    assert (me["level"], me["levelStartPoints"], me["nextLevelPoints"]) == (2, 50, 200)


def test_at_the_daily_cap_a_report_is_accepted_and_earns_what_remains(rider, clock):
    send_reports(rider, clock, 1, type="saw_pass")

    points = send_reports(rider, clock, 31)

    assert points[-3:] == [10, 5, 0]
    assert rider.get_me()["pointsToday"] == 300


def test_a_trip_earns_what_the_daily_cap_leaves(rider, clock):
    send_reports(rider, clock, 29)
    rider.start_trip()
    clock.advance(25 * 60)

    assert rider.get_trip()["pointsEarned"] == 10
    assert rider.stop_trip().json()["pointsEarned"] == 10


def test_the_day_ends_at_midnight_in_monterrey(rider, clock):
    rider.send_report()

    clock.advance(16 * 3600 - 1)
    before_midnight = rider.get_me()
    clock.advance(1)
    at_midnight = rider.get_me()

    assert before_midnight["pointsToday"] == 10
    assert (at_midnight["pointsToday"], at_midnight["points"]) == (0, 10)


def test_the_history_lists_reports_and_trips_newest_first(rider, clock):
    rider.send_report(type="saw_pass")
    rider.start_trip(routeId="long")
    clock.advance(200)
    rider.stop_trip()

    items = list_contributions(rider)["items"]

    assert [(i["type"], i["routeId"], i["amount"], i["durationSeconds"]) for i in items] == [
        ("trip", "long", 3, 200),
        ("saw_pass", "straight", 5, None),
    ]


def test_a_new_contribution_does_not_shift_the_next_page(rider, clock):
    send_reports(rider, clock, 4)
    expected_items = list_contributions(rider)["items"]

    first_page = list_contributions(rider, limit=2)
    send_reports(rider, clock, 1)
    second_page = list_contributions(rider, limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + second_page["items"] == expected_items
    assert second_page["nextCursor"] is None


def test_the_history_holds_no_other_riders_contributions(rider, other_rider):
    other_rider.send_report()

    assert list_contributions(rider) == {"items": [], "nextCursor": None}
