import signal
import subprocess
import sys

import pytest

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.models.catalogue import RouteRecord
from tests.catalogue.sources import Feed
from tests.support.imports import read_stored_content

# Runs the import command, and kills its process after the statement that starts with argv[2].
KILLED_IMPORT_SCRIPT = """
import os, signal, sys
from pathlib import Path
from sqlalchemy import Engine, event
from ahi_viene.catalogue.commands import run_import

@event.listens_for(Engine, "after_cursor_execute")
def kill_process(connection, cursor, statement, *_):
    if statement.startswith(sys.argv[2]):
        os.kill(os.getpid(), signal.SIGKILL)

run_import(Path(sys.argv[1]))
"""


def make_feed(*route_ids):
    feed = Feed()
    for route_id in route_ids:
        feed.add_route(route_id, "ABC", "CBA")
    return feed


def test_same_input_changes_nothing(import_feed):
    first = import_feed(make_feed("a", "b"))

    second = import_feed(make_feed("b", "a"))

    assert not second.summary.has_changes
    assert second.summary.revision == second.content.revision == first.content.revision


def test_summary_lists_added_changed_and_retired_routes(import_feed):
    import_feed(make_feed("same", "changed", "retired"))
    feed = make_feed("same", "added").add_route("changed", "AB", route_long_name="Nueva")

    routes = import_feed(feed).summary.routes

    assert (routes.added, routes.changed, routes.removed, routes.unchanged_count) == (
        ["added"],
        {"changed": ["name", "directions"]},
        ["retired"],
        1,
    )


def test_retired_route_is_unpublished_but_keeps_its_row(import_feed, database):
    import_feed(make_feed("a", "b"))

    result = import_feed(make_feed("a"))

    assert set(result.routes) == {"a"}
    with database.read() as session:
        assert session.get_one(RouteRecord, "b").is_retired


def test_retired_route_returns_with_a_later_import(import_feed):
    first = import_feed(make_feed("a", "b"))
    import_feed(make_feed("a"))

    assert import_feed(make_feed("a", "b")).content == first.content


def test_retiring_most_routes_is_refused(import_feed, database):
    previous = import_feed(make_feed("a", "b", "c")).content

    with pytest.raises(CatalogueImportError, match="would retire 2 of the 3 current routes"):
        import_feed(make_feed("a"))

    assert read_stored_content(database) == previous


def test_retiring_most_routes_can_be_allowed(import_feed):
    import_feed(make_feed("a", "b", "c"))

    assert set(import_feed(make_feed("a"), allow_mass_retirement=True).routes) == {"a"}


def test_dry_run_reports_the_changes_and_writes_nothing(import_feed):
    previous = import_feed(make_feed("a")).content

    result = import_feed(make_feed("a", "b"), dry_run=True)

    assert result.summary.routes.added == ["b"]
    assert result.content == previous


@pytest.mark.parametrize("statement", ["DELETE FROM stops", "UPDATE catalogue_state"])
def test_import_killed_halfway_leaves_the_previous_catalogue_whole(
    import_feed, import_path, database, tmp_path, statement
):
    previous = import_feed(make_feed("a", "b")).content
    source = make_feed("a").add_route("c", "DEF").write(tmp_path / "new")

    process = subprocess.run([sys.executable, "-c", KILLED_IMPORT_SCRIPT, source, statement])

    assert process.returncode == -signal.SIGKILL
    assert read_stored_content(database) == previous
    assert set(import_path(source).routes) == {"a", "c"}
