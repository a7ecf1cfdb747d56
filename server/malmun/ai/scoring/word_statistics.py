"""Word and word-class counts from the curriculum, written by `update-word-statistics`."""

import math
from collections import Counter
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pydantic import BaseModel

from malmun.ai.scoring.term_index import ClassPair
from malmun.ai.scoring.word_lists import DATA_DIRECTORY
from malmun.core.vocabulary import Language

# Left class to right class to the number of occurrences.
PairCounts = dict[str, dict[str, int]]


class WordCounts(BaseModel):
    situation_count: int
    # The number of situations that use each lemma. Lemmas of one situation are omitted.
    situation_counts_by_lemma: dict[str, int]
    coarse_pair_counts: PairCounts
    fine_pair_counts: PairCounts


class PairTable:
    def __init__(self, counts: PairCounts) -> None:
        self.counts = counts
        self.left_totals = Counter({left: sum(row.values()) for left, row in counts.items()})
        self.right_totals = sum(map(Counter, counts.values()), Counter[str]())
        self.total = self.left_totals.total()

    def get_odds(self, pair: ClassPair, prior_odds: float, prior_count: float) -> float:
        """Observed over chance frequency of `pair`. For rare classes it tends to `prior_odds`."""
        left, right = pair
        observed_count = self.counts.get(left, {}).get(right, 0)
        chance_count = self.left_totals[left] * self.right_totals[right] / self.total
        return (observed_count + prior_count * prior_odds) / (chance_count + prior_count)


@dataclass(frozen=True)
class WordStatistics:
    counts: WordCounts
    coarse_pairs: PairTable
    fine_pairs: PairTable

    def get_specificity(self, lemmas: frozenset[str]) -> float:
        """Return the inverse document frequency of a word: 1 if rare, 0 if in every situation."""
        count = max(self.counts.situation_counts_by_lemma.get(lemma, 1) for lemma in lemmas)
        return 1 - math.log(count) / math.log(self.counts.situation_count)

    def get_order_log_odds(self, coarse_pair: ClassPair, fine_pair: ClassPair) -> float:
        """Positive if the pair is likelier in a sentence than in a shuffle of its words."""
        coarse_odds = self.coarse_pairs.get_odds(coarse_pair, prior_odds=1, prior_count=1)
        return math.log(self.fine_pairs.get_odds(fine_pair, coarse_odds, prior_count=2))


def get_counts_path(language: Language) -> Path:
    return DATA_DIRECTORY / f"word_counts.{language}.json"


@cache
def get_word_statistics(language: Language) -> WordStatistics:
    counts = WordCounts.model_validate_json(get_counts_path(language).read_bytes())
    return WordStatistics(
        counts, PairTable(counts.coarse_pair_counts), PairTable(counts.fine_pair_counts)
    )
