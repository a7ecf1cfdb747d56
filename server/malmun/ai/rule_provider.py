"""Feedback from the language rules and the situation's rubric, without a language model."""

import asyncio

from malmun.ai import scoring
from malmun.ai.analysis import build_analysis, find_rule_errors
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.rubric import Rubric, Score
from malmun.ai.speech.recognizer import SpeechRecognizer
from malmun.ai.speech.transcription import transcribe_upload
from malmun.core.vocabulary import Language

WARM_UP_TRANSCRIPTS = (
    Transcript("She bought two tickets yesterday.", "en"),
    Transcript("어제 표를 두 장 샀어요.", "ko"),
)


class RuleAiProvider:
    def __init__(self, speech_recognizer: SpeechRecognizer) -> None:
        self._speech_recognizer = speech_recognizer

    async def transcribe_audio(
        self, audio: bytes, language: Language, max_duration_seconds: int
    ) -> Transcript:
        return await transcribe_upload(
            self._speech_recognizer, audio, language, max_duration_seconds
        )

    async def analyse_transcript(self, transcript: Transcript, rubric: Rubric | None) -> Analysis:
        return await asyncio.to_thread(build_analysis, transcript, rubric)

    async def score_answer(
        self, transcript: Transcript, rubric: Rubric, analysis: Analysis
    ) -> Score:
        return await asyncio.to_thread(scoring.score_answer, transcript, rubric, analysis)

    async def warm_up(self) -> None:
        for transcript in WARM_UP_TRANSCRIPTS:
            await asyncio.to_thread(find_rule_errors, transcript, None)

    async def close(self) -> None:
        await self._speech_recognizer.close()
