import asyncio
from inspect import isawaitable

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05


async def wait_until(is_done):
    """`is_done` is a function or a coroutine function."""
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while True:
            result = is_done()
            if await result if isawaitable(result) else result:
                return
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
