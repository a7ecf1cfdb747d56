"""What code outside an HTTP request, such as a socket handler or a job, runs with."""

from dataclasses import dataclass

from fastapi import FastAPI
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker

from malmun.core.services import Services
from malmun.core.settings import Settings


@dataclass(frozen=True)
class Runtime:
    settings: Settings
    services: Services
    create_session: async_sessionmaker[AsyncSession]


def get_runtime(app: FastAPI) -> Runtime:
    return Runtime(app.state.settings, app.state.services, app.state.create_session)
