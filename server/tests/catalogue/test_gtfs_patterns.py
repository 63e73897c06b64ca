import pytest

from tests.catalogue.sources import Feed


def make_feed(*patterns, direction_id=0):
    feed = Feed().add_route("r")
    for stop_ids in patterns:
        feed.add_trip("r", stop_ids, direction_id=direction_id)
    return feed


def get_patterns_by_route_id(result):
    return {route_id: result.list_stop_ids(route_id) for route_id in result.routes}


def get_branch_id(result):
    [branch_id] = result.routes.keys() - {"r"}
    return branch_id


def test_contained_pattern_is_absorbed_and_the_other_becomes_a_branch(import_feed):
    result = import_feed(make_feed("AB", "ABCD", "ABE"))

    assert get_patterns_by_route_id(result) == {"r": ["ABCD"], get_branch_id(result): ["ABE"]}


def test_summary_reports_the_absorbed_pattern_and_the_branch(import_feed):
    result = import_feed(make_feed("AB", "ABCD", "ABE"))

    assert {
        "route r: patterns absorbed by a longer one: 1",
        "route r: the pattern from Estación A to Estación E is the branch route "
        + get_branch_id(result),
    } <= set(result.summary.notes)


def test_branch_ids_do_not_depend_on_the_order_or_number_of_trips(import_feed):
    first = import_feed(make_feed("AB", "ABCD", "ABE"))
    second = import_feed(make_feed("ABE", "ABE", "ABE", "ABCD"))

    assert get_patterns_by_route_id(second) == get_patterns_by_route_id(first)


def test_branch_id_survives_a_change_between_its_terminals(import_feed):
    first = import_feed(make_feed("ABCD", "ABE"))
    second = import_feed(make_feed("ABCD", "AFE"))

    assert get_branch_id(second) == get_branch_id(first)


def test_branches_with_the_same_terminals_have_distinct_ids(import_feed):
    assert len(import_feed(make_feed("ABCD", "ABE", "AFE")).routes) == 3


def test_pattern_that_skips_stops_is_absorbed(import_feed):
    assert get_patterns_by_route_id(import_feed(make_feed("ABCD", "AD"))) == {"r": ["ABCD"]}


def test_branch_is_paired_with_its_return(import_feed):
    result = import_feed(Feed().add_route("r", "ABCD", "EBA", "ABE", "DCBA"))

    assert get_patterns_by_route_id(result) == {
        "r": ["ABCD", "DCBA"],
        get_branch_id(result): ["ABE", "EBA"],
    }


def test_branch_inherits_the_override_of_its_main_route(import_feed):
    result = import_feed(make_feed("ABCD", "ABE"), '[routes.r]\nmode = "transmetro"')

    assert result.routes[get_branch_id(result)].mode == "transmetro"


@pytest.mark.parametrize("direction_id", ["", 0])
def test_directions_are_inferred_when_the_feed_does_not_distinguish_them(import_feed, direction_id):
    result = import_feed(make_feed("ABCD", "DCBA", "CD", "BA", direction_id=direction_id))

    assert get_patterns_by_route_id(result) == {"r": ["ABCD", "DCBA"]}


def test_only_direction_of_a_route_is_direction_0(import_feed):
    [direction] = import_feed(make_feed("AB", direction_id=1)).routes["r"].directions

    assert direction.direction_id == 0
