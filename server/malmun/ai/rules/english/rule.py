"""A rule, and the finding that one of its matches produces."""

import re
from dataclasses import dataclass
from functools import cached_property

from malmun.ai.feedback import Category, ErrorClass, Finding, Span
from malmun.ai.rules.confidence import DOUBTFUL_CONFIDENCE, get_confidence
from malmun.ai.rules.english.forms import build_form
from malmun.ai.rules.english.patterns import Pattern
from malmun.ai.rules.english.tokens import Token
from malmun.core.vocabulary import LocalizedText

PLACEHOLDER_PATTERN = re.compile(r"\{(\w+)(?::(\w+))?\}")
CATEGORIES: dict[ErrorClass, Category] = {"word_choice": "wordChoice", "politeness": "tone"}


@dataclass(frozen=True)
class Rule:
    """Each rewrite is `PATTERN -> CORRECTION`, optionally followed by ` -> ALTERNATIVE`.

    Corrections, alternatives and reasons are templates. `{name}` is a capture of the pattern,
    `{original}` the replaced words, and `{name:form}` a form from `build_form`. Reasons can also
    use `{corrected}`.
    """

    name: str
    rewrites: list[str]
    reason_en: str
    reason_ko: str
    # The words also have a correct reading, so the finding is never confirmed.
    is_doubtful: bool = False
    # Patterns for the contexts in which another correction is as plausible. A finding whose first
    # word also starts the brackets of one of them is not confirmed.
    ambiguous_contexts: tuple[str, ...] = ()

    @cached_property
    def ambiguous_patterns(self) -> list[Pattern]:
        return list(map(Pattern, self.ambiguous_contexts))


def join_tokens(tokens: list[Token]) -> str:
    return " ".join(token.text for token in tokens if token.text)


def render_template(template: str, values: dict[str, str]) -> str | None:
    """Return None if a word lacks a form that `template` asks for."""
    for placeholder in PLACEHOLDER_PATTERN.finditer(template):
        name, form = placeholder.groups()
        text = build_form(values[name], form) if form else values[name]
        if text is None:
            return None
        template = template.replace(placeholder.group(), text)
    return " ".join(template.split())


def copy_capitalisation(text: str, span: Span, replacement: str, is_sentence_start: bool) -> str:
    if text.isupper():
        return replacement.upper()
    if is_sentence_start and text[span.start_index].isupper():
        return replacement[0].upper() + replacement[1:]
    return replacement


class Rewrite:
    def __init__(self, error_class: ErrorClass, rule: Rule, source: str) -> None:
        pattern, self.correction, *alternatives = source.split(" -> ")
        self.pattern = Pattern(pattern)
        self.alternative = next(iter(alternatives), None)
        self.error_class = error_class
        self.rule = rule
        self.rule_id = f"{error_class}.{rule.name}"

    def get_confidence(self, tokens: list[Token], index: int) -> float:
        is_ambiguous = any(each.match_at(tokens, index) for each in self.rule.ambiguous_patterns)
        if self.rule.is_doubtful or is_ambiguous:
            return DOUBTFUL_CONFIDENCE
        return get_confidence("en", self.rule_id)

    def create_finding(self, text: str, tokens: list[Token], index: int) -> Finding | None:
        """Return the finding whose first replaced word is `tokens[index]`, if there is one."""
        match = self.pattern.match_at(tokens, index)
        if match is None:
            return None
        values = {name: join_tokens(tokens) for name, tokens in match.captures.items()}
        values["original"] = join_tokens(match.target)
        corrected = render_template(self.correction, values)
        if not corrected or corrected.lower() == values["original"].lower():
            return None
        values["corrected"] = corrected
        reason_en = render_template(self.rule.reason_en, values)
        reason_ko = render_template(self.rule.reason_ko, values)
        if not reason_en or not reason_ko:
            return None
        span = Span(match.target[0].start_index, match.target[-1].end_index)
        alternative = self.alternative and render_template(self.alternative, values)
        is_sentence_start = tokens[index - 1].has_label("STOP")
        return Finding(
            rule_id=self.rule_id,
            error_class=self.error_class,
            category=CATEGORIES.get(self.error_class, "form"),
            span=span,
            corrected=copy_capitalisation(text, span, corrected, is_sentence_start),
            reason=LocalizedText(en=reason_en, ko=reason_ko),
            confidence=self.get_confidence(tokens, index),
            alternative=alternative
            and copy_capitalisation(text, span, alternative, is_sentence_start),
        )
