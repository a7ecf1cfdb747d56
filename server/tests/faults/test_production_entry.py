import ast
import os
import subprocess
import sys

from dev import logins
from tests.faults.production_server import RELEASE_NAMES, SERVER_DIRECTORY
from tests.support.content import write_test_content
from tests.support.learner import ANSWER_TEXT, PASSWORD, create_learner, get_body, get_error

DEVELOPMENT_PACKAGES = {"benchmarks", "dev", "tests"}


def list_imported_packages(path):
    nodes = list(ast.walk(ast.parse(path.read_bytes())))
    names = [alias.name for node in nodes if isinstance(node, ast.Import) for alias in node.names]
    names += [node.module or "" for node in nodes if isinstance(node, ast.ImportFrom)]
    return {name.partition(".")[0] for name in names}


def test_no_released_module_imports_a_development_package():
    paths = [path for name in RELEASE_NAMES for path in (SERVER_DIRECTORY / name).rglob("*.py")]

    packages = {package for path in paths for package in list_imported_packages(path)}

    assert "malmun" in packages
    assert packages & DEVELOPMENT_PACKAGES == set()


def test_sync_content_runs_in_a_process_of_its_own(database_url, tmp_path):
    options = ["--content-directory", write_test_content(tmp_path)]

    result = subprocess.run(
        [sys.executable, "-m", "malmun", "sync-content", *options],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"DATABASE_URL": database_url},
        capture_output=True,
        text=True,
    )

    assert result.stdout.startswith("Synced 5 skills"), result.stderr


async def test_it_has_no_dev_route_test_login_or_fake_store(server):
    learner = await create_learner(server.client)
    login = {"email": logins.LOGINS[0].email, "password": logins.PASSWORD}
    receipt = {"store": "appStore", "receipt": "receipt"}

    responses = [
        await server.client.post("/dev/clock", json={}),
        await server.client.get("/dev/mails"),
        await server.client.get("/openapi.json"),
        await server.client.post("/auth/login", json=login),
        await learner.request("POST", "/purchases/verify", json=receipt),
    ]

    assert [get_error(response)[1] for response in responses] == [
        *["not_found"] * 3,
        "wrong_credentials",
        "purchases_unavailable",
    ]


async def test_its_output_holds_no_token_password_or_speech(
    server, speech_server, open_socket, recording
):
    learner = await create_learner(server.client)
    socket = await open_socket(learner, server.forward_socket)
    socket.send_event("chat.turn", text=ANSWER_TEXT)
    await socket.expect_event("error")
    attempt = get_body(
        await learner.send_recording(await learner.start_attempt(), "say", recording)
    )
    speech_server.body = {"segments": ANSWER_TEXT}
    await learner.send_recording(attempt, "rebuild", recording)
    await learner.get("/review", token=learner.token)

    output = server.log_path.read_text()

    assert "model_server_failed" in output
    assert [each for each in (learner.token, PASSWORD, ANSWER_TEXT) if each in output] == []
