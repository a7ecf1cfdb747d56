import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import event, text

from tests.support.learner import PASSWORD, Learner, get_body, get_error
from tests.support.mail import NEW_PASSWORD, read_code, request_code, send_code, send_reset_request
from tests.support.missions import run_jobs

INVALID_CODE = (422, "invalid_code")
UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture
async def email(learner):
    return (await learner.get("/me"))["email"]


@pytest.fixture
async def code(app, client, email):
    return await request_code(app, client, email)


def get_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


async def log_in(client, email, password):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def change_password(learner, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return await learner.request("POST", "/me/password", json=body)


async def test_a_change_replaces_the_password(client, learner, email):
    await change_password(learner)

    assert (await log_in(client, email, PASSWORD)).status_code == 401
    assert (await log_in(client, email, NEW_PASSWORD)).status_code == 200


async def test_a_change_signs_out_only_the_other_devices(client, learner, email):
    other_device = Learner(client, get_body(await log_in(client, email, PASSWORD))["token"])

    await change_password(learner)

    assert (await learner.request("GET", "/me")).status_code == 200
    assert (await other_device.request("GET", "/me")).status_code == 401


async def test_a_wrong_current_password_is_403(learner):
    assert get_error(await change_password(learner, "wrong")) == (403, "wrong_password")


async def test_a_change_revokes_a_mailed_code(client, learner, email, code):
    await change_password(learner)

    assert get_error(await send_code(client, email, code)) == INVALID_CODE


async def test_a_code_sets_the_password_and_signs_in(client, email, code):
    token = get_body(await send_code(client, email.upper(), code))["token"]

    assert (await Learner(client, token).get("/me"))["level"] == "A1"
    assert (await log_in(client, email, NEW_PASSWORD)).status_code == 200


async def test_a_reset_signs_out_every_device(client, learner, email, code):
    await send_code(client, email, code)

    assert get_error(await learner.request("GET", "/me")) == (401, "invalid_token")


async def test_a_code_may_have_spaces_and_full_width_digits(client, email, code):
    full_width_digits = code[3:].translate(str.maketrans("0123456789", "０１２３４５６７８９"))

    assert (await send_code(client, email, f" {code[:3]} {full_width_digits}\n")).is_success


async def test_a_pasted_code_may_have_direction_marks(client, email, code):
    assert (await send_code(client, email, f"\u202a{code}\u202c")).is_success


async def test_a_code_works_once_even_in_concurrent_requests(client, email, code):
    responses = await asyncio.gather(*(send_code(client, email, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 422, 422]


@pytest.mark.parametrize(("minutes", "expected_status"), [(9, 200), (10, 422)])
async def test_a_code_expires_after_ten_minutes(
    client, clock, email, code, minutes, expected_status
):
    clock.advance_time(timedelta(minutes=minutes))

    assert (await send_code(client, email, code)).status_code == expected_status


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 422)])
async def test_five_wrong_codes_end_a_reset(client, email, code, wrong_count, expected_status):
    await asyncio.gather(
        *(send_code(client, email, get_wrong_code(code)) for _ in range(wrong_count))
    )

    assert (await send_code(client, email, code)).status_code == expected_status


async def test_a_new_request_revokes_the_earlier_code(client, email, code):
    await send_reset_request(client, email)

    assert get_error(await send_code(client, email, code)) == INVALID_CODE


async def test_a_short_password_does_not_use_up_the_code(client, email, code):
    assert get_error(await send_code(client, email, code, "short")) == (422, "invalid_request")
    assert (await send_code(client, email, code)).is_success


async def test_the_database_holds_neither_the_code_nor_the_address(connection, email, code):
    row = connection.execute(text("SELECT * FROM password_resets")).one()

    assert not {code, email} & set(row)


async def test_an_unknown_address_gets_the_same_responses_and_statements(app, client, email):
    statements = []
    engine = app.state.engine.sync_engine
    event.listen(engine, "before_cursor_execute", lambda *call: statements.append(call[2]))

    async def record_reset(address):
        statements.clear()
        responses = [
            await send_reset_request(client, address),
            await send_code(client, address, "000000"),
        ]
        return [(each.status_code, each.content) for each in responses], list(statements)

    assert await record_reset(UNKNOWN_EMAIL) == await record_reset(email)


async def test_an_unknown_address_gets_no_mail(app, client, mailer):
    await send_reset_request(client, UNKNOWN_EMAIL)
    await run_jobs(app)

    assert mailer.sent_mails == []


async def test_the_sixth_request_in_an_hour_is_refused(client, email):
    responses = [await send_reset_request(client, email) for _ in range(6)]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_the_mail_is_in_the_interface_language(app, client, learner, email, mailer):
    await learner.update_profile(uiLang="ko")

    await request_code(app, client, email)

    assert "비밀번호" in mailer.sent_mails[0].subject


async def test_a_failed_mail_is_retried(app, client, email, mailer, advance_time):
    mailer.is_available = False
    await send_reset_request(client, email)
    await run_jobs(app)
    mailer.is_available = True

    await advance_time(minutes=1)

    [mail] = mailer.sent_mails
    assert (await send_code(client, email, read_code(mail))).is_success


async def test_two_workers_mail_a_code_once(app, other_app, client, email, mailer, advance_time):
    await send_reset_request(client, email)

    await asyncio.gather(run_jobs(app), run_jobs(other_app))
    await advance_time(minutes=2)

    assert [mail.recipient for mail in mailer.sent_mails] == [email]
