"""The development entry: `python -m dev` from server/."""

import asyncio
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI

from dev.fake_store import FakeStore
from dev.logging_mailer import LoggingMailer
from dev.logging_push_sender import LoggingPushSender
from dev.logins import HISTORY_LOGINS, add_history_login
from dev.memory_file_store import MemoryFileStore
from dev.server import (
    DevSettings,
    create_dev_ai_provider,
    extend_lifespan,
    prepare_database,
    run_server,
)
from dev.store_router import create_store_router
from malmun.application import create_app
from malmun.core.clock import SystemClock
from malmun.core.content_files import ContentError
from malmun.core.runtime import get_runtime
from malmun.core.services import Services
from malmun.core.settings import StartupError, load_settings

logger = structlog.get_logger()


async def add_history_logins(app: FastAPI) -> None:
    for login in HISTORY_LOGINS:
        try:
            await add_history_login(get_runtime(app), login)
        except Exception:
            logger.exception("history_login_failed", email=login.email)
        else:
            logger.info("history_login_ready", email=login.email)


@asynccontextmanager
async def run_history_task(app: FastAPI) -> AsyncIterator[None]:
    """The first start evaluates some hundred answers, which must not delay the server."""
    task = asyncio.create_task(add_history_logins(app))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


def start_dev_server() -> None:
    settings = load_settings(DevSettings)
    prepare_database(settings)
    fake_store = FakeStore(SystemClock())
    services = Services(
        ai_provider=create_dev_ai_provider(settings),
        clock=SystemClock(),
        file_store=MemoryFileStore(),
        mailer=LoggingMailer(),
        push_sender=LoggingPushSender(),
        purchase_verifier=fake_store,
    )
    app = create_app(settings, services)
    app.include_router(create_store_router(fake_store))
    extend_lifespan(app, run_history_task)
    run_server(app, settings)


if __name__ == "__main__":
    try:
        start_dev_server()
    except (StartupError, ContentError) as error:
        sys.exit(str(error))
