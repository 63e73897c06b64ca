"""The production application with CORS, a test login and controls for tests."""

from datetime import datetime

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import Field
from sqlalchemy import delete, select

from ahi_viene.app import create_app
from ahi_viene.auth.schemas import RegisterRequest
from ahi_viene.auth.service import register_user
from ahi_viene.context import AppContext
from ahi_viene.limits import RateLimits
from ahi_viene.maintenance import run_maintenance
from ahi_viene.models.user import SignInAttempt, User
from ahi_viene.schemas import ApiModel
from dev.clock import AdjustableClock

TEST_LOGIN = RegisterRequest(
    email="rider@example.com", password="ahiviene-dev", display_name="Ana Garza"
)
MAX_ADVANCE_SECONDS = 10 * 365 * 24 * 60 * 60


class ClockRequest(ApiModel):
    advance_seconds: float = Field(ge=0, le=MAX_ADVANCE_SECONDS)


class ClockResult(ApiModel):
    server_time: datetime


def create_dev_app(context: AppContext, clock: AdjustableClock) -> FastAPI:
    app = create_app(context)
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    create_test_login(context)

    @app.post("/dev/clock")
    def advance_clock(body: ClockRequest) -> ClockResult:
        """Move the clock forward, and run the maintenance that would have run meanwhile."""
        clock.advance(body.advance_seconds)
        run_maintenance(context.database, clock)
        context.activity.invalidate()
        return ClockResult(server_time=clock.now())

    @app.post("/dev/reset", status_code=204)
    def reset_riders() -> None:
        """Remove every rider's data and every throttle. The catalogue and the clock stay."""
        with context.database.write() as session:
            session.execute(delete(User))
            session.execute(delete(SignInAttempt))
        context.rate_limits = RateLimits(context.settings, clock)
        context.activity.invalidate()
        create_test_login(context)

    return app


def create_test_login(context: AppContext) -> None:
    with context.database.read() as session:
        user_id = session.scalar(select(User.id).where(User.email == TEST_LOGIN.email))
    if user_id is None:
        register_user(context, TEST_LOGIN)
