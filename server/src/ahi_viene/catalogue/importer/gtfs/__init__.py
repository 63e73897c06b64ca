"""Reader of GTFS Schedule feeds."""
