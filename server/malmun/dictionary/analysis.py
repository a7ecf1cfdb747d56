"""What a tapped word can be, before any entry is consulted."""

import re
from dataclasses import dataclass

from malmun.dictionary.entry import MAX_EXPRESSION_WORD_COUNT, PartOfSpeech

# Words that punctuation separates are never part of one expression.
CLAUSE_BOUNDARY_PATTERN = re.compile(r"[^\w\s-]|\n")


@dataclass(frozen=True)
class Candidate:
    key: str
    # In order of preference. Only the first one that has an entry is used.
    parts_of_speech: tuple[PartOfSpeech, ...]
    # How many segments the headword covers: 예약하다 covers 예약 and 하.
    segment_count: int = 1


@dataclass(frozen=True)
class Segment:
    """A morpheme, with the headwords that can start at it, the most probable first."""

    candidates: tuple[Candidate, ...]
    is_affix: bool = False


@dataclass(frozen=True)
class Analysis:
    tapped_form: str
    segments: tuple[Segment, ...] = ()
    # The word sequences around the tapped word that could be an expression, longest first.
    expression_keys: tuple[str, ...] = ()

    @property
    def lookup_keys(self) -> set[str]:
        keys = {candidate.key for segment in self.segments for candidate in segment.candidates}
        return keys | set(self.expression_keys)


def list_expression_slices(word_index: int, word_count: int) -> list[slice]:
    """Every sequence of two or more words that contains `word_index`, longest first."""
    return [
        slice(start_index, start_index + length)
        for length in range(MAX_EXPRESSION_WORD_COUNT, 1, -1)
        for start_index in range(max(0, word_index - length + 1), word_index + 1)
        if start_index + length <= word_count
    ]


def find_span_index(spans: list[tuple[int, int]], text_index: int) -> int | None:
    """None if `text_index` is between words."""
    return next(
        (index for index, (start, end) in enumerate(spans) if start <= text_index < end), None
    )


def find_clause(text: str, spans: list[tuple[int, int]], span_index: int) -> slice:
    """The `spans` of `text` that no punctuation separates from the one at `span_index`."""

    def is_joined_to_previous(index: int) -> bool:
        return not CLAUSE_BOUNDARY_PATTERN.search(text, spans[index - 1][1], spans[index][0])

    start_index, end_index = span_index, span_index + 1
    while start_index > 0 and is_joined_to_previous(start_index):
        start_index -= 1
    while end_index < len(spans) and is_joined_to_previous(end_index):
        end_index += 1
    return slice(start_index, end_index)
