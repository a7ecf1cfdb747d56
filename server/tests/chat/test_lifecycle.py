from uuid import uuid4

from sqlalchemy import text

from tests.support.learner import get_error


async def test_the_server_ends_a_chat_at_ten_minutes(chat, advance_time):
    await advance_time(minutes=10)

    await chat.socket.expect_event("chat.ended")

    state = await chat.get_state()
    assert (state["endReason"], state["durationSec"]) == ("timeLimit", 600)


async def test_an_ended_chat_takes_no_typed_turn(chat, advance_time):
    await advance_time(minutes=10)
    await chat.socket.expect_event("chat.ended")

    assert (await chat.take_turn("Hello"))["turnCount"] == 0


async def test_an_ended_chat_takes_no_recording(chat):
    await chat.request_summary()

    assert get_error(await chat.send_recording(str(uuid4()))) == (409, "chat_ended")


async def test_a_resume_within_the_window_keeps_the_chat_active(chat, advance_time, open_socket):
    await chat.socket.close()
    await advance_time(seconds=20)

    await chat.resume_on_socket(await open_socket(chat.learner))
    await advance_time(seconds=60)

    assert (await chat.get_state())["endReason"] is None


async def test_a_chat_ends_after_the_resume_window(chat, advance_time, open_socket):
    await chat.take_turn("Hello")
    await chat.socket.close()
    await advance_time(seconds=30)

    state = await chat.resume_on_socket(await open_socket(chat.learner))

    assert (state["endReason"], state["turnCount"]) == ("disconnected", 1)


async def test_an_expired_lease_starts_the_resume_window(chat, advance_time, connection):
    connection.execute(text("DELETE FROM socket_leases"))
    await advance_time(seconds=1)

    await advance_time(seconds=30)

    assert (await chat.get_state())["endReason"] == "disconnected"
