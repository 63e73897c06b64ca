"""Runs an import and reads back what it stored."""

from ahi_viene.catalogue.importer.service import import_catalogue
from ahi_viene.catalogue.storage import read_content


class ImportResult:
    def __init__(self, summary, content):
        self.summary = summary
        self.content = content
        self.routes = {route.id: route for route in content.network.routes}
        self.stops = {stop.id: stop for stop in content.network.stops}
        self.fares = {fare.id: fare for fare in content.fares}

    def list_stop_ids(self, route_id):
        """Return each direction's single-letter stop ids, joined: ["ABC", "CBA"]."""
        return ["".join(direction.stop_ids) for direction in self.routes[route_id].directions]

    def list_stop_names(self, route_id):
        return [
            [self.stops[stop_id].name for stop_id in direction.stop_ids]
            for direction in self.routes[route_id].directions
        ]


def read_stored_content(database):
    with database.read() as session:
        return read_content(session)


def import_source(database, source, **options):
    summary = import_catalogue(database, source, **options)
    return ImportResult(summary, read_stored_content(database))
