from datetime import datetime

from pydantic import Field

from ahi_viene.models.point_event import ContributionType
from ahi_viene.models.report import Crowding, ReportType
from ahi_viene.schemas import ApiModel, DirectionId


class Vehicle(ApiModel):
    id: str
    type: ContributionType
    direction_id: DirectionId
    lat: float
    lon: float
    distance_along_m: float
    bearing: float = Field(description="Degrees clockwise from north")
    observed_at: datetime
    crowding: Crowding | None
    rider_count: int
    is_premium: bool
    speed_mps: float | None = Field(description="The recent mean speed, stops included")


class FeedReport(ApiModel):
    type: ReportType
    direction_id: DirectionId
    distance_along_m: float
    crowding: Crowding | None
    created_at: datetime


class RouteActivity(ApiModel):
    server_time: datetime
    vehicles: list[Vehicle]
    reports: list[FeedReport]


class RouteLatestObservation(ApiModel):
    route_id: str
    observed_at: datetime


class LatestActivity(ApiModel):
    server_time: datetime
    routes: list[RouteLatestObservation]
