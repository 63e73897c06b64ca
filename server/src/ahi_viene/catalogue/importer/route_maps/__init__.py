"""Reader of route maps: KML, KMZ, GeoJSON and GeoPackage files."""
