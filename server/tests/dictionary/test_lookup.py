import unicodedata

import pytest

from malmun.dictionary.glossary import get_glossary
from malmun.dictionary.lookup import analyse_word, resolve_word


def look_up(language, marked_text):
    """Looks up the word at the `*` of `marked_text`."""
    analysis = analyse_word(language, marked_text.replace("*", ""), marked_text.index("*"))
    return resolve_word(analysis, get_glossary(language))


def get_first_entry(language, marked_text):
    entry = look_up(language, marked_text).entries[0]
    return entry.headword, entry.part_of_speech


@pytest.mark.parametrize(
    ("text", "headword", "part_of_speech"),
    [
        ("I *went home.", "go", "verb"),
        ("I *saw a movie.", "see", "verb"),
        ("Tom *left early.", "leave", "verb"),
        ("It is on the *left.", "left", "noun"),
        ("We have two *children.", "child", "noun"),
        ("My *children's school", "child", "noun"),
        ("I want to *book a room.", "book", "verb"),
        ("I read a *book.", "book", "noun"),
        ("I really *like it.", "like", "verb"),
        ("It tastes *like lemon.", "like", "preposition"),
        ("I go to *work by bus.", "work", "noun"),
        ("We are *meeting at six.", "meet", "verb"),
        ("The *meeting is at six.", "meeting", "noun"),
        ("This one is *cheaper.", "cheap", "adjective"),
        ("*May I sit here?", "may", "auxiliary"),
        ("We leave in *May.", "May", "name"),
        ("I *won’t go.", "will", "auxiliary"),
        ("What *colours are there?", "colour", "noun"),
        ("I swim on *Mondays.", "Monday", "name"),
        ("HE W*ENT HOME", "go", "verb"),
    ],
)
def test_english_context_selects_the_lemma_and_part_of_speech(text, headword, part_of_speech):
    assert get_first_entry("en", text) == (headword, part_of_speech)


@pytest.mark.parametrize(
    ("text", "headword", "part_of_speech"),
    [
        ("어제 학교에 *갔어요.", "가다", "verb"),
        ("*학교에서 공부해요.", "학교", "noun"),
        ("오늘 너무 *추워요.", "춥다", "adjective"),
        ("식당을 *예약했어요.", "예약하다", "verb"),
        ("음악을 *들어요.", "듣다", "verb"),
        ("좀 *도와주세요.", "도와주다", "verb"),
        ("*3시에 만나요.", "시", "bound_noun"),
        ("커피 *네 잔 주세요.", "네", "determiner"),
        ("*네, 맞아요.", "네", "interjection"),
        ("*감사합니다!", "감사합니다", "expression"),
        ("많이 *드세요.", "드세요", "expression"),
        ("‘-*습니다’로 말하세요.", "-ㅂ니다/-습니다", "ending"),
        (unicodedata.normalize("NFD", "어제 학교에 *갔어요."), "가다", "verb"),
    ],
)
def test_korean_context_selects_the_stem_and_part_of_speech(text, headword, part_of_speech):
    assert get_first_entry("ko", text) == (headword, part_of_speech)


@pytest.mark.parametrize(
    ("language", "text", "expected_affixes"),
    [
        ("ko", "어제 학교에 *갔어요.", ["-았/-었", "-아요/-어요"]),
        ("ko", "*친구들도 와요.", ["-들", "도"]),
        ("ko", "같이 *갈까요?", ["-ㄹ까/-을까/-ㄹ까요/-을까요"]),
        ("en", "*I'd go.", ["'d"]),
        ("en", "I *didn't go.", ["n't"]),
    ],
)
def test_affixes_are_listed_in_order(language, text, expected_affixes):
    assert [affix.headword for affix in look_up(language, text).affixes] == expected_affixes


@pytest.mark.parametrize(
    ("language", "text", "expression"),
    [
        ("en", "I'm looking *forward to it.", "look forward to"),
        ("en", "We checked *in at noon.", "check in"),
        ("en", "Can you *pick me up?", "pick up"),
        ("en", "*I'd like tea.", "would like"),
        ("en", "Is there Wi-*Fi?", "Wi-Fi"),
        ("ko", "이 옷이 *마음에 들어요.", "마음에 들다"),
    ],
)
def test_an_expression_comes_first(language, text, expression):
    assert get_first_entry(language, text)[0] == expression


def test_the_word_follows_its_expression():
    entries = look_up("en", "We *checked in.").entries

    assert [entry.headword for entry in entries] == ["check in", "check"]


def test_punctuation_ends_an_expression():
    assert get_first_entry("en", "Please *check. In May it closes.")[0] == "check"


def test_a_compound_gives_each_stem():
    result = look_up("ko", "*마케팅팀에서 일해요.")

    assert [entry.headword for entry in result.entries] == ["마케팅", "팀"]


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("en", "I like *kombucha."),
        ("en", "He used a *saw."),
        ("en", "Yes*, please."),
        ("en", "*학교"),
        ("ko", "*삼척에 가요."),
        ("ko", "네* 🙂"),
    ],
)
def test_an_unknown_word_has_no_entry(language, text):
    result = look_up(language, text)

    assert (result.entries, result.is_resolved) == ([], False)


def test_a_word_is_found_at_the_end_of_a_long_text():
    assert get_first_entry("en", "It was fine. " * 300 + "I *went.") == ("go", "verb")
