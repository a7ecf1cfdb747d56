"""Structured logs that hold no header, query string, body or exception message."""

import logging
import re
import time
import traceback
from collections.abc import Sequence

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo, Processor

from malmun.core.error_handlers import build_error_response
from malmun.core.errors import ServerError

WEBSOCKET_RECORD_PATTERN = re.compile(r'"WebSocket |^connection (open|closed|rejected)')

logger = structlog.get_logger()


def format_stack(exc_info: ExcInfo) -> str:
    """The type and the stack. The message is left out because it may quote learner text."""
    error_class, _, stack = exc_info
    return "".join([*traceback.format_tb(stack), error_class.__name__])


PRODUCTION_RENDERERS: tuple[Processor, ...] = (
    structlog.processors.ExceptionRenderer(format_stack),
    structlog.processors.JSONRenderer(),
)


def is_server_record(record: logging.LogRecord) -> bool:
    """False for uvicorn's lines about a WebSocket, which have its address and query string."""
    return not WEBSOCKET_RECORD_PATTERN.search(str(record.msg))


def configure_logging(renderers: Sequence[Processor], level: int = logging.INFO) -> None:
    structlog.configure(
        processors=[
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            *renderers,
        ],
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    # uvicorn's access log repeats each request, with its query string.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("uvicorn.error").addFilter(is_server_record)


class RequestLogMiddleware:
    """Logs each request by its route template, and answers an unexpected error with a 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        start_time = time.perf_counter()
        status_code = None

        async def send_and_record(message: Message) -> None:
            nonlocal status_code
            status_code = message.get("status", status_code)
            await send(message)

        try:
            await self.app(scope, receive, send_and_record)
        except Exception:
            logger.exception("request_failed")
            if status_code is None:
                error = ServerError()
                response = build_error_response(error.status_code, error.code, error.message)
                await response(scope, receive, send_and_record)
        logger.info(
            "request",
            method=scope["method"],
            route=getattr(scope.get("route"), "path", None),
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
