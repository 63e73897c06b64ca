"""The FastAPI application."""

from importlib.metadata import version

from fastapi import APIRouter, FastAPI, Response

from ahi_viene.account.router import router as account_router
from ahi_viene.activity.router import router as activity_router
from ahi_viene.auth.google_router import router as google_router
from ahi_viene.auth.router import router as auth_router
from ahi_viene.background import run_background_jobs
from ahi_viene.billing.router import router as billing_router
from ahi_viene.catalogue.router import router as catalogue_router
from ahi_viene.context import AppContext
from ahi_viene.deletion.router import router as deletion_router
from ahi_viene.errors import ErrorBody, add_error_handlers
from ahi_viene.favourites.router import router as favourites_router
from ahi_viene.limits import RequestLimitMiddleware
from ahi_viene.logs import RequestLogMiddleware
from ahi_viene.pages.router import router as pages_router
from ahi_viene.points.router import router as points_router
from ahi_viene.push.router import router as push_router
from ahi_viene.reports.router import router as reports_router
from ahi_viene.trips.router import router as trips_router

health_router = APIRouter(tags=["health"])


@health_router.get("/health", status_code=204)
@health_router.head("/health", status_code=204, include_in_schema=False)
async def get_health() -> Response:
    return Response(status_code=204)


ROUTERS = (
    health_router,
    activity_router,
    trips_router,
    reports_router,
    auth_router,
    account_router,
    points_router,
    favourites_router,
    catalogue_router,
    google_router,
    billing_router,
    push_router,
    deletion_router,
    pages_router,
)


def create_api() -> FastAPI:
    """Create the routes and error handlers, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Ahí Viene",
        version=version("ahi-viene"),
        openapi_url=None,
        lifespan=run_background_jobs,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused"}},
        generate_unique_id_function=lambda route: route.name,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    return app


def create_app(context: AppContext) -> FastAPI:
    app = create_api()
    app.state.context = context
    app.add_middleware(RequestLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
