"""Sample answers for the history logins, derived from a situation's model answers."""

from random import Random

from malmun.core.vocabulary import Language

# A correct fragment, and what a learner often says in its place.
MISTAKES: dict[Language, tuple[tuple[str, str], ...]] = {
    "en": (
        (" want to ", " want "),
        ("I like ", "I likes "),
        (" are ", " is "),
        (" an ", " a "),
        (" a ", " "),
        (" at ", " in "),
        (" on ", " in "),
        ("can ", "can to "),
        ("I'm ", "I "),
    ),
    "ko": (
        ("두 ", "이 "),
        ("세 ", "삼 "),
        ("에 가", "에서 가"),
        ("에 있", "에서 있"),
        ("를 ", "을 "),
        ("이에요", "예요"),
        ("예요", "이에요"),
        ("은 ", "는 "),
    ),
}


def insert_mistake(text: str, language: Language, random: Random) -> str:
    """Returns `text` unchanged if it has none of the fragments."""
    candidates = [pair for pair in MISTAKES[language] if pair[0] in text]
    return text.replace(*random.choice(candidates), 1) if candidates else text


def truncate_answer(text: str) -> str:
    """The first third of the words, which usually misses the objectives."""
    words = text.split()
    return " ".join(words[: max(1, len(words) // 3)])
