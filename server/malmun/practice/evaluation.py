"""The AI calls for one answer, under one timeout."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass

import structlog

from malmun.ai.errors import FeedbackUnavailableError, InvalidAudioError
from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.provider import AiProvider
from malmun.ai.rubric import Rubric, Score
from malmun.core.errors import DomainError
from malmun.core.vocabulary import Language

# The recorder stops at 60 s. The rest allows for a timer that fires late.
MAX_AUDIO_SECONDS = 65

logger = structlog.get_logger()


@dataclass(frozen=True)
class Evaluation:
    transcript: Transcript
    analysis: Analysis
    score: Score


async def evaluate_answer(
    provider: AiProvider, answer: str | bytes, rubric: Rubric, timeout_seconds: float
) -> Evaluation:
    """`answer` is typed text or an audio file. Raises only the errors of `malmun.ai.errors`."""
    async with limit_ai_calls(timeout_seconds):
        transcript = await transcribe_answer(provider, answer, rubric.language, MAX_AUDIO_SECONDS)
        analysis = await provider.analyse_transcript(transcript, rubric)
        score = await provider.score_answer(transcript, rubric, analysis)
    return Evaluation(transcript, analysis, score)


@asynccontextmanager
async def limit_ai_calls(timeout_seconds: float) -> AsyncIterator[None]:
    """Raises FeedbackUnavailableError on a timeout and on any error that is not a DomainError."""
    try:
        async with asyncio.timeout(timeout_seconds):
            yield
    except DomainError:
        raise
    except Exception as error:
        logger.exception("feedback_failed")
        raise FeedbackUnavailableError(
            f"AI provider failed or took over {timeout_seconds:g} seconds"
        ) from error


async def transcribe_answer(
    provider: AiProvider, answer: str | bytes, language: Language, max_duration_seconds: int
) -> Transcript:
    if isinstance(answer, str):
        return Transcript(answer, language, is_typed=True)
    if not answer:
        raise InvalidAudioError("audio is empty")
    return await provider.transcribe_audio(answer, language, max_duration_seconds)
