"""The counts from which an answer's range and coherence are estimated."""

from dataclasses import dataclass
from itertools import pairwise

from malmun.ai.scoring import english_index
from malmun.ai.scoring.korean_morphemes import split_morphemes
from malmun.ai.scoring.phrases import get_matcher
from malmun.core.vocabulary import Language
from malmun.language.english import get_lemmas

MIN_LONG_WORD_LENGTH = 8
MAX_MORPHEME_LENGTH = 5
# Sejong tags of particles and endings.
GRAMMAR_TAGS = ("J", "E")
# Sejong tags of the suffixes that derive a predicate from a noun or a root: -하다, -되다, -롭다.
DERIVATION_TAGS = ("XSV", "XSA")
ABSTRACT_SUFFIXES = ("적", "성", "화", "력", "감", "률", "율")


@dataclass(frozen=True)
class Features:
    """Sets hold each word once, so repeating a word adds nothing."""

    content_words: frozenset[str]
    # Words that are typical of B2 and above.
    advanced_words: frozenset[str]
    # The share of function words, or of Korean particles and endings. A word list has few.
    grammar_share: float
    # The share of words that exist in the language.
    known_share: float


def extract_features(text: str, language: Language) -> Features:
    return extract_english_features(text) if language == "en" else extract_korean_features(text)


def extract_english_features(text: str) -> Features:
    index = get_matcher(text, "en").index
    word_count = max(1, len(index.words))
    content_words = [word for word in index.content_words if get_lemmas(index.words[word.offset])]
    lemmas = {min(sorted(word.lemmas), key=len) for word in content_words}
    unknown_count = len(index.content_words) - len(content_words)
    function_count = sum(word in english_index.FUNCTION_WORDS for word in index.words)
    return Features(
        content_words=frozenset(lemmas),
        advanced_words=frozenset(each for each in lemmas if len(each) >= MIN_LONG_WORD_LENGTH),
        grammar_share=function_count / word_count,
        known_share=1 - unknown_count / word_count,
    )


def extract_korean_features(text: str) -> Features:
    index = get_matcher(text, "ko").index
    morphemes = split_morphemes("".join(index.words))
    derived_words = {
        stem.form
        for stem, suffix in pairwise(morphemes)
        if stem.tag in ("NNG", "XR")
        and (suffix.tag.startswith(DERIVATION_TAGS) or suffix.form in ABSTRACT_SUFFIXES)
    }
    content_words = frozenset().union(*(word.lemmas for word in index.content_words))
    grammar_count = sum(morpheme.tag.startswith(GRAMMAR_TAGS) for morpheme in morphemes)
    # The analyser reads syllables that form no word as a proper noun or as one very long noun.
    unknown_length = sum(
        len(each.form)
        for each in morphemes
        if each.tag == "NNP" or len(each.form) > MAX_MORPHEME_LENGTH
    )
    return Features(
        content_words=content_words,
        advanced_words=content_words & derived_words,
        grammar_share=grammar_count / max(1, len(morphemes)),
        known_share=1 - unknown_length / max(1, index.unit_counts.total()),
    )
