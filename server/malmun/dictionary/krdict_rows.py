"""Converts a krdict entry to rows of `imported_entries`, for both directions."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from malmun.core.schemas import MAX_TEXT_LENGTH
from malmun.core.vocabulary import Language
from malmun.dictionary.entry import (
    AFFIX_PARTS_OF_SPEECH,
    MAX_EXPRESSION_WORD_COUNT,
    PartOfSpeech,
    build_lookup_key,
)
from malmun.dictionary.krdict import KrdictEntry, Sense

PARTS_OF_SPEECH: dict[str, PartOfSpeech] = {
    "명사": "noun",
    "의존 명사": "bound_noun",
    "대명사": "pronoun",
    "수사": "numeral",
    "동사": "verb",
    "형용사": "adjective",
    "보조 동사": "auxiliary",
    "보조 형용사": "auxiliary",
    "부사": "adverb",
    "관형사": "determiner",
    "감탄사": "interjection",
    "조사": "particle",
    "어미": "ending",
    "접사": "suffix",
}
ENGLISH_PARTS_OF_SPEECH: dict[PartOfSpeech, PartOfSpeech] = {
    "bound_noun": "noun",
    "determiner": "adjective",
}
# The "equivalent" of these is a romanisation, such as "reul" for 를.
ROMANISED_PARTS_OF_SPEECH = AFFIX_PARTS_OF_SPEECH | {"auxiliary"}
NO_EQUIVALENT = "(no equivalent expression)"
REMARK_PATTERN = re.compile(r"\([^)]*\)|\[[^]]*\]")
MAX_SENSE_COUNT = 3

# A rank adds these, so the first equivalent of a beginner's word's first sense has rank 0.
LEVEL_RANKS = {"초급": 0, "중급": 4, "고급": 8}
UNGRADED_RANK = 12
SENSE_RANK_STEP = 3
EQUIVALENT_RANK_STEP = 2


class EntryRow(NamedTuple):
    lang: Language
    lookup_key: str
    source_key: str
    headword: str
    part_of_speech: PartOfSpeech
    gloss: str
    example: str | None
    rank: int


def get_part_of_speech(entry: KrdictEntry) -> PartOfSpeech:
    return PARTS_OF_SPEECH.get(entry.part_of_speech, "expression")


def has_equivalents(entry: KrdictEntry, sense: Sense) -> bool:
    is_romanised = get_part_of_speech(entry) in ROMANISED_PARTS_OF_SPEECH
    is_grammar_pattern = entry.headword.startswith("-")
    return not (is_romanised or is_grammar_pattern or sense.equivalents in ("", NO_EQUIVALENT))


def build_gloss(entry: KrdictEntry) -> str:
    glosses = (
        sense.equivalents.replace(";", ",") if has_equivalents(entry, sense) else sense.definition
        for sense in entry.senses
    )
    unique_glosses = dict.fromkeys(gloss.rstrip(".") for gloss in glosses if gloss)
    # The gloss becomes the front of a review item, which has this limit.
    return "; ".join(list(unique_glosses)[:MAX_SENSE_COUNT])[:MAX_TEXT_LENGTH]


def build_korean_rows(entry: KrdictEntry) -> Iterator[EntryRow]:
    gloss = build_gloss(entry)
    if not gloss:
        return
    for variant_index, spelling in enumerate([entry.headword, *entry.variants]):
        yield EntryRow(
            lang="ko",
            lookup_key=build_lookup_key(spelling),
            source_key=entry.source_key,
            headword=entry.headword,
            part_of_speech=get_part_of_speech(entry),
            gloss=gloss,
            example=entry.example,
            rank=LEVEL_RANKS.get(entry.level, UNGRADED_RANK) + variant_index,
        )


def build_english_rows(entry: KrdictEntry) -> Iterator[EntryRow]:
    part_of_speech = get_part_of_speech(entry)
    for sense_index, sense in enumerate(entry.senses):
        if not has_equivalents(entry, sense):
            continue
        sense_rank = LEVEL_RANKS.get(entry.level, UNGRADED_RANK) + SENSE_RANK_STEP * sense_index
        for index, equivalent in enumerate(REMARK_PATTERN.sub(" ", sense.equivalents).split(";")):
            words = equivalent.split()
            if 0 < len(words) <= MAX_EXPRESSION_WORD_COUNT:
                yield EntryRow(
                    lang="en",
                    lookup_key=build_lookup_key(equivalent),
                    source_key=entry.source_key,
                    headword=" ".join(words),
                    part_of_speech=ENGLISH_PARTS_OF_SPEECH.get(part_of_speech, part_of_speech),
                    gloss=entry.headword,
                    example=None,
                    rank=sense_rank + EQUIVALENT_RANK_STEP * index,
                )
