"""Feedback for scripting the fake provider."""

from malmun.ai.feedback import FeedbackItem, Span
from malmun.core.vocabulary import LocalizedText


def build_item(text, original, corrected, confidence=0.9, error_class="article", reason="Reason"):
    start_index = text.index(original)
    return FeedbackItem(
        error_class=error_class,
        category="form",
        span=Span(start_index, start_index + len(original)),
        original=original,
        corrected=corrected,
        alternative="A natural sentence.",
        reason=LocalizedText(en=reason, ko="이유"),
        confidence=confidence,
    )


def get_say_items(attempt):
    return attempt["think"]["answer"]["items"]
