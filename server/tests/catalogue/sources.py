"""Writers of small import sources. Points are (east, north) in metres."""

import csv
import json
import zipfile
from dataclasses import dataclass, field
from xml.sax.saxutils import escape

from tests.catalogue_factory import to_lat_lon

STOP_POINTS = {
    "A": (0, 0),
    "B": (1000, 0),
    "C": (2000, 0),
    "D": (3000, 0),
    "E": (1000, 1000),
    "F": (0, 1000),
}


@dataclass
class Feed:
    """A GTFS feed whose stops are named by the letters of STOP_POINTS."""

    tables: dict = field(default_factory=dict)

    def __post_init__(self):
        self.add_row("agency.txt", agency_id="ima", agency_name="Instituto")
        for stop_id, point in STOP_POINTS.items():
            lat, lon = format_position(point)
            name = f"Estación {stop_id}"
            self.add_row("stops.txt", stop_id=stop_id, stop_name=name, stop_lat=lat, stop_lon=lon)

    def add_row(self, file_name, **values):
        self.tables.setdefault(file_name, []).append(values)
        return self

    def add_route(self, route_id, *trip_stop_ids, **columns):
        """Add a route with a trip per argument, such as "ABC", in alternating directions."""
        defaults = {
            "route_short_name": route_id,
            "route_long_name": f"Ruta {route_id}",
            "route_type": 3,
        }
        self.add_row("routes.txt", route_id=route_id, **defaults | columns)
        for index, stop_ids in enumerate(trip_stop_ids):
            self.add_trip(route_id, stop_ids, direction_id=index % 2)
        return self

    def add_trip(self, route_id, stop_ids, **columns):
        trip_id = f"trip-{len(self.tables.get('trips.txt', []))}"
        self.add_row("trips.txt", route_id=route_id, trip_id=trip_id, **columns)
        for index, stop_id in enumerate(stop_ids):
            self.add_row(
                "stop_times.txt", trip_id=trip_id, stop_id=stop_id, stop_sequence=index * 5
            )
        return self

    def add_shape(self, shape_id, points):
        for index, point in enumerate(points):
            lat, lon = format_position(point)
            self.add_row(
                "shapes.txt",
                shape_id=shape_id,
                shape_pt_lat=lat,
                shape_pt_lon=lon,
                shape_pt_sequence=index * 5,
            )
        return self

    def add_fare(self, fare_id, price, currency_type="MXN", **columns):
        return self.add_row(
            "fare_attributes.txt",
            fare_id=fare_id,
            price=price,
            currency_type=currency_type,
            **columns,
        )

    def write(self, directory):
        directory.mkdir(parents=True, exist_ok=True)
        for file_name, rows in self.tables.items():
            column_names = list(dict.fromkeys(name for row in rows for name in row))
            with (directory / file_name).open("w", encoding="utf-8", newline="") as file:
                writer = csv.DictWriter(file, column_names, lineterminator="\n")
                writer.writeheader()
                writer.writerows(rows)
        return directory


def format_position(point):
    return [f"{degrees:.6f}" for degrees in to_lat_lon(*point)]


def write_archive(path, directory, prefix=""):
    with zipfile.ZipFile(path, "w", zipfile.ZIP_DEFLATED) as archive:
        for file_path in directory.iterdir():
            archive.write(file_path, prefix + file_path.name)
    return path


def make_line(points, **properties):
    coordinates = [to_lat_lon(*point)[::-1] for point in points]
    return _make_feature("LineString", coordinates, properties)


def make_point(point, name, **properties):
    return _make_feature("Point", to_lat_lon(*point)[::-1], {"name": name, **properties})


def write_geojson(path, features):
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(json.dumps({"type": "FeatureCollection", "features": features}), "utf-8")
    return path


def write_kml(path, features_by_folder):
    folders = "".join(
        f"<Folder><name>{escape(name)}</name>{''.join(map(_format_placemark, features))}</Folder>"
        for name, features in features_by_folder.items()
    )
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_text(
        '<?xml version="1.0" encoding="UTF-8"?>\n'
        f'<kml xmlns="http://www.opengis.net/kml/2.2"><Document>{folders}</Document></kml>\n',
        "utf-8",
    )
    return path


def _make_feature(geometry_type, coordinates, properties):
    geometry = {"type": geometry_type, "coordinates": coordinates}
    return {"type": "Feature", "properties": properties, "geometry": geometry}


def _format_placemark(feature):
    tag, coordinates = feature["geometry"]["type"], feature["geometry"]["coordinates"]
    positions = [coordinates] if tag == "Point" else coordinates
    text = " ".join(f"{lon},{lat},0" for lon, lat in positions)
    return (
        f"<Placemark><name>{escape(feature['properties']['name'])}</name>"
        f"<{tag}><coordinates>{text}</coordinates></{tag}></Placemark>\n"
    )
