import pytest
from pydantic import ValidationError

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.factory import create_ai_provider
from malmun.ai.model.provider import ModelAiProvider
from malmun.ai.rule_provider import RuleAiProvider
from malmun.ai.settings import AiSettings
from tests.ai.closing import close_on_exit


@pytest.mark.parametrize(
    ("url", "expected_type"), [("", RuleAiProvider), ("http://127.0.0.1:8082", ModelAiProvider)]
)
async def test_the_language_model_url_selects_the_provider(monkeypatch, url, expected_type):
    monkeypatch.setenv("LANGUAGE_MODEL_URL", url)

    async with close_on_exit(
        create_ai_provider(AiSettings(), SampleSpeechRecognizer())
    ) as provider:
        assert type(provider) is expected_type


def test_an_address_without_a_scheme_is_refused(monkeypatch):
    monkeypatch.setenv("SPEECH_SERVER_URL", "localhost:8081")

    with pytest.raises(ValidationError, match="speech_server_url"):
        AiSettings()
