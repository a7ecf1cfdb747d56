"""The interface between the providers and a speech-to-text engine."""

from dataclasses import dataclass
from typing import Protocol

from malmun.ai.feedback import Transcript
from malmun.ai.speech.decoding import Samples
from malmun.ai.speech.voice_activity import VoiceActivity
from malmun.core.vocabulary import Language


@dataclass(frozen=True)
class Recording:
    """Decoded audio in which voice activity detection found speech."""

    samples: Samples
    voice_activity: VoiceActivity


class SpeechRecognizer(Protocol):
    async def recognize_speech(self, recording: Recording, language: Language) -> Transcript:
        """Return NFC text, or raise `NoSpeechError` or `FeedbackUnavailableError`."""

    async def close(self) -> None: ...
