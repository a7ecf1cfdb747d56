"""Errors in 이다 and 아니다 other than the form after a vowel or consonant."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, select_particle
from malmun.ai.rules.korean.particle_form import COPULA_AFTER_CONSONANT, COPULA_AFTER_VOWEL
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

COPULA_SPELLING = Rule("copula_spelling", "copula")
NEGATIVE_COPULA = Rule("negative_copula", "copula")

POLITE_COPULA_PATTERN = re.compile(r"(?<=[가-힣])(?:이에요|이예요|이어요|에요|예요)")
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
    values = {"noun": noun, "original": noun + copula, "particle": copula}
    if noun.endswith("아니"):
        if copula in ("에요", "이어요"):
            return None
        return COPULA_SPELLING.build_finding(start_index, match.end(), noun + "에요", **values)
    morpheme = answer.get_morpheme(match.start() - 1)
    expected = select_particle(noun, "이에요")
    # A morpheme that runs into the match is a noun that ends in 이: 고양이예요.
    if not morpheme.is_noun or morpheme.end_index != match.start():
        return None
    if copula in (expected, "이어요") or noun + "이" in get_words("particle_lookalikes"):
        return None
    if copula == "이예요" and expected == "이에요":
        # A name takes the suffix 이 before 예요: 민준이예요.
        rule = (
            None if morpheme.tag == "NNP" and noun not in get_words("places") else COPULA_SPELLING
        )
    elif copula == "에요":
        # 에요 is also the particle 에 with 요, a short answer: 학교에요.
        is_short_answer = noun not in get_words("people", "things", "copula_nouns")
        spelling_rule = COPULA_SPELLING if expected == "예요" else COPULA_AFTER_CONSONANT
        rule = None if is_short_answer else spelling_rule
    elif morpheme.is_unknown:
        rule = None
    else:
        rule = COPULA_AFTER_VOWEL if expected == "예요" else COPULA_AFTER_CONSONANT
    if rule is None:
        return None
    return rule.build_finding(
        start_index, match.end(), noun + expected, expected=expected, **values
    )
