"""A model server on loopback that returns one configured response."""

import asyncio
import json
import re
from contextlib import asynccontextmanager, suppress
from dataclasses import dataclass, field


@dataclass
class HttpStandIn:
    url: str = ""
    status_code: int = 200
    # Bytes are sent as they are, and anything else as JSON.
    body: object = None
    # Sends half of the body and closes the connection.
    is_interrupted: bool = False
    # Sends nothing until the client disconnects.
    is_stalled: bool = False
    request_paths: list[str] = field(default_factory=list)
    request_bodies: list[bytes] = field(default_factory=list)

    async def handle_connection(self, reader, writer):
        with suppress(ConnectionError):
            head = (await reader.readuntil(b"\r\n\r\n")).decode()
            content_length = int(re.search(r"content-length: (\d+)", head, re.IGNORECASE)[1])
            self.request_paths.append(head.split()[1])
            self.request_bodies.append(await reader.readexactly(content_length))
            if self.is_stalled:
                await reader.read()
            else:
                writer.write(self.build_response())
                await writer.drain()
        writer.close()

    def build_response(self):
        body = self.body if isinstance(self.body, bytes) else json.dumps(self.body).encode()
        head = (
            f"HTTP/1.1 {self.status_code} Status\r\n"
            f"Content-Length: {len(body)}\r\nConnection: close\r\n\r\n"
        )
        return head.encode() + (body[: len(body) // 2] if self.is_interrupted else body)


@asynccontextmanager
async def run_http_stand_in():
    stand_in = HttpStandIn()
    async with await asyncio.start_server(stand_in.handle_connection, "127.0.0.1", 0) as server:
        stand_in.url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        yield stand_in
