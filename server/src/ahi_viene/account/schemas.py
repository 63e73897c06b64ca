from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from ahi_viene import rules
from ahi_viene.models.user import SubscriptionStatus
from ahi_viene.schemas import NO_CONTROL_CHARACTERS, ApiModel
from ahi_viene.trips.schemas import Trip

DisplayName = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        min_length=rules.DISPLAY_NAME_MIN_LENGTH,
        max_length=rules.DISPLAY_NAME_MAX_LENGTH,
        pattern=NO_CONTROL_CHARACTERS,
    ),
]


class User(ApiModel):
    id: UUID
    email: str | None
    display_name: str
    points: int
    level: int
    level_start_points: int
    next_level_points: int
    points_today: int
    premium_until: datetime | None
    subscription_status: SubscriptionStatus | None
    purchase_account_id: UUID
    active_trip: Trip | None


class UserUpdate(ApiModel):
    display_name: DisplayName
