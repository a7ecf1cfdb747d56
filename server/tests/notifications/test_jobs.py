import asyncio
from dataclasses import replace
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from malmun.notifications.models import PendingPush
from tests.support.console import MODERATOR_EMAIL
from tests.support.missions import run_jobs


@pytest.fixture
async def open_report(console, finished_call, first):
    await first.post_control("/reports", reason="harassment", note="private words")


@pytest.fixture
def run_two_workers(app, other_app):
    return lambda: asyncio.gather(run_jobs(app), run_jobs(other_app))


async def test_two_workers_mail_a_moderator_once(open_report, mailer, run_two_workers):
    await run_two_workers()

    [mail] = mailer.sent_mails
    assert (mail.recipient, mail.subject) == (MODERATOR_EMAIL, "Open Malmun reports: 1")
    assert "private words" not in mail.body


@pytest.mark.parametrize(("hours", "expected_count"), [(20, 1), (22, 2)])
async def test_the_next_mail_follows_on_the_next_utc_day(
    app, open_report, mailer, advance_time, hours, expected_count
):
    await run_jobs(app)

    await advance_time(hours=hours)

    assert len(mailer.sent_mails) == expected_count


async def test_no_mail_is_sent_without_open_reports(app, console, mailer):
    await run_jobs(app)

    assert mailer.sent_mails == []


async def test_a_failed_daily_mail_is_retried(app, open_report, mailer):
    mailer.is_available = False
    await run_jobs(app)
    mailer.is_available = True

    await run_jobs(app)

    assert len(mailer.sent_mails) == 1


async def test_two_workers_push_evaluated_evidence_once(
    finished_call, first, push_sender, run_two_workers
):
    await first.send_typed_evidence()

    await run_two_workers()

    [message] = push_sender.sent_messages
    assert message.path == f"/mission/{first.session_id}"


async def test_a_handled_report_is_pushed_to_its_reporter_in_their_language(
    app, open_report, console, first, push_sender
):
    profile = await first.learner.update_profile(uiLang="ko")
    await console.decide_report("suspend1Day")

    await run_jobs(app)

    [message] = push_sender.sent_messages
    assert (str(message.user_id), message.title) == (profile["id"], "신고를 검토했어요")


async def test_a_failed_push_is_retried(app, finished_call, first, push_sender, advance_time):
    await first.send_typed_evidence()
    push_sender.is_available = False
    await run_jobs(app)
    push_sender.is_available = True

    await advance_time(minutes=5)

    assert len(push_sender.sent_messages) == 1


async def test_no_row_is_locked_while_a_push_is_sent(
    app, finished_call, first, push_sender, connection
):
    await first.send_typed_evidence()
    unlocked_ids = []

    async def record_unlocked_ids(message):
        query = select(PendingPush.id).with_for_update(skip_locked=True)
        unlocked_ids.extend(connection.scalars(query))

    push_sender.send_message = record_unlocked_ids

    await run_jobs(app)

    assert len(unlocked_ids) == 1


async def test_a_push_that_breaks_the_sender_delays_no_other(
    app, finished_call, first, second, push_sender
):
    for player in (first, second):
        await player.send_typed_evidence()
    push_sender.send_message = AsyncMock(side_effect=ValueError("malformed token"))

    for _ in range(2):
        await run_jobs(app)

    assert len({call.args[0].user_id for call in push_sender.send_message.await_args_list}) == 2


async def test_pushes_are_discarded_without_a_sender(
    app, services, finished_call, first, connection
):
    app.state.services = replace(services, push_sender=None)
    await first.send_typed_evidence()

    await run_jobs(app)

    assert connection.scalars(select(PendingPush.id)).all() == []
