import secrets

from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.geometry import ShapePoint


class OnShape:
    """The columns of a position projected onto a route. A raw position is never stored."""

    # The public id of the marker. It is random, so that it reveals no user, report or trip.
    vehicle_id: Mapped[str] = mapped_column(default=lambda: secrets.token_hex(6))
    route_id: Mapped[str]
    direction_id: Mapped[int]
    lat: Mapped[float]
    lon: Mapped[float]
    distance_along_m: Mapped[float]
    bearing: Mapped[float]

    def move_to(self, point: ShapePoint) -> None:
        self.lat = point.lat
        self.lon = point.lon
        self.distance_along_m = point.distance_along_m
        self.bearing = point.bearing
