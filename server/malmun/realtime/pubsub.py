"""Carries events between processes by PostgreSQL's LISTEN and NOTIFY."""

import asyncio
from collections.abc import Callable
from uuid import UUID, uuid4

import psycopg
import structlog
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.core.database import CONNECT_ARGUMENTS
from malmun.realtime.events import Event, EventTooLargeError

EVENT_CHANNEL = "socket_event"
# A trigger notifies this channel with the id of each row that is deleted from `sessions`.
REVOCATION_CHANNEL = "session_revoked"
# PostgreSQL's limit.
MAX_PAYLOAD_BYTES = 7999
RECONNECT_DELAY_SECONDS = 0.5

logger = structlog.get_logger()


async def publish_event(database: AsyncSession, recipient_id: UUID | None, event: Event) -> None:
    """Sends `event` on any process when the transaction commits.

    `recipient_id` is a connection's id, or a user's id for all of the user's sockets. With None,
    nothing is sent.
    """
    if recipient_id is None:
        return
    # The nonce keeps PostgreSQL from merging equal events of one transaction.
    payload = f"{recipient_id} {uuid4().hex} {event.encode_json()}"
    if len(payload.encode()) > MAX_PAYLOAD_BYTES:
        raise EventTooLargeError(f"a forwarded event must be under {MAX_PAYLOAD_BYTES} bytes")
    await database.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))


def parse_payload(payload: str) -> tuple[UUID, str]:
    """Returns the recipient's id and the event's JSON."""
    recipient_id, _, event_json = payload.split(" ", 2)
    return UUID(recipient_id), event_json


async def receive_notifications(
    database_url: str,
    handle_notification: Callable[[psycopg.Notify], None],
    handle_listening_change: Callable[[bool], None],
) -> None:
    """Runs until it is cancelled. Notifications sent while it is not listening are lost."""
    conninfo = psycopg.conninfo.make_conninfo(database_url, **CONNECT_ARGUMENTS)
    while True:
        try:
            async with await psycopg.AsyncConnection.connect(conninfo, autocommit=True) as listener:
                await listener.execute(f"LISTEN {EVENT_CHANNEL}; LISTEN {REVOCATION_CHANNEL}")
                handle_listening_change(True)
                async for notification in listener.notifies():
                    handle_notification(notification)
        except psycopg.Error as error:
            logger.warning("pubsub_disconnected", error_type=type(error).__name__)
        handle_listening_change(False)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)
