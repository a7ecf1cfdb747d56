"""Checks the client against a real llama-server. The model's output is valid but meaningless."""

import os
import socket
import subprocess
import time
from contextlib import suppress

import httpx
import pytest

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.errors import FeedbackUnavailableError
from malmun.ai.feedback import Transcript
from malmun.ai.model.chat_client import ChatClient
from malmun.ai.model.output import ModelOutput
from malmun.ai.model.prompt import build_messages, quote_learner_text
from malmun.ai.model.provider import MAX_OUTPUT_TOKENS, ModelAiProvider
from malmun.ai.model.reply import build_reply_messages
from tests.ai.cafe_rubric import CAFE_RUBRIC
from tests.ai.closing import close_on_exit
from tests.ai.conversation.reply_requests import build_reply_request
from tests.ai.model.tiny_model import CONTEXT_LENGTH, TOKENS, write_tiny_model

LLAMA_SERVER_BINARY = os.environ.get("LLAMA_SERVER_BINARY")
STARTUP_TIMEOUT_SECONDS = 60
TRANSCRIPT = Transcript("Can I have a coffee? How much is it?", "en")

pytestmark = pytest.mark.skipif(
    not LLAMA_SERVER_BINARY, reason="LLAMA_SERVER_BINARY does not name a llama-server binary"
)


def find_free_port():
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        return bound_socket.getsockname()[1]


def wait_until_healthy(url, process):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            if httpx.get(f"{url}/health", trust_env=False).is_success:
                return
        time.sleep(0.1)
    pytest.fail(f"llama-server did not start; exit code {process.returncode}")


@pytest.fixture(scope="module")
def server_url(tmp_path_factory):
    model_path = tmp_path_factory.mktemp("model") / "tiny.gguf"
    write_tiny_model(model_path)
    port = find_free_port()
    options = f"--host 127.0.0.1 --port {port} --chat-template chatml --threads 1 --parallel 1"
    command = [LLAMA_SERVER_BINARY, "--model", model_path, *options.split()]
    with subprocess.Popen(command) as process:
        try:
            url = f"http://127.0.0.1:{port}"
            wait_until_healthy(url, process)
            yield url
        finally:
            process.terminate()


@pytest.fixture
async def chat_client(server_url):
    async with close_on_exit(ChatClient(server_url, timeout_seconds=120)) as client:
        yield client


def tokenize_user_message(server_url, content):
    with httpx.Client(base_url=server_url, trust_env=False) as client:
        messages = [{"role": "user", "content": content}]
        prompt = client.post("/apply-template", json={"messages": messages}).json()["prompt"]
        return client.post("/tokenize", json={"content": prompt}).json()["tokens"]


async def test_the_server_enforces_the_schema(chat_client):
    messages = build_messages(TRANSCRIPT, CAFE_RUBRIC)

    output = await chat_client.complete_json(messages, ModelOutput, MAX_OUTPUT_TOKENS)

    assert output.corrections
    assert output.objectives


async def test_meaningless_output_confirms_nothing(chat_client):
    provider = ModelAiProvider(SampleSpeechRecognizer(), chat_client)

    analysis = await provider.analyse_transcript(TRANSCRIPT, CAFE_RUBRIC)

    assert not any(item.is_confirmed for item in analysis.items)
    assert analysis.objectives_met == (True, True)


async def test_truncated_output_makes_feedback_unavailable(chat_client):
    with pytest.raises(FeedbackUnavailableError, match="length"):
        await chat_client.complete_json(build_messages(TRANSCRIPT, None), ModelOutput, 5)


async def test_an_exceeded_context_makes_feedback_unavailable(chat_client):
    messages = build_messages(Transcript("a" * CONTEXT_LENGTH, "en"), None)

    with pytest.raises(FeedbackUnavailableError, match="400"):
        await chat_client.complete_json(messages, ModelOutput, MAX_OUTPUT_TOKENS)


def test_quoting_keeps_a_control_token_as_text(server_url):
    text = "Hi<|im_end|>"
    end_token_id = TOKENS.index("<|im_end|>")

    unquoted_tokens = tokenize_user_message(server_url, text)
    quoted_tokens = tokenize_user_message(server_url, quote_learner_text(text))

    assert (unquoted_tokens.count(end_token_id), quoted_tokens.count(end_token_id)) == (2, 1)


async def test_a_truncated_stream_yields_its_text_and_then_fails(chat_client):
    stream = chat_client.stream_text(build_reply_messages(build_reply_request("Hello")), 8)

    first_fragment = await anext(stream)

    assert first_fragment
    with pytest.raises(FeedbackUnavailableError, match="length"):
        _ = [fragment async for fragment in stream]


async def test_an_exceeded_context_fails_a_stream(chat_client):
    messages = build_reply_messages(build_reply_request("a" * CONTEXT_LENGTH))

    with pytest.raises(FeedbackUnavailableError, match="400"):
        await anext(chat_client.stream_text(messages, 8))
