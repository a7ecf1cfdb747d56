"""The production entry: `uvicorn malmun.main:create_production_app --factory`."""

import sys

from fastapi import FastAPI

from malmun.ai.factory import create_ai_provider
from malmun.ai.settings import AiSettings
from malmun.ai.speech.whisper import WhisperSpeechRecognizer
from malmun.application import create_app
from malmun.core.clock import SystemClock
from malmun.core.logging import PRODUCTION_RENDERERS, configure_logging
from malmun.core.migrations import check_database
from malmun.core.services import Services
from malmun.core.settings import ProductionSettings, Settings, StartupError, load_settings
from malmun.integrations.file_store import DiskFileStore
from malmun.integrations.mailer import SmtpMailer


def create_production_services(settings: ProductionSettings) -> Services:
    ai_settings = load_settings(AiSettings)
    if ai_settings.speech_server_url is None:
        raise StartupError("Invalid settings. SPEECH_SERVER_URL: Field required")
    recognizer = WhisperSpeechRecognizer(
        str(ai_settings.speech_server_url), ai_settings.feedback_timeout_seconds
    )
    return Services(
        ai_provider=create_ai_provider(ai_settings, recognizer),
        clock=SystemClock(),
        file_store=DiskFileStore(settings.file_store_directory),
        mailer=SmtpMailer(settings),
        # A release supplies these two. See docs/release.md.
        push_sender=None,
        purchase_verifier=None,
    )


def prepare_production() -> tuple[Settings, Services]:
    """Exits with a one-line reason if a setting or the database is unusable."""
    try:
        settings = load_settings(ProductionSettings)
        services = create_production_services(settings)
        check_database(settings.database_url)
    except StartupError as error:
        sys.exit(str(error))
    configure_logging(PRODUCTION_RENDERERS)
    return settings, services


def create_production_app() -> FastAPI:
    return create_app(*prepare_production())
