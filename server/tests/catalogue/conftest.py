import functools
import itertools

import pytest

from tests.support.imports import import_source


@pytest.fixture
def import_path(database):
    return functools.partial(import_source, database)


@pytest.fixture
def import_feed(import_path, tmp_path):
    """Import a Feed from a new city data directory, with `config` as its catalogue.toml."""
    directories = (tmp_path / f"city-{index}" for index in itertools.count())

    def write_and_import(feed, config="", **options):
        directory = next(directories)
        feed.write(directory / "gtfs")
        (directory / "catalogue.toml").write_text(config, "utf-8")
        return import_path(directory, **options)

    return write_and_import
