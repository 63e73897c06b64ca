import pytest

from ahi_viene.activity import cache
from tests.support.network import ROUTES
from tests.support.riders import get_vehicles


@pytest.fixture
def count_loads(client, routes, clock, monkeypatch):
    """Poll every route, with loads that each take `load_seconds`, and count the loads."""
    load_observations = cache.load_observations

    def poll_routes(load_seconds):
        load_count = 0

        def load_slowly(*arguments):
            nonlocal load_count
            load_count += 1
            clock.advance(load_seconds)
            return load_observations(*arguments)

        monkeypatch.setattr(cache, "load_observations", load_slowly)
        for route in ROUTES:
            get_vehicles(client, route.id)
        return load_count

    return poll_routes


def test_polls_of_all_routes_share_one_load(count_loads):
    assert count_loads(load_seconds=0) == 1


def test_a_load_slower_than_the_maximum_age_is_not_repeated_for_each_poll(count_loads):
    assert count_loads(load_seconds=5) == 1
