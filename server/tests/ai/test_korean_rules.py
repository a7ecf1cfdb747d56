import re
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from malmun.ai.evaluation.metrics import apply_corrections
from malmun.ai.evaluation.rows import read_cases
from malmun.ai.feedback import CONFIRMED_CONFIDENCE
from malmun.ai.rules.korean import CHECKED_ERROR_CLASSES, SPELLING_RULE_IDS, find_errors
from malmun.ai.rules.korean.rule import load_reasons
from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.curriculum.content_loader import build_rubric, load_curriculum

CASES = read_cases(Path(__file__).parent / "cases", ("ko",))
CASE_WORDS = sorted({word for case in CASES for word in case.source_text.split()})
# Between any two syllables, except where the space would make a filler such as 음, or 에 서.
EXTRA_SPACE_PATTERN = re.compile("(?<=[가-힣])(?<![음어으엄흠])(?![음어으엄흠서])(?=[가-힣])")
SPACING_VARIANTS = {
    "no_spaces": lambda text: text.replace(" ", ""),
    "extra_spaces": lambda text: EXTRA_SPACE_PATTERN.sub(" ", text),
    "no_final_punctuation": lambda text: text.rstrip(".?!"),
    "fillers": lambda text: "음, " + text.replace(" ", " 어 ", 1),
}


def find_confirmed(text, register=None):
    findings = find_errors(text, register)
    return [finding for finding in findings if finding.confidence >= CONFIRMED_CONFIDENCE]


def correct_text(text, register=None):
    return apply_corrections(text, find_confirmed(text, register))


def list_rule_ids(text, register=None):
    return [finding.rule_id for finding in find_confirmed(text, register)]


def build_case_parameter(case):
    is_missed = case.id.startswith("missed:")
    mark = pytest.mark.xfail(is_missed, reason="a known miss", strict=True)
    return pytest.param(case, id=case.id, marks=mark)


@pytest.mark.parametrize("case", [build_case_parameter(case) for case in CASES])
def test_confirmed_findings_give_the_reference(case):
    assert correct_text(case.source_text, case.situation_register) == case.reference_texts[0]


def test_corrected_cases_have_no_confirmed_finding():
    flagged = [
        case.reference_texts[0]
        for case in CASES
        if find_confirmed(case.reference_texts[0], case.situation_register)
    ]

    assert flagged == []


@pytest.mark.parametrize("build_variant", SPACING_VARIANTS.values(), ids=SPACING_VARIANTS)
def test_spacing_punctuation_and_fillers_do_not_change_the_errors(build_variant):
    changed = [
        case.source_text
        for case in CASES
        if list_rule_ids(build_variant(case.source_text), case.situation_register)
        != list_rule_ids(case.source_text, case.situation_register)
    ]

    assert changed == []


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("어제기차을타고부산에갔어요", "어제기차를타고부산에갔어요"),
        ("기차 을 타요", "기차를 타요"),
        ("음... 저은, 어, 학생예요", "음... 저는, 어, 학생이에요"),
        ("3시에 사과 2개을 샀어요.", "3시에 사과 2개를 샀어요."),
        ("세 시에 사과 두 개을 샀어요.", "세 시에 사과 두 개를 샀어요."),
        ("😀 책를 읽어요", "😀 책을 읽어요"),
        ("엄마가 부엌에 서 있어요.", "엄마가 부엌에 서 있어요."),
    ],
)
def test_correction_keeps_the_rest_of_the_text_as_written(text, expected):
    assert correct_text(text) == expected


@pytest.mark.parametrize(
    "text", ["", " ", "?!", "음 어", "Hello there.", "123", "ㅋㅋㅋ", "\ud800"]
)
def test_text_without_korean_words_has_no_findings(text):
    assert find_errors(text, "polite") == []


def test_span_covers_the_whole_word():
    text = "제 여자친구을 만났어요."

    [finding] = find_errors(text, None)

    assert text[finding.span.start_index : finding.span.end_index] == "여자친구을"


@pytest.mark.parametrize(
    ("text", "expected"),
    [("기차을 타요.", "‘기차’는 받침이 없어서"), ("책를 읽어요.", "‘책’은 받침이 있어서")],
)
def test_korean_reason_attaches_the_fitting_particle_to_the_quoted_word(text, expected):
    [finding] = find_errors(text, None)

    assert finding.reason.ko.startswith(expected)


