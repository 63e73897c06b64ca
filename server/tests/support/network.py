"""The routes of the `routes` fixture."""

from tests.catalogue_factory import make_route

ROUTES = [
    make_route("straight", [[(0, 0), (2000, 0)], [(2000, 10), (0, 10)]]),
    make_route("long", [[(0, 0), (20000, 0)], [(20000, 10), (0, 10)]]),
    # The two directions use streets 400 m apart.
    make_route("split", [[(0, 0), (2000, 0)], [(2000, 400), (0, 400)]]),
    # One direction, which returns along the street that it left by.
    make_route("spur", [[(0, 0), (2000, 0), (2000, 10), (0, 10), (0, 1000)]]),
]
