"""No value of a parameter, a body field or an event field causes a server error."""

import json
from functools import cache

import pytest
from hypothesis import HealthCheck, Phase, given
from hypothesis import settings as hypothesis_settings
from hypothesis import strategies as st
from hypothesis_jsonschema import from_schema
from sqlalchemy import text

from malmun.realtime import connection as socket_connection
from tests.routes.edge_values import COMMON_VALUES, EXTREME_TIMES, list_edge_values
from tests.routes.operations import OPERATIONS, quote_value, resolve_references
from tests.support.chat import start_chat
from tests.support.sockets import PROBE_TYPE

OPERATIONS_WITH_INPUTS = [each for each in OPERATIONS if each.inputs]
EVENT_SCHEMAS = resolve_references({"$ref": "ClientEvent"})["anyOf"]
PROBE_MESSAGE = "type: unknown event type"
SEEDED_EXAMPLES = hypothesis_settings(
    max_examples=200,
    derandomize=True,
    deadline=None,
    database=None,
    # All examples share one database, so shrinking could not reproduce a failure's state.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)


@cache
def build_strategy(schema_json):
    return from_schema(json.loads(schema_json), custom_formats={"uuid": st.uuids().map(str)})


def draw_values(data, schemas):
    """Values that conform to their schema, for some of the names of `schemas`."""
    strategies = {name: build_strategy(json.dumps(schema)) for name, schema in schemas.items()}
    return data.draw(st.fixed_dictionaries({}, optional=strategies))


@pytest.fixture
def send_request(client, connection, records, first):
    """Sends a valid request in which `changes` replaces some values, and returns its status."""

    async def send_changed_request(operation, changes):
        connection.execute(text("DELETE FROM rate_limit_counters"))
        values = operation.build_values(records) | changes
        response = await operation.send_request(client, first.learner.token, values)
        assert "invalid_token" not in response.text
        return response.status_code

    return send_changed_request


@pytest.fixture
async def send_event(monkeypatch, connection, live_call, first, second):
    """Sends a valid event in which `changes` replaces some values, and returns the error codes."""
    monkeypatch.setattr(socket_connection, "MAX_EVENTS_PER_WINDOW", 10**6)
    chat = await start_chat(first.learner, first.socket)
    samples = {
        "sessionId": first.session_id,
        "chatId": chat.id,
        "turnId": chat.id,
        "isConnected": True,
        "text": "I want ticket",
        "description": {"type": "offer", "sdp": "m=audio 9"},
    }

    async def send_changed_event(schema, changes):
        connection.execute(text("DELETE FROM rate_limit_counters"))
        fields = {name: samples[name] for name in schema["properties"] if name in samples}
        event_type = schema["properties"]["type"]["const"]
        first.socket.send_text(json.dumps(fields | {"type": event_type} | changes))
        first.socket.send_event(PROBE_TYPE)
        codes = []
        while (event := await first.socket.receive_event()).get("message") != PROBE_MESSAGE:
            codes.append(event.get("code"))
        return codes

    return send_changed_event


def get_field_schemas(event_schema):
    return {name: each for name, each in event_schema["properties"].items() if name != "type"}


async def test_no_edge_value_in_a_request_is_a_server_error(send_request):
    failures = [
        (operation.name, name, value)
        for operation in OPERATIONS_WITH_INPUTS
        for name, each in operation.inputs.items()
        for value in list_edge_values(name, each.schema)
        if await send_request(operation, {name: value}) >= 500
    ]

    assert failures == []


@SEEDED_EXAMPLES
@given(data=st.data())
async def test_no_generated_request_is_a_server_error(send_request, data):
    operation = data.draw(st.sampled_from(OPERATIONS_WITH_INPUTS))
    changes = draw_values(data, {name: each.schema for name, each in operation.inputs.items()})

    assert await send_request(operation, changes) < 500


async def test_no_edge_value_in_an_event_is_a_server_error(send_event):
    failures = [
        (schema["title"], name, value)
        for schema in EVENT_SCHEMAS
        for name, field_schema in get_field_schemas(schema).items()
        for value in list_edge_values(name, field_schema)
        if "server_error" in await send_event(schema, {name: value})
    ]

    assert failures == []


@SEEDED_EXAMPLES
@given(data=st.data())
async def test_no_generated_event_is_a_server_error(send_event, data):
    schema = data.draw(st.sampled_from(EVENT_SCHEMAS))

    codes = await send_event(schema, draw_values(data, get_field_schemas(schema)))

    assert "server_error" not in codes


@pytest.mark.parametrize(
    "url",
    ["/console?outcome=", "/console/history?before=", "/policies/", "/delete-account?lang="],
)
async def test_no_edge_value_in_a_page_s_address_is_a_server_error(console, url):
    statuses = {
        (await console.client.get(url + quote_value(value))).status_code
        for value in COMMON_VALUES + EXTREME_TIMES
    }

    assert max(statuses) < 500
