"""Particles that are wrong whatever the predicate: 오늘에, 주말에서, 친구를도, 비가 때문에."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.counts import build_numerals
from malmun.ai.rules.korean.inflection import attach_particle
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.ai.rules.korean.written_spacing import is_inside_written_word

TIME_WITHOUT_PARTICLE = Rule("time_without_particle", "particle_choice")
TIME_PARTICLE = Rule("time_particle", "particle_choice")
MISSING_TIME_PARTICLE = Rule("missing_time_particle", "particle_choice", is_hint=True)
DURATION_PARTICLE = Rule("duration_particle", "particle_choice")
STACKED_PARTICLES = Rule("stacked_particles", "particle_form")
FIXED_PARTICLE = Rule("fixed_particle", "particle_choice")

STACKED_FORMS = {
    "를도": "도",
    "을도": "도",
    "는도": "도",
    "은도": "도",
    "를는": "은",
    "을은": "은",
    "이가": "이",
    "에부터": "부터",
    "이나를": "이나",
}
# A word that fixes the particle before it: the wrong particles, and the expected one.
FIXED_PARTICLES = {
    word: (wrong_particles, expected)
    for words, wrong_particles, expected in (
        ("대해 대해서 대하여 대한 관해 관해서 관하여 관한", ("을", "를", ""), "에"),
        ("위해 위해서 위하여 위한", ("에", "에게", "한테"), "을"),
        ("통해 통해서 통하여", ("에",), "을"),
        ("관심이 관심은 관심도", ("을", "를"), "에"),
        ("때문에 때문이에요 때문입니다", ("이", "가", "을", "를", "에"), ""),
    )
    for word in words.split()
}
PERIOD_NOUNS = ("하루", "일주일", "주일", "달")
CLOCK_NOUNS = ("시", "반")
# The analyser reads these hours as one noun.
JOINED_CLOCK_TIMES = ("한시", "두시", "세시")


def find_particle_use_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if word.is_predicate or not word.text.endswith(word.particle):
            continue
        noun = word.text_before_particle
        if has_redundant_time_particle(answer, index):
            corrected = attach_particle(noun, "은") if word.particle == "에는" else noun
            yield build_finding(TIME_WITHOUT_PARTICLE, word, corrected)
        elif has_time_particle_on_duration(answer, index):
            yield build_finding(DURATION_PARTICLE, word, noun + " 동안")
        elif lacks_time_particle(answer, index):
            yield build_finding(MISSING_TIME_PARTICLE, word, noun + "에")
        elif has_place_particle_on_time(answer, index):
            yield build_finding(TIME_PARTICLE, word, noun + "에")
        elif word.particle in STACKED_FORMS and is_stacked(answer, word):
            corrected = attach_particle(noun, STACKED_FORMS[word.particle])
            yield build_finding(STACKED_PARTICLES, word, corrected)
        elif finding := check_fixed_particle(answer, index):
            yield finding


def build_finding(rule: Rule, word: Word, corrected: str) -> Finding:
    return rule.build_finding(
        word.start_index,
        word.end_index,
        corrected,
        noun=word.text_before_particle,
        original=word.text,
    )


def is_stacked(answer: Answer, word: Word) -> bool:
    # 이 also ends a name or a longer noun: 민준이가, 곰팡이가.
    if word.particle == "이가":
        is_whole_word = not is_inside_written_word(answer.canonical, word.start_index)
        return is_whole_word and word.is_listed("people", "things", "places", "concepts")
    return bool(word.noun)


def check_fixed_particle(answer: Answer, index: int) -> Finding | None:
    word, following = answer.words[index], answer.get_word(index + 1)
    wrong_particles, expected = FIXED_PARTICLES.get(following.text, ((), ""))
    if not word.noun or word.particle not in wrong_particles or has_other_reading(answer, index):
        return None
    corrected = attach_particle(word.text_before_particle, expected)
    return FIXED_PARTICLE.build_finding(
        word.start_index, word.end_index, corrected, original=word.text, following=following.text
    )


def has_other_reading(answer: Answer, index: int) -> bool:
    """True when the word after the noun at `index` does not form a phrase with it."""
    noun, word = answer.words[index], answer.get_word(index + 1)
    # A bare noun can be a misspelling that includes the particle: 조국애 대한.
    if not noun.particle and noun.text.endswith("애"):
        return True
    # 손님을 대하다 is "treat", and 시장에 통하다 is "succeed in".
    if word.stem == "대하":
        return noun.is_listed("people", "animals") or answer.get_word(index + 2).tag in ("VX", "SF")
    if word.stem == "통하":
        return not noun.is_listed("people", "things") and noun.noun != "인터넷"
    # The noun belongs to a later verb in 책을 관심이 있어서 샀어요.
    if word.noun == "관심":
        predicate = answer.get_next_predicate(index)
        return not (predicate.is_listed("existence_verbs") and predicate.is_final)
    # 위해 and 대한 are also nouns.
    return not word.stem and word.noun != "때문"


def has_redundant_time_particle(answer: Answer, index: int) -> bool:
    word = answer.words[index]
    noun = word.text_before_particle
    if noun not in get_words("times_without_particle") or word.particle not in ("에", "에는"):
        return False
    # The noun is an argument, not a time, in 어제에 비해 and 오늘에 이르다.
    previous = answer.get_word(index - 1)
    is_modified = previous.is_modifier or previous.particle == "의"
    return not is_modified and not answer.get_next_predicate(index).is_listed("time_argument_verbs")


def has_time_particle_on_duration(answer: Answer, index: int) -> bool:
    """True for 두 시간에 공부했어요. With another number it is a rate: 한 시간에 열 쪽 읽어요."""
    word = answer.words[index]
    if word.text not in ("시간에", "개월에"):
        return False
    # 이 시간에 is "at this time".
    numeral = answer.get_word(index - 1)
    if numeral.text not in build_numerals() or numeral.text == "이" or numeral.tag == "IC":
        return False
    predicate_index = answer.find_predicate_index(index)
    between = answer.words[index + 1 : predicate_index]
    has_number = any(item.tag in ("NR", "MM") or item.text.startswith("얼마") for item in between)
    predicate = answer.get_word(predicate_index)
    return predicate.is_listed("durative_verbs") and predicate.is_final and not has_number


def is_clock_time(answer: Answer, index: int) -> bool:
    noun, previous = answer.words[index].noun, answer.get_word(index - 1)
    return noun in JOINED_CLOCK_TIMES or (
        noun in CLOCK_NOUNS and previous.tag in ("NR", "MM", "NNB")
    )


def lacks_time_particle(answer: Answer, index: int) -> bool:
    """True for 일곱 시 일어나요, where speakers seldom drop 에."""
    is_bare_time = not answer.words[index].particle and is_clock_time(answer, index)
    return is_bare_time and answer.get_word(index + 1).is_listed("action_verbs", "scheduled_verbs")


def has_place_particle_on_time(answer: Answer, index: int) -> bool:
    word = answer.words[index]
    if word.particle != "에서":
        return False
    following = [item for _, item in answer.iterate_following(index)]
    if word.noun in PERIOD_NOUNS:
        return any(item.noun == "번" for item in following[1:2])
    if not (word.is_listed("time_parts") or is_clock_time(answer, index)):
        return False
    # 에서 also opens a range: 두 시에서 세 시 사이, 금요일에서 월요일로.
    is_range = any(
        item.particle.startswith(("까지", "로", "으로")) or item.noun in ("사이", "시", "분")
        for item in following
    )
    predicate = answer.get_next_predicate(index)
    is_event = predicate.is_listed("action_verbs", "motion_verbs", "scheduled_verbs")
    return is_event and not is_range and word.noun not in ("휴가", "생일")
