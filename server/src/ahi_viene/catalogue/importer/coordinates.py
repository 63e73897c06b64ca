"""Validation of the coordinates in a source."""

# Nothing runs outside these latitudes, and most of the Americas falls outside them when the two
# axes are swapped.
MIN_LATITUDE = -60
MAX_LATITUDE = 80
MAX_LONGITUDE = 180


def is_valid_position(lat: float, lon: float) -> bool:
    is_in_range = MIN_LATITUDE <= lat <= MAX_LATITUDE and -MAX_LONGITUDE <= lon <= MAX_LONGITUDE
    return is_in_range and (lat, lon) != (0, 0)


def describe_invalid_position(lat: float, lon: float) -> str:
    cause = "appear to be swapped" if is_valid_position(lon, lat) else "are not a valid position"
    return f"latitude {lat} and longitude {lon} {cause}"
