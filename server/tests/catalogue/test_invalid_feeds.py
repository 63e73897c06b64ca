import re

import pytest

from ahi_viene.catalogue.importer import sources
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from tests.catalogue.sources import Feed, write_archive
from tests.support.imports import read_stored_content


def make_feed():
    feed = Feed().add_route("r").add_trip("r", "ABC", shape_id="s", direction_id=0)
    return feed.add_shape("s", [(0, 0), (2000, 0)])


def swap_columns(rows, first, second):
    for row in rows:
        row[first], row[second] = row[second], row[first]


@pytest.fixture
def assert_refused(import_feed, import_path, database):
    """Assert that importing a path fails with a message and leaves the catalogue as it was."""
    previous = import_feed(make_feed()).content

    def check(path, expected_message):
        with pytest.raises(CatalogueImportError, match=re.escape(expected_message)):
            import_path(path)
        assert read_stored_content(database) == previous

    return check


@pytest.fixture
def feed_directory(tmp_path):
    return make_feed().write(tmp_path / "feed")


@pytest.mark.parametrize(
    ("file_name", "column", "value", "expected_cause"),
    [
        ("stops.txt", "stop_lat", "north", "latitude 'north' and longitude '-100.320000' must be"),
        ("stops.txt", "stop_lat", "nan", "latitude nan and longitude -100.32 are not a valid"),
        ("stops.txt", "stop_id", "", "stop_id is empty"),
        ("stops.txt", "stop_name", "A\x00", "invalid CSV: it contains a NUL character"),
        ("routes.txt", "route_type", "bus", "route_type 'bus' is not an integer"),
        ("trips.txt", "route_id", "x", "route_id 'x' is not in routes.txt"),
        ("trips.txt", "shape_id", "x", "shape_id 'x' is not in shapes.txt"),
        ("trips.txt", "direction_id", "2", "direction_id '2' is not 0, 1 or empty"),
        ("stop_times.txt", "trip_id", "x", "trip_id 'x' is not in trips.txt"),
        ("stop_times.txt", "stop_id", "x", "stop_id 'x' is not in stops.txt"),
        ("stop_times.txt", "stop_sequence", "1.5", "stop_sequence '1.5' is not an integer"),
        ("shapes.txt", "shape_pt_lon", "-200", "latitude 25.67 and longitude -200.0 are not"),
    ],
)
def test_invalid_value_names_its_file_and_row(
    assert_refused, tmp_path, file_name, column, value, expected_cause
):
    feed = make_feed()
    feed.tables[file_name][0][column] = value

    assert_refused(feed.write(tmp_path / "feed"), f"{file_name}, row 2: {expected_cause}")


def test_row_number_counts_title_and_empty_rows(assert_refused, feed_directory):
    (feed_directory / "routes.txt").write_text("Rutas\n\nroute_id,route_type\n\nr,bus\n")

    assert_refused(feed_directory, "routes.txt, row 5")


def test_swapped_coordinates_are_refused(assert_refused, tmp_path):
    feed = make_feed()
    swap_columns(feed.tables["stops.txt"], "stop_lat", "stop_lon")

    assert_refused(feed.write(tmp_path / "feed"), "longitude 25.67 appear to be swapped")


def test_swap_within_the_valid_ranges_is_refused(assert_refused, tmp_path):
    feed = make_feed()
    for row in feed.tables["stops.txt"]:
        row["stop_lon"] = float(row["stop_lon"]) + 110
    for row in feed.tables["shapes.txt"]:
        row["shape_pt_lon"] = float(row["shape_pt_lon"]) + 110
    swap_columns(feed.tables["shapes.txt"], "shape_pt_lat", "shape_pt_lon")

    assert_refused(feed.write(tmp_path / "feed"), "appear to be swapped in its shape or its stops")


def test_repeated_id_with_other_values_is_refused(assert_refused, tmp_path):
    feed = make_feed().add_route("r", route_long_name="Otra")

    assert_refused(feed.write(tmp_path / "feed"), "routes.txt, row 3: route_id 'r' already has")


def test_route_id_that_the_api_would_refuse_is_refused(assert_refused, tmp_path):
    feed = make_feed().add_route("x" * 256, "AB")

    assert_refused(feed.write(tmp_path / "feed"), "at most 255 characters")


def test_missing_file_is_refused(assert_refused, feed_directory):
    (feed_directory / "stop_times.txt").unlink()

    assert_refused(feed_directory, "the feed lacks stop_times.txt")


def test_missing_column_is_refused(assert_refused, feed_directory):
    (feed_directory / "stops.txt").write_text("stop_id,stop_name,stop_lat\n")

    assert_refused(feed_directory, "stops.txt, row 1: the header lacks the column stop_lon")


def test_unquoted_delimiter_is_refused(assert_refused, feed_directory):
    (feed_directory / "routes.txt").write_text("route_id,route_type,route_long_name\nr,3,Tec, Sur")

    assert_refused(feed_directory, "routes.txt, row 2: 4 values for 3 columns")


def test_unclosed_quote_is_refused(assert_refused, feed_directory):
    text = 'route_id,route_type,route_long_name\nr,3,"Tec\nother,3,Sur\n'
    (feed_directory / "routes.txt").write_text(text)

    assert_refused(feed_directory, "routes.txt, row 2: invalid CSV: unexpected end of data")


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_refused(assert_refused, feed_directory, encoding):
    path = feed_directory / "stops.txt"
    path.write_text(path.read_text("utf-8"), encoding)

    assert_refused(feed_directory, "stops.txt: not UTF-8 text; save it as CSV UTF-8")


def test_feed_without_a_usable_trip_is_refused(assert_refused, tmp_path):
    assert_refused(
        Feed().add_route("r", "A").write(tmp_path / "feed"), "no trip has two or more stops"
    )


def test_missing_source_is_refused(assert_refused, tmp_path):
    assert_refused(tmp_path / "absent.zip", "absent.zip: no such file or directory")


def test_unknown_file_type_is_refused(assert_refused, feed_directory):
    assert_refused(feed_directory / "stops.txt", "expected a GTFS zip or directory, or route maps")


def test_truncated_archive_is_refused(assert_refused, feed_directory, tmp_path):
    path = write_archive(tmp_path / "feed.zip", feed_directory)
    path.write_bytes(path.read_bytes()[:-100])

    assert_refused(path, "feed.zip: cannot open the archive")


def test_corrupt_archive_member_is_refused(assert_refused, feed_directory, tmp_path):
    path = write_archive(tmp_path / "feed.zip", feed_directory)
    content = bytearray(path.read_bytes())
    content[content.index(b"stops.txt") + 30] ^= 0xFF
    path.write_bytes(content)

    assert_refused(path, "feed.zip: cannot read the archive")


def test_archive_past_the_uncompressed_size_limit_is_refused(
    assert_refused, feed_directory, tmp_path, monkeypatch
):
    monkeypatch.setattr(sources, "MAX_SOURCE_MEGABYTES", 1)
    (feed_directory / "stop_times.txt").write_text("\n" * 2_000_000)

    archive_path = write_archive(tmp_path / "feed.zip", feed_directory)

    assert_refused(archive_path, "feed.zip: 2 MB uncompressed exceeds the limit of 1 MB")
