"""Errors in 이다 and 아니다 other than the form after a vowel or consonant."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, select_particle
from malmun.ai.rules.korean.morphology import Morpheme
from malmun.ai.rules.korean.particle_form import COPULA_AFTER_CONSONANT, COPULA_AFTER_VOWEL, is_name
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

COPULA_SPELLING = Rule("copula_spelling", "copula")
NEGATIVE_COPULA = Rule("negative_copula", "copula")

POLITE_COPULA_PATTERN = re.compile(r"(?<=[가-힣])(?:이에요|이예요|에요|예요)")
NEGATED_NOUN_PATTERN = re.compile(r"안([가-힣]{2,4}?)(?:이에요|예요)")


def find_copula_errors(answer: Answer) -> Iterator[Finding]:
    for match in POLITE_COPULA_PATTERN.finditer(answer.text):
        if finding := check_polite_copula(answer, match):
            yield finding
    for match in NEGATED_NOUN_PATTERN.finditer(answer.text):
        noun = match[1]
        is_word = answer.get_morpheme(match.start()).end_index == match.start() + 1
        follows_subject = answer.text[: match.start()].endswith(("는", "은", "가", "이", "건"))
        if is_word and follows_subject and noun in get_words("people", "things", "roles"):
            corrected = f"{attach_particle(noun, '이')} 아니에요"
            yield NEGATIVE_COPULA.build_finding(*match.span(), corrected, noun=noun)


def check_polite_copula(answer: Answer, match: re.Match[str]) -> Finding | None:
    start_index = answer.words[answer.get_word_index(match.start() - 1)].start_index
    noun, copula = answer.text[start_index : match.start()], match.group()
    expected = "에요" if noun.endswith("아니") else select_particle(noun, "이에요")
    if copula == expected:
        return None
    rule = select_rule(answer.get_morpheme(match.start() - 1), match, noun, expected)
    if rule is None:
        return None
    return rule.build_finding(
        start_index,
        match.end(),
        noun + expected,
        noun=noun,
        original=noun + copula,
        particle=copula,
        expected=expected,
    )


def select_rule(morpheme: Morpheme, match: re.Match[str], noun: str, expected: str) -> Rule | None:
    """Return the rule that the copula breaks, or None if the match has a correct reading."""
    copula = match.group()
    if expected == "에요":
        return COPULA_SPELLING
    # A morpheme that runs into the match is a noun that ends in 이: 고양이예요.
    if not morpheme.is_noun or morpheme.end_index != match.start():
        return None
    if copula.startswith("이") and noun + "이" in get_words("particle_lookalikes"):
        return None
    # A name can end in 이 or take it as a suffix: 클로이예요, 민준이예요.
    if copula == "이예요" and (is_name(morpheme) or morpheme.is_unknown):
        return None
    # 에요 is also the particle 에 with 요, a short answer: 학교에요.
    if copula == "에요" and noun not in get_words("people", "things", "copula_nouns"):
        return None
    if (copula, expected) in (("이예요", "이에요"), ("에요", "예요")):
        return COPULA_SPELLING
    if morpheme.is_unknown and expected == "예요":
        return None
    return COPULA_AFTER_VOWEL if expected == "예요" else COPULA_AFTER_CONSONANT
