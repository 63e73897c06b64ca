"""Import of GTFS feeds, route maps and catalogue.toml into the catalogue."""
