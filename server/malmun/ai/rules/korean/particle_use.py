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
STACKED_PARTICLES = Rule("stacked_particles", "particle_form")
SUBJECT_PRONOUN = Rule("subject_pronoun", "particle_form")

STACKED_FORMS = {"를도": "도", "을도": "도", "는도": "도", "은도": "도", "를는": "은", "을은": "은"}
CLOCK_NOUNS = ("시", "반")


def find_particle_use_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.particle or word.is_predicate or not word.text.endswith(word.particle):
            continue
        noun = word.text_before_particle
        if has_redundant_time_particle(answer, index):
            yield build_finding(
                TIME_WITHOUT_PARTICLE,
                word,
                noun + word.particle[1:].replace("는", attach_particle(noun, "은")[-1]),
            )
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
    predicate = answer.get_word(answer.find_predicate_index(index))
    is_modified = (
        answer.get_word(index - 1).is_modifier or answer.get_word(index - 1).particle == "의"
    )
    return not is_modified and predicate.stem not in get_words("time_argument_verbs")


def has_place_particle_on_time(answer: Answer, index: int) -> bool:
    word = answer.words[index]
    if word.particle != "에서" or word.noun not in (*get_words("time_parts"), *CLOCK_NOUNS):
        return False
    if word.noun in CLOCK_NOUNS and answer.get_word(index - 1).tag not in ("NR", "MM", "NNB"):
        return False
    # 에서 also opens a range: 두 시에서 세 시 사이, 금요일에서 월요일로.
    following = [item for _, item in answer.iterate_following(index)]
    is_range = any(
        item.particle.startswith(("까지", "로", "으로")) or item.noun in ("사이", "시", "분")
        for item in following
    )
    predicate = answer.get_word(answer.find_predicate_index(index))
    verbs = get_words("action_verbs", "motion_verbs", "scheduled_verbs")
    return not is_range and predicate.stem in verbs and word.noun not in ("휴가", "생일")
