from pathlib import Path

import pytest
from typer.testing import CliRunner

from ahi_viene.cli import app
from tests.catalogue.sources import Feed
from tests.support.imports import read_stored_content

SAMPLE_DIRECTORY = Path(__file__).parents[3] / "data/sample"

pytestmark = pytest.mark.usefixtures("database_url")


def run_command(*arguments):
    return CliRunner().invoke(app, [str(argument) for argument in arguments])


@pytest.fixture
def source(tmp_path):
    return Feed().add_route("r", "ABC").write(tmp_path / "feed")


@pytest.fixture
def other_source(tmp_path):
    return Feed().add_route("other", "ABC").write(tmp_path / "other")


def test_import_prints_the_totals(source):
    result = run_command("import-catalogue", source)

    assert result.exit_code == 0
    assert "Routes: 1 (1 added, 0 changed, 0 unchanged), 0 retired" in result.stdout


def test_import_prints_what_it_skipped(source):
    result = run_command("import-catalogue", source)

    assert "Skipped (1):\n  stops.txt: stops or stations that no trip serves: 3\n" in result.stdout


def test_import_prints_progress_apart_from_the_summary(source):
    result = run_command("import-catalogue", source)

    assert "Reading stop_times.txt" in result.stderr
    assert "Reading" not in result.stdout


def test_invalid_source_exits_with_the_cause(source):
    (source / "stops.txt").unlink()

    result = run_command("import-catalogue", source)

    assert result.exit_code == 1
    assert "the feed lacks stops.txt\nThe catalogue was not changed." in result.stderr


def test_dry_run_writes_nothing(source, database):
    result = run_command("import-catalogue", source, "--dry-run")

    assert result.stdout.endswith("Dry run: nothing was written.\n")
    assert read_stored_content(database) is None


def test_dry_run_lists_retirements_and_names_the_flag_that_they_need(source, other_source):
    run_command("import-catalogue", source)

    result = run_command("import-catalogue", other_source, "--dry-run")

    assert "Retired routes, missing from this import (1):\n  r\n" in result.stdout
    assert "--allow-mass-retirement" in result.stdout


def test_flag_allows_retiring_most_routes(source, other_source):
    run_command("import-catalogue", source)

    assert run_command("import-catalogue", other_source, "--allow-mass-retirement").exit_code == 0


def test_export_prints_the_body_of_the_api(source, client, context):
    run_command("import-catalogue", source)
    context.catalogue.refresh()

    result = run_command("export-catalogue")

    assert result.stdout_bytes == client.get("/catalogue").content + b"\n"


def test_export_without_a_catalogue_exits_with_the_cause():
    result = run_command("export-catalogue")

    assert result.exit_code == 1
    assert "the database has no catalogue" in result.stderr


def test_sample_city_imports_without_remarks(import_path):
    result = import_path(SAMPLE_DIRECTORY)

    assert result.content.network.source.is_sample
    assert result.summary.skipped + result.summary.notes == []
