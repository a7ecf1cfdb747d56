"""The queue. Every change holds the queue lock, so no two waiting learners are compatible.

A socket that closed while it waited for the lock joins nothing, because the learner's next socket
may hold the entry by then.
"""

import random
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, exists, func, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.accounts.models import User
from malmun.core.errors import NotFoundError
from malmun.core.rate_limits import RateLimit
from malmun.curriculum.models import Skill
from malmun.missions.aliases import generate_aliases
from malmun.missions.calls import build_matched_event, resume_call
from malmun.missions.errors import AlreadyInCallError, GroundRulesNotAcceptedError
from malmun.missions.events import QueuedEvent, QueueEndedEvent, ReplacedEvent
from malmun.missions.lobby import find_refusal
from malmun.missions.models import Mission, MissionSession, Participant, QueueEntry
from malmun.missions.quota import get_quota
from malmun.missions.responses import PartnerControls
from malmun.missions.sessions import (
    RECONNECT_WINDOW,
    abort_session,
    find_active_call,
    lock_queue,
    lock_session,
)
from malmun.moderation.models import is_pair_excluded
from malmun.practice.mission_live import get_queued_skill_tag
from malmun.realtime.leases import is_connection_open
from malmun.realtime.pubsub import publish_event
from malmun.realtime.registry import EventContext

MATCHING_TIMEOUT = timedelta(seconds=120)
QUEUE_LIMIT = RateLimit("queue", timedelta(minutes=10), max_per_account=60, max_per_address=2400)

PARTNER_QUERY = (
    select(QueueEntry, User)
    .join(User)
    .where(
        QueueEntry.user_id != bindparam("user_id"),
        QueueEntry.expires_at > bindparam("now"),
        User.target_lang == "en",
        is_connection_open(QueueEntry.connection_id),
        ~is_pair_excluded(bindparam("user_id"), QueueEntry.user_id, bindparam("now")),
    )
    .order_by(QueueEntry.expires_at)
    .limit(1)
)
IS_PLAYED = exists().where(
    MissionSession.mission_id == Mission.id,
    MissionSession.started_at.is_not(None),
    Participant.session_id == MissionSession.id,
    Participant.user_id.in_(bindparam("user_ids", expanding=True)),
)
# The hardest mission within `level` that none of `user_ids` has played.
BEST_MISSION_QUERY = (
    select(Mission)
    .join(Mission.skill)
    .where(~Mission.is_retired)
    .order_by(Skill.level > bindparam("level"), IS_PLAYED, Skill.level.desc(), func.random())
    .options(contains_eager(Mission.skill))
    .limit(1)
)


async def join_queue(
    context: EventContext, mission_id: str | None, attempt_id: UUID | None
) -> None:
    database, caller, user = context.database, context.caller, context.caller.user
    level = caller.get_plan().level
    await enforce_caller_limit(database, QUEUE_LIMIT, caller)
    if mission_id or attempt_id:
        mission_id = await resolve_mission(database, caller, mission_id, attempt_id)

    await lock_queue(database)
    if context.connection.is_closed:
        return
    await check_eligibility(database, caller)
    entry = await database.get(QueueEntry, user.id) or QueueEntry(user_id=user.id)
    entry.mission_id, entry.attempt_id, entry.level = mission_id, attempt_id, level
    entry.device_id = caller.session_id
    entry.expires_at = caller.now + MATCHING_TIMEOUT
    await match_or_wait(context, entry)


async def resolve_mission(
    database: AsyncSession, caller: Caller, mission_id: str | None, attempt_id: UUID | None
) -> str:
    query = BEST_MISSION_QUERY
    if mission_id:
        query = query.where(Mission.id == mission_id)
    if attempt_id:
        skill_tag = await get_queued_skill_tag(database, caller, attempt_id)
        query = query.where(Mission.skill_tag == skill_tag)
    mission = await database.scalar(query, {"level": caller.level, "user_ids": [caller.user.id]})
    if mission is None:
        raise NotFoundError(f"no mission fits missionId {mission_id} and attemptId {attempt_id}")
    return mission.id


async def check_eligibility(database: AsyncSession, caller: Caller) -> None:
    if await find_active_call(database, caller.user.id):
        raise AlreadyInCallError("the account is already in a call")
    # A suspension may have been committed while this transaction waited for the lock.
    await database.refresh(caller.user)
    if refusal := find_refusal(caller, await get_quota(database, caller.user, caller.now)):
        raise refusal
    if caller.user.ground_rules_accepted_at is None:
        raise GroundRulesNotAcceptedError("PUT /missions/ground-rules must come first")


