from fastapi import APIRouter, Depends
from pydantic import Field

from ahi_viene.auth import google_sign_in
from ahi_viene.auth.schemas import AuthSession
from ahi_viene.auth.service import open_session
from ahi_viene.auth.throttle import limit_sign_ins
from ahi_viene.context import Context
from ahi_viene.errors import ApiError
from ahi_viene.schemas import NO_CONTROL_CHARACTERS, ApiModel

router = APIRouter(prefix="/auth", tags=["auth"], dependencies=[Depends(limit_sign_ins)])


class NonceResult(ApiModel):
    nonce: str


class GoogleSignInRequest(ApiModel):
    id_token: str = Field(min_length=1, max_length=8192, pattern=NO_CONTROL_CHARACTERS)


@router.post("/nonce")
def create_nonce(context: Context) -> NonceResult:
    """Issue the value that the next Google ID token must carry in its `nonce` claim."""
    with context.database.write() as session:
        return NonceResult(nonce=google_sign_in.create_nonce(session, context.clock.now()))


@router.post("/google")
def sign_in_with_google(body: GoogleSignInRequest, context: Context) -> AuthSession:
    """Exchange a Google ID token for a session, creating the account at its first sign-in."""
    client_ids = context.providers.google_client_ids
    if not client_ids:
        raise ApiError(503, "google_not_configured", "This server has no GOOGLE_CLIENT_IDS.")
    verifier = context.providers.google_token_verifier
    identity = verifier.verify_token(body.id_token, audiences=client_ids)

    now = context.clock.now()
    with context.database.write() as session:
        google_sign_in.consume_nonce(session, identity.nonce, now)
        user = google_sign_in.lock_or_create_user(session, identity, now)
        return open_session(session, user, now)
