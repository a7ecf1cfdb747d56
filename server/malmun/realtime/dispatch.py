"""Validates a client's event and runs its handler."""

import structlog
from pydantic import ValidationError

from malmun.accounts.errors import InvalidTokenError
from malmun.accounts.sessions import load_caller
from malmun.core.error_handlers import DATABASE_ERRORS, convert_database_error
from malmun.core.errors import DomainError, InvalidRequestError, ServerError
from malmun.core.runtime import Runtime
from malmun.realtime.connection import Connection
from malmun.realtime.events import CloseCode, ErrorEvent, Event, EventTooLargeError
from malmun.realtime.registry import EventContext, EventRoute, EventRouter

MAX_EVENT_BYTES = 16 * 1024

logger = structlog.get_logger()


def read_event_type(text: str | None) -> str:
    """`text` is None for a binary frame."""
    if text is None:
        raise InvalidRequestError("an event must be a text frame")
    if len(text.encode()) > MAX_EVENT_BYTES:
        raise EventTooLargeError(f"event exceeds {MAX_EVENT_BYTES} bytes")
    return parse_event(Event, text).type


def parse_event(event_class: type[Event], text: str) -> Event:
    try:
        return event_class.model_validate_json(text)
    except ValidationError as error:
        detail = error.errors()[0]
        field = ".".join(map(str, detail["loc"])) or "event"
        raise InvalidRequestError(f"{field}: {detail['msg']}") from None


def build_error_event(error: Exception, event_type: str | None) -> ErrorEvent:
    if isinstance(error, DATABASE_ERRORS):
        error = convert_database_error(error)
    elif not isinstance(error, DomainError):
        logger.error("event_failed", event_type=event_type, exc_info=error)
        error = ServerError()
    return ErrorEvent(code=error.code, message=error.message, event_type=event_type)


async def dispatch_event(
    runtime: Runtime, router: EventRouter, connection: Connection, event_type: str, text: str
) -> None:
    route = router.routes.get(event_type)
    try:
        if route is None:
            raise InvalidRequestError("type: unknown event type")
        await run_handler(runtime, route, connection, parse_event(route.event_class, text))
    except InvalidTokenError:
        connection.close(CloseCode.SESSION_REVOKED)
    except Exception as error:
        connection.send_event(build_error_event(error, event_type if route else None))


async def run_handler(
    runtime: Runtime, route: EventRoute, connection: Connection, event: Event
) -> None:
    async with runtime.create_session() as database:
        now = runtime.services.clock.get_time()
        caller = await load_caller(database, connection.session_id, connection.client_address, now)
        await route.handler(EventContext(database, caller, connection, runtime), event)
        await database.commit()
