"""Tells the option that an English statement chooses from the options that it only discusses."""

import re
from dataclasses import dataclass
from enum import IntEnum

from malmun.ai.scoring.phrases import get_matcher

# A word further from an option than this is about something else.
MAX_PREDICATE_WORDS = 6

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
    rf"\b(?:{CHOICE_VERBS}"
    r"|(?:answer|solution|decision|best|our|problem|cause)(?: \w+){0,2} (?:is|was)"
    r"|only|leaves|left|to change|to replace|must be|had to be)(?: \w+){0,5}$"
)
CHOICE_AFTER_PATTERN = re.compile(
    r"\b(?:best|better|only|perfect|answer|choice|winner|fits?|works?|worked|suits?|right)\b"
)
REJECTION_BEFORE_PATTERN = re.compile(
    r"\b(?:(?:not|never)(?: \w+){0,4}|(?:rule[ds]?|cross\w*) out|reject\w*|eliminat\w*|exclud\w*"
    r"|avoid\w*|drop\w*|instead of|than|except|over|unlike|neither|nor)(?: the| a)?$"
)
FAULTS = "too|wrong|bad|impossible|ruled out|sold out|full|closed|busy|expensive|cancell?ed|lied"
DENIED_FAULT_PATTERN = re.compile(rf"\b(?:not|never)(?: (?:{FAULTS}))+\b")
REJECTION_AFTER_PATTERN = re.compile(
    rf"\b(?:{FAULTS}"
    r"|not (?:\w+ )?(?:work|fit|suit|good|ok|okay|possible|right|answer|choice|option|enough))\b"
)
# "It has no stairs" can praise an option or fault it.
NEGATION_PATTERN = re.compile(r"\b(?:no|not|never|without)\b")
TENTATIVE_PATTERN = re.compile(r"\b(?:first|initially|almost|nearly|wanted|if)\b")
CONTRAST_PATTERN = re.compile(r"\b(?:but|however)\b")
LIST_SEPARATOR_PATTERN = re.compile(r"(?:(?:and|or|also|maybe|the|a|on|at|one)(?: |$))*")
CONJUNCTION_PATTERN = re.compile(r"\b(?:and|or)\b")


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

    @property
    def clause_before(self) -> str:
        return CLAUSE_BOUNDARY_PATTERN.split(self.text_before)[-1].strip()

    @property
    def clause_after(self) -> str:
        clause = CLAUSE_BOUNDARY_PATTERN.split(self.text_after)[0]
        return " ".join(clause.split()[:MAX_PREDICATE_WORDS])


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


def read_stances(mentions: list[Mention]) -> list[tuple[int, Stance]]:
    stances = [read_stance(mention) for mention in mentions]
    # In "A, B and C are full", the earlier items take the stance of the last.
    is_in_list = False
    for position in reversed(range(len(mentions) - 1)):
        gap = mentions[position].text_after
        is_in_list = is_list_separator(gap) and (
            is_in_list or bool(CONJUNCTION_PATTERN.search(gap))
        )
        if is_in_list and stances[position] == Stance.NAMED:
            stances[position] = stances[position + 1]
    for position, mention in enumerate(mentions):
        # In "we chose A, B or C", the later items take the stance of the first.
        is_bare = is_list_separator(mention.text_before) and is_list_separator(mention.clause_after)
        if position > 0 and is_bare and stances[position] == Stance.NAMED:
            stances[position] = stances[position - 1]
        # In "we chose A but it was full, so we took B", the first choice is withdrawn.
        if CONTRAST_PATTERN.search(mention.text_after) and Stance.CHOSEN in stances[position + 1 :]:
            stances[position] = min(stances[position], Stance.NAMED)
    return [(each.option_index, stance) for each, stance in zip(mentions, stances, strict=True)]


def is_list_separator(text: str) -> bool:
    return bool(LIST_SEPARATOR_PATTERN.fullmatch(text))


def read_stance(mention: Mention) -> Stance:
    before, after = mention.clause_before, DENIED_FAULT_PATTERN.sub("", mention.clause_after)
    if REJECTION_BEFORE_PATTERN.search(before):
        return Stance.REJECTED
    is_tentative = TENTATIVE_PATTERN.search(before) or TENTATIVE_PATTERN.fullmatch(after)
    if CHOICE_BEFORE_PATTERN.search(before) and not is_tentative:
        return Stance.CHOSEN
    if REJECTION_AFTER_PATTERN.search(after):
        return Stance.REJECTED
    if NEGATION_PATTERN.search(after):
        return Stance.NEGATED
    return Stance.PRAISED if CHOICE_AFTER_PATTERN.search(after) else Stance.NAMED
