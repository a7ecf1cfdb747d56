import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import text

from malmun.realtime.events import CloseCode
from tests.faults.database_proxy import DatabaseProxy
from tests.support.learner import get_error
from tests.support.missions import finish_call, run_jobs
from tests.support.waiting import wait_until


@pytest.fixture
async def proxy(connection):
    info = connection.connection.driver_connection.info
    proxy = DatabaseProxy(info.host, info.port)
    yield proxy
    proxy.stop()


@pytest.fixture
async def settings(settings, proxy):
    async with await asyncio.start_server(proxy.handle_connection, "127.0.0.1", 0) as server:
        settings.database_url = proxy.build_url(settings.database_url, server)
        yield settings
        proxy.stop()


async def test_the_api_is_unavailable_during_the_outage_and_then_recovers(proxy, learner):
    attempt = await learner.reach_think()

    proxy.stop()
    errors = {get_error(await learner.request("GET", path)) for path in ("/health", "/home")}
    proxy.start()

    assert errors == {(503, "service_unavailable")}
    assert await learner.get_attempt(attempt) == attempt


async def test_every_acknowledged_write_of_a_burst_is_stored(proxy, learner):
    words = [f"word {index}" for index in range(30)]
    proxy.commits_until_stop = 10

    responses = await asyncio.gather(
        *(learner.request("POST", "/review", json={"front": "cue", "back": word}) for word in words)
    )
    proxy.start()

    saved_words = {response.json()["back"] for response in responses if response.is_success}
    assert {response.status_code for response in responses if response.is_error} == {503}
    assert saved_words
    assert saved_words <= {item["back"] for item in await learner.list_review_items()}


# An answer commits its rate limit counter first, and then itself.
@pytest.mark.parametrize("commit_number", [1, 2])
async def test_an_interrupted_answer_is_stored_once_by_its_retry(
    proxy, learner, connection, commit_number
):
    attempt, answer_id = await learner.reach_live(), str(uuid4())
    proxy.commits_until_stop = commit_number
    response = await learner.send_answer(attempt, "live", id=answer_id)
    proxy.start()

    attempt = await learner.answer_step(attempt, "live", id=answer_id)

    assert get_error(response) == (503, "service_unavailable")
    assert attempt["step"] == "done"
    assert connection.scalar(text("SELECT sum(loops_completed) FROM daily_logs")) == 1


@pytest.mark.usefixtures("live_call")
async def test_a_call_resumes_with_its_deadline(proxy, app, other_app, first, second, open_socket):
    ends_at = (await first.get_session())["endsAt"]
    proxy.stop()
    close_codes = {await player.socket.receive_close_code() for player in (first, second)}
    await run_jobs(app)
    proxy.start()

    for player, target_app in ((first, app), (second, other_app)):
        await wait_until(target_app.state.hub.is_listening.is_set)
        player.socket = await open_socket(player.learner, target_app)
        player.send_call_event("resume")
        await player.receive_match()
    await finish_call(first, second)

    session = await first.get_session()
    assert close_codes == {CloseCode.RESYNCHRONIZE}
    assert (session["endReason"], session["endsAt"]) == ("finished", ends_at)
