"""Finds what an English statement says about a mission's solution that its facts contradict."""

import re
from collections.abc import Iterator
from itertools import takewhile

from malmun.ai.feedback import Transcript
from malmun.ai.scoring.chosen_options import (
    CLAUSE_BOUNDARY_PATTERN,
    SENTENCE_END_PATTERN,
    Mention,
    is_list_separator,
    list_mentions,
)
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.word_lists import ENGLISH
from malmun.ai.solution import SolutionKey

# The patterns apply to lower-case words without punctuation or contractions.
# From a clause with one of these words, the subject may be another option, or hypothetical.
OTHER_SUBJECT_PATTERN = re.compile(
    r"\b(?:others?|another|rest|else|ones|some|first|second|if|otherwise|thought|wanted)\b"
    r"|\bone (?:of|is|was|has|had|costs?)\b|^one [a-z]+ (?:is|was|has|had|costs?)\b"
)
COMPARISON_PATTERN = re.compile(r"\b(?:than|unlike|like)(?: the)?$")
PREDICATE_PATTERN = re.compile(r"(?:is|was|has|had|does|can|costs?|takes?|closes|meets|only)\b")
# A claim with one of these words before or after it is denied, estimated or relative.
HEDGE_BEFORE_PATTERN = re.compile(
    r"\b(?:no|not|never|without|except|than|under|over|below|above|within|before|after|about"
    r"|around|almost|nearly|least|save[ds]?)\b"
)
HEDGE_AFTER_PATTERN = re.compile(
    r"(?:less|more|\w+er than|cheaper|earl\w+|later|left|under|to spare)\b"
)
UNCERTAIN_WORD = "something"


def has_wrong_fact(transcript: Transcript, key: SolutionKey) -> bool:
    """A fact is not wrong if it depends on words that the recogniser was unsure of."""
    certain_text = transcript.text
    for span in sorted(transcript.uncertain_spans, key=lambda each: -each.start_index):
        certain_text = (
            f"{certain_text[: span.start_index]} {UNCERTAIN_WORD} {certain_text[span.end_index :]}"
        )
    return all(
        any(has_false_claim(clause, key) for clause in list_solution_clauses(text, key))
        for text in {transcript.text, certain_text}
    )


def list_solution_clauses(text: str, key: SolutionKey) -> Iterator[str]:
    """Yield the clauses from each mention of the solution, as "it", up to the next subject."""
    # A subject lasts beyond its sentence, so a sentence's end is only a clause boundary here.
    mentions = list_mentions(SENTENCE_END_PATTERN.sub(" so ", text), key.option_phrases)
    for position, mention in enumerate(mentions):
        if mention.option_index != key.solution_index or (position and is_subordinate(mention)):
            continue
        clauses = [each.strip() for each in CLAUSE_BOUNDARY_PATTERN.split(mention.text_after)]
        # The words before a later mention may belong to the previous option.
        clauses[0] = f"{'' if position else mention.clause_before} it {clauses[0]}"
        following = mentions[position + 1] if position + 1 < len(mentions) else mention
        # In "it is $180 at B", the clause is about the option that ends it.
        if following.option_index != key.solution_index and not is_subject(following):
            clauses.pop()
        yield from takewhile(lambda clause: not OTHER_SUBJECT_PATTERN.search(clause), clauses)


def is_subordinate(mention: Mention) -> bool:
    """Whether `mention` is the B of "A and B are ..." or of "A is worse than B because ..."."""
    text = mention.text_before
    return (bool(text) and is_list_separator(text)) or bool(COMPARISON_PATTERN.search(text))


def is_subject(mention: Mention) -> bool:
    return bool(PREDICATE_PATTERN.match(mention.text_after))


def has_false_claim(clause: str, key: SolutionKey) -> bool:
    matcher = get_matcher(clause, "en")
    words = matcher.index.words
    true_offsets = {
        offset for start, end in matcher.find_all(key.true_values) for offset in range(start, end)
    }
    for start, end in matcher.find_all(key.claim_phrases):
        offsets = set(range(start, end))
        # The 30 of a true value does not make $230 true.
        is_true = offsets & true_offsets and ENGLISH.numbers.isdisjoint(
            words[offset] for offset in offsets - true_offsets
        )
        if not is_true and not is_hedged(words, start, end):
            return True
    return False


def is_hedged(words: list[str], start: int, end: int) -> bool:
    return bool(
        HEDGE_BEFORE_PATTERN.search(" ".join(words[:start]))
        or HEDGE_AFTER_PATTERN.match(" ".join(words[end:]))
    )
