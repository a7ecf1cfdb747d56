import pytest

from malmun.ai.feedback import Span
from malmun.practice.comparison import find_changed_spans
from tests.support.feedback import build_item

FIRST_TEXT = "I want a apple"


async def test_rebuild_compares_with_the_first_try(learner, ai_provider):
    ai_provider.score = 58
    attempt = await learner.reach_think(text=FIRST_TEXT)
    ai_provider.score = 92

    attempt = await learner.answer_step(attempt, "rebuild", "I want an apple")

    rebuild = attempt["rebuild"]
    assert (attempt["step"], attempt["rebuildScore"], rebuild["firstScore"]) == ("rebuild", 92, 58)
    assert rebuild["changedSpans"] == [{"startIndex": 7, "endIndex": 9}]


async def test_the_score_shows_its_parts(learner, ai_provider):
    ai_provider.score = 80

    attempt = await learner.answer_step(await learner.reach_think(), "rebuild")

    score = attempt["rebuild"]["answer"]["score"]
    assert [score[part] for part in ("objectives", "skill", "accuracy")] == [
        {"points": 40, "maxPoints": 50},
        {"points": 20, "maxPoints": 25},
        {"points": 20, "maxPoints": 25},
    ]


async def test_a_second_rebuild_replaces_the_first(learner):
    attempt = await learner.answer_step(await learner.reach_think(), "rebuild", "Second")

    attempt = await learner.answer_step(attempt, "rebuild", "Third")

    assert attempt["rebuildTranscript"] == "Third"


async def test_rebuild_after_being_stuck_has_no_first_score(learner):
    attempt = await learner.start_attempt()
    await learner.post(f"/attempts/{attempt['id']}/stuck")

    rebuild = (await learner.answer_step(attempt, "rebuild"))["rebuild"]

    assert (rebuild["firstScore"], rebuild["points"], rebuild["changedSpans"]) == (None, [], [])


@pytest.mark.parametrize(
    ("rebuild_text", "score", "expected"),
    [
        pytest.param("An apple, please", 50, True, id="corrected"),
        pytest.param("I want some fruit", 90, True, id="rephrased"),
        pytest.param("I still want a apple", 90, False, id="repeated"),
        pytest.param("Nice weather", 20, False, id="off topic"),
    ],
)
async def test_a_point_is_fixed_by_the_correction_or_a_passing_rephrase(
    learner, ai_provider, rebuild_text, score, expected
):
    ai_provider.items = (build_item(FIRST_TEXT, "a apple", "an apple"),)
    attempt = await learner.reach_think(text=FIRST_TEXT)
    ai_provider.items, ai_provider.score = (), score

    attempt = await learner.answer_step(attempt, "rebuild", rebuild_text)

    assert attempt["rebuild"]["points"][0]["isFixed"] is expected


@pytest.mark.parametrize(
    ("rebuild_text", "score", "expected"),
    [("오늘 안공부해요", 90, False), ("오늘 공부안해요", 50, True)],
)
async def test_korean_spacing_does_not_decide_whether_a_point_is_fixed(
    learner, ai_provider, rebuild_text, score, expected
):
    first_text = "오늘 안 공부해요"
    ai_provider.items = (build_item(first_text, "안 공부해요", "공부 안 해요"),)
    attempt = await learner.reach_think(text=first_text)
    ai_provider.items, ai_provider.score = (), score

    attempt = await learner.answer_step(attempt, "rebuild", rebuild_text)

    assert attempt["rebuild"]["points"][0]["isFixed"] is expected


async def test_a_missed_objective_is_fixed_when_it_is_met(learner, ai_provider):
    reason = "Missing: “Ask the price”."
    ai_provider.items = (build_item("Hello", "Hello", "How much?", 0.5, "objective", reason),)
    attempt = await learner.reach_think(text="Hello")
    ai_provider.items = ()

    attempt = await learner.answer_step(attempt, "rebuild", "Hello, what does it cost?")

    assert attempt["rebuild"]["points"][0]["isFixed"]


@pytest.mark.parametrize("apostrophe", "’‘`")
def test_case_punctuation_and_apostrophe_style_are_not_changes(apostrophe):
    assert find_changed_spans("i'd like tea", f"I{apostrophe}d like tea.") == []


def test_a_changed_korean_word_is_one_span():
    assert find_changed_spans("기차을 놓쳤어요", "방금 기차를 놓쳤어요") == [Span(0, 6)]
