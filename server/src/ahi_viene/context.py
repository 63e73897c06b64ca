"""What a request handler needs from outside itself, handed to the application at creation."""

from dataclasses import dataclass, field
from typing import Annotated

from fastapi import Depends, Request
from pwdlib import PasswordHash

from ahi_viene.activity.cache import ActivityCache
from ahi_viene.catalogue.cache import CatalogueCache
from ahi_viene.clock import Clock
from ahi_viene.database import Database
from ahi_viene.limits import RateLimits
from ahi_viene.providers import Providers
from ahi_viene.settings import Settings


@dataclass
class AppContext:
    settings: Settings
    database: Database
    clock: Clock
    password_hasher: PasswordHash
    providers: Providers
    catalogue: CatalogueCache = field(init=False)
    activity: ActivityCache = field(init=False)
    rate_limits: RateLimits = field(init=False)

    def __post_init__(self) -> None:
        self.catalogue = CatalogueCache(self.database)
        self.activity = ActivityCache(self.database, self.catalogue, self.clock)
        self.rate_limits = RateLimits(self.settings, self.clock)


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
