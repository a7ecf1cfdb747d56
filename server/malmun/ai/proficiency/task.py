from dataclasses import dataclass

from malmun.core.vocabulary import Language


@dataclass(frozen=True)
class OpenTask:
    language: Language
    prompt: str
    # An answer that matches none of these phrases is off-topic.
    topic_phrases: tuple[str, ...]
    # One group of phrases for each thing that the prompt asks for.
    point_phrases: tuple[tuple[str, ...], ...]
    is_spoken: bool


@dataclass(frozen=True)
class ProficiencyScore:
    """Every field is between 0 and 1."""

    total: float
    task: float
    range: float
    accuracy: float
