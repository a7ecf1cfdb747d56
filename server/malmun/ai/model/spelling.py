"""Recognition of corrections that change only how a word is written."""

import unicodedata

from rapidfuzz.distance import OSA

from malmun.ai.edits import normalize_wording
from malmun.core.vocabulary import Language
from malmun.language.english import get_lemmas, split_words

MAX_TYPO_DISTANCE = 2
# The lexicon lacks function words, which are short.
MIN_TYPO_LENGTH = 5
# Vowels that sound alike: ㅐ and ㅖ as ㅔ, ㅙ and ㅚ as ㅞ. The ending -ㄹ게 is pronounced 께.
SAME_SOUND_VOWELS = str.maketrans("\u1162\u1168\u116b\u116c", "\u1166\u1166\u1170\u1170")


def is_spelling_edit(original: str, corrected: str, language: Language) -> bool:
    if language == "ko":
        return _spell_by_sound(original) == _spell_by_sound(corrected)
    original_words = [word.text for word in split_words(original)]
    corrected_words = [word.text for word in split_words(corrected)]
    return len(original_words) == len(corrected_words) and all(
        word == corrected_word or _is_typo(word, corrected_word)
        for word, corrected_word in zip(original_words, corrected_words, strict=True)
    )


def _spell_by_sound(text: str) -> str:
    wording = normalize_wording(text).replace("께요", "게요")
    return unicodedata.normalize("NFD", wording).translate(SAME_SOUND_VOWELS)


def _is_typo(word: str, corrected_word: str) -> bool:
    # "furnitures" and "costed" add an inflection to their correction, which can be heard.
    return (
        len(word) >= MIN_TYPO_LENGTH
        and not get_lemmas(word)
        and bool(get_lemmas(corrected_word))
        and word not in (f"{corrected_word}s", f"{corrected_word}ed")
        and OSA.distance(word, corrected_word) <= MAX_TYPO_DISTANCE
    )
