import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text, update

from malmun.accounts.models import User
from malmun.core.database import open_connection
from tests.support.learner import get_error, register_learner
from tests.support.waiting import wait_for_blocked_query


async def test_onboarding_answers_are_kept_one_at_a_time(client):
    learner = await register_learner(client)

    await learner.update_profile(targetLang="ko")
    await learner.update_profile(goal="work", targetLang=None)

    profile = await learner.get("/me")
    assert (profile["targetLang"], profile["goal"], profile["dailyTarget"]) == ("ko", "work", None)


@pytest.mark.parametrize("daily_target", [0, 11, 2.5, True])
async def test_the_daily_target_is_a_whole_number_from_1_to_10(learner, daily_target):
    response = await learner.request("PATCH", "/me", json={"dailyTarget": daily_target})

    assert get_error(response) == (422, "invalid_request")


async def test_a_learner_cannot_set_their_own_tier(learner):
    profile = await learner.update_profile(tier="premium", premiumUntil="2099-01-01T00:00:00Z")

    assert profile["tier"] == "free"


async def test_the_tier_follows_premium_until(learner, connection, clock):
    connection.execute(update(User).values(premium_until=clock.get_time() + timedelta(days=1)))

    tier_before = (await learner.get("/me"))["tier"]
    clock.advance_time(timedelta(days=1))

    assert (tier_before, (await learner.get("/me"))["tier"]) == ("premium", "free")


async def test_skipping_placement_sets_every_skill_to_a1(client):
    learner = await register_learner(client)
    await learner.update_profile(targetLang="ko")

    result = await learner.post("/placement/skip")

    assert set(result["skillLevels"].values()) == {"A1"}
    assert (await learner.get("/me"))["level"] == "A1"


async def test_skipping_placement_keeps_an_existing_level(learner, connection):
    connection.execute(text("UPDATE placement_results SET overall_level = 'B2'"))

    assert (await learner.post("/placement/skip"))["overallLevel"] == "B2"


async def test_placement_needs_a_target_language(client):
    learner = await register_learner(client)

    response = await learner.request("POST", "/placement/skip")

    assert get_error(response) == (409, "onboarding_incomplete")


async def test_a_level_belongs_to_one_language(learner):
    in_korean = await learner.update_profile(targetLang="ko")
    back_in_english = await learner.update_profile(targetLang="en")

    assert (in_korean["level"], back_in_english["level"]) == (None, "A1")


async def test_a_switch_back_is_stored_while_the_first_switch_commits(
    learner, database_url, connection
):
    with open_connection(database_url) as first_switch:
        first_switch.execute(update(User).values(target_lang="ko"))
        switch_back = asyncio.create_task(learner.update_profile(targetLang="en"))
        await wait_for_blocked_query(connection)
        first_switch.commit()

    await switch_back

    assert (await learner.get("/me"))["targetLang"] == "en"
