"""Korean morphemes and syllables."""

import re
import unicodedata
from functools import cache

from kiwipiepy import Kiwi

# Each thread keeps its own buffers, and the default is one thread for each core.
ANALYSER_THREAD_COUNT = 3
# A filler stands alone. 아 and 그 are left out because they are also an ending and a determiner.
FILLER_PATTERN = re.compile(r"(?<![^\s,.…!?])(?:음+|어+|으+음*|엄|흠)(?![^\s,.…!?])")
SYLLABLE_PATTERN = re.compile(r"[가-힣]")
# The tag prefixes of particles, endings, suffixes and the copula, which start no word.
DEPENDENT_TAGS = ("J", "E", "XS", "VCP", "Z")
# The analyser writes an ending such as -ㄹ까요 with a final-consonant jamo (U+11A8 to U+11C2).
FINAL_JAMO_TO_LETTER = str.maketrans(
    "".join(map(chr, range(0x11A8, 0x11C3))),
    "ㄱㄲㄳㄴㄵㄶㄷㄹㄺㄻㄼㄽㄾㄿㅀㅁㅂㅄㅅㅆㅇㅈㅊㅋㅌㅍㅎ",
)
LETTER_TO_FINAL_JAMO = {chr(letter): chr(jamo) for jamo, letter in FINAL_JAMO_TO_LETTER.items()}


@cache
def get_analyser() -> Kiwi:
    """Return the process's one analyser, which takes about 3 s and 500 MB to load."""
    analyser = Kiwi(num_workers=ANALYSER_THREAD_COUNT)
    # The model loads on first use.
    analyser.tokenize("가")
    return analyser


def is_syllable(character: str) -> bool:
    return SYLLABLE_PATTERN.fullmatch(character) is not None


def get_final_consonant(syllable: str) -> str:
    """Return the 받침 of `syllable` as a letter ("ㄹ" for 물), or "" after a vowel."""
    return unicodedata.normalize("NFD", syllable)[2:].translate(FINAL_JAMO_TO_LETTER)


def remove_final_consonant(text: str) -> str:
    """Return `text` without the 받침 of its last syllable: 만들 gives 만드."""
    return text[:-1] + unicodedata.normalize("NFC", unicodedata.normalize("NFD", text[-1])[:2])


def add_final_consonant(text: str, letter: str) -> str:
    """Return `text` with `letter` as the 받침 of its last syllable: 가 and ㅆ give 갔."""
    return unicodedata.normalize("NFC", remove_final_consonant(text) + LETTER_TO_FINAL_JAMO[letter])
