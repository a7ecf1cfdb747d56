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
    if words[start] not in words[start + 1 : start + 1 + MAX_RESTART_LENGTH]:
        return 0
    for length in range(1, MAX_RESTART_LENGTH + 1):
        end = start + length
        if words[start:end] == words[end : end + length]:
            return length
    return 0
