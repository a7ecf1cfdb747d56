"""The production entry of the background jobs: `python -m malmun.worker`."""

import asyncio
import signal

from sqlalchemy.ext.asyncio import async_sessionmaker

from malmun.core.database import create_database_engine
from malmun.core.runtime import Runtime
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.jobs import schedule_jobs
from malmun.main import prepare_production


async def run_worker(settings: Settings, services: Services) -> None:
    """Returns on SIGINT or SIGTERM."""
    is_stopping = asyncio.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        asyncio.get_running_loop().add_signal_handler(signal_number, is_stopping.set)
    engine = create_database_engine(settings)
    runtime = Runtime(settings, services, async_sessionmaker(engine, expire_on_commit=False))
    try:
        async with schedule_jobs(lambda: runtime):
            await is_stopping.wait()
    finally:
        await services.ai_provider.close()
        await engine.dispose()


if __name__ == "__main__":
    asyncio.run(run_worker(*prepare_production()))
