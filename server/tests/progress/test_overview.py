from datetime import timedelta

from malmun.progress import overview
from tests.support.feedback import get_say_items

ONE_DAY = timedelta(days=1)


async def test_a_new_learner_has_30_empty_days_and_no_rate(learner):
    progress = await learner.get("/cando")

    assert (progress["transferRate"], progress["loopCount"], progress["canDos"]) == (None, 0, [])
    assert [day["loopsCompleted"] for day in progress["days"]] == [0] * 30
    assert progress["days"][-1]["date"] == "2027-03-10"


async def test_the_transfer_rate_covers_every_skill(learner, ai_provider):
    await learner.complete_loop("ask-1")
    await learner.complete_loop("ask-2")
    ai_provider.score = 40
    await learner.complete_loop("order-1")

    progress = await learner.get("/cando")

    assert progress["transferRate"] == 66
    assert [can_do["transferRate"] for can_do in progress["canDos"]] == [100, 0]


async def test_a_day_leaves_the_chart_after_30_days_and_stays_in_the_total(learner, clock):
    await learner.complete_loop()
    clock.advance_time(ONE_DAY)
    await learner.complete_loop()
    clock.advance_time(29 * ONE_DAY)

    progress = await learner.get("/cando")

    assert [day["successfulReuses"] for day in progress["days"]] == [1] + [0] * 29
    assert progress["loopCount"] == 2


async def test_a_failed_skill_is_practised_next(learner, ai_provider):
    await learner.complete_loop("ask-1")
    ai_provider.score = 40
    await learner.complete_loop("order-1")

    assert (await learner.get("/cando"))["nextSkillTag"] == "order"


async def test_a_confirmed_mistake_counts_once_per_attempt_with_its_latest_example(learner):
    await learner.complete_loop()
    await learner.reach_think("ask-2", "Give ticket")

    assert (await learner.get("/cando"))["mistakes"] == [
        {
            "errorClass": "politeness",
            "attemptCount": 2,
            "original": "Give",
            "corrected": "Excuse me, give",
        }
    ]


async def test_a_reported_correction_is_not_a_mistake(learner):
    item = get_say_items(await learner.reach_think())[0]

    await learner.request("POST", f"/feedback/{item['id']}/report", json={"reason": "wrong"})

    assert (await learner.get("/cando"))["mistakes"] == []


async def test_a_misheard_answer_that_was_replaced_has_no_mistakes(learner, ai_provider):
    attempt = await learner.reach_think()
    ai_provider.items = ()

    await learner.answer_step(attempt, "say")

    assert (await learner.get("/cando"))["mistakes"] == []


async def test_a_mistake_before_the_recent_attempts_is_dropped(learner, ai_provider, clock):
    await learner.complete_loop()
    ai_provider.items = ()

    for _ in range(overview.RECENT_ATTEMPT_COUNT):
        clock.advance_time(timedelta(minutes=1))
        await learner.complete_loop()

    assert (await learner.get("/cando"))["mistakes"] == []


async def test_can_dos_and_mistakes_belong_to_the_target_language(learner):
    await learner.complete_loop()
    await learner.update_profile(targetLang="ko")
    await learner.post("/placement/skip")

    progress = await learner.get("/cando")

    assert (progress["canDos"], progress["mistakes"]) == ([], [])
