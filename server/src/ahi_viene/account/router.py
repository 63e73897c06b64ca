from fastapi import APIRouter

from ahi_viene.account.schemas import User, UserUpdate
from ahi_viene.account.service import describe_user
from ahi_viene.auth.sessions import TokenHash, lock_current_user
from ahi_viene.context import Context
from ahi_viene.trips.service import resolve_vehicle_id

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
def get_me(token_hash: TokenHash, context: Context) -> User:
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        profile = describe_user(session, user, context.clock.now())
    return _resolve_active_trip(context, profile)


@router.patch("")
def update_me(body: UserUpdate, token_hash: TokenHash, context: Context) -> User:
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        user.display_name = body.display_name
        profile = describe_user(session, user, context.clock.now())
    return _resolve_active_trip(context, profile)


def _resolve_active_trip(context: Context, profile: User) -> User:
    if profile.active_trip:
        profile.active_trip = resolve_vehicle_id(context, profile.active_trip)
    return profile
