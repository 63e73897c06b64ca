"""Password accounts. Hashing is slow by design, so it runs outside any transaction."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from ahi_viene.account.service import describe_user
from ahi_viene.auth.schemas import AuthSession, LoginRequest, RegisterRequest
from ahi_viene.auth.sessions import create_session
from ahi_viene.auth.throttle import clear_sign_in_attempts, record_sign_in_attempt
from ahi_viene.context import AppContext
from ahi_viene.errors import ApiError
from ahi_viene.models.user import User


def open_session(session: Session, user: User, now: datetime) -> AuthSession:
    """Sign in a stored user whose credentials are verified, unless the account is disabled."""
    session.flush()
    session.refresh(user, with_for_update=True)
    if user.deletion_requested_at is not None:
        raise ApiError(403, "account_disabled", "The account is disabled and awaits deletion.")
    token = create_session(session, user, now)
    return AuthSession(token=token, user=describe_user(session, user, now))


def register_user(context: AppContext, request: RegisterRequest) -> AuthSession:
    password_hash = context.password_hasher.hash(request.password)
    with context.database.write() as session:
        now = context.clock.now()
        user = User(
            email=request.email,
            password_hash=password_hash,
            display_name=request.display_name,
            created_at=now,
        )
        session.add(user)
        try:
            session.flush()
        except IntegrityError as error:
            raise ApiError(409, "email_taken", "An account already has this email.") from error
        return open_session(session, user, now)


def log_in_user(context: AppContext, request: LoginRequest) -> AuthSession:
    with context.database.write() as session:
        record_sign_in_attempt(session, request.email, context.clock.now())
        user = session.scalar(
            select(User).where(User.email == request.email, User.google_subject.is_(None))
        )

    if user is None or user.password_hash is None:
        # An unknown email takes as long as a wrong password.
        context.password_hasher.hash(request.password)
    elif context.password_hasher.verify(request.password, user.password_hash):
        with context.database.write() as session:
            clear_sign_in_attempts(session, request.email)
            if current_user := session.get(User, user.id):
                return open_session(session, current_user, context.clock.now())
    raise ApiError(401, "invalid_credentials", "The email or password is incorrect.")
