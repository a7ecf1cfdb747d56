"""A loopback proxy to PostgreSQL. To its clients, stopping it is a crash of the server."""

import asyncio
from contextlib import suppress

from sqlalchemy import make_url

CHUNK_BYTE_COUNT = 65536


class DatabaseProxy:
    def __init__(self, host, port):
        """`host` is a host name, or the directory of PostgreSQL's socket."""
        self.host, self.port = host, port
        self.is_running = True
        # The proxy stops after this many commits, and drops the reply to the last one.
        self.commits_until_stop = None
        self.writers = set()

    def build_url(self, database_url, server):
        url = make_url(database_url).difference_update_query(["host", "port"])
        url = url.set(host="127.0.0.1", port=server.sockets[0].getsockname()[1])
        # The proxy reads the replies, so they must not be encrypted.
        return url.update_query_dict({"sslmode": "disable"}).render_as_string(hide_password=False)

    def start(self):
        self.is_running = True

    def stop(self):
        self.is_running = False
        for writer in self.writers:
            writer.transport.abort()
        self.writers.clear()

    async def handle_connection(self, reader, writer):
        upstream_reader, upstream_writer = await self.open_upstream()
        self.writers |= {writer, upstream_writer}
        if not self.is_running:
            self.stop()
        await asyncio.gather(
            self.forward_bytes(reader, upstream_writer), self.forward_bytes(upstream_reader, writer)
        )

    async def open_upstream(self):
        if self.host.startswith("/"):
            return await asyncio.open_unix_connection(f"{self.host}/.s.PGSQL.{self.port}")
        return await asyncio.open_connection(self.host, self.port)

    async def forward_bytes(self, reader, writer):
        with suppress(ConnectionError):
            while (chunk := await reader.read(CHUNK_BYTE_COUNT)) and self.is_running:
                if self.is_last_commit(chunk):
                    self.stop()
                else:
                    writer.write(chunk)
        writer.close()

    def is_last_commit(self, chunk):
        if self.commits_until_stop and chunk.startswith(b"C\0\0\0\x0bCOMMIT"):
            self.commits_until_stop -= 1
            return self.commits_until_stop == 0
        return False
