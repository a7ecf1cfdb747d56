"""How a domain package adds events to the endpoint. See docs/realtime.md."""

from collections.abc import Awaitable, Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, TypeVar

from pydantic.json_schema import JsonSchemaMode, models_json_schema
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.runtime import Runtime
from malmun.realtime.connection import Connection
from malmun.realtime.events import ErrorEvent, Event, PingEvent, PongEvent

SCHEMA_REFERENCE = "#/components/schemas/{model}"

ClientEvent = TypeVar("ClientEvent", bound=Event)


@dataclass(frozen=True)
class EventContext:
    """`database` commits when the handler returns, and rolls back when it raises."""

    database: AsyncSession
    caller: Caller
    connection: Connection
    runtime: Runtime


EventHandler = Callable[[EventContext, ClientEvent], Awaitable[None]]
DisconnectHandler = Callable[[AsyncSession, Connection, datetime], Awaitable[None]]
TimerHandler = Callable[[AsyncSession, datetime], Awaitable[None]]


@dataclass(frozen=True)
class EventRoute:
    event_class: type[Event]
    handler: EventHandler[Any]


@dataclass
class EventRouter:
    # What the package sends, for openapi.json.
    server_events: tuple[type[Event], ...] = ()
    # Run after a socket has closed. A killed process runs none, so timers also check leases.
    disconnect_handlers: tuple[DisconnectHandler, ...] = ()
    # Run about once a second by the worker, and by every API process that has a socket.
    timer_handlers: tuple[TimerHandler, ...] = ()
    routes: dict[str, EventRoute] = field(default_factory=dict)

    def handle_event(
        self, event_class: type[ClientEvent]
    ) -> Callable[[EventHandler[ClientEvent]], EventHandler[ClientEvent]]:
        def register_handler(handler: EventHandler[ClientEvent]) -> EventHandler[ClientEvent]:
            self.routes[event_class.model_fields["type"].default] = EventRoute(event_class, handler)
            return handler

        return register_handler

    async def run_timers(self, database: AsyncSession, now: datetime) -> None:
        for handler in self.timer_handlers:
            await handler(database, now)
            await database.commit()


def combine_routers(routers: Iterable[EventRouter]) -> EventRouter:
    combined = EventRouter()
    for router in routers:
        combined.server_events += router.server_events
        combined.disconnect_handlers += router.disconnect_handlers
        combined.timer_handlers += router.timer_handlers
        combined.routes |= router.routes
    return combined


def build_event_schemas(router: EventRouter) -> dict[str, Any]:
    """The OpenAPI components of every event, with the unions ClientEvent and ServerEvent."""
    unions: dict[str, tuple[JsonSchemaMode, list[type[Event]]]] = {
        "ClientEvent": (
            "validation",
            [PongEvent, *(route.event_class for route in router.routes.values())],
        ),
        "ServerEvent": ("serialization", [PingEvent, ErrorEvent, *router.server_events]),
    }
    schemas: dict[str, Any] = {}
    for name, (mode, event_classes) in unions.items():
        references, document = models_json_schema(
            [(event_class, mode) for event_class in event_classes], ref_template=SCHEMA_REFERENCE
        )
        schemas |= document["$defs"] | {name: {"anyOf": list(references.values())}}
    return schemas
