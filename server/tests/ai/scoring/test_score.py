from dataclasses import replace

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from malmun.ai.analysis import build_analysis
from malmun.ai.feedback import Span, Transcript
from malmun.ai.rubric import PASS_SCORE, Objective, Rubric
from malmun.ai.scoring import find_example_sentence, is_backed_by_rubric, score_answer
from malmun.core.vocabulary import LocalizedText

LABEL = LocalizedText(en="Label", ko="이름")

CAFE = Rubric(
    language="en",
    level="A1",
    register="polite",
    title="At the café",
    prompt="You are at a café. Order a drink. Say the size. Ask for two cookies.",
    opening_line="What can I get you?",
    objectives=(
        Objective(LABEL, ("coffee|latte|tea|juice",), "What would you like to drink?"),
        Objective(LABEL, ("small|large",), "What size?"),
        Objective(LABEL, ("two cookie",), "Anything to eat?"),
    ),
    model_answers=(
        "Can I have a small latte? I'd like two cookies too.",
        "I'd like a large tea and two cookies, please.",
    ),
    is_open_question=False,
    skill_statement=LABEL,
    skill_patterns=("can|could i have|get", "i'd like", "please"),
    skill_error_classes=(),
)
STATION = replace(
    CAFE,
    language="ko",
    title="기차표 사기",
    prompt="서울역이에요. 부산에 가는 표를 두 장 달라고 하세요.",
    opening_line="어디로 가세요?",
    objectives=(
        Objective(LABEL, ("부산",), "어디로 가세요?"),
        Objective(LABEL, ("두 장",), "몇 장 드릴까요?"),
    ),
    model_answers=("부산 가는 기차 표를 두 장 좀 주세요.", "부산행 두 장 부탁합니다."),
    skill_patterns=("주세요", "부탁"),
)


def score_text(text, rubric=CAFE, uncertain_spans=()):
    transcript = Transcript(text, rubric.language, not uncertain_spans, uncertain_spans)
    return score_answer(transcript, rubric, build_analysis(transcript, rubric))


def test_complete_answer_in_own_words_scores_100():
    assert score_text("Could I get a large coffee with two cookies?").total == 100


def test_missed_objective_costs_its_share():
    assert score_text("Could I get a large coffee?").objective_points == 33


def test_confirmed_error_costs_accuracy_points():
    assert score_text("Could I get an large coffee with two cookies?").accuracy_points == 17


def test_error_in_the_skill_caps_the_score():
    rubric = replace(CAFE, skill_error_classes=("article",))

    score = score_text("Could I get an large coffee with two cookies?", rubric)

    assert (score.total, score.cap_reason) == (69, "skill_error")


@pytest.mark.parametrize(
    ("text", "rubric", "expected_reason"),
    [
        ("A large coffee and two cookies.", CAFE, "skill_not_used"),
        ("Can I have your passport, please?", CAFE, "off_topic"),
        (
            "Please lock the small garage, feed the dog, wash the truck, paint the fence"
            " and pack tea.",
            CAFE,
            "off_topic",
        ),
        (
            "Could I have a small coffee on the plane with my uncle?",
            replace(CAFE, level="B1"),
            "incomplete",
        ),
        ("Please.", CAFE, "too_short"),
        ("커피 큰 걸로 주세요.", CAFE, "wrong_language"),
        ("Two tickets to Busan, please.", STATION, "wrong_language"),
        (CAFE.prompt, CAFE, "copied_prompt"),
        (f"{CAFE.prompt} Please.", CAFE, "copied_prompt"),
        (STATION.prompt, STATION, "copied_prompt"),
        ("two cookies a please I tea large like and", CAFE, "scrambled"),
        ("주세요 표를 부산 좀 기차 두 장 가는", STATION, "scrambled"),
    ],
)
def test_invalid_answer_fails_with_its_reason(text, rubric, expected_reason):
    score = score_text(text, rubric)

    assert (score.total < PASS_SCORE, score.cap_reason) == (True, expected_reason)


def test_single_word_is_not_called_scrambled():
    assert score_text("기차을", STATION).cap_reason == "off_topic"


def test_answer_after_reading_the_prompt_aloud_passes():
    text = f"{CAFE.prompt} Could I get a large coffee with two cookies?"

    assert score_text(text).total >= PASS_SCORE


def test_open_question_is_not_checked_for_topic_words():
    rubric = replace(CAFE, is_open_question=True)
    text = (
        "Please lock the small garage, feed the dog, wash the truck, and pack tea and two cookies."
    )

    assert score_text(text, rubric).cap_reason is None


@pytest.mark.parametrize(
    "text",
    [
        "i’d like a large tea and two cookies",
        "I WOULD LIKE A LARGE TEA AND 2 COOKIES!",
        "Um, I'd like, uh, a large tea and two cookies.",
        "I'd like, I would like a large tea and two cookies.",
    ],
)
def test_english_spelling_variant_keeps_the_score(text):
    assert score_text(text) == score_text("I'd like a large tea and two cookies.")


@pytest.mark.parametrize(
    "text", ["부산표두장주세요", "부산 표 2장 주세요!", "음, 부산 표 어 두 장 주 세요"]
)
def test_korean_spelling_variant_keeps_the_score(text):
    assert score_text(text, STATION) == score_text("부산 표 두 장 주세요.", STATION)


def test_failure_on_an_uncertain_word_is_possibly_misheard():
    score = score_text("A large coffee and two cookies, peas.", uncertain_spans=(Span(32, 36),))

    assert score.is_possibly_misheard


def test_off_topic_answer_is_not_excused_by_one_uncertain_word():
    score = score_text("My brother plays football on Sundays.", uncertain_spans=(Span(3, 10),))

    assert not score.is_possibly_misheard


def test_example_sentence_is_the_one_that_meets_the_objective():
    assert find_example_sentence(CAFE, 2) == "I'd like two cookies too."


def test_wording_of_a_model_answer_is_backed():
    assert is_backed_by_rubric("a large tea", CAFE)


def test_other_wording_is_not_backed():
    assert not is_backed_by_rubric("a large latte", CAFE)


@settings(deadline=None, derandomize=True)
@given(text=st.text(max_size=200), rubric=st.sampled_from([CAFE, STATION]))
def test_arbitrary_text_fails_without_an_exception(text, rubric):
    assert 0 <= score_text(text, rubric).total < PASS_SCORE
