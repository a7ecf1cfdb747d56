"""Push messages. The repository has no production implementation."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID


@dataclass(frozen=True)
class PushMessage:
    user_id: UUID
    title: str
    body: str
    # The app's route that a tap opens.
    path: str


class PushError(Exception):
    pass


class PushSender(Protocol):
    async def send_message(self, message: PushMessage) -> None:
        """Sends to every device of the user. Raises PushError if a retry may succeed."""
