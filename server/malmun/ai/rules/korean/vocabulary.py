"""The glossary's words, indexed to find those that a misspelling can stand for."""

import re
import unicodedata
from collections import defaultdict
from collections.abc import Callable, Iterator
from functools import cache
from typing import NamedTuple

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from malmun.ai.rules.korean.inflection import join_morphemes
from malmun.ai.rules.korean.morphology import STEM_TAGS, Morpheme
from malmun.ai.rules.korean.word_lists import get_words
from malmun.dictionary.entry import AFFIX_PARTS_OF_SPEECH
from malmun.dictionary.glossary import get_glossary
from malmun.language.korean import FINAL_JAMO_TO_LETTER, add_final_consonant, get_analyser

MIN_FORM_LENGTH = 2
MAX_FORM_LENGTH = 5
NOUN_LISTS = ("places", "people", "things", "one_syllable_nouns", "event_nouns", "roles")
INDEXED_ENDINGS = ("어", "어요", "어서", "고", "지", "게", "는", "은", "을", "으면", "습니다")
ENDINGS_AFTER_PAST = ("어", "습", "다", "는", "지", "고")
INITIAL_JAMO_TO_LETTER = str.maketrans(
    "".join(map(chr, range(0x1100, 0x1113))), "ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ"
)
DOUBLE_FINAL_TO_SOUNDS = str.maketrans(
    {"ㄶ": "ㄴ", "ㅀ": "ㄹ", "ㄵ": "ㄴㅈ", "ㄺ": "ㄹㄱ", "ㄻ": "ㄹㅁ", "ㄼ": "ㄹㅂ", "ㅄ": "ㅂㅅ"}
)
SILENT_INITIAL = "\u110b"
# A final ㅎ before a vowel: 좋아 sounds like 조아.
SILENT_HIEUT = "\u11c2" + SILENT_INITIAL
MERGED_SOUNDS = {
    "ㄱㅎ": "ㅋ",
    "ㅅㅎ": "ㅌ",
    "ㅂㅎ": "ㅍ",
    "ㅎㄱ": "ㅋ",
    "ㅎㄷ": "ㅌ",
    "ㅎㅈ": "ㅊ",
    "ㄱㄱ": "ㄲ",
}
MERGED_SOUND_PATTERN = re.compile("|".join(MERGED_SOUNDS))
# Letters that English speakers hear as one sound. The vowels are conjoining jamo.
CONFUSED_LETTERS = ("ㄱㄲㅋ", "ㄷㄸㅌ", "ㅂㅃㅍ", "ㅈㅉㅊ", "ㅅㅆ", "ᅢᅦᅨᅤ", "ᅧᅭ", "ᅬᅰᅫ", "ᅥᅩᅮᅳ")
CONFUSED_LETTER_TO_CLASS = str.maketrans(
    {letter: letters[0] for letters in CONFUSED_LETTERS for letter in letters}
)
# Each of the last group's vowels is confused only with its neighbours.
DISTINCT_VOWEL_PAIRS = ({"ᅥ", "ᅮ"}, {"ᅩ", "ᅳ"}, {"ᅥ", "ᅳ"})


class Respelling(NamedTuple):
    original_length: int
    form: str


@cache
def load_predicate_stems() -> frozenset[str]:
    headwords = (key[0] for key in get_glossary("ko") if key[1] in ("verb", "adjective"))
    return get_words(*STEM_TAGS) | {headword.removesuffix("다") for headword in headwords}


@cache
def load_uninflected_words() -> frozenset[str]:
    excluded = ("verb", "adjective", *AFFIX_PARTS_OF_SPEECH)
    return get_words(*NOUN_LISTS) | {key[0] for key in get_glossary("ko") if key[1] not in excluded}


def is_common_morpheme(morpheme: Morpheme) -> bool:
    """False for a content morpheme that is in neither the glossary nor the word lists."""
    if morpheme.tag.startswith(("VV", "VA", "VX")):
        return morpheme.form in load_predicate_stems()
    if not morpheme.tag.startswith(("NN", "MA", "XR", "IC", "UN")):
        return True
    return morpheme.form in load_uninflected_words() or (
        morpheme.form + "하" in load_predicate_stems()
    )


