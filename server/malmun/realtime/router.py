"""The WebSocket endpoint. See docs/realtime.md."""

import asyncio
from contextlib import suppress

import anyio
import structlog
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from malmun.accounts.errors import InvalidTokenError
from malmun.accounts.sessions import authenticate_token, load_caller
from malmun.core.dependencies import get_client_address
from malmun.core.error_handlers import DATABASE_ERRORS
from malmun.core.errors import DomainError
from malmun.core.runtime import Runtime, get_runtime
from malmun.realtime.connection import Connection
from malmun.realtime.dispatch import build_error_event, dispatch_event, read_event_type
from malmun.realtime.events import CloseCode, PingEvent
from malmun.realtime.hub import Hub
from malmun.realtime.leases import acquire_lease, release_lease

BEARER_SUBPROTOCOL = "bearer"
HEARTBEAT_TIMEOUT_SECONDS = 15
PUBSUB_TIMEOUT_SECONDS = 5

# The type and the JSON of each event that awaits its handler. None ends the queue.
Inbox = asyncio.Queue[tuple[str, str] | None]
MAX_INBOX_SIZE = 100

logger = structlog.get_logger()
router = APIRouter()


@router.websocket("/ws")
async def serve_socket(websocket: WebSocket) -> None:
    hub: Hub = websocket.app.state.hub
    runtime = get_runtime(hub.app)
    try:
        connection = await open_connection(websocket, hub, runtime)
    except (InvalidTokenError, TimeoutError, *DATABASE_ERRORS):
        # Closing before the accept refuses the handshake with status 403.
        await websocket.close()
        return
    try:
        is_offered = BEARER_SUBPROTOCOL in websocket.scope["subprotocols"]
        await websocket.accept(BEARER_SUBPROTOCOL if is_offered else None)
        connection.send_event(PingEvent(server_time=runtime.services.clock.get_time()))
        await exchange_events(websocket, hub, connection)
    finally:
        connection.is_closed = True
        hub.remove_connection(connection)
        with anyio.CancelScope(shield=True):
            await release_connection(hub, connection)


def read_token(websocket: WebSocket) -> str:
    """A browser cannot set the Authorization header, so it offers ["bearer", TOKEN]."""
    match websocket.scope["subprotocols"]:
        case [name, str(token)] if name == BEARER_SUBPROTOCOL:
            return token
    scheme, token = get_authorization_scheme_param(websocket.headers.get("authorization"))
    if scheme.lower() != "bearer":
        raise InvalidTokenError("a bearer token is required")
    return token


async def open_connection(websocket: WebSocket, hub: Hub, runtime: Runtime) -> Connection:
    """Returns a connection that is added to `hub`."""
    token = read_token(websocket)
    address, now = await get_client_address(websocket), runtime.services.clock.get_time()
    async with runtime.create_session.begin() as database:
        caller = await authenticate_token(database, runtime.settings, token, address, now)
        connection = Connection(caller.user.id, caller.session_id, address)
        acquire_lease(database, connection.id)
    await asyncio.wait_for(hub.is_listening.wait(), PUBSUB_TIMEOUT_SECONDS)
    hub.add_connection(connection)
    try:
        # The hub did not see a revocation that was committed since the first check.
        async with runtime.create_session() as database:
            await load_caller(database, caller.session_id, address, now)
    except BaseException:
        hub.remove_connection(connection)
        raise
    return connection


async def exchange_events(websocket: WebSocket, hub: Hub, connection: Connection) -> None:
    """Returns when the socket has closed and the events that it received are handled."""
    inbox = Inbox()
    handler_task = asyncio.create_task(handle_events(hub, connection, inbox))
    socket_tasks = [
        asyncio.create_task(read_events(websocket, connection, inbox)),
        asyncio.create_task(write_events(websocket, connection)),
    ]
    try:
        await asyncio.wait(socket_tasks, return_when=asyncio.FIRST_COMPLETED)
    finally:
        connection.is_closed = True
        for task in socket_tasks:
            task.cancel()
        inbox.put_nowait(None)
        with anyio.CancelScope(shield=True):
            await handler_task


async def read_events(websocket: WebSocket, connection: Connection, inbox: Inbox) -> None:
    """Returns when the client disconnects."""
    while True:
        try:
            message = await asyncio.wait_for(websocket.receive(), HEARTBEAT_TIMEOUT_SECONDS)
        except TimeoutError:
            connection.close(CloseCode.HEARTBEAT_TIMEOUT)
            continue
        if message["type"] == "websocket.disconnect":
            return
        connection.count_event()
        if inbox.qsize() >= MAX_INBOX_SIZE:
            connection.close(CloseCode.FLOODED)
        try:
            event_type = read_event_type(message.get("text"))
        except DomainError as error:
            connection.send_event(build_error_event(error, None))
            continue
        if event_type != "pong" and not connection.is_closed:
            inbox.put_nowait((event_type, message["text"]))


async def write_events(websocket: WebSocket, connection: Connection) -> None:
    """Returns when the server closes the socket, or the client has stopped reading."""
    with suppress(WebSocketDisconnect, TimeoutError):
        while isinstance(item := await connection.outbox.get(), str):
            await asyncio.wait_for(websocket.send_text(item), HEARTBEAT_TIMEOUT_SECONDS)
        await asyncio.wait_for(websocket.close(item.value), HEARTBEAT_TIMEOUT_SECONDS)


async def handle_events(hub: Hub, connection: Connection, inbox: Inbox) -> None:
    while item := await inbox.get():
        await dispatch_event(get_runtime(hub.app), hub.router, connection, *item)


async def release_connection(hub: Hub, connection: Connection) -> None:
    runtime = get_runtime(hub.app)
    try:
        async with runtime.create_session() as database:
            await release_lease(database, connection.id)
            await database.commit()
            for handler in hub.router.disconnect_handlers:
                await handler(database, connection, runtime.services.clock.get_time())
                await database.commit()
    except Exception:
        # The lease expires, and the timers then do the same work.
        logger.exception("disconnect_failed")
