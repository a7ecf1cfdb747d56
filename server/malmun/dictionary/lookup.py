"""Finds the entries of a tapped word."""

import unicodedata
from collections.abc import Mapping
from dataclasses import dataclass

from malmun.core.vocabulary import Language
from malmun.dictionary import english, korean
from malmun.dictionary.analysis import Analysis, Candidate, Segment
from malmun.dictionary.entry import Entry, PartOfSpeech

EntryMapping = Mapping[tuple[str, PartOfSpeech], list[Entry]]

# Characters on each side of the tapped one that are analysed, which bounds the time of a look-up.
CONTEXT_LENGTH = 200
MAX_ENTRY_COUNT = 4
EXPRESSION_PARTS_OF_SPEECH: tuple[PartOfSpeech, ...] = (
    "expression",
    "name",
    "noun",
    "verb",
    "adjective",
    "adverb",
)


@dataclass(frozen=True)
class LookupResult:
    # The most probable first. Empty for an unknown word.
    entries: list[Entry]
    affixes: list[Entry]
    # False if the word, or one stem of a compound, has no entry.
    is_resolved: bool


def analyse_word(language: Language, text: str, index: int) -> Analysis:
    """Analyses the word that contains the code point at `index` of `text`."""
    start_index = max(0, index - CONTEXT_LENGTH)
    context = unicodedata.normalize("NFC", text[start_index : index + CONTEXT_LENGTH])
    context_index = len(unicodedata.normalize("NFC", text[start_index : index + 1])) - 1
    analyse = english.analyse_word if language == "en" else korean.analyse_word
    return analyse(context, context_index)


def find_entries(candidate: Candidate, index: EntryMapping) -> list[Entry]:
    keys = ((candidate.key, part_of_speech) for part_of_speech in candidate.parts_of_speech)
    return next((index[key] for key in keys if key in index), [])


def resolve_segment(segment: Segment, index: EntryMapping) -> tuple[list[Entry], int]:
    """Returns the entries of the best headwords at `segment`, and how many segments they cover."""
    matches = [(each, entry) for each in segment.candidates for entry in find_entries(each, index)]
    if not matches:
        return [], 1
    segment_count = matches[0][0].segment_count
    entries = [entry for each, entry in matches if each.segment_count == segment_count]
    return sorted(entries, key=lambda entry: entry.source != "glossary"), segment_count


def find_expression(analysis: Analysis, index: EntryMapping) -> Entry | None:
    candidates = (Candidate(key, EXPRESSION_PARTS_OF_SPEECH) for key in analysis.expression_keys)
    entries = [entry for candidate in candidates for entry in find_entries(candidate, index)]
    return min(entries, key=lambda entry: entry.source != "glossary", default=None)


def resolve_word(analysis: Analysis, index: EntryMapping) -> LookupResult:
    entries: list[Entry] = []
    affixes: list[Entry] = []
    is_resolved = True
    segment_index = 0
    while segment_index < len(analysis.segments):
        segment = analysis.segments[segment_index]
        matches, segment_count = resolve_segment(segment, index)
        if segment.is_affix and segment_index > 0:
            affixes += matches[:1]
        else:
            entries += matches
            is_resolved = is_resolved and bool(matches)
        segment_index += segment_count

    expression = find_expression(analysis, index)
    if expression:
        # Many imported word sequences are literal translations, so they follow the word itself.
        entries.insert(0 if expression.source == "glossary" else 1, expression)
        is_resolved = True
    unique_entries = list(dict.fromkeys(entries))[:MAX_ENTRY_COUNT]
    return LookupResult(unique_entries, affixes, is_resolved and bool(entries))
