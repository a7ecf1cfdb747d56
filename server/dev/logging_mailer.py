from dataclasses import asdict, dataclass, field

import structlog

from malmun.integrations.mailer import Mail, MailError

logger = structlog.get_logger()


@dataclass
class LoggingMailer:
    """Logs and keeps each mail. It refuses mail while `is_available` is False."""

    sent_mails: list[Mail] = field(default_factory=list)
    is_available: bool = True

    async def send_mail(self, mail: Mail) -> None:
        if not self.is_available:
            raise MailError("is_available is False")
        self.sent_mails.append(mail)
        logger.info("mail_sent", **asdict(mail))
