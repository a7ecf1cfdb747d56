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
from malmun.core.settings import Settings, StartupError, load_settings


def create_production_services() -> Services:
    ai_settings = load_settings(AiSettings)
    if ai_settings.speech_server_url is None:
        raise StartupError("Invalid settings. SPEECH_SERVER_URL: Field required")
    recognizer = WhisperSpeechRecognizer(str(ai_settings.speech_server_url))
    return Services(ai_provider=create_ai_provider(ai_settings, recognizer), clock=SystemClock())


def create_production_app() -> FastAPI:
    try:
        settings = load_settings(Settings)
        services = create_production_services()
        check_database(settings.database_url)
    except StartupError as error:
        sys.exit(str(error))
    configure_logging(PRODUCTION_RENDERERS)
    return create_app(settings, services)
