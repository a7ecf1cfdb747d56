"""HTTP access to one of the operator's model servers."""

import asyncio
from collections.abc import AsyncGenerator
from typing import Any, TypeVar

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from malmun.ai.errors import FeedbackUnavailableError

ResponseModel = TypeVar("ResponseModel", bound=BaseModel)

logger = structlog.get_logger()


class ModelServer:
    """Reports every failure as `FeedbackUnavailableError`. Learners' text is never logged."""

    def __init__(self, name: str, base_url: str, timeout_seconds: float) -> None:
        self._name = name
        self._timeout_seconds = timeout_seconds
        # httpx times each read separately, so `post` applies one timeout to the whole exchange.
        # Proxy variables are ignored, so that recordings go to `base_url` only.
        self._client = httpx.AsyncClient(base_url=base_url, timeout=None, trust_env=False)

    async def post(self, path: str, **request_options: Any) -> bytes:  # noqa: ANN401
        try:
            async with asyncio.timeout(self._timeout_seconds):
                response = await self._client.post(path, **request_options)
        except TimeoutError as error:
            raise self.report_failure(f"no response in {self._timeout_seconds} s") from error
        except httpx.HTTPError as error:
            raise self.report_failure(type(error).__name__) from error
        if not response.is_success:
            raise self.report_failure(f"HTTP status {response.status_code}")
        return response.content

    async def stream_lines(self, path: str, body: object) -> AsyncGenerator[str]:
        """The timeout applies to each read. The consumer limits the whole stream."""
        try:
            async with self._client.stream(
                "POST", path, json=body, timeout=self._timeout_seconds
            ) as response:
                if not response.is_success:
                    raise self.report_failure(f"HTTP status {response.status_code}")
                async for line in response.aiter_lines():
                    yield line
        except httpx.HTTPError as error:
            raise self.report_failure(type(error).__name__) from error

    def parse_json(self, body: bytes | str, model: type[ResponseModel]) -> ResponseModel:
        try:
            return model.model_validate_json(body)
        except ValidationError:
            # The validation error quotes `body`, so it is not chained.
            raise self.report_failure(f"response is not a valid {model.__name__}") from None

    def report_failure(self, cause: str) -> FeedbackUnavailableError:
        logger.warning("model_server_failed", server=self._name, cause=cause)
        return FeedbackUnavailableError(f"The {self._name} server failed: {cause}.")

    async def close(self) -> None:
        await self._client.aclose()
