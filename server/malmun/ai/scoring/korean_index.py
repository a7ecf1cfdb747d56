"""Indexes Korean text for phrase matching. Spaces are removed first, so they change nothing."""

import re
import unicodedata
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import lru_cache
from itertools import pairwise

from malmun.ai.scoring.korean_morphemes import Morpheme, split_morphemes, start_split_job
from malmun.ai.scoring.restarts import list_fluent_indexes
from malmun.ai.scoring.term_index import (
    MAX_LITERAL_PREFIX_LENGTH,
    ClassPair,
    ContentWord,
    KeySequence,
    TermIndex,
    WordIndex,
)
from malmun.ai.scoring.word_lists import KOREAN
from malmun.language.korean import (
    DEPENDENT_TAGS,
    FILLER_PATTERN,
    FINAL_JAMO_TO_LETTER,
    get_analyser,
)
from malmun.language.korean_numbers import (
    MAX_NATIVE_NUMBER,
    NATIVE_UNITS,
    spell_digits,
    spell_native_number,
)

MAX_GAP_CHARACTERS = 36
MAX_MORPHEMES_PER_KEY = 4
# A bare noun weighs 1. Speech omits particles but never an ending, and a list has no particles.
BARE_STEM_WEIGHT = 3
PARTICLE_WEIGHT = -2

CLASS_KEYS = frozenset({"$number", "$noun", "$verb", "$adjective"})
# Sejong part-of-speech tags, or their first letters.
NOUN_TAGS = ("NN", "NP", "NR", "SL")
PREDICATE_TAGS = ("VV", "VA", "VX", "VC", "XSV", "XSA")
CONTENT_TAGS = ("NNG", "NNP", "VV", "VA", "XR", "SL")
SKIPPABLE_TAGS = ("J", "EP", "XSN", "MAG")
BOUNDARY_TAG = "BOUNDARY"
NEGATIONS = ("안", "못")
CLOSED_CLASS_FORMS = frozenset({*KOREAN.generic, *NEGATIONS})

NATIVE_NUMERALS = map(spell_native_number, range(1, MAX_NATIVE_NUMBER + 1))
NUMERAL = "|".join(["[일이삼사오육칠팔구십백천만억]+", *NATIVE_NUMERALS])
COUNTED_NUMBER_PATTERN = re.compile(f"(?:{NUMERAL})(?={'|'.join(KOREAN.counters)})")
# The analyser keeps 도와주다 and 물어보다 whole, but phrases name them as -어 주다 and -어 보다.
COMPOUND_VERB_PATTERN = re.compile("(.*[아어여와워해려져러라다])(주|드리|보)")
# Allomorphs at the start of an ending, in the letters of `spell_letters`.
ENDING_VARIANTS = (
    (re.compile("^ㅇㅡ"), ""),
    (re.compile("^ㅅㅡㅂ"), "ㅂ"),
    (re.compile("^ㅇ[ㅏㅕ]"), "ㅇㅓ"),
    (re.compile("^(?:ㄴㅡ)?ㄴㄷㅏ"), "ㄷㅏ"),
)
JAMO_TO_LETTER = FINAL_JAMO_TO_LETTER | str.maketrans(
    "".join(map(chr, [*range(0x1100, 0x1113), *range(0x1161, 0x1176)])),
    "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎㅏㅐㅑㅒㅓㅔㅕㅖㅗㅘㅙㅚㅛㅜㅝㅞㅟㅠㅡㅢㅣ",
)


def prefetch_morphemes(texts: Iterable[str]) -> None:
    """Start the analysis that indexing `texts` needs, and return without waiting for it."""
    for text in texts:
        start_split_job(build_compact_text(text))


def index_words(texts: Sequence[str]) -> list[WordIndex]:
    """Index only the words of `texts`, which takes less time than `index_text` for each."""
    compact_texts = list(map(build_compact_text, texts))
    jobs = list(map(start_split_job, compact_texts))
    return list(map(build_word_index, compact_texts, (job.morphemes for job in jobs)))


def build_word_index(compact_text: str, morphemes: list[Morpheme]) -> WordIndex:
    return WordIndex(
        words=join_words(compact_text, morphemes),
        unit_counts=Counter(compact_text),
        content_words=[
            ContentWord(frozenset({morpheme.form}), morpheme.start)
            for morpheme in morphemes
            if morpheme.tag.startswith(CONTENT_TAGS) and morpheme.form not in KOREAN.generic
        ],
    )


