"""The steps of a password reset."""

import re

from tests.support.missions import run_jobs

NEW_PASSWORD = "a brand new phrase"


async def send_reset_request(client, email):
    return await client.post("/auth/password-reset", json={"email": email})


def read_code(mail):
    return re.search(r"\d{6}", mail.body).group()


async def request_code(app, client, email):
    await send_reset_request(client, email)
    await run_jobs(app)
    return read_code(app.state.services.mailer.sent_mails[-1])


async def send_code(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "newPassword": password}
    return await client.post("/auth/password-reset/confirm", json=body)
