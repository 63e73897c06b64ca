"""Comparison of column and attribute names."""

import functools


@functools.cache
def normalise_column_name(name: str) -> str:
    """Return `name` in a form that ignores letter case and spacing: " Stop ID" is "stop_id"."""
    return "_".join(name.lower().split())
