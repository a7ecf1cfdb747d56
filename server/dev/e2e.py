"""The server of the end-to-end tests: `python -m dev.e2e` from server/."""

import logging
import sys

from dev.clock import AdjustableClock
from dev.controls import create_control_router
from dev.databases import drop_database, get_database_name, replace_database_name
from dev.fake_store import FakeStore
from dev.logging_mailer import LoggingMailer
from dev.logging_push_sender import LoggingPushSender
from dev.memory_file_store import MemoryFileStore
from dev.server import DevSettings, create_dev_ai_provider, prepare_database, run_server
from dev.store_router import create_store_router
from malmun.application import create_app
from malmun.core.content_files import ContentError
from malmun.core.services import Services
from malmun.core.settings import StartupError, load_settings


class EndToEndSettings(DevSettings):
    database_url: str = "postgresql:///malmun_e2e"
    api_host: str = "127.0.0.1"
    password_hash_rounds: int = 4


def get_disposable_url(database_url: str) -> str:
    """Each start drops the database, so a name without "e2e" gets that suffix."""
    name = get_database_name(database_url)
    return database_url if "e2e" in name else replace_database_name(database_url, f"{name}_e2e")


def start_end_to_end_server() -> None:
    settings = load_settings(EndToEndSettings)
    settings.database_url = get_disposable_url(settings.database_url)
    drop_database(settings.database_url)
    prepare_database(settings)
    clock = AdjustableClock()
    file_store = MemoryFileStore()
    mailer = LoggingMailer()
    fake_store = FakeStore(clock)
    services = Services(
        ai_provider=create_dev_ai_provider(settings),
        clock=clock,
        file_store=file_store,
        mailer=mailer,
        push_sender=LoggingPushSender(),
        purchase_verifier=fake_store,
    )
    app = create_app(settings, services)
    app.include_router(create_control_router(services, clock, file_store, mailer, fake_store))
    app.include_router(create_store_router(fake_store))
    run_server(app, settings, logging.WARNING)


if __name__ == "__main__":
    try:
        start_end_to_end_server()
    except (StartupError, ContentError) as error:
        sys.exit(str(error))
