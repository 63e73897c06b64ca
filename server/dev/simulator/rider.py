import json
import random
from typing import Any
from uuid import uuid4

import httpx2

from ahi_viene.geometry import ShapePoint
from dev.simulator.vehicle import SimulatedVehicle

PASSWORD = "simulated-rider"
REPORT_INTERVAL_SECONDS = 270
PREMIUM_SHARE = 0.12


class SimulatedRider:
    """Follows one vehicle: aboard and sharing the trip, or seeing it pass now and then."""

    def __init__(
        self, client: httpx2.AsyncClient, name: str, vehicle: SimulatedVehicle, *, is_aboard: bool
    ) -> None:
        self._client = client
        self._name = name
        self._vehicle = vehicle
        self._is_aboard = is_aboard
        self._random = random.Random(name)
        self._trip_id: str | None = None
        self._lap: int | None = None
        self._next_report_seconds = 0.0

    async def act(self, seconds: float) -> None:
        """Send what is due `seconds` into the simulation. After a refusal, start afresh."""
        lap, point = self._vehicle.locate(seconds)
        try:
            if self._lap is None:
                await self._sign_in()
            if self._is_aboard:
                await self._share_position(point, is_new_lap=lap != self._lap)
            if seconds >= self._next_report_seconds or lap != self._lap:
                await self._send_report(point)
                self._next_report_seconds = seconds + REPORT_INTERVAL_SECONDS
            self._lap = lap
        except httpx2.HTTPStatusError:
            self._lap = None

    async def _sign_in(self) -> None:
        credentials = {"email": f"{self._name}@example.com", "password": PASSWORD}
        account = {**credentials, "displayName": self._name}
        response = await self._client.post("/auth/register", json=account)
        if response.status_code == httpx2.codes.CONFLICT:
            response = await self._client.post("/auth/login", json=credentials)
        session = response.raise_for_status().json()
        self._client.headers["Authorization"] = f"Bearer {session['token']}"
        self._trip_id = (session["user"]["activeTrip"] or {}).get("id")
        if self._random.random() < PREMIUM_SHARE:
            receipt = json.dumps({"id": str(uuid4())})
            await self._client.post("/purchases", json={"store": "google_play", "receipt": receipt})

    async def _share_position(self, point: ShapePoint, *, is_new_lap: bool) -> None:
        if self._trip_id and is_new_lap:
            await self._post(f"/trips/{self._trip_id}/stop", {})
        elif self._trip_id:
            position = {"lat": point.lat, "lon": point.lon, "ageSeconds": 0}
            trip = await self._post(f"/trips/{self._trip_id}/positions", position)
            if trip["state"] == "active":
                return
        self._trip_id = (await self._post("/trips", self._describe_position(point)))["id"]

    async def _send_report(self, point: ShapePoint) -> None:
        report = {
            **self._describe_position(point),
            "id": str(uuid4()),
            "type": "boarded" if self._is_aboard else "saw_pass",
            "crowding": self._random.choice(["low", "medium", "medium", "high", None]),
        }
        response = await self._client.post("/reports", json=report)
        if response.json().get("code") != "rate_limited":
            response.raise_for_status()

    def _describe_position(self, point: ShapePoint) -> dict[str, object]:
        return {
            "routeId": self._vehicle.route_id,
            "directionId": self._vehicle.direction_id,
            "lat": point.lat,
            "lon": point.lon,
        }

    async def _post(self, path: str, body: dict[str, Any]) -> Any:
        response = await self._client.post(path, json=body)
        return response.raise_for_status().json()
