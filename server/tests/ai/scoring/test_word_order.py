from dataclasses import replace

import pytest

from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.validity import is_scrambled
from malmun.ai.scoring.word_order import compute_order_log_odds, compute_relative_log_odds
from malmun.ai.scoring.word_statistics import get_word_statistics
from tests.ai.scoring.test_score import CAFE, STATION, score_text


def is_text_scrambled(text, rubric):
    return is_scrambled(get_matcher(text, rubric.language), rubric)


@pytest.mark.parametrize(
    ("text", "rubric"),
    [
        ("I like apples, bananas, oranges, grapes, pears, melons, peaches.", CAFE),
        ("I play soccer, tennis, golf, baseball, basketball.", CAFE),
        ("We need eggs, milk, bread, cheese, butter, rice, onions.", CAFE),
        ("My hobbies are soccer, tennis, golf, chess, movies, games.", CAFE),
        ("김치, 불고기, 비빔밥, 떡볶이, 김밥, 라면을 좋아해요.", STATION),
        ("사과, 배, 포도, 딸기, 수박, 귤을 많이 샀어요.", STATION),
    ],
)
def test_sentence_with_an_enumeration_is_not_scrambled(text, rubric):
    assert not is_text_scrambled(text, rubric)


@pytest.mark.parametrize(
    ("text", "rubric"),
    [
        ("I went with they.", CAFE),
        ("Last Friday we eat Korean barbecue.", CAFE),
        ("머리이 아파요.", STATION),
        ("어제 안 숙제했어요.", STATION),
        ("바빠서 못 전화했어요.", STATION),
        ("교환할 스 있을까요?", STATION),
    ],
)
def test_sentence_with_one_error_is_not_scrambled(text, rubric):
    assert not is_text_scrambled(text, rubric)


@pytest.mark.parametrize(
    ("text", "rubric"),
    [
        ("coffee tea cookie cup milk sugar please", CAFE),
        ("부산 기차 표 창가 좌석 오후 카드 영수증 주세요", STATION),
    ],
)
def test_keywords_without_a_clause_are_scrambled(text, rubric):
    assert is_text_scrambled(text, rubric)


@pytest.mark.parametrize(
    "text",
    [
        "Am I in the right line?",
        "Was she waiting for us?",
        "Regular exercise improves sleep quality.",
        "Online classes offer flexible schedules.",
        "One chicken burger, small fries, orange juice, please.",
        "I went to the, to the, to the bank.",
    ],
)
def test_english_sentence_with_a_rare_pattern_is_not_scrambled(text):
    assert not is_text_scrambled(text, CAFE)


@pytest.mark.parametrize(
    "text",
    [
        "주세요, 물 좀.",
        "선생님이 저한테 책을 주었어요 어제",
        "저는 가고 싶어요 제주도에",
        "내일 오전 회의 자료 준비 부탁드립니다",
        "방을 방을 좀 바꾸고 싶은데요",
        "늦어지면 집에서 먼저 자료를 공부하겠습니디.",
    ],
)
def test_korean_sentence_with_a_rare_pattern_is_not_scrambled(text):
    assert not is_text_scrambled(text, STATION)


def test_korean_stems_without_endings_are_scrambled():
    assert is_text_scrambled("열쇠 잃어버리 옷장 문 열 주세요", STATION)


def test_nouns_with_a_request_word_are_a_sentence_where_the_skill_is_to_request():
    assert not is_text_scrambled("유키 일본 사람 주세요", STATION)


def test_nouns_with_a_request_word_are_scrambled_for_another_skill():
    rubric = replace(STATION, skill_patterns=("$country 사람",))

    assert is_text_scrambled("유키 일본 사람 주세요", rubric)


def test_list_of_the_rubrics_phrases_is_scrambled():
    rubric = replace(CAFE, level="A2")

    assert is_text_scrambled("coffee small two cookie can I have", rubric)


def test_scrambled_answer_keeps_its_points_up_to_the_cap():
    score = score_text("two cookies a please I tea large like and")

    assert (score.total, score.objective_points) == (69, 50)


def test_scrambled_answer_without_the_skill_shows_that_reason():
    assert score_text("two cookies a I tea large like and").cap_reason == "skill_not_used"


def test_word_that_fits_nowhere_costs_less_against_a_shuffle_of_the_same_words():
    index, statistics = get_matcher("머리이 아파요", "ko").index, get_word_statistics("ko")

    assert compute_relative_log_odds(index, statistics) > compute_order_log_odds(index, statistics)
