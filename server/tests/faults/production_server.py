"""The production entry as a process on loopback."""

import asyncio
import os
import socket
import sys
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx
import websockets

from tests.core.test_startup import VALID_ENVIRONMENT
from tests.support.waiting import TIMEOUT_SECONDS

SERVER_DIRECTORY = Path(__file__).parents[2]
# A release has neither dev/ nor tests/.
RELEASE_NAMES = ("alembic.ini", "content", "malmun", "migrations")


@dataclass
class ProductionServer:
    process: asyncio.subprocess.Process
    client: httpx.AsyncClient
    log_path: Path

    async def kill(self):
        with suppress(ProcessLookupError):
            self.process.kill()
        await self.process.wait()

    async def forward_socket(self, scope, receive, send):
        """An ASGI application, which connects a `Socket` to this process."""
        url = self.client.base_url.copy_with(scheme="ws", path=scope["path"])
        await receive()
        async with websockets.connect(
            str(url), subprotocols=scope["subprotocols"], proxy=None, open_timeout=TIMEOUT_SECONDS
        ) as upstream:
            await send({"type": "websocket.accept"})
            task = asyncio.create_task(forward_server_events(upstream, send))
            with suppress(websockets.ConnectionClosed):
                while event_json := (await receive()).get("text"):
                    await upstream.send(event_json)
        await task


async def forward_server_events(upstream, send):
    with suppress(websockets.ConnectionClosed):
        async for event_json in upstream:
            await send({"type": "websocket.send", "text": event_json})
    await send({"type": "websocket.close", "code": upstream.close_code})


@asynccontextmanager
async def run_production_server(release_directory, variables):
    for name in RELEASE_NAMES:
        (release_directory / name).symlink_to(SERVER_DIRECTORY / name)
    log_path = release_directory / "server.log"
    # The process inherits a listening socket, so the first request waits for its start-up.
    with socket.create_server(("127.0.0.1", 0)) as listener, log_path.open("w") as log_file:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        process = await asyncio.create_subprocess_exec(
            *(sys.executable, "-u", "-m", "uvicorn", "malmun.main:create_production_app"),
            *("--factory", "--fd", str(listener.fileno())),
            cwd=release_directory,
            env=os.environ | VALID_ENVIRONMENT | variables,
            pass_fds=[listener.fileno()],
            stdout=log_file,
            stderr=log_file,
        )
    async with httpx.AsyncClient(
        base_url=base_url, timeout=TIMEOUT_SECONDS, trust_env=False
    ) as client:
        server = ProductionServer(process, client, log_path)
        try:
            (await client.get("/health")).raise_for_status()
            yield server
        finally:
            await server.kill()
