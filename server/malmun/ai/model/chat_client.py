"""The client of llama-server's chat completions endpoint."""

from collections.abc import AsyncGenerator
from contextlib import aclosing
from typing import Literal, TypedDict

from pydantic import BaseModel, Field

from malmun.ai.model_server import ModelServer, ResponseModel
from malmun.core.settings import DEFAULT_FEEDBACK_TIMEOUT_SECONDS


class ChatMessage(TypedDict):
    role: Literal["system", "user", "assistant"]
    content: str


class CompletionMessage(BaseModel):
    content: str


class CompletionChoice(BaseModel):
    message: CompletionMessage
    finish_reason: str


class Completion(BaseModel):
    choices: list[CompletionChoice] = Field(min_length=1)


class ChunkDelta(BaseModel):
    # The first chunk of a stream has null.
    content: str | None = None


class ChunkChoice(BaseModel):
    delta: ChunkDelta
    finish_reason: str | None = None


class CompletionChunk(BaseModel):
    # The chunk with the usage figures has no choice.
    choices: list[ChunkChoice]


class ChatClient:
    def __init__(
        self, base_url: str, timeout_seconds: float = DEFAULT_FEEDBACK_TIMEOUT_SECONDS
    ) -> None:
        self._server = ModelServer("language model", base_url, timeout_seconds)

    async def complete_json(
        self, messages: list[ChatMessage], output_model: type[ResponseModel], max_tokens: int
    ) -> ResponseModel:
        """Constrain the output to `output_model`, whose fields `messages` must explain."""
        json_schema = {
            "name": output_model.__name__,
            "strict": True,
            "schema": output_model.model_json_schema(),
        }
        body = await self._server.post(
            "/v1/chat/completions",
            json={
                "messages": messages,
                "temperature": 0,
                "max_tokens": max_tokens,
                # llama-server ignores a schema that is not nested under `json_schema`.
                "response_format": {"type": "json_schema", "json_schema": json_schema},
            },
        )
        choice = self._server.parse_json(body, Completion).choices[0]
        if choice.finish_reason != "stop":
            raise self._server.report_failure(f"finish_reason is {choice.finish_reason}")
        return self._server.parse_json(choice.message.content, output_model)

    async def stream_text(
        self, messages: list[ChatMessage], max_tokens: int
    ) -> AsyncGenerator[str]:
        """Yield fragments of text. A truncated or interrupted stream raises after the last one."""
        body = {"messages": messages, "max_tokens": max_tokens, "stream": True}
        finish_reason = None
        async with aclosing(self._server.stream_lines("/v1/chat/completions", body)) as lines:
            async for line in lines:
                field_name, _, value = line.partition(":")
                if field_name != "data" or value.strip() == "[DONE]":
                    continue
                for choice in self._server.parse_json(value, CompletionChunk).choices:
                    finish_reason = choice.finish_reason or finish_reason
                    if choice.delta.content:
                        yield choice.delta.content
        if finish_reason != "stop":
            raise self._server.report_failure(f"finish_reason is {finish_reason}")

    async def close(self) -> None:
        await self._server.close()
