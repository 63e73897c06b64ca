from sqlalchemy.orm import Mapped

from ahi_viene.geometry import ShapePoint


class OnShape:
    """The columns of a position projected onto a route. A raw position is never stored."""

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
