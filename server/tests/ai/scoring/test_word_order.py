import pytest

from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.validity import is_scrambled
from malmun.ai.scoring.word_order import compute_order_log_odds, compute_relative_log_odds
from malmun.ai.scoring.word_statistics import get_word_statistics
from tests.ai.scoring.test_score import CAFE, STATION


def is_text_scrambled(text, rubric):
    return is_scrambled(get_matcher(text, rubric.language).index, rubric)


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
        ("부산 기차 표 창가 좌석 오후 주세요", STATION),
    ],
)
def test_keywords_without_a_clause_are_scrambled(text, rubric):
    assert is_text_scrambled(text, rubric)


def test_word_that_fits_nowhere_costs_less_against_a_shuffle_of_the_same_words():
    index, statistics = get_matcher("머리이 아파요", "ko").index, get_word_statistics("ko")

    assert compute_relative_log_odds(index, statistics) > compute_order_log_odds(index, statistics)
