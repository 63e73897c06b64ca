from enum import StrEnum

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference


class PushPlatform(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PushToken(Base):
    """A device's token. It is deleted with its session, so signing out drops it."""

    __tablename__ = "push_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    platform: Mapped[PushPlatform]
    user_id: Mapped[UserReference] = mapped_column(index=True)
    session_token_hash: Mapped[str] = mapped_column(
        ForeignKey("sessions.token_hash", ondelete="CASCADE"), unique=True
    )
