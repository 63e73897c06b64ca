"""What the readers produce: routes as the source describes them, before their geometry is built."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.lines import Coordinates, get_coordinates, measure_distance_m
from ahi_viene.catalogue.schemas import Fare, Stop
from ahi_viene.models.catalogue import TransportMode

BRANCH_SEPARATOR = "~"
"""Separates the main route's id from the branch's suffix in the id of a branch route."""
DEFAULT_AGENCY_ID = "default"

_MAX_SAME_STOP_DISTANCE_M = 100


@dataclass
class DraftDirection:
    stops: list[Stop]
    """At least two, in travel order."""
    lines: list[Coordinates]
    """Candidate shapes, of which the best fit is used. Without any, the stops are joined."""
    headsign: str = ""


@dataclass
class DraftRoute:
    id: str
    code: str
    name: str
    mode: TransportMode
    agency_id: str
    directions: list[DraftDirection]
    """One or two, indexed by direction id."""
    color: str | None = None
    fare_id: str | None = None


@dataclass
class Draft:
    publisher: str = ""
    routes: list[DraftRoute] = field(default_factory=list)
    fares: list[Fare] = field(default_factory=list)


def index_stops(stops: Iterable[Stop]) -> dict[str, Stop]:
    """Return the first stop of each id. Files that use one id for two positions are refused."""
    stops_by_id: dict[str, Stop] = {}
    for stop in stops:
        first = stops_by_id.setdefault(stop.id, stop)
        if (first.lat, first.lon) == (stop.lat, stop.lon):
            continue
        distance_m = measure_distance_m(*get_coordinates([first, stop]))
        if distance_m > _MAX_SAME_STOP_DISTANCE_M:
            raise CatalogueImportError(
                f"stop id {stop.id!r} is used for {first.name!r} and {stop.name!r}, which are "
                f"{distance_m:.0f} m apart. To identify mapped stops by position instead, "
                'set route_maps.stop_id = "" in catalogue.toml.'
            )
    return stops_by_id
