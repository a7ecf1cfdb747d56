"""Feedback from the language rules and the situation's rubric, without a language model."""

import gc
from collections.abc import AsyncGenerator

from malmun.ai import scoring
from malmun.ai.analysis import build_analysis, load_language_data
from malmun.ai.conversation.guided import build_guided_reply
from malmun.ai.conversation.request import ReplyRequest
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.proficiency import OpenTask, ProficiencyScore, score_proficiency
from malmun.ai.rubric import Rubric, Score
from malmun.ai.solution import EvidenceScore, SolutionKey
from malmun.ai.speech.recognizer import SpeechRecognizer
from malmun.ai.speech.transcription import transcribe_upload
from malmun.core.vocabulary import LANGUAGES, Language
from malmun.language.executor import run_analysis


class RuleAiProvider:
    is_chat_guided = True

    def __init__(self, speech_recognizer: SpeechRecognizer) -> None:
        self._speech_recognizer = speech_recognizer

    async def transcribe_audio(
        self, audio: bytes, language: Language, max_duration_seconds: int
    ) -> Transcript:
        return await transcribe_upload(
            self._speech_recognizer, audio, language, max_duration_seconds
        )

    async def analyse_transcript(self, transcript: Transcript, rubric: Rubric | None) -> Analysis:
        return await run_analysis(build_analysis, transcript, rubric)

    async def score_evidence(
        self, transcript: Transcript, key: SolutionKey, analysis: Analysis
    ) -> EvidenceScore:
        return await run_analysis(scoring.score_evidence, transcript, key, analysis)

    async def score_answer(
        self, transcript: Transcript, rubric: Rubric, analysis: Analysis
    ) -> Score:
        return await run_analysis(scoring.score_answer, transcript, rubric, analysis)

    async def score_proficiency(
        self, transcript: Transcript, task: OpenTask, analysis: Analysis
    ) -> ProficiencyScore:
        return await run_analysis(score_proficiency, transcript, task, analysis)

    async def stream_reply(self, request: ReplyRequest) -> AsyncGenerator[str]:
        for sentence in await run_analysis(build_guided_reply, request):
            yield sentence

    async def warm_up(self) -> None:
        # Not in a thread: malloc keeps freed memory for each thread separately, and the main thread
        # can reuse the 50 MB that loading the Korean analyser frees.
        for language in LANGUAGES:
            load_language_data(language)
        # The language data lives as long as the process. A full garbage collection that visits it
        # stalls every request for hundreds of milliseconds.
        gc.collect()
        gc.freeze()

    async def close(self) -> None:
        await self._speech_recognizer.close()
