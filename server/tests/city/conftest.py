"""Tests on the city data directory that CITY_DATA_DIR names. Run them with `npm run test:city`."""

import os
from contextlib import closing
from pathlib import Path

import pytest

from ahi_viene.database import Database
from tests.support.imports import import_source

REPOSITORY_ROOT = Path(__file__).parents[3]


@pytest.fixture(scope="session")
def city_directory():
    """CITY_DATA_DIR, with the same default as `npm run dev`."""
    monterrey_directory = REPOSITORY_ROOT.parent / "shared/data/monterrey"
    default_directory = monterrey_directory if monterrey_directory.exists() else "data/sample"
    return REPOSITORY_ROOT / (os.environ.get("CITY_DATA_DIR") or default_directory)


@pytest.fixture(scope="session")
def import_once(databases):
    """Import a source into an empty database, for a result that several tests share."""

    def import_into_new_database(source):
        with closing(Database(databases.get_migrated_url())) as database:
            return import_source(database, source)

    return import_into_new_database
