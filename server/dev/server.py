"""What the development and end-to-end entries share."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from pathlib import Path
from typing import Literal

import structlog
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.databases import create_database_if_absent
from dev.fake_ai_provider import FakeAiProvider
from dev.logins import add_logins, describe_logins
from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.factory import ManagedAiProvider, create_ai_provider
from malmun.ai.settings import AiSettings
from malmun.ai.speech.whisper import WhisperSpeechRecognizer
from malmun.core.clock import SystemClock
from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.core.database import open_transaction
from malmun.core.logging import configure_logging
from malmun.core.migrations import migrate_database
from malmun.core.runtime import get_runtime
from malmun.core.settings import Settings, load_settings
from malmun.curriculum.sync import sync_content_directory
from malmun.jobs import schedule_jobs


class DevSettings(Settings):
    database_url: str = "postgresql:///malmun_dev"
    # Fixed, so that a restart keeps the app signed in.
    session_secret: SecretStr = SecretStr("malmun-development-token-signing-key")
    operator_name: str = "Malmun Development"
    support_email: str = "support@example.com"
    # The development server has no TLS.
    is_cookie_secure: bool = False
    # Every interface, so that a phone on the same network can connect.
    api_host: str = "0.0.0.0"
    api_port: int = 8000
    ai_provider: Literal["real", "fake"] = "real"
    content_directory: Path = CONTENT_DIRECTORY


def create_dev_ai_provider(settings: DevSettings) -> ManagedAiProvider:
    if settings.ai_provider == "fake":
        return FakeAiProvider()
    ai_settings = load_settings(AiSettings)
    url, timeout_seconds = ai_settings.speech_server_url, ai_settings.feedback_timeout_seconds
    recognizer = (
        WhisperSpeechRecognizer(str(url), timeout_seconds) if url else SampleSpeechRecognizer()
    )
    return create_ai_provider(ai_settings, recognizer)


def prepare_database(settings: DevSettings) -> None:
    create_database_if_absent(settings.database_url)
    migrate_database(settings.database_url)
    asyncio.run(seed_database(settings))


async def seed_database(settings: DevSettings) -> None:
    await sync_content_directory(settings, settings.content_directory)
    async with open_transaction(settings) as database:
        await add_logins(database, settings, SystemClock().get_time())


def extend_lifespan(
    app: FastAPI, create_context: Callable[[FastAPI], AbstractAsyncContextManager[object]]
) -> None:
    """Enters the context after the app's start-up, and leaves it before the app's shutdown."""
    manage_resources = app.router.lifespan_context

    @asynccontextmanager
    async def manage_resources_and_context(app: FastAPI) -> AsyncIterator[None]:
        async with manage_resources(app), create_context(app):
            yield

    app.router.lifespan_context = manage_resources_and_context


def run_server(app: FastAPI, settings: DevSettings, log_level: int = logging.INFO) -> None:
    # The worker's jobs run in the server's process, which holds the stored files.
    extend_lifespan(app, lambda app: schedule_jobs(lambda: get_runtime(app)))
    # The browser preview has another origin. A token is sent as a header and never as a cookie.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    renderer = structlog.dev.ConsoleRenderer(exception_formatter=structlog.dev.plain_traceback)
    configure_logging([renderer], log_level)
    print(describe_logins(), flush=True)
    uvicorn.run(
        app,
        host=settings.api_host,
        port=settings.api_port,
        access_log=False,
        # With the default of 5 s, Android sends an upload on a closed connection and cannot retry.
        timeout_keep_alive=75,
    )
