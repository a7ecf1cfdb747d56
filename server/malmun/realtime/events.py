"""The base of every WebSocket event, and the events of the endpoint itself."""

from datetime import datetime
from enum import IntEnum
from typing import Literal

from pydantic import ConfigDict, Field

from malmun.core.errors import DomainError, ErrorCode
from malmun.core.schemas import Schema


class CloseCode(IntEnum):
    # The client reconnects and resumes, because events may have been lost.
    RESYNCHRONIZE = 1012
    SESSION_REVOKED = 4401
    HEARTBEAT_TIMEOUT = 4408
    FLOODED = 4429


class EventTooLargeError(DomainError):
    status_code = 413
    code = "payload_too_large"


class Event(Schema):
    """A subclass narrows `type` to one literal, which is also its default."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=True)

    type: str

    def encode_json(self) -> str:
        return self.model_dump_json(by_alias=True)


class PingEvent(Event):
    """The first event of a socket, and then the heartbeat. The client answers with `pong`."""

    type: Literal["ping"] = "ping"
    server_time: datetime


class PongEvent(Event):
    type: Literal["pong"] = "pong"


class ErrorEvent(Event):
    """The refusal of one client event. The socket stays open."""

    type: Literal["error"] = "error"
    code: ErrorCode
    message: str
    event_type: str | None = Field(description="The refused event's type, if it is a known one.")
