"""Chooses the simulated vehicles and keeps their riders acting."""

import asyncio
import random
import time
from collections.abc import Iterator
from typing import Any

import httpx2

from ahi_viene import rules
from ahi_viene.catalogue.schemas import Catalogue, Route
from ahi_viene.geometry import Shape
from dev.simulator.rider import SimulatedRider
from dev.simulator.vehicle import SimulatedVehicle

# The dev app's default location, downtown.
CENTRE = (25.6745, -100.3163)
CENTRE_RADIUS_M = 800
# Vehicles of a central route run from this long before the centre to this long after it.
APPROACH_SECONDS = 840
DEPARTURE_SECONDS = 180
# The riders of one direction of a central route, evenly spaced: aboard, or reporting from a stop.
CENTRAL_RIDERS_ABOARD = (True, False, True)
OUTER_ROUTE_SHARE = 0.7


async def run_simulator(app: Any) -> None:
    riders = await create_riders(app)
    started_at = time.monotonic()
    # The first round runs at full speed to fill the map; later ones spread over the interval.
    for rider in riders:
        await rider.act(time.monotonic() - started_at)
    while riders:
        round_start = time.monotonic()
        for index, rider in enumerate(riders, start=1):
            due_at = round_start + rules.POSITION_INTERVAL_SECONDS * index / len(riders)
            await asyncio.sleep(due_at - time.monotonic())
            await rider.act(time.monotonic() - started_at)


async def create_riders(app: Any) -> list[SimulatedRider]:
    """Create the riders of an ASGI application's catalogue, rail and central routes first."""
    response = await _create_client(app, "simulator").get("/catalogue")
    network = Catalogue.model_validate_json(response.content).network
    routes = sorted(network.routes if network else [], key=_measure_centre_distance)
    riders: list[SimulatedRider] = []
    for route in routes:
        for vehicle, is_aboard in _plan_vehicles(route):
            name = f"simulated-{len(riders)}"
            client = _create_client(app, name)
            riders.append(SimulatedRider(client, name, vehicle, is_aboard=is_aboard))
    return riders


def _create_client(app: Any, name: str) -> httpx2.AsyncClient:
    """Create a client with an address of its own, so that it uses up nobody else's rate."""
    transport = httpx2.ASGITransport(app, client=(name, 0), raise_app_exceptions=False)
    return httpx2.AsyncClient(transport=transport, base_url="http://simulator", trust_env=False)


def _measure_centre_distance(route: Route) -> float:
    """Return the route's distance from the centre in metres. Every rail line counts as central."""
    if route.mode == "metro":
        return 0
    shapes = (Shape.from_polyline(direction.polyline) for direction in route.directions)
    return min(shape.project(*CENTRE).offset_m for shape in shapes)


def _plan_vehicles(route: Route) -> Iterator[tuple[SimulatedVehicle, bool]]:
    """Yield the route's vehicles, each with whether its rider is aboard."""
    generator = random.Random(route.id)
    speed_mps = rules.TYPICAL_SPEED_MPS[route.mode]
    is_central = _measure_centre_distance(route) <= CENTRE_RADIUS_M
    if not is_central and generator.random() > OUTER_ROUTE_SHARE:
        return

    for direction in route.directions:
        shape = Shape.from_polyline(direction.polyline)
        start_m, length_m = 0.0, shape.length_m
        riders_aboard: tuple[bool, ...] = (generator.random() < 0.5,)
        if is_central:
            centre_m = shape.project(*CENTRE).point.distance_along_m
            start_m = max(0, centre_m - APPROACH_SECONDS * speed_mps)
            length_m = min(shape.length_m, centre_m + DEPARTURE_SECONDS * speed_mps) - start_m
            riders_aboard = CENTRAL_RIDERS_ABOARD
        first_phase = generator.uniform(0.6, 0.7) if is_central else generator.random()
        for index, is_aboard in enumerate(riders_aboard):
            phase = (first_phase - index / len(riders_aboard)) % 1
            vehicle = SimulatedVehicle(
                route.id, direction.direction_id, shape, start_m, length_m, speed_mps, phase
            )
            yield vehicle, is_aboard
