"""The imported catalogue. Only the import writes these tables."""

import datetime
import enum

from sqlalchemy import JSON, CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from ahi_viene.models.base import Base


class TransportMode(enum.StrEnum):
    BUS = "bus"
    TRANSMETRO = "transmetro"
    METRO = "metro"


class PaymentMethod(enum.StrEnum):
    CASH = "cash"
    CARD = "card"
    TRANSIT_CARD = "transit_card"
    QR = "qr"


class CatalogueState(Base):
    """The single row that describes the current import."""

    __tablename__ = "catalogue_state"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    revision: Mapped[str]
    source_name: Mapped[str]
    source_date: Mapped[datetime.date | None]
    is_sample: Mapped[bool]


class RouteRecord(Base):
    """A route that is missing from a later import keeps its row, marked as retired."""

    __tablename__ = "routes"

    id: Mapped[str] = mapped_column(primary_key=True)
    code: Mapped[str]
    name: Mapped[str]
    mode: Mapped[TransportMode]
    color: Mapped[str | None]
    agency_id: Mapped[str]
    fare_id: Mapped[str | None]
    is_retired: Mapped[bool]


class RouteDirectionRecord(Base):
    __tablename__ = "route_directions"

    route_id: Mapped[str] = mapped_column(ForeignKey("routes.id"), primary_key=True)
    direction_id: Mapped[int] = mapped_column(primary_key=True)
    headsign: Mapped[str]
    polyline: Mapped[str]
    stop_ids: Mapped[list[str]] = mapped_column(JSON)
    stop_distances_m: Mapped[list[int]] = mapped_column(JSON)


class StopRecord(Base):
    __tablename__ = "stops"

    id: Mapped[str] = mapped_column(primary_key=True)
    name: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class FareRecord(Base):
    __tablename__ = "fares"

    id: Mapped[str] = mapped_column(primary_key=True)
    amount_centavos: Mapped[int | None]
    payment_methods: Mapped[list[str]] = mapped_column(JSON)
    transfer_free: Mapped[bool]
    transfer_free_from: Mapped[list[str]] = mapped_column(JSON)
    transfer_discount_percent: Mapped[int | None]
    valid_from: Mapped[datetime.date | None]
