"""Selects one finding where several cover the same words."""

from collections.abc import Iterable

from malmun.ai.feedback import CONFIRMED_CONFIDENCE, Finding


def resolve_overlaps(findings: Iterable[Finding]) -> list[Finding]:
    """Return non-overlapping findings in text order.

    A confirmed finding takes precedence, then the one that comes first in `findings`.
    """
    ranked = sorted(findings, key=lambda item: item.confidence < CONFIRMED_CONFIDENCE)
    return remove_overlaps(ranked)


def remove_overlaps(findings: Iterable[Finding]) -> list[Finding]:
    """Return `findings` in text order. Of two that overlap, the earlier in `findings` is kept."""
    selected = []
    covered_indexes: set[int] = set()
    for finding in findings:
        indexes = range(finding.span.start_index, finding.span.end_index)
        if covered_indexes.isdisjoint(indexes):
            covered_indexes.update(indexes)
            selected.append(finding)
    return sorted(selected, key=lambda item: item.span.start_index)
