"""English words, lemmas and numbers."""

import re
from dataclasses import dataclass
from functools import lru_cache

from num2words import num2words

from malmun.language.english_lexicon import Entry, read_entry

FILLERS = frozenset({"um", "umm", "uh", "uhh", "uhm", "er", "erm", "hmm", "hm", "mm", "ah", "eh"})

APOSTROPHES = str.maketrans("’‘ʼ`´", "'''''")
WORD_PATTERN = re.compile(r"\d+(?:[.,:]\d+)*(?:st|nd|rd|th)?|[^\W\d_]+(?:'[^\W\d_]+)*")
# The first reading is the usual one.
CONTRACTION_READINGS: dict[str, tuple[str, ...]] = {
    "n't": ("not",),
    "'m": ("am",),
    "'re": ("are",),
    "'ve": ("have",),
    "'ll": ("will",),
    "'d": ("would", "had"),
    "'s": ("is", "has"),
}
# num2words raises OverflowError on very long numbers; people read those digit by digit.
MAX_CARDINAL_DIGITS = 9
# For each cache of word properties. Together they take about 2 KB a word.
WORD_CACHE_SIZE = 2048


@dataclass(frozen=True)
class Word:
    """`text` is `source[start_index:end_index]` in lower case with straight apostrophes."""

    text: str
    start_index: int
    end_index: int


def split_words(source: str) -> list[Word]:
    """Return the words and numbers of `source`, without fillers."""
    matches = WORD_PATTERN.finditer(source.translate(APOSTROPHES))
    words = (Word(match.group().lower(), match.start(), match.end()) for match in matches)
    return [word for word in words if word.text not in FILLERS]


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_lemmas(word: str) -> Entry:
    """Map each part of speech that `word` can have (NOUN, VERB, AUX, ADJ, ADV) to its lemmas."""
    return read_entry("lemmas", word)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_inflections(lemma: str) -> Entry:
    """Map each Penn Treebank tag of `lemma` (NNS, VBD, JJR, ...) to its forms."""
    return read_entry("inflections", lemma)


@lru_cache(maxsize=WORD_CACHE_SIZE)
def get_tags(word: str) -> frozenset[str]:
    """Return every Penn Treebank tag that `word` can have."""
    lemmas = {lemma for lemmas in get_lemmas(word).values() for lemma in lemmas}
    tags = set()
    for lemma in lemmas:
        inflections = get_inflections(lemma)
        # The lexicon omits the participle of regular verbs, which equals the past form.
        inflections = {"VBN": inflections.get("VBD", ()), **inflections}
        tags |= {tag for tag, forms in inflections.items() if word in forms}
    return frozenset(tags)


def spell_number(number: str) -> list[str]:
    """Return the spoken words of a number from `split_words`: "7:30" is ["seven", "thirty"]."""
    number_type = "cardinal" if number[-1].isdigit() else "ordinal"
    words: list[str] = []
    for digits in re.findall(r"\d+", number.replace(",", "").removesuffix(":00")):
        groups = [digits] if len(digits) <= MAX_CARDINAL_DIGITS else list(digits)
        for group in groups:
            words += re.findall(r"[a-z]+", num2words(int(group), to=number_type))
    return [word for word in words if word != "and"]
