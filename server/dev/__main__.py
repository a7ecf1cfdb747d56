"""The development entry: `python -m dev` from server/."""

import sys

from dev.memory_file_store import MemoryFileStore
from dev.server import DevSettings, create_dev_ai_provider, prepare_database, run_server
from malmun.application import create_app
from malmun.core.clock import SystemClock
from malmun.core.content_files import ContentError
from malmun.core.services import Services
from malmun.core.settings import StartupError, load_settings


def start_dev_server() -> None:
    settings = load_settings(DevSettings)
    prepare_database(settings)
    services = Services(
        ai_provider=create_dev_ai_provider(settings),
        clock=SystemClock(),
        file_store=MemoryFileStore(),
    )
    run_server(create_app(settings, services), settings)


if __name__ == "__main__":
    try:
        start_dev_server()
    except (StartupError, ContentError) as error:
        sys.exit(str(error))
