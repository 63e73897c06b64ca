from typing import Annotated

from fastapi import APIRouter, Query

from ahi_viene.auth.sessions import TokenHash, get_current_user
from ahi_viene.context import Context
from ahi_viene.points import service
from ahi_viene.points.schemas import ContributionPage

router = APIRouter(tags=["account"])


@router.get("/me/contributions")
def list_contributions(
    token_hash: TokenHash,
    context: Context,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{0,9}$")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 20,
) -> ContributionPage:
    """List the rider's contributions, newest first. `cursor` is a previous `nextCursor`."""
    with context.database.read() as session:
        user = get_current_user(session, token_hash)
        return service.list_contributions(session, user, cursor, limit)
