"""What a provider reports about one answer."""

from dataclasses import dataclass
from typing import Literal

from malmun.core.vocabulary import Language, LocalizedText

CONFIRMED_CONFIDENCE = 0.7

Category = Literal["form", "meaning", "wordChoice", "tone"]

ErrorClass = Literal[
    # English
    "article",
    "agreement",
    "plural",
    "irregular_verb",
    "verb_form",
    "question_order",
    "comparative",
    "preposition",
    "adjective_form",
    # Korean
    "particle_form",
    "particle_choice",
    "copula",
    "conjugation",
    "counter",
    "negation",
    "honorific",
    # Both languages
    "tense",
    "word_choice",
    "politeness",
    "objective",
    "other",
]


@dataclass(frozen=True)
class Span:
    """The code points `text[start_index:end_index]`."""

    start_index: int
    end_index: int

    def overlaps(self, other: "Span") -> bool:
        return self.start_index < other.end_index and other.start_index < self.end_index


@dataclass(frozen=True)
class Transcript:
    text: str
    language: Language
    is_typed: bool = True
    # Words to which the speech recogniser gave a low probability.
    uncertain_spans: tuple[Span, ...] = ()


@dataclass(frozen=True)
class Finding:
    """A language rule's proposal to replace `span` with `corrected`.

    `span` covers whole words and is never empty: an insertion includes a neighbouring word.
    """

    rule_id: str
    error_class: ErrorClass
    category: Category
    span: Span
    corrected: str
    reason: LocalizedText
    confidence: float
    # A more natural replacement for `span` than `corrected`, where the rule has one.
    alternative: str | None = None


@dataclass(frozen=True)
class FeedbackItem:
    """One feedback card. `original` is the transcript's text at `span`."""

    error_class: ErrorClass
    category: Category
    span: Span
    original: str
    corrected: str
    # A whole sentence that the learner could say instead.
    alternative: str
    reason: LocalizedText
    confidence: float

    @property
    def is_confirmed(self) -> bool:
        """The only place that decides `confirmed`, for every provider."""
        return self.confidence >= CONFIRMED_CONFIDENCE and self.corrected != self.original


@dataclass(frozen=True)
class Analysis:
    items: tuple[FeedbackItem, ...]
    # One flag per objective of the rubric, in its order. Empty without a rubric.
    objectives_met: tuple[bool, ...]
    checked_error_classes: tuple[ErrorClass, ...]
    # A natural way to give the whole answer. None without a rubric or a language model.
    alternative: str | None
