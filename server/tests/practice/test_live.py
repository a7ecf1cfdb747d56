import asyncio
from uuid import uuid4

import pytest

from tests.support.learner import get_error


def get_transfer_id(attempt):
    return attempt["live"]["situation"]["id"]


async def test_live_takes_a_transfer_of_the_situation_and_hides_its_guide(learner):
    attempt = await learner.reach_live("ask-2")

    assert (attempt["step"], get_transfer_id(attempt)) == ("live", "ask-transfer-2")
    assert attempt["live"]["result"] is None


async def test_a_double_tap_assigns_one_transfer(learner):
    attempt = await learner.answer_step(await learner.reach_think(), "rebuild")
    path = f"/attempts/{attempt['id']}/live"

    first, second = await asyncio.gather(learner.post(path), learner.post(path))

    assert first == second


async def test_transfers_are_unseen_first_and_then_the_least_recently_tried(learner):
    attempts = [await learner.complete_loop("ask-2") for _ in range(4)]

    assert [get_transfer_id(attempt)[-1] for attempt in attempts] == ["2", "1", "3", "2"]


@pytest.mark.parametrize(("score", "expected"), [(70, True), (69, False)])
async def test_live_succeeds_from_70_and_completes_the_loop_either_way(
    learner, ai_provider, score, expected
):
    ai_provider.score = score

    attempt = await learner.complete_loop()

    assert (attempt["step"], attempt["liveSuccess"]) == ("done", expected)
    assert attempt["live"]["result"]["day"]["loopsCompleted"] == 1


async def test_the_result_has_missed_objectives_and_the_model_answers(learner, ai_provider):
    ai_provider.score = 40

    result = (await learner.complete_loop())["live"]["result"]

    assert result["answer"]["objectives"][1] == {"label": "Ask the price", "isMet": False}
    assert result["guide"]["modelAnswers"][0]["text"] == "Model answer 1 of ask-transfer-1."


async def test_a_possibly_misheard_failure_gives_another_try(learner, ai_provider):
    attempt = await learner.reach_live()
    ai_provider.score, ai_provider.is_possibly_misheard = 40, True
    ai_provider.transcript_text = "A thicket"

    attempt = (await learner.send_recording(attempt, "live")).json()

    assert (attempt["step"], attempt["live"]["misheardTranscript"]) == ("live", "A thicket")
    assert (await learner.get("/home"))["canDos"] == []


async def test_the_try_after_a_misheard_one_counts_once(learner, ai_provider):
    attempt = await learner.reach_live()
    ai_provider.score, ai_provider.is_possibly_misheard = 40, True
    await learner.send_recording(attempt, "live")
    ai_provider.score, ai_provider.is_possibly_misheard = 90, False

    live = (await learner.answer_step(attempt, "live"))["live"]

    assert (live["misheardTranscript"], live["result"]["canDo"]["transferTries"]) == (None, 1)


async def test_simultaneous_repeats_get_the_same_result_and_count_once(learner, ai_provider):
    attempt, answer_id = await learner.reach_live(), str(uuid4())
    ai_provider.delay_seconds = 0.02

    first, second = await asyncio.gather(
        *(learner.answer_step(attempt, "live", id=answer_id) for _ in range(2))
    )

    assert first == second
    assert (await learner.get("/home"))["today"]["loopsCompleted"] == 1


async def test_two_different_simultaneous_answers_count_once(learner, ai_provider):
    attempt = await learner.reach_live()
    ai_provider.delay_seconds = 0.02

    responses = await asyncio.gather(*(learner.send_answer(attempt, "live") for _ in range(2)))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (await learner.get("/home"))["canDos"][0]["transferTries"] == 1


async def test_loops_that_finish_together_all_count(learner):
    attempts = [await learner.reach_live(f"ask-{number}") for number in (1, 2, 3)]

    await asyncio.gather(*(learner.answer_step(attempt, "live") for attempt in attempts))

    home = await learner.get("/home")
    assert (home["today"]["loopsCompleted"], home["canDos"][0]["transferSuccesses"]) == (3, 3)


async def test_a_retry_is_one_more_try_and_not_a_loop(learner, ai_provider):
    ai_provider.score = 40
    failed = await learner.complete_loop()
    ai_provider.score = 90

    retry = await learner.start_attempt(failed["live"]["result"]["retrySituationId"])
    result = (await learner.answer_step(retry, "live"))["live"]["result"]

    assert (retry["kind"], retry["step"], retry["think"]) == ("retry", "live", None)
    assert get_transfer_id(retry) != get_transfer_id(failed)
    assert (result["canDo"]["transferTries"], result["day"]["loopsCompleted"]) == (2, 1)


async def test_a_transfer_cannot_be_started_without_a_failure(learner):
    body = {"id": str(uuid4()), "situationId": "ask-transfer-1"}

    response = await learner.request("POST", "/attempts", json=body)

    assert get_error(response) == (409, "retry_unavailable")
