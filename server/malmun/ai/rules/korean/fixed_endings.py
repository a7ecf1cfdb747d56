"""Patterns that allow only one ending: -기 전에, -기 때문에, and -어서 without a past tense."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule

FIXED_ENDING = Rule("fixed_ending", "conjugation")
ABILITY_NOUN = Rule("ability_noun", "conjugation")
TENSE_BEFORE_ENDING = Rule("tense_before_ending", "tense")

# The word after the verb, the wrong endings before it, and the expected ending with its tag.
PATTERNS = (
    (re.compile("전에(?!는?없)"), ("는", "ㄴ", "은", "ㄹ", "을", "기"), ("기", "ETN")),
    (re.compile("후에"), ("는", "던", "기", "ㄹ", "을", "ㄴ", "은"), ("은", "ETM")),
    (re.compile("위(?:해|하여)"), ("게", "는", "ㄹ", "을", "기"), ("기", "ETN")),
    (re.compile("적(?:이|은|도)?(?:있|없)"), ("는", "ㄹ", "을"), ("은", "ETM")),
)
ABILITY_NOUNS = {("줄", "있"): "수", ("줄", "없"): "수", ("수", "알"): "줄", ("수", "모르"): "줄"}
WRONG_REASON_ENDINGS = ("는", "ㄴ", "은", "어", "어서", "어요", "다")


def find_fixed_ending_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.stem or not word.endings or word.particle:
            continue
        if [item.form for item in word.endings] == ["었", "어서"]:
            corrected = replace_endings(word, [("어서", "EC")])
            yield TENSE_BEFORE_ENDING.build_finding(
                word.start_index, word.end_index, corrected, original=word.text
            )
        elif finding := (
            check_reason(answer, index)
            or check_ability(answer, index)
            or check_pattern(answer, index)
        ):
            yield finding


def check_reason(answer: Answer, index: int) -> Finding | None:
    """때문에 follows -기, which keeps its tense: 바빴기 때문에."""
    word, following = answer.words[index], answer.get_word(index + 1)
    if following.text != "때문에" or word.last_ending not in WRONG_REASON_ENDINGS:
        return None
    is_past_modifier = word.last_ending in ("ㄴ", "은") and not word.is_adjective
    tense = [("었", "EP")] if is_past_modifier else word.tense_endings
    return build_finding(word, following, replace_endings(word, [*tense, ("기", "ETN")]))


def check_ability(answer: Answer, index: int) -> Finding | None:
    """An ability is -ㄹ 수 있다 or -ㄹ 줄 알다, not a mix of the two."""
    word, noun, predicate = map(answer.get_word, (index, index + 1, index + 2))
    expected = ABILITY_NOUNS.get((noun.text, predicate.stem))
    is_ability = word.is_action and word.last_ending in ("ㄹ", "을") and predicate.is_final
    if expected is None or not is_ability:
        return None
    return ABILITY_NOUN.build_finding(
        noun.start_index, noun.end_index, expected, lemma=predicate.lemma
    )


def build_finding(word: Word, following: Word, corrected: str) -> Finding:
    return FIXED_ENDING.build_finding(
        word.start_index, word.end_index, corrected, original=word.text, following=following.text
    )


def check_pattern(answer: Answer, index: int) -> Finding | None:
    word, following = answer.words[index], answer.get_word(index + 1)
    if following.morphemes[0].form not in ("전", "후", "위하", "적"):
        return None
    # The analyser explains a misspelt noun as a contracted quotation: 한 단 후에, meant as 달.
    if word.is_adjective or word.has_ending("시", "으시", "ㄴ다고"):
        return None
    for pattern, wrong_endings, expected in PATTERNS:
        if word.last_ending not in wrong_endings or not pattern.match(answer.text, word.end_index):
            continue
        corrected = replace_endings(word, [expected])
        if corrected != word.text:
            return build_finding(word, following, corrected)
    return None
