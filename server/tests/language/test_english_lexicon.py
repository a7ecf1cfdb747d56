import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import pytest

from malmun.language import english_lexicon
from malmun.language.english_lexicon import read_entry
from malmun.language.english_lexicon_export import LOOKUP_FUNCTIONS, list_headwords, write_lexicon


@pytest.mark.parametrize("table", LOOKUP_FUNCTIONS)
def test_every_entry_equals_that_of_lemminflect_in_the_same_order(table):
    words = list_headwords()

    different_words = [
        word
        for word in words
        if list(read_entry(table, word).items()) != list(LOOKUP_FUNCTIONS[table](word).items())
    ]

    assert len(words) > 60_000
    assert different_words == []


@pytest.mark.parametrize("word", ["", "goed", "안녕", "' or ''='", "a\0"])
def test_unknown_word_has_an_empty_entry(word):
    assert read_entry("lemmas", word) == {}


def test_threads_share_the_lexicon():
    with ThreadPoolExecutor(4) as executor:
        entries = list(executor.map(partial(read_entry, "lemmas"), ["went", "mice"] * 500))

    assert entries == [{"VERB": ("go",)}, {"NOUN": ("mouse",)}] * 500


def test_export_replaces_a_file_with_a_readable_lexicon(tmp_path, monkeypatch):
    path = tmp_path / "lexicon.sqlite3"
    path.write_text("outdated")
    monkeypatch.setattr(english_lexicon, "LEXICON_PATH", path)
    monkeypatch.setattr(english_lexicon, "open_lexicon", english_lexicon.open_lexicon.__wrapped__)

    write_lexicon(path)

    assert read_entry("inflections", "be")["VBD"] == ("was", "were")


def test_application_does_not_import_lemminflect():
    script = "import sys, malmun.application; print('lemminflect' in sys.modules)"

    output = subprocess.check_output([sys.executable, "-c", script], cwd=Path(__file__).parents[2])

    assert output.strip() == b"False"
