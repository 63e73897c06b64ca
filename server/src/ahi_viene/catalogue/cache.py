"""The catalogue in memory, so that requests read neither its tables nor its polylines."""

import gzip
from collections.abc import Collection
from functools import cached_property

from ahi_viene.catalogue.content import CatalogueContent
from ahi_viene.catalogue.schemas import Route
from ahi_viene.catalogue.storage import read_content, read_revision
from ahi_viene.database import Database
from ahi_viene.errors import ApiError
from ahi_viene.geometry import Shape


class ActiveRoute:
    """A route that is not retired."""

    def __init__(self, route: Route) -> None:
        self.id = route.id
        self.mode = route.mode
        self._directions = route.directions

    @cached_property
    def shapes(self) -> dict[int, Shape]:
        """The shape of each direction, by direction id."""
        return {
            direction.direction_id: Shape.from_polyline(direction.polyline)
            for direction in self._directions
        }


class _Snapshot:
    """One revision. It is replaced whole, so a request never mixes two revisions."""

    def __init__(self, content: CatalogueContent | None) -> None:
        self.content = content
        routes = content.network.routes if content else []
        self.routes = {route.id: ActiveRoute(route) for route in routes}
        self.bodies: dict[tuple[bool, bool, bool], bytes] = {}


class CatalogueCache:
    def __init__(self, database: Database) -> None:
        self._database = database
        self._stored_revision: str | None = None
        self._snapshot = _Snapshot(None)

    def refresh(self) -> bool:
        """Load the catalogue if its revision has changed, and return whether it had.

        This opens a transaction, so call it outside any other.
        """
        with self._database.read() as session:
            revision = read_revision(session)
            if revision == self._stored_revision:
                return False
            self._snapshot = _Snapshot(read_content(session))
        self._stored_revision = revision
        return True

    def find_route(self, route_id: str) -> ActiveRoute | None:
        return self._snapshot.routes.get(route_id)

    def get_route(self, route_id: str) -> ActiveRoute:
        route = self.find_route(route_id)
        if route is None:
            raise ApiError(404, "route_not_found", "routeId names no route in service.")
        return route

    def list_routes(self) -> Collection[ActiveRoute]:
        return self._snapshot.routes.values()

    def get_body(self, since: str, *, is_compressed: bool) -> bytes:
        """Return the body of GET /catalogue. Each variant is built once per revision."""
        snapshot = self._snapshot
        if snapshot.content is None:
            # An empty catalogue would replace the snapshot that the app ships with.
            raise ApiError(404, "catalogue_not_found", "No catalogue has been imported.")
        has_network, has_fares = snapshot.content.find_changed_sections(since)
        key = (has_network, has_fares, is_compressed)
        if key not in snapshot.bodies:
            body = snapshot.content.serialise(has_network=has_network, has_fares=has_fares)
            snapshot.bodies[key] = gzip.compress(body, mtime=0) if is_compressed else body
        return snapshot.bodies[key]
