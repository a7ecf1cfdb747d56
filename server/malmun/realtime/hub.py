"""The sockets of one process, and the background tasks that serve them."""

import asyncio
from collections import defaultdict
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from uuid import UUID

import psycopg
import structlog
from fastapi import FastAPI

from malmun.core.runtime import get_runtime
from malmun.realtime.connection import Connection
from malmun.realtime.events import CloseCode, PingEvent
from malmun.realtime.leases import renew_leases
from malmun.realtime.pubsub import EVENT_CHANNEL, parse_payload, receive_notifications
from malmun.realtime.registry import EventRouter

HEARTBEAT_INTERVAL_SECONDS = 5
TIMER_INTERVAL_SECONDS = 1
MAX_SOCKETS_PER_USER = 10

logger = structlog.get_logger()


class Hub:
    def __init__(self, app: FastAPI, router: EventRouter) -> None:
        self.app = app
        self.router = router
        self.is_listening = asyncio.Event()
        self._connections: set[Connection] = set()
        # Each connection is listed under its own id, its user's id and its session's id.
        self._connections_by_id: defaultdict[UUID, set[Connection]] = defaultdict(set)

    def add_connection(self, connection: Connection) -> None:
        self._connections.add(connection)
        for key in (connection.id, connection.user_id, connection.session_id):
            self._connections_by_id[key].add(connection)
        if len(self._connections_by_id[connection.user_id]) > MAX_SOCKETS_PER_USER:
            connection.close(CloseCode.FLOODED)

    def remove_connection(self, connection: Connection) -> None:
        self._connections.remove(connection)
        for key in (connection.id, connection.user_id, connection.session_id):
            self._connections_by_id[key].remove(connection)
            if not self._connections_by_id[key]:
                del self._connections_by_id[key]

    @asynccontextmanager
    async def run_background_tasks(self) -> AsyncIterator[None]:
        database_url = get_runtime(self.app).settings.database_url
        coroutines = (
            receive_notifications(database_url, self._handle_notification, self._set_listening),
            self._repeat_action(self.send_heartbeats, HEARTBEAT_INTERVAL_SECONDS),
            self._repeat_action(self.renew_leases, HEARTBEAT_INTERVAL_SECONDS),
            self._repeat_action(self.run_timers, TIMER_INTERVAL_SECONDS),
        )
        tasks = [asyncio.create_task(coroutine) for coroutine in coroutines]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def run_timers(self) -> None:
        runtime = get_runtime(self.app)
        async with runtime.create_session() as database:
            await self.router.run_timers(database, runtime.services.clock.get_time())

    async def send_heartbeats(self) -> None:
        """Uses no database connection, so that an exhausted pool delays no ping."""
        now = get_runtime(self.app).services.clock.get_time()
        ping_json = PingEvent(server_time=now).encode_json()
        for connection in self._connections:
            connection.send_json(ping_json)

    async def renew_leases(self) -> None:
        connections = list(self._connections)
        async with get_runtime(self.app).create_session.begin() as database:
            renewed_ids = await renew_leases(database, [each.id for each in connections])
        for connection in connections:
            if connection.id not in renewed_ids:
                # Other processes already treat it as disconnected.
                connection.close(CloseCode.RESYNCHRONIZE)

    async def _repeat_action(self, action: Callable[[], Awaitable[None]], seconds: float) -> None:
        while True:
            await asyncio.sleep(seconds)
            try:
                if self._connections:
                    await action()
            except Exception:
                logger.exception("realtime_task_failed")

    def _handle_notification(self, notification: psycopg.Notify) -> None:
        if notification.channel == EVENT_CHANNEL:
            recipient_id, event_json = parse_payload(notification.payload)
            for connection in self._connections_by_id.get(recipient_id, ()):
                connection.send_json(event_json)
        else:
            for connection in self._connections_by_id.get(UUID(notification.payload), ()):
                connection.close(CloseCode.SESSION_REVOKED)

    def _set_listening(self, is_listening: bool) -> None:
        if is_listening:
            self.is_listening.set()
            return
        self.is_listening.clear()
        for connection in self._connections:
            connection.close(CloseCode.RESYNCHRONIZE)
