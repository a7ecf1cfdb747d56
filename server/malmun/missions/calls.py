"""What a participant does in a call."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import User
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.missions.errors import AlreadyInCallError
from malmun.missions.events import LiveEvent, MatchedEvent, ReplacedEvent
from malmun.missions.models import MissionSession, Participant
from malmun.missions.quota import get_quota
from malmun.missions.responses import PartnerControls, build_session_response, load_controls
from malmun.missions.sessions import (
    RECONNECT_WINDOW,
    abort_session,
    build_end_event,
    build_status_event,
    end_for_both,
    find_active_call,
    lock_session,
    update_status,
)
from malmun.missions.timers import end_if_expired
from malmun.missions.turn import build_rtc_configuration
from malmun.realtime.connection import Connection
from malmun.realtime.pubsub import publish_event
from malmun.realtime.registry import EventContext


def build_matched_event(
    settings: Settings,
    session: MissionSession,
    participant: Participant,
    ui_lang: Language,
    controls: PartnerControls,
    now: datetime,
) -> MatchedEvent:
    ends_at = session.ends_at or now + timedelta(seconds=session.content.duration_sec)
    return MatchedEvent(
        session=build_session_response(session, participant, ui_lang, controls),
        rtc_configuration=build_rtc_configuration(settings, ends_at + RECONNECT_WINDOW),
        is_offerer=participant.role_key == session.content.roles[0].key,
        server_time=now,
    )


async def lock_call(context: EventContext, session_id: UUID) -> tuple[MissionSession, Participant]:
    """Applies the timers first, so that a late event cannot revive an expired call."""
    user_id = context.caller.user.id
    session = await lock_session(context.database, user_id, session_id)
    await end_if_expired(context.database, session, context.caller.now)
    return session, session.get_participant(user_id)


def check_connection(context: EventContext, participant: Participant) -> None:
    if participant.connection_id != context.connection.id:
        raise AlreadyInCallError("the call is on another socket; send resume first")


async def resume_call(context: EventContext, session_id: UUID) -> None:
    database, caller, connection_id = context.database, context.caller, context.connection.id
    session, participant = await lock_call(context, session_id)
    # A socket that closed while it waited for the lock must not take the call from the next one.
    if context.connection.is_closed:
        return
    if participant.end_reason:
        end_event = build_end_event(session.id, participant.end_reason)
        await publish_event(database, connection_id, end_event)
        return
    if participant.device_id != caller.session_id:
        raise AlreadyInCallError("the call is on another device")
    if participant.connection_id != connection_id:
        await publish_event(database, participant.connection_id, ReplacedEvent())
    participant.connection_id = connection_id
    partner = session.get_partner(caller.user.id)
    controls = await load_controls(database, caller, partner)
    matched_event = build_matched_event(
        context.runtime.settings, session, participant, caller.user.ui_lang, controls, caller.now
    )
    await publish_event(database, connection_id, matched_event)
    if partner:
        await publish_event(database, connection_id, build_status_event(partner))
    await update_status(database, session, participant, caller.now)
    await start_if_connected(database, session, caller.now)


async def report_media(context: EventContext, session_id: UUID, is_connected: bool) -> None:
    session, participant = await lock_call(context, session_id)
    if session.ended_at:
        return
    check_connection(context, participant)
    participant.is_media_connected = is_connected
    await update_status(context.database, session, participant, context.caller.now)
    await start_if_connected(context.database, session, context.caller.now)


async def start_if_connected(
    database: AsyncSession, session: MissionSession, now: datetime
) -> None:
    connected = [each for each in session.participants if each.reconnect_deadline is None]
    if session.state != "matching" or len(connected) < len(session.content.roles):
        return
    session.state = "live"
    session.started_at = now
    session.ends_at = now + timedelta(seconds=session.content.duration_sec)
    event = LiveEvent(session_id=session.id, ends_at=session.ends_at, server_time=now)
    for participant in session.participants:
        user = await database.get_one(User, participant.user_id)
        participant.quota_resets_at = (await get_quota(database, user, now)).resets_at
        await publish_event(database, participant.connection_id, event)


async def vote_to_finish(context: EventContext, session_id: UUID, is_ready: bool) -> None:
    session, participant = await lock_call(context, session_id)
    if session.state != "live":
        return
    check_connection(context, participant)
    participant.is_ready_to_finish = is_ready
    if all(each.is_ready_to_finish for each in session.participants):
        await end_for_both(context.database, session, "finished", context.caller.now)
    else:
        await update_status(context.database, session, participant, context.caller.now)


async def leave_call(context: EventContext, session_id: UUID) -> None:
    """Works from any of the learner's devices."""
    session, participant = await lock_call(context, session_id)
    await abort_session(context.database, session, participant.user_id, "left", context.caller.now)
    if participant.end_reason and participant.connection_id != context.connection.id:
        end_event = build_end_event(session.id, participant.end_reason)
        await publish_event(context.database, context.connection.id, end_event)


async def handle_disconnect(database: AsyncSession, connection: Connection, now: datetime) -> None:
    call = await find_active_call(database, connection.user_id)
    if call is None:
        return
    session = await lock_session(database, connection.user_id, call.session_id)
    participant = session.get_participant(connection.user_id)
    if session.ended_at is None and participant.connection_id == connection.id:
        participant.connection_id = None
        await update_status(database, session, participant, now)
