import pytest

from ahi_viene.geometry import Shape
from tests.catalogue.sources import make_line, make_point, write_geojson

EASTBOUND = [(0, 0), (2000, 0)]
WESTBOUND = [(2000, 0), (0, 0)]
ROUND_TRIP = [(0, 0), (2000, 0), (0, 0)]
SPUR = [(0, 0), (0, 300)]
EAST, WEST = 90, 270

SOUTH_SIDE_STOPS = [((1500, -8), "South 2"), ((500, -8), "South 1")]
NORTH_SIDE_STOPS = [((500, 8), "North 2"), ((1500, 8), "North 1")]
STOPS = SOUTH_SIDE_STOPS + NORTH_SIDE_STOPS


@pytest.fixture
def import_route(import_path, tmp_path):
    """Import route "r" from lines by name, with its own stops and stops that name no route."""

    def write_and_import(lines, stops=(), unowned_stops=()):
        features = [
            *(make_line(points, route_id="r", name=name) for name, points in lines.items()),
            *(make_point(point, name, route_id="r") for point, name in stops),
            *(make_point(point, name) for point, name in unowned_stops),
        ]
        return import_path(write_geojson(tmp_path / "routes.geojson", features))

    return write_and_import


def list_bearings(result):
    shapes = [Shape.from_polyline(item.polyline) for item in result.routes["r"].directions]
    return [round(shape.get_point_at(0).bearing) for shape in shapes]


def test_round_trip_is_split_at_the_point_farthest_from_its_start(import_route):
    result = import_route({"Tec": [(0, 0), (2000, 0), (2000, 500), (0, 500), (0, 0)]})

    lengths_m = [Shape.from_polyline(d.polyline).length_m for d in result.routes["r"].directions]
    assert lengths_m == pytest.approx([2500, 2500], abs=3)


def test_line_named_ida_is_direction_0_in_either_order(import_route):
    result = import_route({"Vía 2 (VUELTA)": EASTBOUND, "Vía 1 (IDA)": WESTBOUND})

    assert list_bearings(result) == [WEST, EAST]


def test_ida_inside_another_word_is_not_a_direction(import_route):
    assert list_bearings(import_route({"Avenida": WESTBOUND, "Otra": EASTBOUND})) == [EAST, WEST]


def test_order_of_two_unnamed_lines_has_no_effect(import_route):
    first = import_route({"a": EASTBOUND, "b": WESTBOUND})

    assert import_route({"b": WESTBOUND, "a": EASTBOUND}).content == first.content


def test_return_line_drawn_from_the_same_end_is_reversed(import_route):
    result = import_route({"IDA": EASTBOUND, "VUELTA": [(0, 50), (2000, 50)]})

    assert list_bearings(result) == [EAST, WEST]


def test_one_open_line_is_one_direction(import_route):
    assert list_bearings(import_route({"Tec": EASTBOUND})) == [EAST]


@pytest.mark.parametrize(
    "lines",
    [
        {"Ramal": SPUR, "IDA": EASTBOUND, "VUELTA": WESTBOUND},
        {"Ramal": SPUR, "a": EASTBOUND, "b": WESTBOUND},
        {"Ramal": SPUR, "Tec": ROUND_TRIP},
    ],
)
def test_further_line_is_reported_and_skipped(import_route, lines):
    result = import_route(lines)

    assert list_bearings(result) == [EAST, WEST]
    assert result.summary.skipped == ["routes.geojson, feature 1: a further line of route r"]


def test_each_direction_serves_the_stops_on_its_right_in_order(import_route):
    result = import_route({"Tec": ROUND_TRIP}, STOPS)

    assert result.list_stop_names("r") == [["South 1", "South 2"], ["North 1", "North 2"]]


def test_heading_in_the_name_outweighs_the_side(import_route):
    result = import_route({"Tec": ROUND_TRIP}, [*STOPS, ((1000, -3), "Colón OTE - PTE · Juárez")])

    assert result.list_stop_names("r") == [
        ["South 1", "South 2"],
        ["North 1", "Colón · Juárez", "North 2"],
    ]


def test_stop_on_the_left_of_a_one_way_street_belongs_to_that_street(import_route):
    lines = {"IDA": EASTBOUND, "VUELTA": [(2000, 100), (0, 100)]}

    result = import_route(lines, [*SOUTH_SIDE_STOPS, ((1000, 8), "Left")])

    assert ["Left" in names for names in result.list_stop_names("r")] == [True, False]


def test_station_on_the_line_serves_both_directions(import_route):
    result = import_route({"Tec": ROUND_TRIP}, [((500, 0), "West"), ((1500, 0), "East")])

    assert result.list_stop_names("r") == [["West", "East"], ["East", "West"]]


def test_terminal_serves_both_directions_from_either_side(import_route):
    result = import_route({"Tec": ROUND_TRIP}, [*STOPS, ((1990, -8), "Terminal")])

    outbound, inbound = result.list_stop_names("r")
    assert outbound[-1] == inbound[0] == "Terminal"


def test_stop_far_from_its_route_is_reported_and_skipped(import_route):
    result = import_route({"Tec": ROUND_TRIP}, [*STOPS, ((1000, 160), "Far")])

    assert result.summary.skipped == ["route r: stops over 150 m from its line: 1"]


def test_route_without_stops_gets_its_terminals(import_route):
    assert import_route({"Tec": ROUND_TRIP}).list_stop_names("r") == [
        ["Base Tec", "Terminal Tec"],
        ["Terminal Tec", "Base Tec"],
    ]


def test_published_stop_near_an_end_is_used_as_the_terminal(import_route):
    result = import_route({"Tec": ROUND_TRIP}, [((100, -8), "Central")])

    assert result.list_stop_names("r") == [["Central", "Terminal Tec"], ["Terminal Tec", "Central"]]


def test_stops_that_name_no_route_attach_to_the_direction_that_passes(import_route):
    result = import_route({"Tec": ROUND_TRIP}, unowned_stops=STOPS)

    assert result.list_stop_names("r") == [["South 1", "South 2"], ["North 1", "North 2"]]


@pytest.mark.parametrize("point", [(1000, 8), (1000, -40)], ids=["opposite side", "next street"])
def test_stop_that_names_no_route_is_skipped_where_no_line_serves_it(import_route, point):
    result = import_route({"Tec": EASTBOUND}, SOUTH_SIDE_STOPS, unowned_stops=[(point, "Other")])

    assert result.summary.skipped == [
        "route maps: stops that name no route and that none passes: 1"
    ]


def test_stop_ids_survive_renaming_reordering_and_new_stops(import_route):
    first = import_route({"Tec": ROUND_TRIP}, STOPS)
    renamed_stops = [(point, name.upper()) for point, name in reversed(STOPS)]

    second = import_route({"Tec": ROUND_TRIP}, [((250, -8), "New"), *renamed_stops])

    assert first.stops.keys() < second.stops.keys()
