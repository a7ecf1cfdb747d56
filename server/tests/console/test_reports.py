import asyncio
from datetime import datetime, timedelta

import pytest
from sqlalchemy import text

from malmun.moderation import report_queue
from tests.support.console import MODERATOR_EMAIL
from tests.support.feedback import get_say_items
from tests.support.missions import grant_premium, leave_call


async def get_email(player):
    return (await player.learner.get("/me"))["email"]


async def test_the_queue_shows_who_why_and_when(console, report, first, second):
    [row] = await console.list_rows()

    assert f"{await get_email(second)} Birth year" in row
    assert f"{await get_email(first)} Mission:" in row
    assert all(each in row for each in ("Harassment", "Insulted my accent", "10 Mar 2027"))


async def test_a_report_of_a_minor_comes_first_with_the_earlier_report(console, report, first):
    await first.post_control("/reports", reason="minor")

    row = (await console.list_rows())[0]

    assert row.startswith("May be a minor")
    assert "Harassment · Open" in row


async def test_a_repeated_report_replaces_the_note(console, report, first, second):
    await leave_call(second, first)

    await first.post_control("/reports", reason="harassment", note="And then left")

    [row] = await console.list_rows()
    assert "And then left" in row


async def test_a_note_stays_text(console, report, first):
    note = "<script>alert(1)</script>{{ 7 * 7 }}"

    await first.post_control("/reports", reason="harassment", note=note)

    assert (await console.get_page()).xpath("//blockquote/text()") == [note]


async def test_a_report_survives_the_deletion_of_both_users(console, report, connection):
    connection.execute(text("DELETE FROM users"))

    [row] = await console.list_rows()

    assert row.count("Deleted account") == 2
    assert "@" not in row


async def test_a_decision_without_the_csrf_token_changes_nothing(console, report, second):
    response = await console.decide_report("suspend1Day", csrf_token="forged")

    assert (response.status_code, await second.get_suspension()) == (403, None)


async def test_an_unknown_decision_is_refused(console, report):
    assert (await console.decide_report("confirm")).status_code == 400


async def test_dismissing_records_the_moderator_and_suspends_nobody(console, report, second):
    await console.decide_report("dismiss")

    [row] = await console.list_rows("/history")
    assert "Dismissed" in row
    assert MODERATOR_EMAIL in row
    assert (await console.list_rows(), await second.get_suspension()) == ([], None)


@pytest.mark.parametrize(("decision", "days"), [("suspend1Day", 1), ("suspend7Days", 7)])
async def test_a_suspension_has_its_end_in_the_lobby(
    console, report, second, clock, decision, days
):
    await console.decide_report(decision)

    remaining = datetime.fromisoformat((await second.get_suspension())["until"]) - clock.get_time()
    assert round(remaining / timedelta(days=1), 2) == days


async def test_a_later_shorter_suspension_leaves_a_permanent_one(console, report, first, second):
    await console.decide_report("suspendPermanently")
    await first.post_control("/reports", reason="other")

    await console.decide_report("suspend1Day")

    assert await second.get_suspension() == {"until": None}


async def test_a_suspension_ends_the_call(console, report, first, second):
    await console.decide_report("suspend1Day")

    assert (await second.socket.expect_event("ended"))["reason"] == "suspended"
    assert (await first.socket.expect_event("partnerLeft"))["reason"] == "partnerLeft"


async def test_a_suspension_removes_the_learner_from_the_queue(console, report, first, second):
    await leave_call(first, second)
    await second.join_queue()

    await console.decide_report("suspend1Day")

    assert (await second.socket.expect_event("queueEnded"))["reason"] == "suspended"
    assert await second.get_queue_error() == "account_suspended"


async def test_a_suspension_ends_by_itself(console, report, first, second, advance_time):
    await leave_call(first, second)
    await console.decide_report("suspend1Day")

    await advance_time(days=1)

    assert (await second.join_queue())["type"] == "queued"


async def test_a_suspension_that_races_a_match_leaves_no_call(
    console, report, first, second, connection
):
    grant_premium(connection)
    await leave_call(first, second)
    await first.join_queue()
    form = await console.get_report_form()

    second.socket.send_event("queue")
    await asyncio.gather(
        console.submit_form(form, decision="suspend1Day"), second.socket.receive_event()
    )

    assert (await second.learner.get("/missions"))["activeSessionId"] is None


async def test_only_the_first_of_two_decisions_applies(console, report, second):
    form = await console.get_report_form()
    await console.submit_form(form, decision="dismiss")

    response = await console.submit_form(form, decision="suspendPermanently")

    assert response.headers["location"].endswith("alreadyDecided")
    assert await second.get_suspension() is None


async def test_the_history_links_to_older_decisions(console, report, first, monkeypatch):
    monkeypatch.setattr(report_queue, "PAGE_SIZE", 1)
    await console.decide_report("dismiss")
    await first.post_control("/reports", reason="other")
    await console.decide_report("suspend1Day")

    [link] = (await console.get_page("/history")).xpath("//main//a/@href")

    [row] = await console.list_rows(link.removeprefix("/console"))
    assert "Dismissed" in row


async def test_a_report_on_ai_output_can_be_confirmed(console, learner):
    item = get_say_items(await learner.reach_think())[0]
    await learner.request("POST", f"/feedback/{item['id']}/report", json={"reason": "wrong"})

    await console.decide_report("confirm", "/ai-reports")

    [row] = await console.list_rows("/history")
    assert "Confirmed" in row
    assert item["corrected"] in row
