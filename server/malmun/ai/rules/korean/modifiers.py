"""A noun modifier in place of an adverb, or in the wrong tense: 많은 먹었어요, 어제 보는 영화."""

from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import replace_endings
from malmun.ai.rules.korean.morphology import contains_object
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words

ADVERB_FORM = Rule("adverb_form", "conjugation")
PAST_MODIFIER = Rule("past_modifier", "tense")

IRREGULAR_ADVERBS = {"많": "많이", "빠르": "빨리", "멀": "멀리", "조용하": "조용히", "좋": "잘"}
MIN_SCORE_GAIN = 4.0


def find_modifier_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.stem or not word.has_tag("ETM"):
            continue
        if finding := check_adverb(answer, index) or check_tense(answer, index):
            yield finding


def check_adverb(answer: Answer, index: int) -> Finding | None:
    word, following = answer.words[index], answer.get_word(index + 1)
    if not word.is_attribute or not following.is_action or following.is_modifier:
        return None
    # Without an object, the modifier may lack its noun: 맛있는 먹었어요, meant as 맛있는 거.
    if word.stem not in ("많", "빠르") and not contains_object(answer.iterate_preceding(index)):
        return None
    corrected = IRREGULAR_ADVERBS.get(word.stem) or replace_endings(word, [("게", "EC")])
    span = word.start_index, word.end_index
    if answer.compare_replacement(*span, corrected).score_gain < MIN_SCORE_GAIN:
        return None
    return ADVERB_FORM.build_finding(*span, corrected, original=word.text, following=following.text)


def check_tense(answer: Answer, index: int) -> Finding | None:
    word, head = answer.words[index], answer.get_word(index + 1)
    if word.has_ending("었") and word.last_ending in ("은", "는") and head.noun == "때":
        endings = [("었", "EP"), ("을", "ETM")]
    elif word.last_ending == "는" and is_finished_action(answer, index):
        endings = [("은", "ETM")]
    else:
        return None
    corrected = replace_endings(word, endings)
    return PAST_MODIFIER.build_finding(
        word.start_index, word.end_index, corrected, original=word.text, following=head.text
    )


def is_finished_action(answer: Answer, index: int) -> bool:
    """True for 어제 보는 영화가 좋았어요. In 어제 먹는 약을 샀어요, 어제 dates the main verb."""
    time, word, head = map(answer.get_word, (index - 1, index, index + 1))
    if time.text_before_particle not in get_words("past_times"):
        return False
    predicate = answer.get_next_predicate(index)
    is_described = head.is_subject and predicate.is_adjective and predicate.is_final
    return is_described and head.is_listed("things") and word.is_listed("brief_actions")
