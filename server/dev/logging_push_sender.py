from dataclasses import asdict, dataclass, field

import structlog

from malmun.integrations.push_sender import PushError, PushMessage

logger = structlog.get_logger()


@dataclass
class LoggingPushSender:
    """Logs and keeps each message. It refuses messages while `is_available` is False."""

    sent_messages: list[PushMessage] = field(default_factory=list)
    is_available: bool = True

    async def send_message(self, message: PushMessage) -> None:
        if not self.is_available:
            raise PushError("is_available is False")
        self.sent_messages.append(message)
        logger.info("push_sent", **asdict(message))
