"""Reads route maps into draft routes."""

import re
from collections.abc import Collection
from pathlib import Path

import shapely

from ahi_viene.catalogue.importer.config import RouteMapsConfig
from ahi_viene.catalogue.importer.draft import DEFAULT_AGENCY_ID, DraftDirection, DraftRoute
from ahi_viene.catalogue.importer.lines import Coordinates, get_coordinates, measure_distance_m
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.route_maps.direction_lines import derive_direction_lines
from ahi_viene.catalogue.importer.route_maps.features import read_map_file
from ahi_viene.catalogue.importer.route_maps.grouping import (
    RouteFeatures,
    group_features,
    remove_direction_words,
)
from ahi_viene.catalogue.importer.route_maps.stop_assignment import (
    MAX_OWN_STOP_OFFSET_M,
    MAX_UNOWNED_STOP_OFFSET_M,
    MapStop,
    assign_stops,
)
from ahi_viene.catalogue.importer.route_maps.stops import StopRegistry
from ahi_viene.catalogue.schemas import Stop
from ahi_viene.geometry import METRES_PER_DEGREE
from ahi_viene.models.catalogue import TransportMode

_MAX_TERMINAL_DISTANCE_M = 300
_NUMBERED_TITLE_PATTERN = re.compile(
    r"(?:ruta|r)?[\s_-]*(\d+[a-z]?)\b(?! de )[\s_-]*(.*)", re.IGNORECASE
)
_TRANSMETRO_TITLE_PATTERN = re.compile(r"(?:transmetro|tm)\b[\s_-]*(.*)", re.IGNORECASE)


def read_route_maps(
    paths: list[Path], config: RouteMapsConfig, feed_route_ids: Collection[str], log: ImportLog
) -> list[DraftRoute]:
    """Return the routes of the files at `paths`, except those that the GTFS feed describes."""
    routes, unowned_points = group_features([read_map_file(path, log) for path in paths], config)
    if duplicate_count := len(routes.keys() & feed_route_ids):
        log.skipped.append(f"route maps: routes that the GTFS feed also has: {duplicate_count}")
    routes = {id_: features for id_, features in routes.items() if id_ not in feed_route_ids}
    points = [point for features in routes.values() for point in features.points]
    registry = StopRegistry(points + unowned_points, config)
    unowned_stops = _StopIndex(registry.list_map_stops(unowned_points, is_owned=False))

    drafts = []
    for route_id in log.track_progress("Assigning stops", sorted(routes)):
        features = routes[route_id]
        if not features.lines:
            log.skipped.append(f"route {route_id}: stops name it, but no line does")
            continue
        route = _describe_route(route_id, features, config)
        lines = derive_direction_lines(route_id, features.lines, config.route_name, log)
        own_stops = registry.list_map_stops(features.points, is_owned=True)
        candidates = {item.stop.id: item for item in [*unowned_stops.find_near(lines), *own_stops]}
        stops_by_line = assign_stops(list(candidates.values()), lines)
        if any(len(stops) < 2 for stops in stops_by_line):
            log.notes.append(
                f"route {route_id}: a direction has fewer than two stops, so terminals were added"
            )
            stops_by_line = _add_terminals(route.name, lines, stops_by_line, registry)
        route.directions = [
            DraftDirection(stops, [line]) for line, stops in zip(lines, stops_by_line, strict=True)
        ]
        if count := _count_unserved(own_stops, [route]):
            log.skipped.append(
                f"route {route_id}: stops over {MAX_OWN_STOP_OFFSET_M} m from its line: {count}"
            )
        drafts.append(route)
    if count := _count_unserved(unowned_stops.stops, drafts):
        log.skipped.append(f"route maps: stops that name no route and that none passes: {count}")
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
    elif not code:
        name = name.removeprefix("Ruta ")
    agency_id = get_attribute(config.agency_id) or DEFAULT_AGENCY_ID
    return DraftRoute(route_id, code, name, mode, agency_id, directions=[])


def _add_terminals(
    route_name: str,
    lines: list[Coordinates],
    stops_by_line: list[list[Stop]],
    registry: StopRegistry,
) -> list[list[Stop]]:
    """Start and end each line with the route's stop near that end, or else with a new stop."""
    route_stops = [stop for stops in stops_by_line for stop in stops]

    def get_terminal(position: Coordinates, name: str, candidates: list[Stop]) -> Stop:
        distances_m = [measure_distance_m(position, point) for point in get_coordinates(candidates)]
        if candidates and min(distances_m) <= _MAX_TERMINAL_DISTANCE_M:
            return candidates[distances_m.index(min(distances_m))]
        lat, lon = position.tolist()
        route_stops.append(registry.get_stop_at(lat, lon, default_name=name))
        return route_stops[-1]

    names = [f"Base {route_name}", f"Terminal {route_name}"]
    completed = []
    for index, (line, stops) in enumerate(zip(lines, stops_by_line, strict=True)):
        start = get_terminal(line[0], names[index], route_stops)
        end = get_terminal(line[-1], names[1 - index], [s for s in route_stops if s != start])
        completed.append([start, *(stop for stop in stops if stop not in (start, end)), end])
    return completed


def _count_unserved(stops: list[MapStop], routes: list[DraftRoute]) -> int:
    served_ids = {
        stop.id for route in routes for direction in route.directions for stop in direction.stops
    }
    return sum(item.stop.id not in served_ids for item in stops)
