import pytest

from malmun.ai.scoring.phrase_sets import load_phrase_sets
from malmun.ai.scoring.phrases import PhraseError, get_matcher, parse_phrase
from malmun.core.content_files import ContentError


def has_phrase(text, phrase, language):
    return get_matcher(text, language).has_any((phrase,))


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("change seat", "I changed my seats."),
        ("small|large cup", "A large cup, please."),
        ("if ... would", "If the flight were late, I would call."),
        ("seat & window|aisle", "By the window is my seat."),
        ("i'd like", "I would like tea."),
        ("i would like", "I’d like tea."),
        ("do not", "I dont know."),
        ("two tickets", "2 tickets, please."),
        ("130 dollars", "It is a hundred and thirty dollars."),
        ("$number pm", "At 7:30 p.m."),
        ("$number dollars", "It costs $25."),
        ("i $past", "I went home."),
        ("wi-fi", "Is there wifi?"),
        ("wifi", "Is there Wi-Fi?"),
        ("can i have", "Can, um, I I have water?"),
        ("$apology", "I'm so sorry."),
        ("negotiate", "The negotiation failed."),
        ("i am $name", "I'm Gaeun."),
    ],
)
def test_english_phrase_matches(phrase, text):
    assert has_phrase(text, phrase, "en")


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("change seat", "The seat did not change."),
        ("i can swim", "I can't swim."),
        ("went", "I go home."),
        ("will", "I would go."),
        ("tea", "My team is here."),
        ("state", "Where is the station?"),
        ("seat & window", "I need a seat."),
    ],
)
def test_english_phrase_does_not_match(phrase, text):
    assert not has_phrase(text, phrase, "en")


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("표 바꾸다", "표를 좀 바꿔 주세요."),
        ("표 바꾸다", "표를좀바꿔주세요"),
        ("표", "기차표 한 장 주세요."),
        ("예약하다", "예약을 했는데요."),
        ("-ㄹ 수 있다", "내일 갈 수 있어요."),
        ("-ㄹ 수 있다", "매운 음식을 먹을 수 있어요."),
        ("-어서", "비가 와서 늦었어요."),
        ("-ㅂ니다", "늦었습니다."),
        ("-ㄹ까", "같이 먹을까요?"),
        ("-어 주다", "도와주세요."),
        ("돕다", "도와주세요."),
        ("두 시", "2시에 만나요."),
        ("$number 분", "2분 걸려요."),
        ("친구", "제 이름은 클로이예요. 친구 흐엉 씨는 베트남에서 왔어요."),
        ("요리하다", "저녁에 요리해요."),
        ("커피 마시다", "커피를 음 마셔요."),
    ],
)
def test_korean_phrase_matches(phrase, text):
    assert has_phrase(text, phrase, "ko")


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        ("물", "선물을 샀어요."),
        ("표", "표현이 어려워요."),
        ("고기 먹다", "고기를 안 먹어요."),
        ("-었", "학교에 가요."),
    ],
)
def test_korean_phrase_does_not_match(phrase, text):
    assert not has_phrase(text, phrase, "ko")


def test_unknown_set_is_refused():
    with pytest.raises(PhraseError, match=r"\$undefined"):
        parse_phrase("i like $undefined", "en")


def test_empty_part_is_refused():
    with pytest.raises(PhraseError, match="without a word"):
        parse_phrase("seat &", "en")


def test_set_that_contains_itself_is_refused(tmp_path):
    (tmp_path / "sets.yaml").write_text("sets: {first: [$second], second: [a $first]}")

    with pytest.raises(ContentError, match="contains itself"):
        load_phrase_sets(tmp_path)


def test_set_that_two_files_define_is_refused(tmp_path):
    (tmp_path / "a.yaml").write_text("sets: {drink: [tea]}")
    (tmp_path / "b.yaml").write_text("sets: {drink: [juice]}")

    with pytest.raises(ContentError, match=r"b\.yaml: sets\.drink"):
        load_phrase_sets(tmp_path)
