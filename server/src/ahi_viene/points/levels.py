import math

from ahi_viene import rules


def get_level(points: int) -> int:
    return math.isqrt(points // rules.LEVEL_BASE_POINTS) + 1


def get_level_start_points(level: int) -> int:
    return rules.LEVEL_BASE_POINTS * (level - 1) ** 2
