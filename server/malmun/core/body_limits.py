"""Refuses an oversized request body while it streams in."""

from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.formparsers import MultiPartParser
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 256 * 1024
MAX_UPLOAD_BYTES = 5 * 1024 * 1024

# Starlette otherwise writes an upload over 1 MB to disk, and recordings stay in memory.
MultiPartParser.spool_max_size = MAX_UPLOAD_BYTES


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] == "http":
            receive = limit_body(receive, Headers(scope=scope))
        await self.app(scope, receive, send)


def limit_body(receive: Receive, headers: Headers) -> Receive:
    is_upload = headers.get("content-type", "").startswith("multipart/form-data")
    max_byte_count = MAX_UPLOAD_BYTES if is_upload else MAX_JSON_BYTES
    byte_count = 0

    def check_size(size: int) -> None:
        if size > max_byte_count:
            # FastAPI turns any other exception that is raised while reading a body into a 400.
            raise HTTPException(
                HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"request body exceeds {max_byte_count} bytes"
            )

    async def receive_within_limit() -> Message:
        nonlocal byte_count
        check_size(int(headers.get("content-length", 0)))
        message = await receive()
        byte_count += len(message.get("body", b""))
        check_size(byte_count)
        return message

    return receive_within_limit
