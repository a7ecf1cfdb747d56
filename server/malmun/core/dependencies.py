"""What routes receive from the application.

Each function is async because FastAPI runs a synchronous dependency in a thread.
"""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.core.services import Services
from malmun.core.settings import Settings

# One subscriber can send from every address of a network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def open_database(request: Request) -> AsyncIterator[AsyncSession]:
    """Commits when the route returns, and rolls back when it raises."""
    async with request.app.state.create_session() as database:
        yield database
        await database.commit()


async def get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.settings
    return settings


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def get_client_address(request: HTTPConnection) -> str:
    """The subject of the per-address rate limits. For IPv6 it is the subscriber's network."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(
        address.ipv4_mapped or IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    )


# The function scope commits before the response is sent, so an acknowledged write is stored.
Database = Annotated[AsyncSession, Depends(open_database, scope="function")]
AppSettings = Annotated[Settings, Depends(get_settings)]
AppServices = Annotated[Services, Depends(get_services)]
ClientAddress = Annotated[str, Depends(get_client_address)]
