"""A socket's event is still waiting for a lock when the learner reconnects."""

import asyncio
from contextlib import asynccontextmanager

import pytest

from malmun.missions.sessions import lock_queue
from tests.support.waiting import wait_for_blocked_query


@pytest.fixture
def delay_event(app, connection, open_socket):
    """Sends an event and replaces the player's socket. The event is handled after the block."""

    @asynccontextmanager
    async def delay_event_of_closed_socket(player, event_type):
        async with app.state.create_session.begin() as database:
            await lock_queue(database)
            player.socket.send_event(event_type)
            await wait_for_blocked_query(connection)
            close_task = asyncio.create_task(player.socket.close())
            player.socket = await open_socket(player.learner)
            yield
        await close_task

    return delay_event_of_closed_socket


async def test_a_late_resume_does_not_take_the_call_from_the_new_socket(
    live_call, first, second, delay_event, advance_time
):
    async with delay_event(first, "resume"):
        first.send_call_event("resume")
        await first.receive_match()

    await advance_time(seconds=30)

    assert (await second.get_session())["state"] == "live"


@pytest.mark.parametrize("event_type", ["queue", "resume"])
async def test_a_closed_socket_is_not_matched(first, second, open_socket, delay_event, event_type):
    await first.join_queue()
    await first.socket.close()
    await second.join_queue()
    first.socket = await open_socket(first.learner)

    async with delay_event(first, event_type):
        pass

    assert (await second.learner.get("/missions"))["activeSessionId"] is None
