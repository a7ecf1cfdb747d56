"""How a Rebuild answer differs from the Say answer."""

import re
from difflib import SequenceMatcher

from malmun.ai.edits import normalize_wording
from malmun.ai.feedback import Span
from malmun.language.english import APOSTROPHES
from malmun.practice.models import Answer, FeedbackItem

WORD = re.compile(r"\w+(?:'\w+)*")


def split_words(text: str) -> list[str]:
    return [word.casefold() for word in WORD.findall(text.translate(APOSTROPHES))]


def contains_words(text: str, phrase: str) -> bool:
    """Ignores the spacing inside `phrase`, which varies in Korean."""
    pattern = " ?".join(map(re.escape, "".join(split_words(phrase))))
    return re.search(f" {pattern} ", f" {' '.join(split_words(text))} ") is not None


def find_changed_spans(first_text: str, second_text: str) -> list[Span]:
    """The runs of words in `second_text` that were inserted or replaced."""
    words = list(WORD.finditer(second_text.translate(APOSTROPHES)))
    matcher = SequenceMatcher(None, split_words(first_text), split_words(second_text), False)
    return [
        Span(words[start_index].start(), words[end_index - 1].end())
        for operation, _, _, start_index, end_index in matcher.get_opcodes()
        if operation in ("insert", "replace")
    ]


def is_item_fixed(item: FeedbackItem, rebuild: Answer) -> bool:
    """True if the rebuild uses the correction, or passes without the mistaken words."""
    if objective := rebuild.find_objective(item):
        return objective.is_met
    if any(is_same_mistake(item, later_item) for later_item in rebuild.items):
        return False
    if contains_words(rebuild.transcript, item.corrected):
        return True
    return rebuild.is_passed and not contains_words(rebuild.transcript, item.original)


def is_same_mistake(first: FeedbackItem, second: FeedbackItem) -> bool:
    has_same_words = normalize_wording(first.original) == normalize_wording(second.original)
    return has_same_words and first.error_class == second.error_class
