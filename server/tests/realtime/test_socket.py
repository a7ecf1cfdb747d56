import json
from uuid import UUID

import pytest
from sqlalchemy import text

from malmun.realtime import router
from malmun.realtime.connection import MAX_EVENTS_PER_WINDOW
from malmun.realtime.dispatch import MAX_EVENT_BYTES
from malmun.realtime.events import CloseCode, ErrorEvent
from malmun.realtime.hub import MAX_SOCKETS_PER_USER
from malmun.realtime.pubsub import publish_event
from tests.support.sockets import Socket, SocketClosedError

EVENT = ErrorEvent(code="not_found", message="published", event_type=None)


async def publish_to_learner(app, learner, count=1):
    user_id = UUID((await learner.get("/me"))["id"])
    async with app.state.create_session.begin() as database:
        for _ in range(count):
            await publish_event(database, user_id, EVENT)


async def test_the_subprotocol_token_is_accepted_and_not_echoed(app, learner):
    socket = Socket(app, subprotocols=("bearer", learner.token))

    assert (await socket.receive_message())["subprotocol"] == "bearer"
    await socket.close()


async def test_the_bearer_header_is_accepted(app, learner):
    socket = Socket(app, headers=[("authorization", f"Bearer {learner.token}")])

    assert (await socket.receive_message())["type"] == "websocket.accept"
    await socket.close()


@pytest.mark.parametrize("subprotocols", [(), ("bearer",), ("bearer", "not-a-token")])
async def test_a_handshake_without_a_valid_token_is_refused(app, subprotocols):
    with pytest.raises(SocketClosedError):
        await Socket(app, subprotocols=subprotocols).receive_message()


async def test_the_first_event_has_the_server_time(first):
    assert (await first.socket.expect_event("ping"))["serverTime"].startswith("2027-03-10T03:")


@pytest.mark.parametrize(
    "frame",
    [
        None,
        "",
        "{",
        "[]",
        '{"type": 1}',
        '{"type": "unknown"}',
        '{"type": "leave"}',
        '{"type": "queue", "missionId": "\\u0000"}',
        '{"type": "queue", "missionId": "\\ud800"}',
        "[" * 5000,
    ],
    ids=range(10),
)
async def test_a_malformed_event_is_refused_and_the_socket_stays_open(first, frame):
    first.socket.send_text(frame)

    assert (await first.socket.expect_event("error"))["code"] == "invalid_request"
    await first.join_queue()


async def test_an_event_over_the_size_limit_is_refused(first):
    first.socket.send_text(json.dumps({"type": "queue", "padding": "x" * MAX_EVENT_BYTES}))

    assert (await first.socket.expect_event("error"))["code"] == "payload_too_large"


async def test_a_flood_closes_the_socket(first):
    for _ in range(MAX_EVENTS_PER_WINDOW + 1):
        first.socket.send_event("pong")

    assert await first.socket.receive_close_code() == CloseCode.FLOODED


async def test_a_silent_client_is_closed(learner, open_socket, monkeypatch):
    monkeypatch.setattr(router, "HEARTBEAT_TIMEOUT_SECONDS", 0.2)

    socket = await open_socket(learner)

    assert await socket.receive_close_code() == CloseCode.HEARTBEAT_TIMEOUT


async def test_a_socket_whose_lease_expired_is_closed(app, first, connection):
    connection.execute(text("UPDATE socket_leases SET renewed_at = now() - interval '1 hour'"))

    await app.state.hub.renew_leases()

    assert await first.socket.receive_close_code() == CloseCode.RESYNCHRONIZE


async def test_sign_out_closes_the_socket_on_another_process(second):
    await second.learner.request("POST", "/auth/logout")

    assert await second.socket.receive_close_code() == CloseCode.SESSION_REVOKED


async def test_sign_out_leaves_another_device_connected(first, add_device):
    other_device = await add_device(first)

    await first.learner.request("POST", "/auth/logout")

    assert (await other_device.join_queue())["type"] == "queued"


async def test_deleting_the_user_closes_the_socket(first, connection):
    connection.execute(text("DELETE FROM users"))

    assert await first.socket.receive_close_code() == CloseCode.SESSION_REVOKED


async def test_equal_events_of_one_transaction_all_reach_another_process(app, second):
    await publish_to_learner(app, second.learner, count=2)

    assert [(await second.socket.receive_event())["message"] for _ in range(2)] == ["published"] * 2


async def test_lost_database_connections_make_clients_resynchronise(
    app, first, open_socket, connection
):
    connection.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )
    assert await first.socket.receive_close_code() == CloseCode.RESYNCHRONIZE

    socket = await open_socket(first.learner)
    await publish_to_learner(app, first.learner)

    assert (await socket.receive_event())["message"] == "published"


async def test_a_socket_past_the_limit_per_user_is_closed(learner, open_socket):
    sockets = [await open_socket(learner) for _ in range(MAX_SOCKETS_PER_USER + 1)]

    assert await sockets[-1].receive_close_code() == CloseCode.FLOODED
