from ahi_viene.clock import Clock
from ahi_viene.database import Database


class ActivityCache:
    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database

    def invalidate(self) -> None:
        """Make the next response of this process reflect the database. Call after the commit."""
