import numpy as np
import pyogrio.raw
import pytest
import shapely
from pyproj import Transformer

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from tests.catalogue.sources import (
    Feed,
    make_line,
    make_point,
    write_archive,
    write_geojson,
    write_kml,
)

ROUND_TRIP = [(0, 0), (2000, 0), (0, 0)]
OUTBOUND = make_line([(0, 0), (2000, 0)], name="IDA")
INBOUND = make_line([(2000, 0), (0, 0)], name="VUELTA")
STOPS = [make_point((500, 0), "Juárez"), make_point((1500, 0), "2")]
STOP_NAMES = [["Juárez", "Parada 2"], ["Parada 2", "Juárez"]]
UTM_ZONE_14 = "EPSG:32614"


def write_geopackage_layer(path, layer, features, columns):
    transformer = Transformer.from_crs("EPSG:4326", UTM_ZONE_14, always_xy=True)
    geometries = [shapely.geometry.shape(feature["geometry"]) for feature in features]
    projected = shapely.transform(geometries, transformer.transform, interleaved=False)
    pyogrio.raw.write(
        str(path),
        shapely.to_wkb(projected),
        [np.array(values) for values in columns.values()],
        list(columns),
        layer=layer,
        geometry_type="Unknown",
        crs=UTM_ZONE_14,
        promote_to_multi=True,
    )


def test_kml_file_is_one_route_with_its_stops(import_path, tmp_path):
    path = write_kml(tmp_path / "Ruta 39 Tec.kml", {"Recorrido": [INBOUND, OUTBOUND], "P": STOPS})

    assert import_path(path).list_stop_names("ruta-39-tec") == STOP_NAMES


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Ruta 220 Pedregal", ("ruta-220-pedregal", "220", "Pedregal", "bus")),
        ("R209 OLIVOS", ("r209-olivos", "209", "OLIVOS", "bus")),
        ("Transmetro Nicola\u0301s", ("transmetro-nicolas", "TM", "Nicolás", "transmetro")),
        ("15 de Mayo", ("15-de-mayo", "1DM", "15 de Mayo", "bus")),
        ("Ruta La Unidad", ("ruta-la-unidad", "LU", "La Unidad", "bus")),
    ],
)
def test_file_name_describes_the_route(import_path, tmp_path, title, expected):
    path = write_kml(tmp_path / f"{title}.kml", {"Capa": [OUTBOUND, INBOUND]})

    [route] = import_path(path).routes.values()

    assert (route.id, route.code, route.name, route.mode) == expected


def test_folder_names_give_the_directions(import_path, tmp_path):
    eastbound = make_line([(0, 0), (2000, 0)], name="Línea 1")
    westbound = make_line([(2000, 0), (0, 0)], name="Línea 2")
    path = write_kml(tmp_path / "r.kml", {"Vuelta": [eastbound], "Ida": [westbound], "P": STOPS})

    assert import_path(path).list_stop_names("r") == STOP_NAMES[::-1]


def test_folder_per_route_gives_several_routes(import_path, tmp_path):
    folders = {"Ruta 1": [OUTBOUND, INBOUND], "Ruta 2": [OUTBOUND, INBOUND]}

    assert set(import_path(write_kml(tmp_path / "all.kml", folders)).routes) == {"ruta-1", "ruta-2"}


def test_named_round_trips_in_one_layer_are_several_routes(import_path, tmp_path):
    features = [make_line(ROUND_TRIP, name="Ruta 1"), make_line(ROUND_TRIP, name="Ruta 2")]

    result = import_path(write_geojson(tmp_path / "all.geojson", features))

    assert set(result.routes) == {"ruta-1", "ruta-2"}


def test_file_per_direction_gives_one_route(import_path, tmp_path):
    write_kml(tmp_path / "maps/Ruta 1 - IDA.kml", {"Capa": [OUTBOUND, *STOPS]})
    write_kml(tmp_path / "maps/Ruta 1 - VUELTA.kml", {"Capa": [INBOUND]})

    assert import_path(tmp_path / "maps").list_stop_names("ruta-1") == STOP_NAMES


def test_stops_of_one_file_do_not_attach_to_the_route_of_another(import_path, tmp_path):
    write_kml(tmp_path / "maps/a.kml", {"Capa": [OUTBOUND, INBOUND, *STOPS]})
    write_kml(tmp_path / "maps/b.kml", {"Capa": [OUTBOUND, INBOUND]})

    assert import_path(tmp_path / "maps").list_stop_names("b")[0] == ["Base b", "Terminal b"]


def test_kmz_is_read(import_path, tmp_path):
    write_kml(tmp_path / "export/doc.kml", {"Capa": [OUTBOUND, INBOUND, *STOPS]})

    result = import_path(write_archive(tmp_path / "r.kmz", tmp_path / "export"))

    assert result.list_stop_names("r") == STOP_NAMES


