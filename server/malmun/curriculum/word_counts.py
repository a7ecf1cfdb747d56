"""Counts the curriculum's words, for the topic check and the word order check of scoring."""

from collections import Counter, defaultdict
from collections.abc import Iterable, Sequence

from malmun.ai.scoring.phrases import INDEXERS
from malmun.ai.scoring.term_index import ClassPair, TermIndex
from malmun.ai.scoring.word_statistics import PairCounts, WordCounts
from malmun.core.vocabulary import Language
from malmun.curriculum.content_loader import LoadedSituation


def count_words(situations: Sequence[LoadedSituation], language: Language) -> WordCounts:
    """A situation of the other language contributes its translation."""
    index_text = INDEXERS[language].index_text
    lemma_counts = Counter[str]()
    order_indexes: list[TermIndex] = []
    for situation in situations:
        content = situation.content
        texts = content if situation.skill.language == language else content.translation
        indexes = list(map(index_text, (texts.prompt, texts.opening_line, *texts.model_answers)))
        lemma_counts.update(
            {lemma for index in indexes for word in index.content_words for lemma in word.lemmas}
        )
        order_indexes += indexes
        # The follow-ups supply most of the short questions, and have no translation.
        if texts is content:
            order_indexes += (index_text(objective.follow_up) for objective in content.objectives)
    pairs = [pair for index in order_indexes for pair in index.class_pairs]
    return WordCounts(
        situation_count=len(situations),
        situation_counts_by_lemma={
            lemma: count for lemma, count in sorted(lemma_counts.items()) if count > 1
        },
        coarse_pair_counts=count_pairs(coarse_pair for coarse_pair, _ in pairs),
        fine_pair_counts=count_pairs(fine_pair for _, fine_pair in pairs),
    )


def count_pairs(pairs: Iterable[ClassPair]) -> PairCounts:
    counts: PairCounts = defaultdict(dict)
    for (left, right), count in sorted(Counter(pairs).items()):
        counts[left][right] = count
    return counts
