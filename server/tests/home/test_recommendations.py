from unittest.mock import ANY

import pytest
from sqlalchemy import text

from tests.support.learner import get_error, register_learner

TRAVEL_SITUATION_IDS = ("order-2", "ask-1", "ask-2", "ask-3", "order-1", "order-3")


def summarise_recommendation(recommendation):
    return recommendation["reason"], recommendation["situation"]["id"]


async def get_recommendation(learner):
    return summarise_recommendation((await learner.get("/home"))["recommendation"])


async def test_a_new_learner_gets_the_first_situation_of_their_language(learner):
    await learner.update_profile(targetLang="ko")
    await learner.post("/placement/skip")

    home = await learner.get("/home")

    assert summarise_recommendation(home["recommendation"]) == ("unseen", "greet-1")
    assert (home["today"]["loopsCompleted"], home["today"]["dailyTarget"]) == (0, 3)
    assert (home["newLoop"], home["alternatives"]) == (None, [])


async def test_home_needs_onboarding(client):
    learner = await register_learner(client)

    assert get_error(await learner.request("GET", "/home")) == (409, "onboarding_incomplete")


async def test_the_recommendation_follows_the_goal(learner):
    await learner.update_profile(goal="work")

    assert await get_recommendation(learner) == ("unseen", "schedule-1")


async def test_the_skill_nearest_its_can_do_comes_first(learner):
    await learner.complete_loop("order-2")

    assert await get_recommendation(learner) == ("nearCanDo", "order-1")


async def test_an_achieved_skill_gives_way_to_an_untried_one(learner):
    for _ in range(3):
        await learner.complete_loop("ask-1")

    assert await get_recommendation(learner) == ("unseen", "order-1")


async def test_a_draft_comes_before_a_new_loop(learner):
    draft = await learner.reach_think("ask-1")

    home = await learner.get("/home")

    assert summarise_recommendation(home["recommendation"]) == ("draft", "ask-1")
    assert home["recommendation"]["attemptId"] == home["drafts"][0]["id"] == draft["id"]
    assert summarise_recommendation(home["newLoop"]) == ("unseen", "ask-2")


async def test_a_queued_live_shows_its_transfer(learner):
    await learner.reach_live("ask-1")

    home = await learner.get("/home")

    assert summarise_recommendation(home["recommendation"]) == ("queuedLive", "ask-transfer-1")
    assert (len(home["queuedLives"]), home["drafts"]) == (1, [])


async def test_a_failed_skill_comes_before_a_draft(learner, ai_provider):
    ai_provider.score = 40
    await learner.complete_loop("order-1")
    await learner.reach_think("ask-1")

    home = await learner.get("/home")

    assert summarise_recommendation(home["recommendation"]) == ("retry", "order-transfer-2")
    assert home["newLoop"]["reason"] == "unseen"


async def test_a_started_retry_is_resumed(learner, ai_provider):
    ai_provider.score = 40
    await learner.complete_loop("order-1")

    retry = await learner.start_attempt("order-transfer-2")

    assert (await learner.get("/home"))["recommendation"]["attemptId"] == retry["id"]


async def test_a_pass_ends_the_retry(learner, ai_provider):
    ai_provider.score = 40
    await learner.complete_loop("order-1")
    ai_provider.score = 90

    await learner.answer_step(await learner.start_attempt("order-transfer-2"), "live")

    assert await get_recommendation(learner) == ("nearCanDo", "order-2")


@pytest.mark.parametrize("score", [90, 40])
async def test_no_new_loop_repeats_while_a_situation_is_unseen(learner, ai_provider, score):
    ai_provider.score = score
    situation_ids = []

    for _ in TRAVEL_SITUATION_IDS:
        home = await learner.get("/home")
        situation_ids.append((home["newLoop"] or home["recommendation"])["situation"]["id"])
        await learner.complete_loop(situation_ids[-1])

    assert sorted(situation_ids) == sorted(TRAVEL_SITUATION_IDS)


async def test_with_none_unseen_home_offers_the_oldest_and_alternatives(learner):
    for situation_id in TRAVEL_SITUATION_IDS:
        await learner.complete_loop(situation_id)

    home = await learner.get("/home")

    assert summarise_recommendation(home["recommendation"]) == ("leastRecent", "order-2")
    assert list(map(summarise_recommendation, home["alternatives"])) == [
        ("nextLevel", "complain-1"),
        ("otherGoal", "schedule-1"),
    ]


async def test_a_goal_without_content_falls_back_to_another(learner):
    await learner.update_profile(goal="study")

    assert await get_recommendation(learner) == ("otherGoal", "ask-1")


async def test_a_level_without_content_has_no_recommendation(learner, connection):
    connection.execute(text("UPDATE placement_results SET overall_level = 'C1'"))

    assert (await learner.get("/home"))["recommendation"] is None


async def test_drafts_and_can_dos_belong_to_their_language(learner):
    await learner.complete_loop("ask-1")
    await learner.reach_think("ask-2")
    english_home = await learner.get("/home")

    await learner.update_profile(targetLang="ko")
    await learner.post("/placement/skip")
    korean_home = await learner.get("/home")
    await learner.update_profile(targetLang="en")

    assert (korean_home["drafts"], korean_home["canDos"]) == ([], [])
    assert await learner.get("/home") == english_home | {"secondsUntilNextDay": ANY}


async def test_another_learners_practice_changes_nothing(learner, other_learner):
    home = await learner.get("/home")

    await other_learner.complete_loop("ask-1")
    await other_learner.reach_think("ask-1")

    assert await learner.get("/home") == home | {"secondsUntilNextDay": ANY}
