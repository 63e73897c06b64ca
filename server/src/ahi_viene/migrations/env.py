"""Alembic's entry point. The `alembic` command uses the database that DATABASE_URL names."""

from alembic import context

from ahi_viene.database import Database
from ahi_viene.models import load_metadata
from ahi_viene.settings import Settings

database = context.config.attributes.get("database") or Database(Settings().database_url)
with database.write() as session:
    context.configure(session.connection(), target_metadata=load_metadata(), render_as_batch=True)
    context.run_migrations()
