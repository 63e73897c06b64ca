from fastapi import APIRouter

from ahi_viene.auth.sessions import TokenHash, lock_current_user
from ahi_viene.context import Context
from ahi_viene.deletion.service import disable_account

router = APIRouter(tags=["account"])


@router.post("/me/deletion", status_code=204)
def request_deletion(token_hash: TokenHash, context: Context) -> None:
    """Disable the caller's account at once. Maintenance removes the rest of its data."""
    with context.database.write() as session:
        disable_account(session, lock_current_user(session, token_hash), context.clock.now())
    context.activity.invalidate()
