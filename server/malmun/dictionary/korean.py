"""Stems, particles, endings and expressions of a tapped Korean word."""

import re
from dataclasses import dataclass
from functools import lru_cache

from malmun.dictionary.analysis import (
    Analysis,
    Candidate,
    Segment,
    find_clause,
    find_span_index,
    list_expression_slices,
)
from malmun.dictionary.entry import PartOfSpeech, build_lookup_key
from malmun.language.korean import FINAL_JAMO_TO_LETTER, get_analyser

WORD_PATTERN = re.compile(r"[^\W_]+")

NOMINALS: tuple[PartOfSpeech, ...] = (
    "noun",
    "name",
    "pronoun",
    "adverb",
    "numeral",
    "bound_noun",
    "determiner",
    "interjection",
)
# The tags of the analyser (Sejong tag set) at which a headword can end.
HEADWORD_TAGS: dict[str, tuple[PartOfSpeech, ...]] = {
    "NNG": NOMINALS,
    "NNP": ("name", *NOMINALS),
    "NNB": ("bound_noun", *NOMINALS),
    "NP": ("pronoun", *NOMINALS),
    "NR": ("numeral", *NOMINALS),
    "SL": NOMINALS,
    "XSN": NOMINALS,
    "XSM": ("adverb",),
    "MM": ("determiner", "numeral", *NOMINALS),
    "MAG": ("adverb", "conjunction", *NOMINALS),
    "MAJ": ("conjunction", "adverb"),
    "IC": ("interjection", *NOMINALS),
    "VV": ("verb", "adjective", "auxiliary"),
    "XSV": ("verb", "adjective"),
    "VA": ("adjective", "verb"),
    "XSA": ("adjective", "verb"),
    "VCN": ("adjective",),
    "VX": ("auxiliary", "verb", "adjective"),
}
# Keyed by the start of a tag. The copula 이다 (VCP) is listed as a particle, as in krdict.
AFFIX_TAGS: dict[str, PartOfSpeech] = {
    "J": "particle",
    "VCP": "particle",
    "E": "ending",
    "XS": "suffix",
    "Z": "suffix",
}
PREDICATE_TAGS = ("V", "XSV", "XSA")
# A whole word with one of these is fixed, however the analyser divides it: 감사합니다, 그래서.
FIXED_FORMS: tuple[PartOfSpeech, ...] = ("expression", "conjunction")


@dataclass(frozen=True)
class Morpheme:
    form: str
    tag: str
    start_index: int

    @property
    def dictionary_form(self) -> str:
        return self.form + "다" if self.tag.startswith(PREDICATE_TAGS) else self.form


@lru_cache(maxsize=64)
def split_morphemes(text: str) -> tuple[Morpheme, ...]:
    # A tag such as VA-I marks an irregular conjugation.
    return tuple(
        Morpheme(token.form.translate(FINAL_JAMO_TO_LETTER), token.tag.split("-")[0], token.start)
        for token in get_analyser().tokenize(text, split_complex=False)
    )


def select_morphemes(text: str, span: tuple[int, int]) -> list[Morpheme]:
    """The morphemes of the word at `span`, without digits: 3시에 gives 시 and 에."""
    return [
        morpheme
        for morpheme in split_morphemes(text)
        if span[0] <= morpheme.start_index < span[1] and not morpheme.tag.startswith(("SN", "W"))
    ]


def list_headwords(text: str, morphemes: list[Morpheme]) -> list[Candidate]:
    """The headwords that start at the first of `morphemes`, longest first."""
    candidates = [
        Candidate(
            build_lookup_key(
                text[morphemes[0].start_index : last.start_index] + last.dictionary_form
            ),
            HEADWORD_TAGS[last.tag],
            segment_count,
        )
        for segment_count, last in enumerate(morphemes, start=1)
        if last.tag in HEADWORD_TAGS
    ]
    return candidates[::-1]


def build_segment(text: str, morphemes: list[Morpheme]) -> Segment:
    """The segment of the first of `morphemes`, which continue to the end of the word."""
    first = morphemes[0]
    for tag_prefix, part_of_speech in AFFIX_TAGS.items():
        if first.tag.startswith(tag_prefix):
            keys = [first.dictionary_form]
            if part_of_speech == "ending":
                # Most connective endings can end a sentence with the polite 요: -는데요.
                keys.append(first.form.removesuffix("요"))
            return Segment(tuple(Candidate(key, (part_of_speech,)) for key in keys), is_affix=True)
    return Segment(tuple(list_headwords(text, morphemes)))


def build_segments(text: str, span: tuple[int, int]) -> list[Segment]:
    morphemes = select_morphemes(text, span)
    segments = [build_segment(text, morphemes[index:]) for index in range(len(morphemes))]
    word = build_lookup_key(text[slice(*span)])
    segment_count = max(1, len(segments))
    first = segments[0] if segments else Segment(())
    # An ending is quoted with a hyphen: -습니다로 말하세요.
    is_quoted_ending = text[: span[0]].endswith("-")
    # The analyser divides some nouns that it does not know, so the whole word is tried last.
    candidates = (
        Candidate(word, ("ending",) if is_quoted_ending else FIXED_FORMS, segment_count),
        *first.candidates,
        Candidate(word, NOMINALS, segment_count),
    )
    return [Segment(candidates, first.is_affix), *segments[1:]]


def list_expression_keys(text: str, spans: list[tuple[int, int]], span_index: int) -> list[str]:
    keys = []
    for expression_slice in list_expression_slices(span_index, len(spans)):
        *leading_spans, last_span = spans[expression_slice]
        leading_words = [text[start:end] for start, end in leading_spans]
        headwords = list_headwords(text, select_morphemes(text, last_span))
        last_forms = [text[slice(*last_span)], *(candidate.key for candidate in headwords)]
        keys += [build_lookup_key(" ".join([*leading_words, form])) for form in last_forms]
    return list(dict.fromkeys(keys))


def analyse_word(text: str, index: int) -> Analysis:
    spans = [match.span() for match in WORD_PATTERN.finditer(text)]
    span_index = find_span_index(spans, index)
    if span_index is None:
        return Analysis("")
    clause = find_clause(text, spans, span_index)
    return Analysis(
        text[slice(*spans[span_index])],
        tuple(build_segments(text, spans[span_index])),
        tuple(list_expression_keys(text, spans[clause], span_index - clause.start)),
    )
