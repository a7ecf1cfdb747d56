"""A tense that contradicts the sentence's time word: 어제 가요, 내일 갔어요."""

import re
from collections.abc import Iterator
from functools import cache

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.morphology import Word, contains_noun
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

PAST_TIME = Rule("past_time", "tense")
FUTURE_TIME = Rule("future_time", "tense")

STATEMENT_ENDINGS = ("어요", "어", "습니다", "ㅂ니다", "습니까", "ㅂ니까")
FUTURE_AUXILIARIES = {"어요": "거예요", "어": "거야", "습니다": "겁니다", "ㅂ니다": "겁니다"}
ADVERBIAL_PARTICLES = ("", "에", "에는", "에도", "은", "는", "도")
# A count of time before 전, "ago".
ELAPSED_TIME = (
    r"(?:[한두세네섯곱덟홉열몇](?:시간|달)|[일이삼사오육칠팔구십몇](?:년|개월|주일?|일)"
    r"|며칠|이틀|얼마|조금|방금)전"
)


@cache
def compile_time_pattern() -> re.Pattern[str]:
    def join_words(list_name: str) -> str:
        return "|".join(sorted(get_words(list_name), key=len, reverse=True))

    return re.compile(
        f"(?:(?P<past>{join_words('past_times')}|(?P<elapsed>{ELAPSED_TIME}))"
        f"|(?P<future>{join_words('future_times')}))"
        f"(?:{join_words('time_parts')})*(?![을를])"
    )


def find_tense_errors(answer: Answer) -> Iterator[Finding]:
    for match in compile_time_pattern().finditer(answer.text):
        if finding := check_time_expression(answer, match):
            yield finding


def check_time_expression(answer: Answer, match: re.Match[str]) -> Finding | None:
    if not is_adverbial(answer, match):
        return None
    time_index = answer.get_word_index(match.end() - 1)
    index = find_main_predicate_index(answer, time_index)
    if index is None:
        return None
    word, between = answer.words[index], answer.words[time_index + 1 : index]
    contrasting_times = get_words("other_times", "future_times" if match["past"] else "past_times")
    if any(item.text_before_particle in contrasting_times for item in between):
        return None
    if contains_noun(between, "cause_nouns"):
        return None
    time = answer.canonical.get_source_text(*match.span())
    if match["future"]:
        # Without a particle the time word may modify the object: 다음 달 월세를 보냈어요.
        following = answer.words[time_index + 1]
        is_modified = following.is_object and not answer.words[time_index].particle
        if is_modified and not following.is_listed(
            "things", "people", "places", "vehicles", "activity_nouns", "time_parts"
        ):
            return None
        return check_future(word, between, time)
    # Without a particle the time word may modify a thing that exists now: 어제 사진 있어요?
    has_setting = (
        answer.words[time_index].particle.startswith(("에", "은", "는"))
        or any(item.particle == "에" for item in between)
        or contains_noun(between, "event_nouns", "duration_nouns")
    )
    if word.stem in ("있", "없") and not has_setting:
        return None
    if word.is_listed("state_verbs") and not is_listening(word, between):
        return None
    return check_past(word, answer.get_word(index + 1), time)


def is_listening(word: Word, between: list[Word]) -> bool:
    """The analyser reads 수업을 들어요 as 들다, which is a state in 마음에 들어요."""
    return word.stem == "들" and any(
        item.is_object and item.is_listed("heard_nouns") for item in between
    )


def is_adverbial(answer: Answer, match: re.Match[str]) -> bool:
    """True when the time expression is whole words that say when the predicate happens."""
    first_index = answer.get_word_index(match.start())
    last_index = answer.get_word_index(match.end() - 1)
    first_word, last_word = answer.words[first_index], answer.words[last_index]
    if first_word.start_index != match.start() and first_word.tag != "NR":
        return False
    if answer.text[match.end() : last_word.end_index] not in ADVERBIAL_PARTICLES:
        return False
    # 출발 이틀 전에 is relative to an event, not to now.
    if match["elapsed"]:
        preceding = answer.iterate_preceding(first_index)
        return all(word.tag == "NR" or word.noun in ("저", "나", "우리") for word in preceding)
    if last_word.particle:
        return True
    following = answer.get_word(last_index + 1)
    is_modifier = following.is_listed("time_modified_nouns") and not following.is_object
    return not is_modifier and match.group() not in ("옛날", "예전", "작년", "내년")


def find_main_predicate_index(answer: Answer, time_index: int) -> int | None:
    """Return the sentence's last predicate, if no other predicate can take the time word."""
    for index, word in answer.iterate_following(time_index):
        if word.is_punctuation and index > time_index + 1:
            return None
        if not word.is_predicate:
            continue
        following = answer.get_word(index + 1)
        if word.is_final or following.tag == "SF":
            return index
        is_purpose = word.last_ending in ("러", "으러")
        is_auxiliary = word.last_ending == "지" and following.stem in ("않", "못하")
        is_future = word.last_ending in ("ㄹ", "을") and following.noun in ("거", "것")
        if is_future and following.has_tag("VCP"):
            return index
        is_linked = word.is_attribute or is_purpose or is_auxiliary or is_sequence(answer, index)
        if len(word.endings) > 1 or not is_linked:
            return None
    return None


def is_sequence(answer: Answer, index: int) -> bool:
    """True for the first of two actions on one occasion: 친구를 만나서 밥을 먹어요."""
    word, next_word = answer.words[index], answer.get_word(answer.find_predicate_index(index))
    is_linked = (word.last_ending == "고" and word.stem in get_words("future_verbs")) or (
        word.text in ("가서", "만나서")
    )
    return is_linked and next_word.stem in get_words("brief_actions")


def check_past(word: Word, following: Word, time: str) -> Finding | None:
    if not word.stem or word.has_tag("EP"):
        return None
    is_adjective = word.is_adjective
    if is_adjective and word.stem not in get_words("temporary_states"):
        return None
    ending, end_index = word.last_ending, word.end_index
    if ending in ("ㄹ", "을"):
        # With an adjective, -ㄹ 거예요 is a guess, and 았을 거예요 would be the correction.
        if is_adjective or following.text != "거예요":
            return None
        ending, end_index = "어요", following.end_index
    if ending not in STATEMENT_ENDINGS:
        return None
    corrected = replace_endings(word, [("었", "EP"), (ending.replace("ㅂ니", "습니"), "EF")])
    original = word.text if end_index == word.end_index else f"{word.text} {following.text}"
    return PAST_TIME.build_finding(
        word.start_index, end_index, corrected, original=original, time=time
    )


def check_future(word: Word, between: list[Word], time: str) -> Finding | None:
    """Only listed actions count, since 내일 약속이 생겼어요 and 내일 표를 샀어요 are correct."""
    ending = word.last_ending
    if [item.form for item in word.endings[:-1]] != ["었"] or ending not in FUTURE_AUXILIARIES:
        return None
    if word.stem not in get_words("future_verbs"):
        return None
    if any(item.noun in get_words("planned_nouns") for item in between):
        return None
    future = f"{replace_endings(word, [('을', 'ETM')])} {FUTURE_AUXILIARIES[ending]}"
    return FUTURE_TIME.build_finding(
        word.start_index,
        word.end_index,
        future,
        alternative=replace_endings(word, [(ending, "EF")]),
        original=word.text,
        time=time,
    )