def test_english_reason_names_the_words_of_the_learner():
    [finding] = find_errors("날씨가 춥어요.", None)

    assert all(word in finding.reason.en for word in ("춥다", "춥어요", "추워요"))


def test_finding_offers_a_more_natural_alternative():
    [finding] = find_errors("친구에 전화했어요.", None)

    assert (finding.corrected, finding.alternative) == ("친구에게", "친구한테")


@pytest.mark.parametrize(
    "text",
    [
        "네, 토요을 여섯 시에 만나요.",
        "공원에소 매일 달려요.",
        "삼 년 통안 일했습니다.",
        "작년까지 옷 가개 직원이었습니다.",
        "길을 몰어보세요.",
    ],
)
def test_misspelt_word_gets_no_grammar_correction(text):
    assert set(list_rule_ids(text)) <= SPELLING_RULE_IDS


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("어제기차을 타고 갔어요.", "어제기차를 타고 갔어요."),
        ("어제 기차 을타고 갔어요.", "어제 기차를타고 갔어요."),
    ],
)
def test_error_is_found_next_to_a_misplaced_space(text, expected):
    assert correct_text(text) == expected


def test_written_word_is_not_split_to_find_a_pronoun():
    assert find_confirmed("회원들 입장에서는 내역 공유가 당연한 일이에요.", "polite") == []


def test_speech_level_is_not_checked_without_a_situation():
    assert find_errors("나는 학생이야.", None) == []


@pytest.mark.parametrize(
    ("text", "register", "expected"),
    [
        ("삼 년 동안 일했어요. 많이 배웠어요.", "formal", "일했습니다"),
        ("어제 영화 봤어요. 재미있었어요.", "casual", "봤어"),
        ("비가 오네.", "polite", "오네요"),
        ("일곱 시 일어나요.", None, "시에"),
    ],
)
def test_wording_that_can_be_correct_gets_one_unconfirmed_hint(text, register, expected):
    [finding] = find_errors(text, register)

    assert (finding.corrected, finding.confidence < CONFIRMED_CONFIDENCE) == (expected, True)


@pytest.mark.parametrize(
    "text", ["학생이예요.", "시간이 있읍니다.", "그레서 늦었어요.", "숙재를 해요."]
)
def test_written_error_is_reported_by_a_spelling_rule(text):
    [finding] = find_errors(text, None)

    assert finding.rule_id in SPELLING_RULE_IDS


def test_cases_cover_every_checked_error_class():
    error_classes = {
        finding.error_class
        for case in CASES
        for finding in find_confirmed(case.source_text, case.situation_register)
    }

    assert error_classes >= set(CHECKED_ERROR_CLASSES)


def test_cases_cover_every_rule_that_can_be_confirmed():
    rule_ids = {
        rule_id
        for case in CASES
        for rule_id in list_rule_ids(case.source_text, case.situation_register)
    }

    assert set(load_reasons()) - rule_ids == {
        "possible_self_talk",
        "formal_ending_hint",
        "casual_ending_hint",
        "missing_time_particle",
    }


def test_model_answers_have_no_confirmed_finding():
    rubrics = map(build_rubric, load_curriculum(CONTENT_DIRECTORY).situations)

    flagged = [
        answer
        for rubric in rubrics
        if rubric.language == "ko"
        for answer in rubric.model_answers
        if find_confirmed(answer, rubric.register)
    ]

    assert flagged == []


@settings(deadline=None, max_examples=300)
@given(
    st.lists(st.sampled_from(CASE_WORDS) | st.text(max_size=3), max_size=10).map(" ".join),
    st.sampled_from([None, "casual", "polite", "formal"]),
)
def test_findings_are_ordered_and_disjoint_for_any_text(text, register):
    findings = find_errors(text, register)

    bounds = [index for item in findings for index in (item.span.start_index, item.span.end_index)]
    assert [0, *bounds, len(text)] == sorted([0, *bounds, len(text)])
    assert all(item.span.start_index < item.span.end_index for item in findings)
