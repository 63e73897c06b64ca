"""Prints the OpenAPI document: `python -m ahi_viene.openapi`."""

import json
from typing import Any

from ahi_viene.app import create_api
from ahi_viene.rules import PUBLISHED_RULES


def create_openapi_document() -> dict[str, Any]:
    document = create_api().openapi()
    document["info"]["x-rules"] = PUBLISHED_RULES
    return document


if __name__ == "__main__":
    print(json.dumps(create_openapi_document(), indent=2))
