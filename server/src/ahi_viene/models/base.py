"""The declarative base and the column types that behave alike on SQLite and PostgreSQL."""

import enum
from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from sqlalchemy import DateTime, Dialect, Double, Enum, ForeignKey, MetaData, TypeDecorator
from sqlalchemy.orm import DeclarativeBase, mapped_column


class UtcDateTime(TypeDecorator[datetime]):
    """An instant, stored as UTC without a time zone because SQLite would drop it."""

    impl = DateTime
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: Dialect) -> datetime | None:
        return None if value is None else value.replace(tzinfo=UTC)


def _get_enum_values(members: type[enum.StrEnum]) -> list[str]:
    return [member.value for member in members]


class Base(DeclarativeBase):
    """In migrations, a `datetime` column is `sa.DateTime` and a `StrEnum` is `sa.String(32)`."""

    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map = {  # noqa: RUF012
        datetime: UtcDateTime,
        float: Double,
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=_get_enum_values
        ),
    }


UserReference = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]
