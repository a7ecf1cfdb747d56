"""Application of findings to a text."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import replace

from malmun.ai.feedback import Finding, Span
from malmun.ai.rules.overlaps import remove_overlaps
from malmun.ai.scoring.references import SENTENCE_END_PATTERN


def normalize_wording(text: str) -> str:
    """Remove what speech does not have: case, punctuation and spacing."""
    return re.sub(r"[\W_]+", "", text.casefold())


def apply_findings(text: str, findings: Iterable[Finding], extent: Span | None = None) -> str:
    """Return `extent` of `text`, by default all of it, with the corrections inside it applied."""
    extent = extent or Span(0, len(text))
    parts = []
    index = extent.start_index
    for finding in remove_overlaps(
        finding for finding in findings if finding.span.overlaps(extent)
    ):
        parts += [text[index : finding.span.start_index], finding.corrected]
        index = finding.span.end_index
    parts.append(text[index : extent.end_index])
    return " ".join("".join(parts).split())


def build_alternative(text: str, finding: Finding, other_findings: Sequence[Finding]) -> str:
    """Return the sentence of `finding` with its alternative and the other corrections applied."""
    natural_finding = replace(finding, corrected=finding.alternative or finding.corrected)
    sentence = find_sentence(text, finding.span)
    return apply_findings(text, [natural_finding, *other_findings], sentence)


def find_sentence(text: str, span: Span) -> Span:
    """Return the sentence of `text` that contains `span`, or the sentences that it crosses."""
    start_index = 0
    for sentence_break in SENTENCE_END_PATTERN.finditer(text):
        if sentence_break.end() <= span.start_index:
            start_index = sentence_break.end()
        elif sentence_break.start() >= span.end_index:
            return Span(start_index, sentence_break.start())
    return Span(start_index, len(text))
