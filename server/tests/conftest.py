"""Fixtures on a real PostgreSQL server. A test that requests none of them needs no database."""

from datetime import UTC, datetime

import httpx
import pytest

from dev.clock import AdjustableClock
from dev.databases import (
    create_database_if_absent,
    drop_database,
    get_database_name,
)
from dev.fake_ai_provider import FakeAiProvider
from dev.logging_mailer import LoggingMailer
from dev.logging_push_sender import LoggingPushSender
from dev.memory_file_store import MemoryFileStore
from malmun.application import create_app
from malmun.core.database import open_connection
from malmun.core.logging import PRODUCTION_RENDERERS, configure_logging
from malmun.core.services import Services
from malmun.core.settings import Settings
from tests.support.content import write_test_content
from tests.support.databases import create_template_database, create_unique_database_url
from tests.support.learner import create_learner

pytest_plugins = ["tests.support.console_fixtures", "tests.support.mission_fixtures"]

# A Wednesday, 12:00 in Seoul.
START_TIME = datetime(2027, 3, 10, 3, tzinfo=UTC)


@pytest.fixture(autouse=True)
def production_logging():
    """structlog's default renderer blocks the event loop for seconds on each traceback."""
    configure_logging(PRODUCTION_RENDERERS)


@pytest.fixture(scope="session")
def template_database_url(tmp_path_factory):
    """A database built by the migrations, with the test curriculum."""
    with create_template_database(write_test_content(tmp_path_factory.mktemp("content"))) as url:
        yield url


@pytest.fixture
def database_url(template_database_url):
    url = create_unique_database_url()
    create_database_if_absent(url, get_database_name(template_database_url))
    yield url
    drop_database(url)


@pytest.fixture
def connection(database_url):
    """Direct SQL access, for arranging and asserting what the API does not show."""
    with open_connection(database_url) as connection:
        yield connection.execution_options(isolation_level="AUTOCOMMIT")


@pytest.fixture
def settings(database_url):
    return Settings(
        database_url=database_url,
        session_secret="0123456789abcdef" * 2,
        password_hash_rounds=4,
        operator_name="Magpie & Co",
        support_email="help@example.com",
    )


@pytest.fixture
def clock():
    clock = AdjustableClock()
    clock.set_time(START_TIME)
    return clock


@pytest.fixture
def ai_provider():
    return FakeAiProvider()


@pytest.fixture
def file_store():
    return MemoryFileStore()


@pytest.fixture
def mailer():
    return LoggingMailer()


@pytest.fixture
def push_sender():
    return LoggingPushSender()


@pytest.fixture
def services(ai_provider, clock, file_store, mailer, push_sender):
    return Services(
        ai_provider=ai_provider,
        clock=clock,
        file_store=file_store,
        mailer=mailer,
        push_sender=push_sender,
    )


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with app.router.lifespan_context(app):
        yield app


@pytest.fixture
async def client(app):
    async with httpx.AsyncClient(
        transport=httpx.ASGITransport(app), base_url="http://test"
    ) as client:
        yield client


@pytest.fixture
async def learner(client):
    """Signed in and onboarded: English, Travel, A1, 3 loops a day, in Seoul."""
    return await create_learner(client)


@pytest.fixture
async def other_learner(client):
    return await create_learner(client)
