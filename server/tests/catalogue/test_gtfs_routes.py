import pytest

from tests.catalogue.sources import Feed


def test_route_has_the_fields_of_its_row(import_feed):
    feed = Feed().add_route("r", "ABC", route_short_name="39", route_color="f9b12c")

    route = import_feed(feed).routes["r"]

    assert (route.code, route.name, route.color) == ("39", "Ruta r", "#F9B12C")


def test_route_without_agency_id_belongs_to_the_only_agency(import_feed):
    assert import_feed(Feed().add_route("r", "AB")).routes["r"].agency_id == "ima"


@pytest.mark.parametrize(
    ("route_color", "expected"),
    [("FFFFFF", "#FFFFFF"), ("", None), ("#FF0000", "#FF0000"), ("red", None)],
)
def test_color_is_normalised(import_feed, route_color, expected):
    feed = Feed().add_route("r", "AB", route_color=route_color)

    assert import_feed(feed).routes["r"].color == expected


@pytest.mark.parametrize(
    ("route_type", "expected"),
    [
        (0, "metro"),
        (1, "metro"),
        (2, "metro"),
        (3, "bus"),
        (11, "bus"),
        (401, "metro"),
        (700, "bus"),
    ],
)
def test_route_type_gives_the_mode(import_feed, route_type, expected):
    feed = Feed().add_route("r", "AB", route_type=route_type)

    assert import_feed(feed).routes["r"].mode == expected


def test_route_type_without_a_mode_is_reported(import_feed):
    result = import_feed(Feed().add_route("r", "AB", route_type=6))

    assert "route_type 6 is neither bus nor rail" in "\n".join(result.summary.notes)


def test_missing_code_is_the_initials_of_the_name(import_feed):
    feed = Feed().add_route("r", "AB", route_short_name="", route_long_name="Circuito Tec")

    assert import_feed(feed).routes["r"].code == "CT"


def test_missing_name_is_the_code(import_feed):
    feed = Feed().add_route("r", "AB", route_short_name="39", route_long_name="")

    assert import_feed(feed).routes["r"].name == "39"


def test_headsign_is_the_most_common_among_the_trips(import_feed):
    feed = Feed().add_route("r")
    for headsign in ("Centro", "Tec", "Tec", ""):
        feed.add_trip("r", "AB", trip_headsign=headsign)

    assert import_feed(feed).routes["r"].directions[0].headsign == "Tec"


def test_missing_headsign_is_the_last_stop(import_feed):
    result = import_feed(Feed().add_route("r", "ABC"))

    assert result.routes["r"].directions[0].headsign == "Estación C"


def test_route_without_trips_is_skipped(import_feed):
    result = import_feed(Feed().add_route("r", "ABCDEF").add_route("empty"))

    assert list(result.routes) == ["r"]
    assert result.summary.skipped == ["route empty: it has no trip with two or more stops"]


def test_unserved_stops_are_left_out(import_feed):
    assert set(import_feed(Feed().add_route("r", "AB")).stops) == {"A", "B"}


def test_station_node_without_coordinates_is_accepted(import_feed):
    feed = Feed().add_route("r", "AB").add_row("stops.txt", stop_id="node", location_type=3)

    assert import_feed(feed).list_stop_ids("r") == ["AB"]


def test_stop_without_pickup_or_drop_off_is_left_out(import_feed):
    feed = Feed().add_route("r", "ABC")
    feed.tables["stop_times.txt"][1].update(pickup_type=1, drop_off_type=1)

    assert import_feed(feed).list_stop_ids("r") == ["AC"]


def test_on_demand_zone_is_left_out(import_feed):
    feed = Feed().add_route("r", "AB")
    feed.add_row("stop_times.txt", trip_id="trip-0", stop_sequence=99, location_id="zone")

    assert import_feed(feed).list_stop_ids("r") == ["AB"]


def test_heading_is_removed_from_a_stop_name(import_feed):
    feed = Feed().add_route("r", "AB")
    feed.tables["stops.txt"][0]["stop_name"] = "Av. Colón OTE - PTE / Juárez"

    assert import_feed(feed).stops["A"].name == "Av. Colón / Juárez"
