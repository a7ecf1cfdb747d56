"""The WebSocket events of AI Chat. See docs/chat.md."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from malmun.chat.schemas import ChatResponse
from malmun.core.schemas import Text
from malmun.realtime.events import Event


class ChatResumeEvent(Event):
    """Attaches the socket to the chat. The answer is `chat.state`."""

    type: Literal["chat.resume"] = "chat.resume"
    chat_id: UUID


class ChatTurnEvent(Event):
    """Stores the learner's line, unless `turnId` is stored, and replies unless it has a reply."""

    type: Literal["chat.turn"] = "chat.turn"
    chat_id: UUID
    turn_id: UUID
    text: Text | None = Field(default=None, description="Omitted for an uploaded recording.")


class ChatSentenceEvent(Event):
    """The next sentence of the reply. The reply is stored only when `chat.state` holds it."""

    type: Literal["chat.sentence"] = "chat.sentence"
    turn_id: UUID
    text: str


class ChatStateEvent(Event):
    type: Literal["chat.state"] = "chat.state"
    chat: ChatResponse


class ChatEndedEvent(Event):
    type: Literal["chat.ended"] = "chat.ended"
    chat_id: UUID
