"""The city data directory under test: CITY_DATA_DIR, with the same default as `npm run dev`."""

import os
from pathlib import Path

_REPOSITORY_ROOT = Path(__file__).parents[3]
_MONTERREY_DIRECTORY = _REPOSITORY_ROOT.parent / "shared/data/monterrey"
_DEFAULT_DIRECTORY = _MONTERREY_DIRECTORY if _MONTERREY_DIRECTORY.exists() else "data/sample"

CITY_DIRECTORY = _REPOSITORY_ROOT / (os.environ.get("CITY_DATA_DIR") or _DEFAULT_DIRECTORY)
