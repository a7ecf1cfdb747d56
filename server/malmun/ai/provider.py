"""The interface between the domain services and every AI implementation."""

from typing import Protocol

from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.proficiency import OpenTask, ProficiencyScore
from malmun.ai.rubric import Rubric, Score
from malmun.ai.solution import EvidenceScore, SolutionKey
from malmun.core.vocabulary import Language


class AiProvider(Protocol):
    """Methods raise the errors of `malmun.ai.errors`. The caller applies the timeout."""

    async def transcribe_audio(
        self, audio: bytes, language: Language, max_duration_seconds: int
    ) -> Transcript: ...

    async def analyse_transcript(
        self, transcript: Transcript, rubric: Rubric | None
    ) -> Analysis: ...

    async def score_evidence(
        self, transcript: Transcript, key: SolutionKey, analysis: Analysis
    ) -> EvidenceScore: ...

    async def score_proficiency(
        self, transcript: Transcript, task: OpenTask, analysis: Analysis
    ) -> ProficiencyScore: ...

    async def score_answer(
        self, transcript: Transcript, rubric: Rubric, analysis: Analysis
    ) -> Score: ...