def test_projected_geopackage_is_read_with_configured_attributes(import_path, tmp_path):
    path = tmp_path / "ima.gpkg"
    line_columns = {"ID_servicio": [7], "nombre_ruta": ["Ruta 39 Tec"]}
    stop_columns = {"ID_parada": [1, 2], "NomVial": ["Colón", "Colón"], "Cruce": ["Juárez", "Pino"]}
    write_geopackage_layer(path, "recorridos", [make_line(ROUND_TRIP)], line_columns)
    write_geopackage_layer(path, "paradas", STOPS, stop_columns)
    (tmp_path / "catalogue.toml").write_text(
        '[route_maps]\nroute_id = "id_servicio"\nroute_name = "nombre_ruta"\n'
        'stop_id = "ID_parada"\nstop_name = ["NomVial", "Cruce"]'
    )

    result = import_path(path)

    assert result.list_stop_ids("7") == ["12", "21"]
    assert (result.routes["7"].code, result.stops["1"].name) == ("39", "Colón / Juárez")


def test_connected_parts_of_a_multi_line_are_one_line(import_path, tmp_path):
    parts = [[(1000, 0), (2000, 0)], [(0, 0), (1000, 0)]]
    feature = make_line([], route_id="r")
    feature["geometry"] = {
        "type": "MultiLineString",
        "coordinates": [make_line(part)["geometry"]["coordinates"] for part in parts],
    }

    result = import_path(write_geojson(tmp_path / "r.geojson", [feature, *STOPS]))

    assert result.list_stop_names("r") == STOP_NAMES[:1]


def test_features_that_are_not_lines_or_points_are_reported(import_path, tmp_path):
    ring = make_line([(0, 0), (9, 0), (9, 9), (0, 0)])["geometry"]["coordinates"]
    polygon = {**OUTBOUND, "geometry": {"type": "Polygon", "coordinates": [ring]}}
    features = [polygon, {**OUTBOUND, "geometry": None}, OUTBOUND]

    assert import_path(write_geojson(tmp_path / "r.geojson", features)).summary.skipped == [
        "r.geojson, feature 1: it is neither a line nor a point",
        "r.geojson, feature 2: it has no valid geometry",
    ]


def test_city_directory_adds_the_mapped_routes_that_the_feed_lacks(import_path, tmp_path):
    Feed().add_route("metro", "ABC").write(tmp_path / "gtfs")
    features = [make_line(ROUND_TRIP, route_id=route_id) for route_id in ("metro", "bus")]
    write_geojson(tmp_path / "route_maps.geojson", features)

    result = import_path(tmp_path)

    assert set(result.routes) == {"metro", "bus"}
    assert result.list_stop_ids("metro") == ["ABC"]


def test_mapped_stop_with_the_id_of_another_stop_in_the_feed_is_refused(import_path, tmp_path):
    Feed().add_route("metro", "ABC").write(tmp_path / "gtfs")
    features = [OUTBOUND, make_point((500, 0), "Juárez", stop_id="A")]
    write_geojson(tmp_path / "route_maps.geojson", features)

    with pytest.raises(CatalogueImportError, match="'A' is used for 'Estación A' and 'Juárez'"):
        import_path(tmp_path)


def test_one_stop_id_at_two_positions_is_refused(import_path, tmp_path):
    stops = [make_point((east, 0), "Juárez", stop_id="1") for east in (500, 1500)]

    with pytest.raises(CatalogueImportError, match=r"stop id '1' .* m apart"):
        import_path(write_geojson(tmp_path / "r.geojson", [OUTBOUND, *stops]))


def test_base_map_is_not_read_as_routes(import_path, tmp_path):
    write_geojson(tmp_path / "basemap.geojson", [OUTBOUND])
    write_geojson(tmp_path / "r.geojson", [OUTBOUND])

    assert set(import_path(tmp_path).routes) == {"r"}


def test_swapped_coordinates_are_refused(import_path, tmp_path):
    stop = make_point((0, 0), "Juárez")
    stop["geometry"]["coordinates"] = stop["geometry"]["coordinates"][::-1]

    with pytest.raises(
        CatalogueImportError, match=r"r\.geojson, feature 2: .* appear to be swapped"
    ):
        import_path(write_geojson(tmp_path / "r.geojson", [OUTBOUND, stop]))


def test_configured_route_id_that_the_file_lacks_is_refused(import_path, tmp_path):
    (tmp_path / "catalogue.toml").write_text('[route_maps]\nroute_id = "ID_servicio"')

    with pytest.raises(CatalogueImportError, match=r"'ID_servicio'.*the attributes are name"):
        import_path(write_geojson(tmp_path / "r.geojson", [OUTBOUND]))


@pytest.mark.parametrize("suffix", [".kml", ".geojson", ".gpkg"])
def test_unreadable_map_is_refused(import_path, tmp_path, suffix):
    path = tmp_path / f"r{suffix}"
    path.write_text("not a map")

    with pytest.raises(CatalogueImportError, match=f"r{suffix}: cannot read the map"):
        import_path(path)


def test_stops_without_any_line_are_refused(import_path, tmp_path):
    with pytest.raises(CatalogueImportError, match="no usable route"):
        import_path(write_geojson(tmp_path / "stops.geojson", STOPS))


def test_map_without_features_is_refused(import_path, tmp_path):
    write_kml(tmp_path / "maps/a.kml", {"Capa": [OUTBOUND]})
    write_kml(tmp_path / "maps/link.kml", {})

    with pytest.raises(CatalogueImportError, match=r"link\.kml: .*no lines or points"):
        import_path(tmp_path / "maps")
