"""The base class and field types shared by the API's request and response bodies."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

NO_CONTROL_CHARACTERS = r"^[^\x00-\x1f\x7f-\x9f]*$"
ROUTE_ID_MAX_LENGTH = 255

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
DirectionId = Literal[0, 1]
RouteId = Annotated[
    str, Field(min_length=1, max_length=ROUTE_ID_MAX_LENGTH, pattern=NO_CONTROL_CHARACTERS)
]


class ApiModel(BaseModel):
    """A JSON body: snake_case in Python, camelCase on the wire."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )
