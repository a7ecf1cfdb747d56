"""Rules that find English speakers' errors in Korean."""

from malmun.ai.feedback import ErrorClass, Finding
from malmun.ai.rules.korean.answer import analyse_answer
from malmun.ai.rules.korean.canonical_text import map_findings_to_source
from malmun.ai.rules.korean.particle_form import find_particle_form_errors
from malmun.ai.rules.korean.speech_level import find_speech_level_errors
from malmun.ai.rules.overlaps import resolve_overlaps
from malmun.core.vocabulary import Register

CHECKED_ERROR_CLASSES: tuple[ErrorClass, ...] = (
    "particle_form",
    "particle_choice",
    "copula",
    "conjugation",
    "tense",
    "counter",
    "negation",
    "honorific",
    "word_choice",
    "politeness",
)

# In order of precedence where findings overlap.
ERROR_FINDERS = (
    find_particle_form_errors,
    find_speech_level_errors,
)


def find_errors(text: str, register: Register | None) -> list[Finding]:
    """Return non-overlapping findings in text order.

    Speech level is checked only when `register` is not None.
    """
    answer = analyse_answer(text, register)
    findings = resolve_overlaps(finding for find in ERROR_FINDERS for finding in find(answer))
    return map_findings_to_source(answer.canonical, findings)
