import math
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.auth.sessions import lock_current_user
from ahi_viene.context import AppContext
from ahi_viene.errors import ApiError
from ahi_viene.models.point_event import ContributionType, PointEvent
from ahi_viene.models.report import Report, ReportType
from ahi_viene.models.user import User
from ahi_viene.placement import require_close_points
from ahi_viene.points.service import credit_points
from ahi_viene.reports.schemas import ReportRequest, ReportResult

POINTS_BY_TYPE = {
    ReportType.SAW_PASS: rules.SAW_PASS_POINTS,
    ReportType.BOARDED: rules.BOARDED_POINTS,
}


def create_report(context: AppContext, token_hash: str, request: ReportRequest) -> ReportResult:
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        points = _find_awarded_points(session, user, request.id)
        if points is None:
            points = _store_report(context, session, user, request)
    context.activity.reload_route(request.route_id)
    return ReportResult(points_awarded=points)


def _find_awarded_points(session: Session, user: User, report_id: UUID) -> int | None:
    return session.scalar(
        select(PointEvent.amount).where(
            PointEvent.user_id == user.id,
            PointEvent.type.in_([ContributionType.SAW_PASS, ContributionType.BOARDED]),
            PointEvent.source_id == report_id,
        )
    )


def _store_report(context: AppContext, session: Session, user: User, request: ReportRequest) -> int:
    now = context.clock.now()
    route = context.catalogue.get_route(request.route_id)
    points = require_close_points(route, request.lat, request.lon, rules.REPORT_MAX_DISTANCE_M)
    if request.direction_id not in points:
        message = f"Only the other direction is within {rules.REPORT_MAX_DISTANCE_M} m."
        raise ApiError(422, "wrong_direction", message)
    _check_report_interval(session, user, route.id, now)

    report = Report(
        user_id=user.id,
        id=request.id,
        route_id=route.id,
        direction_id=request.direction_id,
        type=request.type,
        crowding=request.crowding,
        created_at=now,
    )
    report.move_to(points[request.direction_id])
    session.add(report)
    event = PointEvent(
        type=ContributionType(request.type),
        source_id=request.id,
        route_id=route.id,
        amount=POINTS_BY_TYPE[request.type],
        created_at=now,
    )
    return credit_points(session, user, event)


def _check_report_interval(session: Session, user: User, route_id: str, now: datetime) -> None:
    last_report_at = session.scalar(
        select(func.max(Report.created_at)).where(
            Report.user_id == user.id, Report.route_id == route_id
        )
    )
    if last_report_at is None:
        return
    wait_seconds = rules.REPORT_INTERVAL_SECONDS - (now - last_report_at).total_seconds()
    if wait_seconds > 0:
        message = f"The limit is one report per route every {rules.REPORT_INTERVAL_SECONDS} s."
        raise ApiError(422, "rate_limited", message, math.ceil(wait_seconds))


def delete_old_reports(session: Session, now: datetime) -> None:
    cutoff = now - timedelta(seconds=rules.OBSERVATION_RETENTION_SECONDS)
    session.execute(delete(Report).where(Report.created_at <= cutoff))
