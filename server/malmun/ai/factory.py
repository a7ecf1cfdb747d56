"""Selection of the AI provider from the settings."""

from typing import Protocol

from malmun.ai.model.chat_client import ChatClient
from malmun.ai.model.provider import ModelAiProvider
from malmun.ai.provider import AiProvider
from malmun.ai.rule_provider import RuleAiProvider
from malmun.ai.settings import AiSettings
from malmun.ai.speech.recognizer import SpeechRecognizer


class ManagedAiProvider(AiProvider, Protocol):
    """A provider with the calls that a process makes at start-up and at shutdown."""

    async def warm_up(self) -> None:
        """Load the language data, so that the first answer does not wait for it."""

    async def close(self) -> None:
        """Close the HTTP clients, including the speech recogniser's."""


def create_ai_provider(
    ai_settings: AiSettings, speech_recognizer: SpeechRecognizer
) -> ManagedAiProvider:
    if ai_settings.language_model_url is None:
        return RuleAiProvider(speech_recognizer)
    client = ChatClient(str(ai_settings.language_model_url), ai_settings.feedback_timeout_seconds)
    return ModelAiProvider(speech_recognizer, client)
