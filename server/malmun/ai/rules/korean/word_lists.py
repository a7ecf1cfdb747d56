"""The word lists of `data/nouns.yaml`, `data/predicates.yaml` and `data/function_words.yaml`."""

from functools import cache

from malmun.ai.rules.data_files import read_word_lists

FILE_NAMES = ("nouns", "predicates", "function_words")


@cache
def load_word_lists() -> dict[str, frozenset[str]]:
    return {
        list_name: words
        for file_name in FILE_NAMES
        for list_name, words in read_word_lists("ko", file_name).items()
    }


@cache
def get_words(*list_names: str) -> frozenset[str]:
    """Return the union of the named lists. Predicates are listed as stems, without 다."""
    return frozenset().union(*(load_word_lists()[name] for name in list_names))
