"""Headings inside Monterrey's stop names, such as "Av. Colón OTE - PTE · Juárez"."""

import re

_COMPASS_VECTORS = {
    "nte": (1, 0),
    "norte": (1, 0),
    "sur": (-1, 0),
    "ote": (0, 1),
    "oriente": (0, 1),
    "pte": (0, -1),
    "poniente": (0, -1),
}
_COMPASS_WORD = "|".join(_COMPASS_VECTORS)
# The published names sometimes omit the space before the heading: "Ruiz CortinesPTE - OTE".
_HEADING_PATTERN = re.compile(
    rf"(?:\(|\b|(?<=[a-záéíóú])(?=[A-Z]))"
    rf"(?i:({_COMPASS_WORD})\.?\s*[-\u2013]\s*({_COMPASS_WORD})\b\.?\)?)"
    rf"(?=\s*(?:[·/,(-]|$))"
)


def parse_heading(name: str) -> tuple[int, int] | None:
    """Return the (north, east) direction of travel that `name` states, if any."""
    match = _HEADING_PATTERN.search(name)
    if match is None:
        return None
    origin, destination = (_COMPASS_VECTORS[word.lower()] for word in match.groups())
    return destination if origin == (-destination[0], -destination[1]) else None


def remove_heading(name: str) -> str:
    """Return `name` as riders see it: without its heading and with single spaces."""
    return " ".join((_HEADING_PATTERN.sub("", name) or name).split())
