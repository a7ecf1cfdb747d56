"""Recognises an answer that repeats the prompt or the opening line and adds nothing relevant."""

from difflib import SequenceMatcher

from malmun.ai.rubric import Rubric
from malmun.ai.scoring.phrases import PhraseMatcher, get_matcher
from malmun.ai.scoring.references import get_references
from malmun.ai.scoring.topic import is_on_topic

COPIED_RUN_LENGTH = 3
# A text is recited when the answer holds this share of its words, in their order.
RECITED_SHARE = 0.75
# Echoing a short line, such as a greeting, is ordinary conversation.
MIN_RECITED_WORD_COUNT = 4
# Turning "you" into "I" does not make a prompt the learner's own.
SECOND_PERSON_WORDS = {"i": "you", "me": "you", "my": "your", "am": "are", "was": "were"}


def is_copied_prompt(words: list[str], rubric: Rubric) -> bool:
    references = get_references(rubric)
    if words and count_copied_words(words, references.shown_words) == len(words):
        return True
    own_words = words
    for source_words in (references.prompt_words, references.opening_line_words):
        own_words = remove_recitation(own_words, source_words)
    if len(own_words) == len(words):
        return False
    return not is_relevant(get_matcher(" ".join(own_words), rubric.language), rubric)


def remove_recitation(words: list[str], source_words: list[str]) -> list[str]:
    """Return `words` without those of `source_words`, or unchanged if they are not recited."""
    answer, source = (
        [SECOND_PERSON_WORDS.get(word, word) for word in each] for each in (words, source_words)
    )
    blocks = SequenceMatcher(a=answer, b=source, autojunk=False).get_matching_blocks()
    offsets = {block.a + offset for block in blocks for offset in range(block.size)}
    if len(offsets) < max(MIN_RECITED_WORD_COUNT, RECITED_SHARE * len(source_words)):
        return words
    return [word for offset, word in enumerate(words) if offset not in offsets]


def is_relevant(matcher: PhraseMatcher, rubric: Rubric) -> bool:
    """Whether the text of `matcher` alone meets half of the objectives and is on topic."""
    missed_count = sum(not matcher.has_any(objective.phrases) for objective in rubric.objectives)
    missed_share = missed_count / len(rubric.objectives)
    return missed_share <= 1 / 2 and is_on_topic(matcher, rubric, missed_share)


def count_copied_words(words: list[str], source_words: list[str]) -> int:
    source_runs = set(list_runs(source_words))
    copied_offsets = {
        start + offset
        for start, run in enumerate(list_runs(words))
        if run in source_runs
        for offset in range(COPIED_RUN_LENGTH)
    }
    return len(copied_offsets)


def list_runs(words: list[str]) -> list[tuple[str, ...]]:
    starts = range(len(words) - COPIED_RUN_LENGTH + 1)
    return [tuple(words[start : start + COPIED_RUN_LENGTH]) for start in starts]
