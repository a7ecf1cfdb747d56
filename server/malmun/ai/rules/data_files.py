"""Reads the word lists and tables under `LANGUAGE/data/`."""

from pathlib import Path
from typing import TypeVar

from pydantic import RootModel

from malmun.core.content_files import read_content_file
from malmun.core.vocabulary import Language

PACKAGE_NAMES: dict[Language, str] = {"en": "english", "ko": "korean"}

Data = TypeVar("Data")


def get_data_path(language: Language, name: str) -> Path:
    return Path(__file__).parent / PACKAGE_NAMES[language] / "data" / f"{name}.yaml"


def read_rule_data(language: Language, name: str, data_type: type[Data]) -> Data:
    """Raises ContentError if the file does not fit `data_type`, such as `dict[str, str]`."""
    model = RootModel[data_type]  # type: ignore[valid-type]
    return read_content_file(get_data_path(language, name), model).root


def read_word_lists(language: Language, name: str) -> dict[str, frozenset[str]]:
    """Read a file that maps each list name to words separated by whitespace."""
    lists = read_rule_data(language, name, dict[str, str])
    return {list_name: frozenset(words.split()) for list_name, words in lists.items()}
