from dataclasses import replace

import pytest

from malmun.ai.evidence import ModelReview, check_findings, check_objectives
from malmun.ai.feedback import Finding, Span, Transcript
from malmun.core.vocabulary import LocalizedText
from tests.ai.cafe_rubric import CAFE_RUBRIC

REASON = LocalizedText(en="A reason.", ko="이유예요.")


def find_span(text, original):
    return Span(text.index(original), text.index(original) + len(original))


def create_finding(text, original, corrected, confidence=0.95, alternative=None):
    span = find_span(text, original)
    return Finding("rule", "other", "form", span, corrected, REASON, confidence, alternative)


def check_text(text, rule_findings=(), model_findings=(), uncertain_words=()):
    uncertain_spans = tuple(find_span(text, word) for word in uncertain_words)
    transcript = Transcript(text, "en", uncertain_spans=uncertain_spans)
    return check_findings(transcript, CAFE_RUBRIC, rule_findings, model_findings)


def test_a_rule_keeps_its_measured_confidence():
    text = "I want a apple."

    [item] = check_text(text, [create_finding(text, "a apple", "an apple")])

    assert (item.original, item.corrected, item.confidence) == ("a apple", "an apple", 0.95)


def test_the_alternative_is_the_own_sentence_with_every_correction():
    text = "Hello. Give me a apple. He go home."
    findings = [
        create_finding(text, "Give me", "Please give me", alternative="I'd like"),
        create_finding(text, "a apple", "an apple"),
        create_finding(text, "He go", "He goes"),
    ]

    alternatives = [item.alternative for item in check_text(text, findings)]

    assert alternatives == ["I'd like an apple.", "Please give me an apple.", "He goes home."]


def test_uncertain_recognition_makes_an_item_uncertain_and_says_so():
    text = "I want a apple."

    [item] = check_text(
        text, [create_finding(text, "a apple", "an apple")], uncertain_words=["apple"]
    )

    assert not item.is_confirmed
    assert "misheard" in item.reason.en
    assert "잘못 들었을" in item.reason.ko


def test_uncertain_recognition_of_other_words_changes_nothing():
    text = "I want a apple."

    [item] = check_text(
        text, [create_finding(text, "a apple", "an apple")], uncertain_words=["want"]
    )

    assert item.is_confirmed


@pytest.mark.parametrize("corrected", ["i dont", "I dont", "i don't", "i dont,", "idont"])
def test_a_change_of_case_punctuation_or_spacing_is_dropped(corrected):
    text = "i dont know"

    assert check_text(text, [create_finding(text, "i dont", corrected)]) == []


def test_a_finding_outside_the_transcript_is_dropped():
    finding = replace(create_finding("Hello", "Hello", "Hi"), span=Span(3, 40))

    assert check_text("Hello", [finding]) == []


def test_a_models_own_confidence_confirms_nothing():
    text = "I drinked tea."

    [item] = check_text(
        text, model_findings=[create_finding(text, "drinked", "drank", confidence=1)]
    )

    assert not item.is_confirmed


def test_a_model_answer_confirms_a_models_correction():
    text = "Can I have a cup for coffee?"

    [item] = check_text(text, model_findings=[create_finding(text, "for", "of")])

    assert item.is_confirmed


def test_a_model_answer_that_has_the_word_in_another_context_confirms_nothing():
    text = "This is for you."

    [item] = check_text(text, model_findings=[create_finding(text, "for", "of")])

    assert not item.is_confirmed


def test_a_rule_replaces_a_models_finding_on_the_same_words():
    text = "I want a apple."

    items = check_text(
        text,
        rule_findings=[create_finding(text, "a apple", "an apple")],
        model_findings=[create_finding(text, "apple", "pear")],
    )

    assert [item.corrected for item in items] == ["an apple"]


def test_an_unsupported_correction_stays_out_of_other_alternatives():
    text = "I want a apple."

    items = check_text(
        text,
        rule_findings=[create_finding(text, "a apple", "an apple")],
        model_findings=[create_finding(text, "want", "sell")],
    )

    assert [item.alternative for item in items] == ["I sell an apple.", "I want an apple."]


def test_an_objective_that_only_phrase_matching_missed_is_an_uncertain_item():
    text = "Can I have a coffee?"

    objectives_met, [item] = check_objectives(Transcript(text, "en"), CAFE_RUBRIC, ModelReview())

    assert objectives_met == (True, False)
    assert (item.category, item.original, item.corrected) == ("meaning", text, "How much is it?")
    assert not item.is_confirmed


@pytest.mark.parametrize(("uncertain_spans", "expected"), [((), True), ((Span(0, 3),), False)])
def test_an_objective_that_the_model_also_missed_is_confirmed_unless_misheard(
    uncertain_spans, expected
):
    transcript = Transcript("Can I have a coffee?", "en", uncertain_spans=uncertain_spans)
    review = ModelReview(missed_objectives=frozenset({1}))

    _, [item] = check_objectives(transcript, CAFE_RUBRIC, review)

    assert item.is_confirmed is expected


@pytest.mark.parametrize("language", ["en", "ko"])
def test_each_missed_objective_has_its_own_wording_around_its_label(language):
    labels = [objective.label.get_text(language) for objective in CAFE_RUBRIC.objectives]

    _, items = check_objectives(Transcript("Hello.", "en"), CAFE_RUBRIC, ModelReview())

    first, second = (
        item.reason.get_text(language).split(f"“{label}”")
        for item, label in zip(items, labels, strict=True)
    )
    assert len(first) == len(second) == 2
    assert first != second


def test_a_model_cannot_take_away_a_matched_objective():
    transcript = Transcript("Can I have a coffee? How much is it?", "en")
    review = ModelReview(missed_objectives=frozenset({0, 1}))

    assert check_objectives(transcript, CAFE_RUBRIC, review) == ((True, True), [])
