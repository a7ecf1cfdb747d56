"""Patterns that allow only one ending: -기 전에, -(으)ㄴ 후에, and -어서 without a past tense."""

import re
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.rule import Rule

FIXED_ENDING = Rule("fixed_ending", "conjugation")
TENSE_BEFORE_ENDING = Rule("tense_before_ending", "tense")

# The word after the verb, the wrong endings before it, and the expected ending with its tag.
PATTERNS = (
    (re.compile("전에(?!는?없)"), ("는", "ㄴ", "은", "ㄹ", "을", "기"), ("기", "ETN")),
    (re.compile("후에"), ("는", "던", "기", "ㄹ", "을", "ㄴ", "은"), ("은", "ETM")),
    (re.compile("위(?:해|하여)"), ("게", "는", "ㄹ", "을", "기"), ("기", "ETN")),
    (re.compile("적(?:이|은|도)?(?:있|없)"), ("는", "ㄹ", "을"), ("은", "ETM")),
)


def find_fixed_ending_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.stem or not word.endings or word.particle:
            continue
        if [item.form for item in word.endings] == ["었", "어서"]:
            corrected = replace_endings(word, [("어서", "EC")])
            yield TENSE_BEFORE_ENDING.build_finding(
                word.start_index, word.end_index, corrected, original=word.text
            )
        elif finding := check_pattern(answer, index):
            yield finding


def check_pattern(answer: Answer, index: int) -> Finding | None:
    word, following = answer.words[index], answer.get_word(index + 1)
    if word.is_adjective or word.has_ending("시", "으시"):
        return None
    for pattern, wrong_endings, expected in PATTERNS:
        match = pattern.match(answer.text, word.end_index)
        is_word = following.morphemes[0].form in ("전", "후", "위하", "적")
        if not match or not is_word or word.last_ending not in wrong_endings:
            continue
        corrected = replace_endings(word, [expected])
        if corrected != word.text:
            return FIXED_ENDING.build_finding(
                word.start_index,
                word.end_index,
                corrected,
                original=word.text,
                following=following.text,
            )
    return None
