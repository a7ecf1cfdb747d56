"""Fixtures with a moderator. tests/conftest.py loads this module as a plugin."""

import httpx
import pytest

from malmun.console.accounts import NewModerator, save_moderator
from tests.support.console import MODERATOR_EMAIL, Console
from tests.support.learner import PASSWORD


@pytest.fixture
async def browser(app, settings, clock):
    """Not signed in. A moderator exists."""
    async with app.state.create_session.begin() as database:
        moderator = NewModerator(email=MODERATOR_EMAIL, password=PASSWORD)
        await save_moderator(database, settings, moderator, clock.get_time())
    transport = httpx.ASGITransport(app)
    async with httpx.AsyncClient(transport=transport, base_url="https://test") as client:
        yield Console(client)


@pytest.fixture
async def console(browser):
    await browser.sign_in()
    return browser
