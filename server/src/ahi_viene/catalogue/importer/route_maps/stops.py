"""Turns the points of the route maps into stops with stable ids."""

from typing import NamedTuple

from ahi_viene.catalogue.importer.config import RouteMapsConfig
from ahi_viene.catalogue.importer.draft import index_stops
from ahi_viene.catalogue.importer.route_maps.features import Feature
from ahi_viene.catalogue.importer.route_maps.stop_assignment import MapStop
from ahi_viene.catalogue.importer.stop_names import parse_heading, remove_heading
from ahi_viene.catalogue.schemas import Stop

_COORDINATE_DECIMALS = 5
"""About a metre. Points at the same rounded position are one stop."""


class _PublishedStop(NamedTuple):
    id: str
    name: str
    lat: float
    lon: float


class StopRegistry:
    """Gives the points that share an id or a position one stop, whatever their order."""

    def __init__(self, points: list[Feature], config: RouteMapsConfig) -> None:
        self._published = {point: _describe_point(point, config) for point in points}
        longest_name_first = sorted(
            set(self._published.values()), key=lambda stop: (-len(stop.name), stop)
        )
        self._stops = index_stops(
            Stop(id=stop.id, name=_format_name(stop.name), lat=stop.lat, lon=stop.lon)
            for stop in longest_name_first
        )

    def list_map_stops(self, points: list[Feature], *, is_owned: bool) -> list[MapStop]:
        """Return the distinct stops of `points`, ordered by id."""
        published = sorted(self._published[point] for point in points)
        names_by_id = {stop.id: stop.name for stop in published}
        return [
            MapStop(self._stops[stop_id], parse_heading(name), is_owned)
            for stop_id, name in names_by_id.items()
        ]

    def get_stop_at(self, lat: float, lon: float, default_name: str) -> Stop:
        """Return the stop at this position, creating it if there is none."""
        stop_id, lat, lon = _identify_position(lat, lon)
        stop = Stop(id=stop_id, name=default_name, lat=lat, lon=lon)
        return self._stops.setdefault(stop_id, stop)


def _describe_point(point: Feature, config: RouteMapsConfig) -> _PublishedStop:
    position_id, lat, lon = _identify_position(*point.coordinates[0].tolist())
    name = " / ".join(filter(None, map(point.get_text, config.stop_name)))
    return _PublishedStop(point.get_text(config.stop_id) or position_id, name, lat, lon)


def _identify_position(lat: float, lon: float) -> tuple[str, float, float]:
    """Return the id of a position, and its rounded latitude and longitude."""
    lat, lon = round(lat, _COORDINATE_DECIMALS), round(lon, _COORDINATE_DECIMALS)
    return f"{lat},{lon}", lat, lon


def _format_name(published_name: str) -> str:
    name = remove_heading(published_name)
    return f"Parada {name}".strip() if name.isdigit() or not name else name
