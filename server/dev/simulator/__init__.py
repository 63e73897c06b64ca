"""Simulated riders, who report and share trips through the public API."""
