from fastapi import APIRouter

from ahi_viene.auth.sessions import TokenHash
from ahi_viene.context import Context
from ahi_viene.reports import service
from ahi_viene.reports.schemas import ReportRequest, ReportResult

router = APIRouter(tags=["reports"])


@router.post("/reports", status_code=201)
def create_report(body: ReportRequest, token_hash: TokenHash, context: Context) -> ReportResult:
    """Report a vehicle. Resending an `id` returns the first result.

    Errors: 404 `route_not_found`; 422 `off_route`, `wrong_direction`, `rate_limited`.
    """
    return service.create_report(context, token_hash, body)
