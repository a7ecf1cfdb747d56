import pytest
from sqlalchemy import text

from dev.databases import drop_database
from malmun.core.body_limits import MAX_JSON_BYTES
from tests.support.learner import get_error
from tests.support.queries import MAX_QUERIES_PER_READ, record_statements

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_a_response_forbids_caching(client):
    response = await client.get("/health")

    assert response.headers["Cache-Control"] == "no-store"


async def test_an_unknown_route_has_the_error_body(client):
    assert get_error(await client.get("/nothing")) == (404, "not_found")


async def test_an_unknown_method_has_the_error_body(client):
    assert get_error(await client.put("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize(
    "body", [b"{", b"", b"[]", b"\xff\xfe\xfd", rb'{"email":"a@example.com","password":"\ud800"}']
)
async def test_a_malformed_body_is_refused(client, body):
    response = await client.post("/auth/login", content=body, headers=JSON_HEADERS)

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"


async def test_an_oversized_json_body_is_refused(client):
    response = await client.post("/auth/login", json={"password": "x" * MAX_JSON_BYTES})

    assert get_error(response) == (413, "payload_too_large")


async def test_a_stream_of_unknown_length_is_refused_at_the_limit(client):
    chunks = iter([b" " * MAX_JSON_BYTES] * 100)

    async def stream_chunks():
        for chunk in chunks:
            yield chunk

    response = await client.post("/auth/login", content=stream_chunks(), headers=JSON_HEADERS)

    assert get_error(response) == (413, "payload_too_large")
    assert len(list(chunks)) == 98


async def test_closed_connections_are_replaced(learner, connection):
    connection.execute(
        text(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
            "WHERE datname = current_database() AND pid <> pg_backend_pid()"
        )
    )

    assert (await learner.request("GET", "/me")).status_code == 200


async def test_an_unavailable_database_is_503_and_not_401(learner, database_url):
    drop_database(database_url)

    assert get_error(await learner.request("GET", "/me")) == (503, "service_unavailable")


async def test_an_unexpected_error_has_the_error_body(learner, connection):
    connection.execute(text("DROP TABLE daily_logs"))

    assert get_error(await learner.request("GET", "/home")) == (500, "server_error")


@pytest.mark.parametrize(
    "path",
    [
        "/me",
        "/home",
        "/situations",
        "/attempts",
        "/attempts/{id}",
        "/cando",
        "/cando/ask",
        "/cando/ask/evidence",
        "/purchases",
        "/review",
    ],
)
async def test_a_read_takes_a_bounded_number_of_queries(app, learner, path):
    attempt = await learner.complete_loop()
    await learner.reach_live("ask-2")
    statements = record_statements(app)

    await learner.get(path.format(id=attempt["id"]))

    assert 1 <= len(statements) <= MAX_QUERIES_PER_READ
