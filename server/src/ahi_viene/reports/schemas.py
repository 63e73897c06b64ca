from uuid import UUID

from ahi_viene.models.report import Crowding, ReportType
from ahi_viene.schemas import ApiModel, DirectionId, Latitude, Longitude, RouteId


class ReportRequest(ApiModel):
    id: UUID
    route_id: RouteId
    direction_id: DirectionId
    type: ReportType
    lat: Latitude
    lon: Longitude
    crowding: Crowding | None = None


class ReportResult(ApiModel):
    points_awarded: int
