"""The observations of every route at one instant, and the responses made from them on demand."""

from dataclasses import dataclass, field
from datetime import UTC, datetime

from ahi_viene import rules
from ahi_viene.activity.observations import Observation
from ahi_viene.activity.schemas import (
    FeedReport,
    LatestActivity,
    RouteActivity,
    RouteLatestObservation,
)
from ahi_viene.activity.vehicles import describe_vehicle, group_by_vehicle
from ahi_viene.catalogue.cache import ActiveRoute

NEVER = datetime.max.replace(tzinfo=UTC)


@dataclass(frozen=True, slots=True)
class CachedResponse:
    body: bytes
    expires_at: datetime
    """When the first observation in `body` expires."""
    marker_ids: dict[str, str] = field(default_factory=dict)
    """The id of the marker that shows each observation, by the observation's `vehicle_id`."""


class RouteSnapshot:
    def __init__(self, observations: list[Observation]) -> None:
        self._observations = observations
        self._response: CachedResponse | None = None

    def list_live_observations(self, now: datetime) -> list[Observation]:
        return [each for each in self._observations if now < each.expires_at]

    def get_response(self, route: ActiveRoute, now: datetime) -> CachedResponse:
        if self._response is None or now >= self._response.expires_at:
            self._response = _create_route_response(route, self.list_live_observations(now), now)
        return self._response


class CitySnapshot:
    def __init__(self, routes: dict[str, RouteSnapshot], loaded_at: datetime) -> None:
        self.routes = routes
        self.loaded_at = loaded_at
        self._latest_response: CachedResponse | None = None

    def get_route_response(self, route: ActiveRoute, now: datetime) -> CachedResponse:
        snapshot = self.routes.get(route.id) or RouteSnapshot([])
        return snapshot.get_response(route, now)

    def get_latest_response(self, now: datetime) -> CachedResponse:
        if self._latest_response is None or now >= self._latest_response.expires_at:
            self._latest_response = _create_latest_response(self.routes, now)
        return self._latest_response


def _create_route_response(
    route: ActiveRoute, observations: list[Observation], now: datetime
) -> CachedResponse:
    groups = group_by_vehicle(observations, rules.TYPICAL_SPEED_MPS[route.mode])
    vehicles = [describe_vehicle(group) for group in groups]
    activity = RouteActivity(
        server_time=now,
        vehicles=sorted(vehicles, key=lambda each: (each.direction_id, each.distance_along_m)),
        reports=[_describe_report(each) for each in observations if not each.is_trip],
    )
    return CachedResponse(
        body=activity.model_dump_json().encode(),
        expires_at=min((each.expires_at for each in observations), default=NEVER),
        marker_ids={
            observation.vehicle_id: vehicle.id
            for group, vehicle in zip(groups, vehicles, strict=True)
            for observation in group
        },
    )


def _describe_report(report: Observation) -> FeedReport:
    return FeedReport(
        type=report.type,
        direction_id=report.direction_id,
        distance_along_m=round(report.distance_along_m),
        crowding=report.crowding,
        created_at=report.created_at,
    )


def _create_latest_response(routes: dict[str, RouteSnapshot], now: datetime) -> CachedResponse:
    latest = [
        max(observations, key=lambda each: each.observed_at)
        for route in routes.values()
        if (observations := route.list_live_observations(now))
    ]
    activity = LatestActivity(
        server_time=now,
        routes=[
            RouteLatestObservation(route_id=each.route_id, observed_at=each.observed_at)
            for each in latest
        ],
    )
    return CachedResponse(
        body=activity.model_dump_json().encode(),
        expires_at=min((each.expires_at for each in latest), default=NEVER),
    )
