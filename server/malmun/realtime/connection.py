"""One authenticated socket."""

import asyncio
import time
from dataclasses import dataclass, field
from uuid import UUID, uuid4

from malmun.realtime.events import CloseCode, Event

MAX_PENDING_EVENTS = 1000
FLOOD_WINDOW_SECONDS = 10
MAX_EVENTS_PER_WINDOW = 100


@dataclass(eq=False)
class Connection:
    user_id: UUID
    session_id: UUID
    client_address: str
    id: UUID = field(default_factory=uuid4)
    # Event JSON in sending order, and last the code to close with.
    outbox: asyncio.Queue[str | CloseCode] = field(default_factory=asyncio.Queue)
    is_closed: bool = False
    window_start_time: float = field(default_factory=time.monotonic)
    window_event_count: int = 0

    def send_event(self, event: Event) -> None:
        """Sends at once, whatever becomes of the transaction. Ignored on a closed socket."""
        self.send_json(event.encode_json())

    def send_json(self, event_json: str) -> None:
        if self.outbox.qsize() >= MAX_PENDING_EVENTS:
            self.close(CloseCode.RESYNCHRONIZE)
        if not self.is_closed:
            self.outbox.put_nowait(event_json)

    def close(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            self.outbox.put_nowait(code)

    def count_event(self) -> None:
        """Closes the socket when its client exceeds MAX_EVENTS_PER_WINDOW."""
        if time.monotonic() - self.window_start_time > FLOOD_WINDOW_SECONDS:
            self.window_start_time = time.monotonic()
            self.window_event_count = 0
        self.window_event_count += 1
        if self.window_event_count > MAX_EVENTS_PER_WINDOW:
            self.close(CloseCode.FLOODED)
