"""Tells the option that an English statement chooses from the options that it only discusses."""

import re
from dataclasses import dataclass
from enum import IntEnum

from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.solution import SolutionKey

# A word further from an option than this is about something else.
MAX_PREDICATE_WORDS = 6

SENTENCE_END_PATTERN = re.compile(r"[.!?;](?:\s+|$)|\n")
# The patterns below apply to lower-case words without punctuation or contractions.
REASON_WORDS = r"because|since|as(?= (?:it|he|she|they|we|the)\b)"
CLAUSE_BOUNDARY_PATTERN = re.compile(
    rf"\b(?:{REASON_WORDS}|so|but|although|though|while|however"
    r"|then|therefore|which|and(?= (?:we|i|it|he|she|they)\b))\b"
)
REASON_START_PATTERN = re.compile(rf"\b(?:{REASON_WORDS}|although|though|given that)\b")
REASON_END_PATTERN = re.compile(r"\b(?:so|therefore|finally)\b")
CHOICE_VERBS = (
    r"cho[io]?[sc]\w*|pick\w*|decid\w*|select\w*|agree\w*|settle\w*|recommend\w*|hir\w*|book\w*"
    r"|opt\w*|propos\w*|suggest\w*|(?:go|going|went) (?:with|for)"
)
CHOICE_BEFORE_PATTERN = re.compile(
    rf"\b(?:(?<!is our )(?:{CHOICE_VERBS})"
    r"|(?:answer|solution|decision|best|our|problem|cause)(?: \w+){0,2} (?:is|was)"
    r"|to change|to replace|must be|had to be)(?: \w+){0,5}$"
)
CHOICE_AFTER_PATTERN = re.compile(r"\b(?:best|better|the only|perfect|answer|choice|winner)\b")
# The weak patterns also occur in facts ("the boss goes to the factory on Thursday"), so only these
# words may stand before the option, and the patterns do not apply within a reason.
LINKS = r"(?: (?:the|a|to|on|at|in|by|via|with|through))*$"
WEAK_CHOICE_BEFORE_PATTERN = re.compile(
    r"\b(?:(?:we|i|us|should)(?: (?:will|would|can|should|must|are|am|both|all|have|need|want|going"
    r"|to))* (?:go|going|tak\w+|took|meet\w*|buy\w*|bought|order\w*|stay\w*|us\w+|join\w*|fly\w*"
    rf"|do|doing|rent\w*|want|prefer|change)|only|leaves|left(?: it)?){LINKS}"
)
WEAK_PRAISE_BEFORE_PATTERN = re.compile(rf"\b(?:it (?:is|was)|free|(?:we|i) liked?){LINKS}")
WEAK_PRAISE_AFTER_PATTERN = re.compile(
    r"^should\b|\b(?:fits?|works?|worked|suits?|right|good|is our|the one|truth)\b"
)
CONCLUSION_PATTERN = re.compile(rf"\b(?:so|therefore)(?: it (?:is|was))?{LINKS}")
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
# "It is full on Sunday, but that is no problem" rejects nothing.
EXCUSE_PATTERN = re.compile(r"\bbut (?:(?!not )\w+ )*(?:ok|okay|fine|no problem|cho[io]?se it)$")
# "It has no stairs" can praise an option or fault it.
NEGATION_PATTERN = re.compile(r"\b(?:no|not|never|without)\b")
TENTATIVE_PATTERN = re.compile(r"\b(?:first|initially|almost|nearly|wanted|if)\b")
CONTRAST_PATTERN = re.compile(r"\b(?:but|however)\b")
LIST_SEPARATOR_PATTERN = re.compile(r"(?:(?:and|or|also|maybe|the|a|on|at|one)(?: |$))*")
CONJUNCTION_PATTERN = re.compile(r"\b(?:and|or)\b")


class Stance(IntEnum):
    REJECTED = 0
    NEGATED = 1
    # Within a reason: the B of "A, because B is far".
    CITED = 2
    NAMED = 3
    PRAISED = 4
    CHOSEN = 5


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


def find_chosen_options(text: str, key: SolutionKey) -> set[int]:
    """Returns the indexes of the options that `text` favours most. Several mean no decision."""
    sentences = SENTENCE_END_PATTERN.split(text)
    stances = [
        pair
        for sentence in sentences
        for pair in read_stances(list_mentions(sentence, key.option_phrases))
    ]
    rejected = {index for index, stance in stances if stance == Stance.REJECTED}
    candidates = [
        (index, stance)
        for index, stance in stances
        if stance == Stance.CHOSEN or index not in rejected
    ]
    best_stance = max((stance for _, stance in candidates), default=None)
    best_indexes = {index for index, stance in candidates if stance == best_stance}
    if best_stance == Stance.NAMED and len(best_indexes) > 1:
        return best_indexes & find_announced_options(sentences[0], key) or best_indexes
    return best_indexes


def find_announced_options(sentence: str, key: SolutionKey) -> set[int]:
    """Return the options of an opening that cites no clue, and so states the conclusion."""
    opening = REASON_START_PATTERN.split(sentence.lower())[0]
    matcher = get_matcher(opening, "en")
    if TENTATIVE_PATTERN.search(opening) or any(map(matcher.has_any, key.reason_phrases)):
        return set()
    return {mention.option_index for mention in list_mentions(opening, key.option_phrases)}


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
    stances = list(map(read_stance, mentions, list_reason_flags(mentions)))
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


def list_reason_flags(mentions: list[Mention]) -> list[bool]:
    """Return, for each mention of one sentence, whether it is within a clause of reason."""
    flags = []
    is_in_reason = False
    for position, mention in enumerate(mentions):
        # Without commas, a reason that opens the sentence has no known end, so it is ignored.
        text = mention.text_before if position else mention.text_before.partition(" ")[2]
        *ended_parts, last_part = REASON_END_PATTERN.split(text)
        is_continued = is_in_reason and not ended_parts
        is_in_reason = is_continued or bool(REASON_START_PATTERN.search(last_part))
        flags.append(is_in_reason)
    return flags


def read_stance(mention: Mention, is_in_reason: bool) -> Stance:
    before, after = mention.clause_before, DENIED_FAULT_PATTERN.sub("", mention.clause_after)
    if REJECTION_BEFORE_PATTERN.search(before):
        return Stance.REJECTED
    is_tentative = TENTATIVE_PATTERN.search(before) or TENTATIVE_PATTERN.fullmatch(after)
    is_choice = (
        CHOICE_BEFORE_PATTERN.search(before)
        or (not is_in_reason and WEAK_CHOICE_BEFORE_PATTERN.search(before))
        or (not mention.text_after and CONCLUSION_PATTERN.search(mention.text_before))
    )
    if is_choice and not is_tentative:
        return Stance.CHOSEN
    if REJECTION_AFTER_PATTERN.search(after) and not EXCUSE_PATTERN.search(mention.text_after):
        return Stance.REJECTED
    if NEGATION_PATTERN.search(after):
        return Stance.NEGATED
    if CHOICE_AFTER_PATTERN.search(after):
        return Stance.PRAISED
    if is_in_reason:
        return Stance.CITED
    if WEAK_PRAISE_BEFORE_PATTERN.search(before) or WEAK_PRAISE_AFTER_PATTERN.search(after):
        return Stance.NAMED if is_tentative else Stance.PRAISED
    return Stance.NAMED
