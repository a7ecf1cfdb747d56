"""Builds a rule's findings, with reasons from `data/reasons.yaml`."""

import re
from dataclasses import dataclass
from functools import cache

from malmun.ai.feedback import Category, ErrorClass, Finding, Span
from malmun.ai.rules.confidence import DOUBTFUL_CONFIDENCE, get_confidence
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.inflection import select_particle
from malmun.core.vocabulary import LocalizedText

# {noun} inserts a value; {noun:은} also appends the form of the particle that fits the value.
PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)(?::(\w+))?\}")


@cache
def load_reasons() -> dict[str, LocalizedText]:
    return read_rule_data("ko", "reasons", dict[str, LocalizedText])


def format_reason(template: str, values: dict[str, str], value_format: str = "{}") -> str:
    def format_placeholder(match: re.Match[str]) -> str:
        value = values[match[1]]
        return value_format.format(value) + (select_particle(value, match[2]) if match[2] else "")

    return PLACEHOLDER_PATTERN.sub(format_placeholder, template)


@dataclass(frozen=True)
class Rule:
    id: str
    error_class: ErrorClass
    category: Category = "form"
    # A hint matches wording that can be correct, so it is never confirmed.
    is_hint: bool = False

    def build_finding(
        self,
        start_index: int,
        end_index: int,
        corrected: str,
        *,
        alternative: str | None = None,
        **values: str,
    ) -> Finding:
        """`values` and `corrected` fill the placeholders of the rule's reason."""
        template = load_reasons()[self.id]
        values = {"corrected": corrected, **values}
        return Finding(
            rule_id=self.id,
            error_class=self.error_class,
            category=self.category,
            span=Span(start_index, end_index),
            corrected=corrected,
            reason=LocalizedText(
                en=format_reason(template.en, values), ko=format_reason(template.ko, values, "‘{}’")
            ),
            confidence=DOUBTFUL_CONFIDENCE if self.is_hint else get_confidence("ko", self.id),
            alternative=alternative,
        )
