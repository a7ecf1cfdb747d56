from datetime import timedelta

import httpx
import pytest

from malmun.accounts.service import LOGIN_LIMIT
from malmun.core.rate_limits import RateLimit, RateLimitedError, enforce_rate_limit
from tests.support.learner import PASSWORD, register_learner

EMAIL = "learner@example.com"
LIMIT = RateLimit("test", timedelta(hours=1), max_per_account=2, max_per_address=3)


@pytest.fixture
def count_allowed(app, clock):
    async def count_allowed_requests(account, address, request_count):
        for allowed_count in range(request_count):
            async with app.state.create_session() as database:
                try:
                    await enforce_rate_limit(database, LIMIT, account, address, clock.get_time())
                except RateLimitedError:
                    return allowed_count
        return request_count

    return count_allowed_requests


@pytest.fixture
async def log_in(app, client):
    """Returns the status of a login. `address` is only the client of an in-process request."""
    await register_learner(client, email=EMAIL)

    async def log_in_from(address, password=PASSWORD):
        transport = httpx.ASGITransport(app, client=(address, 50000))
        async with httpx.AsyncClient(transport=transport, base_url="http://test") as device:
            response = await device.post("/auth/login", json={"email": EMAIL, "password": password})
        return response.status_code

    return log_in_from


async def use_up_logins(log_in, address):
    for _ in range(LOGIN_LIMIT.max_per_account_and_address):
        await log_in(address, "wrong")


async def test_an_account_past_its_maximum_uses_up_no_shared_address(count_allowed):
    assert await count_allowed("first", "school", 3) == 2

    assert await count_allowed("second", "school", 1) == 1


async def test_an_address_past_its_maximum_uses_up_no_account(count_allowed):
    await count_allowed("first", "school", 2)
    await count_allowed("second", "school", 1)
    assert await count_allowed("third", "school", 1) == 0

    assert await count_allowed("third", "home", 2) == 2


async def test_wrong_passwords_from_one_address_do_not_lock_out_another(log_in):
    await use_up_logins(log_in, "192.0.2.1")

    assert [await log_in("192.0.2.1"), await log_in("192.0.2.2")] == [429, 200]


async def test_wrong_passwords_from_many_addresses_are_limited(log_in):
    for index in range(LOGIN_LIMIT.max_per_account):
        await log_in(f"192.0.2.{index}", "wrong")

    assert await log_in("198.51.100.1") == 429


@pytest.mark.parametrize(
    ("first_address", "second_address", "expected_status"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1::2", 429),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", 200),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", 200),
    ],
)
async def test_an_ipv6_subscriber_counts_as_one_address(
    log_in, first_address, second_address, expected_status
):
    await use_up_logins(log_in, first_address)

    assert await log_in(second_address) == expected_status
