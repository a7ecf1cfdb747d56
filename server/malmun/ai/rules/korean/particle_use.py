"""Particles that are wrong whatever the predicate: 오늘에, 주말에서, 저가, 친구가는."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import SUBJECT_FORMS, attach_particle
from malmun.ai.rules.korean.morphology import Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

TIME_WITHOUT_PARTICLE = Rule("time_without_particle", "particle_choice")
TIME_PARTICLE = Rule("time_particle", "particle_choice")
MISSING_TIME_PARTICLE = Rule("missing_time_particle", "particle_choice", is_hint=True)
STACKED_PARTICLES = Rule("stacked_particles", "particle_form")
SUBJECT_PRONOUN = Rule("subject_pronoun", "particle_form")

STACKED_FORMS = {"를도": "도", "을도": "도", "는도": "도", "은도": "도", "를는": "은", "을은": "은"}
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
        elif lacks_time_particle(answer, index):
            yield build_finding(MISSING_TIME_PARTICLE, word, noun + "에")
        elif has_place_particle_on_time(answer, index):
            yield build_finding(TIME_PARTICLE, word, noun + "에")
        elif word.noun and word.particle in STACKED_FORMS:
            corrected = attach_particle(noun, STACKED_FORMS[word.particle])
            yield build_finding(STACKED_PARTICLES, word, corrected)
        elif word.text in ("저가", "누구가") and word.tag == "NP":
            yield build_finding(SUBJECT_PRONOUN, word, SUBJECT_FORMS[noun])


def build_finding(rule: Rule, word: Word, corrected: str) -> Finding:
    return rule.build_finding(
        word.start_index,
        word.end_index,
        corrected,
        noun=word.text_before_particle,
        original=word.text,
    )


def has_redundant_time_particle(answer: Answer, index: int) -> bool:
    word = answer.words[index]
    noun = word.text_before_particle
    if noun not in get_words("times_without_particle") or word.particle not in ("에", "에는"):
        return False
    # The noun is an argument, not a time, in 어제에 비해 and 오늘에 이르다.
    previous = answer.get_word(index - 1)
    is_modified = previous.is_modifier or previous.particle == "의"
    return not is_modified and not answer.get_next_predicate(index).is_listed("time_argument_verbs")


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
    if word.particle != "에서" or not (
        word.is_listed("time_parts") or is_clock_time(answer, index)
    ):
        return False
    # 에서 also opens a range: 두 시에서 세 시 사이, 금요일에서 월요일로.
    following = [item for _, item in answer.iterate_following(index)]
    is_range = any(
        item.particle.startswith(("까지", "로", "으로")) or item.noun in ("사이", "시", "분")
        for item in following
    )
    predicate = answer.get_next_predicate(index)
    is_event = predicate.is_listed("action_verbs", "motion_verbs", "scheduled_verbs")
    return is_event and not is_range and word.noun not in ("휴가", "생일")
