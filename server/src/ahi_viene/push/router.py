from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import delete

from ahi_viene.auth.sessions import TokenHash, lock_current_user
from ahi_viene.context import Context
from ahi_viene.models.push_token import PushPlatform, PushToken
from ahi_viene.schemas import ApiModel

router = APIRouter(tags=["push"])


class PushTokenRequest(ApiModel):
    token: str = Field(max_length=1024, pattern=r"^[!-~]+$")
    platform: PushPlatform


@router.put("/me/push-token", status_code=204)
def register_push_token(body: PushTokenRequest, token_hash: TokenHash, context: Context) -> None:
    """Make `token` this session's only push token, taking it from its previous user if any."""
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        session.execute(
            delete(PushToken).where(
                (PushToken.token == body.token) | (PushToken.session_token_hash == token_hash)
            )
        )
        session.add(
            PushToken(
                token=body.token,
                platform=body.platform,
                user_id=user.id,
                session_token_hash=token_hash,
            )
        )