def index_text(text: str) -> TermIndex:
    compact_text = build_compact_text(text)
    morphemes = split_morphemes(compact_text)
    word_index = build_word_index(compact_text, morphemes)
    index = TermIndex(MAX_GAP_CHARACTERS, **vars(word_index), literal_text=compact_text)
    for position, morpheme in enumerate(morphemes):
        add_literals(index, compact_text, morpheme)
        add_word_classes(index, morpheme)
        if morpheme.tag.startswith(PREDICATE_TAGS):
            preceding = morphemes[max(0, position - MAX_MORPHEMES_PER_KEY + 1) : position + 1]
            add_dictionary_forms(index, compact_text, preceding)
        if morpheme.tag.startswith(DEPENDENT_TAGS):
            add_endings(index, morphemes[position : position + MAX_MORPHEMES_PER_KEY])
    for match in COUNTED_NUMBER_PATTERN.finditer(compact_text):
        index.ranges_by_key["$number"].add(match.span())
    index.order_violation_count = count_order_violations(morphemes)
    words = remove_restarts(group_words(morphemes))
    index.class_pairs = list_class_pairs(remove_misplaced_negations(words))
    index.bare_word_count = sum(map(weigh_bare_word, words))
    index.has_clause = ends_in_clause(words[1:-1])
    return index


def parse_term(term: str) -> set[KeySequence]:
    """Return the spellings of one term of a phrase: 예약하다 is also 예약(을) 하다."""
    literal = remove_spacing(term)
    if not literal:
        return set()
    if term.startswith("-"):
        ending = (build_ending_key(literal),)
        return {ending, (literal,)} if len(literal) > 1 else {ending}
    if len(literal) > len("좋하다") and literal.endswith("하다"):
        return {(literal,), (literal.removesuffix("하다"), "하다")}
    return {(literal,)}


def list_roots(lemma: str) -> set[str]:
    """Return the two-syllable parts of a compound: 김치찌개 is about 김치 and about 찌개."""
    return {lemma[:2], lemma[-2:]} if len(lemma) > 2 else set()


def remove_spacing(text: str) -> str:
    return re.sub(r"[\W_]", "", spell_digits(text.replace("%", "퍼센트")).lower())


def build_compact_text(text: str) -> str:
    return remove_spacing(FILLER_PATTERN.sub("", text))


def join_words(compact_text: str, morphemes: list[Morpheme]) -> list[str]:
    """Return each stem with its particles and endings."""
    starts = sorted({each.start for each in morphemes if not each.tag.startswith(DEPENDENT_TAGS)})
    return [compact_text[start:end] for start, end in pairwise([*starts, len(compact_text)])]


def add_literals(index: TermIndex, compact_text: str, morpheme: Morpheme) -> None:
    start = morpheme.start
    if start == morpheme.end:
        return
    if not morpheme.tag.startswith(DEPENDENT_TAGS):
        index.ranges_by_key[morpheme.form].add((start, morpheme.end))
    # 표 must not match the start of 표현.
    prefix = compact_text[start : morpheme.end][:MAX_LITERAL_PREFIX_LENGTH]
    index.literal_starts_by_prefix.setdefault(prefix, []).append(start)
    # 기차표 is one morpheme to the analyser, and still a 표.
    if morpheme.tag.startswith("NN"):
        for part_start in range(start + 1, morpheme.end if len(morpheme.form) > 2 else start):
            part = compact_text[part_start : morpheme.end]
            index.ranges_by_key[part].add((part_start, morpheme.end))


def add_word_classes(index: TermIndex, morpheme: Morpheme) -> None:
    form, tag, start, end = morpheme.form, morpheme.tag, morpheme.start, morpheme.end
    if tag == "NR":
        index.ranges_by_key["$number"].add((start, end))
    if tag.startswith(NOUN_TAGS):
        index.ranges_by_key["$noun"].add((start, end))
    if tag.startswith(("VV", "XSV")):
        index.ranges_by_key["$verb"].add((start, end))
    if tag.startswith(("VA", "XSA")):
        index.ranges_by_key["$adjective"].add((start, end))
    if tag.startswith(SKIPPABLE_TAGS) and form not in NEGATIONS and start < end:
        index.skippable_ranges[start] = end


def add_dictionary_forms(index: TermIndex, compact_text: str, morphemes: list[Morpheme]) -> None:
    """Add the last morpheme's dictionary form, alone and with the words before it: 예약하다."""
    stem = morphemes[-1]
    for first in morphemes:
        key = compact_text[first.start : stem.start] + stem.form + "다"
        index.ranges_by_key[key].add((first.start, stem.end))

    if compound := COMPOUND_VERB_PATTERN.fullmatch(stem.form):
        head, auxiliary = compound.groups()
        boundary = stem.start + len(head)
        head_stem = get_analyser().tokenize(f"{head}서 그래요")[0].form
        index.ranges_by_key[head_stem + "다"].add((stem.start, boundary))
        index.ranges_by_key[build_ending_key("어")].add((boundary, boundary))
        index.ranges_by_key[auxiliary + "다"].add((boundary, stem.end))
    elif len(stem.form) > 2 and stem.form.endswith("드리"):
        index.ranges_by_key["드리다"].add((stem.start + len(stem.form) - 2, stem.end))


def add_endings(index: TermIndex, morphemes: list[Morpheme]) -> None:
    """Add the first morpheme as an ending, alone and with those after it: -었, -었어요."""
    ending = ""
    for morpheme in morphemes:
        ending += morpheme.form
        for variant in {ending, ending.removesuffix("요") or ending}:
            index.ranges_by_key[build_ending_key(variant)].add((morphemes[0].start, morpheme.end))


