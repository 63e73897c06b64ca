"""The body of GET /catalogue."""

import datetime
from decimal import Decimal
from typing import Annotated

from pydantic import Field, PlainSerializer

from ahi_viene.models.catalogue import PaymentMethod, TransportMode
from ahi_viene.schemas import ApiModel, DirectionId

Pesos = Annotated[Decimal, PlainSerializer(lambda amount: f"{amount:.2f}", return_type=str)]


class CatalogueSource(ApiModel):
    name: str
    date: datetime.date | None
    is_sample: bool


class Stop(ApiModel):
    id: str
    name: str
    lat: float
    lon: float


class RouteDirection(ApiModel):
    direction_id: DirectionId
    headsign: str
    polyline: str = Field(description="Encoded polyline with precision 5.")
    stop_ids: list[str]
    stop_distances_m: list[int] = Field(description="Each stop's distance along the polyline.")


class Route(ApiModel):
    id: str
    code: str
    name: str
    mode: TransportMode
    color: str | None = Field(description="#RRGGBB")
    agency_id: str
    fare_id: str | None = Field(description="Null when the fare is unknown.")
    directions: list[RouteDirection]


class Network(ApiModel):
    source: CatalogueSource
    stops: list[Stop]
    routes: list[Route]


class Fare(ApiModel):
    id: str
    amount_mxn: Pesos | None = Field(
        serialization_alias="amountMXN",
        validation_alias="amountMXN",
        description='Pesos with two decimals, such as "17.00". Null when unknown.',
    )
    payment_methods: list[PaymentMethod] = Field(default=[], description="Empty when unknown.")
    transfer_free: bool = False
    transfer_free_from: list[str] = Field(
        default=[], description="The fares after which `transferFree` applies. Empty means any."
    )
    transfer_discount_percent: int | None = None
    valid_from: datetime.date | None = None


class Catalogue(ApiModel):
    """A section is null when it has not changed since the requested revision."""

    revision: str
    network: Network | None
    fares: list[Fare] | None
