"""Turns the points of the route maps into stops with stable ids."""

from ahi_viene.catalogue.importer.config import RouteMapsConfig
from ahi_viene.catalogue.importer.route_maps.features import Feature
from ahi_viene.catalogue.importer.route_maps.stop_assignment import MapStop
from ahi_viene.catalogue.importer.stop_names import parse_heading, remove_heading
from ahi_viene.catalogue.schemas import Stop

_COORDINATE_DECIMALS = 6
_ID_UNITS_PER_DEGREE = 100_000
"""Points within about a metre of each other get the same id."""


class StopRegistry:
    """Gives the points that share an id or a position one stop, whatever their order."""

    def __init__(self, points: list[Feature], config: RouteMapsConfig) -> None:
        self._config = config
        candidates = sorted(
            {self._describe_point(point) for point in points},
            key=lambda candidate: (-len(candidate[1]), candidate),
        )
        self._stops: dict[str, Stop] = {}
        for stop_id, published_name, lat, lon in candidates:
            if stop_id not in self._stops:
                name = remove_heading(published_name)
                name = f"Parada {name}".strip() if name.isdigit() or not name else name
                self._stops[stop_id] = Stop(id=stop_id, name=name, lat=lat, lon=lon)

    def list_map_stops(self, points: list[Feature], *, is_owned: bool) -> list[MapStop]:
        """Return the distinct stops of `points`, ordered by id."""
        descriptions = sorted(map(self._describe_point, points))
        names_by_id = {stop_id: name for stop_id, name, _, _ in descriptions}
        return [
            MapStop(self._stops[stop_id], parse_heading(name), is_owned)
            for stop_id, name in names_by_id.items()
        ]

    def get_stop_at(self, lat: float, lon: float, default_name: str) -> Stop:
        """Return the stop at this position, creating it if there is none."""
        lat, lon = round(lat, _COORDINATE_DECIMALS), round(lon, _COORDINATE_DECIMALS)
        stop_id = _create_position_id(lat, lon)
        return self._stops.setdefault(
            stop_id, Stop(id=stop_id, name=default_name, lat=lat, lon=lon)
        )

    def _describe_point(self, point: Feature) -> tuple[str, str, float, float]:
        """Return the id, published name, latitude and longitude of `point`."""
        lat, lon = (round(value, _COORDINATE_DECIMALS) for value in point.coordinates[0].tolist())
        stop_id = point.get_text(self._config.stop_id) or _create_position_id(lat, lon)
        name = " / ".join(filter(None, map(point.get_text, self._config.stop_name)))
        return stop_id, name, lat, lon


def _create_position_id(lat: float, lon: float) -> str:
    return f"{round(lat * _ID_UNITS_PER_DEGREE)},{round(lon * _ID_UNITS_PER_DEGREE)}"
