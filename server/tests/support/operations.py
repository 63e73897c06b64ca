"""Every operation of openapi.json, with a valid request for each one that needs a session."""

import json
import re
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import MetaData

from ahi_viene.auth.sessions import hash_text
from tests.support.riders import ROUTE_ID, to_position

OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
OPERATIONS = [
    f"{method.upper()} {path}"
    for path, path_item in OPENAPI_DOCUMENT["paths"].items()
    for method in path_item
]
PUBLIC_OPERATIONS = {
    "GET /health",
    "GET /catalogue",
    "GET /reports",
    "GET /reports/latest",
    "GET /privacy",
    "GET /account-deletion",
    "POST /auth/register",
    "POST /auth/login",
    "POST /auth/nonce",
    "POST /auth/google",
    "POST /store-notifications/{store}",
}
PRIVATE_OPERATIONS = [name for name in OPERATIONS if name not in PUBLIC_OPERATIONS]

REPORT_ID = str(uuid4())
ON_ROUTE = {"routeId": ROUTE_ID, "directionId": 0, **to_position((100, 0))}
BODIES = {
    "POST /reports": {"id": REPORT_ID, "type": "saw_pass", **ON_ROUTE},
    "POST /trips": ON_ROUTE,
    "POST /trips/{}/positions": {"ageSeconds": 0, **to_position((200, 0))},
    "PATCH /me": {"displayName": "Carla"},
    "POST /purchases": {"store": "google_play", "receipt": '{"id": "subscription-1"}'},
    "PUT /me/push-token": {"token": "push-token-2", "platform": "ios"},
}


def send_operation(client, operation, *, trip_id=None, headers=None):
    method, template = operation.split()
    parameter = trip_id or uuid4() if template.startswith("/trips") else ROUTE_ID
    template = re.sub(r"\{\w+\}", "{}", template)
    return client.request(
        method,
        template.format(parameter),
        json=BODIES.get(f"{method} {template}"),
        params={"routeId": ROUTE_ID},
        headers=headers,
    )


def create_every_kind_of_data(rider):
    for response in (
        rider.request("POST", "/reports", BODIES["POST /reports"]),
        rider.request("POST", "/purchases", BODIES["POST /purchases"]),
        rider.request("PUT", "/me/push-token", {"token": "push-token-1", "platform": "ios"}),
        rider.request("PUT", f"/favourites/{ROUTE_ID}"),
        rider.start_trip(),
    ):
        response.raise_for_status()


def dump_database(database):
    """Return the text of every row, by table. Tables are reflected, so none can be missed."""
    with database.read() as session:
        metadata = MetaData()
        metadata.reflect(session.connection())
        return {
            name: sorted(repr(row) for row in session.execute(table.select()))
            for name, table in metadata.tables.items()
        }


def find_rider_rows(database, rider):
    """Return the rows, by table, that hold the rider's id, e-mail address or the hash of that."""
    identifiers = (rider.id, UUID(rider.id).hex, rider.email, hash_text(rider.email))
    rows_by_table = {
        name: [row for row in rows if any(value in row for value in identifiers)]
        for name, rows in dump_database(database).items()
    }
    return {name: rows for name, rows in rows_by_table.items() if rows}
