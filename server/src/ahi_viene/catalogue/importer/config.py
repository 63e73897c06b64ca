"""catalogue.toml: what the maintainer states in addition to the feeds and route maps."""

import datetime
import tomllib
from decimal import Decimal
from pathlib import Path
from typing import Annotated

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, ValidationError

from ahi_viene.catalogue.importer.errors import CatalogueImportError
from ahi_viene.catalogue.schemas import Fare
from ahi_viene.models.catalogue import PaymentMethod, TransportMode

CONFIG_FILE_NAME = "catalogue.toml"

AttributeNames = Annotated[
    list[str], BeforeValidator(lambda value: [value] if isinstance(value, str) else value)
]


class _Section(BaseModel):
    model_config = ConfigDict(extra="forbid")


class SourceConfig(_Section):
    name: str | None = None
    date: datetime.date | None = None
    is_sample: bool = False


class AgencyOverride(_Section):
    mode: TransportMode | None = None
    fare_id: str | None = None
    color: str | None = Field(default=None, pattern=r"^#[0-9A-Fa-f]{6}$")


class RouteOverride(AgencyOverride):
    code: str | None = None
    name: str | None = None
    headsigns: list[str] = Field(default=[], max_length=2)


class FareConfig(_Section):
    amount_mxn: Decimal | None = Field(default=None, ge=0, max_digits=8, decimal_places=2)
    valid_from: datetime.date | None = None
    payment_methods: list[PaymentMethod] = []
    transfer_free: bool = False
    transfer_free_from: list[str] = []
    transfer_discount_percent: int | None = Field(default=None, ge=1, le=100)


class RouteMapsConfig(_Section):
    """Attribute names in the route maps."""

    route_id: str = "route_id"
    route_code: str = "code"
    route_name: str = "name"
    agency_id: str = "agency_id"
    stop_id: str = "stop_id"
    stop_name: AttributeNames = ["name"]


class CatalogueConfig(_Section):
    source: SourceConfig = SourceConfig()
    agencies: dict[str, AgencyOverride] = {}
    routes: dict[str, RouteOverride] = {}
    fares: dict[str, FareConfig] = {}
    route_maps: RouteMapsConfig = RouteMapsConfig()


def read_config(path: Path) -> CatalogueConfig:
    try:
        document = tomllib.loads(path.read_text(encoding="utf-8-sig"), parse_float=Decimal)
        return CatalogueConfig.model_validate(document)
    except OSError as error:
        raise CatalogueImportError(f"{path}: {error.strerror}") from error
    except UnicodeDecodeError as error:
        raise CatalogueImportError(f"{path.name}: not UTF-8 text; save it as UTF-8") from error
    except tomllib.TOMLDecodeError as error:
        raise CatalogueImportError(f"{path.name}: {error}") from error
    except ValidationError as error:
        causes = (
            f"{path.name}, {'.'.join(map(str, item['loc']))} = {item['input']!r}: {item['msg']}"
            for item in error.errors()
        )
        raise CatalogueImportError("\n".join(causes)) from error


def merge_fares(fares: list[Fare], config: CatalogueConfig) -> list[Fare]:
    """Return `fares` with those of `config` added, or replacing the fare with the same id."""
    fares_by_id = {fare.id: fare for fare in fares}
    for fare_id, fare_config in config.fares.items():
        fares_by_id[fare_id] = Fare(id=fare_id, **fare_config.model_dump())

    references = [
        *((f"agencies.{key}.fare_id", value.fare_id) for key, value in config.agencies.items()),
        *((f"routes.{key}.fare_id", value.fare_id) for key, value in config.routes.items()),
        *(
            (f"fares.{key}.transfer_free_from", fare_id)
            for key, value in config.fares.items()
            for fare_id in value.transfer_free_from
        ),
    ]
    for key, referenced_id in references:
        if referenced_id is not None and referenced_id not in fares_by_id:
            raise CatalogueImportError(
                f"{CONFIG_FILE_NAME}, {key}: fare {referenced_id!r} is not defined"
            )
    return list(fares_by_id.values())
