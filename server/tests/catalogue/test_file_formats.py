"""A feed as editors and spreadsheets save it gives the catalogue of the clean feed."""

import re

import pytest

from tests.catalogue.sources import Feed, write_archive


def edit_header(text, edit):
    header, rows = text.split("\n", 1)
    return f"{edit(header)}\n{rows}"


def reverse_rows(text):
    header, *rows = text.splitlines()
    return "\n".join([header, *reversed(rows)])


def edit_values(text, edit):
    return "\n".join(",".join(map(edit, line.split(","))) for line in text.splitlines())


EDITS = {
    "byte order mark": lambda text: "\ufeff" + text,
    "CRLF": lambda text: text.replace("\n", "\r\n"),
    "CR": lambda text: text.replace("\n", "\r"),
    "semicolons": lambda text: text.replace(",", ";"),
    "tabs": lambda text: text.replace(",", "\t"),
    "semicolons and decimal commas": lambda text: text.replace(",", ";").replace(".", ","),
    "separator hint": lambda text: "sep=;\n" + text.replace(",", ";"),
    "upper-case header": lambda text: edit_header(text, str.upper),
    "spaces in the header": lambda text: edit_header(text, lambda row: row.replace("_", " ")),
    "spaces around values": lambda text: edit_values(text, lambda value: f" {value} "),
    "quoted values": lambda text: edit_values(text, lambda value: f'"{value}"'),
    "blank lines": lambda text: "\n" + text.replace("\n", "\n\n"),
    "rows of empty cells": lambda text: text + ",,,,,,,,\n,\n",
    "trailing delimiter": lambda text: text.replace("\n", ",\n"),
    "omitted trailing cells": lambda text: re.sub(r",+\n", "\n", text),
    "title row": lambda text: "Rutas de Monterrey, octubre\n\n" + text,
    "unsorted rows": reverse_rows,
    "duplicate rows": lambda text: text + text.split("\n", 1)[1],
    "integers with a decimal point": lambda text: re.sub(r",(0|3|5)(?=[,\n])", r",\1.0", text),
    "decomposed accents": lambda text: text.replace("ó", "o\u0301"),
}


@pytest.fixture
def feed_directory(tmp_path):
    feed = Feed().add_route("1", "ABCD", "DCBA", route_color="0059CC").add_route("2")
    feed.add_trip("2", "ABE", shape_id="s", trip_headsign="Exposición").add_trip("2", "AF")
    feed.add_shape("s", [(0, 0), (500, 40), (1000, 0), (1000, 1000)])
    feed.add_fare("bus", "17.50").add_row("fare_rules.txt", fare_id="bus", route_id="1")
    return feed.write(tmp_path / "feed")


@pytest.mark.parametrize("edit", EDITS.values(), ids=EDITS)
def test_saved_variant_gives_the_same_catalogue(import_path, feed_directory, edit):
    expected = import_path(feed_directory).content
    for path in feed_directory.iterdir():
        path.write_bytes(edit(path.read_text("utf-8")).encode())

    assert import_path(feed_directory).content == expected


@pytest.mark.parametrize("prefix", ["", "gtfs 2026/"])
def test_archive_gives_the_same_catalogue(import_path, feed_directory, tmp_path, prefix):
    expected = import_path(feed_directory).content

    archive_path = write_archive(tmp_path / "feed.ZIP", feed_directory, prefix)

    assert import_path(archive_path).content == expected
