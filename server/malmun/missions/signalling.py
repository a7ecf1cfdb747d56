"""Forwards WebRTC signals, with one audio section only and no learner's IP address."""

import re

from sqlalchemy import bindparam, select

from malmun.core.errors import InvalidRequestError, NotFoundError
from malmun.missions.calls import check_connection
from malmun.missions.events import SignalEvent
from malmun.missions.models import Participant
from malmun.realtime.pubsub import publish_event
from malmun.realtime.registry import EventContext

# foundation, component, transport, priority, address and port come before the type.
RELAY_CANDIDATE_PATTERN = re.compile(r"(?:a=)?candidate:(?:\S+ ){6}typ relay(?: \S+)*", re.I)
# A relay candidate's related address is the learner's public address.
RELATED_ADDRESS_PATTERN = re.compile(r"raddr \S+(?: rport \S+)?", re.I)
# The o=, c= and a=rtcp lines have an address in this form.
CONNECTION_ADDRESS_PATTERN = re.compile(r"\bIN\s+IP[46]\s+\S+", re.I)
CANDIDATE_PREFIXES = ("a=candidate", "a=remote-candidates")

PARTICIPANTS_QUERY = select(Participant).where(Participant.session_id == bindparam("session_id"))


def filter_candidate(candidate: str) -> str | None:
    """Returns None for any candidate but a relay."""
    if not RELAY_CANDIDATE_PATTERN.fullmatch(candidate):
        return None
    return RELATED_ADDRESS_PATTERN.sub("raddr 0.0.0.0 rport 0", candidate)


def remove_addresses(sdp: str) -> str:
    lines = (
        filter_candidate(line)
        if line.lower().startswith(CANDIDATE_PREFIXES)
        else CONNECTION_ADDRESS_PATTERN.sub("IN IP4 0.0.0.0", line)
        for line in map(str.strip, sdp.splitlines())
    )
    return "".join(f"{line}\r\n" for line in lines if line)


def check_audio_only(sdp: str) -> None:
    lines = [line.strip().lower() for line in sdp.splitlines()]
    if [line.split()[0] for line in lines if line.startswith("m=")] != ["m=audio"]:
        raise InvalidRequestError("description.sdp: expected exactly one media section, m=audio")


def filter_signal(event: SignalEvent, *, is_relay_only: bool) -> SignalEvent | None:
    """Returns what the partner may receive of `event`."""
    event = event.model_copy(deep=True)
    if event.description:
        check_audio_only(event.description.sdp)
        if is_relay_only:
            event.description.sdp = remove_addresses(event.description.sdp)
    if event.candidate and is_relay_only:
        candidate = filter_candidate(event.candidate.candidate)
        if candidate is None:
            return None
        event.candidate.candidate = candidate
    return event


async def forward_signal(context: EventContext, event: SignalEvent) -> None:
    rows = await context.database.scalars(PARTICIPANTS_QUERY, {"session_id": event.session_id})
    participants = {each.user_id: each for each in rows}
    sender = participants.pop(context.caller.user.id, None)
    if sender is None:
        raise NotFoundError(f"mission session {event.session_id} does not exist")
    if sender.end_reason:
        return
    check_connection(context, sender)
    if signal := filter_signal(event, is_relay_only=context.runtime.settings.turn_url is not None):
        for partner in participants.values():
            await publish_event(context.database, partner.connection_id, signal)
