"""Settings, read from environment variables of the same name in upper case."""

from typing import Literal

from pydantic import IPvAnyNetwork, PositiveInt, field_validator
from pydantic_settings import BaseSettings
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DRIVER_BY_SCHEME = {
    "sqlite": "sqlite",
    "postgres": "postgresql+psycopg",
    "postgresql": "postgresql+psycopg",
    "postgresql+psycopg": "postgresql+psycopg",
}


class Settings(BaseSettings):
    database_url: str = "sqlite:///ahi-viene.db"
    log_level: Literal["debug", "info", "warning", "error"] = "info"
    trusted_proxies: str = "127.0.0.1,::1"
    max_request_bytes: PositiveInt = 65_536
    requests_per_minute_per_address: PositiveInt = 30_000
    sign_ins_per_minute_per_address: PositiveInt = 120
    writes_per_minute_per_session: PositiveInt = 300
    google_client_ids: str = ""
    operator_name: str = "Ahí Viene"
    operator_email: str | None = None

    @field_validator("database_url")
    @classmethod
    def select_driver(cls, value: str) -> str:
        try:
            url = make_url(value)
            driver = DRIVER_BY_SCHEME[url.drivername]
        except (ArgumentError, KeyError) as error:
            raise ValueError("expected sqlite:///PATH or postgresql://USER@HOST/NAME") from error
        return url.set(drivername=driver).render_as_string(hide_password=False)

    @field_validator("trusted_proxies")
    @classmethod
    def validate_networks(cls, value: str) -> str:
        for network in filter(None, value.split(",")):
            IPvAnyNetwork(network.strip())  # type: ignore[operator]
        return value
