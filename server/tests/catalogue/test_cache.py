import pytest

from ahi_viene.catalogue.cache import CatalogueCache
from ahi_viene.errors import ApiError
from tests.catalogue_factory import load_catalogue, make_route

OUTBOUND = [(0, 0), (2000, 0)]


@pytest.fixture
def cache(database):
    load_catalogue(database, [make_route("r", [OUTBOUND, [(500, 0), (0, 0)]], mode="metro")])
    cache = CatalogueCache(database)
    cache.refresh()
    return cache


def test_route_has_its_mode_and_the_shape_of_each_direction(cache):
    route = cache.get_route("r")

    lengths_m = {direction_id: shape.length_m for direction_id, shape in route.shapes.items()}
    assert route.mode == "metro"
    assert lengths_m == pytest.approx({0: 2000, 1: 500}, abs=1)


def test_refresh_reloads_nothing_while_the_revision_is_unchanged(cache):
    route = cache.get_route("r")

    assert not cache.refresh()
    assert cache.get_route("r") is route


def test_refresh_loads_a_new_import(cache, database):
    load_catalogue(database, [make_route("new", [OUTBOUND])])

    assert cache.refresh()
    assert [route.id for route in cache.list_routes()] == ["new"]


def test_unknown_route_is_not_found(cache):
    with pytest.raises(ApiError) as raised:
        cache.get_route("unknown")

    assert (raised.value.status_code, raised.value.body.code) == (404, "route_not_found")
