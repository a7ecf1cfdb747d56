"""Valid and invalid answers against the rubrics that ship under content/."""

import pytest

from malmun.ai.rubric import PASS_SCORE
from malmun.core.content_files import CONTENT_DIRECTORY
from malmun.curriculum.content_check import evaluate_text
from malmun.curriculum.content_loader import build_rubric, load_curriculum
from malmun.curriculum.word_counts import count_words


@pytest.fixture(scope="module")
def situations_by_id():
    return {each.content.id: each for each in load_curriculum(CONTENT_DIRECTORY).situations}


@pytest.fixture
def score_text(situations_by_id):
    return lambda situation_id, text: evaluate_text(
        text, build_rubric(situations_by_id[situation_id])
    )[1]


@pytest.mark.parametrize(
    ("situation_id", "text"),
    [
        ("en-a1-interview-cafe-owner", "I'm Gaeun. I come from Ulsan."),
        ("en-a1-work-intern-questions", "Morning I check email. Afternoon I have meeting."),
        (
            "en-a2-work-client-visit-report",
            "Yesterday I showed the new product to a client. She liked it and ordered 200.",
        ),
        ("ko-a1-work-email-photos", "민호 씨, 어제 사진 이메일 보내 주세요."),
        ("ko-a1-travel-train-ticket", "부산 두 장 주세요."),
    ],
)
def test_valid_answer_passes(score_text, situation_id, text):
    assert score_text(situation_id, text).total >= PASS_SCORE


@pytest.mark.parametrize(
    ("situation_id", "text", "expected_reason"),
    [
        ("ko-a1-travel-train-ticket", "부산에 가는 기차을 타고 싶어요.", "skill_not_used"),
        (
            "en-a1-daily-supermarket-survey",
            "A worker at the supermarket has two questions. Say how often I shop here."
            " Say what I usually buy.",
            "copied_prompt",
        ),
        (
            "ko-b1-interview-good-service",
            "좋은 서비스란 무엇이라고 생각하십니까? 네, 좋아요.",
            "copied_prompt",
        ),
        (
            "en-a2-daily-rainy-picnic",
            "movie station can next watch picnic how Sunday meet let's about we",
            "scrambled",
        ),
        ("en-a2-study-dorm-rules", "must midnight home cooking rooms guests sign", "scrambled"),
        (
            "ko-a2-study-winter-vacation",
            "거야 해 배우려고 갈 돌아올 고향에 거야 스키를 나는 이월에",
            "scrambled",
        ),
        (
            "ko-b1-interview-small-improvement",
            "여러 가지 원인 때문에 문제가 생겼습니다. 그 결과 상황이 나빠져서 영향이 컸습니다.",
            "off_topic",
        ),
        (
            "en-b1-study-best-age-for-english",
            "I think pizza is better than pasta because the cheese melts. For example, my uncle"
            " bakes one in his garden oven.",
            "off_topic",
        ),
    ],
)
def test_invalid_answer_fails_with_its_reason(score_text, situation_id, text, expected_reason):
    score = score_text(situation_id, text)

    assert (score.total < PASS_SCORE, score.cap_reason) == (True, expected_reason)


def test_word_counts_hold_the_situations_that_share_a_lemma(situations_by_id):
    ids = ("en-a1-travel-hotel-breakfast", "ko-a1-travel-hotel-towels", "en-a1-work-work-hours")

    counts = count_words([situations_by_id[each] for each in ids], "en")

    assert counts.situation_counts_by_lemma["hotel"] == 2
