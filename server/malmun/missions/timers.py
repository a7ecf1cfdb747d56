"""The matching timeout, the mission's duration and the reconnect window.

Each deadline is a column, so any process can apply it, also after a restart.
"""

from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, func, or_, select, union
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.missions.events import QueueEndedEvent
from malmun.missions.models import IS_IN_CALL, MissionSession, Participant, QueueEntry
from malmun.missions.sessions import (
    SESSION_LOCK_QUERY,
    abort_session,
    end_for_both,
    load_session,
    lock_queue,
    update_status,
)
from malmun.realtime.leases import is_connection_open
from malmun.realtime.pubsub import publish_event

PARTICIPANT_COUNT = 2

IS_EXPIRED = QueueEntry.expires_at <= bindparam("now")
# The process that served the socket was killed, so no disconnect handler ran.
HAS_LOST_SOCKET = Participant.connection_id.is_not(None) & ~is_connection_open(
    Participant.connection_id
)
HAS_DELETED_ACCOUNT = (
    select(func.count()).where(Participant.session_id == MissionSession.id).scalar_subquery()
    < PARTICIPANT_COUNT
)
DUE_SESSIONS_QUERY = union(
    select(MissionSession.id).where(
        MissionSession.ended_at.is_(None),
        or_(MissionSession.ends_at <= bindparam("now"), HAS_DELETED_ACCOUNT),
    ),
    select(Participant.session_id).where(
        IS_IN_CALL, or_(Participant.reconnect_deadline <= bindparam("now"), HAS_LOST_SOCKET)
    ),
)


async def expire_timers(database: AsyncSession, now: datetime) -> None:
    """Commits after each session, so that it holds one lock at a time."""
    await expire_queue_entries(database, now)
    await database.commit()
    for session_id in (await database.scalars(DUE_SESSIONS_QUERY, {"now": now})).all():
        await expire_session(database, session_id, now)
        await database.commit()


async def expire_queue_entries(database: AsyncSession, now: datetime) -> None:
    if not await database.scalar(
        select(select(QueueEntry).where(IS_EXPIRED).exists()), {"now": now}
    ):
        return
    await lock_queue(database)
    connection_ids = await database.scalars(
        delete(QueueEntry).where(QueueEntry.expires_at <= now).returning(QueueEntry.connection_id)
    )
    for connection_id in connection_ids.all():
        await publish_event(database, connection_id, QueueEndedEvent(reason="timeout"))


async def expire_session(database: AsyncSession, session_id: UUID, now: datetime) -> None:
    await database.execute(SESSION_LOCK_QUERY, {"session_id": session_id})
    session = await load_session(database, session_id)
    if session is None or session.ended_at:
        return
    disconnected = await database.scalars(
        select(Participant).where(Participant.session_id == session_id, HAS_LOST_SOCKET)
    )
    for participant in disconnected.all():
        participant.connection_id = None
        await update_status(database, session, participant, now)
    await end_if_expired(database, session, now)


async def end_if_expired(database: AsyncSession, session: MissionSession, now: datetime) -> None:
    """The deadline that passed first decides. `session` must be locked."""
    if len(session.participants) < PARTICIPANT_COUNT:
        await end_for_both(database, session, "partnerLeft", now)
        return
    checked_until = min(now, session.ends_at or now)
    deadlines = [
        each.reconnect_deadline for each in session.participants if each.reconnect_deadline
    ]
    if any(deadline <= checked_until for deadline in deadlines):
        # Both sides notice lost audio, so only a missing socket shows whose network failed.
        match [each for each in session.participants if each.connection_id is None]:
            case [dropped]:
                await abort_session(database, session, dropped.user_id, "dropped", now)
            case _:
                await end_for_both(database, session, "connectionFailed", now)
    elif session.ends_at and session.ends_at <= now:
        await end_for_both(database, session, "timeUp", now)
