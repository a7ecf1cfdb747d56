"""What an answer is judged against, and the resulting score."""

from dataclasses import dataclass
from typing import Literal

from malmun.ai.feedback import ErrorClass
from malmun.core.vocabulary import Language, Level, LocalizedText, Register

PASS_SCORE = 70
MAX_OBJECTIVE_POINTS = 50
MAX_SKILL_POINTS = 25
MAX_ACCURACY_POINTS = 25

# Why a total was held under PASS_SCORE.
CapReason = Literal[
    "wrong_language",
    "copied_prompt",
    "scrambled",
    "too_short",
    "off_topic",
    "incomplete",
    "skill_not_used",
    "skill_error",
]


@dataclass(frozen=True)
class Objective:
    label: LocalizedText
    phrases: tuple[str, ...]
    follow_up: str


@dataclass(frozen=True)
class Rubric:
    """A situation and its skill. Hashable, so that compiled phrases can be cached."""

    language: Language
    level: Level
    register: Register
    title: str
    prompt: str
    opening_line: str
    objectives: tuple[Objective, ...]
    model_answers: tuple[str, ...]
    # An open question is judged on its structure and not on topic words.
    is_open_question: bool
    skill_statement: LocalizedText
    skill_patterns: tuple[str, ...]
    # A confirmed item of one of these classes is an error in the skill itself.
    skill_error_classes: tuple[ErrorClass, ...]


@dataclass(frozen=True)
class Score:
    total: int
    objective_points: int
    skill_points: int
    accuracy_points: int
    is_skill_used: bool
    cap_reason: CapReason | None = None
    # The answer failed, and the words that the recogniser was unsure of could explain it.
    is_possibly_misheard: bool = False
