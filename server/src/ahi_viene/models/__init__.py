"""SQLAlchemy models, one module per feature."""

import importlib
import pkgutil

from sqlalchemy import MetaData

from ahi_viene.models.base import Base


def load_metadata() -> MetaData:
    """Import every model, and return the metadata that then lists all tables."""
    for module in pkgutil.iter_modules(__path__, prefix=f"{__name__}."):
        importlib.import_module(module.name)
    return Base.metadata
