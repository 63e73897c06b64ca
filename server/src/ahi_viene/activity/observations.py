"""Reads the recent reports and active trips, as plain rows: the ORM's objects cost too much."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.models.point_event import ContributionType
from ahi_viene.models.report import Crowding, Report, ReportType
from ahi_viene.models.trip import SharedTrip, TripState
from ahi_viene.models.user import User

LIFETIME = timedelta(seconds=rules.REPORT_LIFETIME_SECONDS)
MAX_STALL = timedelta(seconds=rules.MARKER_MAX_STALL_SECONDS)
MAX_TRIP_DURATION = timedelta(seconds=rules.TRIP_MAX_SECONDS)
MIN_SPEED_SPAN_SECONDS = 60


@dataclass(slots=True)
class Observation:
    """A report, or the latest position of a trip."""

    type: ContributionType
    user_id: UUID
    vehicle_id: str
    route_id: str
    direction_id: int
    lat: float
    lon: float
    distance_along_m: float
    bearing: float
    created_at: datetime
    observed_at: datetime
    expires_at: datetime
    crowding: Crowding | None = None
    speed_mps: float | None = None
    is_premium: bool = False
    is_replaced_by_trip: bool = False

    @property
    def is_trip(self) -> bool:
        return self.type is ContributionType.TRIP


def load_observations(
    session: Session, now: datetime, route_id: str | None = None
) -> dict[str, list[Observation]]:
    """Return the observations of enabled users by route id: of one route, or of all."""
    observations = defaultdict(list)
    for load in (_load_trips, _load_reports):
        for observation in load(session, now, route_id):
            observations[observation.route_id].append(observation)
    return observations


def _load_trips(session: Session, now: datetime, route_id: str | None) -> Iterator[Observation]:
    query = (
        select(
            SharedTrip.user_id,
            SharedTrip.vehicle_id,
            SharedTrip.route_id,
            SharedTrip.direction_id,
            SharedTrip.lat,
            SharedTrip.lon,
            SharedTrip.distance_along_m,
            SharedTrip.bearing,
            SharedTrip.started_at,
            SharedTrip.observed_at,
            SharedTrip.progress_at,
            SharedTrip.speed_mps,
            SharedTrip.speed_span_seconds,
            User.premium_until,
        )
        .join(User)
        .where(SharedTrip.state == TripState.ACTIVE, User.deletion_requested_at.is_(None))
    )
    if route_id is not None:
        query = query.where(SharedTrip.route_id == route_id)
    for row in session.execute(query).all():
        *placement, started_at, observed_at, progress_at, speed_mps, span, premium_until = row
        yield Observation(
            ContributionType.TRIP,
            *placement,
            created_at=started_at,
            observed_at=observed_at,
            expires_at=min(
                observed_at + LIFETIME, progress_at + MAX_STALL, started_at + MAX_TRIP_DURATION
            ),
            speed_mps=speed_mps if span >= MIN_SPEED_SPAN_SECONDS else None,
            is_premium=premium_until is not None and premium_until > now,
        )


def _load_reports(session: Session, now: datetime, route_id: str | None) -> Iterator[Observation]:
    # A "boarded" marker does not come back when the trip that replaced it ends.
    has_trip = exists().where(
        SharedTrip.user_id == Report.user_id,
        SharedTrip.route_id == Report.route_id,
        or_(SharedTrip.ended_at.is_(None), SharedTrip.ended_at > Report.created_at),
    )
    query = (
        select(
            Report.user_id,
            Report.vehicle_id,
            Report.route_id,
            Report.direction_id,
            Report.lat,
            Report.lon,
            Report.distance_along_m,
            Report.bearing,
            Report.type,
            Report.created_at,
            Report.crowding,
            has_trip,
        )
        .join(User)
        .where(Report.created_at > now - LIFETIME, User.deletion_requested_at.is_(None))
        .order_by(Report.created_at.desc())
    )
    if route_id is not None:
        query = query.where(Report.route_id == route_id)
    for *placement, report_type, created_at, crowding, is_sharing in session.execute(query).all():
        yield Observation(
            ContributionType(report_type),
            *placement,
            created_at=created_at,
            observed_at=created_at,
            expires_at=created_at + LIFETIME,
            crowding=crowding,
            is_replaced_by_trip=is_sharing and report_type is ReportType.BOARDED,
        )
