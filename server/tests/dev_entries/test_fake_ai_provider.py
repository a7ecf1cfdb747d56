import pytest

from dev.fake_ai_provider import create_fixed_items
from malmun.ai.feedback import Transcript


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Can I pay?", "Excuse me, can I pay?"),
        ("It is cold.", "Excuse me, it is cold."),
        ("I'm lost.", "Excuse me, I'm lost."),
    ],
)
def test_only_the_pronoun_i_keeps_its_capital_after_the_opening(text, expected):
    item, _ = create_fixed_items(Transcript(text, "en"))

    assert item.alternative == expected
    assert expected.startswith(item.corrected)
