import logging
import re

import pytest
from sqlalchemy import text

from malmun.integrations.mailer import MailError
from malmun.tables import metadata
from tests.routes.operations import OPERATIONS, SAMPLE_VALUES, SPEECH
from tests.support.learner import PASSWORD
from tests.support.mail import read_code, send_code, send_reset_request
from tests.support.missions import run_jobs


@pytest.fixture
def collect_logs(app, client, records, first, mailer, capsys, caplog):
    """Returns what the server and its libraries log for every route, a chat turn and the jobs."""
    # The dev mailer logs each mail that it accepts.
    mailer.is_available = False
    caplog.set_level(logging.WARNING)

    async def call_every_route():
        capsys.readouterr()
        first.socket.send_event(
            "chat.turn", chatId=records["chatId"], turnId=records["chatId"], text=SPEECH
        )
        await first.socket.receive_event()
        for operation in OPERATIONS:
            values = operation.build_values(records)
            await operation.send_request(client, first.learner.token, values)
        await run_jobs(app)
        return "".join([*capsys.readouterr(), caplog.text])

    return call_every_route


def find_private_values(logs, learner):
    values = (learner.token, PASSWORD, SPEECH, SAMPLE_VALUES["email"], "$bcrypt")
    return [value for value in values if value in logs]


async def test_the_logs_of_an_ai_failure_hold_no_private_value(collect_logs, first, ai_provider):
    ai_provider.error = ValueError(SPEECH)

    logs = await collect_logs()

    assert "ValueError" in logs
    assert find_private_values(logs, first.learner) == []


async def test_the_logs_of_a_failed_write_hold_no_private_value(collect_logs, first, connection):
    # PostgreSQL quotes the whole row in the message of a violated constraint.
    for table_name in metadata.tables.keys() - {"rate_limit_counters", "socket_leases"}:
        connection.execute(text(f"ALTER TABLE {table_name} ADD CHECK (false) NOT VALID"))

    logs = await collect_logs()

    assert "IntegrityError" in logs
    assert find_private_values(logs, first.learner) == []


async def test_the_logs_of_a_password_reset_hold_no_code(app, client, learner, mailer, capsys):
    async def refuse_mail(mail):
        mailer.sent_mails.append(mail)
        raise MailError(mail.body)

    mailer.send_mail = refuse_mail
    email = (await learner.get("/me"))["email"]
    await send_reset_request(client, email)
    await run_jobs(app)
    code = read_code(mailer.sent_mails[0])

    await send_code(client, email, code)

    logs = capsys.readouterr().out
    assert "reset_mail_failed" in logs
    # The boundaries exclude a timestamp's microseconds.
    assert not re.search(rf"\b{code}\b", logs)
