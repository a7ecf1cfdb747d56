"""Recognises answers that must not pass, whichever phrases they hold."""

import re
from functools import lru_cache
from itertools import chain, pairwise
from typing import NamedTuple

from malmun.ai.rubric import CapReason, Rubric
from malmun.ai.scoring.phrases import PhraseMatcher, get_matcher
from malmun.ai.scoring.recitation import is_copied_prompt
from malmun.ai.scoring.references import References, get_references
from malmun.ai.scoring.term_index import TermIndex
from malmun.ai.scoring.word_order import (
    compute_analyser_log_odds,
    compute_order_log_odds,
    compute_relative_log_odds,
)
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
MIN_ORDERED_WORD_COUNT = 4
# From these log odds (natural logarithm), the order is accepted without the slower comparison.
CLEAR_ORDER_LOG_ODDS = 3
# From these relative log odds, no further sign of a shuffle counts.
PLAUSIBLE_RELATIVE_LOG_ODDS = 2
# The analyser's language model knows Korean patterns that the curriculum lacks. A text above the
# word count has enough evidence without it.
ANALYSER_WEIGHT = 0.2
MAX_ANALYSED_WORD_COUNT = 30

# A list of keywords has at least this count and this share of bare content words.
MIN_KEYWORD_COUNTS: dict[Language, int] = {"en": 5, "ko": 6}
MIN_KEYWORD_SHARES: dict[Language, float] = {"en": 0.75, "ko": 0.55}
# Up to this length, a clause needs no function word: "Remote work saves commuting time".
MAX_BARE_CLAUSE_WORD_COUNT = 8
REQUEST_WORD = "주세요"
MIN_PADDED_KEYWORD_COUNT = 3
MIN_PADDED_KEYWORD_SHARE = 0.6

MIN_ORDER_VIOLATION_COUNT = 2
MIN_ORDER_VIOLATION_RATE = 0.09
MIN_SHUFFLE_LENGTH = 5
SHUFFLE_UNIT_SHARE = 0.85
SHUFFLE_PAIR_SHARE = 0.7
# In offsets: English words, or Korean syllables.
MAX_PHRASE_LENGTHS: dict[Language, int] = {"en": 4, "ko": 8}


class OrderLimit(NamedTuple):
    """The relative log odds under which a text is a shuffle.

    One rare pair outweighs the rest of a short sentence, so the limit rises with the word count.
    """

    base: float
    increase_per_word: float
    maximum: float

    def get_min_log_odds(self, word_count: int) -> float:
        return min(self.maximum, self.base + self.increase_per_word * word_count)


ORDER_LIMITS: dict[Language, OrderLimit] = {
    "en": OrderLimit(base=-8, increase_per_word=0.4, maximum=2),
    "ko": OrderLimit(base=-11, increase_per_word=1.3, maximum=5),
}


@lru_cache(maxsize=64)
def find_invalid_reason(text: str, rubric: Rubric) -> CapReason | None:
    """Return why `text` is no attempt at an answer in the first place, or None."""
    if not is_target_language(text, rubric.language):
        return "wrong_language"
    if is_copied_prompt(get_matcher(text, rubric.language).index.words, rubric):
        return "copied_prompt"
    return None


def is_target_language(text: str, language: Language) -> bool:
    """Whether at least half of `text` is in the script of `language`."""
    syllable_count = len(SYLLABLE_PATTERN.findall(text))
    total = len(LETTER_PATTERN.findall(text)) + syllable_count * (SYLLABLE_WEIGHT - 1)
    if language == "ko":
        return syllable_count * SYLLABLE_WEIGHT * 2 >= total
    return len(LATIN_LETTER_PATTERN.findall(text)) * 2 >= total


def is_scrambled(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    index, language = matcher.index, rubric.language
    if len(index.words) < MIN_ORDERED_WORD_COUNT:
        return False
    log_odds = compute_order_log_odds(index, get_word_statistics(language))
    if is_keyword_list(index, language, log_odds) or is_padded_list(index, rubric):
        return True
    if log_odds >= CLEAR_ORDER_LOG_ODDS:
        return False
    relative_log_odds = compare_with_shuffles(index, language)
    if relative_log_odds < ORDER_LIMITS[language].get_min_log_odds(len(index.words)):
        return True
    # A learner's errors can trigger each sign below, so none overrules a plausible order.
    return relative_log_odds < PLAUSIBLE_RELATIVE_LOG_ODDS and (
        (relative_log_odds < 0 and has_broken_order(index))
        or is_shuffled_reference(index, get_references(rubric))
        or is_phrase_list(matcher, rubric)
    )


def compare_with_shuffles(index: TermIndex, language: Language) -> float:
    """Return the relative log odds of the text's order against the shuffles of its words."""
    log_odds = compute_relative_log_odds(index, get_word_statistics(language))
    if language == "ko" and len(index.words) <= MAX_ANALYSED_WORD_COUNT:
        log_odds += ANALYSER_WEIGHT * compute_analyser_log_odds(index.words)
    return log_odds


def is_keyword_list(index: TermIndex, language: Language, order_log_odds: float) -> bool:
    word_count = len(index.words)
    # A sentence can consist mostly of bare words: 김치, 김밥, 라면, 불고기, 비빔밥을 좋아해요.
    if index.has_clause and (order_log_odds > 0 or word_count <= MAX_BARE_CLAUSE_WORD_COUNT):
        return False
    limit = max(MIN_KEYWORD_COUNTS[language], MIN_KEYWORD_SHARES[language] * word_count)
    return min(index.bare_word_count, word_count) >= limit


def is_padded_list(index: TermIndex, rubric: Rubric) -> bool:
    """Whether only 주세요 makes a sentence of bare words, where the skill is not to request."""
    limit = max(MIN_PADDED_KEYWORD_COUNT, MIN_PADDED_KEYWORD_SHARE * len(index.words))
    return (
        index.literal_text.endswith(REQUEST_WORD)
        and index.bare_word_count >= limit
        and not index.has_clause
        and not get_matcher(REQUEST_WORD, "ko").has_any(rubric.skill_patterns)
    )


def is_phrase_list(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    """Whether the text holds nothing but matches of the rubric's phrases."""
    # A beginner's real English answer often has no other word: "Morning I check email".
    if (rubric.language, rubric.level) == ("en", "A1"):
        return False
    phrases = chain(rubric.skill_patterns, *(each.phrases for each in rubric.objectives))
    ranges = matcher.find_all(tuple(phrases))
    # A longer match has a gap, which holds arbitrary words.
    max_length = MAX_PHRASE_LENGTHS[rubric.language]
    offsets = {
        offset for start, end in ranges if end - start <= max_length for offset in range(start, end)
    }
    return len(offsets) == len(matcher.index.literal_text or matcher.index.words)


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
