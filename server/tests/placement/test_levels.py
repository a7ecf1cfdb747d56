import pytest

from malmun.placement.levels import compute_overall_level, compute_skill_level


@pytest.mark.parametrize(
    ("limit", "level_below", "level_at"),
    [(0.3, "A1", "A2"), (0.5, "A2", "B1"), (0.7, "B1", "B2"), (0.85, "B2", "C1")],
)
def test_a_level_starts_at_its_limit(limit, level_below, level_at):
    assert compute_skill_level([limit, limit - 0.001]) == level_below
    assert compute_skill_level([limit, limit]) == level_at


def test_a_mean_on_a_limit_does_not_fall_below_it_in_binary():
    assert compute_skill_level([0.57, 0.83]) == "B2"


@pytest.mark.parametrize(
    ("skill_levels", "expected_level"),
    [
        (["B1", "B1", "B1", "B1"], "B1"),
        (["C1", "A2", "B1", "A1"], "A2"),
        (["A1", "A1", "C1", "C1"], "B1"),
        (["C1", "C1", "C1", "A1"], "C1"),
    ],
)
def test_the_overall_level_is_the_median_rounded_down(skill_levels, expected_level):
    assert compute_overall_level(skill_levels) == expected_level
