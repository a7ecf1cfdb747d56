import asyncio
import unicodedata
from uuid import uuid4

import pytest
from sqlalchemy import text

from malmun.ai.errors import FeedbackUnavailableError
from malmun.practice.answers import AI_LIMIT
from tests.support.feedback import build_item, get_say_items
from tests.support.learner import get_error


async def test_a_typed_answer_opens_think_and_is_marked_typed(learner):
    attempt = await learner.reach_think(text="One ticket")

    assert (attempt["step"], attempt["sayTranscript"]) == ("think", "One ticket")
    assert attempt["isTyped"]


async def test_a_recording_is_transcribed_and_not_marked_typed(learner, ai_provider):
    ai_provider.transcript_text = "Two tickets"

    attempt = (await learner.send_recording(await learner.start_attempt(), "say")).json()

    assert (attempt["sayTranscript"], attempt["isTyped"]) == ("Two tickets", False)


async def test_think_reveals_the_guide(learner):
    guide = (await learner.reach_think())["think"]["guide"]

    assert guide["translation"]["promptText"] == "번역 지시문"
    assert guide["objectiveLabels"] == ["Ask for a ticket", "Ask the price"]
    assert guide["modelAnswers"][0]["text"] == "Model answer 1 of ask-1."
    assert guide["skill"]["explanation"] == "How to ask"


@pytest.mark.parametrize(
    ("corrected", "confidence", "expected"),
    [("an apple", 0.7, True), ("an apple", 0.69, False), ("a apple", 0.99, False)],
)
async def test_an_item_is_confirmed_by_confidence_and_a_change(
    learner, ai_provider, corrected, confidence, expected
):
    ai_provider.items = (build_item("a apple", "a apple", corrected, confidence),)

    attempt = await learner.reach_think(text="a apple")

    assert get_say_items(attempt)[0]["confirmed"] is expected


async def test_a_span_counts_code_points(learner, ai_provider):
    ai_provider.items = (build_item("🍎 a apple", "a apple", "an apple"),)

    attempt = await learner.reach_think(text="🍎 a apple")

    assert get_say_items(attempt)[0]["span"] == {"startIndex": 2, "endIndex": 9}


async def test_reasons_follow_a_change_of_interface_language(learner, ai_provider):
    ai_provider.items = (build_item("a apple", "a apple", "an apple"),)
    attempt = await learner.reach_think(text="a apple")

    await learner.update_profile(uiLang="ko")

    assert get_say_items(attempt)[0]["reason"] == "Reason"
    assert get_say_items(await learner.get_attempt(attempt))[0]["reason"] == "이유"


async def test_text_is_trimmed_and_composed_before_its_length_is_checked(learner):
    composed = "각" * 1000

    attempt = await learner.reach_think(text=f" {unicodedata.normalize('NFD', composed)}\n")

    assert attempt["sayTranscript"] == composed


@pytest.mark.parametrize("answer_text", ["", " \n ", "a\0b", "x" * 1001, None])
async def test_invalid_text_is_refused(learner, answer_text):
    response = await learner.send_answer(await learner.start_attempt(), "say", answer_text)

    assert get_error(response) == (422, "invalid_request")


async def test_saying_it_again_replaces_the_misheard_answer(learner, ai_provider):
    attempt = await learner.start_attempt()
    await learner.send_recording(attempt, "say")
    ai_provider.items = ()

    attempt = await learner.answer_step(attempt, "say", "What I said")

    assert (attempt["sayTranscript"], attempt["isTyped"]) == ("What I said", True)
    assert get_say_items(attempt) == []


async def test_being_stuck_opens_think_unscored(learner):
    attempt = await learner.start_attempt()

    attempt = await learner.post(f"/attempts/{attempt['id']}/stuck")

    assert (attempt["step"], attempt["think"]["answer"]) == ("think", None)
    assert len(attempt["think"]["guide"]["modelAnswers"]) == 2


async def test_a_repeated_request_returns_the_result_without_the_provider(learner, ai_provider):
    attempt, answer_id = await learner.start_attempt(), str(uuid4())
    first = await learner.answer_step(attempt, "say", id=answer_id)
    ai_provider.error = FeedbackUnavailableError("unavailable")

    assert await learner.answer_step(attempt, "say", id=answer_id) == first


async def test_a_late_repeat_does_not_undo_a_newer_answer(learner):
    attempt, answer_id = await learner.start_attempt(), str(uuid4())
    await learner.answer_step(attempt, "say", "Old", id=answer_id)
    await learner.answer_step(attempt, "say", "New")

    attempt = await learner.answer_step(attempt, "say", "Old", id=answer_id)

    assert attempt["sayTranscript"] == "New"


async def test_simultaneous_answers_leave_one_current_answer(learner, ai_provider, connection):
    attempt = await learner.start_attempt()
    ai_provider.delay_seconds = 0.02

    await asyncio.gather(*(learner.answer_step(attempt, "say") for _ in range(4)))

    assert connection.scalar(text("SELECT count(*) FROM answers WHERE is_current")) == 1


@pytest.mark.parametrize("error", [FeedbackUnavailableError("unavailable"), RuntimeError()])
async def test_a_provider_failure_keeps_the_attempt_at_say(learner, ai_provider, error):
    attempt = await learner.start_attempt()
    ai_provider.error = error

    assert get_error(await learner.send_answer(attempt, "say")) == (503, "feedback_unavailable")
    assert await learner.get_attempt(attempt) == attempt


async def test_a_failed_answer_can_be_retried_with_its_id(learner, ai_provider):
    attempt, answer_id = await learner.start_attempt(), str(uuid4())
    ai_provider.error = FeedbackUnavailableError("unavailable")
    await learner.send_recording(attempt, "say", id=answer_id)
    ai_provider.error = None

    response = await learner.send_recording(attempt, "say", id=answer_id)

    assert response.json()["step"] == "think"


async def test_one_timeout_covers_all_calls_of_an_answer(learner, ai_provider, settings):
    settings.feedback_timeout_seconds = 0.1
    ai_provider.delay_seconds = 0.06

    response = await learner.send_recording(await learner.start_attempt(), "say")

    assert get_error(response) == (503, "feedback_unavailable")


async def test_no_connection_is_held_during_the_ai_call(app, learner, ai_provider, monkeypatch):
    connection_counts = []
    analyse_transcript = ai_provider.analyse_transcript

    async def count_and_analyse(transcript, rubric):
        connection_counts.append(app.state.engine.pool.checkedout())
        return await analyse_transcript(transcript, rubric)

    monkeypatch.setattr(ai_provider, "analyse_transcript", count_and_analyse)

    await learner.reach_think()

    assert connection_counts == [0]


async def test_answers_are_rate_limited(learner, connection):
    attempt = await learner.reach_think()
    connection.execute(
        text("UPDATE rate_limit_counters SET request_count = :count"),
        {"count": AI_LIMIT.max_per_account},
    )

    assert get_error(await learner.send_answer(attempt, "rebuild")) == (429, "rate_limited")
