"""The time limit and the resume window."""

from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.chat.events import ChatEndedEvent
from malmun.chat.models import IS_ACTIVE, ChatSession, EndReason
from malmun.realtime.connection import Connection
from malmun.realtime.leases import is_connection_open
from malmun.realtime.pubsub import publish_event

TIME_LIMIT = timedelta(minutes=10)
RESUME_WINDOW = timedelta(seconds=30)


async def end_chat(
    database: AsyncSession, chat: ChatSession, reason: EndReason, ended_at: datetime
) -> None:
    """Does nothing to an ended chat. The caller has locked `chat`."""
    if chat.ended_at is None:
        chat.ended_at, chat.end_reason = min(ended_at, chat.ends_at), reason
        await publish_event(database, chat.connection_id, ChatEndedEvent(chat_id=chat.id))


async def end_if_expired(database: AsyncSession, chat: ChatSession, now: datetime) -> None:
    if chat.disconnected_at and chat.disconnected_at + RESUME_WINDOW <= min(now, chat.ends_at):
        await end_chat(database, chat, "disconnected", chat.disconnected_at)
    elif chat.ends_at <= now:
        await end_chat(database, chat, "timeLimit", now)


def select_active_chats(condition: ColumnElement[bool]) -> Select[ChatSession]:
    return select(ChatSession).where(IS_ACTIVE, condition)


async def handle_disconnect(database: AsyncSession, connection: Connection, now: datetime) -> None:
    query = select_active_chats(ChatSession.connection_id == connection.id)
    for chat in await database.scalars(query.with_for_update()):
        chat.connection_id, chat.disconnected_at = None, now


async def expire_chats(database: AsyncSession, now: datetime) -> None:
    # A killed process runs no disconnect handler, and its sockets' leases expire.
    is_orphaned = ChatSession.connection_id.is_not(None) & ~is_connection_open(
        ChatSession.connection_id
    )
    query = select_active_chats(
        or_(
            ChatSession.ends_at <= now,
            ChatSession.disconnected_at <= now - RESUME_WINDOW,
            is_orphaned,
        )
    )
    for chat in await database.scalars(query.with_for_update(skip_locked=True)):
        await end_if_expired(database, chat, now)
        if chat.ended_at is None:
            chat.connection_id, chat.disconnected_at = None, now
