from datetime import timedelta
from fractions import Fraction

import pytest
from hypothesis import given
from hypothesis import strategies as st

from malmun.progress.rules import is_can_do_achieved

PASS, FAIL = 90, 40


async def complete_loops(learner, ai_provider, *scores):
    results = []
    for score in scores:
        ai_provider.score = score
        results.append((await learner.complete_loop())["live"]["result"])
    return results


@given(st.integers(0, 200), st.integers(0, 200))
def test_a_can_do_needs_three_successes_and_a_rate_of_60_percent(success_count, failure_count):
    try_count = success_count + failure_count
    expected = success_count >= 3 and Fraction(success_count, try_count) >= Fraction(3, 5)

    assert is_can_do_achieved(success_count, try_count) is expected


async def test_three_successes_out_of_four_achieve_the_can_do(learner, ai_provider):
    results = await complete_loops(learner, ai_provider, PASS, FAIL, PASS, PASS)

    can_do = (await learner.get("/home"))["canDos"][0]
    assert [result["isCanDoJustAchieved"] for result in results] == [False, False, False, True]
    assert (can_do["transferSuccesses"], can_do["transferTries"]) == (3, 4)
    assert can_do["evidenceCount"] == 3
    assert can_do["achievedAt"]


async def test_three_successes_out_of_six_need_two_more(learner, ai_provider):
    results = await complete_loops(learner, ai_provider, FAIL, FAIL, FAIL, PASS, PASS, PASS)

    can_do = results[-1]["canDo"]
    assert (can_do["achievedAt"], can_do["requiredSuccesses"]) == (None, 5)


async def test_an_achieved_can_do_stays_achieved(learner, ai_provider):
    results = await complete_loops(learner, ai_provider, PASS, PASS, PASS, FAIL, FAIL, FAIL)

    assert results[-1]["canDo"]["achievedAt"] == results[2]["canDo"]["achievedAt"]
    assert not results[-1]["isCanDoJustAchieved"]


@pytest.mark.parametrize(
    ("earlier_score", "later_score", "has_retry"), [(FAIL, PASS, False), (PASS, FAIL, True)]
)
async def test_the_later_try_decides_the_retry_when_an_earlier_one_arrives_last(
    learner, ai_provider, clock, earlier_score, later_score, has_retry
):
    attempt = await learner.reach_live("ask-2")
    recorded_at = clock.get_time().isoformat()
    clock.advance_time(timedelta(hours=1))
    await complete_loops(learner, ai_provider, later_score)
    ai_provider.score = earlier_score

    await learner.answer_step(attempt, "live", recordedAt=recorded_at)

    assert ((await learner.get("/home"))["recommendation"]["reason"] == "retry") is has_retry
