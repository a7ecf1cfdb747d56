"""One API process gets SIGKILL, and `app` is the one that remains."""

import asyncio
from dataclasses import replace
from uuid import uuid4

import httpx
import pytest

from tests.support.chat import start_chat
from tests.support.learner import get_body
from tests.support.missions import finish_call, start_call
from tests.support.waiting import wait_until

# The process starts first, because a socket that is open meanwhile would miss its heartbeats.
pytestmark = pytest.mark.usefixtures("server")


@pytest.fixture
def kill_during(server, speech_server):
    """Kills the process while `request` waits for the speech server."""

    async def kill_during_request(request):
        speech_server.is_stalled = True
        task = asyncio.create_task(request)
        await wait_until(lambda: speech_server.request_paths or task.done())
        await server.kill()
        with pytest.raises(httpx.TransportError):
            await task

    return kill_during_request


async def test_an_answer_in_flight_is_retried_and_earlier_ones_remain(
    server, kill_during, learner, recording
):
    remote_learner, answer_id = replace(learner, client=server.client), str(uuid4())
    attempt = await remote_learner.reach_think()
    await kill_during(remote_learner.send_recording(attempt, "rebuild", recording, id=answer_id))

    stored_attempt = await learner.get_attempt(attempt)
    response = await learner.send_recording(attempt, "rebuild", recording, id=answer_id)

    assert stored_attempt == attempt
    assert get_body(response)["step"] == "rebuild"


async def test_the_worker_evaluates_and_deletes_evidence_in_flight(
    server, kill_during, first, second, recording, audio_directory, advance_time
):
    await start_call(first, second)
    await finish_call(first, second)
    remote_player = replace(first, learner=replace(first.learner, client=server.client))
    await kill_during(remote_player.send_recorded_evidence(recording))

    await advance_time(minutes=1)

    assert (await first.get_session())["evidence"]["status"] == "evaluated"
    assert list(audio_directory.iterdir()) == []


async def test_a_call_and_a_chat_resume_on_another_process(server, create_player, open_socket):
    first, second = await create_player(server.forward_socket), await create_player()
    chat = await start_chat(first.learner, first.socket)
    transcript = (await chat.take_turn("I want ticket"))["transcript"]
    await start_call(first, second)
    await server.kill()
    await first.socket.receive_close_code()

    first.socket = await open_socket(first.learner)
    chat_state = await chat.resume_on_socket(first.socket)
    first.send_call_event("resume")
    await first.receive_match()
    await finish_call(first, second)

    assert chat_state["transcript"] == transcript
    assert (await second.get_session())["endReason"] == "finished"
