"""The wrong number system or counter: 삼 시, 다섯 층, 둘 개, 친구 두 개."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from pydantic import BaseModel

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_noun
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.language.korean_numbers import (
    MAX_NATIVE_NUMBER,
    spell_native_number,
    spell_sino_number,
)

NATIVE_NUMBER = Rule("native_number", "counter")
SINO_NUMBER = Rule("sino_number", "counter")
SHORT_NUMBER = Rule("short_number", "counter")
COUNTER_CHOICE = Rule("counter_choice", "counter")

LONG_FORMS = {"한": "하나", "두": "둘", "세": "셋", "네": "넷", "스무": "스물"}
# Above these, speakers use Sino-Korean numbers too: 이십 명, 십삼 시.
MAX_NATIVE_ONLY = {"시": 12, "살": MAX_NATIVE_NUMBER}
DEFAULT_MAX_NATIVE_ONLY = 19
# With a Sino-Korean number these mean a chapter, a decade or a minute: 삼 장, 이십 대, 오 분.
ORDINAL_COUNTERS = ("장", "권", "대", "판", "분")
PRICE_COUNTERS = ("백원", "천원", "만원")
IRREGULAR_MONTHS = {6: "유", 10: "시"}
MIN_SCORE_GAIN = 2.0
MIN_SCORE_GAIN_OVER_WORD = 7.0


class CountedNouns(BaseModel):
    nouns: str
    wrong: str


@dataclass(frozen=True)
class Count:
    answer: Answer
    match: re.Match[str]
    number: int

    @property
    def numeral(self) -> str:
        return self.match["numeral"]

    @property
    def counter(self) -> str:
        return self.match["counter"]

    @property
    def text_before(self) -> str:
        return self.answer.text[max(self.match.start() - 6, 0) : self.match.start()]


@cache
def load_counted_nouns() -> dict[str, CountedNouns]:
    return read_rule_data("ko", "counted_nouns", dict[str, CountedNouns])


@cache
def build_numerals() -> dict[str, int]:
    numerals = {}
    for number in range(1, MAX_NATIVE_NUMBER + 1):
        native = spell_native_number(number)
        long_form = re.sub("(한|두|세|네|스무)$", lambda match: LONG_FORMS[match[1]], native)
        numerals |= {native: number, long_form: number, spell_sino_number(number): number}
    return numerals


@cache
def compile_count_pattern() -> re.Pattern[str]:
    numerals = "|".join(sorted(build_numerals(), key=len, reverse=True))
    counters = sorted(get_words("native_counters", "sino_counters"), key=len, reverse=True)
    return re.compile(f"(?=(?P<numeral>{numerals})(?P<counter>{'|'.join(counters)}))")


def find_counter_errors(answer: Answer) -> Iterator[Finding]:
    numeral_end_index = 0
    for match in compile_count_pattern().finditer(answer.text):
        if match.start() < numeral_end_index:
            continue
        numeral_end_index = match.end("numeral")
        count = Count(answer, match, build_numerals()[match["numeral"]])
        if finding := check_counter_choice(count) or check_numeral(count):
            yield finding


def check_counter_choice(count: Count) -> Finding | None:
    answer, start_index = count.answer, count.match.start()
    word = answer.words[answer.get_word_index(start_index - 1)]
    if (
        word.tag != "NNG"
        or word.end_index != start_index
        or count.numeral != spell_native_number(count.number)
    ):
        return None
    if answer.get_morpheme(count.match.start("counter")).form != count.counter:
        return None
    for counter, entry in load_counted_nouns().items():
        if word.noun not in entry.nouns.split() or count.counter not in entry.wrong.split():
            continue
        # With a particle the noun may be the owner or the eater: 친구가 두 개 먹었어요.
        predicate = answer.get_word(answer.find_predicate_index(answer.get_word_index(start_index)))
        if word.particle and (
            word.particle not in "이가을를"
            or (word.particle in "이가" and predicate.stem != "있" and not predicate.has_tag("VCP"))
        ):
            return None
        target = answer.words[answer.get_word_index(count.match.start("counter"))]
        return COUNTER_CHOICE.build_finding(
            target.start_index,
            target.end_index,
            replace_noun(target, counter),
            noun=word.noun,
            counter=count.counter,
            expected=counter,
        )
    return None


def select_numeral(count: Count) -> tuple[Rule, str] | None:
    """Return the rule that the numeral breaks and the numeral that its counter takes."""
    native, sino = spell_native_number(count.number), spell_sino_number(count.number)
    counter = count.counter
    if counter in get_words("sino_counters") and (counter != "분" or is_minute(count)):
        month = IRREGULAR_MONTHS.get(count.number, sino)
        return None if count.numeral == sino else (SINO_NUMBER, month if counter == "월" else sino)
    if count.numeral == native:
        return None
    if count.numeral != sino:
        return SHORT_NUMBER, native
    is_topic = count.answer.text.startswith(
        ("은", "부터", "까지", "에"), count.match.end("counter")
    )
    if counter in ORDINAL_COUNTERS and (is_topic or not follows_counted_noun(count)):
        return None
    if count.number > MAX_NATIVE_ONLY.get(counter, DEFAULT_MAX_NATIVE_ONLY):
        return None
    return NATIVE_NUMBER, "첫" if counter == "번째" and count.number == 1 else native


def is_minute(count: Count) -> bool:
    """분 also counts people, with native numbers: 두 분."""
    following = count.answer.text[count.match.end("counter") :][:6]
    is_duration = re.match(r"(쯤|정도|만|이)?(걸|동안|후|전에|뒤에|기다)", following) is not None
    is_clock_time = re.search(r"[한두세네섯곱덟홉열]시간?$", count.text_before) is not None
    return (
        is_clock_time and (count.number >= 10 or following.startswith(("에", "이에요", "입니다")))
    ) or (is_duration and (count.number >= 5 or "기다" not in following))


def follows_counted_noun(count: Count) -> bool:
    """True after a thing that this counter counts, or any listed thing for a cup or a piece."""
    nouns = get_words("things", "people", "animals")
    if count.counter in ORDINAL_COUNTERS:
        entry = load_counted_nouns().get(count.counter)
        nouns = frozenset(entry.nouns.split() if entry else ())
    return re.sub("[이가을를]$", "", count.text_before).endswith(tuple(nouns)) or (
        count.text_before.endswith(tuple(nouns))
    )


def check_numeral(count: Count) -> Finding | None:
    answer, match = count.answer, count.match
    selected = select_numeral(count)
    if selected is None or answer.canonical.is_from_digits(match.start()):
        return None
    # Part of a larger number, or an ordinal: 백이 명, 제삼 장.
    if count.text_before.endswith(tuple("백천만십제점")) and not count.text_before.endswith("어제"):
        return None
    # 한 만 원 means "about 10,000 won", and 네 is also "yes".
    if count.counter in PRICE_COUNTERS and count.numeral in ("한", "네", "하나"):
        return None
    rule, numeral = selected
    if not is_count(count, numeral):
        return None
    if count.counter in PRICE_COUNTERS:
        corrected = f"{numeral}{count.counter[0]} 원"
    else:
        corrected = numeral + ("" if count.counter == "월" else " ") + count.counter
    return rule.build_finding(
        match.start(),
        match.end("counter"),
        corrected,
        counter="원" if count.counter in PRICE_COUNTERS else count.counter,
    )


def is_count(count: Count, numeral: str) -> bool:
    """True if the match is a number with its counter, not syllables of other words."""
    answer, match = count.answer, count.match
    is_supported = follows_counted_noun(count) or has_count_context(count)
    if count.numeral + count.counter in get_words("counter_lookalikes") and not is_supported:
        return False
    first = answer.get_morpheme(match.start())
    if count.numeral == "이" and not has_count_context(count):
        return False
    comparison = answer.compare_replacement(*match.span("numeral"), numeral)
    counter_index = match.start() + len(numeral)
    if not any(
        item.is_noun and item.end_index == counter_index + len(count.counter)
        for item in comparison.corrected_morphemes
    ):
        return False
    counter = answer.get_morpheme(match.start("counter"))
    is_numeral = first.tag in ("NR", "MM") and first.start_index == match.start()
    if (
        is_numeral
        and counter.is_noun
        and counter.form
        in (count.counter, count.counter[0] + "" if count.counter in PRICE_COUNTERS else "")
    ):
        return True
    if is_supported and has_count_context(count) and first.start_index == match.start():
        return comparison.score_gain > MIN_SCORE_GAIN
    return comparison.score_gain > MIN_SCORE_GAIN_OVER_WORD and first.start_index == match.start()


def has_count_context(count: Count) -> bool:
    """True where the words around the match expect a count: 커피 이 잔 주세요, 오후 이 시에."""
    following = count.answer.text[count.match.end("counter") :][:4]
    if count.counter == "시":
        return re.match(r"에|반|부터|까지|쯤|예요|입니다|[이삼사오]?십|오분", following) is not None
    if count.counter == "시간":
        return following.startswith(("걸", "동안", "쯤", "정도")) and (
            count.numeral != "이" or not following.startswith("동안")
        )
    if count.counter == "살":
        return following.startswith(("이에요", "입니다", "이야", "때"))
    if count.counter in ("월", "일", "층"):
        return following.startswith("에") and count.numeral + count.counter not in ("세일", "세월")
    if count.counter in ("사람", "달", "가지", "줄", "대", "판", "상자"):
        return False
    is_request = following.startswith(
        (
            "주세",
            "주시",
            "만주",
            "있",
            "이있",
            "가있",
            "하고",
            "이에요",
            "예요",
            "입니다",
            "샀",
            "마셨",
            "먹었",
            "을샀",
            "를샀",
        )
    )
    is_particle = (
        count.numeral == "이"
        and count.answer.get_morpheme(count.match.start()).tag == "JKS"
        and count.counter in ("병", "개", "장", "벌")
    )
    return (
        is_request
        and not is_particle
        and (
            count.numeral != "이" or follows_counted_noun(count) or count.counter in ("명", "마리")
        )
    )
