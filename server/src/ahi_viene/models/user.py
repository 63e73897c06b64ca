from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class User(Base):
    """A password account (`password_hash`) or a Google account (`google_subject`).

    The two kinds are never merged, so `email` is unique among password accounts only.
    """

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint("points >= 0", name="points"),
        Index(
            "uq_users_password_email",
            "email",
            unique=True,
            sqlite_where=text("google_subject IS NULL"),
            postgresql_where=text("google_subject IS NULL"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None]
    password_hash: Mapped[str | None]
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str]
    points: Mapped[int] = mapped_column(default=0)
    premium_until: Mapped[datetime | None]
    subscription_status: Mapped[SubscriptionStatus | None]
    purchase_account_id: Mapped[UUID] = mapped_column(unique=True, default=uuid4)
    created_at: Mapped[datetime]
    deletion_requested_at: Mapped[datetime | None] = mapped_column(index=True)


class UserSession(Base):
    __tablename__ = "sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserReference] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(index=True)


class SignInAttempt(Base):
    """A password check that has not succeeded, kept to throttle guessing across processes."""

    __tablename__ = "sign_in_attempts"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email_hash: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
