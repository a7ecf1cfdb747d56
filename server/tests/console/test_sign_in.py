from datetime import timedelta

import pytest
from sqlalchemy import text
from typer.testing import CliRunner

from malmun.__main__ import cli
from malmun.console import accounts
from malmun.console.accounts import SIGN_IN_LIMIT, NewModerator, save_moderator
from malmun.console.pages import COOKIE_NAME
from tests.support.console import MODERATOR_EMAIL
from tests.support.learner import PASSWORD


async def get_redirect(browser, path="/console"):
    return (await browser.client.get(path)).headers.get("location")


@pytest.mark.parametrize("path", ["/console", "/console/ai-reports", "/console/history"])
async def test_every_page_needs_a_session(browser, path):
    await browser.get_page("/sign-in")

    assert await get_redirect(browser, path) == "/console/sign-in"


async def test_sign_in_sets_a_new_protected_cookie(browser):
    await browser.get_page("/sign-in")
    anonymous_token = browser.client.cookies[COOKIE_NAME]

    cookie = (await browser.sign_in(email=" Moderator@Example.com ")).headers["set-cookie"]

    assert {"HttpOnly", "Secure", "SameSite=lax", "Path=/console"} <= set(cookie.split("; "))
    assert anonymous_token not in cookie
    assert await get_redirect(browser) is None


@pytest.mark.parametrize("fields", [{"password": "wrong"}, {"email": "x"}, {"password": "\0"}])
async def test_wrong_credentials_are_refused(browser, fields):
    assert (await browser.sign_in(**fields)).status_code == 401


async def test_a_learner_cannot_sign_in(browser, learner):
    assert (await browser.sign_in(email=(await learner.get("/me"))["email"])).status_code == 401


async def test_sign_in_needs_the_csrf_token(browser):
    assert (await browser.sign_in(csrf_token="위조")).status_code == 403


async def test_sign_in_is_rate_limited(browser):
    for _ in range(SIGN_IN_LIMIT.max_per_account_and_address):
        await browser.sign_in(password="wrong")

    assert (await browser.sign_in()).status_code == 429


async def test_a_password_that_is_replaced_during_sign_in_opens_no_session(
    app, browser, settings, clock, monkeypatch
):
    verify_password = accounts.verify_password

    async def verify_after_replacement(*arguments):
        async with app.state.create_session.begin() as database:
            moderator = NewModerator(email=MODERATOR_EMAIL, password="another password")
            await save_moderator(database, settings, moderator, clock.get_time())
        return await verify_password(*arguments)

    monkeypatch.setattr(accounts, "verify_password", verify_after_replacement)

    assert (await browser.sign_in()).status_code == 401


async def test_a_session_expires(console, clock):
    clock.advance_time(timedelta(hours=12))

    assert await get_redirect(console) == "/console/sign-in"


async def test_sign_out_revokes_the_session(console):
    token = console.client.cookies[COOKIE_NAME]

    await console.submit_form((await console.get_page()).forms[0])

    console.client.cookies.set(COOKIE_NAME, token)
    assert await get_redirect(console) == "/console/sign-in"


async def test_pages_allow_no_script_and_no_frame(console):
    policy = (await console.client.get("/console")).headers["content-security-policy"]

    assert "default-src 'none'" in policy
    assert "frame-ancestors 'none'" in policy
    assert "script-src" not in policy


@pytest.mark.filterwarnings("ignore::getpass.GetPassWarning")
@pytest.mark.parametrize(("password", "expected_emails"), [(PASSWORD, ["a@b.org"]), ("short", [])])
def test_create_moderator_stores_a_valid_account_only(
    database_url, connection, password, expected_emails
):
    result = CliRunner().invoke(
        cli,
        ["create-moderator", "A@b.org"],
        input=f"{password}\n{password}\n",
        env={"DATABASE_URL": database_url, "PASSWORD_HASH_ROUNDS": "4"},
    )

    assert (result.exit_code == 0) == bool(expected_emails)
    assert connection.scalars(text("SELECT email FROM moderators")).all() == expected_emails
