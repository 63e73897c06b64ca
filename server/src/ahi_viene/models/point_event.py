from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference


class ContributionType(StrEnum):
    SAW_PASS = "saw_pass"
    BOARDED = "boarded"
    TRIP = "trip"


class PointEvent(Base):
    """A credited contribution. It outlives the report or trip that `source_id` names."""

    __tablename__ = "point_events"
    __table_args__ = (
        CheckConstraint("amount >= 0", name="amount"),
        UniqueConstraint("user_id", "type", "source_id"),
        Index("ix_point_events_user_id_created_at", "user_id", "created_at"),
    )

    id: Mapped[int] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference]
    type: Mapped[ContributionType]
    source_id: Mapped[UUID]
    route_id: Mapped[str]
    amount: Mapped[int]
    duration_seconds: Mapped[int | None]
    created_at: Mapped[datetime]
