"""SQLAlchemy models, one module per feature."""
