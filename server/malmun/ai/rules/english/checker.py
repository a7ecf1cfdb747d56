"""Runs every English rule over an answer."""

from collections import defaultdict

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
    question_order,
    sentence_structure,
    tense,
    verb_form,
    verb_pattern,
    word_choice,
)
from malmun.ai.rules.english.rule import Rewrite, Rule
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
    "other": sentence_structure.RULES,
    "politeness": politeness.RULES,
}
CHECKED_ERROR_CLASSES: tuple[ErrorClass, ...] = tuple(name for name in RULES if name != "other")
REWRITES = [
    Rewrite(error_class, rule, source)
    for error_class, rules in RULES.items()
    for rule in rules
    for source in rule.rewrites
]


def index_rewrites() -> dict[str, list[int]]:
    """Map a label to the indexes of the rewrites that can start at a token with that label."""
    indexes = defaultdict(list)
    for index, rewrite in enumerate(REWRITES):
        for label in rewrite.pattern.get_first_labels():
            indexes[label].append(index)
    return dict(indexes)


REWRITE_INDEXES = index_rewrites()


def find_errors(text: str, register: Register | None) -> list[Finding]:
    """Return non-overlapping findings in text order. Tone needs a polite or formal `register`."""
    tokens = label_tokens(text)
    candidates = {
        (rewrite_index, token_index)
        for token_index, token in enumerate(tokens)
        for label in token.labels
        for rewrite_index in REWRITE_INDEXES.get(label, ())
    }
    findings = []
    for rewrite_index, token_index in sorted(candidates):
        rewrite = REWRITES[rewrite_index]
        if rewrite.error_class == "politeness" and register not in ("polite", "formal"):
            continue
        findings.append(rewrite.create_finding(text, tokens, token_index))
    return resolve_overlaps(filter(None, findings))
