"""The speech recogniser of a development server without SPEECH_SERVER_URL."""

from malmun.ai.feedback import Transcript
from malmun.ai.speech.recognizer import Recording
from malmun.core.vocabulary import Language

# Each sentence has one error, so that Think has a correction to show.
SAMPLE_SENTENCES: dict[Language, str] = {
    "en": "Can I have a apple juice, please?",
    "ko": "부산에 가는 기차을 타고 싶어요.",
}


class SampleSpeechRecognizer:
    async def recognize_speech(self, recording: Recording, language: Language) -> Transcript:
        return Transcript(SAMPLE_SENTENCES[language], language, is_typed=False)

    async def close(self) -> None:
        pass
