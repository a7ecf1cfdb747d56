"""Recognises answers that must not pass, whichever phrases they hold."""

import re
from itertools import pairwise

from malmun.ai.rubric import CapReason, Rubric
from malmun.ai.scoring.phrases import PhraseMatcher, get_matcher
from malmun.ai.scoring.references import References, get_references
from malmun.ai.scoring.term_index import TermIndex
from malmun.core.vocabulary import Language, Level
from malmun.language.korean import SYLLABLE_PATTERN

LATIN_LETTER_PATTERN = re.compile("[A-Za-z]")
LETTER_PATTERN = re.compile(r"[^\W\d_]")
# A syllable holds two or three letters, and a Korean answer often names Latin-script brands.
SYLLABLE_WEIGHT = 3

MIN_WORD_COUNTS: dict[Level, int] = {"A1": 2, "A2": 3, "B1": 6, "B2": 9, "C1": 11}

COPIED_RUN_LENGTH = 3
RECITED_PROMPT_SHARE = 0.6

MIN_ORDER_VIOLATION_COUNT = 2
MIN_ORDER_VIOLATION_RATE = 0.09
MIN_SHUFFLE_LENGTH = 5
SHUFFLE_UNIT_SHARE = 0.85
SHUFFLE_PAIR_SHARE = 0.55
SUSPECT_PAIR_SHARE = 0.7

MIN_TOPIC_SHARE = 0.3


def find_invalid_reason(text: str, rubric: Rubric) -> CapReason | None:
    """Return why `text` is no attempt at an answer in the first place, or None."""
    if not is_target_language(text, rubric.language):
        return "wrong_language"
    index = get_matcher(text, rubric.language).index
    references = get_references(rubric)
    if is_copied_prompt(index.words, references, MIN_WORD_COUNTS[rubric.level]):
        return "copied_prompt"
    if has_broken_order(index) or is_shuffled_reference(index, references):
        return "scrambled"
    return None


def is_target_language(text: str, language: Language) -> bool:
    """Whether at least half of `text` is in the script of `language`."""
    syllable_count = len(SYLLABLE_PATTERN.findall(text))
    total = len(LETTER_PATTERN.findall(text)) + syllable_count * (SYLLABLE_WEIGHT - 1)
    if language == "ko":
        return syllable_count * SYLLABLE_WEIGHT * 2 >= total
    return len(LATIN_LETTER_PATTERN.findall(text)) * 2 >= total


def is_copied_prompt(words: list[str], references: References, min_word_count: int) -> bool:
    copied_count = count_copied_words(words, references.shown_words)
    own_count = len(words) - copied_count
    is_recited = copied_count >= RECITED_PROMPT_SHARE * len(references.prompt_words)
    # A recited prompt needs a whole answer beside it, not just a word or two.
    needed_count = min_word_count + 2 if is_recited and copied_count > 2 * own_count else 1
    return copied_count > 0 and own_count < needed_count


def count_copied_words(words: list[str], source_words: list[str]) -> int:
    source_runs = set(list_runs(source_words))
    copied_offsets = {
        start + offset
        for start, run in enumerate(list_runs(words))
        if run in source_runs
        for offset in range(COPIED_RUN_LENGTH)
    }
    return len(copied_offsets)


def list_runs(words: list[str]) -> list[tuple[str, ...]]:
    starts = range(len(words) - COPIED_RUN_LENGTH + 1)
    return [tuple(words[start : start + COPIED_RUN_LENGTH]) for start in starts]


def has_broken_order(index: TermIndex) -> bool:
    limit = max(MIN_ORDER_VIOLATION_COUNT, MIN_ORDER_VIOLATION_RATE * len(index.words))
    return index.order_violation_count >= limit


def is_shuffled_reference(index: TermIndex, references: References) -> bool:
    """Whether the text has the words of a model answer, but few of them in their own pairs."""
    words, own_counts = index.words, index.unit_counts
    if len(words) < MIN_SHUFFLE_LENGTH:
        return False
    pair_share = sum(pair in references.word_pairs for pair in pairwise(words)) / (len(words) - 1)
    # Korean word order is free enough that a new order alone proves little.
    max_pair_share = SUSPECT_PAIR_SHARE if index.order_violation_count else SHUFFLE_PAIR_SHARE
    return pair_share < max_pair_share and any(
        (own_counts & counts).total() >= SHUFFLE_UNIT_SHARE * (own_counts | counts).total()
        for counts in references.model_answer_unit_counts
    )


def is_too_short(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    return len(matcher.index.words) < MIN_WORD_COUNTS[rubric.level]


def is_on_topic(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    return rubric.is_open_question or measure_topic_share(matcher, rubric) >= MIN_TOPIC_SHARE


def measure_topic_share(matcher: PhraseMatcher, rubric: Rubric) -> float:
    """Return the share of content words that the situation's texts or objectives account for."""
    content_words = matcher.index.content_words
    if not content_words:
        return 1
    topic_lemmas = get_references(rubric).topic_lemmas
    # Only the ends of a match count: a gap in between holds arbitrary words.
    matched_offsets = {
        offset
        for objective in rubric.objectives
        for start, end in matcher.find_all(objective.phrases)
        for offset in (start, end - 1)
    }
    topic_count = sum(
        bool(word.lemmas & topic_lemmas) or word.offset in matched_offsets for word in content_words
    )
    return topic_count / len(content_words)
