from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base, UserReference


class FavouriteRoute(Base):
    __tablename__ = "favourites"

    user_id: Mapped[UserReference] = mapped_column(primary_key=True)
    route_id: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
