"""SmtpMailer against an aiosmtpd server on loopback."""

import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from malmun.core.settings import SmtpSettings
from malmun.integrations.mailer import Mail, MailError, SmtpMailer

MAIL = Mail("mina@example.com", "말문 인증 코드", "말문 인증 코드: 123456\n")


class Inbox:
    def __init__(self):
        self.envelopes = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return self.reply


def authenticate_login(server, session, envelope, mechanism, login):
    return AuthResult(success=(login.login, login.password) == (b"malmun", b"k3y"), handled=False)


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def smtp_server(inbox):
    def create_protocol():
        return SMTP(
            inbox, hostname="localhost", authenticator=authenticate_login, auth_require_tls=False
        )

    async with await asyncio.get_running_loop().create_server(
        create_protocol, "127.0.0.1"
    ) as server:
        yield server


@pytest.fixture
def create_mailer(smtp_server):
    defaults = {
        "smtp_host": "127.0.0.1",
        "smtp_port": smtp_server.sockets[0].getsockname()[1],
        "smtp_security": "none",
        "smtp_sender": "malmun@example.com",
    }
    return lambda **fields: SmtpMailer(SmtpSettings(**defaults | fields))


async def test_a_korean_mail_arrives_unchanged(create_mailer, inbox):
    await create_mailer().send_mail(MAIL)

    [envelope] = inbox.envelopes
    message = message_from_bytes(envelope.content, policy=policy.default)
    assert (envelope.mail_from, envelope.rcpt_tos) == ("malmun@example.com", [MAIL.recipient])
    assert (message["Subject"], message.get_body().get_content()) == (MAIL.subject, MAIL.body)


async def test_a_hangul_domain_needs_no_smtputf8(create_mailer, inbox):
    await create_mailer().send_mail(Mail("mina@한국.kr", MAIL.subject, MAIL.body))

    assert inbox.envelopes[0].rcpt_tos == ["mina@xn--3e0b707e.kr"]


async def test_the_mailer_logs_in(create_mailer, inbox):
    await create_mailer(smtp_username="malmun", smtp_password="k3y").send_mail(MAIL)

    assert len(inbox.envelopes) == 1


async def test_a_wrong_login_is_a_mail_error(create_mailer):
    with pytest.raises(MailError):
        await create_mailer(smtp_username="malmun", smtp_password="wrong").send_mail(MAIL)


async def test_a_refused_message_is_a_mail_error(create_mailer, inbox):
    inbox.reply = "451 Try again later"

    with pytest.raises(MailError):
        await create_mailer().send_mail(MAIL)


async def test_a_stopped_server_is_a_mail_error(create_mailer, smtp_server):
    smtp_server.close()

    with pytest.raises(MailError):
        await create_mailer().send_mail(MAIL)


async def test_starttls_never_falls_back_to_plain_text(create_mailer, inbox):
    with pytest.raises(MailError):
        await create_mailer(smtp_security="starttls").send_mail(MAIL)

    assert inbox.envelopes == []
