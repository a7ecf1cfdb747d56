from datetime import date
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from malmun.ai.evaluation.metrics import apply_corrections
from malmun.ai.evaluation.rows import read_cases
from malmun.ai.feedback import CONFIRMED_CONFIDENCE
from malmun.ai.rules.confidence import load_precisions
from malmun.ai.rules.english import find_errors
from malmun.ai.rules.english.checker import REWRITES
from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.curriculum.content_loader import build_rubric, load_curriculum

CASES = read_cases(Path(__file__).parent / "cases", ("en",))
CASE_WORDS = sorted({word for case in CASES for word in case.source_text.split()})


def correct_text(text, register=None):
    findings = find_errors(text, register)
    confirmed = [finding for finding in findings if finding.confidence >= CONFIRMED_CONFIDENCE]
    return apply_corrections(text, confirmed)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case.id)
def test_confirmed_findings_give_the_reference(case):
    assert correct_text(case.source_text, case.situation_register) == case.reference_texts[0]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("she have two brother", "she has two brothers"),
        ("SHE HAVE A CAR.", "SHE HAS A CAR."),
        ("He don’t eat meat.", "He doesn't eat meat."),
        ("He, um, like coffee.", "He, um, likes coffee."),
        ("He he like coffee.", "He he likes coffee."),
        ("He like... like coffee.", "He likes coffee."),
        ("I have 2 brother.", "I have 2 brothers."),
        ("😀 A apple fell.", "😀 An apple fell."),
    ],
)
def test_spoken_and_typed_variants_get_the_same_correction(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize(("year_offset", "expected_verb"), [(-1, "graduated"), (0, "graduate")])
def test_only_a_year_before_the_current_one_needs_the_past_tense(year_offset, expected_verb):
    year = date.today().year + year_offset

    assert correct_text(f"I graduate in {year}.") == f"I {expected_verb} in {year}."


@pytest.mark.parametrize("text", ["", "?!", "um uh", "i realy like pizza ,its good", "안녕하세요"])
def test_text_without_a_grammar_error_has_no_findings(text):
    assert find_errors(text, "polite") == []


def test_tone_is_not_checked_without_a_situation():
    assert find_errors("Give me some water.", None) == []


def test_blunt_request_is_a_tone_finding_with_an_alternative():
    [finding] = find_errors("Give me some water.", "polite")

    assert (finding.category, finding.alternative) == ("tone", "Could I please have")


def test_reasons_name_the_words_of_the_learner():
    [finding] = find_errors("My brother like soccer.", None)

    for reason in (finding.reason.en, finding.reason.ko):
        assert all(f"“{word}”" in reason for word in ("brother", "like", "likes"))


def test_pattern_with_a_correct_reading_is_not_confirmed():
    [finding] = find_errors("The trip was very funny.", None)

    assert finding.confidence < CONFIRMED_CONFIDENCE


def test_error_with_two_usual_fixes_is_not_confirmed():
    [finding] = find_errors("I like go hiking.", None)

    assert finding.confidence < CONFIRMED_CONFIDENCE
    assert (finding.corrected, finding.alternative) == ("to go", "going")


def test_embedded_questions_joined_by_and_keep_statement_order():
    assert find_errors("tell her what you can do and what you can't do", None) == []


def test_every_confirmable_rule_has_a_measured_precision():
    rule_ids = {rewrite.rule_id for rewrite in REWRITES if not rewrite.rule.is_doubtful}

    assert rule_ids - load_precisions("en").keys() == set()


def test_model_answers_and_opening_lines_get_no_confirmed_finding():
    rubrics = map(build_rubric, load_curriculum(CONTENT_DIRECTORY).situations)
    texts = [
        (text, register)
        for rubric in rubrics
        if rubric.language == "en"
        for text, register in [
            (rubric.opening_line, None),
            *((answer, rubric.register) for answer in rubric.model_answers),
        ]
    ]

    assert texts
    assert [text for text, register in texts if correct_text(text, register) != text] == []


@settings(deadline=None, database=None)
@given(st.lists(st.sampled_from(CASE_WORDS) | st.text(max_size=4), max_size=30).map(" ".join))
def test_spans_are_ordered_and_do_not_overlap(text):
    end_index = 0

    for finding in find_errors(text, "polite"):
        assert end_index <= finding.span.start_index < finding.span.end_index <= len(text)
        end_index = finding.span.end_index


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("My favorite sports is soccer.", "are"),
        ("My names is Jisu Kim.", "are"),
        ("My hobbies is reading books.", "are"),
        ("My sisters is a nurse.", "are"),
        ("Our friend are all the same age.", "is"),
        ("I'm afraid I have disagree.", "disagreed"),
        ("I have send it tomorrow.", "sent"),
        ("I learned how for plan a budget.", "planning"),
        ("I'd ask you for use my work email.", "using"),
        ("I have lot of friends.", "a lot"),
        ("We moved to other city.", "cities"),
        ("Most of people in my office drive.", "Most"),
        ("My hobby is taking picture.", "a picture"),
        ("We waited but he never come.", "comes"),
        ("The student in my class are kind.", "is"),
        ("I was go to the market.", "going"),
        ("I am cook.", "cooking"),
        ("I don't wanted to go.", "want"),
    ],
)
def test_finding_in_an_ambiguous_context_is_not_confirmed(text, expected):
    [finding] = find_errors(text, None)

    assert (finding.corrected, finding.confidence < CONFIRMED_CONFIDENCE) == (expected, True)
