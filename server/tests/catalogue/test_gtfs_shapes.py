import pytest

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.geometry import Shape
from tests.catalogue.sources import Feed
from tests.catalogue_factory import to_lat_lon

SQUARE = [(0, 0), (1000, 0), (1000, 1000), (0, 1000), (0, 0)]


def make_feed(stop_ids, points):
    return Feed().add_route("r").add_trip("r", stop_ids, shape_id="s").add_shape("s", points)


def assert_distances(direction, expected_m):
    assert direction.stop_distances_m == pytest.approx(expected_m, abs=3)


def test_stops_are_joined_when_there_is_no_shape(import_feed):
    [direction] = import_feed(Feed().add_route("r", "ABE")).routes["r"].directions

    assert_distances(direction, [0, 1000, 2000])


def test_stops_are_located_between_distant_vertices(import_feed):
    [direction] = import_feed(make_feed("BC", [(0, 5), (3000, 5)])).routes["r"].directions

    assert_distances(direction, [1000, 2000])


def test_shape_reused_for_both_directions_is_reversed_for_the_return(import_feed):
    feed = make_feed("ABD", [(0, 0), (3000, 0)]).add_trip("r", "DBA", shape_id="s", direction_id=1)

    result = import_feed(feed)

    inbound = result.routes["r"].directions[1]
    assert Shape.from_polyline(inbound.polyline).get_point_at(0).bearing == pytest.approx(270)
    assert_distances(inbound, [0, 2000, 3000])
    assert "route r, direction 1: the shape runs against the stop order and was reversed" in (
        result.summary.notes
    )


def test_loop_ends_at_the_end_of_its_shape(import_feed):
    [direction] = import_feed(make_feed("ABEFA", SQUARE)).routes["r"].directions

    assert_distances(direction, [0, 1000, 2000, 3000, 4000])


def test_loop_may_start_elsewhere_than_its_shape(import_feed):
    [direction] = import_feed(make_feed("EFABE", SQUARE)).routes["r"].directions

    assert_distances(direction, [0, 1000, 2000, 3000, 4000])


def test_round_trip_shape_is_cut_to_the_stops_of_one_direction(import_feed):
    [direction] = import_feed(make_feed("EFA", SQUARE)).routes["r"].directions

    assert Shape.from_polyline(direction.polyline).length_m == pytest.approx(2000, abs=3)


def test_street_used_twice_locates_each_visit_in_order(import_feed):
    feed = make_feed("ABCBE", [(0, 0), (2000, 0), (1000, 0), (1000, 1000)])

    assert_distances(import_feed(feed).routes["r"].directions[0], [0, 1000, 2000, 3000, 4000])


def test_simplification_keeps_a_deviation_of_three_metres(import_feed):
    feed = make_feed("AC", [(0, 0), (500, 0), (1000, 3), (1500, 0), (2000, 0)])

    shape = Shape.from_polyline(import_feed(feed).routes["r"].directions[0].polyline)

    assert shape.project(*to_lat_lon(1000, 3)).offset_m < 1


def test_stop_far_from_the_shape_is_reported(import_feed):
    result = import_feed(make_feed("AED", [(0, 0), (3000, 0)]))

    assert "over 300 m from the shape: 1 of 3" in result.summary.notes[0]


def test_shape_listed_twice_uses_the_version_that_fits_the_stops(import_feed):
    feed = make_feed("ABE", [(0, 0), (0, 1000), (1000, 1000)]).add_shape("s", SQUARE[:3])

    assert_distances(import_feed(feed).routes["r"].directions[0], [0, 1000, 2000])


def test_adjacent_rows_with_one_sequence_number_keep_their_order(import_feed):
    feed = make_feed("ABEFA", SQUARE)
    feed.tables["shapes.txt"][2]["shape_pt_sequence"] = 5

    assert_distances(import_feed(feed).routes["r"].directions[0], [0, 1000, 2000, 3000, 4000])


def test_interleaved_versions_of_a_shape_are_refused(import_feed):
    feed = make_feed("ABE", [(0, 5), (0, 1000), (990, 1000)]).add_shape("s", SQUARE[:3])
    feed.tables["shapes.txt"].sort(key=lambda row: row["shape_pt_sequence"])

    with pytest.raises(CatalogueImportError, match="shape s repeats sequence numbers"):
        import_feed(feed)
