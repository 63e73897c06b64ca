"""Reads route maps into draft routes."""

import re
from collections.abc import Collection
from pathlib import Path

import shapely

from ahi_viene.catalogue.importer.config import RouteMapsConfig
from ahi_viene.catalogue.importer.draft import DEFAULT_AGENCY_ID, DraftDirection, DraftRoute
from ahi_viene.catalogue.importer.lines import Coordinates, get_coordinates
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.route_maps.direction_lines import derive_direction_lines
from ahi_viene.catalogue.importer.route_maps.features import read_map_file
from ahi_viene.catalogue.importer.route_maps.grouping import (
    RouteFeatures,
    group_features,
    remove_direction_words,
)
from ahi_viene.catalogue.importer.route_maps.stop_assignment import MapStop, assign_stops
from ahi_viene.catalogue.importer.route_maps.stops import StopRegistry
from ahi_viene.catalogue.schemas import Stop
from ahi_viene.geometry import METRES_PER_DEGREE
from ahi_viene.models.catalogue import TransportMode

MAX_OWN_STOP_OFFSET_M = 150
"""Limit for a stop that names its route."""
MAX_UNOWNED_STOP_OFFSET_M = 30
"""Limit for a stop that names no route, which must not attach to the next street."""

_NUMBERED_TITLE_PATTERN = re.compile(r"(?:ruta|r)?[\s_-]*(\d+[a-z]?)\b[\s_-]*(.*)", re.IGNORECASE)
_TRANSMETRO_TITLE_PATTERN = re.compile(r"(?:transmetro|tm)\b[\s_-]*(.*)", re.IGNORECASE)


def read_route_maps(
    paths: list[Path], config: RouteMapsConfig, feed_route_ids: Collection[str], log: ImportLog
) -> list[DraftRoute]:
    """Return the routes of the files at `paths`, except those that the GTFS feed describes."""
    routes, unowned_points = group_features([read_map_file(path, log) for path in paths], config)
    if duplicate_count := len(routes.keys() & feed_route_ids):
        log.skipped.append(f"route maps: {duplicate_count} routes that the GTFS feed also has")
    routes = {id_: features for id_, features in routes.items() if id_ not in feed_route_ids}
    points = [point for features in routes.values() for point in features.points]
    registry = StopRegistry(points + unowned_points, config)
    unowned_stops = _StopIndex(registry.list_map_stops(unowned_points, MAX_UNOWNED_STOP_OFFSET_M))

    drafts = []
    for route_id in log.track_progress("Assigning stops", sorted(routes)):
        features = routes[route_id]
        if not features.lines:
            log.skipped.append(f"route {route_id}: {len(features.points)} stops but no line")
            continue
        route = _describe_route(route_id, features, config)
        lines = derive_direction_lines(route_id, features.lines, config.route_name, log)
        own_stops = registry.list_map_stops(features.points, MAX_OWN_STOP_OFFSET_M)
        candidates = {item.stop.id: item for item in [*unowned_stops.find_near(lines), *own_stops]}
        stops_by_line = assign_stops(list(candidates.values()), lines)
        _add_directions(route, lines, stops_by_line, registry, log)
        if count := _count_unserved(own_stops, [route]):
            log.skipped.append(
                f"route {route_id}: {count} stops over {MAX_OWN_STOP_OFFSET_M} m from its line"
            )
        drafts.append(route)
    if count := _count_unserved(unowned_stops.stops, drafts):
        log.skipped.append(f"route maps: {count} stops that name no route and that none passes")
    return drafts


class _StopIndex:
    def __init__(self, stops: list[MapStop]) -> None:
        self.stops = stops
        self._tree = shapely.STRtree(shapely.points(get_coordinates(item.stop for item in stops)))

    def find_near(self, lines: list[Coordinates]) -> list[MapStop]:
        """Return the stops that may be within their limit of `lines`."""
        # Twice the limit covers the shorter degree of longitude up to latitude 60.
        distance = 2 * MAX_UNOWNED_STOP_OFFSET_M / METRES_PER_DEGREE
        indexes = self._tree.query(shapely.MultiLineString(lines), "dwithin", distance)
        return [self.stops[index] for index in sorted(indexes)]


def _describe_route(route_id: str, features: RouteFeatures, config: RouteMapsConfig) -> DraftRoute:
    """Return the route without directions, named by its attributes or else by its title."""

    def get_attribute(name: str) -> str:
        return min(filter(None, (line.get_text(name) for line in features.lines)), default="")

    code, mode = get_attribute(config.route_code), TransportMode.BUS
    name = features.title or remove_direction_words(get_attribute(config.route_name))
    if match := _TRANSMETRO_TITLE_PATTERN.fullmatch(name):
        code, name, mode = code or "TM", match[1], TransportMode.TRANSMETRO
    elif not code and (match := _NUMBERED_TITLE_PATTERN.fullmatch(name)):
        code, name = match[1], match[2] or name
    agency_id = get_attribute(config.agency_id) or DEFAULT_AGENCY_ID
    return DraftRoute(route_id, code, name, mode, agency_id, directions=[])


def _add_directions(
    route: DraftRoute,
    lines: list[Coordinates],
    stops_by_line: list[list[Stop]],
    registry: StopRegistry,
    log: ImportLog,
) -> None:
    if any(len(stops) < 2 for stops in stops_by_line):
        log.notes.append(
            f"route {route.id}: a direction has fewer than two stops; "
            "the ends of its line were added as stops"
        )
    end_names = [f"Base {route.name}", f"Terminal {route.name}"]
    for line, stops in zip(lines, stops_by_line, strict=True):
        if len(stops) < 2:
            start, end = (
                registry.get_terminal(name, *position)
                for name, position in zip(end_names, line[[0, -1]].tolist(), strict=True)
            )
            stops = [start, *(stop for stop in stops if stop not in (start, end)), end]
        route.directions.append(DraftDirection(stops, [line]))
        end_names.reverse()


def _count_unserved(stops: list[MapStop], routes: list[DraftRoute]) -> int:
    served_ids = {
        stop.id for route in routes for direction in route.directions for stop in direction.stops
    }
    return sum(item.stop.id not in served_ids for item in stops)
