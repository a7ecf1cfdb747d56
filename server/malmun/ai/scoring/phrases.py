"""The phrase language of docs/content.md: parsing and matching."""

from collections import defaultdict
from dataclasses import dataclass, field
from functools import lru_cache

from malmun.ai.scoring import english_index, korean_index
from malmun.ai.scoring.phrase_sets import get_phrase_sets
from malmun.ai.scoring.term_index import KeySequence, Range, TermIndex
from malmun.core.vocabulary import Language

GAP = "..."
INDEXERS = {"en": english_index, "ko": korean_index}


class PhraseError(ValueError):
    pass


@dataclass(frozen=True, slots=True)
class Term:
    spellings: frozenset[KeySequence]
    set_names: tuple[str, ...]
    follows_gap: bool


# The parts between `&`, each a sequence of terms.
Phrase = tuple[tuple[Term, ...], ...]


@lru_cache(maxsize=1024)
def parse_phrase(phrase: str, language: Language) -> Phrase:
    """Raises PhraseError if `phrase` has an empty part or names an unknown set."""
    parts = tuple(parse_part(part, language) for part in phrase.split("&"))
    if not all(parts):
        raise PhraseError(f"phrase {phrase!r} has a part without a word")
    return parts


def parse_part(part: str, language: Language) -> tuple[Term, ...]:
    tokens = part.replace(GAP, f" {GAP} ").split()
    return tuple(
        parse_term(token, language, follows_gap=previous == GAP)
        for previous, token in zip(["", *tokens], tokens, strict=False)
        if token != GAP
    )


def parse_term(token: str, language: Language, *, follows_gap: bool) -> Term:
    indexer, phrase_sets = INDEXERS[language], get_phrase_sets(language)
    spellings: set[KeySequence] = set()
    set_names = []
    for alternative in token.split("|"):
        if alternative in indexer.CLASS_KEYS:
            spellings.add((alternative,))
        elif not alternative.startswith("$"):
            for synonym in phrase_sets.list_synonyms(alternative):
                spellings |= indexer.parse_term(synonym)
        elif alternative[1:] in phrase_sets.phrases_by_name:
            set_names.append(alternative[1:])
        else:
            raise PhraseError(f"no phrase set is named {alternative!r}")
    if not spellings and not set_names:
        raise PhraseError(f"term {token!r} has no word")
    return Term(frozenset(spellings), tuple(set_names), follows_gap)


@dataclass
class PhraseMatcher:
    """Finds phrases in one text."""

    index: TermIndex
    language: Language
    ranges_by_set_name: dict[str, set[Range]] = field(default_factory=dict)

    def has_any(self, phrases: tuple[str, ...]) -> bool:
        return any(self.find_phrase(phrase) for phrase in phrases)

    def find_all(self, phrases: tuple[str, ...]) -> set[Range]:
        return set().union(*map(self.find_phrase, phrases))

    def find_phrase(self, phrase: str) -> set[Range]:
        ranges: set[Range] = set()
        for part in parse_phrase(phrase, self.language):
            if not (part_ranges := self.find_part(part)):
                return set()
            ranges |= part_ranges
        return ranges

    def find_part(self, terms: tuple[Term, ...]) -> set[Range]:
        ranges = self.find_term(terms[0])
        for term in terms[1:]:
            if ranges:
                ranges = self.join_ranges(ranges, self.find_term(term), term.follows_gap)
        return ranges

    def find_term(self, term: Term) -> set[Range]:
        term_ranges: set[Range] = set()
        for keys in term.spellings:
            if ranges := self.index.find_key(keys[0]):
                for key in keys[1:]:
                    ranges = self.join_ranges(ranges, self.index.find_key(key), False)
                term_ranges |= ranges
        for name in term.set_names:
            if name not in self.ranges_by_set_name:
                phrases = get_phrase_sets(self.language).phrases_by_name[name]
                self.ranges_by_set_name[name] = self.find_all(phrases)
            term_ranges |= self.ranges_by_set_name[name]
        return term_ranges

    def join_ranges(self, left: set[Range], right: set[Range], allows_gap: bool) -> set[Range]:
        ends_by_start = defaultdict(list)
        for start, end in right:
            ends_by_start[start].append(end)
        return {
            (start, right_end)
            for start, end in left
            for offset in (
                range(end, end + self.index.max_gap + 1)
                if allows_gap
                else self.index.list_next_offsets(end)
            )
            for right_end in ends_by_start.get(offset, ())
        }


@lru_cache(maxsize=16)
def get_matcher(text: str, language: Language) -> PhraseMatcher:
    """The cache lets the analysis and the scoring of one answer share its index."""
    return PhraseMatcher(INDEXERS[language].index_text(text), language)
