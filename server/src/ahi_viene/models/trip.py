from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference
from ahi_viene.models.observation import OnShape


class TripState(StrEnum):
    ACTIVE = "active"
    ENDED = "ended"
    EXPIRED = "expired"


class TripEndReason(StrEnum):
    STOPPED = "stopped"
    TIME_LIMIT = "time_limit"
    OFF_ROUTE = "off_route"


class SharedTrip(OnShape, Base):
    __tablename__ = "trips"
    __table_args__ = (
        Index(
            "uq_trips_active_user_id",
            "user_id",
            unique=True,
            sqlite_where=text("state = 'active'"),
            postgresql_where=text("state = 'active'"),
        ),
        Index("ix_trips_state_route_id", "state", "route_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    state: Mapped[TripState]
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    end_reason: Mapped[TripEndReason | None]
    points_earned: Mapped[int] = mapped_column(default=0)

    off_route_since: Mapped[datetime | None]
    # The last accepted position, and the last one close enough to the shape to move the marker.
    last_position_at: Mapped[datetime]
    observed_at: Mapped[datetime]
    # The mean speed along the shape, stops included, and the time that the mean covers.
    speed_mps: Mapped[float] = mapped_column(default=0)
    speed_span_seconds: Mapped[float] = mapped_column(default=0)
    # Where and when the marker last completed a stretch of progress.
    progress_distance_m: Mapped[float]
    progress_at: Mapped[datetime]
    # Where on the other direction's shape the rider was when last seen following this one.
    opposite_distance_m: Mapped[float | None]
