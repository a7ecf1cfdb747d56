"""Rules that find English speakers' errors in Korean."""

from collections.abc import Iterable, Iterator
from functools import reduce

from malmun.ai.feedback import ErrorClass, Finding
from malmun.ai.rules.korean.ambiguity import limit_confidence
from malmun.ai.rules.korean.answer import Answer, analyse_answer
from malmun.ai.rules.korean.canonical_text import map_findings_to_source
from malmun.ai.rules.korean.case_particle import find_case_particle_errors
from malmun.ai.rules.korean.clause import list_clauses
from malmun.ai.rules.korean.collocations import find_collocation_errors
from malmun.ai.rules.korean.conjugation import find_conjugation_errors
from malmun.ai.rules.korean.copula import find_copula_errors
from malmun.ai.rules.korean.counters import find_counter_errors
from malmun.ai.rules.korean.ending_choice import find_ending_choice_errors
from malmun.ai.rules.korean.ending_sequence import find_ending_sequence_errors
from malmun.ai.rules.korean.fixed_endings import find_fixed_ending_errors
from malmun.ai.rules.korean.grammar_spelling import find_grammar_spelling_errors
from malmun.ai.rules.korean.honorifics import find_honorific_errors
from malmun.ai.rules.korean.location_particle import find_location_particle_errors
from malmun.ai.rules.korean.modifiers import find_modifier_errors
from malmun.ai.rules.korean.negation import find_negation_errors
from malmun.ai.rules.korean.particle_form import find_particle_form_errors
from malmun.ai.rules.korean.particle_use import find_particle_use_errors
from malmun.ai.rules.korean.pronouns import find_pronoun_errors
from malmun.ai.rules.korean.reanalysis import reanalyse_particle
from malmun.ai.rules.korean.speech_level import find_speech_level_errors
from malmun.ai.rules.korean.tense import find_tense_errors
from malmun.ai.rules.korean.verification import is_verified
from malmun.ai.rules.korean.vocabulary import load_indexes
from malmun.ai.rules.korean.word_spelling import find_word_spelling_errors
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

# Errors of writing, which apply to typed answers only: 이예요, 있읍니다, 숙재.
SPELLING_RULE_IDS = frozenset(
    {
        "copula_spelling",
        "past_copula_spelling",
        "formal_ending_spelling",
        "sound_spelling",
        "word_spelling",
    }
)


def find_errors(text: str, register: Register | None) -> list[Finding]:
    """Return non-overlapping findings in text order.

    Speech level is checked only when `register` is not None.
    """
    # Few answers need the indexes, so the warm-up call would otherwise leave them unbuilt.
    load_indexes()
    answer = analyse_answer(text, register)
    form_findings = list_verified(answer, find_particle_form_errors(answer))
    answer = reduce(reanalyse_particle, form_findings, answer)
    # In order of precedence where they overlap.
    findings = [
        *list_verified(answer, iterate_grammar_findings(answer)),
        *form_findings,
        *list_verified(answer, find_grammar_spelling_errors(answer)),
        *list_verified(answer, find_speech_level_errors(answer)),
    ]
    findings += list_verified(answer, find_word_spelling_errors(answer, findings))
    findings = [limit_confidence(answer, item) for item in findings]
    return map_findings_to_source(answer.canonical, resolve_overlaps(findings))


def list_verified(answer: Answer, findings: Iterable[Finding]) -> list[Finding]:
    return [item for item in findings if is_verified(answer, item)]


def iterate_grammar_findings(answer: Answer) -> Iterator[Finding]:
    """Yield the grammar rules' findings, in order of precedence where they overlap."""
    clauses = list_clauses(answer)
    yield from find_counter_errors(answer)
    yield from find_negation_errors(answer)
    yield from find_honorific_errors(answer)
    yield from find_collocation_errors(clauses)
    yield from find_location_particle_errors(clauses)
    yield from find_case_particle_errors(clauses)
    yield from find_particle_use_errors(answer)
    yield from find_pronoun_errors(answer)
    yield from find_tense_errors(answer)
    yield from find_fixed_ending_errors(answer)
    yield from find_conjugation_errors(answer)
    yield from find_copula_errors(answer)
    yield from find_ending_sequence_errors(answer)
    yield from find_ending_choice_errors(answer)
    yield from find_modifier_errors(answer)
