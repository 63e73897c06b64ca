"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI document."""

import pytest
import schemathesis
from hypothesis import settings as hypothesis_settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import response_schema_conformance

from ahi_viene.openapi import create_openapi_document
from ahi_viene.settings import Settings

UNLIMITED = 10**6

schema = schemathesis.openapi.from_dict(create_openapi_document())


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        sign_ins_per_minute_per_address=UNLIMITED,
        writes_per_minute_per_session=UNLIMITED,
    )


@pytest.fixture
def sharing_rider(rider):
    rider.start_trip()
    return rider


@schema.parametrize()
@hypothesis_settings(max_examples=25)
def test_no_request_causes_a_server_error(case, client, sharing_rider):
    # Ids that exist let the generated values reach the rules, past the 404.
    if "id" in case.path_parameters:
        case.path_parameters["id"] = sharing_rider.trip_id
    if isinstance(case.body, dict) and case.body.get("routeId") == "0":
        case.body["routeId"] = "straight"

    response = case.call(app=client.app, headers=sharing_rider.headers)

    case.validate_response(response, checks=[not_a_server_error, response_schema_conformance])
