"""Leaves a finding unconfirmed when the learner's words have a second plausible reading."""

from dataclasses import replace

from malmun.ai.feedback import Finding
from malmun.ai.rules.confidence import DOUBTFUL_CONFIDENCE
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import CONSONANT_FORMS, attach_particle, select_particle
from malmun.ai.rules.korean.vocabulary import load_word_forms

PARTICLE_RULE_IDS = ("particle_after_vowel", "particle_after_consonant", "subject_particle")
# The other particles, in their form after a consonant, that a written one can be an error for.
# 가 and 과 differ by one letter.
RIVAL_PARTICLES = {"을": ("에", "이"), "를": ("에", "이"), "과": ("이",), "가": ("과",)}
# The log probability by which a rival particle must exceed the correction.
RIVAL_PARTICLE_MARGIN = 3.0


def limit_confidence(answer: Answer, finding: Finding) -> Finding:
    checks = (
        has_rival_particle,
        is_pronoun_in_noun,
        is_noun_with_particle,
        is_correct_form_of_other_verb,
    )
    if any(check(answer, finding) for check in checks):
        return replace(finding, confidence=DOUBTFUL_CONFIDENCE)
    return finding


def has_rival_particle(answer: Answer, finding: Finding) -> bool:
    """True when another particle reads better than the correction: 번째가 for 번째과."""
    if finding.rule_id not in PARTICLE_RULE_IDS:
        return False
    start_index, end_index = finding.span.start_index, finding.span.end_index
    original = get_original(answer, finding)
    noun, particle = original[:-1], original[-1]
    if particle not in RIVAL_PARTICLES:
        return False
    rivals = [attach_particle(noun, form) for form in RIVAL_PARTICLES[particle]]
    score_gain, *rival_gains = (
        answer.analyse_replacement(start_index, end_index, text).score_gain
        for text in (finding.corrected, *rivals)
    )
    return any(gain > score_gain + RIVAL_PARTICLE_MARGIN for gain in rival_gains)


def is_pronoun_in_noun(answer: Answer, finding: Finding) -> bool:
    """True when a pronoun and the next morpheme, with no space between, spell a noun: 내역."""
    start_index, end_index = finding.span.start_index, finding.span.end_index
    if finding.rule_id != "casual_pronoun" or answer.canonical.has_space_before(end_index):
        return False
    return is_known_noun(
        answer, answer.text[start_index : answer.get_morpheme(end_index).end_index]
    )


def is_noun_with_particle(answer: Answer, finding: Finding) -> bool:
    """True when a respelling replaces a known noun and its fitting particle: 짝이, 잼이."""
    if finding.rule_id != "word_spelling":
        return False
    original = get_original(answer, finding)
    return any(
        select_particle(original[:index], CONSONANT_FORMS[syllable]) == syllable
        and is_known_noun(answer, original[:index])
        for index, syllable in enumerate(original)
        if index and syllable in CONSONANT_FORMS and syllable not in finding.corrected
    )


def is_correct_form_of_other_verb(answer: Answer, finding: Finding) -> bool:
    """True when a contraction replaces a form of an irregular verb: 나아요, from 낫다."""
    original = get_original(answer, finding)
    return finding.rule_id == "vowel_contraction" and original in load_word_forms()


def get_original(answer: Answer, finding: Finding) -> str:
    return answer.text[finding.span.start_index : finding.span.end_index]


def is_known_noun(answer: Answer, text: str) -> bool:
    """True when the analyser reads `text`, as an object, as one noun of its dictionary."""
    first = answer.analyse_text(attach_particle(text, "을"), 0)[0][0]
    return (first.form, first.tag, first.is_unknown) == (text, "NNG", False)
