import math
from dataclasses import dataclass

from ahi_viene.geometry import Shape, ShapePoint

# Traffic makes a vehicle run up to this far ahead of or behind its mean speed, in slow waves.
TRAFFIC_DELAY_SECONDS = 8
TRAFFIC_PERIOD_SECONDS = 90


@dataclass(frozen=True)
class SimulatedVehicle:
    """Runs a stretch of a shape again and again. Its position depends only on the time."""

    route_id: str
    direction_id: int
    shape: Shape
    start_m: float
    length_m: float
    speed_mps: float
    phase: float
    """The fraction of the stretch that is behind the vehicle at time zero."""

    def locate(self, seconds: float) -> tuple[int, ShapePoint]:
        """Return the number of completed laps and the position after `seconds`."""
        delay = TRAFFIC_DELAY_SECONDS * math.sin(math.tau * seconds / TRAFFIC_PERIOD_SECONDS)
        travelled_m = self.phase * self.length_m + (seconds + delay) * self.speed_mps
        lap, lap_distance_m = divmod(travelled_m, self.length_m)
        return int(lap), self.shape.get_point_at(self.start_m + lap_distance_m)
