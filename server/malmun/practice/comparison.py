"""How a Rebuild answer differs from the Say answer."""

import re
from difflib import SequenceMatcher

from malmun.ai.feedback import Span
from malmun.practice.models import Answer, FeedbackItem

WORD = re.compile(r"\w+(?:['’]\w+)*")


def split_words(text: str) -> list[str]:
    return [word.casefold().replace("’", "'") for word in WORD.findall(text)]


def contains_words(text: str, phrase: str) -> bool:
    return f" {' '.join(split_words(phrase))} " in f" {' '.join(split_words(text))} "


def find_changed_spans(first_text: str, second_text: str) -> list[Span]:
    """The runs of words in `second_text` that were inserted or replaced."""
    words = list(WORD.finditer(second_text))
    matcher = SequenceMatcher(None, split_words(first_text), split_words(second_text), False)
    return [
        Span(words[start_index].start(), words[end_index - 1].end())
        for operation, _, _, start_index, end_index in matcher.get_opcodes()
        if operation in ("insert", "replace")
    ]


def is_item_fixed(item: FeedbackItem, rebuild: Answer) -> bool:
    """True if the rebuild uses the correction, or passes with other words."""
    if any(is_same_mistake(item, later_item) for later_item in rebuild.items):
        return False
    if contains_words(rebuild.transcript, item.corrected):
        return True
    if item.error_class == "objective":
        # Its `original` is the whole first answer, which a complete answer may well contain.
        return rebuild.is_passed
    return rebuild.is_passed and not contains_words(rebuild.transcript, item.original)


def is_same_mistake(first: FeedbackItem, second: FeedbackItem) -> bool:
    if first.error_class != second.error_class:
        return False
    if first.error_class == "objective":
        return first.reason == second.reason
    return split_words(first.original) == split_words(second.original)