@lru_cache(maxsize=4096)
def build_ending_key(ending: str) -> str:
    letters = unicodedata.normalize("NFD", ending).translate(JAMO_TO_LETTER)
    for pattern, replacement in ENDING_VARIANTS:
        letters = pattern.sub(replacement, letters)
    return f"-{letters}"


def group_words(morphemes: list[Morpheme]) -> list[list[Morpheme]]:
    """Return each stem with its particles and endings, between two boundaries."""
    boundary = Morpheme("", BOUNDARY_TAG, 0, 0)
    words = [[boundary]]
    for morpheme in morphemes:
        if not morpheme.tag.startswith(DEPENDENT_TAGS):
            words.append([])
        words[-1].append(morpheme)
    return [*words, [boundary]]


def remove_restarts(words: list[list[Morpheme]]) -> list[list[Morpheme]]:
    forms = [(word[0].form, word[-1].form) for word in words[1:-1]]
    return [words[0], *(words[1 + index] for index in list_fluent_indexes(forms)), words[-1]]


def weigh_bare_word(word: list[Morpheme]) -> int:
    """Return what `word` adds to the count of bare words."""
    last = word[-1]
    if last.tag.startswith((*PREDICATE_TAGS, "XR")):
        return BARE_STEM_WEIGHT
    if last.tag.startswith("J"):
        return PARTICLE_WEIGHT
    is_dictionary_form = last.form == "다" and word[-2:][0].tag.startswith(PREDICATE_TAGS)
    return int(is_dictionary_form or last.tag.startswith(CONTENT_TAGS))


def ends_in_clause(words: list[list[Morpheme]]) -> bool:
    """Whether the last word is a predicate, and one of the two before it has a case particle."""
    has_case = any(word[-1].tag in ("JKS", "JKO", "JKB") for word in words[-3:-1])
    return has_case and words[-1][-1].tag in ("EF", "EC")


def remove_misplaced_negations(words: list[list[Morpheme]]) -> list[list[Morpheme]]:
    """Omit the 안 of 안 숙제했어요, a learner's error that the feedback rules correct."""
    return [
        word
        for position, word in enumerate(words)
        if word[0].form not in NEGATIONS or not starts_with_hada_verb(words[position + 1 :][:2])
    ]


def starts_with_hada_verb(words: list[list[Morpheme]]) -> bool:
    """The analyser reads the 하 of 숙제하다 as a suffix or as a word of its own."""
    morphemes = [morpheme for word in words for morpheme in word]
    if len(morphemes) < 2 or morphemes[0].tag != "NNG":
        return False
    return morphemes[1].form == "하" and morphemes[1].tag in ("XSV", "VV")


def list_class_pairs(words: list[list[Morpheme]]) -> list[tuple[ClassPair, ClassPair]]:
    """Pair each word's last morpheme with the next word's first and last morpheme."""
    last_classes = [classify_morpheme(word[-1]) for word in words]
    return [
        ((left, classify_morpheme(word[0])), (left, f"{word[0].tag[0]}+{right}"))
        for (left, right), word in zip(pairwise(last_classes), words[1:], strict=True)
    ]


def classify_morpheme(morpheme: Morpheme) -> str:
    """Return the tag of an open-class morpheme, and the form of any other."""
    # Without punctuation, the analyser tags the same ending as final or as connective.
    if morpheme.tag.startswith(DEPENDENT_TAGS):
        is_polite_final = morpheme.form.endswith(("요", "니다", "죠"))
        return "FINAL" if is_polite_final else f"{morpheme.tag[0]}{build_ending_key(morpheme.form)}"
    if morpheme.tag in ("VX", "NNB") or morpheme.form in CLOSED_CLASS_FORMS:
        return morpheme.form
    return morpheme.tag.partition("-")[0]


def count_order_violations(morphemes: list[Morpheme]) -> int:
    boundary = Morpheme("", BOUNDARY_TAG, 0, 0)
    return sum(map(is_order_violation, [boundary, *morphemes], [*morphemes, boundary]))


def is_order_violation(first: Morpheme, second: Morpheme) -> bool:
    """Whether one of two adjacent morphemes lacks the neighbour that it depends on."""
    if second.tag == BOUNDARY_TAG:
        return not (first.tag in ("EF", "EC", "IC", BOUNDARY_TAG) or first.form == "요")
    if second.tag == "NNB":
        return not first.tag.startswith(("ETM", "MM", "XSN", "XPN", *NOUN_TAGS))
    if second.tag == "VX":
        return not first.tag.startswith(("EC", "J", "MAG", "NNB", "ETN", "EF"))
    if first.tag == "MM" and first.form in NATIVE_UNITS:
        return not second.tag.startswith(("NNB", "NNG", "NR", "MM"))
    if first.tag in ("ETM", "MM", "JKG"):
        return second.tag.startswith(("MAJ", "IC", "J", "E"))
    return first.tag in ("JKO", "JKS") and second.tag in ("MAJ", "IC")
