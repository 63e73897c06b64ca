from tests.catalogue_factory import load_catalogue, make_route
from tests.support.riders import get_error


def list_route_ids(rider):
    return [each["routeId"] for each in rider.request("GET", "/favourites").json()["routes"]]


def replace_catalogue(context, route_id):
    load_catalogue(context.database, [make_route(route_id, [[(0, 0), (500, 0)]])])
    context.catalogue.refresh()


def test_favourites_are_listed_oldest_first(rider, clock):
    rider.request("PUT", "/favourites/straight")
    clock.advance(1)
    rider.request("PUT", "/favourites/long")

    assert list_route_ids(rider) == ["straight", "long"]


def test_saving_twice_keeps_one_favourite(rider):
    statuses = [rider.request("PUT", "/favourites/long").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_route_ids(rider) == ["long"]


def test_removing_twice_succeeds(rider):
    rider.request("PUT", "/favourites/long")

    statuses = [rider.request("DELETE", "/favourites/long").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list_route_ids(rider) == []


def test_favourites_belong_to_one_rider(rider, other_rider):
    rider.request("PUT", "/favourites/long")
    other_rider.request("DELETE", "/favourites/long")

    assert (list_route_ids(rider), list_route_ids(other_rider)) == (["long"], [])


def test_an_unknown_route_cannot_be_saved(rider):
    assert get_error(rider.request("PUT", "/favourites/unknown")) == (404, "route_not_found")


def test_a_retired_route_stays_in_the_list(rider, context):
    rider.request("PUT", "/favourites/long")

    replace_catalogue(context, "new")

    assert list_route_ids(rider) == ["long"]


def test_a_route_id_may_contain_a_slash_and_a_space(rider, context):
    replace_catalogue(context, "Ruta 1/A")

    rider.request("PUT", "/favourites/Ruta%201%2FA")

    assert list_route_ids(rider) == ["Ruta 1/A"]
