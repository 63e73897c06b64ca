"""Credentials of the two stores. A store is either configured completely or not at all."""

from pydantic import Field, FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True)

    product_id: str = Field(default="premium_monthly", alias="PREMIUM_PRODUCT_ID")


class AppStoreSettings(StoreSettings):
    # An alias, unlike env_prefix, puts the variable's full name in validation errors.
    model_config = SettingsConfigDict(alias_generator=lambda name: f"APP_STORE_{name.upper()}")

    bundle_id: str
    app_id: int
    issuer_id: str
    key_id: str
    private_key_file: FilePath
    root_certificate_file: FilePath


class GooglePlaySettings(StoreSettings):
    model_config = SettingsConfigDict(alias_generator=lambda name: f"GOOGLE_PLAY_{name.upper()}")

    package_name: str
    service_account_file: FilePath
    notification_audience: str
    notification_email: str
