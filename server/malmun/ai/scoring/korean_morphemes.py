"""Splits Korean text without spaces into morphemes, on the analyser's own threads."""

import re
from collections.abc import Iterable
from functools import cached_property, lru_cache
from typing import NamedTuple

from kiwipiepy import KiwiConfig, Token

from malmun.language.korean import get_analyser

# Without spaces, the analyser can read an unknown name and the sentences around it as one noun.
# A higher penalty for unknown words and analysis by sentence prevent that.
ANALYSER_CONFIG = KiwiConfig(oov_rule_scale=6)
# The lookahead spares words that start with 요, as in 저녁에 요리해요.
SENTENCE_PATTERN = re.compile(
    ".+?(?:[어아해세예에네까데래워와봐줘돼]요(?![리금일즘청구약소원가건령인점양])|니다|$)"
)
# Enough for one answer and the texts of its rubric.
SPLIT_JOB_CACHE_SIZE = 16


class Morpheme(NamedTuple):
    """An ending inside its stem's last syllable, such as -ㄹ in 갈, has an empty range."""

    form: str
    tag: str
    start: int
    end: int


class SplitJob:
    """Creating it queues `compact_text` for the analyser, and reading `morphemes` waits for it."""

    def __init__(self, compact_text: str) -> None:
        self._sentences = list(SENTENCE_PATTERN.finditer(compact_text))
        # Given a list, `tokenize` returns an iterator at once and analyses the items in parallel.
        self._token_lists = get_analyser().tokenize(
            [sentence.group() for sentence in self._sentences],
            oov_handling="rule",
            override_config=ANALYSER_CONFIG,
        )

    @cached_property
    def morphemes(self) -> list[Morpheme]:
        return build_morphemes(self._sentences, self._token_lists)


@lru_cache(maxsize=SPLIT_JOB_CACHE_SIZE)
def start_split_job(compact_text: str) -> SplitJob:
    """The cache lets a later call with the same `compact_text` collect the result."""
    return SplitJob(compact_text)


def split_morphemes(compact_text: str) -> list[Morpheme]:
    """The caller must not modify the list."""
    return start_split_job(compact_text).morphemes


def build_morphemes(
    sentences: list[re.Match[str]], token_lists: Iterable[list[Token]]
) -> list[Morpheme]:
    morphemes = []
    previous_end = 0
    for sentence, tokens in zip(sentences, token_lists, strict=True):
        for token in tokens:
            start = max(sentence.start() + token.start, previous_end)
            previous_end = max(sentence.start() + token.end, start)
            morphemes.append(Morpheme(token.form, token.tag, start, previous_end))
    return morphemes
