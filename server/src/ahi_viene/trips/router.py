from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Header, Path, Response

from ahi_viene.auth.sessions import TokenHash
from ahi_viene.context import Context
from ahi_viene.models.trip import TripState
from ahi_viene.trips import service
from ahi_viene.trips.schemas import PositionRequest, Trip, TripStartRequest, TripStopRequest

router = APIRouter(prefix="/trips", tags=["trips"])

TripId = Annotated[UUID, Path(alias="id")]


@router.post("", status_code=201)
def start_trip(body: TripStartRequest, token_hash: TokenHash, context: Context) -> Trip:
    """Start sharing a trip. If only the other direction is close, the trip takes that one.

    Errors: 404 `route_not_found`; 409 `trip_already_active`; 422 `off_route`.
    """
    return service.start_trip(context, token_hash, body)


@router.get("/{id}")
def get_trip(trip_id: TripId, token_hash: TokenHash, context: Context) -> Trip:
    """Return one of the rider's trips, until a day after its end. Errors: 404 `trip_not_found`."""
    return service.get_trip(context, token_hash, trip_id)


@router.post(
    "/{id}/positions",
    response_model=Trip,
    responses={204: {"description": "The trip is active and `Prefer` is `return=minimal`"}},
)
async def add_position(
    trip_id: TripId,
    body: PositionRequest,
    token_hash: TokenHash,
    context: Context,
    prefer: Annotated[str | None, Header()] = None,
) -> Trip | Response:
    """Send a position, and get the trip in its present state. Errors: 404 `trip_not_found`."""
    # A position's age counts from its arrival, not from the end of its wait for the database.
    received_at = context.clock.now()
    trip = await context.database.run_with_priority(
        lambda: service.add_position(context, token_hash, trip_id, body, received_at)
    )
    if prefer == "return=minimal" and trip.state is TripState.ACTIVE:
        return Response(status_code=204)
    return trip


@router.post("/{id}/stop")
def stop_trip(
    trip_id: TripId, token_hash: TokenHash, context: Context, body: TripStopRequest | None = None
) -> Trip:
    """End a trip and credit its points. Repeating the call has no effect."""
    return service.stop_trip(context, token_hash, trip_id, body.elapsed_seconds if body else None)
