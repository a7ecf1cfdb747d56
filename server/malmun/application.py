"""Assembles the server from its settings and services."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import async_sessionmaker

from malmun.accounts.passwords import verify_password
from malmun.api import EVENT_ROUTER, create_api
from malmun.core.body_limits import BodyLimitMiddleware
from malmun.core.cache_control import NoStoreMiddleware
from malmun.core.database import create_database_engine
from malmun.core.error_handlers import add_error_handlers
from malmun.core.logging import RequestLogMiddleware
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.realtime.hub import Hub


def create_app(settings: Settings, services: Services) -> FastAPI:
    engine = create_database_engine(settings)

    @asynccontextmanager
    async def manage_resources(app: FastAPI) -> AsyncIterator[None]:
        # The first check of an unknown email computes a hash, and would take twice as long.
        await asyncio.gather(services.ai_provider.warm_up(), verify_password(settings, "", None))
        try:
            async with app.state.hub.run_background_tasks():
                yield
        finally:
            await services.ai_provider.close()
            await engine.dispose()

    app = create_api(manage_resources)
    app.state.settings = settings
    app.state.services = services
    app.state.engine = engine
    app.state.create_session = async_sessionmaker(engine, expire_on_commit=False)
    app.state.hub = Hub(app, EVENT_ROUTER)
    add_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(RequestLogMiddleware)
    return app
