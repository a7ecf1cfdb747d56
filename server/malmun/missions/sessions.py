"""Loading, locking and ending mission sessions.

Locks are taken in the order queue, account, session.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.core.errors import NotFoundError
from malmun.missions.events import (
    EndedEvent,
    PartnerLeftEvent,
    PartnerStatusEvent,
    QueueEndedEvent,
)
from malmun.missions.models import IS_IN_CALL, MissionSession, Participant, QueueEntry
from malmun.missions.vocabulary import EndReason
from malmun.realtime.pubsub import publish_event

RECONNECT_WINDOW = timedelta(seconds=30)
# An arbitrary key that no other advisory lock uses.
QUEUE_LOCK_KEY = 0x6D6973

EVIDENCE_REASONS: tuple[EndReason, ...] = ("timeUp", "finished")
PARTNER_REASONS: tuple[EndReason, ...] = ("partnerLeft", "partnerDropped")
REFUNDED_REASONS: tuple[EndReason, ...] = (*PARTNER_REASONS, "connectionFailed")

SESSION_QUERY = (
    select(MissionSession)
    .where(MissionSession.id == bindparam("session_id"))
    .options(
        joinedload(MissionSession.mission),
        joinedload(MissionSession.participants).joinedload(Participant.evidence),
    )
    .execution_options(populate_existing=True)
)
SESSION_LOCK_QUERY = (
    select(MissionSession.id)
    .where(MissionSession.id == bindparam("session_id"))
    .with_for_update(key_share=True)
)
ACTIVE_CALL_QUERY = select(Participant).where(
    Participant.user_id == bindparam("user_id"), IS_IN_CALL
)


async def lock_queue(database: AsyncSession) -> None:
    """Serialises matching with everything that forbids a match, until the transaction ends."""
    await database.execute(select(func.pg_advisory_xact_lock(QUEUE_LOCK_KEY)))


async def load_session(database: AsyncSession, session_id: UUID) -> MissionSession | None:
    return (await database.scalars(SESSION_QUERY, {"session_id": session_id})).unique().first()


async def get_session(database: AsyncSession, user_id: UUID, session_id: UUID) -> MissionSession:
    session = await load_session(database, session_id)
    if session is None or all(each.user_id != user_id for each in session.participants):
        raise NotFoundError(f"mission session {session_id} does not exist")
    return session


async def lock_session(database: AsyncSession, user_id: UUID, session_id: UUID) -> MissionSession:
    # A statement of its own, so that the participants are read after the lock is granted.
    await database.execute(SESSION_LOCK_QUERY, {"session_id": session_id})
    return await get_session(database, user_id, session_id)


async def find_active_call(database: AsyncSession, user_id: UUID) -> Participant | None:
    return await database.scalar(ACTIVE_CALL_QUERY, {"user_id": user_id})


def build_end_event(session_id: UUID, reason: EndReason) -> PartnerLeftEvent | EndedEvent:
    if reason in PARTNER_REASONS:
        return PartnerLeftEvent(session_id=session_id, reason=reason)
    is_evidence_due = reason in EVIDENCE_REASONS
    return EndedEvent(session_id=session_id, reason=reason, is_evidence_due=is_evidence_due)


async def end_session(
    database: AsyncSession, session: MissionSession, reasons: dict[UUID, EndReason], now: datetime
) -> None:
    """`reasons` has each participant's reason, by user id. `session` must be locked."""
    if session.ended_at:
        return
    is_complete = any(reason in EVIDENCE_REASONS for reason in reasons.values())
    session.state = "ended" if is_complete else "aborted"
    session.ended_at = now
    for participant in session.participants:
        reason = participant.end_reason = reasons[participant.user_id]
        participant.reconnect_deadline = None
        if reason in REFUNDED_REASONS:
            participant.quota_resets_at = None
        event = build_end_event(session.id, reason)
        await publish_event(database, participant.connection_id, event)


async def end_for_both(
    database: AsyncSession, session: MissionSession, reason: EndReason, now: datetime
) -> None:
    await end_session(
        database, session, {each.user_id: reason for each in session.participants}, now
    )


async def abort_session(
    database: AsyncSession, session: MissionSession, user_id: UUID, reason: EndReason, now: datetime
) -> None:
    """Ends the call because of `user_id`. The partner learns of no block or suspension."""
    partner_reason: EndReason = "partnerDropped" if reason == "dropped" else "partnerLeft"
    reasons = {each.user_id: partner_reason for each in session.participants}
    await end_session(database, session, reasons | {user_id: reason}, now)


def build_status_event(participant: Participant) -> PartnerStatusEvent:
    return PartnerStatusEvent(
        session_id=participant.session_id,
        is_online=participant.connection_id is not None,
        reconnect_deadline=participant.reconnect_deadline,
        is_ready_to_finish=participant.is_ready_to_finish,
    )


async def update_status(
    database: AsyncSession, session: MissionSession, participant: Participant, now: datetime
) -> None:
    """Opens or closes the reconnect window of a changed participant, and tells the partner."""
    if participant.connection_id and participant.is_media_connected:
        participant.reconnect_deadline = None
    elif participant.reconnect_deadline is None:
        participant.reconnect_deadline = now + RECONNECT_WINDOW
    if partner := session.get_partner(participant.user_id):
        await publish_event(database, partner.connection_id, build_status_event(participant))


async def remove_from_missions(
    database: AsyncSession, user_id: UUID, now: datetime, *, is_suspended: bool
) -> None:
    """Takes the user out of the queue and ends their call. It locks the queue."""
    await lock_queue(database)
    connection_id = await database.scalar(
        delete(QueueEntry).where(QueueEntry.user_id == user_id).returning(QueueEntry.connection_id)
    )
    event = QueueEndedEvent(reason="suspended" if is_suspended else "cancelled")
    await publish_event(database, connection_id, event)
    if participant := await find_active_call(database, user_id):
        session = await lock_session(database, user_id, participant.session_id)
        await abort_session(
            database, session, user_id, "suspended" if is_suspended else "left", now
        )
