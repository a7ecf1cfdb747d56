"""The closed word classes that scoring uses, from `data/`."""

from pathlib import Path

from pydantic import BaseModel

from malmun.core.content_files import read_content_file

DATA_DIRECTORY = Path(__file__).with_name("data")


class EnglishWordLists(BaseModel):
    articles: frozenset[str]
    subject_pronouns: frozenset[str]
    object_pronouns: frozenset[str]
    modals: frozenset[str]
    auxiliaries: frozenset[str]
    prepositions: frozenset[str]
    conjunctions: frozenset[str]
    skippable: frozenset[str]
    numbers: frozenset[str]
    generic: frozenset[str]
    expansions: dict[str, str]


class KoreanWordLists(BaseModel):
    counters: tuple[str, ...]
    generic: frozenset[str]


ENGLISH = read_content_file(DATA_DIRECTORY / "english.yaml", EnglishWordLists)
KOREAN = read_content_file(DATA_DIRECTORY / "korean.yaml", KoreanWordLists)
