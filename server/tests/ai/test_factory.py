import pytest
from pydantic import ValidationError

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.errors import FeedbackUnavailableError
from malmun.ai.factory import create_ai_provider
from malmun.ai.feedback import Transcript
from malmun.ai.model.provider import ModelAiProvider
from malmun.ai.rule_provider import RuleAiProvider
from malmun.ai.settings import AiSettings
from tests.ai.closing import close_on_exit
from tests.ai.http_stand_in import run_http_stand_in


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


async def test_the_language_model_gets_the_configured_timeout(monkeypatch):
    monkeypatch.setenv("FEEDBACK_TIMEOUT_SECONDS", "0.2")
    async with run_http_stand_in() as server:
        server.is_stalled = True
        settings = AiSettings(language_model_url=server.url)

        async with close_on_exit(
            create_ai_provider(settings, SampleSpeechRecognizer())
        ) as provider:
            with pytest.raises(FeedbackUnavailableError, match=r"no response in 0\.2 s"):
                await provider.analyse_transcript(Transcript("Hello.", "en"), None)
