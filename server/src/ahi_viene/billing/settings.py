"""Credentials of the two stores. A store is either configured completely or not at all."""

from collections.abc import Callable
from pathlib import Path
from typing import Annotated

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from cryptography.x509 import load_der_x509_certificate
from google.oauth2.service_account import Credentials
from pydantic import AfterValidator, Field, FilePath
from pydantic_settings import BaseSettings, SettingsConfigDict


def require_format(description: str, load_file: Callable[[Path], object]) -> AfterValidator:
    """Refuse a wrong file at start-up, where it would otherwise fail each rider's purchase."""

    def validate_file(path: Path) -> Path:
        try:
            load_file(path)
        except (OSError, TypeError, ValueError) as error:
            raise ValueError(f"expected a readable {description}") from error
        return path

    return AfterValidator(validate_file)


PrivateKeyFile = Annotated[
    FilePath,
    require_format(".p8 private key", lambda path: load_pem_private_key(path.read_bytes(), None)),
]
CertificateFile = Annotated[
    FilePath,
    require_format("DER certificate", lambda path: load_der_x509_certificate(path.read_bytes())),
]
ServiceAccountFile = Annotated[
    FilePath, require_format("service account JSON key", Credentials.from_service_account_file)
]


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
    private_key_file: PrivateKeyFile
    root_certificate_file: CertificateFile


class GooglePlaySettings(StoreSettings):
    model_config = SettingsConfigDict(alias_generator=lambda name: f"GOOGLE_PLAY_{name.upper()}")

    package_name: str
    service_account_file: ServiceAccountFile
    notification_audience: str
    notification_email: str
