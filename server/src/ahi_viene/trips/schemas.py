from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from ahi_viene.models.trip import TripEndReason, TripState
from ahi_viene.schemas import ApiModel, DirectionId, Latitude, Longitude, RouteId

NonNegative = Annotated[float, Field(ge=0, le=1e9)]


class TripStartRequest(ApiModel):
    route_id: RouteId
    direction_id: DirectionId
    lat: Latitude
    lon: Longitude


class PositionRequest(ApiModel):
    lat: Latitude
    lon: Longitude
    age_seconds: NonNegative
    accuracy_m: NonNegative | None = None


class TripStopRequest(ApiModel):
    elapsed_seconds: NonNegative | None = Field(
        default=None, description="The trip's duration when Stop was tapped without a connection"
    )


class Trip(ApiModel):
    id: UUID
    route_id: str
    direction_id: DirectionId
    state: TripState
    started_at: datetime
    elapsed_seconds: int
    ended_at: datetime | None
    end_reason: TripEndReason | None
    is_off_route: bool
    points_earned: int = Field(description="Points so far while active, then the credited amount")
    vehicle_id: str = Field(description="The id of the vehicle that shows this trip")
