from collections.abc import Sequence

from pydantic import TypeAdapter, ValidationError

from ahi_viene.auth.google_tokens import GoogleIdentity, InvalidGoogleTokenError


class FakeGoogleTokenVerifier:
    """Accepts the unsigned JSON of a `GoogleIdentity` as an ID token."""

    def verify_token(self, id_token: str, *, audiences: Sequence[str]) -> GoogleIdentity:
        try:
            return TypeAdapter(GoogleIdentity).validate_json(id_token)
        except ValidationError as error:
            raise InvalidGoogleTokenError("idToken is not a fake Google token.") from error
