"""Errors in 이다 and 아니다 other than the form after a vowel or consonant."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import attach_particle, select_particle
from malmun.ai.rules.korean.morphology import Morpheme, contains_text
from malmun.ai.rules.korean.particle_form import COPULA_AFTER_CONSONANT, COPULA_AFTER_VOWEL, is_name
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

COPULA_SPELLING = Rule("copula_spelling", "copula")
PAST_COPULA_SPELLING = Rule("past_copula_spelling", "copula")
COPULA_OR_EXISTENCE = Rule("copula_or_existence", "copula")
NEGATIVE_COPULA = Rule("negative_copula", "copula")

AGE_FORMS = {"있어요": "살이에요", "있습니다": "살입니다"}
POLITE_COPULA_PATTERN = re.compile(r"(?<=[가-힣])(?:이에요|이예요|에요|예요)")
NEGATED_NOUN_PATTERN = re.compile(r"안([가-힣]{2,4}?)(?:이에요|예요)")


def find_copula_errors(answer: Answer) -> Iterator[Finding]:
    for match in POLITE_COPULA_PATTERN.finditer(answer.text):
        if finding := check_polite_copula(answer, match):
            yield finding
    for match in re.finditer("(?<=[가-힣])이였", answer.text):
        if finding := check_past_copula(answer, match.start()):
            yield finding
    for index, word in enumerate(answer.words):
        if word.noun and (finding := check_existence(answer, index)):
            yield finding
    for match in NEGATED_NOUN_PATTERN.finditer(answer.text):
        noun = match[1]
        is_word = answer.get_morpheme(match.start()).end_index == match.start() + 1
        follows_subject = answer.text[: match.start()].endswith(("는", "은", "가", "이", "건"))
        if is_word and follows_subject and noun in get_words("people", "things", "roles"):
            corrected = f"{attach_particle(noun, '이')} 아니에요"
            yield NEGATIVE_COPULA.build_finding(*match.span(), corrected, noun=noun)


def check_existence(answer: Answer, index: int) -> Finding | None:
    """Find 이다 and 있다 in place of each other: 집에 이에요, 스무 살 있어요."""
    word, following = answer.words[index], answer.get_word(index + 1)
    if word.text == word.noun + "에이에요" and word.is_listed("places", "positions"):
        start_index = word.end_index - len("이에요")
        return COPULA_OR_EXISTENCE.build_finding(start_index, word.end_index, "있어요")
    if word.text != "살" or following.text not in AGE_FORMS:
        return None
    # 저는 아들 세 살 있어요 says that the speaker has a son.
    others = [item for item in answer.iterate_preceding(index) if item.tag not in ("NR", "MM")]
    if not contains_text(others[:1], "저는"):
        return None
    span = word.start_index, following.end_index
    return COPULA_OR_EXISTENCE.build_finding(*span, AGE_FORMS[following.text])


def check_past_copula(answer: Answer, index: int) -> Finding | None:
    """Check the 이였 at `index`, which is correct only where 이 ends the noun: 어린이였어요."""
    word = answer.words[answer.get_word_index(index - 1)]
    noun = answer.text[word.start_index : index]
    if not word.has_tag("VCP") or noun != word.noun or is_name(word.morphemes[0]):
        return None
    if word.morphemes[0].is_unknown or noun + "이" in get_words("particle_lookalikes"):
        return None
    corrected = attach_particle(noun, "이었")
    return PAST_COPULA_SPELLING.build_finding(
        word.start_index, index + len("이였"), corrected, original=noun + "이였"
    )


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
