"""A WebSocket client that calls the application in the test's own event loop."""

import asyncio
import json

RECEIVE_TIMEOUT_SECONDS = 15
PROBE_TYPE = "probe"


class SocketClosedError(Exception):
    def __init__(self, code):
        self.code = code


class Socket:
    def __init__(self, app, *, subprotocols=(), headers=()):
        self.incoming, self.outgoing = asyncio.Queue(), asyncio.Queue()
        scope = {
            "type": "websocket",
            "path": "/ws",
            "query_string": b"",
            "client": ("127.0.0.1", 50000),
            "subprotocols": list(subprotocols),
            "headers": [(name.encode(), value.encode()) for name, value in headers],
        }
        self.outgoing.put_nowait({"type": "websocket.connect"})
        self.task = asyncio.create_task(app(scope, self.outgoing.get, self.incoming.put))

    async def receive_message(self):
        message = await asyncio.wait_for(self.incoming.get(), RECEIVE_TIMEOUT_SECONDS)
        if message["type"] == "websocket.close":
            raise SocketClosedError(message["code"])
        return message

    def send_text(self, text):
        self.outgoing.put_nowait({"type": "websocket.receive", "text": text})

    def send_event(self, event_type, **fields):
        self.send_text(json.dumps({"type": event_type, **fields}))

    async def receive_event(self, ignored_types=("ping", "partnerStatus")):
        async with asyncio.timeout(RECEIVE_TIMEOUT_SECONDS):
            while True:
                event = json.loads((await self.receive_message())["text"])
                if event["type"] == "ping":
                    self.send_event("pong")
                if event["type"] not in ignored_types:
                    return event

    async def expect_event(self, event_type):
        ignored_types = {"ping", "partnerStatus"} - {event_type}
        event = await self.receive_event(ignored_types)
        assert event["type"] == event_type, event
        return event

    async def wait_until_handled(self):
        """Events are handled in order, so the refusal of an unknown one follows all others."""
        self.send_event(PROBE_TYPE)
        assert (await self.expect_event("error"))["eventType"] is None

    async def receive_close_code(self):
        try:
            while True:
                await self.receive_event()
        except SocketClosedError as error:
            return error.code

    async def close(self):
        """Returns when the server has handled the disconnect."""
        self.outgoing.put_nowait({"type": "websocket.disconnect", "code": 1006})
        await self.task
