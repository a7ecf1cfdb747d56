"""Finds the words that a speaker repeats on restarting a phrase: "I can, I can swim"."""

from collections.abc import Hashable, Sequence

MAX_RESTART_LENGTH = 4


def list_fluent_indexes(words: Sequence[Hashable]) -> list[int]:
    """Return the indexes of `words`, without those of each run that is repeated at once."""
    indexes = []
    index = 0
    while index < len(words):
        if length := get_restart_length(words, index):
            index += length
        else:
            indexes.append(index)
            index += 1
    return indexes


def get_restart_length(words: Sequence[Hashable], start: int) -> int:
    """Return the length of the run at `start` that is repeated at once, or 0."""
    for end, word in enumerate(words[start + 1 : start + 1 + MAX_RESTART_LENGTH], start + 1):
        if word == words[start] and words[start:end] == words[end : 2 * end - start]:
            return end - start
    return 0
