from typing import Annotated

from fastapi import APIRouter, Path
from sqlalchemy import select

from ahi_viene.auth.sessions import TokenHash, get_current_user, lock_current_user
from ahi_viene.context import Context
from ahi_viene.favourites.schemas import Favourite, FavouriteList
from ahi_viene.models.favourite import FavouriteRoute
from ahi_viene.schemas import RouteId

router = APIRouter(prefix="/favourites", tags=["favourites"])

# A feed's route id may contain a slash, hence the `path` converter.
ROUTE_PATH = "/{routeId:path}"
RouteIdInPath = Annotated[RouteId, Path(alias="routeId")]


@router.get("")
def list_favourites(token_hash: TokenHash, context: Context) -> FavouriteList:
    """List the rider's saved routes, oldest first. Retired routes stay in the list."""
    with context.database.read() as session:
        user = get_current_user(session, token_hash)
        rows = session.scalars(
            select(FavouriteRoute)
            .where(FavouriteRoute.user_id == user.id)
            .order_by(FavouriteRoute.created_at, FavouriteRoute.route_id)
        )
        return FavouriteList(
            routes=[Favourite(route_id=row.route_id, created_at=row.created_at) for row in rows]
        )


@router.put(ROUTE_PATH, status_code=204)
def add_favourite(route_id: RouteIdInPath, token_hash: TokenHash, context: Context) -> None:
    """Save a route. Repeating the call has no effect. Errors: 404 `route_not_found`."""
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        if session.get(FavouriteRoute, (user.id, route_id)) is None:
            route = context.catalogue.get_route(route_id)
            now = context.clock.now()
            session.add(FavouriteRoute(user_id=user.id, route_id=route.id, created_at=now))


@router.delete(ROUTE_PATH, status_code=204)
def remove_favourite(route_id: RouteIdInPath, token_hash: TokenHash, context: Context) -> None:
    """Remove a saved route. Repeating the call has no effect."""
    with context.database.write() as session:
        user = lock_current_user(session, token_hash)
        if favourite := session.get(FavouriteRoute, (user.id, route_id)):
            session.delete(favourite)
