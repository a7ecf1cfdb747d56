"""The review cards that an attempt offers."""

from collections.abc import Sequence
from typing import Protocol, get_args

from malmun.ai.edits import find_sentence
from malmun.ai.feedback import Span
from malmun.core.vocabulary import Language, LocalizedText
from malmun.curriculum.models import Situation
from malmun.practice.models import Answer, Attempt, FeedbackItem
from malmun.practice.vocabulary import AnswerStep, ModelAnswerId
from malmun.review.card import Card

MODEL_ANSWER_IDS: dict[AnswerStep, tuple[ModelAnswerId, ...]] = {
    "say": ("say-0", "say-1"),
    "live": ("live-0", "live-1"),
}


class Correction(Protocol):
    """A feedback item of an answer or of a chat line."""

    @property
    def span(self) -> Span: ...
    @property
    def corrected(self) -> str: ...
    @property
    def confirmed(self) -> bool: ...


def get_objective_cue(label: LocalizedText, language: Language) -> str:
    """The cue is in the same language as the translations on the cards of model answers."""
    return label.get_text("ko" if language == "en" else "en")


def build_correction_card(language: Language, answer: Answer, item: FeedbackItem) -> Card:
    if objective := answer.find_objective(item):
        cue = get_objective_cue(objective.label, language)
        return Card(language, "objective", cue, item.corrected, item.id, item.category, item.reason)
    front, back = build_sentence_pair(answer.transcript, answer.items, item)
    return Card(language, "correction", front, back, item.id, item.category, item.reason)


def build_sentence_pair(
    transcript: str, items: Sequence[Correction], item: Correction
) -> tuple[str, str]:
    """The learner's sentence with this one mistake, and with none.

    The other confirmed corrections are applied to both, so that a card never teaches a mistake.
    """
    sentence = find_sentence(transcript, item.span)
    others: list[Correction] = []
    for other in items:
        is_inside = (
            sentence.start_index <= other.span.start_index
            and other.span.end_index <= sentence.end_index
        )
        is_separate = not any(other.span.overlaps(each.span) for each in (item, *others))
        if other.confirmed and is_inside and is_separate:
            others.append(other)
    return (
        correct_sentence(transcript, sentence, others),
        correct_sentence(transcript, sentence, [item, *others]),
    )


def correct_sentence(text: str, sentence: Span, items: list[Correction]) -> str:
    text = text[: sentence.end_index]
    for item in sorted(items, key=lambda item: item.span.start_index, reverse=True):
        text = text[: item.span.start_index] + item.corrected + text[item.span.end_index :]
    return text[sentence.start_index :]


def build_model_answer_cards(attempt: Attempt) -> dict[ModelAnswerId, Card]:
    """The model answers of the situations that the learner has answered."""
    revealed: dict[AnswerStep, Situation] = {}
    if attempt.kind == "loop" and attempt.step != "say":
        revealed["say"] = attempt.situation
    if attempt.step == "done":
        revealed["live"] = attempt.get_current_situation()
    return {
        model_answer_id: Card(attempt.lang, "modelAnswer", translation, text)
        for step, situation in revealed.items()
        for model_answer_id, translation, text in zip(
            MODEL_ANSWER_IDS[step],
            situation.content.translation.model_answers,
            situation.content.model_answers,
            strict=True,
        )
    }


def select_auto_saved_items(attempt: Attempt) -> list[tuple[Answer, FeedbackItem]]:
    """The first instance of each confirmed mistake that the learner has not decided about."""
    answers = filter(None, map(attempt.get_answer, get_args(AnswerStep)))
    pairs = [(answer, item) for answer in answers for item in answer.items]
    skipped_keys = {item.correction_key for _, item in pairs if item.is_save_decided}
    selected = []
    for answer, item in pairs:
        if item.confirmed and item.correction_key not in skipped_keys:
            selected.append((answer, item))
            skipped_keys.add(item.correction_key)
    return selected
