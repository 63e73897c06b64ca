"""Reads and replaces the stored catalogue inside the caller's transaction."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal
from typing import Any

from sqlalchemy import RowMapping, delete, insert, select, update
from sqlalchemy.orm import Session

from ahi_viene.catalogue.content import CatalogueContent, create_content
from ahi_viene.catalogue.schemas import CatalogueSource, Fare, Route, RouteDirection, Stop
from ahi_viene.models.base import Base
from ahi_viene.models.catalogue import (
    CatalogueState,
    FareRecord,
    RouteDirectionRecord,
    RouteRecord,
    StopRecord,
)

_CENTAVOS_PER_PESO = 100


def read_revision(session: Session) -> str | None:
    return session.scalar(select(CatalogueState.revision))


def lock_catalogue(session: Session) -> None:
    """Make a concurrent import wait for the end of this transaction."""
    session.execute(select(CatalogueState.id).with_for_update())


def read_content(session: Session) -> CatalogueContent | None:
    """Return the catalogue without its retired routes, or None before the first import."""
    state = session.scalar(select(CatalogueState))
    if state is None:
        return None
    directions = defaultdict(list)
    for row in sorted(_read_rows(session, RouteDirectionRecord), key=lambda row: row.direction_id):
        directions[row["route_id"]].append(RouteDirection(**row))
    return create_content(
        CatalogueSource(name=state.source_name, date=state.source_date, is_sample=state.is_sample),
        stops=(Stop(**row) for row in _read_rows(session, StopRecord)),
        routes=(
            Route(**row, directions=directions[row["id"]])
            for row in _read_rows(session, RouteRecord)
            if not row["is_retired"]
        ),
        fares=(
            Fare(**row, amount_mxn=_convert_to_pesos(row["amount_centavos"]))
            for row in _read_rows(session, FareRecord)
        ),
    )


def write_content(session: Session, content: CatalogueContent) -> None:
    """Replace the catalogue. Stored routes that `content` lacks are retired."""
    network = content.network
    _write_routes(session, network.routes)
    direction_rows = [
        {**dict(direction), "route_id": route.id}
        for route in network.routes
        for direction in route.directions
    ]
    fare_rows = [
        {
            **fare.model_dump(by_alias=False, exclude={"amount_mxn"}),
            "amount_centavos": _convert_to_centavos(fare.amount_mxn),
        }
        for fare in content.fares
    ]
    state_row = {
        "id": 1,
        "revision": content.revision,
        "source_name": network.source.name,
        "source_date": network.source.date,
        "is_sample": network.source.is_sample,
    }
    _replace_rows(session, RouteDirectionRecord, direction_rows)
    _replace_rows(session, StopRecord, [dict(stop) for stop in network.stops])
    _replace_rows(session, FareRecord, fare_rows)
    session.merge(CatalogueState(**state_row))


def _write_routes(session: Session, routes: list[Route]) -> None:
    stored_ids = set(session.scalars(select(RouteRecord.id)))
    rows = [
        {**route.model_dump(by_alias=False, exclude={"directions"}), "is_retired": False}
        for route in routes
    ]
    session.execute(update(RouteRecord).values(is_retired=True))
    session.execute(update(RouteRecord), [row for row in rows if row["id"] in stored_ids])
    _insert_rows(session, RouteRecord, [row for row in rows if row["id"] not in stored_ids])


def _read_rows(session: Session, model: type[Base]) -> Sequence[RowMapping]:
    return session.execute(select(model.__table__)).mappings().all()


def _replace_rows(session: Session, model: type[Base], rows: list[dict[str, Any]]) -> None:
    session.execute(delete(model))
    _insert_rows(session, model, rows)


def _insert_rows(session: Session, model: type[Base], rows: list[dict[str, Any]]) -> None:
    if rows:
        session.connection().execute(insert(model), rows)


def _convert_to_pesos(centavos: int | None) -> Decimal | None:
    return None if centavos is None else Decimal(centavos) / _CENTAVOS_PER_PESO


def _convert_to_centavos(pesos: Decimal | None) -> int | None:
    return None if pesos is None else int(pesos * _CENTAVOS_PER_PESO)
