"""A small pattern language over labelled tokens.

A pattern is a sequence of elements, of which those in square brackets are the words to replace:

    subject=SINGULAR_SUBJECT ADVERB* [BASE&!PAST]

An element tests one token's labels. `a|b` needs either label, `!a|b` needs neither, and `&` joins
such conditions. The suffixes `?`, `*` and `+` repeat an element as in a regular expression, up to
MAX_REPEAT_COUNT times, which keeps matching linear. `name=` captures the matched words.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from malmun.ai.rules.english.tokens import Token

MAX_REPEAT_COUNT = 8
ANY_LABEL = "*"
REPEAT_RANGES = {"": (1, 1), "?": (0, 1), "*": (0, MAX_REPEAT_COUNT), "+": (1, MAX_REPEAT_COUNT)}
ELEMENT_PATTERN = re.compile(r"(?:(\w+)=)?([\w'~|&!-]+)([?*+]?)")


@dataclass(frozen=True, slots=True)
class Element:
    name: str | None
    required: tuple[frozenset[str], ...]
    excluded: frozenset[str]
    min_count: int
    max_count: int

    def accepts_token(self, token: Token) -> bool:
        return self.excluded.isdisjoint(token.labels) and not any(
            map(token.labels.isdisjoint, self.required)
        )


@dataclass(frozen=True)
class Match:
    target: list[Token]
    captures: dict[str, list[Token]]


@cache
def parse_labels(source: str) -> frozenset[str]:
    """Cached so that the patterns share their label sets."""
    return frozenset(filter(None, source.split("|")))


@cache
def parse_element(source: str) -> Element:
    parts = ELEMENT_PATTERN.fullmatch(source)
    if not parts:
        raise ValueError(f"Invalid pattern element {source!r}")
    name, expression, suffix = parts.groups()
    conditions = expression.split("&")
    required = tuple(parse_labels(item) for item in conditions if item[0] != "!")
    excluded = parse_labels("|".join(item[1:] for item in conditions if item[0] == "!"))
    return Element(name, required, excluded, *REPEAT_RANGES[suffix])


def get_leading_labels(elements: tuple[Element, ...]) -> Iterator[str]:
    """Yield labels of which the token next to be read has at least one, or else ANY_LABEL."""
    for element in elements:
        yield from element.required[0] if element.required else (ANY_LABEL,)
        if element.min_count:
            return
    yield ANY_LABEL


def match_elements(
    elements: tuple[Element, ...], tokens: list[Token], index: int, step: int
) -> list[list[Token]] | None:
    """Return the tokens that each element matches, reading from `index` in direction `step`."""
    if not elements:
        return []
    element = elements[0]
    matched: list[Token] = []
    while (
        len(matched) < element.max_count
        and 0 <= (position := index + step * len(matched)) < len(tokens)
        and element.accepts_token(tokens[position])
    ):
        matched.append(tokens[position])
    for count in range(len(matched), element.min_count - 1, -1):
        remainder = match_elements(elements[1:], tokens, index + step * count, step)
        if remainder is not None:
            return [matched[:count][::step], *remainder]
    return None


class Pattern:
    def __init__(self, source: str) -> None:
        left, target, right = (
            tuple(map(parse_element, part.split())) for part in re.split(r"[\[\]]", source)
        )
        self.target_length = len(target)
        self.backward_elements = left[::-1]
        self.forward_elements = target + right

    def match_at(self, tokens: list[Token], index: int) -> Match | None:
        """Match with the first replaced word at `index`."""
        backward = match_elements(self.backward_elements, tokens, index - 1, -1)
        if backward is None:
            return None
        forward = match_elements(self.forward_elements, tokens, index, 1)
        if forward is None:
            return None
        pairs = zip(self.backward_elements + self.forward_elements, backward + forward, strict=True)
        return Match(
            target=[token for group in forward[: self.target_length] for token in group],
            captures={element.name: group for element, group in pairs if element.name},
        )
