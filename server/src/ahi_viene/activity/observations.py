"""Reads the recent reports and active trips, as plain rows: the ORM's objects cost too much."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, exists, or_, select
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
    query = _select_observations(SharedTrip, route_id).where(SharedTrip.state == TripState.ACTIVE)
    query = query.add_columns(
        SharedTrip.started_at.label("created_at"),
        SharedTrip.observed_at,
        SharedTrip.progress_at,
        SharedTrip.speed_mps,
        SharedTrip.speed_span_seconds,
        User.premium_until,
    )
    for row in session.execute(query).all():
        expires_at = min(
            row.observed_at + LIFETIME,
            row.progress_at + MAX_STALL,
            row.created_at + MAX_TRIP_DURATION,
        )
        trip = _create_observation(row, ContributionType.TRIP, row.observed_at, expires_at)
        if row.speed_span_seconds >= MIN_SPEED_SPAN_SECONDS:
            trip.speed_mps = row.speed_mps
        trip.is_premium = row.premium_until is not None and row.premium_until > now
        yield trip


def _load_reports(session: Session, now: datetime, route_id: str | None) -> Iterator[Observation]:
    # A "boarded" marker does not come back when the trip that replaced it ends.
    has_trip = exists().where(
        SharedTrip.user_id == Report.user_id,
        SharedTrip.route_id == Report.route_id,
        or_(SharedTrip.ended_at.is_(None), SharedTrip.ended_at > Report.created_at),
    )
    query = (
        _select_observations(Report, route_id)
        .add_columns(Report.type, Report.created_at, Report.crowding, has_trip.label("has_trip"))
        .where(Report.created_at > now - LIFETIME)
        .order_by(Report.created_at.desc())
    )
    for row in session.execute(query).all():
        expires_at = row.created_at + LIFETIME
        report = _create_observation(row, ContributionType(row.type), row.created_at, expires_at)
        report.crowding = row.crowding
        report.is_replaced_by_trip = row.has_trip and row.type is ReportType.BOARDED
        yield report


def _select_observations(
    model: type[Report] | type[SharedTrip], route_id: str | None
) -> Select[*tuple[Any, ...]]:
    query = select(
        model.user_id,
        model.vehicle_id,
        model.route_id,
        model.direction_id,
        model.lat,
        model.lon,
        model.distance_along_m,
        model.bearing,
    ).join(User)
    if route_id is not None:
        query = query.where(model.route_id == route_id)
    return query.where(User.deletion_requested_at.is_(None))


def _create_observation(
    row: Row[*tuple[Any, ...]], kind: ContributionType, observed_at: datetime, expires_at: datetime
) -> Observation:
    return Observation(
        type=kind,
        user_id=row.user_id,
        vehicle_id=row.vehicle_id,
        route_id=row.route_id,
        direction_id=row.direction_id,
        lat=row.lat,
        lon=row.lon,
        distance_along_m=row.distance_along_m,
        bearing=row.bearing,
        created_at=row.created_at,
        observed_at=observed_at,
        expires_at=expires_at,
    )
