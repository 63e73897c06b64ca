"""Verifies Google ID tokens, for riders' sign-in and for Pub/Sub push requests."""

from collections.abc import Sequence
from dataclasses import dataclass
from json import JSONDecodeError
from typing import Protocol

import jwt

from ahi_viene.errors import ApiError

CERTIFICATES_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ("accounts.google.com", "https://accounts.google.com")
CLOCK_SKEW_SECONDS = 60
DOWNLOAD_TIMEOUT_SECONDS = 5


class InvalidGoogleTokenError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "invalid_google_token", message)


@dataclass(frozen=True, kw_only=True)
class GoogleIdentity:
    subject: str
    verified_email: str | None
    given_name: str | None
    nonce: str | None


class GoogleTokenVerifier(Protocol):
    def verify_token(self, id_token: str, *, audiences: Sequence[str]) -> GoogleIdentity:
        """Return the token's identity or raise InvalidGoogleTokenError. Blocks on the network."""


class JwksTokenVerifier:
    """Checks tokens against Google's published keys. Each instance caches the key set."""

    def __init__(self, certificates_url: str = CERTIFICATES_URL) -> None:
        self._key_client = jwt.PyJWKClient(certificates_url, timeout=DOWNLOAD_TIMEOUT_SECONDS)

    def verify_token(self, id_token: str, *, audiences: Sequence[str]) -> GoogleIdentity:
        try:
            claims = jwt.decode(
                id_token,
                self._key_client.get_signing_key_from_jwt(id_token),
                algorithms=["RS256"],
                audience=audiences,
                issuer=ISSUERS,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "iat", "iss", "aud", "sub"]},
            )
        except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, JSONDecodeError) as error:
            message = "Google's signing keys could not be downloaded."
            raise ApiError(503, "google_unavailable", message) from error
        except jwt.PyJWTError as error:
            raise InvalidGoogleTokenError(f"idToken is invalid: {type(error).__name__}") from error
        return GoogleIdentity(
            subject=claims["sub"],
            verified_email=claims.get("email") if claims.get("email_verified") is True else None,
            given_name=claims.get("given_name"),
            nonce=claims.get("nonce"),
        )
