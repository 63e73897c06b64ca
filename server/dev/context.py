from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

from ahi_viene.clock import Clock
from ahi_viene.context import AppContext
from ahi_viene.database import Database
from ahi_viene.settings import Settings
from dev.fake_providers import create_fake_providers


def create_dev_context(settings: Settings, database: Database, clock: Clock) -> AppContext:
    """Create a context with fake providers and the cheapest Argon2 parameters."""
    password_hasher = PasswordHash([Argon2Hasher(time_cost=1, memory_cost=8, parallelism=1)])
    return AppContext(settings, database, clock, password_hasher, create_fake_providers())
