"""Rules that find English speakers' errors in Korean."""

from malmun.ai.feedback import ErrorClass, Finding
from malmun.ai.rules.korean.answer import analyse_answer
from malmun.ai.rules.korean.canonical_text import map_findings_to_source
from malmun.ai.rules.korean.case_particle import find_case_particle_errors
from malmun.ai.rules.korean.collocations import find_collocation_errors
from malmun.ai.rules.korean.conjugation import find_conjugation_errors
from malmun.ai.rules.korean.copula import find_copula_errors
from malmun.ai.rules.korean.counters import find_counter_errors
from malmun.ai.rules.korean.fixed_endings import find_fixed_ending_errors
from malmun.ai.rules.korean.grammar_spelling import find_grammar_spelling_errors
from malmun.ai.rules.korean.honorifics import find_honorific_errors
from malmun.ai.rules.korean.location_particle import find_location_particle_errors
from malmun.ai.rules.korean.negation import find_negation_errors
from malmun.ai.rules.korean.particle_form import find_particle_form_errors
from malmun.ai.rules.korean.particle_use import find_particle_use_errors
from malmun.ai.rules.korean.speech_level import find_speech_level_errors
from malmun.ai.rules.korean.tense import find_tense_errors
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

# Errors that are inaudible, so they apply to typed answers only: 이예요, 있읍니다.
SPELLING_RULE_IDS = frozenset({"copula_spelling", "formal_ending_spelling", "sound_spelling"})

# In order of precedence where findings overlap.
ERROR_FINDERS = (
    find_counter_errors,
    find_negation_errors,
    find_honorific_errors,
    find_collocation_errors,
    find_location_particle_errors,
    find_case_particle_errors,
    find_particle_use_errors,
    find_tense_errors,
    find_fixed_ending_errors,
    find_conjugation_errors,
    find_copula_errors,
    find_particle_form_errors,
    find_grammar_spelling_errors,
    find_speech_level_errors,
)


def find_errors(text: str, register: Register | None) -> list[Finding]:
    """Return non-overlapping findings in text order.

    Speech level is checked only when `register` is not None.
    """
    answer = analyse_answer(text, register)
    findings = resolve_overlaps(finding for find in ERROR_FINDERS for finding in find(answer))
    return map_findings_to_source(answer.canonical, findings)
