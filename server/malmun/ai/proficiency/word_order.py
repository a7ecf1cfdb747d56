"""Recognises real words in a random order, which would otherwise earn the range of prose."""

from collections.abc import Callable
from itertools import pairwise
from random import Random
from statistics import fmean, pstdev

from malmun.ai.scoring.english_index import (
    FINITE_VERBS,
    FUNCTION_WORDS,
    count_order_violations,
)
from malmun.ai.scoring.term_index import TermIndex
from malmun.ai.scoring.validity import has_broken_order
from malmun.ai.scoring.word_lists import ENGLISH
from malmun.core.vocabulary import Language
from malmun.language.english import get_lemmas, get_tags
from malmun.language.korean import get_analyser

SHUFFLE_COUNT = 16
# A shorter text has too few word pairs to judge, and too little range to gain from it.
MIN_WORD_COUNTS = {"en": 30, "ko": 18}
# Each impossible word pair, up to MAX_COUNTED_VIOLATIONS, raises the minimum by 1.
MIN_ORDER_SCORES = {"en": 1, "ko": 3}
MAX_COUNTED_VIOLATIONS = 2


def is_random_order(index: TermIndex, language: Language) -> bool:
    if has_broken_order(index):
        return True
    if len(index.words) < MIN_WORD_COUNTS[language]:
        return False
    minimum = MIN_ORDER_SCORES[language] + min(index.order_violation_count, MAX_COUNTED_VIOLATIONS)
    return measure_order(index.words, FLUENCY_MEASURES[language]) < minimum


def measure_order(words: list[str], measure_fluency: Callable[[list[str]], float]) -> float:
    """By how many standard deviations `words` is more fluent than its own shuffles."""
    generator = Random(0)
    fluencies = [measure_fluency(generator.sample(words, len(words))) for _ in range(SHUFFLE_COUNT)]
    return (measure_fluency(words) - fmean(fluencies)) / max(1, pstdev(fluencies))


def measure_english_fluency(words: list[str]) -> float:
    return sum(is_typical_pair(*pair) for pair in pairwise(words)) - count_order_violations(words)


def is_typical_pair(word: str, following: str) -> bool:
    parts_of_speech = get_lemmas(following).keys()
    if word in ENGLISH.articles:
        return following not in FUNCTION_WORDS and bool(parts_of_speech & {"NOUN", "ADJ"})
    if word in ENGLISH.subject_pronouns:
        return following in FINITE_VERBS or bool(get_tags(following) & {"VBP", "VBZ", "VBD"})
    if word in ENGLISH.modals or word == "to":
        return "VB" in get_tags(following) or following in ENGLISH.articles
    if word in ENGLISH.prepositions or word in ("in", "on", "by"):
        return following in ENGLISH.articles or "VBG" in get_tags(following)
    if word in ENGLISH.auxiliaries:
        return following == "not" or bool(get_tags(following) & {"VBN", "VBG", "JJ"})
    if word in ENGLISH.conjunctions:
        return following in ENGLISH.subject_pronouns
    return "JJ" in get_tags(word) and parts_of_speech == {"NOUN"}


def measure_korean_fluency(words: list[str]) -> float:
    """The log probability under the analyser's language model."""
    ((_, log_probability),) = get_analyser().analyze(" ".join(words))
    return float(log_probability)


FLUENCY_MEASURES = {"en": measure_english_fluency, "ko": measure_korean_fluency}
