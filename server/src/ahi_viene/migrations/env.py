"""Alembic's entry point. The `alembic` command uses the database that DATABASE_URL names."""

import importlib
import pkgutil

from alembic import context

from ahi_viene import models
from ahi_viene.database import Database
from ahi_viene.models.base import Base
from ahi_viene.settings import Settings

for module in pkgutil.iter_modules(models.__path__, prefix=f"{models.__name__}."):
    importlib.import_module(module.name)

database = context.config.attributes.get("database") or Database(Settings().database_url)
with database.write() as session:
    context.configure(session.connection(), target_metadata=Base.metadata, render_as_batch=True)
    context.run_migrations()
