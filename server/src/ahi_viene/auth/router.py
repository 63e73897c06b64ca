from anyio.to_thread import run_sync
from fastapi import APIRouter, Depends

from ahi_viene.auth import service
from ahi_viene.auth.schemas import AuthSession, LoginRequest, RegisterRequest
from ahi_viene.auth.sessions import TokenHash, revoke_session
from ahi_viene.auth.throttle import limit_sign_ins
from ahi_viene.context import Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/register", status_code=201, dependencies=[Depends(limit_sign_ins)])
async def register_user(body: RegisterRequest, context: Context) -> AuthSession:
    """Create a password account. Errors: 409 `email_taken`."""
    limiter = context.rate_limits.password_threads
    return await run_sync(service.register_user, context, body, limiter=limiter)


@router.post("/login", dependencies=[Depends(limit_sign_ins)])
async def log_in_user(body: LoginRequest, context: Context) -> AuthSession:
    """Open a session. Errors: 401 `invalid_credentials`, 403 `account_disabled`."""
    limiter = context.rate_limits.password_threads
    return await run_sync(service.log_in_user, context, body, limiter=limiter)


@router.post("/logout", status_code=204)
def log_out_user(token_hash: TokenHash, context: Context) -> None:
    """Revoke the bearer token. Repeating the call has no effect."""
    with context.database.write() as session:
        revoke_session(session, token_hash)