def generate_predicate_forms(stem: str) -> Iterator[str]:
    """Yield `stem` with the first syllables of its common endings."""
    yield stem.removesuffix("하")
    token = get_analyser().tokenize(stem + "다")[0]
    tag = token.tag if token.form == stem and token.tag in STEM_TAGS else "VV"
    for ending in INDEXED_ENDINGS:
        yield join_morphemes([(stem, tag), (ending, "EC")])
    past = add_final_consonant(join_morphemes([(stem, tag), ("어", "EC")]), "ㅆ")
    yield from (past + ending for ending in ENDINGS_AFTER_PAST)


@cache
def load_word_forms() -> frozenset[str]:
    forms = set(load_uninflected_words())
    for stem in load_predicate_stems():
        forms.update(generate_predicate_forms(stem))
    pattern = re.compile(f"[가-힣]{{{MIN_FORM_LENGTH},{MAX_FORM_LENGTH}}}")
    return frozenset(filter(pattern.fullmatch, forms))


def split_letters(text: str) -> str:
    """Return the letters of `text` in spoken order, which is equal for 알아 and 아라."""
    jamo = unicodedata.normalize("NFD", text).replace(SILENT_INITIAL, "")
    letters = jamo.translate(INITIAL_JAMO_TO_LETTER).translate(FINAL_JAMO_TO_LETTER)
    return letters.translate(DOUBLE_FINAL_TO_SOUNDS)


def split_sounds(text: str) -> str:
    """Return the letters of `text` as pronounced, which are equal for 백화점 and 배콰점."""
    jamo = unicodedata.normalize("NFD", text).replace(SILENT_HIEUT, "")
    return MERGED_SOUND_PATTERN.sub(lambda match: MERGED_SOUNDS[match.group()], split_letters(jamo))


@cache
def load_forms_by_sound() -> dict[str, list[str]]:
    forms = defaultdict(list)
    for form in sorted(load_word_forms()):
        forms[split_sounds(form).translate(CONFUSED_LETTER_TO_CLASS)].append(form)
    return dict(forms)


@cache
def load_letters_by_length() -> dict[int, dict[str, str]]:
    """Map each syllable count to the forms of that length and their letters."""
    letters: dict[int, dict[str, str]] = defaultdict(dict)
    for form in sorted(load_word_forms()):
        letters[len(form)][form] = split_letters(form)
    return letters


def load_indexes() -> None:
    """Build the indexes, which takes about 0.6 s once."""
    load_forms_by_sound()
    load_letters_by_length()


def list_homophones(text: str) -> list[str]:
    """Return the forms that sound like `text`, with at most one confusable letter changed."""
    sounds = split_sounds(text)
    forms = load_forms_by_sound().get(sounds.translate(CONFUSED_LETTER_TO_CLASS), ())
    return [form for form in forms if is_one_confusion(sounds, split_sounds(form))]


def is_one_confusion(letters: str, other_letters: str) -> bool:
    pairs = [{*pair} for pair in zip(letters, other_letters, strict=True) if pair[0] != pair[1]]
    return len(pairs) <= 1 and not any(pair in DISTINCT_VOWEL_PAIRS for pair in pairs)


def list_neighbours(text: str) -> list[str]:
    """Return the forms with the syllable count of `text` and at most one letter changed."""
    matches = process.extract(
        split_letters(text),
        load_letters_by_length()[len(text)],
        scorer=Levenshtein.distance,
        score_cutoff=1,
        limit=None,
    )
    return [form for _, _, form in matches]


def list_respellings(text: str, list_forms: Callable[[str], list[str]]) -> list[Respelling]:
    """Return the distinct edits that make a prefix of `text` a known form, longest first."""
    respellings: dict[str, Respelling] = {}
    for length in range(min(len(text), MAX_FORM_LENGTH), MIN_FORM_LENGTH - 1, -1):
        if text[:length] in load_word_forms():
            break
        for form in list_forms(text[:length]):
            respellings.setdefault(form + text[length:], Respelling(length, form))
    return list(respellings.values())
