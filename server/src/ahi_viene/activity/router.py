from fastapi import APIRouter, Request, Response

from ahi_viene.activity.schemas import LatestActivity, RouteActivity
from ahi_viene.context import get_context
from ahi_viene.errors import ApiError

router = APIRouter(prefix="/reports", tags=["reports"])

# These handlers take most of the traffic. They read the request themselves and return cached
# bytes, because FastAPI's parameter resolution would cost a quarter of each poll.
ROUTE_ID_PARAMETER = {
    "name": "routeId",
    "in": "query",
    "required": True,
    "schema": {"type": "string"},
}


@router.get("", response_model=RouteActivity, openapi_extra={"parameters": [ROUTE_ID_PARAMETER]})
async def get_route_activity(request: Request) -> Response:
    """Return a route's vehicles and anonymous reports. Errors: 404 `route_not_found`."""
    route_id = request.query_params.get("routeId")
    if not route_id:
        raise ApiError(422, "validation_error", "query.routeId: Field required")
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
