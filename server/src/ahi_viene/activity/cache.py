"""Keeps polls away from the database.

All routes are loaded together, at most once every `MAX_AGE`: with a cache per route nearly every
poll would miss. A write that must show at once reloads its own route.
"""

import threading
from datetime import timedelta

import anyio
from fastapi.concurrency import run_in_threadpool

from ahi_viene.activity.observations import load_observations
from ahi_viene.activity.snapshot import CitySnapshot, RouteSnapshot
from ahi_viene.catalogue.cache import CatalogueCache
from ahi_viene.clock import Clock
from ahi_viene.database import Database

MAX_AGE = timedelta(seconds=1.5)


class ActivityCache:
    """The synchronous methods may read the database: call them outside a transaction."""

    def __init__(self, database: Database, catalogue: CatalogueCache, clock: Clock) -> None:
        self._database = database
        self._catalogue = catalogue
        self._clock = clock
        self._snapshot: CitySnapshot | None = None
        # Loads run one at a time, so that an older read never replaces a newer one.
        self._load_lock = threading.Lock()
        # Polls wait for a load here, without each holding a thread.
        self._poll_lock = anyio.Lock(fast_acquire=True)

    async def get_snapshot(self) -> CitySnapshot:
        if snapshot := self._find_fresh_snapshot():
            return snapshot
        async with self._poll_lock:
            return self._find_fresh_snapshot() or await run_in_threadpool(self._load_snapshot)

    def get_marker_id(self, route_id: str, vehicle_id: str) -> str:
        """Return the id of the marker that shows the observation with `vehicle_id`."""
        route = self._catalogue.find_route(route_id)
        if route is None:
            return vehicle_id
        snapshot = self._find_fresh_snapshot() or self._load_snapshot()
        response = snapshot.get_route_response(route, self._clock.now())
        return response.marker_ids.get(vehicle_id, vehicle_id)

    def reload_route(self, route_id: str) -> None:
        """Make this process's next response for one route show what has been committed."""
        with self._load_lock:
            if snapshot := self._find_fresh_snapshot():
                with self._database.read() as session:
                    observations = load_observations(session, self._clock.now(), route_id)
                routes = {**snapshot.routes, route_id: RouteSnapshot(observations[route_id])}
                self._snapshot = CitySnapshot(routes, snapshot.loaded_at)

    def invalidate(self) -> None:
        """Make this process's next response for any route show what has been committed."""
        with self._load_lock:
            self._snapshot = None

    def _find_fresh_snapshot(self) -> CitySnapshot | None:
        snapshot = self._snapshot
        if snapshot and abs(self._clock.now() - snapshot.loaded_at) < MAX_AGE:
            return snapshot
        return None

    def _load_snapshot(self) -> CitySnapshot:
        with self._load_lock:
            if snapshot := self._find_fresh_snapshot():
                return snapshot
            with self._database.read() as session:
                observations = load_observations(session, self._clock.now())
            routes = {route_id: RouteSnapshot(each) for route_id, each in observations.items()}
            # The age counts from the end of the load, or a slow load would be stale on arrival.
            self._snapshot = CitySnapshot(routes, loaded_at=self._clock.now())
            return self._snapshot
