"""Authentication and ownership of every route. A new route must be added to one set."""

import re
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from malmun.api import ROUTERS
from malmun.console.router import router as console_router
from tests.routes.operations import OPERATIONS
from tests.support.learner import get_error

PUBLIC_ROUTES = {
    "POST /auth/login",
    "POST /auth/password-reset",
    "POST /auth/password-reset/confirm",
    "POST /auth/register",
    "GET /health",
    "GET /legal/{name}",
    "GET /operator",
}
# These name no record of a learner, and act on the caller's own.
CALLER_ROUTES = {
    "GET /attempts",
    "POST /attempts",
    "POST /auth/logout",
    "GET /blocks",
    "GET /cando",
    "GET /cando/{skill_tag}",
    "GET /cando/{skill_tag}/evidence",
    "GET /catalog",
    "GET /chat",
    "POST /chat",
    "POST /dictionary/lookup",
    "GET /home",
    "DELETE /me",
    "GET /me",
    "PATCH /me",
    "GET /me/export",
    "POST /me/password",
    "GET /missions",
    "GET /missions/audio",
    "PUT /missions/ground-rules",
    "GET /missions/sessions",
    "GET /placement",
    "POST /placement/checks",
    "POST /placement/skip",
    "GET /purchases",
    "POST /purchases/restore",
    "POST /purchases/verify",
    "GET /review",
    "POST /review",
    "GET /review/changes",
    "GET /situations",
    "GET /situations/{situation_id}",
}
# These name a learner's record in the path or the body.
OWNER_ROUTES = {
    "DELETE /attempts/{attempt_id}",
    "GET /attempts/{attempt_id}",
    "POST /attempts/{attempt_id}/answers/recorded",
    "POST /attempts/{attempt_id}/answers/typed",
    "POST /attempts/{attempt_id}/live",
    "DELETE /attempts/{attempt_id}/model-answers/{model_answer_id}/save",
    "PUT /attempts/{attempt_id}/model-answers/{model_answer_id}/save",
    "POST /attempts/{attempt_id}/stuck",
    "POST /blocks",
    "DELETE /blocks/{block_id}",
    "DELETE /chat/{chat_id}",
    "GET /chat/{chat_id}",
    "POST /chat/{chat_id}/items/{item_id}/report",
    "DELETE /chat/{chat_id}/items/{item_id}/save",
    "PUT /chat/{chat_id}/items/{item_id}/save",
    "POST /chat/{chat_id}/recordings",
    "POST /chat/{chat_id}/summary",
    "POST /feedback/{feedback_item_id}/report",
    "DELETE /feedback/{feedback_item_id}/save",
    "PUT /feedback/{feedback_item_id}/save",
    "DELETE /missions/audio/{evidence_id}",
    "GET /missions/audio/{evidence_id}",
    "GET /missions/sessions/{session_id}",
    "POST /missions/sessions/{session_id}/evidence/recorded",
    "POST /missions/sessions/{session_id}/evidence/typed",
    "POST /no-rematches",
    "POST /placement/checks/{check_id}/answers/chosen",
    "POST /placement/checks/{check_id}/answers/skipped",
    "POST /placement/checks/{check_id}/answers/spoken",
    "POST /placement/checks/{check_id}/answers/written",
    "POST /reports",
    "DELETE /review/{review_item_id}",
    "PATCH /review/{review_item_id}",
    "POST /review/{review_item_id}/grades",
}
# Absent from the schema. Every other console route needs a moderator's cookie.
PUBLIC_PAGES = {
    "HEAD /health",
    "GET /console/sign-in",
    "POST /console/sign-in",
    "GET /delete-account",
    "POST /delete-account",
    "GET /policies/{name:path}",
}
OWNER_OPERATIONS = [each for each in OPERATIONS if each.name in OWNER_ROUTES]


def list_route_names(routers):
    return {
        f"{method} {route.path}"
        for router in routers
        for route in router.routes
        for method in getattr(route, "methods", ["WEBSOCKET"])
    }


def read_text(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.text
    with ZipFile(BytesIO(response.content)) as archive:
        return "".join(name + archive.read(name).decode() for name in archive.namelist())


def test_every_route_has_an_access_rule():
    api_routes = PUBLIC_ROUTES | CALLER_ROUTES | OWNER_ROUTES
    other_routes = PUBLIC_PAGES | list_route_names([console_router]) | {"WEBSOCKET /ws"}

    assert list_route_names(ROUTERS) == api_routes | other_routes


@pytest.mark.parametrize("is_token_sent", [False, True])
async def test_only_the_public_routes_work_without_a_valid_token(client, learner, is_token_sent):
    await learner.request("POST", "/auth/logout")
    open_routes = set()

    for operation in OPERATIONS:
        ids = {name: uuid4() for name in re.findall(r"{(\w+)}", operation.path)}
        response = await operation.send_request(client, is_token_sent and learner.token, ids)
        if get_error(response) != (401, "invalid_token"):
            open_routes.add(operation.name)

    assert open_routes == PUBLIC_ROUTES


async def test_a_learner_s_token_opens_no_console_route(learner):
    redirects = set()

    for name in list_route_names([console_router]) - PUBLIC_PAGES:
        method, path = name.format(report_id=uuid4(), user_id=uuid4()).split()
        redirects.add((await learner.request(method, path)).headers.get("Location"))

    assert redirects == {"/console/sign-in"}


async def test_a_record_is_found_only_by_its_owner(client, records, first, other_learner):
    for operation in OWNER_OPERATIONS:
        values = operation.build_values(records)

        refusal = await operation.send_request(client, other_learner.token, values)
        response = await operation.send_request(client, first.learner.token, values)

        assert (refusal.status_code, refusal.json()["code"]) == (404, "not_found"), operation.name
        assert response.status_code != 404, operation.name


async def test_no_read_shows_a_learner_s_records_to_the_partner(client, records, first, second):
    shared_values = {records["session_id"], records["itemId"]}
    profile = await first.learner.get("/me")
    private_values = {*records.values(), profile["id"], profile["email"]} - shared_values

    for operation in (each for each in OPERATIONS if each.method == "GET"):
        values = operation.build_values(records)
        response = await operation.send_request(client, second.learner.token, values)

        if response.is_success:
            text = read_text(response)
            assert [each for each in private_values if each in text] == [], operation.name


@pytest.mark.parametrize(("path", "name"), [("/attempts", "attempt_id"), ("/chat", "chat_id")])
async def test_a_create_with_another_learner_s_id_is_not_found(records, other_learner, path, name):
    body = {"id": records[name], "situationId": "ask-1"}

    response = await other_learner.request("POST", path, json=body)

    assert get_error(response) == (404, "not_found")
