"""What a situation's own texts say about an answer."""

import re
from collections import Counter
from dataclasses import dataclass
from functools import lru_cache
from itertools import pairwise

from malmun.ai.rubric import Rubric
from malmun.ai.scoring.korean_index import prefetch_morphemes
from malmun.ai.scoring.phrases import INDEXERS, get_matcher
from malmun.ai.scoring.term_index import WordIndex

# For each cache with a rubric in its key. Together they take about 50 KB a rubric.
RUBRIC_CACHE_SIZE = 64
SENTENCE_END_PATTERN = re.compile(r"(?<!\b[A-Z][a-z]\.)(?<!Mrs\.)(?<![ap]\.m\.)(?<=[.!?])\s+")


@dataclass(frozen=True)
class References:
    prompt_words: list[str]
    opening_line_words: list[str]
    # The words of everything that the learner sees before answering.
    shown_words: list[str]
    shown_lemmas: frozenset[str]
    # The lemmas of the model answers and the follow-up questions.
    answer_lemmas: frozenset[str]
    model_answer_unit_counts: list[Counter[str]]
    # The adjacent words in all of these texts.
    word_pairs: frozenset[tuple[str, str]]


def prefetch_indexes(text: str, rubric: Rubric) -> None:
    """Let the Korean analyser's threads work on `text` and `rubric` while the caller continues."""
    if rubric.language == "ko":
        prefetch_morphemes([text])
        prefetch_references(rubric)


@lru_cache(maxsize=RUBRIC_CACHE_SIZE)
def prefetch_references(rubric: Rubric) -> None:
    """The cache skips a recent `rubric`, whose result `get_references` still has."""
    prefetch_morphemes(list_reference_texts(rubric))


def list_reference_texts(rubric: Rubric) -> list[str]:
    follow_ups = " ".join(objective.follow_up for objective in rubric.objectives)
    return [rubric.title, rubric.prompt, rubric.opening_line, follow_ups, *rubric.model_answers]


@lru_cache(maxsize=RUBRIC_CACHE_SIZE)
def get_references(rubric: Rubric) -> References:
    indexes = INDEXERS[rubric.language].index_words(list_reference_texts(rubric))
    title, prompt, opening_line, follow_up_index, *model_answers = indexes
    return References(
        prompt_words=prompt.words,
        opening_line_words=opening_line.words,
        shown_words=title.words + prompt.words + opening_line.words,
        shown_lemmas=collect_lemmas(title, prompt, opening_line),
        answer_lemmas=collect_lemmas(follow_up_index, *model_answers),
        model_answer_unit_counts=[index.unit_counts for index in model_answers],
        word_pairs=frozenset(pair for index in indexes for pair in pairwise(index.words)),
    )


def collect_lemmas(*indexes: WordIndex) -> frozenset[str]:
    return frozenset(
        lemma for index in indexes for word in index.content_words for lemma in word.lemmas
    )


def is_backed_by_rubric(text: str, rubric: Rubric) -> bool:
    """Whether the words of `text` stand, in this order, in one of the model answers."""
    words = get_matcher(text, rubric.language).index.words
    separator = " " if rubric.language == "en" else ""
    wording = separator.join(["", *words, ""])
    return bool(words) and any(
        wording in separator.join(["", *get_matcher(answer, rubric.language).index.words, ""])
        for answer in rubric.model_answers
    )


@lru_cache(maxsize=RUBRIC_CACHE_SIZE)
def find_example_sentence(rubric: Rubric, objective_index: int) -> str:
    """Return a model answer's sentence that meets the objective, or else a whole model answer."""
    phrases = rubric.objectives[objective_index].phrases
    for answer in rubric.model_answers:
        for sentence in SENTENCE_END_PATTERN.split(answer):
            if get_matcher(sentence, rubric.language).has_any(phrases):
                return sentence
    return rubric.model_answers[0]