async def resume_queue(context: EventContext) -> None:
    """Keeps the entry's position and deadline."""
    database, caller = context.database, context.caller
    await lock_queue(database)
    if context.connection.is_closed:
        return
    entry = await database.get(QueueEntry, caller.user.id)
    call = await find_active_call(database, caller.user.id)
    if (claim := entry or call) and claim.device_id != caller.session_id:
        await publish_event(database, context.connection.id, ReplacedEvent())
    elif call:
        await resume_call(context, call.session_id)
    elif entry and entry.expires_at > caller.now and caller.user.target_lang == "en":
        await match_or_wait(context, entry)
    else:
        is_suspended = caller.user.is_suspended(caller.now)
        event = QueueEndedEvent(reason="suspended" if is_suspended else "timeout")
        await publish_event(database, context.connection.id, event)


async def cancel_queue(context: EventContext) -> None:
    """Also leaves a match that crossed this event, before it uses any quota."""
    database, user_id = context.database, context.caller.user.id
    await lock_queue(database)
    await database.execute(
        delete(QueueEntry).where(
            QueueEntry.user_id == user_id, QueueEntry.device_id == context.caller.session_id
        )
    )
    await publish_event(database, context.connection.id, QueueEndedEvent(reason="cancelled"))
    call = await find_active_call(database, user_id)
    if call and call.connection_id == context.connection.id:
        session = await lock_session(database, user_id, call.session_id)
        if session.state == "matching":
            await abort_session(database, session, user_id, "left", context.caller.now)


async def match_or_wait(context: EventContext, entry: QueueEntry) -> None:
    database, now = context.database, context.caller.now
    if entry.connection_id != context.connection.id:
        await publish_event(database, entry.connection_id, ReplacedEvent())
    entry.connection_id = context.connection.id
    query = PARTNER_QUERY
    if entry.mission_id:
        query = query.where(
            or_(QueueEntry.mission_id.is_(None), QueueEntry.mission_id == entry.mission_id)
        )
    if row := (await database.execute(query, {"user_id": entry.user_id, "now": now})).first():
        partner_entry, partner = row
        await create_call(context, [(entry, context.caller.user), (partner_entry, partner)])
        return
    database.add(entry)
    event = QueuedEvent(expires_at=entry.expires_at, server_time=now)
    await publish_event(database, entry.connection_id, event)


async def choose_mission(database: AsyncSession, entries: list[QueueEntry]) -> Mission:
    if mission_id := next((entry.mission_id for entry in entries if entry.mission_id), None):
        return await database.get_one(Mission, mission_id)
    mission = await database.scalar(
        BEST_MISSION_QUERY,
        {
            "level": min(entry.level for entry in entries),
            "user_ids": [entry.user_id for entry in entries],
        },
    )
    if mission is None:
        raise NotFoundError("no mission exists; run sync-content")
    return mission


async def create_call(context: EventContext, learners: list[tuple[QueueEntry, User]]) -> None:
    database, now = context.database, context.caller.now
    random.shuffle(learners)
    entries = [entry for entry, _ in learners]
    mission = await choose_mission(database, entries)
    session = MissionSession(id=uuid4(), mission=mission, content=mission.content, state="matching")
    aliases = generate_aliases(len(entries))
    session.participants = [
        Participant(
            user_id=entry.user_id,
            role_key=role.key,
            alias=alias,
            level=entry.level,
            attempt_id=entry.attempt_id,
            connection_id=entry.connection_id,
            device_id=entry.device_id,
            reconnect_deadline=now + RECONNECT_WINDOW,
            created_at=now,
            evidence=None,
        )
        for entry, role, alias in zip(entries, mission.content.roles, aliases, strict=True)
    ]
    database.add(session)
    user_ids = [entry.user_id for entry in entries]
    await database.execute(delete(QueueEntry).where(QueueEntry.user_id.in_(user_ids)))
    for participant, (_, user) in zip(session.participants, learners, strict=True):
        event = build_matched_event(
            context.runtime.settings, session, participant, user.ui_lang, PartnerControls(), now
        )
        await publish_event(database, participant.connection_id, event)
