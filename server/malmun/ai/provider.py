"""The interface between the domain services and every AI implementation."""

from collections.abc import AsyncGenerator
from typing import Protocol

from malmun.ai.conversation.request import ReplyRequest
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.proficiency import OpenTask, ProficiencyScore
from malmun.ai.rubric import Rubric, Score
from malmun.ai.solution import EvidenceScore, SolutionKey
from malmun.core.vocabulary import Language


class AiProvider(Protocol):
    """Methods raise the errors of `malmun.ai.errors`. The caller applies the timeout."""

    # Whether `stream_reply` follows the situation's follow-up questions and ends its scenes.
    is_chat_guided: bool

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

    def stream_reply(self, request: ReplyRequest) -> AsyncGenerator[str]:
        """Yield the reply in whole sentences, at least one. The caller closes the generator."""
