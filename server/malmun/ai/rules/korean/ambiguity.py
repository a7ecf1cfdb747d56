"""Leaves a finding unconfirmed when the learner's words have a second plausible reading."""

import re
from dataclasses import replace
from itertools import takewhile

from malmun.ai.feedback import Finding
from malmun.ai.rules.confidence import DOUBTFUL_CONFIDENCE
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import CONSONANT_FORMS, attach_particle, select_particle
from malmun.ai.rules.korean.particle_rivals import is_unsupported_particle
from malmun.language.korean import get_final_consonant

PAST_TIME_PATTERN = re.compile("(어제|어젯밤|그저께|작년|지난|(학교|학생)때)(?!부터|보다)")


def limit_confidence(answer: Answer, finding: Finding) -> Finding:
    checks = (
        is_unsupported_particle,
        is_pronoun_in_noun,
        is_noun_with_particle,
        is_correct_form_of_other_verb,
        lacks_past_tense,
    )
    if any(check(answer, finding) for check in checks):
        return replace(finding, confidence=DOUBTFUL_CONFIDENCE)
    return finding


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
    """True when a contraction replaces a form of 낫다, which is never contracted: 나아요."""
    original = get_original(answer, finding)
    return finding.rule_id == "vowel_contraction" and original.startswith(("나아", "나았"))


def lacks_past_tense(answer: Answer, finding: Finding) -> bool:
    """True when a present form is corrected in a sentence about the past: 어제 만나습니다."""
    if finding.error_class != "conjugation" or not finding.corrected.endswith(("요", "니다")):
        return False
    if any(get_final_consonant(syllable) == "ㅆ" for syllable in finding.corrected):
        return False
    preceding = list(answer.iterate_preceding(answer.get_word_index(finding.span.start_index)))
    clause_words = reversed(list(takewhile(lambda word: not word.is_predicate, preceding)))
    return PAST_TIME_PATTERN.search("".join(word.text for word in clause_words)) is not None


def get_original(answer: Answer, finding: Finding) -> str:
    return answer.text[finding.span.start_index : finding.span.end_index]


def is_known_noun(answer: Answer, text: str) -> bool:
    """True when the analyser reads `text`, as an object, as one noun of its dictionary."""
    first = answer.analyse_text(attach_particle(text, "을"), 0)[0][0]
    return (first.form, first.tag, first.is_unknown) == (text, "NNG", False)
