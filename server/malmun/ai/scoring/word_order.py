"""Compares the order of a text's words with the other orders that the same words can have."""

import math
from random import Random
from statistics import fmean

import numpy as np

from malmun.ai.scoring.korean_morphemes import ANALYSER_CONFIG
from malmun.ai.scoring.term_index import ClassPair, TermIndex
from malmun.ai.scoring.word_statistics import WordStatistics
from malmun.language.korean import get_analyser

# Added to the odds of every pair, since a learner's error can make any two words adjacent.
ERROR_ODDS = 0.005
NORMALISATION_ROUND_COUNT = 8
SHUFFLE_COUNT = 8


def compute_order_log_odds(index: TermIndex, statistics: WordStatistics) -> float:
    """Sum the log odds of the adjacent pairs against a shuffle of any text."""
    return sum(statistics.get_order_log_odds(*pairs) for pairs in index.class_pairs)


def compute_relative_log_odds(index: TermIndex, statistics: WordStatistics) -> float:
    """Sum the log odds of the adjacent pairs against a shuffle of the words of `index`.

    A misspelt or wrongly inflected word fits badly in every position, so it costs little here.
    A misplaced word costs more, because another word of the text would fit it better.
    """
    odds = build_odds_matrix(index.class_pairs, statistics) + ERROR_ODDS
    # Row i is the word before boundary i, and column i - 1 is the same word. It has one position.
    boundaries = np.arange(len(odds))
    odds[boundaries, boundaries - 1] = 0
    # Sinkhorn normalisation: each word has one successor and one predecessor.
    for _ in range(NORMALISATION_ROUND_COUNT):
        odds /= odds.sum(axis=1, keepdims=True)
        odds /= odds.sum(axis=0, keepdims=True)
    return float(np.log(odds.diagonal() * (len(odds) - 1)).sum())


def compute_analyser_log_odds(words: list[str]) -> float:
    """Return the log odds of Korean `words` against their shuffles, by the analyser's model."""
    generator = Random(0)
    orders = [words, *(generator.sample(words, len(words)) for _ in range(SHUFFLE_COUNT))]
    results = get_analyser().analyze(
        ["".join(order) for order in orders], oov_handling="rule", override_config=ANALYSER_CONFIG
    )
    own, *shuffled = (log_probability for ((_, log_probability),) in results)
    return float(own - fmean(shuffled))


def build_odds_matrix(
    class_pairs: list[tuple[ClassPair, ClassPair]], statistics: WordStatistics
) -> np.ndarray:
    """Return the odds of the word before each boundary with the word after each boundary."""
    lefts = [(coarse[0], fine[0]) for coarse, fine in class_pairs]
    rights = [(coarse[1], fine[1]) for coarse, fine in class_pairs]
    odds_by_pair = {
        (left, right): math.exp(
            statistics.get_order_log_odds((left[0], right[0]), (left[1], right[1]))
        )
        for left in set(lefts)
        for right in set(rights)
    }
    return np.array([[odds_by_pair[left, right] for right in rights] for left in lefts])
