"""The client of whisper.cpp's whisper-server."""

import io
import wave

from malmun.ai.feedback import Transcript
from malmun.ai.model_server import ModelServer
from malmun.ai.speech.decoding import SAMPLE_RATE_HZ, Samples
from malmun.ai.speech.recognizer import Recording
from malmun.ai.speech.whisper_response import WhisperResponse, build_transcript
from malmun.core.settings import DEFAULT_FEEDBACK_TIMEOUT_SECONDS
from malmun.core.vocabulary import Language

# Some versions keep a request's fields for the next request, so every field is sent each time.
REQUEST_FIELDS = {
    "response_format": "verbose_json",
    "temperature": "0",
    "translate": "false",
    "no_timestamps": "false",
    "no_language_probabilities": "true",
    # The server wraps segments at 60 bytes, by default even inside a UTF-8 character.
    "split_on_word": "true",
}


class WhisperSpeechRecognizer:
    def __init__(
        self, base_url: str, timeout_seconds: float = DEFAULT_FEEDBACK_TIMEOUT_SECONDS
    ) -> None:
        self._server = ModelServer("speech", base_url, timeout_seconds)

    async def recognize_speech(self, recording: Recording, language: Language) -> Transcript:
        body = await self._server.post(
            "/v1/audio/transcriptions",
            data={**REQUEST_FIELDS, "language": language},
            files={"file": ("recording.wav", encode_wav(recording.samples), "audio/wav")},
        )
        response = self._server.parse_json(body, WhisperResponse)
        return build_transcript(response, recording.voice_activity, language)

    async def close(self) -> None:
        await self._server.close()


def encode_wav(samples: Samples) -> bytes:
    output = io.BytesIO()
    with wave.open(output, "wb") as writer:
        writer.setnchannels(1)
        writer.setsampwidth(samples.itemsize)
        writer.setframerate(SAMPLE_RATE_HZ)
        writer.writeframes(samples.tobytes())
    return output.getvalue()
