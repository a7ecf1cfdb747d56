import asyncio
from inspect import isawaitable

from sqlalchemy import text

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05
BLOCKED_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_until(is_done):
    """`is_done` is a function or a coroutine function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = is_done()
            if await result if isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def wait_for_blocked_query(connection):
    """Returns when a query on the database of `connection` is waiting for a lock."""
    await wait_until(lambda: connection.scalar(BLOCKED_COUNT_QUERY))
