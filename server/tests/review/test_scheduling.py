from fractions import Fraction
from functools import reduce
from math import floor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from malmun.review.scheduling import INITIAL_SCHEDULE, Schedule, apply_grade

interval_days = st.integers(1, 3650)
ease_tenths = st.integers(13, 30)
schedules = st.builds(Schedule, interval_days, ease_tenths.map(lambda tenths: tenths / 10))
grade_lists = st.lists(st.sampled_from(["gotIt", "again"]), max_size=200)
property_settings = settings(deadline=None, database=None, derandomize=True, max_examples=300)


@pytest.mark.parametrize(
    ("schedule", "grade", "expected"),
    [
        (Schedule(1, 2.5), "gotIt", Schedule(3, 2.6)),
        (Schedule(3, 2.6), "gotIt", Schedule(8, 2.7)),
        (Schedule(25, 2.3), "gotIt", Schedule(58, 2.4)),
        (Schedule(1, 1.3), "gotIt", Schedule(1, 1.4)),
        (Schedule(3000, 3.0), "gotIt", Schedule(3650, 3.0)),
        (Schedule(40, 2.5), "again", Schedule(1, 2.3)),
        (Schedule(1, 1.4), "again", Schedule(1, 1.3)),
    ],
)
def test_a_grade_gives_the_specified_schedule(schedule, grade, expected):
    assert apply_grade(schedule, grade) == expected


@property_settings
@given(grade_lists)
def test_any_history_stays_within_the_bounds(grades):
    schedule = reduce(apply_grade, grades, INITIAL_SCHEDULE)

    assert 1 <= schedule.interval_days <= 3650
    assert 1.3 <= schedule.ease <= 3.0


@property_settings
@given(grade_lists)
def test_ease_accumulates_no_rounding_error(grades):
    ease = reduce(apply_grade, grades, INITIAL_SCHEDULE).ease

    assert ease == round(ease, 1)


@property_settings
@given(interval_days, ease_tenths)
def test_got_it_multiplies_by_the_previous_ease_and_rounds_half_up(days, tenths):
    expected_days = min(3650, floor(Fraction(days * tenths, 10) + Fraction(1, 2)))

    schedule = apply_grade(Schedule(days, tenths / 10), "gotIt")

    assert schedule == Schedule(expected_days, min(30, tenths + 1) / 10)


@property_settings
@given(interval_days, ease_tenths)
def test_again_resets_the_interval_and_lowers_the_ease(days, tenths):
    assert apply_grade(Schedule(days, tenths / 10), "again") == Schedule(
        1, max(13, tenths - 2) / 10
    )


@property_settings
@given(schedules)
def test_got_it_never_shortens_the_interval(schedule):
    assert apply_grade(schedule, "gotIt").interval_days >= schedule.interval_days
