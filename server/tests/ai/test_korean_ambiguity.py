import pytest

from malmun.ai.feedback import CONFIRMED_CONFIDENCE
from malmun.ai.rules.korean import find_errors


def list_confirmed_corrections(text):
    findings = find_errors(text, "polite")
    return [item.corrected for item in findings if item.confidence >= CONFIRMED_CONFIDENCE]


@pytest.mark.parametrize(
    "text",
    [
        "큰 사고과 나기 전에 운전을 그만두세요.",
        "발표과 언제인지 알려 주세요.",
        "현지 사람가도 쉽게 친해져요.",
        "저는 아홉 시을 출근해요.",
        "휴대폰이 바닥을 떨어졌어요.",
    ],
)
def test_particle_is_not_confirmed_when_another_reads_better(text):
    assert list_confirmed_corrections(text) == []


@pytest.mark.parametrize(
    "text",
    [
        "화분은 베란다을 뒀어요.",
        "우리는 오후을 만나요.",
        "그 드라마과 재미있어요.",
        "햄버거으로 만들어서 팔아요.",
        "이 식당은 커피은 맛있어요.",
    ],
)
def test_particle_is_not_confirmed_when_its_clause_has_no_role_for_it(text):
    assert list_confirmed_corrections(text) == []


def test_present_form_is_not_confirmed_in_a_sentence_about_the_past():
    assert list_confirmed_corrections("지난주에 친구를 만나습니다.") == []


@pytest.mark.parametrize(
    "text",
    [
        "한 단 후에 시험을 봐요.",
        "잘 멋 들었어요.",
        "일이 끝놔고 집에 갔어요.",
        "한류 콘텐츠애 대한 관심이 커요.",
    ],
)
def test_typing_error_is_not_confirmed_as_another_error(text):
    assert list_confirmed_corrections(text) == []


def test_honorific_is_not_given_the_negative_of_a_possession():
    assert list_confirmed_corrections("부장님은 오늘 안 있으세요.") == []


def test_pronoun_before_a_verb_of_giving_is_not_corrected_to_a_possessive():
    assert "저의" not in list_confirmed_corrections("친구가 저에 선물을 줬어요.")


def test_ambiguous_particle_is_still_reported():
    [finding] = find_errors("저는 아홉 시을 출근해요.", None)

    assert finding.error_class == "particle_form"


@pytest.mark.parametrize(
    "text",
    [
        "두 번째과 더 좋아요.",
        "다음 주을는 박물관에 가요.",
        "매일 사무실에소 도시락을 먹어요.",
    ],
)
def test_particle_is_not_corrected_to_another_error(text):
    assert list_confirmed_corrections(text) == []


def test_particle_does_not_extend_into_the_next_written_word():
    findings = find_errors("계약서 읽는 건 기계이 나보다 나아요.", None)

    assert "기계나보다" not in [item.corrected for item in findings]


@pytest.mark.parametrize(
    "text",
    [
        "젊은회원들입장에서는내역공유가어느모임에서나당연해요.",
        "뽁뽁이를붙여보세요.내복만입어도훨씬따뜻해요.",
        "내, 다 했어요.",
    ],
)
def test_syllable_that_resembles_a_pronoun_is_not_confirmed(text):
    assert list_confirmed_corrections(text) == []


@pytest.mark.parametrize("text", ["짝이 전에 왔어요.", "잼이 있어요."])
def test_uncommon_noun_with_its_particle_is_not_confirmed_as_a_misspelling(text):
    assert list_confirmed_corrections(text) == []


@pytest.mark.parametrize("text", ["아닙니따.", "숙소를 찾으셨습니따.", "아직 못 떠나고 있져."])
def test_misspelt_polite_ending_is_not_casual_speech(text):
    assert "politeness" not in [item.error_class for item in find_errors(text, "polite")]


def test_correct_form_of_an_irregular_verb_is_not_confirmed_as_a_missed_contraction():
    assert "나요" not in list_confirmed_corrections("술은 안 마시는 개 나아요.")


def test_auxiliary_is_not_corrected_as_an_irregular_verb():
    findings = find_errors("정성이 느껴지아서 좋아요.", None)

    assert "siot_irregular" not in [item.rule_id for item in findings]


def test_spelling_correction_does_not_join_two_written_words():
    assert list_confirmed_corrections("매주 목요일에 회의실이 써요.") == []
