"""The implementations that an entry point hands to `create_app`."""

from dataclasses import dataclass

from malmun.ai.provider import AiProvider
from malmun.core.clock import Clock


@dataclass(frozen=True)
class Services:
    ai_provider: AiProvider
    clock: Clock
