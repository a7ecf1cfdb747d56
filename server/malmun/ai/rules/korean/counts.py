"""Finds numerals with a counter, and tells them from other words: 이 개 is also "this dog"."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.word_lists import get_words
from malmun.language.korean_numbers import MAX_NATIVE_NUMBER, spell_native_number, spell_sino_number

LONG_FORMS = {"한": "하나", "두": "둘", "세": "셋", "네": "넷", "스무": "스물"}
CONTEXT_LENGTH = 6
MIN_SCORE_GAIN_IN_CONTEXT = 2.0
MIN_SCORE_GAIN = 7.0


@dataclass(frozen=True)
class Count:
    answer: Answer
    start_index: int
    numeral: str
    counter: str

    @property
    def number(self) -> int:
        return build_numerals()[self.numeral]

    @property
    def counter_index(self) -> int:
        return self.start_index + len(self.numeral)

    @property
    def end_index(self) -> int:
        return self.counter_index + len(self.counter)

    @property
    def text_before(self) -> str:
        return self.answer.text[max(self.start_index - CONTEXT_LENGTH, 0) : self.start_index]

    @property
    def text_after(self) -> str:
        return self.answer.text[self.end_index : self.end_index + CONTEXT_LENGTH]

    def follows_noun(self, nouns: frozenset[str]) -> bool:
        without_particle = re.sub("[이가을를]$", "", self.text_before)
        return any(text.endswith(tuple(nouns)) for text in (self.text_before, without_particle))


@cache
def build_numerals() -> dict[str, int]:
    """Map the native, unshortened native and Sino-Korean numerals from 1 to 99 to their value."""
    numerals: dict[str, int] = {}
    for number in range(1, MAX_NATIVE_NUMBER + 1):
        native = spell_native_number(number)
        long_form = re.sub("(한|두|세|네|스무)$", lambda match: LONG_FORMS[match[1]], native)
        numerals |= {native: number, long_form: number, spell_sino_number(number): number}
    return numerals


@cache
def compile_count_pattern() -> re.Pattern[str]:
    numerals = sorted(build_numerals(), key=len, reverse=True)
    counters = sorted(get_words("native_counters", "sino_counters"), key=len, reverse=True)
    return re.compile(f"(?=({'|'.join(numerals)})({'|'.join(counters)}))")


@cache
def load_count_contexts() -> dict[str, re.Pattern[str]]:
    patterns = read_rule_data("ko", "count_contexts", dict[str, re.Pattern[str]])
    return {
        counter: pattern for counters, pattern in patterns.items() for counter in counters.split()
    }


def iterate_counts(answer: Answer) -> Iterator[Count]:
    next_index = 0
    for match in compile_count_pattern().finditer(answer.text):
        if match.start() >= next_index:
            next_index = match.end(1)
            yield Count(answer, match.start(), match[1], match[2])


def has_count_context(count: Count) -> bool:
    """True where the words around the match expect a count: 커피 이 잔 주세요, 오후 이 시에."""
    pattern = load_count_contexts().get(count.counter)
    if not pattern or not pattern.match(count.text_after):
        return False
    if count.numeral != "이" or count.counter in ("시", "명", "마리", "살"):
        return True
    if count.counter == "시간":
        return not count.text_after.startswith("동안")
    # 이 is a particle in 빵이 병하고 있어요, but not before 주세요.
    is_particle = count.answer.get_morpheme(count.start_index).tag == "JKS"
    is_order = count.text_after.startswith("주")
    return count.follows_noun(get_words("things", "animals", "vehicles")) and (
        is_order or not is_particle
    )


def is_count(count: Count, numeral: str) -> bool:
    """True if the match is a number with its counter, given `numeral` as its correction."""
    answer, has_context = count.answer, has_count_context(count)
    is_lookalike = count.numeral + count.counter in get_words("counter_lookalikes")
    has_noun = count.follows_noun(get_words("things", "people")) and count.counter != "일"
    if is_lookalike and not has_context and (count.numeral == "이" or not has_noun):
        return False
    first = answer.get_morpheme(count.start_index)
    if first.start_index != count.start_index and not first.is_unknown:
        return False
    comparison = answer.compare_replacement(count.start_index, count.counter_index, numeral)
    end_index = count.end_index + len(numeral) - len(count.numeral)
    if not any(
        item.is_noun and item.end_index == end_index for item in comparison.corrected_morphemes
    ):
        return False
    counter = answer.get_morpheme(count.end_index - 1)
    if first.tag in ("NR", "MM") and counter.is_noun and count.counter.endswith(counter.form):
        return True
    return comparison.score_gain > (MIN_SCORE_GAIN_IN_CONTEXT if has_context else MIN_SCORE_GAIN)
