"""Turns a draft into the published catalogue: applies catalogue.toml and builds the geometry."""

import dataclasses
import re
from typing import Any, get_args

from pydantic import TypeAdapter, ValidationError

from ahi_viene.catalogue.content import CatalogueContent, create_content
from ahi_viene.catalogue.importer.config import (
    CONFIG_FILE_NAME,
    CatalogueConfig,
    RouteOverride,
    merge_fares,
)
from ahi_viene.catalogue.importer.directions import build_direction
from ahi_viene.catalogue.importer.draft import BRANCH_SEPARATOR, Draft, DraftRoute, index_stops
from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.importer.log import ImportLog
from ahi_viene.catalogue.schemas import CatalogueSource, Route
from ahi_viene.schemas import DirectionId, RouteId

_MAX_DERIVED_CODE_LENGTH = 3
_route_id_adapter: TypeAdapter[str] = TypeAdapter(RouteId)


def build_content(
    draft: Draft, config: CatalogueConfig, source_name: str, log: ImportLog
) -> CatalogueContent:
    if not draft.routes:
        raise CatalogueImportError("\n".join([f"{source_name}: no usable route", *log.skipped]))
    fares = merge_fares(draft.fares, config)
    _note_unmatched_overrides(draft, config, log)
    routes = [
        _build_route(_apply_overrides(route, config), log)
        for route in log.track_progress("Building routes", draft.routes)
    ]
    stops = index_stops(
        stop for route in draft.routes for direction in route.directions for stop in direction.stops
    )
    source = CatalogueSource(
        name=config.source.name or draft.publisher or source_name,
        date=config.source.date,
        is_sample=config.source.is_sample,
    )
    used_fare_ids = {route.fare_id for route in routes} | set(config.fares)
    return create_content(
        source, stops.values(), routes, (fare for fare in fares if fare.id in used_fare_ids)
    )


def _apply_overrides(route: DraftRoute, config: CatalogueConfig) -> DraftRoute:
    """The most specific override wins. A branch keeps its own name and headsigns."""
    main_route_override = config.routes.get(route.id.rpartition(BRANCH_SEPARATOR)[0])
    own_override = config.routes.get(route.id, RouteOverride())
    values: dict[str, Any] = {}
    if agency_override := config.agencies.get(route.agency_id):
        values |= agency_override.model_dump(exclude_none=True)
    if main_route_override:
        values |= main_route_override.model_dump(exclude_none=True, exclude={"name", "headsigns"})
    values |= own_override.model_dump(exclude_none=True, exclude={"headsigns"})
    for direction, headsign in zip(route.directions, own_override.headsigns, strict=False):
        direction.headsign = headsign
    return dataclasses.replace(route, **values)


def _note_unmatched_overrides(draft: Draft, config: CatalogueConfig, log: ImportLog) -> None:
    unmatched_ids = {
        "agencies": config.agencies.keys() - {route.agency_id for route in draft.routes},
        "routes": config.routes.keys() - {route.id for route in draft.routes},
    }
    for table_name, ids in unmatched_ids.items():
        log.notes += [f"{CONFIG_FILE_NAME}: {table_name}.{id_} matches no route" for id_ in ids]


def _build_route(route: DraftRoute, log: ImportLog) -> Route:
    try:
        _route_id_adapter.validate_python(route.id)
    except ValidationError as error:
        raise CatalogueImportError(f"route id {route.id!r}: {error.errors()[0]['msg']}") from error
    name = route.name or route.code or route.id
    initials = "".join(re.findall(r"\b\w", name)).upper()[:_MAX_DERIVED_CODE_LENGTH]
    return Route(
        id=route.id,
        code=route.code or initials,
        name=name,
        mode=route.mode,
        color=route.color and route.color.upper(),
        agency_id=route.agency_id,
        fare_id=route.fare_id,
        directions=[
            build_direction(route.id, direction_id, direction, log)
            for direction_id, direction in zip(
                get_args(DirectionId), route.directions, strict=False
            )
        ],
    )
