"""Writes the English lexicon from LemmInflect, which is a development dependency."""

import sqlite3
from collections.abc import Callable
from contextlib import closing
from pathlib import Path

import lemminflect
from lemminflect import config
from lemminflect.codecs.InflectionLUCodec import InflectionLUCodec
from lemminflect.codecs.LemmaLUCodec import LemmaLUCodec
from lemminflect.codecs.OverridesCodec import OverridesCodec

from malmun.language.english_lexicon import Entry, Table, encode_entry

LOOKUP_FUNCTIONS: dict[Table, Callable[[str], Entry]] = {
    "lemmas": lemminflect.getAllLemmas,
    "inflections": lemminflect.getAllInflections,
}


def list_headwords() -> list[str]:
    """LemmInflect has no function that lists its words, so they are read with its codecs."""
    words = {
        *LemmaLUCodec.load(config.lemma_lu_fn),
        *InflectionLUCodec.load(config.inflection_lu_fn),
        *OverridesCodec.load(config.lemma_overrides_fn),
        *OverridesCodec.load(config.infl_overrides_fn),
    }
    return sorted({word.lower() for word in words})


def write_lexicon(path: Path) -> None:
    words = list_headwords()
    path.unlink(missing_ok=True)
    with closing(sqlite3.connect(path)) as connection:
        for table, get_entry in LOOKUP_FUNCTIONS.items():
            connection.execute(
                f"CREATE TABLE {table} (word TEXT PRIMARY KEY, entry TEXT NOT NULL) WITHOUT ROWID"
            )
            rows = ((word, encode_entry(entry)) for word in words if (entry := get_entry(word)))
            connection.executemany(f"INSERT INTO {table} VALUES (?, ?)", rows)
        connection.commit()
        connection.execute("VACUUM")
