"""Google sign-in: a single-use nonce, then an ID token that carries it."""

import secrets
from datetime import datetime, timedelta

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from ahi_viene import rules
from ahi_viene.auth.google_tokens import GoogleIdentity, InvalidGoogleTokenError
from ahi_viene.models.sign_in_nonce import SignInNonce
from ahi_viene.models.user import User

NONCE_LIFETIME = timedelta(minutes=10)
DEFAULT_DISPLAY_NAME = "Pasajero"


def create_nonce(session: Session, now: datetime) -> str:
    value = secrets.token_hex(32)
    session.add(SignInNonce(value=value, expires_at=now + NONCE_LIFETIME))
    return value


def consume_nonce(session: Session, value: str | None, now: datetime) -> None:
    deleted_value = session.scalar(
        delete(SignInNonce)
        .where(SignInNonce.value == value, SignInNonce.expires_at > now)
        .returning(SignInNonce.value)
    )
    if deleted_value is None:
        raise InvalidGoogleTokenError("The nonce claim is missing, unknown, expired or used.")


def delete_expired_nonces(session: Session, now: datetime) -> None:
    session.execute(delete(SignInNonce).where(SignInNonce.expires_at <= now))


def lock_or_create_user(session: Session, identity: GoogleIdentity, now: datetime) -> User:
    """Match on `subject` alone, since the address of a password account is unverified."""
    query = select(User).where(User.google_subject == identity.subject).with_for_update()
    user = session.scalar(query)
    if user is None:
        user = User(
            google_subject=identity.subject,
            display_name=choose_display_name(identity.given_name),
            created_at=now,
        )
        session.add(user)
    user.email = identity.verified_email.lower() if identity.verified_email else None
    session.flush()
    return user


def choose_display_name(given_name: str | None) -> str:
    name = (given_name or "").strip()[: rules.DISPLAY_NAME_MAX_LENGTH].strip()
    return name if len(name) >= rules.DISPLAY_NAME_MIN_LENGTH else DEFAULT_DISPLAY_NAME
