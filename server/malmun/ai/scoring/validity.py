"""Recognises answers that must not pass, whichever phrases they hold."""

import re
from functools import lru_cache
from itertools import pairwise

from malmun.ai.rubric import CapReason, Rubric
from malmun.ai.scoring.phrases import PhraseMatcher, get_matcher
from malmun.ai.scoring.recitation import is_copied_prompt
from malmun.ai.scoring.references import References, get_references
from malmun.ai.scoring.term_index import TermIndex
from malmun.ai.scoring.word_order import compute_order_log_odds, compute_relative_log_odds
from malmun.ai.scoring.word_statistics import get_word_statistics
from malmun.core.vocabulary import Language, Level
from malmun.language.korean import SYLLABLE_PATTERN

LATIN_LETTER_PATTERN = re.compile("[A-Za-z]")
LETTER_PATTERN = re.compile(r"[^\W\d_]")
# A syllable holds two or three letters, and a Korean answer often names Latin-script brands.
SYLLABLE_WEIGHT = 3

MIN_WORD_COUNTS: dict[Language, dict[Level, int]] = {
    "en": {"A1": 2, "A2": 5, "B1": 9, "B2": 14, "C1": 16},
    "ko": {"A1": 2, "A2": 3, "B1": 7, "B2": 9, "C1": 12},
}

# A shorter text is a fragment, whose word order says nothing.
MIN_ORDERED_WORD_COUNT = 3
# From these log odds (natural logarithm), the order is accepted without the slower comparison.
CLEAR_ORDER_LOG_ODDS = 3
# Under these relative log odds, a text is a shuffle. Korean word order is freer, so its shuffles
# score higher.
MIN_RELATIVE_LOG_ODDS: dict[Language, float] = {"en": -7, "ko": -2}
# The minimum rises with each word, up to 0, since longer sentences gather evidence of their order.
MIN_RELATIVE_LOG_ODDS_PER_WORD: dict[Language, float] = {"en": 0.3, "ko": 0.1}
PLAUSIBLE_RELATIVE_LOG_ODDS = 2
# A list of keywords has at least this count and this share of bare content words.
MIN_KEYWORD_COUNT = 5
MIN_KEYWORD_SHARES: dict[Language, float] = {"en": 0.75, "ko": 0.55}

MIN_ORDER_VIOLATION_COUNT = 2
MIN_ORDER_VIOLATION_RATE = 0.09
MIN_SHUFFLE_LENGTH = 5
SHUFFLE_UNIT_SHARE = 0.85
SHUFFLE_PAIR_SHARE = 0.7


@lru_cache(maxsize=64)
def find_invalid_reason(text: str, rubric: Rubric) -> CapReason | None:
    """Return why `text` is no attempt at an answer in the first place, or None."""
    if not is_target_language(text, rubric.language):
        return "wrong_language"
    index = get_matcher(text, rubric.language).index
    if is_copied_prompt(index.words, rubric):
        return "copied_prompt"
    if is_scrambled(index, rubric):
        return "scrambled"
    return None


def is_target_language(text: str, language: Language) -> bool:
    """Whether at least half of `text` is in the script of `language`."""
    syllable_count = len(SYLLABLE_PATTERN.findall(text))
    total = len(LETTER_PATTERN.findall(text)) + syllable_count * (SYLLABLE_WEIGHT - 1)
    if language == "ko":
        return syllable_count * SYLLABLE_WEIGHT * 2 >= total
    return len(LATIN_LETTER_PATTERN.findall(text)) * 2 >= total


def is_scrambled(index: TermIndex, rubric: Rubric) -> bool:
    if len(index.words) < MIN_ORDERED_WORD_COUNT:
        return False
    statistics = get_word_statistics(rubric.language)
    log_odds = compute_order_log_odds(index, statistics)
    # A sentence can consist mostly of bare words: 김치, 김밥, 라면, 불고기, 비빔밥을 좋아해요.
    is_sentence = index.has_clause and log_odds > 0
    if is_keyword_list(index, rubric.language) and not is_sentence:
        return True
    if log_odds >= CLEAR_ORDER_LOG_ODDS:
        return False
    relative_log_odds = compute_relative_log_odds(index, statistics)
    if relative_log_odds < get_min_relative_log_odds(len(index.words), rubric.language):
        return True
    # A learner's errors can trigger either sign below, so neither overrules a plausible order.
    return relative_log_odds < PLAUSIBLE_RELATIVE_LOG_ODDS and (
        has_broken_order(index) or is_shuffled_reference(index, get_references(rubric))
    )


def get_min_relative_log_odds(word_count: int, language: Language) -> float:
    increase = MIN_RELATIVE_LOG_ODDS_PER_WORD[language] * word_count
    return min(0, MIN_RELATIVE_LOG_ODDS[language] + increase)


def is_keyword_list(index: TermIndex, language: Language) -> bool:
    limit = max(MIN_KEYWORD_COUNT, MIN_KEYWORD_SHARES[language] * len(index.words))
    return index.bare_word_count >= limit


def has_broken_order(index: TermIndex) -> bool:
    limit = max(MIN_ORDER_VIOLATION_COUNT, MIN_ORDER_VIOLATION_RATE * len(index.words))
    return index.order_violation_count >= limit


def is_shuffled_reference(index: TermIndex, references: References) -> bool:
    """Whether the text has the words of a model answer, but few of them in their own pairs."""
    words, own_counts = index.words, index.unit_counts
    if len(words) < MIN_SHUFFLE_LENGTH:
        return False
    pair_share = sum(pair in references.word_pairs for pair in pairwise(words)) / (len(words) - 1)
    return pair_share < SHUFFLE_PAIR_SHARE and any(
        (own_counts & counts).total() >= SHUFFLE_UNIT_SHARE * (own_counts | counts).total()
        for counts in references.model_answer_unit_counts
    )


def is_too_short(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    return len(matcher.index.words) < MIN_WORD_COUNTS[rubric.language][rubric.level]
