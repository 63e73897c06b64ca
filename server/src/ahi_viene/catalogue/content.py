"""A complete catalogue, and the revision that identifies it."""

import cmath
import hashlib
from collections.abc import Iterable
from dataclasses import dataclass
from operator import attrgetter

from pydantic_core import to_json

from ahi_viene.catalogue.schemas import Catalogue, CatalogueSource, Fare, Network, Route, Stop

_SECTION_HASH_LENGTH = 12
_HASH_SEPARATOR = "-"
_STOP_BAND_WIDTH_DEGREES = 0.005


@dataclass(frozen=True)
class CatalogueContent:
    revision: str
    """The hash of `network` and the hash of `fares`, so that each can change alone."""
    network: Network
    fares: list[Fare]

    def find_changed_sections(self, since: str) -> tuple[bool, bool]:
        """Return whether the network, and whether the fares, differ from revision `since`."""
        network_hash, _, fares_hash = self.revision.partition(_HASH_SEPARATOR)
        known_network_hash, _, known_fares_hash = since.partition(_HASH_SEPARATOR)
        return network_hash != known_network_hash, fares_hash != known_fares_hash

    def serialise(self, *, has_network: bool = True, has_fares: bool = True) -> bytes:
        """Return the body of GET /catalogue."""
        body = Catalogue(
            revision=self.revision,
            network=self.network if has_network else None,
            fares=self.fares if has_fares else None,
        )
        return body.model_dump_json().encode()


def create_content(
    source: CatalogueSource, stops: Iterable[Stop], routes: Iterable[Route], fares: Iterable[Fare]
) -> CatalogueContent:
    """Order the catalogue canonically and hash it.

    Neighbouring stops and routes share names, coordinates and streets, so a geographic order makes
    the compressed body about 5% smaller than an order by id.
    """
    sorted_stops = sorted(
        stops, key=lambda stop: (stop.lon // _STOP_BAND_WIDTH_DEGREES, stop.lat, stop.id)
    )
    network = Network(
        source=source, stops=sorted_stops, routes=_sort_by_angle(routes, sorted_stops)
    )
    sorted_fares = sorted(fares, key=attrgetter("id"))
    revision = _HASH_SEPARATOR.join(
        hashlib.sha256(to_json(section)).hexdigest()[:_SECTION_HASH_LENGTH]
        for section in (network, sorted_fares)
    )
    return CatalogueContent(revision, network, sorted_fares)


def _sort_by_angle(routes: Iterable[Route], stops: list[Stop]) -> list[Route]:
    """Sort `routes` by the angle of their own centre around the centre of the network."""
    positions = {stop.id: complex(stop.lon, stop.lat) for stop in stops}
    network_center = sum(positions.values()) / len(positions)

    def get_sort_key(route: Route) -> tuple[float, str]:
        stop_ids = [stop_id for direction in route.directions for stop_id in direction.stop_ids]
        route_center = sum(positions[stop_id] for stop_id in stop_ids) / len(stop_ids)
        return round(cmath.phase(route_center - network_center), 2), route.id

    return sorted(routes, key=get_sort_key)
