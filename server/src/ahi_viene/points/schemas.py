from datetime import datetime

from ahi_viene.models.point_event import ContributionType
from ahi_viene.schemas import ApiModel


class Contribution(ApiModel):
    id: str
    type: ContributionType
    route_id: str
    amount: int
    duration_seconds: int | None
    created_at: datetime


class ContributionPage(ApiModel):
    items: list[Contribution]
    next_cursor: str | None
