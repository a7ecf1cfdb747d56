"""An account is deleted while a request that writes for it is in flight."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from malmun.accounts.models import User
from malmun.missions.sessions import lock_queue
from malmun.privacy.deletion import delete_account
from tests.support.chat import start_chat
from tests.support.learner import get_error
from tests.support.waiting import wait_until

WAITING_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def delete_during(app, connection, settings, file_store, clock):
    """Takes a deletion's locks, lets `request` wait for them, then deletes `learner`."""

    async def delete_during_request(learner, request):
        user_id = (await learner.get("/me"))["id"]
        async with app.state.create_session() as database:
            await lock_queue(database)
            user = await database.get(User, user_id, with_for_update=True)
            task = asyncio.create_task(request)
            await wait_until(lambda: connection.scalar(WAITING_COUNT_QUERY))
            await delete_account(database, settings, file_store, user.id, clock.get_time())
        return await task

    return delete_during_request


async def test_a_chat_turn_is_refused_without_a_deadlock(first, delete_during):
    chat = await start_chat(first.learner, first.socket)

    response = await delete_during(first.learner, chat.send_recording(str(uuid4())))

    assert get_error(response) == (401, "invalid_token")


async def test_a_new_chat_is_refused(learner, delete_during):
    request = learner.request("POST", "/chat", json={"id": str(uuid4()), "situationId": "ask-1"})

    assert get_error(await delete_during(learner, request)) == (401, "invalid_token")


async def test_a_profile_update_is_refused(learner, delete_during):
    request = learner.request("PATCH", "/me", json={"dailyTarget": 5})

    assert get_error(await delete_during(learner, request)) == (401, "invalid_token")


@pytest.mark.usefixtures("finished_call")
async def test_a_report_on_the_deleted_partner_is_stored(first, second, delete_during, connection):
    await delete_during(second.learner, first.post_control("/reports", reason="harassment"))

    assert connection.scalar(text("SELECT count(*) FROM reports")) == 1
