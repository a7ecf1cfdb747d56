import unicodedata
from datetime import timedelta

import jwt
import pytest
from passlib.handlers.bcrypt import bcrypt_sha256

from malmun.accounts.service import LOGIN_LIMIT
from malmun.accounts.sessions import SESSION_LIFETIME
from tests.support.learner import PASSWORD, Learner, create_learner, get_error

EMAIL = "mina@example.com"
LONG_KOREAN_PASSWORD = "가나다라마바사아자차" * 10


async def log_in(client, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def fail_login(client, count):
    for _ in range(count):
        await log_in(client, password="wrong password")


async def test_login_ignores_the_case_of_the_email_and_returns_the_profile(client):
    await create_learner(client, email=EMAIL)

    body = (await log_in(client, " MINA@example.com")).json()

    assert body["user"]["level"] == "A1"
    assert await Learner(client, body["token"]).get("/me") == body["user"]


async def test_a_wrong_password_and_an_unknown_email_get_the_same_response(client):
    await create_learner(client, email=EMAIL)

    wrong_password = await log_in(client, password="wrong password")
    unknown_email = await log_in(client, "nobody@example.com")

    assert get_error(wrong_password) == (401, "wrong_credentials")
    assert unknown_email.json() == wrong_password.json()


async def test_an_unknown_email_still_costs_a_hash_check(client, monkeypatch):
    checked_hashes = []
    monkeypatch.setattr(bcrypt_sha256, "verify", lambda _, digest: checked_hashes.append(digest))

    await log_in(client, "nobody@example.com")

    assert len(checked_hashes) == 1


async def test_a_long_korean_password_works_in_either_unicode_form(client):
    await create_learner(client, email=EMAIL, password=LONG_KOREAN_PASSWORD)

    response = await log_in(client, password=unicodedata.normalize("NFD", LONG_KOREAN_PASSWORD))

    assert response.status_code == 200


async def test_the_last_character_of_a_long_password_matters(client):
    await create_learner(client, email=EMAIL, password=LONG_KOREAN_PASSWORD)

    response = await log_in(client, password=LONG_KOREAN_PASSWORD[:-1] + "카")

    assert response.status_code == 401


async def test_logout_revokes_only_its_own_token(client):
    phone = await create_learner(client, email=EMAIL)
    tablet = Learner(client, (await log_in(client)).json()["token"])

    await phone.request("POST", "/auth/logout")

    assert get_error(await phone.request("GET", "/me")) == (401, "invalid_token")
    assert (await tablet.request("GET", "/me")).status_code == 200


async def test_a_session_expires(learner, clock):
    clock.advance_time(SESSION_LIFETIME)

    assert get_error(await learner.request("GET", "/me")) == (401, "invalid_token")


@pytest.mark.parametrize("token", ["garbage", "a.b.c"])
async def test_a_malformed_token_is_refused(client, token):
    assert get_error(await Learner(client, token).request("GET", "/me")) == (401, "invalid_token")


async def test_a_token_signed_with_another_key_is_refused(client, learner):
    claims = jwt.decode(learner.token, options={"verify_signature": False})
    token = jwt.encode(claims, jwt.Key.load("k" * 32, "HS256"), "HS256")

    response = await Learner(client, token).request("GET", "/me")

    assert get_error(response) == (401, "invalid_token")


async def test_repeated_failures_limit_the_account(client):
    await create_learner(client, email=EMAIL)
    await fail_login(client, LOGIN_LIMIT.max_per_account_and_address)

    response = await log_in(client)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


async def test_the_limit_ends_with_its_window(client, clock):
    await create_learner(client, email=EMAIL)
    await fail_login(client, LOGIN_LIMIT.max_per_account_and_address + 1)
    clock.advance_time(timedelta(minutes=15))

    assert (await log_in(client)).status_code == 200


async def test_a_successful_login_clears_the_failures(client):
    await create_learner(client, email=EMAIL)
    await fail_login(client, LOGIN_LIMIT.max_per_account_and_address - 1)
    await log_in(client)

    assert (await log_in(client)).status_code == 200


async def test_one_address_is_limited_across_accounts(client):
    for index in range(LOGIN_LIMIT.max_per_address):
        await log_in(client, f"user{index}@example.com")

    assert get_error(await log_in(client)) == (429, "rate_limited")
