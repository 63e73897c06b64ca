from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from ahi_viene.activity.schemas import LatestActivity, RouteActivity
from ahi_viene.context import get_context
from ahi_viene.schemas import RouteId

router = APIRouter(prefix="/reports", tags=["reports"])

# These handlers take most of the traffic, so they skip dependency resolution and return bytes.


@router.get("", response_model=RouteActivity)
async def get_route_activity(
    request: Request, route_id: Annotated[RouteId, Query(alias="routeId")]
) -> Response:
    """Return a route's vehicles and anonymous reports. Errors: 404 `route_not_found`."""
    context = await get_context(request)
    route = context.catalogue.get_route(route_id)
    snapshot = await context.activity.get_snapshot()
    response = snapshot.get_route_response(route, context.clock.now())
    return Response(response.body, media_type="application/json")


@router.get("/latest", response_model=LatestActivity)
async def get_latest_activity(request: Request) -> Response:
    """Return the time of the latest observation of each route that has a live one."""
    context = await get_context(request)
    snapshot = await context.activity.get_snapshot()
    response = snapshot.get_latest_response(context.clock.now())
    return Response(response.body, media_type="application/json")
