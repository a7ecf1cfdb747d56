"""An AI provider with fixed results, which tests can change through its attributes."""

import asyncio
import re
from collections.abc import AsyncGenerator
from dataclasses import dataclass

from dev.sample_speech_recognizer import SAMPLE_SENTENCES
from malmun.ai.conversation.request import ReplyRequest
from malmun.ai.feedback import Analysis, FeedbackItem, Span, Transcript
from malmun.ai.proficiency import OpenTask, ProficiencyScore
from malmun.ai.rubric import MAX_ACCURACY_POINTS, MAX_SKILL_POINTS, PASS_SCORE, Rubric, Score
from malmun.ai.solution import EvidenceScore, SolutionKey
from malmun.core.vocabulary import Language, LocalizedText

FIXED_REPLIES: dict[Language, tuple[str, ...]] = {
    "en": ("That sounds good.", "What else can I do for you?"),
    "ko": ("네, 좋아요.", "더 필요한 게 있으세요?"),
}


@dataclass
class FakeAiProvider:
    score: int = 85
    # None gives two items that fit the transcript: a confirmed one, then one of confidence 0.5.
    items: tuple[FeedbackItem, ...] | None = None
    # None gives the sample sentence of the language.
    transcript_text: str | None = None
    is_possibly_misheard: bool = False
    is_chat_guided: bool = False
    # Each AI call waits for `delay_seconds` and then raises `error`, if it is set.
    delay_seconds: float = 0
    error: Exception | None = None

    async def transcribe_audio(
        self, audio: bytes, language: Language, max_duration_seconds: int
    ) -> Transcript:
        await self._simulate_call()
        text = self.transcript_text or SAMPLE_SENTENCES[language]
        return Transcript(text, language, is_typed=False)

    async def analyse_transcript(self, transcript: Transcript, rubric: Rubric | None) -> Analysis:
        await self._simulate_call()
        objective_count = len(rubric.objectives) if rubric else 0
        return Analysis(
            items=create_fixed_items(transcript) if self.items is None else self.items,
            objectives_met=(self.score >= PASS_SCORE,) * objective_count,
            checked_error_classes=("word_choice", "politeness"),
            alternative=rubric.model_answers[0] if rubric else None,
        )

    async def score_evidence(
        self, transcript: Transcript, key: SolutionKey, analysis: Analysis
    ) -> EvidenceScore:
        await self._simulate_call()
        return EvidenceScore(self.score, "solved" if self.score >= PASS_SCORE else "wrongOption")

    async def score_answer(
        self, transcript: Transcript, rubric: Rubric, analysis: Analysis
    ) -> Score:
        await self._simulate_call()
        skill_points = self.score * MAX_SKILL_POINTS // 100
        accuracy_points = self.score * MAX_ACCURACY_POINTS // 100
        return Score(
            total=self.score,
            objective_points=self.score - skill_points - accuracy_points,
            skill_points=skill_points,
            accuracy_points=accuracy_points,
            is_skill_used=self.score >= PASS_SCORE,
            is_possibly_misheard=self.is_possibly_misheard,
        )

    async def score_proficiency(
        self, transcript: Transcript, task: OpenTask, analysis: Analysis
    ) -> ProficiencyScore:
        await self._simulate_call()
        share = self.score / 100
        return ProficiencyScore(total=share, task=share, range=share, accuracy=share)

    async def stream_reply(self, request: ReplyRequest) -> AsyncGenerator[str]:
        await self._simulate_call()
        for sentence in FIXED_REPLIES[request.rubric.language]:
            yield sentence

    async def warm_up(self) -> None:
        pass

    async def close(self) -> None:
        pass

    async def _simulate_call(self) -> None:
        await asyncio.sleep(self.delay_seconds)
        if self.error:
            raise self.error


def lowercase_initial(text: str) -> str:
    """Return `text` as it is written after a comma. The pronoun "I" keeps its capital."""
    return text if re.match(r"I\b", text) else text[:1].lower() + text[1:]


def create_fixed_items(transcript: Transcript) -> tuple[FeedbackItem, FeedbackItem]:
    """Return items on the first and the last word, which coincide in a one-word transcript."""
    text = transcript.text
    first_word = text.partition(" ")[0]
    last_word = text.rpartition(" ")[2]
    opening, closing = (
        ("Excuse me,", "Thanks!") if transcript.language == "en" else ("저기요,", "감사합니다.")
    )
    confirmed_item = FeedbackItem(
        error_class="politeness",
        category="tone",
        span=Span(0, len(first_word)),
        original=first_word,
        corrected=f"{opening} {lowercase_initial(first_word)}",
        alternative=f"{opening} {lowercase_initial(text)}",
        reason=LocalizedText(
            en="Get the listener's attention first.", ko="먼저 상대방을 부르면 더 공손해요."
        ),
        confidence=0.9,
    )
    uncertain_item = FeedbackItem(
        error_class="word_choice",
        category="wordChoice",
        span=Span(len(text) - len(last_word), len(text)),
        original=last_word,
        corrected=f"{last_word} {closing}",
        alternative=f"{text} {closing}",
        reason=LocalizedText(
            en="A word of thanks may sound warmer.", ko="감사 인사를 더하면 더 따뜻하게 들려요."
        ),
        confidence=0.5,
    )
    return confirmed_item, uncertain_item
