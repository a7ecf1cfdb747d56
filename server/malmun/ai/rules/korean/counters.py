"""The wrong number system or counter: 삼 시, 다섯 층, 둘 개, 친구 두 개."""

import re
from collections.abc import Iterator
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.counts import Count, has_count_context, is_count, iterate_counts
from malmun.ai.rules.korean.inflection import replace_noun
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.language.korean_numbers import spell_native_number, spell_sino_number

NATIVE_NUMBER = Rule("native_number", "counter")
SINO_NUMBER = Rule("sino_number", "counter")
MONTH_NAME = Rule("month_name", "counter")
TEN_THOUSANDS = Rule("ten_thousands", "counter")
SHORT_NUMBER = Rule("short_number", "counter")
COUNTER_CHOICE = Rule("counter_choice", "counter")

# Above these, speakers use Sino-Korean numbers too: 이십 명, 십삼 시, 칠십 살.
MAX_NATIVE_ONLY = {"시": 12, "살": 49}
DEFAULT_MAX_NATIVE_ONLY = 19
# With a Sino-Korean number these mean a chapter, a decade or a minute: 삼 장, 이십 대, 오 분.
ORDINAL_COUNTERS = ("장", "권", "대", "판", "분")
PRICE_COUNTERS = ("백원", "천원", "만원")
IRREGULAR_MONTHS = {6: "유", 10: "시"}
# The match is the end of a larger number or an ordinal: 백이 명, 제삼 장.
NUMBER_PREFIX_PATTERN = re.compile(r"([백천만십점]|(?<![어이언숙문])제)$")
FREQUENCY_PATTERN = re.compile(r"(하루|주일?|달|년)에$")
CLOCK_HOUR_PATTERN = re.compile(r"[한두세네섯곱덟홉열일이삼사오육칠팔구십]시간?$")
DURATION_PATTERN = re.compile(r"(쯤|정도|만|이)?(걸|동안|후|전에|뒤에)")
# A smaller count with 분 is more probably people: 두 분 기다리세요.
MIN_UNAMBIGUOUS_MINUTES = 10


class CountedNouns(BaseModel):
    nouns: str
    wrong: str


@cache
def load_counted_nouns() -> dict[str, CountedNouns]:
    return read_rule_data("ko", "counted_nouns", dict[str, CountedNouns])


def find_counter_errors(answer: Answer) -> Iterator[Finding]:
    for count in iterate_counts(answer):
        if finding := check_counter_choice(count) or check_numeral(count):
            yield finding


def check_counter_choice(count: Count) -> Finding | None:
    answer = count.answer
    index = answer.get_word_index(count.counter_index)
    word, noun = answer.words[index], answer.words[answer.get_word_index(count.start_index - 1)]
    if word.noun != count.counter or count.numeral != spell_native_number(count.number):
        return None
    # A subject may be the eater and not what is counted: 친구가 두 개 먹었어요.
    is_possession = word.has_tag("VCP") or answer.get_next_predicate(index).stem == "있"
    is_counted = not noun.particle or noun.is_object or (noun.particle in "이가" and is_possession)
    if noun.tag != "NNG" or not is_counted:
        return None
    for counter, entry in load_counted_nouns().items():
        if noun.noun in entry.nouns.split() and count.counter in entry.wrong.split():
            return COUNTER_CHOICE.build_finding(
                word.start_index,
                word.end_index,
                replace_noun(word, counter),
                noun=noun.noun,
                counter=count.counter,
                expected=counter,
            )
    return None


def check_numeral(count: Count) -> Finding | None:
    # Digits are read correctly by definition.
    if any(map(count.answer.canonical.is_from_digits, (count.start_index, count.counter_index))):
        return None
    if NUMBER_PREFIX_PATTERN.search(count.text_before):
        return None
    selected = select_numeral(count)
    if selected is None:
        return check_thousands(count)
    rule, numeral = selected
    if not is_count(count, numeral):
        return None
    if count.counter in PRICE_COUNTERS:
        corrected, counter = f"{numeral}{count.counter[0]} 원", "원"
    else:
        separator = "" if count.counter == "월" else " "
        corrected, counter = numeral + separator + count.counter, count.counter
    return rule.build_finding(count.start_index, count.end_index, corrected, counter=counter)


def check_thousands(count: Count) -> Finding | None:
    """Find a price that is grouped by thousands, as in English: 이십 천 원."""
    if count.counter != "천원" or count.number < 10:
        return None
    if count.answer.get_morpheme(count.start_index).tag != "NR":
        return None
    corrected = f"{spell_sino_number(count.number * 1000)} 원"
    return TEN_THOUSANDS.build_finding(count.start_index, count.end_index, corrected)


def select_numeral(count: Count) -> tuple[Rule, str] | None:
    """Return the rule that the numeral breaks and the numeral that its counter takes."""
    native, sino = spell_native_number(count.number), spell_sino_number(count.number)
    counter = count.counter
    if takes_sino_number(count):
        expected = IRREGULAR_MONTHS.get(count.number, sino) if counter == "월" else sino
        if count.numeral == expected:
            return None
        return (MONTH_NAME if count.numeral == sino else SINO_NUMBER), expected
    if count.numeral == native or counter in PRICE_COUNTERS:
        return None
    if count.numeral != sino:
        return SHORT_NUMBER, native
    if is_ordinal(count) or count.number > MAX_NATIVE_ONLY.get(counter, DEFAULT_MAX_NATIVE_ONLY):
        return None
    return NATIVE_NUMBER, "첫" if counter == "번째" and count.number == 1 else native


def takes_sino_number(count: Count) -> bool:
    if count.counter in PRICE_COUNTERS:
        # 한 만 원 means "about 10,000 won", 하나 만 원 is a unit price, and 네 is also "yes".
        is_valid_multiple = count.number < 10 or count.counter == "만원"
        return is_valid_multiple and count.numeral not in ("한", "네", "하나", "둘", "셋", "넷")
    if count.counter != "분":
        return count.counter in get_words("sino_counters")
    is_large = count.number >= MIN_UNAMBIGUOUS_MINUTES
    if CLOCK_HOUR_PATTERN.search(count.text_before):
        return is_large or count.text_after.startswith(("에", "이에요", "입니다"))
    is_wait = is_large and count.text_after.startswith(("기다", "만기다"))
    return is_wait or DURATION_PATTERN.match(count.text_after) is not None


def is_ordinal(count: Count) -> bool:
    """True where a Sino-Korean number is a label: 삼 번 출구, 책 오 권은."""
    if count.counter == "번":
        return not (FREQUENCY_PATTERN.search(count.text_before) or has_count_context(count))
    if count.counter not in ORDINAL_COUNTERS:
        return False
    entry = load_counted_nouns().get(count.counter)
    is_counted = entry is not None and count.follows_noun(frozenset(entry.nouns.split()))
    return not is_counted or count.text_after.startswith(("은", "부터", "까지", "에"))
