import pytest
from hypothesis import given
from hypothesis import strategies as st

from ahi_viene.points.levels import get_level, get_level_start_points


@pytest.mark.parametrize(
    ("points", "expected"), [(0, 1), (49, 1), (50, 2), (199, 2), (200, 3), (449, 3), (450, 4)]
)
def test_level_thresholds(points, expected):
    assert get_level(points) == expected


@given(st.integers(0, 10**9))
def test_points_lie_between_the_starts_of_their_level_and_the_next(points):
    level = get_level(points)

    assert get_level_start_points(level) <= points < get_level_start_points(level + 1)
