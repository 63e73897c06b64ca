"""What the readers produce: routes as the source describes them, before their geometry is built."""

from dataclasses import dataclass, field

from ahi_viene.catalogue.importer.lines import Coordinates
from ahi_viene.catalogue.schemas import Fare, Stop
from ahi_viene.models.catalogue import TransportMode

BRANCH_SEPARATOR = "~"
"""Separates the main route's id from the branch's suffix in the id of a branch route."""
DEFAULT_AGENCY_ID = "default"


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
