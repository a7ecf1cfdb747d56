import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from malmun.application import create_app
from tests.support.learner import get_error
from tests.support.missions import leave_call, match_players, run_jobs

pytestmark = pytest.mark.usefixtures("live_call")


async def wait_for_partner_status(player, **expected):
    while True:
        event = await player.socket.expect_event("partnerStatus")
        if expected.items() <= event.items():
            return event


async def test_the_call_ends_for_evidence_when_the_time_is_up(first, second, advance_time):
    await advance_time(minutes=8)

    for player in (first, second):
        event = await player.socket.expect_event("ended")
        assert (event["reason"], event["isEvidenceDue"]) == ("timeUp", True)


async def test_the_call_stays_live_before_the_time_is_up(first, advance_time):
    await advance_time(minutes=7)

    assert (await first.get_session())["state"] == "live"


async def test_an_api_process_applies_the_timers_without_the_worker(first, clock):
    clock.advance_time(timedelta(minutes=8))

    assert (await first.socket.expect_event("ended"))["reason"] == "timeUp"


async def test_two_workers_end_a_call_once(app, other_app, first, clock):
    clock.advance_time(timedelta(minutes=8))

    await asyncio.gather(run_jobs(app), run_jobs(other_app))

    await first.socket.expect_event("ended")
    first.socket.send_event("cancelQueue")
    assert (await first.socket.receive_event())["type"] == "queueEnded"


async def test_one_vote_to_finish_is_shown_and_ends_nothing(first, second):
    first.send_call_event("finish")

    await wait_for_partner_status(second, isReadyToFinish=True)
    assert (await second.get_session())["state"] == "live"


async def test_leaving_aborts_the_session_without_evidence(first, second):
    await leave_call(first, second)

    assert (await second.get_session())["state"] == "aborted"
    assert get_error(await second.send_typed_evidence()) == (409, "evidence_not_due")


async def test_a_dropped_partner_aborts_the_call_after_30_seconds(first, second, advance_time):
    await first.socket.close()

    await advance_time(seconds=30)

    assert (await second.socket.expect_event("partnerLeft"))["reason"] == "partnerDropped"


async def test_resuming_within_the_window_keeps_the_call(first, second, open_socket, advance_time):
    await second.socket.close()
    await wait_for_partner_status(first, isOnline=False)
    await advance_time(seconds=15)

    second.socket = await open_socket(second.learner)
    second.send_call_event("resume")
    await wait_for_partner_status(first, isOnline=True, reconnectDeadline=None)
    await advance_time(seconds=60)

    assert (await second.receive_match())["session"]["state"] == "live"
    assert (await first.get_session())["state"] == "live"


async def test_resuming_after_the_window_gives_the_end(first, open_socket, clock):
    await first.socket.close()
    clock.advance_time(timedelta(seconds=31))

    first.socket = await open_socket(first.learner)
    first.send_call_event("resume")

    assert (await first.socket.expect_event("ended"))["reason"] == "dropped"


async def test_another_device_cannot_resume_the_call(first, add_device):
    other_device = await add_device(first)

    other_device.send_call_event("resume")

    assert (await other_device.socket.expect_event("error"))["code"] == "already_in_call"


async def test_another_device_can_leave_the_call(first, second, add_device):
    await leave_call(await add_device(first), second)

    assert (await first.socket.expect_event("ended"))["reason"] == "left"


async def test_audio_that_stays_down_aborts_the_call_for_both(first, second, advance_time):
    first.send_call_event("media", isConnected=False)
    await first.socket.wait_until_handled()

    await advance_time(seconds=30)

    assert (await second.socket.expect_event("ended"))["reason"] == "connectionFailed"


async def test_the_sockets_of_a_killed_process_count_as_dropped(first, connection, advance_time):
    connection.execute(text("UPDATE mission_participants SET connection_id = gen_random_uuid()"))

    await advance_time(seconds=0)
    await advance_time(seconds=30)

    assert (await first.get_session())["state"] == "aborted"


async def test_a_deleted_partner_ends_the_call(first, second, connection, advance_time):
    connection.execute(text("DELETE FROM users WHERE id = :id"), await second.learner.get("/me"))

    await advance_time(seconds=0)

    await first.socket.expect_event("partnerLeft")
    assert (await first.get_session())["partner"] is None


async def test_a_match_that_never_connects_is_aborted(create_player, advance_time):
    third, fourth = await create_player(), await create_player()
    await match_players(third, fourth)

    await advance_time(seconds=30)

    assert (await third.socket.expect_event("ended"))["reason"] == "connectionFailed"


async def test_a_call_and_its_deadline_survive_a_restart(
    first, second, settings, services, open_socket, clock
):
    for player in (first, second):
        await player.socket.close()
    restarted_app = create_app(settings, services)

    async with restarted_app.router.lifespan_context(restarted_app):
        for player in (first, second):
            player.socket = await open_socket(player.learner, restarted_app)
            player.send_call_event("resume")
            await player.receive_match()
        clock.advance_time(timedelta(minutes=8))

        assert (await first.socket.expect_event("ended"))["reason"] == "timeUp"
