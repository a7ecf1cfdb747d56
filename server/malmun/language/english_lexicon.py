"""Reads English lemmas and inflections from disk, because LemmInflect's tables take 55 MB."""

import sqlite3
from functools import cache
from pathlib import Path
from threading import Lock
from typing import Literal

# Written by `python -m malmun update-english-lexicon`.
LEXICON_PATH = Path(__file__).parent / "data" / "english_lexicon.sqlite3"
PAGE_CACHE_KIBIBYTES = 256
CONNECTION_LOCK = Lock()

Table = Literal["lemmas", "inflections"]
# Maps a part of speech or a Penn Treebank tag to word forms, the commonest first.
Entry = dict[str, tuple[str, ...]]


def encode_entry(entry: Entry) -> str:
    """Return text such as "VBD:was/were;VBG:being"."""
    return ";".join(f"{tag}:{'/'.join(forms)}" for tag, forms in entry.items())


def decode_entry(text: str) -> Entry:
    fields = (field.split(":") for field in text.split(";"))
    return {tag: tuple(forms.split("/")) for tag, forms in fields}


@cache
def open_lexicon() -> sqlite3.Connection:
    uri = f"{LEXICON_PATH.as_uri()}?mode=ro&immutable=1"
    connection = sqlite3.connect(uri, uri=True, check_same_thread=False)
    connection.execute(f"PRAGMA cache_size = -{PAGE_CACHE_KIBIBYTES}")
    return connection


def read_entry(table: Table, word: str) -> Entry:
    """`word` is in lower case. The entry of an unknown word is empty."""
    with CONNECTION_LOCK:
        cursor = open_lexicon().execute(f"SELECT entry FROM {table} WHERE word = ?", (word,))
        row = cursor.fetchone()
    return decode_entry(row[0]) if row else {}
