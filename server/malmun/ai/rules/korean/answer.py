"""The analysed answer that every rule reads. All indexes refer to its canonical text."""

import itertools
import math
import re
from bisect import bisect_right
from collections.abc import Iterator
from dataclasses import dataclass, field

from malmun.ai.rules.korean.canonical_text import CanonicalText, build_canonical_text
from malmun.ai.rules.korean.morphology import Morpheme, Word, analyse_morphemes, group_words
from malmun.core.vocabulary import Register

# Bounds on what a rule reads around a word, which keep the time linear in the answer's length.
CONTEXT_LENGTH = 7
MAX_CLAUSE_WORDS = 12
# An answer of 1,000 characters needs about 20. Only text that is not language reaches the limit.
MAX_COMPARISONS = 100
QUESTION_MARK_PATTERN = re.compile(r"\s*\?")

Analysis = tuple[list[Morpheme], float]


@dataclass(frozen=True)
class Comparison:
    """The analyses of a passage before and after a replacement."""

    original_morphemes: list[Morpheme]
    corrected_morphemes: list[Morpheme]
    # The increase in log probability under the analyser's language model.
    score_gain: float

    @property
    def has_same_morphemes(self) -> bool:
        """True when the analyser read the original as a variant of the corrected form."""
        original = [(item.form, item.tag) for item in self.original_morphemes]
        corrected = [(item.form, item.tag) for item in self.corrected_morphemes]
        return bool(original) and original == corrected


@dataclass(frozen=True)
class Answer:
    canonical: CanonicalText
    words: list[Word]
    register: Register | None
    comparison_counter: Iterator[int] = field(default_factory=itertools.count)
    analysis_cache: dict[tuple[str, int], Analysis] = field(default_factory=dict)

    @property
    def text(self) -> str:
        return self.canonical.text

    def get_word(self, word_index: int) -> Word:
        """Return the word at `word_index`, or the final full stop if it is out of range."""
        return self.words[word_index if 0 <= word_index < len(self.words) else -1]

    def get_word_index(self, text_index: int) -> int:
        return max(bisect_right(self.words, text_index, key=lambda word: word.start_index) - 1, 0)

    def get_morpheme(self, text_index: int) -> Morpheme:
        morphemes = self.words[self.get_word_index(text_index)].morphemes
        return next((item for item in morphemes if item.end_index > text_index), morphemes[-1])

    def iterate_following(self, word_index: int) -> Iterator[tuple[int, Word]]:
        """Yield the words after `word_index` to the end of its sentence, with their indexes."""
        for index in range(word_index + 1, word_index + 1 + MAX_CLAUSE_WORDS):
            word = self.get_word(index)
            if word.tag == "SF" or self.words[index - 1].is_final:
                return
            yield index, word

    def iterate_preceding(self, word_index: int) -> Iterator[Word]:
        """Yield the words before `word_index`, nearest first, to the start of its sentence."""
        for index in range(word_index - 1, word_index - 1 - MAX_CLAUSE_WORDS, -1):
            word = self.get_word(index)
            if word.tag == "SF" or word.is_final:
                return
            yield word

    def find_predicate_index(self, word_index: int) -> int:
        """Return the index of the next predicate in the sentence, or -1."""
        following = self.iterate_following(word_index)
        return next((index for index, word in following if word.is_predicate), -1)

    def get_next_predicate(self, word_index: int) -> Word:
        return self.get_word(self.find_predicate_index(word_index))

    def has_question_mark(self, word: Word) -> bool:
        source_index = self.canonical.source_spans[word.end_index - 1].end_index
        return QUESTION_MARK_PATTERN.match(self.canonical.source, source_index) is not None

    def compare_replacement(self, start_index: int, end_index: int, corrected: str) -> Comparison:
        """Analyse the passage with and without the replacement; past the limit, reject it."""
        if next(self.comparison_counter) >= MAX_COMPARISONS:
            return Comparison([], [], -math.inf)
        return self.analyse_replacement(start_index, end_index, corrected)

    def analyse_replacement(self, start_index: int, end_index: int, corrected: str) -> Comparison:
        """`compare_replacement` without the limit, for callers that bound their own calls."""
        first_word = self.words[self.get_word_index(start_index - CONTEXT_LENGTH)]
        last_word = self.words[self.get_word_index(end_index + CONTEXT_LENGTH // 2)]
        offset = max(first_word.start_index, start_index - 2 * CONTEXT_LENGTH)
        prefix = self.text[offset:start_index]
        suffix = self.text[end_index : min(last_word.end_index, end_index + 2 * CONTEXT_LENGTH)]
        original = self.text[start_index:end_index]
        original_morphemes, original_score = self.analyse_text(prefix + original + suffix, offset)
        morphemes, score = self.analyse_text(prefix + corrected + suffix, offset)
        return Comparison(original_morphemes, morphemes, score - original_score)

    def analyse_text(self, text: str, offset: int) -> Analysis:
        if (text, offset) not in self.analysis_cache:
            self.analysis_cache[text, offset] = analyse_morphemes(text, offset)
        return self.analysis_cache[text, offset]


def analyse_answer(source: str, register: Register | None) -> Answer:
    canonical = build_canonical_text(source)
    # The final full stop is a word of its own even where the analyser joins it to a symbol.
    stop_index = len(canonical.text) - 1
    morphemes, _ = analyse_morphemes(canonical.text)
    morphemes = [item for item in morphemes if item.end_index <= stop_index]
    morphemes.append(Morpheme(".", "SF", stop_index, stop_index + 1, is_unknown=False))
    return Answer(canonical, group_words(canonical.text, morphemes), register)
