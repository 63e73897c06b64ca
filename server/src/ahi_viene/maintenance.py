"""Work that no request triggers. Each step is idempotent and has its own transaction."""

from collections.abc import Callable
from datetime import datetime

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from ahi_viene.auth.google_sign_in import delete_expired_nonces
from ahi_viene.auth.sessions import delete_old_sessions
from ahi_viene.auth.throttle import delete_old_sign_in_attempts
from ahi_viene.billing.service import delete_old_notifications
from ahi_viene.clock import Clock
from ahi_viene.database import Database
from ahi_viene.deletion.service import purge_disabled_accounts
from ahi_viene.reports.service import delete_old_reports
from ahi_viene.trips.lifecycle import delete_old_trips, expire_overdue_trips

ADVISORY_LOCK_KEY = 1

MAINTENANCE_STEPS: tuple[Callable[[Session, datetime], object], ...] = (
    expire_overdue_trips,
    delete_old_trips,
    delete_old_reports,
    delete_old_sessions,
    delete_old_sign_in_attempts,
    delete_expired_nonces,
    delete_old_notifications,
    purge_disabled_accounts,
)


def run_maintenance(database: Database, clock: Clock) -> None:
    for run_step in MAINTENANCE_STEPS:
        with database.write() as session:
            if not database.is_sqlite:
                # Processes take turns, as SQLite's single writer makes them do.
                session.execute(select(func.pg_advisory_xact_lock(ADVISORY_LOCK_KEY)))
            run_step(session, clock.now())
