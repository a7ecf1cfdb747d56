"""The real provider, with model servers that accept a request and never answer."""

import asyncio
from uuid import uuid4

import pytest

from malmun.ai.factory import create_ai_provider
from malmun.ai.settings import AiSettings
from malmun.ai.speech.whisper import WhisperSpeechRecognizer
from tests.ai.http_stand_in import run_http_stand_in
from tests.ai.model.test_model_provider import create_completion, create_output
from tests.support.chat import list_speakers, start_chat
from tests.support.learner import get_body, get_error
from tests.support.placement import advance_to_skill, send_answer
from tests.support.waiting import TIMEOUT_SECONDS, wait_until

SHORT_TIMEOUT_SECONDS = 0.2


@pytest.fixture
async def language_server():
    async with run_http_stand_in() as stand_in:
        stand_in.body = create_completion(create_output())
        yield stand_in


@pytest.fixture
def ai_provider(speech_server, language_server):
    ai_settings = AiSettings(language_model_url=language_server.url)
    return create_ai_provider(ai_settings, WhisperSpeechRecognizer(speech_server.url))


@pytest.fixture
def settings(settings):
    """With one connection, an AI call that holds it blocks every other request."""
    settings.database_pool_size = 1
    return settings


@pytest.fixture
def set_stalled(settings, speech_server, language_server):
    def set_servers_stalled(is_stalled, timeout_seconds=TIMEOUT_SECONDS):
        speech_server.is_stalled = language_server.is_stalled = is_stalled
        settings.feedback_timeout_seconds = timeout_seconds

    return set_servers_stalled


@pytest.mark.usefixtures("finished_call")
async def test_waiting_ai_calls_hold_no_connection(
    first, set_stalled, speech_server, language_server, recording
):
    learner = first.learner
    attempt, chat = await learner.start_attempt(), await start_chat(learner, first.socket)
    placement = await advance_to_skill(learner, "writing")
    set_stalled(True)
    requests = (
        learner.send_answer(attempt, "say"),
        learner.send_recording(attempt, "say", recording),
        send_answer(learner, placement, "written", text="My answer."),
        first.send_recorded_evidence(recording),
        chat.send_recording(str(uuid4()), recording),
    )
    tasks = [asyncio.create_task(request) for request in requests]
    await wait_until(
        lambda: len(speech_server.request_paths + language_server.request_paths) == len(tasks)
    )

    response = await learner.request("GET", "/home")

    assert response.status_code == 200
    assert not any(task.done() for task in tasks)
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)


async def test_an_answer_stays_at_say_and_its_retry_succeeds(learner, set_stalled, recording):
    attempt, answer_id = await learner.start_attempt(), str(uuid4())
    set_stalled(True, SHORT_TIMEOUT_SECONDS)
    refusal = await learner.send_recording(attempt, "say", recording, id=answer_id)
    assert get_error(refusal) == (503, "feedback_unavailable")
    assert (await learner.get_attempt(attempt))["step"] == "say"
    set_stalled(False)

    response = await learner.send_recording(attempt, "say", recording, id=answer_id)

    assert get_body(response)["step"] == "think"


@pytest.mark.usefixtures("finished_call")
async def test_evidence_is_acknowledged_and_evaluated_later(
    first, set_stalled, recording, advance_time
):
    set_stalled(True, SHORT_TIMEOUT_SECONDS)
    evidence = get_body(await first.send_recorded_evidence(recording))["evidence"]
    set_stalled(False)

    await advance_time(minutes=1)

    assert evidence["status"] == "pending"
    assert (await first.get_session())["evidence"]["status"] == "evaluated"


async def test_a_chat_keeps_the_turn_that_got_no_reply(first, set_stalled):
    chat = await start_chat(first.learner, first.socket)
    set_stalled(True, SHORT_TIMEOUT_SECONDS)

    chat.send_turn("I want ticket")

    assert (await first.socket.expect_event("error"))["code"] == "feedback_unavailable"
    assert list_speakers(await chat.get_state()) == ["partner", "learner"]
