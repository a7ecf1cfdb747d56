"""Streams the entries of the XML export of 한국어기초사전 (krdict)."""

import html
import re
import unicodedata
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import cast

from lxml import etree

from malmun.dictionary.errors import InvalidExportError

CHUNK_SIZE = 64 * 1024
# XML forbids these, but the export has some. In UTF-8 they are never part of another character.
CONTROL_BYTES = bytes(code for code in range(0x20) if code not in b"\t\n\r")
# `html.unescape` alone would also rewrite text such as "cut&copy".
ENTITY_PATTERN = re.compile(r"&#?\w+;")
ENGLISH = "영어"

Element = etree._Element


@dataclass(frozen=True)
class Sense:
    # English equivalents, separated by semicolons.
    equivalents: str
    definition: str


@dataclass(frozen=True)
class KrdictEntry:
    headword: str
    variants: list[str]
    homonym_number: str
    # The labels of the export, such as 명사 and 초급. Empty where it has none.
    part_of_speech: str
    level: str
    senses: list[Sense]
    example: str | None

    @property
    def source_key(self) -> str:
        """Unlike the id of the export, which an idiom shares with its main word, this is unique."""
        return f"{self.headword}|{self.homonym_number}|{self.part_of_speech}"


def read_features(element: Element, path: str) -> list[str]:
    values = (feature.get("val", "") for feature in element.iterfind(path))
    # Some values are escaped twice: `&amp;apos;`.
    unescaped = (ENTITY_PATTERN.sub(lambda match: html.unescape(match[0]), each) for each in values)
    return [unicodedata.normalize("NFC", " ".join(each.split())) for each in unescaped if each]


def read_feature(element: Element, name: str) -> str:
    return next(iter(read_features(element, f"feat[@att='{name}']")), "")


def parse_entry(element: Element) -> KrdictEntry:
    senses = [
        Sense(read_feature(equivalent, "lemma"), read_feature(equivalent, "definition"))
        for equivalent in element.iterfind(f"Sense/Equivalent/feat[@val='{ENGLISH}']/..")
    ]
    examples = read_features(
        element, "Sense[1]/SenseExample/feat[@val='문장']/../feat[@att='example']"
    )
    variants = ",".join(read_features(element, "Lemma/feat[@att='variant']")).split(",")
    return KrdictEntry(
        headword=next(iter(read_features(element, "Lemma/feat[@att='writtenForm']")), ""),
        variants=[variant.strip() for variant in variants if variant.strip()],
        homonym_number=read_feature(element, "homonym_number"),
        part_of_speech=read_feature(element, "partOfSpeech"),
        level=read_feature(element, "vocabularyLevel"),
        senses=senses,
        example=min(examples, key=len, default=None),
    )


def iterate_elements(path: Path, report_progress: Callable[[int], None]) -> Iterator[Element]:
    # The DOCTYPE names a remote DTD, which must not be fetched.
    parser = etree.XMLPullParser(
        events=("start", "end"), load_dtd=False, no_network=True, resolve_entities=False
    )
    with path.open("rb") as file:
        while chunk := file.read(CHUNK_SIZE):
            parser.feed(chunk.translate(None, CONTROL_BYTES))
            for event, element in cast(Iterator[tuple[str, Element]], parser.read_events()):
                if event == "end" and element.tag == "LexicalEntry":
                    yield element
                    # Entries that have been read are removed, so that the tree does not grow.
                    element.clear()
                    while (previous := element.getprevious()) is not None:
                        cast(Element, element.getparent()).remove(previous)
                elif element.getparent() is None and element.tag != "LexicalResource":
                    raise InvalidExportError(path, f"its root element is <{element.tag}>")
            report_progress(len(chunk))
    parser.close()


def read_entries(path: Path, report_progress: Callable[[int], None]) -> Iterator[KrdictEntry]:
    """Yields the entries that have English senses, in constant memory.

    `report_progress` receives the size in bytes of each chunk read.
    Raises InvalidExportError if the file is malformed, truncated or has no such entry.
    """
    has_entries = False
    try:
        for entry in map(parse_entry, iterate_elements(path, report_progress)):
            if entry.headword and entry.senses:
                has_entries = True
                yield entry
    except etree.XMLSyntaxError as error:
        raise InvalidExportError(path, f"invalid UTF-8 XML ({error.msg})") from error
    if not has_entries:
        raise InvalidExportError(path, "no LexicalEntry has an English equivalent")
