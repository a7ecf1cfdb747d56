"""Uploads through the real provider's decoding and voice activity detection."""

from uuid import uuid4

import pytest

from dev.sample_speech_recognizer import SampleSpeechRecognizer
from malmun.ai.rule_provider import RuleAiProvider
from malmun.core.body_limits import MAX_UPLOAD_BYTES
from tests.ai.speech.signals import create_silence, encode_audio
from tests.support.learner import get_error


class UnwarmedProvider(RuleAiProvider):
    """No upload here reaches the language rules, whose data takes seconds to load."""

    async def warm_up(self):
        pass


@pytest.fixture
def ai_provider():
    return UnwarmedProvider(SampleSpeechRecognizer())


def encode_silence(duration_seconds):
    return encode_audio(create_silence(duration_seconds), "webm")


@pytest.mark.parametrize(
    ("audio", "expected_error"),
    [
        pytest.param(b"", (422, "invalid_audio"), id="empty"),
        pytest.param(encode_silence(1)[:20], (422, "invalid_audio"), id="truncated"),
        pytest.param(b"<html>not audio</html>" * 50, (422, "invalid_audio"), id="not audio"),
        pytest.param(encode_silence(3), (422, "no_speech"), id="silent"),
        pytest.param(encode_silence(66), (413, "audio_too_long"), id="too long"),
        pytest.param(bytes(MAX_UPLOAD_BYTES + 1), (413, "payload_too_large"), id="oversized"),
    ],
)
async def test_a_bad_recording_is_refused_and_changes_nothing(learner, audio, expected_error):
    attempt = await learner.start_attempt()

    assert get_error(await learner.send_recording(attempt, "say", audio)) == expected_error
    assert await learner.get_attempt(attempt) == attempt


async def test_a_form_without_audio_names_the_field(learner):
    attempt = await learner.start_attempt()

    response = await learner.request(
        "POST",
        f"/attempts/{attempt['id']}/answers/recorded",
        data={"id": str(uuid4()), "step": "say"},
    )

    assert response.json() == {"code": "invalid_request", "message": "audio: Field required"}


async def test_a_form_that_was_cut_off_is_refused(learner):
    attempt = await learner.start_attempt()

    response = await learner.request(
        "POST",
        f"/attempts/{attempt['id']}/answers/recorded",
        content=b'--edge\r\nContent-Disposition: form-data; name="audio"; filename="a"\r\n\r\nRIFF',
        headers={"Content-Type": "multipart/form-data; boundary=edge"},
    )

    assert response.is_client_error
    assert response.json()["code"] == "invalid_request"
