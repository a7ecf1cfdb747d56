import asyncio
from uuid import uuid4

import pytest

from tests.support.feedback import get_say_items
from tests.support.learner import get_error


async def send_start(learner, attempt_id, situation_id="ask-1"):
    body = {"id": attempt_id, "situationId": situation_id}
    return await learner.request("POST", "/attempts", json=body)


async def test_a_new_attempt_reveals_only_the_prompt(learner):
    response = await send_start(learner, str(uuid4()))

    assert response.json()["step"] == "say"
    assert not any(text in response.text for text in ("번역", "Ask the price", "Model answer"))


async def test_a_repeated_start_returns_the_attempt_even_after_it_ends(learner):
    attempt = await learner.complete_loop()

    assert (await send_start(learner, attempt["id"])).json() == attempt


async def test_a_double_tap_starts_one_attempt(learner):
    first, second = await asyncio.gather(learner.start_attempt(), learner.start_attempt())

    assert first["id"] == second["id"]


async def test_starting_a_situation_resumes_its_draft(learner):
    draft = await learner.reach_think()

    assert await learner.start_attempt() == draft


async def test_an_unknown_situation_is_not_found(learner):
    assert get_error(await send_start(learner, str(uuid4()), "nothing")) == (404, "not_found")


async def test_discarding_a_draft_keeps_its_saved_items(learner):
    attempt = await learner.reach_think()
    await learner.put(f"/feedback/{get_say_items(attempt)[0]['id']}/save")

    await learner.request("DELETE", f"/attempts/{attempt['id']}")

    assert (await learner.get("/home"))["drafts"] == []
    assert len(await learner.list_review_items()) == 1


async def test_a_finished_attempt_cannot_be_discarded(learner):
    attempt = await learner.complete_loop()

    response = await learner.request("DELETE", f"/attempts/{attempt['id']}")

    assert get_error(response) == (409, "step_out_of_order")


async def test_attempts_are_listed_newest_first(learner):
    for situation_id in ("ask-1", "ask-2", "ask-3"):
        await learner.start_attempt(situation_id)

    first = await learner.get("/attempts", limit=2)
    second = await learner.get("/attempts", limit=2, cursor=first["nextCursor"])

    items = first["items"] + second["items"]
    assert [item["situation"]["id"] for item in items] == ["ask-3", "ask-2", "ask-1"]


@pytest.mark.parametrize("step", ["rebuild", "live"])
async def test_a_later_step_cannot_precede_say(learner, step):
    attempt = await learner.start_attempt()

    assert get_error(await learner.send_answer(attempt, step)) == (409, "step_out_of_order")
    assert await learner.get_attempt(attempt) == attempt


async def test_live_cannot_start_before_rebuild(learner):
    attempt = await learner.reach_think()

    response = await learner.request("POST", f"/attempts/{attempt['id']}/live")

    assert get_error(response) == (409, "step_out_of_order")


@pytest.mark.parametrize("step", ["say", "rebuild", "live"])
async def test_a_finished_attempt_takes_no_answer(learner, step):
    attempt = await learner.complete_loop()

    assert get_error(await learner.send_answer(attempt, step)) == (409, "step_out_of_order")


async def test_another_learner_cannot_see_or_change_an_attempt(learner, other_learner):
    attempt = await learner.reach_think()
    attempt_path = f"/attempts/{attempt['id']}"
    item_path = f"/feedback/{get_say_items(attempt)[0]['id']}"

    responses = [
        await send_start(other_learner, attempt["id"]),
        await other_learner.send_answer(attempt, "say"),
        await other_learner.send_recording(attempt, "say"),
        await other_learner.request("GET", attempt_path),
        await other_learner.request("DELETE", attempt_path),
        await other_learner.request("POST", f"{attempt_path}/stuck"),
        await other_learner.request("POST", f"{attempt_path}/live"),
        await other_learner.request("PUT", f"{attempt_path}/model-answers/say-0/save"),
        await other_learner.request("DELETE", f"{attempt_path}/model-answers/say-0/save"),
        await other_learner.request("PUT", f"{item_path}/save"),
        await other_learner.request("DELETE", f"{item_path}/save"),
        await other_learner.request("POST", f"{item_path}/report", json={"reason": "wrong"}),
    ]

    assert set(map(get_error, responses)) == {(404, "not_found")}
    assert await learner.get_attempt(attempt) == attempt
