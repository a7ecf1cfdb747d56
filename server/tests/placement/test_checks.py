import asyncio
import json
from uuid import uuid4

import pytest

from malmun.ai.errors import NoSpeechError
from malmun.placement.bank import load_items
from tests.support.learner import get_body, get_error, register_learner
from tests.support.placement import (
    advance_to_skill,
    answer_item,
    complete_check,
    list_choices,
    send_answer,
    start_check,
)


def get_item_ids(placements):
    return {placement["item"]["id"] for placement in placements[:-1]}


async def get_level(learner):
    return (await learner.get("/me"))["level"]


async def test_a_check_has_two_items_for_each_skill(learner):
    placements = await complete_check(learner)

    assert [placement["item"]["skill"] for placement in placements[:-1]] == [
        skill for skill in ("listening", "reading", "writing", "speaking") for _ in range(2)
    ]


@pytest.mark.parametrize("language", ["en", "ko"])
@pytest.mark.parametrize(
    ("correct_counts", "ai_score", "expected_level"),
    [
        ((0, 0), 0, "A1"),
        ((0, 1), 40, "A2"),
        ((1, 0), 60, "B1"),
        ((1, 1), 80, "B2"),
        ((1, 2), 100, "C1"),
    ],
)
async def test_every_skill_reaches_every_level(
    learner, ai_provider, language, correct_counts, ai_score, expected_level
):
    await learner.update_profile(targetLang=language)
    ai_provider.score = ai_score

    result = (await complete_check(learner, correct_counts))[-1]["result"]

    assert set(result["skillLevels"].values()) == {expected_level}
    assert result["overallLevel"] == await get_level(learner) == expected_level


async def test_wrong_answers_and_skipped_speaking_give_a1(learner, ai_provider):
    ai_provider.score = 0
    placement = await advance_to_skill(learner, "speaking", correct_count=0)

    result = get_body(await send_answer(learner, placement, "skipped"))["result"]

    assert set(result["skillLevels"].values()) == {"A1"}


async def test_skipped_speaking_scores_0_and_completes_the_check(learner, ai_provider):
    ai_provider.score = 100
    placement = await advance_to_skill(learner, "speaking")

    result = get_body(await send_answer(learner, placement, "skipped"))["result"]

    assert (result["skillLevels"]["speaking"], result["overallLevel"]) == ("A1", "C1")


async def test_not_knowing_leads_to_the_easier_item(learner):
    placement = await start_check(learner)

    item = get_body(await send_answer(learner, placement, "chosen", choices=[None]))["item"]

    assert item["id"] in {item.id for item in load_items("en", "listening")["easier"]}


async def test_the_easier_open_item_alone_shows_at_most_a2(learner, ai_provider):
    ai_provider.score = 100
    placement = await advance_to_skill(learner, "writing")

    placement = get_body(await send_answer(learner, placement, "skipped"))
    while placement["item"]:
        placement = await answer_item(learner, placement)

    assert placement["result"]["skillLevels"]["writing"] == "A2"


async def test_no_response_holds_a_key_a_score_or_the_seed(learner):
    body = json.dumps(await complete_check(learner))

    for field in ("answer", "distractors", "topic", "points", "score", "seed", "branch"):
        assert f'"{field}"' not in body


async def test_a_check_resumes_with_the_same_item_and_option_order(learner):
    placement = await advance_to_skill(learner, "reading")

    assert await learner.get("/placement") == placement


async def test_a_repeated_start_keeps_the_answers(learner):
    placement = await advance_to_skill(learner, "reading")

    assert await learner.post("/placement/checks", id=placement["checkId"]) == placement


async def test_an_answer_cannot_be_changed(learner):
    placement = await start_check(learner)
    after_wrong_answer = await answer_item(learner, placement, correct_count=0)

    assert await answer_item(learner, placement) == after_wrong_answer


async def test_simultaneous_last_answers_create_one_result(learner):
    placement = await answer_item(learner, await advance_to_skill(learner, "speaking"))

    first, second = await asyncio.gather(*(answer_item(learner, placement) for _ in range(2)))

    assert first == second


@pytest.mark.parametrize(
    ("skill", "kind", "fields"),
    [("writing", "written", {"text": "My answer."}), ("speaking", "spoken", {})],
)
async def test_an_ai_failure_leaves_the_item_open(learner, ai_provider, skill, kind, fields):
    placement = await advance_to_skill(learner, skill)
    ai_provider.error = RuntimeError("model crashed")

    response = await send_answer(learner, placement, kind, **fields)

    assert get_error(response) == (503, "feedback_unavailable")
    assert await learner.get("/placement") == placement


async def test_silence_is_refused_and_not_scored(learner, ai_provider):
    placement = await advance_to_skill(learner, "speaking")
    ai_provider.error = NoSpeechError("no speech")

    assert get_error(await send_answer(learner, placement, "spoken")) == (422, "no_speech")
    assert await learner.get("/placement") == placement


@pytest.mark.parametrize(
    ("skill", "kind", "fields"),
    [
        ("listening", "written", {"text": "My answer."}),
        ("listening", "chosen", {"choices": [0, 1]}),
        ("listening", "chosen", {"choices": [4]}),
        ("writing", "chosen", {"choices": [0]}),
        ("writing", "written", {"text": " "}),
        ("speaking", "written", {"text": "My answer."}),
    ],
)
async def test_an_answer_that_does_not_fit_the_item_is_refused(learner, skill, kind, fields):
    placement = await advance_to_skill(learner, skill)

    response = await send_answer(learner, placement, kind, **fields)

    assert get_error(response) == (422, "invalid_request")


async def test_an_answer_to_a_later_item_is_refused(learner):
    placement = await start_check(learner)

    response = await send_answer(learner, placement, "skipped", itemId="en-writing-trip")

    assert get_error(response) == (409, "step_out_of_order")


async def test_another_learners_check_is_not_found(learner, other_learner):
    response = await send_answer(other_learner, await start_check(learner), "skipped")

    assert get_error(response) == (404, "not_found")


async def test_a_check_needs_a_target_language(client):
    learner = await register_learner(client)

    response = await learner.request("POST", "/placement/checks", json={"id": str(uuid4())})

    assert get_error(response) == (409, "onboarding_incomplete")


async def test_three_takes_share_no_item(learner):
    item_ids = [get_item_ids(await complete_check(learner)) for _ in range(3)]

    assert len(set().union(*item_ids)) == 3 * 8


async def test_a_fourth_take_differs_from_the_third(learner):
    takes = [await complete_check(learner) for _ in range(4)]

    assert not get_item_ids(takes[2]) & get_item_ids(takes[3])


async def test_the_key_does_not_keep_one_position(learner):
    items = [(await start_check(learner))["item"] for _ in range(30)]

    assert len({list_choices(item, 1)[0] for item in items if item["id"] == items[0]["id"]}) > 1


async def test_skipping_a_retake_keeps_the_level(learner, ai_provider):
    ai_provider.score = 100
    await complete_check(learner)
    await advance_to_skill(learner, "writing", correct_count=0)

    await learner.post("/placement/skip")

    assert await get_level(learner) == "C1"


async def test_each_language_keeps_its_own_check(learner):
    english_placement = await advance_to_skill(learner, "reading")

    await learner.update_profile(targetLang="ko")
    korean_placement = await learner.get("/placement")
    await learner.update_profile(targetLang="en")

    assert (korean_placement["item"], korean_placement["result"]) == (None, None)
    assert await learner.get("/placement") == english_placement
