"""Reads a GTFS feed into a draft."""

import re

from ahi_viene.catalogue.importer.draft import DEFAULT_AGENCY_ID, Draft, DraftRoute
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.gtfs.branches import split_into_branches
from ahi_viene.catalogue.importer.gtfs.fares import assign_fares
from ahi_viene.catalogue.importer.gtfs.patterns import read_patterns
from ahi_viene.catalogue.importer.gtfs.table import FeedPath, Table
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.models.catalogue import TransportMode

REQUIRED_FILE_NAMES = ("agency.txt", "routes.txt", "trips.txt", "stops.txt", "stop_times.txt")

# Basic route types, and the hundreds of the extended ones.
_BUS_ROUTE_TYPES = {3, 11, *range(200, 300), *range(700, 900)}
_RAIL_ROUTE_TYPES = {0, 1, 2, 5, 12, *range(100, 200), *range(300, 700), *range(900, 1000)}
_COLOR_PATTERN = re.compile(r"#?([0-9A-Fa-f]{6})")


def read_feed(root: FeedPath, log: ImportLog) -> Draft:
    if missing_names := [name for name in REQUIRED_FILE_NAMES if not (root / name).exists()]:
        raise CatalogueImportError(f"{root}: the feed lacks {', '.join(missing_names)}")

    agency_names = {
        agency_id or DEFAULT_AGENCY_ID: name
        for name, agency_id in Table(root / "agency.txt", log).read_rows(
            ["agency_name"], ["agency_id"]
        )
    }
    default_agency_id = next(iter(agency_names)) if len(agency_names) == 1 else DEFAULT_AGENCY_ID
    routes = _read_routes(Table(root / "routes.txt", log), default_agency_id, log)
    draft = Draft(
        publisher=_read_publisher(root, log) or ", ".join(sorted(agency_names.values())),
        fares=assign_fares(root, routes, log),
    )
    patterns_by_route_id = read_patterns(root, routes.keys(), log)
    if not patterns_by_route_id:
        raise CatalogueImportError("stop_times.txt: no trip has two or more stops")
    for route_id, route in sorted(routes.items()):
        if patterns := patterns_by_route_id.get(route_id):
            draft.routes += split_into_branches(route, patterns, log)
        else:
            log.skipped.append(f"route {route_id}: it has no trip with two or more stops")
    return draft


def _read_publisher(root: FeedPath, log: ImportLog) -> str:
    table = Table(root / "feed_info.txt", log)
    if not table.exists():
        return ""
    return next((row[0] for row in table.read_rows(["feed_publisher_name"])), "")


def _read_routes(table: Table, default_agency_id: str, log: ImportLog) -> dict[str, DraftRoute]:
    """Return the routes by id, without their directions."""
    routes: dict[str, DraftRoute] = {}
    for route_id, route_type, agency_id, code, name, color in table.read_rows(
        ["route_id", "route_type"],
        ["agency_id", "route_short_name", "route_long_name", "route_color"],
    ):
        color_match = _COLOR_PATTERN.fullmatch(color)
        if color and not color_match:
            log.notes.append(f"route {route_id}: route_color {color!r} is not RRGGBB; ignored")
        route = DraftRoute(
            id=route_id,
            code=" ".join(code.split()),
            name=" ".join(name.split()),
            mode=_get_mode(route_id, table.parse_integer("route_type", route_type), log),
            agency_id=agency_id or default_agency_id,
            color=f"#{color_match[1]}" if color_match else None,
            directions=[],
        )
        table.add_unique(routes, "route_id", route_id, route)
    return routes


def _get_mode(route_id: str, route_type: int, log: ImportLog) -> TransportMode:
    if route_type in _RAIL_ROUTE_TYPES:
        return TransportMode.METRO
    if route_type not in _BUS_ROUTE_TYPES:
        log.notes.append(
            f"route {route_id}: route_type {route_type} is neither bus nor rail; "
            "its mode is bus unless catalogue.toml sets another"
        )
    return TransportMode.BUS
