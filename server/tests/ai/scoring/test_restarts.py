import pytest

from malmun.ai.scoring.phrases import get_matcher


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("I I can swim", "i can swim"),
        ("I can, I can swim", "i can swim"),
        ("I want, I want to, I want to leave", "i want to leave"),
        ("I like tea, I like coffee", "i like tea i like coffee"),
        ("room two one two one", "room two one two one"),
    ],
)
def test_only_words_that_are_repeated_at_once_count_once(text, expected_text):
    assert get_matcher(text, "en").index.words == expected_text.split()
