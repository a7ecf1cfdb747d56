import pytest

from malmun.ai.rules.english.checker import REWRITES
from malmun.ai.rules.english.context import label_tokens
from malmun.ai.rules.english.patterns import ANY_LABEL, Pattern, get_leading_labels
from malmun.ai.rules.english.rule import PLACEHOLDER_PATTERN, join_tokens


def test_match_returns_the_target_and_its_captures():
    pattern = Pattern("subject=he|she ADVERB* [BASE] DETERMINER")

    match = pattern.match_at(label_tokens("She really never like the rain"), 4)

    assert (join_tokens(match.captures["subject"]), join_tokens(match.target)) == ("she", "like")


def test_excluded_label_prevents_a_match():
    assert Pattern("[BASE&!PAST]").match_at(label_tokens("put"), 1) is None


def test_invalid_element_is_named():
    with pytest.raises(ValueError, match=r"BASE\{2\}"):
        Pattern("[BASE{2}]")


@pytest.mark.parametrize(
    ("source", "expected"),
    [
        ("she he|it [BASE]", {"he", "it"}),
        ("she ADVERB* [BASE]", {"ADVERB", "she"}),
        ("ADVERB? [BASE]", {"ADVERB", ANY_LABEL}),
        ("!she [BASE]", {ANY_LABEL}),
        ("[BASE]", {ANY_LABEL}),
    ],
)
def test_leading_labels_cover_every_token_that_can_precede_the_target(source, expected):
    assert set(get_leading_labels(Pattern(source).backward_elements)) == expected


def test_every_placeholder_has_a_capture():
    missing = []

    for rewrite in REWRITES:
        elements = rewrite.pattern.backward_elements + rewrite.pattern.forward_elements
        names = {"original", "corrected", *(element.name for element in elements)}
        rule = rewrite.rule
        templates = f"{rewrite.correction} {rewrite.alternative} {rule.reason_en} {rule.reason_ko}"
        placeholders = {name for name, _ in PLACEHOLDER_PATTERN.findall(templates)}
        missing += [(rewrite.rule_id, rewrite.correction, name) for name in placeholders - names]

    assert missing == []
