from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import PrimaryKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference
from ahi_viene.models.observation import OnShape


class ReportType(StrEnum):
    SAW_PASS = "saw_pass"
    BOARDED = "boarded"


class Crowding(StrEnum):
    LOW = "low"
    MEDIUM = "medium"
    HIGH = "high"


class Report(OnShape, Base):
    """A sighting. The client chooses `id`, so it is unique per user and is never published."""

    __tablename__ = "reports"
    __table_args__ = (PrimaryKeyConstraint("user_id", "id"),)

    user_id: Mapped[UserReference]
    id: Mapped[UUID]
    type: Mapped[ReportType]
    crowding: Mapped[Crowding | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
