from typing import Annotated

from pydantic import Field, StringConstraints

from ahi_viene import rules
from ahi_viene.account.schemas import DisplayName, User
from ahi_viene.schemas import ApiModel

Email = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True,
        to_lower=True,
        max_length=254,
        pattern=r"^[^@\s\x00-\x1f]+@[^@\s\x00-\x1f]+\.[^@\s\x00-\x1f]+$",
    ),
]


class RegisterRequest(ApiModel):
    email: Email
    password: str = Field(
        min_length=rules.PASSWORD_MIN_LENGTH, max_length=rules.PASSWORD_MAX_LENGTH
    )
    display_name: DisplayName


class LoginRequest(ApiModel):
    email: Email
    password: str = Field(min_length=1, max_length=rules.PASSWORD_MAX_LENGTH)


class AuthSession(ApiModel):
    token: str
    user: User
