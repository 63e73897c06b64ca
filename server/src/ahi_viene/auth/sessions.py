"""Bearer tokens: random, and stored only as a hash."""

import hashlib
import secrets
from datetime import datetime, timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.context import get_context
from ahi_viene.errors import ApiError
from ahi_viene.models.user import User, UserSession

SELECT_CURRENT_USER = (
    select(User)
    .join(UserSession)
    .where(UserSession.token_hash == bindparam("token_hash"), User.deletion_requested_at.is_(None))
)
_LOCK_USER = SELECT_CURRENT_USER.with_for_update(of=User)


def hash_text(text: str) -> str:
    return hashlib.sha256(text.encode()).hexdigest()


async def get_token_hash(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> str:
    if credentials is None:
        raise ApiError(401, "invalid_session", "The Authorization header has no bearer token.")
    token_hash = hash_text(credentials.credentials)
    if request.method != "GET":
        context = await get_context(request)
        context.rate_limits.writes.count_request(token_hash)
    return token_hash


TokenHash = Annotated[str, Depends(get_token_hash)]


def get_current_user(session: Session, token_hash: str) -> User:
    """Return the enabled user that owns the token, or raise a 401 error."""
    return _require_user(session.scalar(SELECT_CURRENT_USER, {"token_hash": token_hash}))


def lock_current_user(session: Session, token_hash: str) -> User:
    """Like `get_current_user`, and hold the user's row until the write transaction ends.

    Every write on a user's behalf starts here, which serialises that user's limit checks across
    threads and processes.
    """
    return _require_user(session.scalar(_LOCK_USER, {"token_hash": token_hash}))


def _require_user(user: User | None) -> User:
    if user is None:
        raise ApiError(401, "invalid_session", "The bearer token is unknown or revoked.")
    return user


def create_session(session: Session, user: User, now: datetime) -> str:
    """Store a new session of `user` and return its bearer token."""
    token = secrets.token_urlsafe(32)
    session.add(UserSession(token_hash=hash_text(token), user_id=user.id, created_at=now))
    return token


def revoke_session(session: Session, token_hash: str) -> None:
    session.execute(delete(UserSession).where(UserSession.token_hash == token_hash))


def delete_old_sessions(session: Session, now: datetime) -> None:
    cutoff = now - timedelta(days=rules.SESSION_LIFETIME_DAYS)
    session.execute(delete(UserSession).where(UserSession.created_at <= cutoff))
