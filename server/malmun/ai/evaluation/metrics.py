"""Precision, sentence recall and false alarm rate of proposed corrections."""

import unicodedata
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from rapidfuzz.distance import Levenshtein

from malmun.ai.evaluation.rows import Row
from malmun.ai.feedback import FeedbackItem, Finding
from malmun.core.vocabulary import Language
from malmun.language.english import APOSTROPHES

Correction = Finding | FeedbackItem


@dataclass
class Metrics:
    row_count: int = 0
    item_count: int = 0
    correct_item_count: int = 0
    # Rows whose source is not among their references, and those of them with a correct item.
    erroneous_row_count: int = 0
    recalled_row_count: int = 0
    # Rows whose source is among their references, and those of them with any item.
    correct_row_count: int = 0
    false_alarm_count: int = 0


def split_units(text: str, language: Language) -> list[str]:
    """Return English words or Korean characters, in lower case and without punctuation."""
    text = unicodedata.normalize("NFC", text.translate(APOSTROPHES)).lower().replace("'", "")
    words = "".join(character if character.isalnum() else " " for character in text).split()
    return words if language == "en" else list("".join(words))


def apply_corrections(text: str, corrections: Iterable[Correction]) -> str:
    """`corrections` must not overlap."""
    for item in sorted(corrections, key=lambda item: item.span.start_index, reverse=True):
        text = text[: item.span.start_index] + item.corrected + text[item.span.end_index :]
    return text


def measure_distances(text: str, row: Row) -> list[int]:
    """Return the edit distance from `text` to each reference of `row`."""
    units = split_units(text, row.language)
    return [
        Levenshtein.distance(units, split_units(reference, row.language))
        for reference in row.reference_texts
    ]


def is_correct_item(row: Row, item: Correction) -> bool:
    """True if applying `item` alone lowers the edit distance to at least one reference."""
    before = measure_distances(row.source_text, row)
    after = measure_distances(apply_corrections(row.source_text, [item]), row)
    return any(new < old for old, new in zip(before, after, strict=True))


def compute_metrics(predictions: Iterable[tuple[Row, Sequence[Correction]]]) -> Metrics:
    """`predictions` pairs each row with its confirmed items."""
    metrics = Metrics()
    for row, items in predictions:
        correct_item_count = sum(is_correct_item(row, item) for item in items)
        metrics.row_count += 1
        metrics.item_count += len(items)
        metrics.correct_item_count += correct_item_count
        if 0 in measure_distances(row.source_text, row):
            metrics.correct_row_count += 1
            metrics.false_alarm_count += bool(items)
        else:
            metrics.erroneous_row_count += 1
            metrics.recalled_row_count += bool(correct_item_count)
    return metrics


def format_ratio(count: int, total: int) -> str:
    return f"{count / total:.1%} ({count}/{total})" if total else "n/a (0/0)"


def format_metrics(metrics: Metrics) -> str:
    precision = format_ratio(metrics.correct_item_count, metrics.item_count)
    recall = format_ratio(metrics.recalled_row_count, metrics.erroneous_row_count)
    false_alarms = format_ratio(metrics.false_alarm_count, metrics.correct_row_count)
    return (
        f"Rows: {metrics.row_count}\n"
        f"Precision: {precision}\n"
        f"Sentence recall: {recall}\n"
        f"False alarm rate: {false_alarms}"
    )
