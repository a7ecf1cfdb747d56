"""The named phrase lists and synonyms under `content/phrase_sets/`."""

import re
from collections import defaultdict
from dataclasses import dataclass
from functools import cache
from graphlib import CycleError, TopologicalSorter
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from malmun.core.content_files import CONTENT_DIRECTORY, ContentError, read_content_file
from malmun.core.vocabulary import Language

SET_NAME_PATTERN = re.compile(r"\$([\w-]+)")


class PhraseSetFile(BaseModel):
    model_config = ConfigDict(extra="forbid")

    sets: dict[str, tuple[str, ...]] = {}
    synonyms: tuple[tuple[str, ...], ...] = ()


@dataclass(frozen=True)
class PhraseSets:
    phrases_by_name: dict[str, tuple[str, ...]]
    synonyms_by_word: dict[str, set[str]]

    def list_synonyms(self, word: str) -> set[str]:
        """Return `word` and every word that shares a group with it."""
        return self.synonyms_by_word.get(word.lower(), {word})


@cache
def get_phrase_sets(language: Language) -> PhraseSets:
    return load_phrase_sets(CONTENT_DIRECTORY / "phrase_sets" / language)


def load_phrase_sets(directory: Path) -> PhraseSets:
    """Raises ContentError if a set is defined twice or contains itself."""
    phrases_by_name: dict[str, tuple[str, ...]] = {}
    synonyms_by_word = defaultdict[str, set[str]](set)
    for path in sorted(directory.glob("*.yaml")):
        phrase_set_file = read_content_file(path, PhraseSetFile)
        for name, phrases in phrase_set_file.sets.items():
            if name in phrases_by_name:
                raise ContentError(path, f"sets.{name}", "another file defines this set")
            phrases_by_name[name] = phrases
        for group in phrase_set_file.synonyms:
            for word in group:
                synonyms_by_word[word.lower()].update(group)

    references = {
        name: SET_NAME_PATTERN.findall(" ".join(phrases))
        for name, phrases in phrases_by_name.items()
    }
    try:
        TopologicalSorter(references).prepare()
    except CycleError as error:
        cycle = error.args[1]
        message = f"the set contains itself: {' > '.join(cycle)}"
        raise ContentError(directory, f"sets.{cycle[0]}", message) from error
    return PhraseSets(phrases_by_name, dict(synonyms_by_word))
