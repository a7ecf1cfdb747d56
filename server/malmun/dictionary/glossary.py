"""Reads the built-in glossary under `content/glossary/`. See docs/dictionary.md."""

from dataclasses import replace
from functools import cache
from pathlib import Path
from typing import get_args

from pydantic import RootModel

from malmun.core.content_files import CONTENT_DIRECTORY, ContentError, read_content_file
from malmun.core.schemas import Text
from malmun.core.vocabulary import Language
from malmun.dictionary.entry import AFFIX_PARTS_OF_SPEECH, Entry, PartOfSpeech, build_lookup_key

EntryIndex = dict[tuple[str, PartOfSpeech], list[Entry]]

PARTS_OF_SPEECH: dict[str, PartOfSpeech] = {name: name for name in get_args(PartOfSpeech)}


class GlossaryFile(RootModel[list[Text]]):
    """Each item is `headword | part of speech | gloss`, optionally followed by `| example`."""


def parse_entry(line: str) -> Entry:
    fields = [field.strip() for field in line.split("|")]
    if len(fields) not in (3, 4) or not all(fields):
        raise ValueError("expected `headword | part of speech | gloss` and an optional `| example`")
    headword, part_of_speech, gloss, *examples = fields
    if part_of_speech not in PARTS_OF_SPEECH:
        raise ValueError(f"{part_of_speech!r} is not one of {', '.join(PARTS_OF_SPEECH)}")
    example = examples[0] if examples else None
    return Entry(headword, PARTS_OF_SPEECH[part_of_speech], gloss, example, "glossary")


def add_entry(index: EntryIndex, entry: Entry) -> None:
    # A headword such as 은/는 lists several spellings.
    for spelling in entry.headword.split("/"):
        key = (build_lookup_key(spelling), entry.part_of_speech)
        if key in index:
            raise ValueError(f"the {entry.part_of_speech} {spelling!r} is already defined")
        # A word is shown, played and saved in the spelling that was tapped.
        is_affix = entry.part_of_speech in AFFIX_PARTS_OF_SPEECH
        index[key] = [entry if is_affix else replace(entry, headword=spelling)]


def read_glossary(directory: Path) -> EntryIndex:
    """Raises ContentError, which names the file and the entry, on the first error."""
    index: EntryIndex = {}
    for path in sorted(directory.glob("*.yaml")):
        for line in read_content_file(path, GlossaryFile).root:
            try:
                add_entry(index, parse_entry(line))
            except ValueError as error:
                raise ContentError(path, repr(line), str(error)) from error
    return index


@cache
def get_glossary(language: Language) -> EntryIndex:
    return read_glossary(CONTENT_DIRECTORY / "glossary" / language)
