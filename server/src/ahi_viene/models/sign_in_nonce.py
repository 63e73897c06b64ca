from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base


class SignInNonce(Base):
    """A value that one Google ID token must carry. It is deleted when it is used."""

    __tablename__ = "sign_in_nonces"

    value: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
