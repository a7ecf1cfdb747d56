from dataclasses import dataclass
from typing import Literal

from malmun.language.english import APOSTROPHES

PartOfSpeech = Literal[
    "noun",
    "name",
    "bound_noun",
    "pronoun",
    "numeral",
    "verb",
    "auxiliary",
    "adjective",
    "adverb",
    "determiner",
    "preposition",
    "conjunction",
    "interjection",
    "expression",
    "particle",
    "ending",
    "suffix",
]
Source = Literal["glossary", "krdict"]

AFFIX_PARTS_OF_SPEECH = frozenset({"particle", "ending", "suffix"})
MAX_EXPRESSION_WORD_COUNT = 4


@dataclass(frozen=True)
class Entry:
    headword: str
    part_of_speech: PartOfSpeech
    # In the other language: Korean for an English headword, English for a Korean one.
    gloss: str
    example: str | None
    source: Source


def build_lookup_key(headword: str) -> str:
    """Equal for spellings that differ only in letter case, hyphens or the style of apostrophe."""
    return " ".join(headword.translate(APOSTROPHES).lower().replace("-", " ").split())
