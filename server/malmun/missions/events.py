"""The WebSocket events of matching and calls. See docs/missions.md."""

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from malmun.core.schemas import NORMALIZED, Schema
from malmun.curriculum.content_schema import Identifier
from malmun.missions.schemas import MissionSessionResponse
from malmun.missions.vocabulary import EndReason, QueueEndReason
from malmun.realtime.events import Event


class QueueEvent(Event):
    """Asks for a partner. With neither field, any mission is accepted."""

    type: Literal["queue"] = "queue"
    mission_id: Identifier | None = None
    attempt_id: UUID | None = Field(
        default=None, description="A loop at step `live`. It selects a mission of its skill."
    )


class CancelQueueEvent(Event):
    type: Literal["cancelQueue"] = "cancelQueue"


class ResumeEvent(Event):
    """Sent on a new socket. The answer is `queued`, `queueEnded`, `matched` or the call's end."""

    type: Literal["resume"] = "resume"
    session_id: UUID | None = Field(default=None, description="Null while waiting for a partner.")


class CallEvent(Event):
    session_id: UUID


class MediaEvent(CallEvent):
    """Reports each change of the peer connection. The call goes live when both report true."""

    type: Literal["media"] = "media"
    is_connected: bool


class FinishEvent(CallEvent):
    """A vote to go to evidence before the time is up. The call ends when both have voted."""

    type: Literal["finish"] = "finish"
    is_ready: bool = True


class LeaveEvent(CallEvent):
    type: Literal["leave"] = "leave"


class SessionDescription(Schema):
    type: Literal["offer", "answer"]
    sdp: Annotated[str, NORMALIZED]


class IceCandidate(Schema):
    candidate: Annotated[str, Field(max_length=500), NORMALIZED]
    sdp_mid: Annotated[str, Field(max_length=32), NORMALIZED] | None = None
    sdp_m_line_index: int | None = Field(default=None, ge=0, le=0)


class SignalEvent(CallEvent):
    """Forwarded to the partner. It has exactly one of `description` and `candidate`."""

    type: Literal["signal"] = "signal"
    description: SessionDescription | None = None
    candidate: IceCandidate | None = None

    @model_validator(mode="after")
    def check_content(self) -> Self:
        if (self.description is None) == (self.candidate is None):
            raise ValueError("expected exactly one of description and candidate")
        return self


class QueuedEvent(Event):
    type: Literal["queued"] = "queued"
    expires_at: datetime
    server_time: datetime


class QueueEndedEvent(Event):
    type: Literal["queueEnded"] = "queueEnded"
    reason: QueueEndReason


class ReplacedEvent(Event):
    """Another socket of the same learner took over this socket's queue entry or call."""

    type: Literal["replaced"] = "replaced"


class IceServer(Schema):
    urls: list[str]
    username: str
    credential: str


class RtcConfiguration(Schema):
    """The argument of RTCPeerConnection."""

    ice_servers: list[IceServer]
    ice_transport_policy: Literal["relay", "all"]


class MatchedEvent(Event):
    """Also the answer to `resume`, where `session.state` may already be `live`."""

    type: Literal["matched"] = "matched"
    session: MissionSessionResponse
    rtc_configuration: RtcConfiguration
    is_offerer: bool = Field(description="Only this side sends offers, ICE restarts included.")
    server_time: datetime


class LiveEvent(CallEvent):
    type: Literal["live"] = "live"
    ends_at: datetime
    server_time: datetime


class PartnerStatusEvent(CallEvent):
    type: Literal["partnerStatus"] = "partnerStatus"
    is_online: bool = Field(description="The partner has a socket, so signals reach it.")
    reconnect_deadline: datetime | None = Field(
        description="Set while the partner's socket or audio is down."
    )
    is_ready_to_finish: bool


class PartnerLeftEvent(CallEvent):
    """The session is aborted and needs no evidence."""

    type: Literal["partnerLeft"] = "partnerLeft"
    reason: EndReason


class EndedEvent(CallEvent):
    """Every other end of a call."""

    type: Literal["ended"] = "ended"
    reason: EndReason
    is_evidence_due: bool
