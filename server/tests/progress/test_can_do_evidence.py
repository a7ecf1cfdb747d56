from datetime import timedelta

from tests.support.learner import get_error


async def test_evidence_has_the_live_answers_newest_first(learner, ai_provider, clock):
    await learner.answer_step(await learner.reach_live(), "live", "Can I have a ticket?")
    clock.advance_time(timedelta(days=1))
    ai_provider.score = 40
    await learner.answer_step(await learner.reach_live(), "live", "Ticket")

    items = (await learner.get("/cando/ask/evidence"))["items"]

    assert [(item["text"], item["score"], item["isPassed"], item["date"]) for item in items] == [
        ("Ticket", 40, False, "2027-03-11"),
        ("Can I have a ticket?", 85, True, "2027-03-10"),
    ]


async def test_a_misheard_live_is_not_evidence(learner, ai_provider):
    attempt = await learner.reach_live()
    ai_provider.score, ai_provider.is_possibly_misheard = 40, True

    await learner.send_recording(attempt, "live")

    assert (await learner.get("/cando/ask/evidence"))["items"] == []


async def test_another_learner_sees_neither_the_can_do_nor_its_evidence(learner, other_learner):
    await learner.complete_loop()

    assert get_error(await other_learner.request("GET", "/cando/ask")) == (404, "not_found")
    assert (await other_learner.get("/cando/ask/evidence"))["items"] == []


async def test_practice_offers_an_unseen_situation_of_the_skill(learner):
    await learner.complete_loop("ask-1")

    assert (await learner.get("/cando/ask"))["practiceSituationId"] == "ask-2"


async def test_practice_offers_the_retry_after_a_failure(learner, ai_provider):
    ai_provider.score = 40
    result = (await learner.complete_loop())["live"]["result"]

    assert (await learner.get("/cando/ask"))["practiceSituationId"] == result["retrySituationId"]
