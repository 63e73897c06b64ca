"""GTFS feeds and My Maps exports in the `feeds` and `kml` directories beside the city's."""

import csv
import io
import re
import zipfile

import pytest

from ahi_viene.catalogue.importer.draft import BRANCH_SEPARATOR
from tests.city.directory import CITY_DIRECTORY


def find_sources(pattern):
    return [
        pytest.param(path, id=path.stem) for path in sorted(CITY_DIRECTORY.parent.glob(pattern))
    ]


def read_route_ids(path):
    with zipfile.ZipFile(path) as archive:
        [name] = [name for name in archive.namelist() if name.split("/")[-1] == "routes.txt"]
        text = archive.read(name).decode("utf-8-sig")
    return [row["route_id"] for row in csv.DictReader(io.StringIO(text))]


@pytest.mark.parametrize("path", find_sources("feeds/*.zip"))
def test_every_route_of_a_feed_is_imported_or_reported(import_once, path):
    result = import_once(path)

    imported_ids = [route_id for route_id in result.routes if BRANCH_SEPARATOR not in route_id]
    skipped_ids = re.findall(
        r"^route (.+): it has no trip", "\n".join(result.summary.skipped), re.M
    )
    assert sorted(imported_ids + skipped_ids) == sorted(read_route_ids(path))


@pytest.mark.parametrize("path", find_sources("kml/*.kml"))
def test_kml_export_is_one_whole_route_with_two_directions(import_once, path):
    result = import_once(path)

    assert [len(route.directions) for route in result.routes.values()] == [2]
    assert result.summary.skipped == []
