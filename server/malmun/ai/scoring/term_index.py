"""A text as the set of terms that a phrase can match in it."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field

# Start and end offset: in words for English, in characters without spaces for Korean.
Range = tuple[int, int]
# The keys that must follow one another for one spelling of a term: ("i", "would") for "i'd".
KeySequence = tuple[str, ...]
# The grammatical classes of two adjacent words: ("the", "NN").
ClassPair = tuple[str, str]

MAX_LITERAL_LENGTH = 12
MAX_LITERAL_PREFIX_LENGTH = 2


@dataclass(frozen=True, slots=True)
class ContentWord:
    """A word that carries topic, with every dictionary form that it can have."""

    lemmas: frozenset[str]
    offset: int


@dataclass(kw_only=True)
class WordIndex:
    # The normalised words, in order.
    words: list[str] = field(default_factory=list)
    # What a shuffle leaves unchanged: English words, or Korean syllables, since the analyser
    # divides a shuffled Korean text into other words.
    unit_counts: Counter[str] = field(default_factory=Counter)
    content_words: list[ContentWord] = field(default_factory=list)


@dataclass
class TermIndex(WordIndex):
    # The longest distance that `...` bridges, in offsets.
    max_gap: int
    # English: content words without a number. Korean: without a particle or an ending, weighted.
    bare_word_count: int = 0
    # English: a subject before a verb. Korean: a case particle before the final predicate.
    has_clause: bool = False
    # Adjacent word pairs that the language's grammar does not allow.
    order_violation_count: int = 0
    # One entry per word boundary, including both ends of the text: its coarse and its fine pair.
    class_pairs: list[tuple[ClassPair, ClassPair]] = field(default_factory=list)
    ranges_by_key: defaultdict[str, set[Range]] = field(default_factory=lambda: defaultdict(set))
    # Start to end offset of each word that may stand between two terms of a phrase.
    skippable_ranges: dict[int, int] = field(default_factory=dict)
    # Korean only: a key also matches as a substring of this text. Each offset at which it may start
    # is listed under the shortest key that matches there, of one or two characters.
    literal_text: str = ""
    literal_starts_by_prefix: dict[str, list[int]] = field(default_factory=dict)

    def find_key(self, key: str) -> set[Range]:
        """Return the ranges at which `key` occurs. The caller must not modify the set."""
        ranges = self.ranges_by_key.get(key, set())
        if key not in self.literal_text or len(key) > MAX_LITERAL_LENGTH:
            return ranges
        return ranges | {
            (start, start + len(key))
            for prefix in {key[:1], key[:MAX_LITERAL_PREFIX_LENGTH]}
            for start in self.literal_starts_by_prefix.get(prefix, ())
            if self.literal_text.startswith(key, start)
        }

    def list_next_offsets(self, offset: int) -> list[int]:
        """Return the offsets at which a term may start when the previous one ends at `offset`."""
        offsets = [offset]
        while offsets[-1] in self.skippable_ranges:
            offsets.append(self.skippable_ranges[offsets[-1]])
        return offsets
