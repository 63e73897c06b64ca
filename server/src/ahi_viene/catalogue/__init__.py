"""Routes, stops and fares: their import, storage and publication."""
