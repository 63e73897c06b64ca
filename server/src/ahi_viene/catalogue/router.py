from typing import Annotated

from fastapi import APIRouter, Header, Query, Response

from ahi_viene.catalogue.schemas import Catalogue
from ahi_viene.context import Context

router = APIRouter(tags=["catalogue"])


@router.get("/catalogue", response_model=Catalogue)
def get_catalogue(
    context: Context,
    since: Annotated[
        str, Query(max_length=100, description="The revision that the caller has.")
    ] = "",
    accept_encoding: Annotated[str, Header(include_in_schema=False)] = "",
) -> Response:
    """Return the sections of the catalogue that differ from revision `since`."""
    is_compressed = "gzip" in accept_encoding
    headers = {"Vary": "Accept-Encoding", "Cache-Control": "no-store"}
    if is_compressed:
        headers["Content-Encoding"] = "gzip"
    body = context.catalogue.get_body(since, is_compressed=is_compressed)
    return Response(body, headers=headers, media_type="application/json")
