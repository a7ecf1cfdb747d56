"""Connections to PostgreSQL."""

from collections.abc import AsyncIterator, Mapping, Sequence
from contextlib import asynccontextmanager
from typing import Any

from pydantic_core import from_json
from sqlalchemy import URL, Connection, NullPool, create_engine, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine

from malmun.core.models import AnyRow, AnySelect
from malmun.core.settings import DatabaseSettings, StartupError

CONNECT_ARGUMENTS = {
    "connect_timeout": 5,
    # These detect a database host that disappeared without closing the connection, in about 11 s.
    # With the kernel's defaults, a request would wait for 15 minutes or longer.
    "keepalives_idle": 5,
    "keepalives_interval": 2,
    "keepalives_count": 3,
    "tcp_user_timeout": 11_000,
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_database_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(settings.database_url),
        connect_args=CONNECT_ARGUMENTS,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Replaces the connections that a restart of PostgreSQL closed.
        pool_pre_ping=True,
        # Statement parameters hold learners' text and password hashes.
        hide_parameters=True,
        # Most lists have several small JSON values in each row, which json.loads parses slowly.
        json_deserializer=from_json,
    )


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncSession]:
    """One transaction on an engine of its own, for a command that runs outside the app."""
    engine = create_database_engine(settings)
    try:
        async with AsyncSession(engine, expire_on_commit=False) as database, database.begin():
            yield database
    finally:
        await engine.dispose()


async def fetch_rows(
    database: AsyncSession, query: AnySelect, parameters: Mapping[str, object] | None = None
) -> Sequence[AnyRow]:
    """Runs a `query` of columns in the session's transaction, without the overhead of the ORM.

    It does not flush, so `query` does not see pending changes to entities.
    """
    connection = await database.connection()
    return (await connection.execute(query, parameters)).all()


def convert_to_dicts(rows: Sequence[AnyRow]) -> list[dict[str, Any]]:
    """Keys each row by column name. In a loop, this is faster than reading a row's attributes."""
    names = rows[0]._fields if rows else ()
    return [dict(zip(names, row, strict=True)) for row in rows]


def open_connection(database_url: str) -> Connection:
    """A blocking connection for start-up work.

    Raises StartupError, which has the address without its password, if connecting fails.
    """
    engine = create_engine(
        build_driver_url(database_url), connect_args=CONNECT_ARGUMENTS, poolclass=NullPool
    )
    try:
        return engine.connect()
    except OperationalError as error:
        address = make_url(database_url).difference_update_query(["password"])
        cause = str(error.orig).splitlines()[0].rpartition("failed:")[2].strip()
        raise StartupError(
            f"Cannot connect to PostgreSQL at {address} ({cause}). "
            "Start PostgreSQL, or set DATABASE_URL to a database that this user can open."
        ) from None
