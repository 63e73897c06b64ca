"""Small catalogues for tests. Points are (east, north) in metres from 25.67, -100.32."""

import math

import numpy as np

from ahi_viene.catalogue.importer.build import build_content
from ahi_viene.catalogue.importer.config import CatalogueConfig
from ahi_viene.catalogue.importer.draft import Draft, DraftDirection, DraftRoute
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.schemas import Stop
from ahi_viene.catalogue.storage import write_content
from ahi_viene.geometry import METRES_PER_DEGREE
from ahi_viene.models.catalogue import TransportMode

ORIGIN_LAT = 25.67
ORIGIN_LON = -100.32


def to_lat_lon(east, north):
    return (
        ORIGIN_LAT + north / METRES_PER_DEGREE,
        ORIGIN_LON + east / (METRES_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT))),
    )


def make_route(route_id, directions, mode="bus"):
    """Make a route from one or two lists of points, with a stop at each point."""
    return DraftRoute(
        id=route_id,
        code=route_id,
        name=f"Ruta {route_id}",
        mode=TransportMode(mode),
        agency_id="test",
        directions=[_make_direction(points) for points in directions],
    )


def load_catalogue(database, routes):
    """Replace the catalogue. A CatalogueCache shows it after its next refresh."""
    content = build_content(Draft(routes=routes), CatalogueConfig(), "test", ImportLog())
    with database.write() as session:
        write_content(session, content)


def _make_direction(points):
    positions = [to_lat_lon(*point) for point in points]
    stops = [
        Stop(id=f"{east}_{north}", name=f"Parada {east}, {north}", lat=lat, lon=lon)
        for (east, north), (lat, lon) in zip(points, positions, strict=True)
    ]
    return DraftDirection(stops=stops, lines=[np.array(positions)])
