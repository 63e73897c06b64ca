from datetime import UTC, datetime

import pytest
from typer.testing import CliRunner

from ahi_viene.cli import app
from ahi_viene.settings import Settings
from dev.clock import AdjustableClock


def run_command(*arguments, **settings):
    return CliRunner().invoke(app, list(map(str, arguments)), env=settings)


def test_migrate_can_be_repeated(databases):
    url = databases.create_empty_url()

    results = [run_command("migrate", DATABASE_URL=url) for _ in range(2)]

    assert [result.exit_code for result in results] == [0, 0]


def test_serve_refuses_a_database_that_is_not_migrated(databases):
    result = run_command("serve", "--port", 0, DATABASE_URL=databases.create_empty_url())

    assert result.exit_code == 1
    assert "Run `ahi-viene migrate`" in result.stderr


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://user:secret@localhost/name"),
        ("DATABASE_URL", "secret"),
        ("LOG_LEVEL", "secret"),
        ("TRUSTED_PROXIES", "secret"),
        ("MAX_REQUEST_BYTES", "0"),
    ],
)
def test_an_invalid_setting_is_named_without_its_value(database_url, name, value):
    result = run_command("serve", "--port", 0, **{name: value})

    assert result.exit_code == 1
    assert name in result.stderr
    assert "secret" not in result.stderr


def test_a_file_that_is_not_a_database_is_reported_in_one_line(tmp_path):
    path = tmp_path / "notes.txt"
    path.write_text("These are notes, and not a database.")

    result = run_command("migrate", DATABASE_URL=f"sqlite:///{path}")

    [line] = result.stderr.splitlines()
    assert line.endswith("file is not a database")


@pytest.mark.parametrize("scheme", ["postgres", "postgresql"])
def test_a_postgresql_address_needs_no_driver_name(scheme):
    settings = Settings(database_url=f"{scheme}://user:secret@localhost/name")

    assert settings.database_url == "postgresql+psycopg://user:secret@localhost/name"


def test_a_backup_is_readable_only_by_its_owner(database_url, tmp_path):
    run_command("backup", tmp_path / "backup")

    assert [path.stat().st_mode & 0o777 for path in tmp_path.iterdir()] == [0o600]


def test_a_backup_never_overwrites_a_file(database_url, tmp_path):
    path = tmp_path / "backup"
    path.write_text("earlier backup")

    result = run_command("backup", path)

    assert (result.exit_code, path.read_text()) == (1, "earlier backup")


def test_a_backup_into_a_missing_directory_names_the_file(database_url, tmp_path):
    path = tmp_path / "missing" / "backup"

    assert f"cannot write {path}" in run_command("backup", path).stderr


def test_a_backup_of_an_empty_database_is_refused(databases, tmp_path):
    result = run_command("backup", tmp_path / "backup", DATABASE_URL=databases.create_empty_url())

    assert (result.exit_code, list(tmp_path.iterdir())) == (1, [])


class TestRunMaintenance:
    @pytest.fixture
    def clock(self):
        """A clock in the past of the command, which reads the system's."""
        clock = AdjustableClock(frozen_at=datetime.now(UTC))
        clock.advance(-4 * 3600)
        return clock

    def test_expires_an_overdue_trip(self, rider):
        rider.start_trip()

        result = run_command("run-maintenance")

        assert result.exit_code == 0
        assert rider.get_trip()["state"] == "expired"
