"""An account is deleted while a request that writes for it is in flight."""

import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from malmun.accounts.models import User
from malmun.files.service import schedule_deletion
from malmun.missions.sessions import lock_queue
from malmun.privacy import deletion
from tests.support.chat import start_chat
from tests.support.feedback import get_say_items
from tests.support.learner import get_body, get_error
from tests.support.waiting import wait_for_blocked_query


@pytest.fixture
def delete_during(app, connection, settings, file_store, clock):
    """Takes a deletion's locks, lets `request` wait for them, then deletes `learner`."""

    async def delete_during_request(learner, request):
        user_id = (await learner.get("/me"))["id"]
        async with app.state.create_session() as database:
            await lock_queue(database)
            user = await database.get(User, user_id, with_for_update=True)
            task = asyncio.create_task(request)
            await wait_for_blocked_query(connection)
            await deletion.delete_account(database, settings, file_store, user.id, clock.get_time())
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


async def test_a_decision_on_the_learner_s_ai_report_finds_no_report(
    learner, console, delete_during
):
    item = get_say_items(await learner.reach_think())[0]
    await learner.request("POST", f"/feedback/{item['id']}/report", json={"reason": "wrong"})

    response = await delete_during(learner, console.decide_report("confirm", "/ai-reports"))

    assert response.status_code == 404


@pytest.mark.usefixtures("finished_call")
async def test_deleting_kept_audio_is_refused_without_a_deadlock(first, connection, monkeypatch):
    evidence = get_body(await first.send_recorded_evidence(keepAudio="true"))["evidence"]
    tasks = []

    async def schedule_and_start_request(*arguments):
        await schedule_deletion(*arguments)
        tasks.append(asyncio.create_task(first.learner.request("DELETE", evidence["audioPath"])))
        await wait_for_blocked_query(connection)

    monkeypatch.setattr(deletion, "schedule_deletion", schedule_and_start_request)

    response = await first.learner.request("DELETE", "/me")

    assert (response.status_code, (await tasks[0]).status_code) == (204, 404)
