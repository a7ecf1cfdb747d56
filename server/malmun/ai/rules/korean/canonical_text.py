"""Removes what must not affect a finding: spacing, fillers, final punctuation and digits.

Rules match only the canonical text. The source's spacing can veto a finding: `written_spacing`.
"""

import re
from dataclasses import dataclass, replace
from functools import cached_property

from rapidfuzz.distance import Postfix, Prefix

from malmun.ai.feedback import Finding, Span
from malmun.language.korean import FILLER_PATTERN
from malmun.language.korean_numbers import DIGITS_PATTERN, spell_matched_number

# Includes the punctuation that sets a filler off: 저는, 음... 학생이에요.
FILLER_WITH_PAUSE_PATTERN = re.compile(rf"(?:(?:[,…]|\.{{2,3}}) ?)?{FILLER_PATTERN.pattern}[,.…]*")
FINAL_PUNCTUATION = frozenset(".!?…~,")
# A longer run of letters is taken to be several words typed without spaces.
MAX_WORD_LENGTH = 9
MIN_MEAN_WORD_LENGTH = 1.8
MAX_MEAN_WORD_LENGTH = 5.5


@dataclass(frozen=True)
class CanonicalText:
    source: str
    text: str
    # The source span of each character of `text`, except the full stop that ends it.
    source_spans: tuple[Span, ...]

    def get_source_span(self, start_index: int, end_index: int) -> Span:
        return Span(
            self.source_spans[start_index].start_index, self.source_spans[end_index - 1].end_index
        )

    def get_source_text(self, start_index: int, end_index: int) -> str:
        span = self.get_source_span(start_index, end_index)
        return self.source[span.start_index : span.end_index]

    def has_space_before(self, index: int) -> bool:
        """True at either end of the text, and where the source separates `index` from the last."""
        if not 0 < index < len(self.source_spans):
            return True
        return self.source_spans[index - 1].end_index < self.source_spans[index].start_index

    @cached_property
    def has_word_spacing(self) -> bool:
        """False for text without spaces, or with one between most syllables."""
        word_count = len(self.source.split())
        return (
            word_count > 1
            and MIN_MEAN_WORD_LENGTH < (len(self.source_spans) / word_count) < MAX_MEAN_WORD_LENGTH
        )

    def is_from_digits(self, index: int) -> bool:
        return self.source[self.source_spans[index].start_index].isdecimal()


def build_canonical_text(source: str) -> CanonicalText:
    masked = FILLER_WITH_PAUSE_PATTERN.sub(lambda match: " " * len(match.group()), source)
    characters: list[tuple[str, Span]] = []
    index = 0
    while index < len(masked):
        if number := DIGITS_PATTERN.match(masked, index):
            span = Span(index, number.end())
            characters += [(character, span) for character in spell_matched_number(number)]
            index = number.end()
            continue
        # The analyser rejects a lone surrogate.
        if masked[index].isprintable() and not masked[index].isspace():
            characters.append((masked[index], Span(index, index + 1)))
        index += 1
    while characters and characters[-1][0] in FINAL_PUNCTUATION:
        characters.pop()
    text = "".join(character for character, _ in characters) + "."
    return CanonicalText(source, text, tuple(span for _, span in characters))


def map_findings_to_source(canonical: CanonicalText, findings: list[Finding]) -> list[Finding]:
    """Move non-overlapping `findings`, in text order, onto whole words of the source text."""
    source = canonical.source
    spans = [canonical.get_source_span(f.span.start_index, f.span.end_index) for f in findings]
    upper_bounds = [span.start_index for span in spans[1:]] + [len(source)]
    mapped: list[Finding] = []
    for finding, span, upper_bound in zip(findings, spans, upper_bounds, strict=False):
        lower_bound = mapped[-1].span.end_index if mapped else 0
        word_span = extend_to_whitespace(source, span, Span(lower_bound, upper_bound))
        prefix = source[word_span.start_index : span.start_index]
        suffix = source[span.end_index : word_span.end_index]
        corrected = prefix + restore_spacing(canonical, finding) + suffix
        alternative = finding.alternative and prefix + finding.alternative + suffix
        mapped.append(
            replace(finding, span=word_span, corrected=corrected, alternative=alternative)
        )
    return mapped


def extend_to_whitespace(source: str, span: Span, bounds: Span) -> Span:
    start_index, end_index = span.start_index, span.end_index
    while start_index > bounds.start_index and source[start_index - 1].isalnum():
        start_index -= 1
    while end_index < bounds.end_index and source[end_index].isalnum():
        end_index += 1
    longest_word = max(source[start_index:end_index].split(), key=len)
    return span if len(longest_word) > MAX_WORD_LENGTH else Span(start_index, end_index)


def restore_spacing(canonical: CanonicalText, finding: Finding) -> str:
    """Return `finding.corrected` with its unchanged start and end as the learner wrote them."""
    span, corrected = finding.span, finding.corrected
    original = canonical.text[span.start_index : span.end_index]
    prefix_length = Prefix.similarity(original, corrected)
    suffix_length = Postfix.similarity(original[prefix_length:], corrected[prefix_length:])
    prefix_end_index = span.start_index + prefix_length
    suffix_start_index = span.end_index - suffix_length
    prefix = canonical.get_source_text(span.start_index, prefix_end_index) if prefix_length else ""
    suffix = canonical.get_source_text(suffix_start_index, span.end_index) if suffix_length else ""
    # A predicate's changed syllable can start a written word: 알려 주을. A particle cannot.
    if prefix and finding.error_class == "conjugation" and prefix_end_index < suffix_start_index:
        prefix += " " if canonical.has_space_before(prefix_end_index) else ""
    return prefix + corrected[prefix_length : len(corrected) - suffix_length] + suffix
