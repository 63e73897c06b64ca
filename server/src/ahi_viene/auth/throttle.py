"""Limits on sign-in: per client address, and per account against password guessing."""

import math
from datetime import datetime, timedelta

from fastapi import Request
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ahi_viene.auth.sessions import hash_text
from ahi_viene.context import Context
from ahi_viene.errors import ApiError
from ahi_viene.limits import get_client_address
from ahi_viene.models.user import SignInAttempt

MAX_FAILED_ATTEMPTS = 10
ATTEMPT_WINDOW = timedelta(minutes=15)


async def limit_sign_ins(request: Request, context: Context) -> None:
    context.rate_limits.sign_ins.count_request(get_client_address(request.scope))


def record_sign_in_attempt(session: Session, email: str, now: datetime) -> None:
    """Count an attempt before its password is checked, or raise a 429 error past the limit."""
    email_hash = hash_text(email)
    attempt_times = session.scalars(
        select(SignInAttempt.created_at).where(
            SignInAttempt.email_hash == email_hash, SignInAttempt.created_at > now - ATTEMPT_WINDOW
        )
    ).all()
    if len(attempt_times) >= MAX_FAILED_ATTEMPTS:
        raise ApiError(
            429,
            "too_many_requests",
            f"Sign-in failed {MAX_FAILED_ATTEMPTS} times for this email.",
            math.ceil((min(attempt_times) + ATTEMPT_WINDOW - now).total_seconds()),
        )
    session.add(SignInAttempt(email_hash=email_hash, created_at=now))


def clear_sign_in_attempts(session: Session, email: str) -> None:
    session.execute(delete(SignInAttempt).where(SignInAttempt.email_hash == hash_text(email)))


def delete_old_sign_in_attempts(session: Session, now: datetime) -> None:
    session.execute(delete(SignInAttempt).where(SignInAttempt.created_at <= now - ATTEMPT_WINDOW))
