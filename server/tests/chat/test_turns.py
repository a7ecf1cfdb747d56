import asyncio
from uuid import uuid4

import pytest

from dev.fake_ai_provider import FIXED_REPLIES
from malmun.ai.errors import FeedbackUnavailableError, NoSpeechError
from tests.support.chat import list_speakers
from tests.support.learner import get_body, get_error

ONE_EXCHANGE = ["partner", "learner", "partner"]


@pytest.fixture
def release_reply(ai_provider):
    """Each reply waits after its first sentence until the returned event is set."""
    is_released = asyncio.Event()

    async def stream_reply(request):
        yield "First."
        await is_released.wait()
        yield "Second."

    ai_provider.stream_reply = stream_reply
    yield is_released
    is_released.set()


async def test_starting_twice_gives_one_chat_with_one_opening_line(learner):
    body = {"id": str(uuid4()), "situationId": "ask-1"}
    await learner.post("/chat", **body)

    state = await learner.post("/chat", **body)

    assert [line["text"] for line in state["transcript"]] == ["Can I help you?"]


@pytest.mark.parametrize("situation_id", ["unknown", "ask-transfer-1", "greet-1"])
async def test_only_a_base_situation_of_the_target_language_starts_a_chat(learner, situation_id):
    body = {"id": str(uuid4()), "situationId": situation_id}

    assert get_error(await learner.request("POST", "/chat", json=body)) == (404, "not_found")


async def test_the_first_sentence_arrives_before_the_reply_is_complete(chat, release_reply):
    chat.send_turn("Hello")

    event = await chat.socket.expect_event("chat.sentence")
    release_reply.set()

    assert event["text"] == "First."
    assert (await chat.receive_state())["transcript"][-1]["text"] == "First. Second."


async def test_no_database_connection_is_held_during_a_reply(app, chat, release_reply):
    chat.send_turn("Hello")
    await chat.socket.expect_event("chat.sentence")

    pool = app.state.engine.pool
    async with asyncio.timeout(5):
        # The hub's timers borrow a connection for a moment.
        while pool.checkedout():  # noqa: ASYNC110
            await asyncio.sleep(0.01)

    assert pool.checkedout() == 0
    release_reply.set()


async def test_a_repeated_turn_is_stored_and_answered_once(chat):
    turn_id = str(uuid4())
    await chat.take_turn("Hello", turn_id)

    assert list_speakers(await chat.take_turn("Hello", turn_id)) == ONE_EXCHANGE


async def test_a_recording_is_transcribed_once_and_not_stored(chat, file_store):
    turn_id = str(uuid4())
    get_body(await chat.send_recording(turn_id))
    get_body(await chat.send_recording(turn_id))

    state = await chat.take_turn(turn_id=turn_id)

    assert list_speakers(state) == ONE_EXCHANGE
    assert not state["transcript"][1]["isTyped"]
    assert not file_store.files


async def test_silence_adds_no_line(chat, ai_provider):
    ai_provider.error = NoSpeechError("no speech")

    response = await chat.send_recording(str(uuid4()))

    assert get_error(response) == (422, "no_speech")
    assert list_speakers(await chat.get_state()) == ["partner"]


@pytest.mark.parametrize("text", [None, " ", "a" * 1001, "a\0b"])
async def test_an_invalid_turn_is_refused(chat, text):
    chat.send_turn(text)

    assert (await chat.socket.expect_event("error"))["code"] == "invalid_request"


async def test_a_provider_failure_keeps_the_turn_for_a_retry(chat, ai_provider):
    ai_provider.error = FeedbackUnavailableError("failure")
    turn_id = chat.send_turn("Hello")
    error = await chat.socket.expect_event("error")
    ai_provider.error = None

    state = await chat.take_turn(turn_id=turn_id)

    assert error["code"] == "feedback_unavailable"
    assert [line["text"] for line in state["transcript"][1:]] == [
        "Hello",
        " ".join(FIXED_REPLIES["en"]),
    ]


async def test_a_timeout_stores_no_partial_reply(chat, settings, release_reply):
    settings.feedback_timeout_seconds = 0.05
    chat.send_turn("Hello")

    error = await chat.socket.receive_event(("ping", "chat.sentence"))

    assert error["code"] == "feedback_unavailable"
    assert list_speakers(await chat.get_state()) == ["partner", "learner"]


async def test_a_resume_on_another_worker_during_a_reply_doubles_nothing(
    chat, other_app, open_socket, release_reply
):
    turn_id = chat.send_turn("Hello")
    old_socket = chat.socket
    await old_socket.expect_event("chat.sentence")
    await chat.resume_on_socket(await open_socket(chat.learner, other_app))

    chat.send_turn("Hello", turn_id)
    release_reply.set()
    await chat.receive_state()
    await old_socket.close()

    assert list_speakers(await chat.get_state()) == ONE_EXCHANGE


async def test_another_learner_cannot_take_a_turn(chat, other_learner, open_socket):
    chat.socket = await open_socket(other_learner)

    chat.send_turn("Hello")

    assert (await chat.socket.expect_event("error"))["code"] == "not_found"
