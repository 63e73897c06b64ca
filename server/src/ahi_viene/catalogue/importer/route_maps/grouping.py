"""Decides which route each line and point of a map file belongs to."""

import re
import unicodedata
from collections import defaultdict
from dataclasses import dataclass, field

from ahi_viene.catalogue.importer.config import CONFIG_FILE_NAME, RouteMapsConfig
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.lines import is_round_trip
from ahi_viene.catalogue.importer.route_maps.direction_lines import (
    DIRECTION_WORD_PATTERN,
    find_direction_label,
)
from ahi_viene.catalogue.importer.route_maps.features import Feature, MapFile

_MAX_UNNAMED_LINE_COUNT = 3
_KML_SUFFIXES = (".kml", ".kmz")


@dataclass
class RouteFeatures:
    title: str = ""
    """The name of the route's file, layer or lines, when the lines carry no route id."""
    lines: list[Feature] = field(default_factory=list)
    points: list[Feature] = field(default_factory=list)


def group_features(
    map_files: list[MapFile], config: RouteMapsConfig
) -> tuple[dict[str, RouteFeatures], list[Feature]]:
    """Return the features of each route by its id, and the points that belong to no route."""
    routes: dict[str, RouteFeatures] = defaultdict(RouteFeatures)
    unowned_points = []
    for map_file in map_files:
        lines_without_id = []
        for line in map_file.lines:
            if route_id := line.get_text(config.route_id):
                routes[route_id].lines.append(line)
            else:
                lines_without_id.append(line)
        _check_route_id_attribute(map_file, lines_without_id, config)

        titled_route_ids = set()
        route_ids_by_layer = defaultdict(set)
        for title, lines in _group_by_title(map_file.path.stem, lines_without_id, config).items():
            route_id = _create_slug(title)
            routes[route_id].title = title
            routes[route_id].lines += lines
            titled_route_ids.add(route_id)
            route_ids_by_layer[lines[0].layer_name].add(route_id)

        for point in map_file.points:
            # A point without a route id belongs to the only route of its layer or file, if any.
            owner_ids = route_ids_by_layer[point.layer_name] or titled_route_ids
            if route_id := point.get_text(config.route_id):
                routes[route_id].points.append(point)
            elif len(owner_ids) == 1:
                routes[min(owner_ids)].points.append(point)
            else:
                unowned_points.append(point)
    return routes, unowned_points


def _check_route_id_attribute(
    map_file: MapFile, lines_without_id: list[Feature], config: RouteMapsConfig
) -> None:
    """Refuse a line without the configured route id. A KML file rarely has attributes at all."""
    is_required = "route_id" in config.model_fields_set
    if lines_without_id and is_required and map_file.path.suffix.lower() not in _KML_SUFFIXES:
        line = lines_without_id[0]
        raise CatalogueImportError(
            f"{line.location}: no value for {config.route_id!r}, the route_maps.route_id of "
            f"{CONFIG_FILE_NAME}; the attributes are {', '.join(line.attributes) or 'none'}"
        )


def _group_by_title(
    file_title: str, lines: list[Feature], config: RouteMapsConfig
) -> dict[str, list[Feature]]:
    """Group `lines` into routes: the whole file if plausible, else each layer, else each name."""
    lines_by_layer = defaultdict(list)
    for line in lines:
        lines_by_layer[line.layer_name].append(line)

    groups = defaultdict(list)
    is_file_one_route = _is_one_route(lines, config)
    for layer_name, layer_lines in lines_by_layer.items():
        is_layer_one_route = _is_one_route(layer_lines, config)
        for line in layer_lines:
            if is_file_one_route:
                title = file_title
            else:
                title = layer_name if is_layer_one_route else line.get_text(config.route_name)
            groups[remove_direction_words(title) or file_title].append(line)
    return groups


def remove_direction_words(title: str) -> str:
    without_words = DIRECTION_WORD_PATTERN.sub("", unicodedata.normalize("NFC", title))
    return " ".join(without_words.replace("()", "").split()).strip(" -_")


def _is_one_route(lines: list[Feature], config: RouteMapsConfig) -> bool:
    labels = [find_direction_label(line, config.route_name) for line in lines]
    if labels.count(None) < len(labels):
        return min(labels.count(0), labels.count(1)) <= 1
    round_trip_count = sum(is_round_trip(line.coordinates) for line in lines)
    return len(lines) <= _MAX_UNNAMED_LINE_COUNT and round_trip_count <= 1


def _create_slug(title: str) -> str:
    unaccented = re.sub("[\u0300-\u036f]", "", unicodedata.normalize("NFD", title))
    return "-".join(re.findall(r"[^\W_]+", unaccented.lower()))
