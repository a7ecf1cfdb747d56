import pytest

from malmun.ai.model.spelling import is_spelling_edit


@pytest.mark.parametrize(
    ("original", "corrected", "language"),
    [
        ("a resturant", "a restaurant", "en"),
        ("recieve", "receive", "en"),
        ("돼요", "되요", "ko"),
        ("갈께요", "갈게요", "ko"),
        ("거에요", "거예요", "ko"),
    ],
)
def test_an_inaudible_change_is_a_spelling_edit(original, corrected, language):
    assert is_spelling_edit(original, corrected, language)


@pytest.mark.parametrize(
    ("original", "corrected", "language"),
    [
        ("a apple", "an apple", "en"),
        ("ticket", "tickets", "en"),
        ("luggages", "luggage", "en"),
        ("drinked", "drank", "en"),
        ("childs", "children", "en"),
        ("listen music", "listen to music", "en"),
        ("기차을", "기차를", "ko"),
    ],
)
def test_an_audible_change_is_not_a_spelling_edit(original, corrected, language):
    assert not is_spelling_edit(original, corrected, language)
