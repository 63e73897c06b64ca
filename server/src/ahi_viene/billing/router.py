from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool
from fastapi.security.utils import get_authorization_scheme_param
from pydantic import Field

from ahi_viene.auth.sessions import TokenHash
from ahi_viene.billing import service
from ahi_viene.context import Context
from ahi_viene.models.subscription import Store
from ahi_viene.schemas import NO_CONTROL_CHARACTERS, ApiModel

router = APIRouter(tags=["billing"])


class PurchaseRequest(ApiModel):
    store: Store
    receipt: str = Field(min_length=1, max_length=20_000, pattern=NO_CONTROL_CHARACTERS)


@router.post("/purchases", status_code=204)
def submit_purchase(body: PurchaseRequest, token_hash: TokenHash, context: Context) -> None:
    """Verify a receipt with its store and update the caller's entitlement. Idempotent."""
    service.verify_purchase(context, token_hash, body.store, body.receipt)


@router.post("/store-notifications/{store}")
async def receive_store_notification(store: Store, request: Request, context: Context) -> None:
    """Receive a notification in the store's own format, authenticated by the store's signature."""
    _, bearer_token = get_authorization_scheme_param(request.headers.get("Authorization"))
    body = await request.body()
    await run_in_threadpool(service.process_notification, context, store, body, bearer_token)
