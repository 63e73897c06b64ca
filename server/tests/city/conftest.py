"""Tests on the city data directory that CITY_DATA_DIR names. Run them with `npm run test:city`."""

from contextlib import closing

import pytest

from ahi_viene.database import Database
from tests.support.imports import import_source


@pytest.fixture(scope="session")
def import_once(databases):
    """Import a source into an empty database, for a result that several tests share."""

    def import_into_new_database(source):
        with closing(Database(databases.get_migrated_url())) as database:
            return import_source(database, source)

    return import_into_new_database
