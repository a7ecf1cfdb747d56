"""Tells the option that an English statement chooses from the options that it only discusses."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum

from malmun.ai.scoring.phrases import get_matcher

SENTENCE_END_PATTERN = re.compile(r"[.!?;](?:\s+|$)|\n")
# The patterns below apply to lower-case words without punctuation or contractions.
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r"\b(?:because|since|as(?= (?:it|he|she|they|we|the)\b)|so|but|although|though|while|however"
    r"|then|therefore|which|and(?= (?:we|i|it|he|she|they)\b))\b"
)
CHOICE_VERBS = (
    r"cho[io]?[sc]\w*|pick\w*|decid\w*|select\w*|agree\w*|settle\w*|recommend\w*|hir\w*|book\w*"
    r"|opt\w*|order\w*|buy|bought|take|took|meet|go|going|went"
)
CHOICE_BEFORE_PATTERN = re.compile(
    rf"\b(?:{CHOICE_VERBS}|(?:answer|solution|decision|best)(?: \w+){{0,2}} (?:is|was)"
    r"|only|leaves|left|must be|had to be)(?: \w+){0,5}$"
)
CHOICE_AFTER_PATTERN = re.compile(
    r"\b(?:best|better|only|perfect|answer|choice|winner|fits?|works?|worked|suits?|right)\b"
)
REJECTION_BEFORE_PATTERN = re.compile(
    r"\b(?:(?:not|never)(?: \w+){0,4}|(?:ruled?|cross\w*) out|reject\w*|eliminat\w*|exclud\w*"
    r"|avoid\w*|drop\w*|instead of|than|except|over|unlike|neither|nor)(?: the| a)?$"
)
REJECTION_AFTER_PATTERN = re.compile(
    r"\b(?:too|wrong|bad|impossible|ruled out|sold out|full|closed|busy"
    r"|not (?:\w+ )?(?:work|fit|suit|good|ok|okay|possible|right|answer|choice|option|enough))\b"
)
# "It has no stairs" can praise an option or fault it.
NEGATION_PATTERN = re.compile(r"\b(?:no|not|never|without)\b")
TENTATIVE_PATTERN = re.compile(r"\b(?:first|initially|almost|nearly|wanted|maybe|perhaps)\b")
LIST_SEPARATOR_PATTERN = re.compile(r"(?:(?:and|or|also|maybe|the|a|on|at)(?: |$))*")


class Stance(IntEnum):
    REJECTED = 0
    NEGATED = 1
    NAMED = 2
    PRAISED = 3
    CHOSEN = 4


@dataclass(frozen=True)
class Mention:
    option_index: int
    # The words between this mention and its neighbours, within the sentence.
    text_before: str
    text_after: str


def find_chosen_options(text: str, option_phrases: tuple[tuple[str, ...], ...]) -> set[int]:
    """Returns the indexes of the options that `text` favours most. Several mean no decision."""
    stances = [
        pair
        for sentence in SENTENCE_END_PATTERN.split(text)
        for pair in read_stances(list_mentions(sentence, option_phrases))
    ]
    rejected = {index for index, stance in stances if stance == Stance.REJECTED}
    candidates = [
        (index, stance)
        for index, stance in stances
        if stance == Stance.CHOSEN or index not in rejected
    ]
    best_stance = max((stance for _, stance in candidates), default=None)
    return {index for index, stance in candidates if stance == best_stance}


def list_mentions(sentence: str, option_phrases: tuple[tuple[str, ...], ...]) -> list[Mention]:
    matcher = get_matcher(sentence, "en")
    words = matcher.index.words
    matches = sorted(
        (start, -end, index)
        for index, phrases in enumerate(option_phrases)
        for start, end in matcher.find_all(phrases)
    )
    # The longest match at each position wins.
    gaps, indexes, offset = [], [], 0
    for start, negated_end, index in matches:
        if start >= offset:
            gaps.append(" ".join(words[offset:start]))
            indexes.append(index)
            offset = -negated_end
    gaps.append(" ".join(words[offset:]))
    return list(map(Mention, indexes, gaps, gaps[1:]))


def read_stances(mentions: list[Mention]) -> Iterator[tuple[int, Stance]]:
    """In a bare list such as "A, B or C", each item has the stance of the one before it."""
    stance = Stance.NAMED
    for position, mention in enumerate(mentions):
        before = CLAUSE_BOUNDARY_PATTERN.split(mention.text_before)[-1].strip()
        after = CLAUSE_BOUNDARY_PATTERN.split(mention.text_after)[0].strip()
        is_list_item = position > 0 and all(
            LIST_SEPARATOR_PATTERN.fullmatch(text) for text in (mention.text_before, after)
        )
        if not is_list_item:
            stance = read_stance(before, after)
        yield mention.option_index, stance


def read_stance(before: str, after: str) -> Stance:
    if REJECTION_BEFORE_PATTERN.search(before):
        return Stance.REJECTED
    if CHOICE_BEFORE_PATTERN.search(before) and not TENTATIVE_PATTERN.search(before):
        return Stance.CHOSEN
    if REJECTION_AFTER_PATTERN.search(after):
        return Stance.REJECTED
    if NEGATION_PATTERN.search(after):
        return Stance.NEGATED
    return Stance.PRAISED if CHOICE_AFTER_PATTERN.search(after) else Stance.NAMED
