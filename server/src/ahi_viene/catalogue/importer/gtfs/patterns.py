"""Reads trips, stops and shapes, and reduces each route's trips to their distinct stop patterns."""

import itertools
from collections import Counter, defaultdict
from collections.abc import Collection
from dataclasses import dataclass
from typing import NamedTuple

import numpy as np

from ahi_viene.catalogue.importer.draft import DraftDirection
from ahi_viene.catalogue.importer.gtfs.sequences import order_by_sequence
from ahi_viene.catalogue.importer.gtfs.table import FeedPath, Table
from ahi_viene.catalogue.importer.lines import Coordinates
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.importer.stop_names import remove_heading
from ahi_viene.catalogue.schemas import Stop

_LOCATION_TYPES_WITHOUT_BOARDING = ("2", "3", "4")
_NO_SERVICE = "1"


@dataclass
class Pattern:
    """The trips of a route and direction that visit the same stops."""

    stop_ids: tuple[str, ...]
    direction_id: int | None
    direction: DraftDirection


class _Trip(NamedTuple):
    route_id: str
    direction_id: int | None
    shape_id: str
    headsign: str


def read_patterns(
    root: FeedPath, route_ids: Collection[str], log: ImportLog
) -> dict[str, list[Pattern]]:
    """Return the patterns of each route that has any."""
    stops = _read_stops(Table(root / "stops.txt", log))
    shapes = _read_shapes(Table(root / "shapes.txt", log), log)
    trips = _read_trips(Table(root / "trips.txt", log), route_ids, shapes.keys())
    trip_stop_ids = _read_stop_times(Table(root / "stop_times.txt", log), trips, stops, log)

    grouped_trips = defaultdict(list)
    for trip_id, stop_ids in trip_stop_ids.items():
        trip = trips[trip_id]
        grouped_trips[trip.route_id, trip.direction_id, stop_ids].append(trip)
    if unusable_count := len(trips) - len(trip_stop_ids):
        log.skipped.append(f"trips.txt: trips with fewer than two stops: {unusable_count}")
    if unused_count := len(stops.keys() - itertools.chain(*(key[2] for key in grouped_trips))):
        log.skipped.append(f"stops.txt: stops or stations that no trip serves: {unused_count}")

    patterns = defaultdict(list)
    for (route_id, direction_id, stop_ids), group in grouped_trips.items():
        direction = DraftDirection(
            stops=[stops[stop_id] for stop_id in stop_ids],
            lines=shapes.get(_find_most_common([trip.shape_id for trip in group]), []),
            headsign=_find_most_common([trip.headsign for trip in group]),
        )
        patterns[route_id].append(Pattern(stop_ids, direction_id, direction))
    return patterns


def _find_most_common(values: list[str]) -> str:
    """Return the most frequent non-empty value; of equally frequent ones, the first by name."""
    counts = Counter(sorted(filter(None, values)))
    return counts.most_common(1)[0][0] if counts else ""


def _read_stops(table: Table) -> dict[str, Stop]:
    stops: dict[str, Stop] = {}
    for stop_id, name, lat_value, lon_value, location_type in table.read_rows(
        ["stop_id", "stop_name", "stop_lat", "stop_lon"], ["location_type"]
    ):
        if location_type not in _LOCATION_TYPES_WITHOUT_BOARDING:
            lat, lon = table.parse_position(lat_value, lon_value)
            stop = Stop(id=stop_id, name=remove_heading(name) or stop_id, lat=lat, lon=lon)
            table.add_unique(stops, "stop_id", stop_id, stop)
    return stops


def _read_shapes(table: Table, log: ImportLog) -> dict[str, list[Coordinates]]:
    """Return the versions of each shape that have two or more points."""
    if not table.exists():
        return {}
    rows = defaultdict(list)
    for shape_id, lat, lon, sequence in table.read_rows(
        ["shape_id", "shape_pt_lat", "shape_pt_lon", "shape_pt_sequence"]
    ):
        rows[shape_id].append(
            (table.parse_integer("shape_pt_sequence", sequence), table.parse_position(lat, lon))
        )
    shapes = {}
    for shape_id, shape_rows in rows.items():
        versions = order_by_sequence(shape_rows, f"shapes.txt: shape {shape_id}", log)
        shapes[shape_id] = [np.array(points) for points in versions if len(points) > 1]
    return shapes


def _read_trips(
    table: Table, route_ids: Collection[str], shape_ids: Collection[str]
) -> dict[str, _Trip]:
    trips: dict[str, _Trip] = {}
    for trip_id, route_id, direction, shape_id, headsign in table.read_rows(
        ["trip_id", "route_id"], ["direction_id", "shape_id", "trip_headsign"]
    ):
        if route_id not in route_ids:
            raise table.create_error(f"route_id {route_id!r} is not in routes.txt")
        if shape_id and shape_id not in shape_ids:
            raise table.create_error(f"shape_id {shape_id!r} is not in shapes.txt")
        direction_id = table.parse_integer("direction_id", direction) if direction else None
        if direction_id not in (0, 1, None):
            raise table.create_error(f"direction_id {direction!r} is not 0, 1 or empty")
        trip = _Trip(route_id, direction_id, shape_id, remove_heading(headsign))
        table.add_unique(trips, "trip_id", trip_id, trip)
    return trips


def _read_stop_times(
    table: Table, trips: dict[str, _Trip], stops: dict[str, Stop], log: ImportLog
) -> dict[str, tuple[str, ...]]:
    """Return the ordered stop ids of each trip that serves two or more stops."""
    rows = defaultdict(list)
    for trip_id, sequence, stop_id, pickup, drop_off, zone_id, group_id in table.read_rows(
        ["trip_id", "stop_sequence"],
        ["stop_id", "pickup_type", "drop_off_type", "location_id", "location_group_id"],
    ):
        if trip_id not in trips:
            raise table.create_error(f"trip_id {trip_id!r} is not in trips.txt")
        # On-demand zones and points that the vehicle only passes are not stops for a rider.
        if zone_id or group_id or pickup == drop_off == _NO_SERVICE:
            continue
        if stop_id not in stops:
            raise table.create_error(f"stop_id {stop_id!r} is not in stops.txt")
        rows[trip_id].append((table.parse_integer("stop_sequence", sequence), stops[stop_id].id))

    trip_stop_ids = {}
    for trip_id, trip_rows in rows.items():
        versions = order_by_sequence(trip_rows, f"stop_times.txt: trip {trip_id}", log)
        longest_version = max(versions, key=len)
        stop_ids = tuple(stop_id for stop_id, _ in itertools.groupby(longest_version))
        if len(stop_ids) > 1:
            trip_stop_ids[trip_id] = stop_ids
    return trip_stop_ids
