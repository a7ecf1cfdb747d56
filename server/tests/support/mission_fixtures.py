"""Fixtures with sockets. tests/conftest.py loads this module as a plugin."""

from datetime import timedelta

import pytest

from malmun.application import create_app
from tests.support.learner import PASSWORD, Learner, create_learner, get_body
from tests.support.missions import Player, finish_call, run_jobs, start_call
from tests.support.sockets import Socket


@pytest.fixture
async def other_app(settings, services):
    """A second API process on the same database."""
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def open_socket(app):
    sockets = []

    async def open_learner_socket(learner, target_app=app):
        socket = Socket(target_app, subprotocols=("bearer", learner.token))
        sockets.append(socket)
        await socket.receive_message()
        return socket

    yield open_learner_socket
    for socket in sockets:
        await socket.close()


@pytest.fixture
def create_player(app, client, open_socket):
    async def create_connected_player(target_app=app):
        learner = await create_learner(client)
        await learner.request("PUT", "/missions/ground-rules")
        return Player(learner, await open_socket(learner, target_app))

    return create_connected_player


@pytest.fixture
def add_device(client, open_socket):
    async def sign_in_again(player):
        login = {"email": (await player.learner.get("/me"))["email"], "password": PASSWORD}
        learner = Learner(client, get_body(await client.post("/auth/login", json=login))["token"])
        return Player(learner, await open_socket(learner), player.matched_event)

    return sign_in_again


@pytest.fixture
async def first(create_player):
    return await create_player()


@pytest.fixture
async def second(other_app, create_player):
    """Connected to another API process than `first`."""
    return await create_player(other_app)


@pytest.fixture
async def live_call(first, second):
    await start_call(first, second, missionId="ask-mission")


@pytest.fixture
async def finished_call(live_call, first, second):
    await finish_call(first, second)


@pytest.fixture
def advance_time(app, clock):
    async def advance_and_run_jobs(**duration):
        clock.advance_time(timedelta(**duration))
        await run_jobs(app)

    return advance_and_run_jobs
