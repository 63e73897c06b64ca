"""Reads the flat fares of a GTFS feed. Other kinds are reported and left unknown."""

import re
from collections import Counter, defaultdict
from decimal import Decimal
from typing import NamedTuple

from ahi_viene.catalogue.importer.draft import DraftRoute
from ahi_viene.catalogue.importer.gtfs.table import FeedPath, Table
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.schemas import Fare

_CURRENCY = "MXN"
_PRICE_PATTERN = re.compile(r"\$?\s*(\d{1,6})(?:\.(\d{0,2})0*|,(\d{1,2}))?")


class _FareAttributes(NamedTuple):
    amount_mxn: Decimal | None
    currency: str
    agency_id: str


def assign_fares(root: FeedPath, routes: dict[str, DraftRoute], log: ImportLog) -> list[Fare]:
    """Set the fare id of each route that has a single price in pesos, and return those fares."""
    attributes_table = Table(root / "fare_attributes.txt", log)
    if not attributes_table.exists():
        if (root / "fare_products.txt").exists():
            log.skipped.append("fare_products.txt: Fares v2 is not read; use catalogue.toml")
        return []
    fares = _read_attributes(attributes_table)
    route_ids_by_fare, zone_fare_ids = _read_rules(Table(root / "fare_rules.txt", log), fares)

    for currency, count in Counter(fare.currency for fare in fares.values()).items():
        if currency != _CURRENCY:
            log.skipped.append(
                f"fare_attributes.txt: fares in {currency}, not {_CURRENCY}, left unknown: {count}"
            )
    if zone_fare_ids:
        log.skipped.append(f"fare_rules.txt: fares by zone, left unknown: {len(zone_fare_ids)}")

    for route in routes.values():
        # A fare whose rules name no route is the default for the routes of its agency.
        fare_ids = [
            id_ for id_, route_ids in route_ids_by_fare.items() if route.id in route_ids
        ] or [
            id_
            for id_, fare in fares.items()
            if id_ not in route_ids_by_fare and fare.agency_id in ("", route.agency_id)
        ]
        amounts = {None if id_ in zone_fare_ids else fares[id_].amount_mxn for id_ in fare_ids}
        if not amounts or None in amounts:
            continue
        if len(amounts) == 1:
            route.fare_id = min(fare_ids)
        else:
            log.skipped.append(
                f"route {route.id}: fares {', '.join(sorted(fare_ids))} differ in price; "
                "left unknown"
            )
    return [
        Fare(id=fare_id, amount_mxn=fare.amount_mxn)
        for fare_id, fare in fares.items()
        if fare.amount_mxn is not None and fare_id not in zone_fare_ids
    ]


def _read_attributes(table: Table) -> dict[str, _FareAttributes]:
    fares: dict[str, _FareAttributes] = {}
    for fare_id, price, currency, agency_id in table.read_rows(
        ["fare_id", "price", "currency_type"], ["agency_id"]
    ):
        amount = _parse_price(table, price) if currency.upper() == _CURRENCY else None
        fare = _FareAttributes(amount, currency.upper(), agency_id)
        table.add_unique(fares, "fare_id", fare_id, fare)
    return fares


def _parse_price(table: Table, price: str) -> Decimal:
    match = _PRICE_PATTERN.fullmatch(price)
    if match is None:
        raise table.create_error(f"price {price!r} is not an amount such as 17.00")
    return Decimal(f"{match[1]}.{match[2] or match[3] or 0}")


def _read_rules(
    table: Table, fares: dict[str, _FareAttributes]
) -> tuple[dict[str, set[str]], set[str]]:
    """Return the route ids of each fare that names routes, and the ids of the fares by zone."""
    route_ids_by_fare: dict[str, set[str]] = defaultdict(set)
    zone_fare_ids: set[str] = set()
    if not table.exists():
        return route_ids_by_fare, zone_fare_ids
    for fare_id, route_id, *zone_ids in table.read_rows(
        ["fare_id"], ["route_id", "origin_id", "destination_id", "contains_id"]
    ):
        if fare_id not in fares:
            raise table.create_error(f"fare_id {fare_id!r} is not in fare_attributes.txt")
        if route_id:
            route_ids_by_fare[fare_id].add(route_id)
        if any(zone_ids):
            zone_fare_ids.add(fare_id)
    return route_ids_by_fare, zone_fare_ids
