from sqlalchemy import select

from malmun.moderation.models import AiReport
from tests.support.feedback import build_item, get_say_items
from tests.support.learner import get_error


async def report_first_item(learner, attempt, **body):
    path = f"/feedback/{get_say_items(attempt)[0]['id']}/report"
    return await learner.request("POST", path, json={"reason": "wrong", **body})


async def test_a_report_keeps_its_text_when_the_draft_is_discarded(
    learner, ai_provider, connection
):
    ai_provider.items = (build_item("I want a apple", "a apple", "an apple"),)
    attempt = await learner.reach_think(text="I want a apple")

    await report_first_item(learner, attempt, note=" It was right ")
    await learner.request("DELETE", f"/attempts/{attempt['id']}")

    report = connection.execute(select(AiReport)).one()
    assert (report.status, report.note) == ("open", "It was right")
    assert report.learner_text == "I want a apple"
    assert report.output_text == "a apple → an apple\nReason\nA natural sentence."


async def test_a_repeated_report_replaces_the_reason(learner, connection):
    attempt = await learner.reach_think()

    await report_first_item(learner, attempt)
    await report_first_item(learner, attempt, reason="offensive")

    assert connection.scalars(select(AiReport.reason)).all() == ["offensive"]


async def test_a_reported_item_is_marked_and_not_auto_saved(learner):
    attempt = await learner.reach_think()

    await report_first_item(learner, attempt)
    attempt = await learner.finish_loop(attempt)

    assert get_say_items(attempt)[0]["isReported"]
    assert await learner.list_review_items() == []


async def test_a_long_note_is_refused(learner):
    response = await report_first_item(learner, await learner.reach_think(), note="x" * 1001)

    assert get_error(response) == (422, "invalid_request")


async def test_a_repeat_does_not_rewrite_a_decided_report(learner, console):
    attempt = await learner.reach_think()
    await report_first_item(learner, attempt, note="What the moderator read")
    await console.decide_report("confirm", "/ai-reports")
    expected_rows = await console.list_rows("/history")

    await report_first_item(learner, attempt, reason="offensive", note="Written later")

    assert await console.list_rows("/history") == expected_rows
