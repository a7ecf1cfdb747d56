"""Outgoing mail."""

from dataclasses import dataclass
from typing import Protocol

from email_validator import validate_email
from pydantic import NameEmail

from malmun.core.settings import SmtpSettings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    # Plain text.
    body: str


class MailError(Exception):
    pass


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Raises MailError if the mail server did not accept `mail`."""


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send_mail(self, mail: Mail) -> None:
        # These take 7 MB, and only the job worker sends mail.
        from aiosmtplib import SMTPException
        from fastapi_mail import ConnectionConfig, FastMail, MessageSchema, MessageType
        from fastapi_mail.errors import ConnectionErrors

        settings = self._settings
        config = ConnectionConfig(
            MAIL_SERVER=settings.smtp_host,
            MAIL_PORT=settings.smtp_port,
            MAIL_STARTTLS=settings.smtp_security == "starttls",
            MAIL_SSL_TLS=settings.smtp_security == "tls",
            USE_CREDENTIALS=bool(settings.smtp_username),
            MAIL_USERNAME=settings.smtp_username,
            MAIL_PASSWORD=settings.smtp_password,
            MAIL_FROM=settings.smtp_sender,
            MAIL_FROM_NAME="Malmun",
            TIMEOUT=SMTP_TIMEOUT_SECONDS,
        )
        # The ASCII form has a Punycode domain, which a server without SMTPUTF8 also accepts.
        address = validate_email(mail.recipient, check_deliverability=False)
        message = MessageSchema(
            recipients=[NameEmail("", address.ascii_email or mail.recipient)],
            subject=mail.subject,
            body=mail.body,
            subtype=MessageType.plain,
        )
        try:
            await FastMail(config).send_message(message)
        except (ConnectionErrors, SMTPException, ValueError) as error:
            raise MailError("the SMTP server did not accept the message") from error
