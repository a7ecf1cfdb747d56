"""Runs every English rule over an answer."""

from collections import defaultdict
from collections.abc import Iterable
from itertools import pairwise

from malmun.ai.feedback import ErrorClass, Finding
from malmun.ai.rules.english.context import label_tokens
from malmun.ai.rules.english.error_classes import (
    adjective_form,
    agreement,
    article,
    comparative,
    definite_article,
    gerund,
    irregular_verb,
    missing_verb,
    plural,
    politeness,
    preposition,
    prepositional_phrase,
    pronoun,
    question_order,
    sentence_structure,
    tense,
    verb_form,
    verb_pattern,
    word_choice,
)
from malmun.ai.rules.english.patterns import ANY_LABEL, Element, get_leading_labels
from malmun.ai.rules.english.rule import Rewrite, Rule
from malmun.ai.rules.english.tokens import Token
from malmun.ai.rules.overlaps import resolve_overlaps
from malmun.core.vocabulary import Register

# Where findings overlap, the earlier class takes precedence: "Yesterday he go" needs "went".
RULES: dict[ErrorClass, list[Rule]] = {
    "word_choice": word_choice.RULES,
    "question_order": question_order.RULES,
    "irregular_verb": irregular_verb.RULES,
    "tense": tense.RULES,
    "verb_form": verb_form.RULES + missing_verb.RULES + verb_pattern.RULES + gerund.RULES,
    "agreement": agreement.RULES,
    "comparative": comparative.RULES,
    "adjective_form": adjective_form.RULES,
    "preposition": preposition.RULES + prepositional_phrase.RULES,
    "plural": plural.RULES,
    "article": definite_article.RULES + article.RULES,
    "other": sentence_structure.RULES + pronoun.RULES,
    "politeness": politeness.RULES,
}
CHECKED_ERROR_CLASSES: tuple[ErrorClass, ...] = tuple(name for name in RULES if name != "other")
REWRITES = [
    Rewrite(error_class, rule, source)
    for error_class, rules in RULES.items()
    for rule in rules
    for source in rule.rewrites
]


def index_rewrites(element_lists: Iterable[tuple[Element, ...]]) -> dict[str, list[int]]:
    """Map a label to the indexes of the element lists that can start at a token with it."""
    indexes = defaultdict(list)
    for index, elements in enumerate(element_lists):
        for label in get_leading_labels(elements):
            indexes[label].append(index)
    return dict(indexes)


FORWARD_INDEXES = index_rewrites(rewrite.pattern.forward_elements for rewrite in REWRITES)
BACKWARD_INDEXES = index_rewrites(rewrite.pattern.backward_elements for rewrite in REWRITES)


def select_rewrite_indexes(indexes: dict[str, list[int]], token: Token) -> set[int]:
    return {index for label in (ANY_LABEL, *token.labels) for index in indexes.get(label, ())}


def find_errors(text: str, register: Register | None) -> list[Finding]:
    """Return non-overlapping findings in text order. Tone needs a polite or formal `register`."""
    tokens = label_tokens(text)
    candidates = [
        (rewrite_index, token_index)
        for token_index, (previous, token) in enumerate(pairwise(tokens), start=1)
        for rewrite_index in select_rewrite_indexes(FORWARD_INDEXES, token)
        & select_rewrite_indexes(BACKWARD_INDEXES, previous)
    ]
    findings = []
    for rewrite_index, token_index in sorted(candidates):
        rewrite = REWRITES[rewrite_index]
        if rewrite.error_class == "politeness" and register not in ("polite", "formal"):
            continue
        findings.append(rewrite.create_finding(text, tokens, token_index))
    return resolve_overlaps(filter(None, findings))
