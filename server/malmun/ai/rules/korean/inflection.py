"""Attaches particles to nouns and endings to predicates."""

from collections.abc import Iterable

from malmun.ai.rules.korean.morphology import Word
from malmun.language.korean import (
    LETTER_TO_FINAL_JAMO,
    get_analyser,
    get_final_consonant,
    is_syllable,
)

# The form after a consonant, then the form after a vowel.
PARTICLE_PAIRS = {
    "을": "를",
    "은": "는",
    "이": "가",
    "과": "와",
    "으로": "로",
    "이랑": "랑",
    "이나": "나",
    "이라고": "라고",
    "이라서": "라서",
    "이에요": "예요",
    "이야": "야",
    "이었": "였",
}
CONSONANT_FORMS = {form: pair[0] for pair in PARTICLE_PAIRS.items() for form in pair}
SUBJECT_FORMS = {"저": "제가", "나": "내가", "너": "네가", "누구": "누가"}


def select_particle(noun: str, consonant_form: str) -> str:
    """Return the form of the particle `consonant_form` that follows `noun`."""
    final = get_final_consonant(noun[-1]) if is_syllable(noun[-1]) else ""
    if not final or (final == "ㄹ" and consonant_form == "으로"):
        return PARTICLE_PAIRS.get(consonant_form, consonant_form)
    return consonant_form


def attach_particle(noun: str, consonant_form: str) -> str:
    if consonant_form == "이" and noun in SUBJECT_FORMS:
        return SUBJECT_FORMS[noun]
    return noun + select_particle(noun, consonant_form)


def replace_noun(word: Word, noun: str) -> str:
    """Return `word` with another noun, and its particle or copula in the form that fits."""
    suffix = word.text.removeprefix(word.noun)
    forms = [form for form in CONSONANT_FORMS if suffix.startswith(form)]
    form = max(forms, key=len, default="")
    if form == "이" and word.has_tag("VCP"):
        return noun + suffix
    return attach_particle(noun, CONSONANT_FORMS.get(form, "")) + suffix.removeprefix(form)


def join_morphemes(morphemes: Iterable[tuple[str, str]]) -> str:
    """Conjugate (form, tag) pairs into one word, with the contractions of speech."""
    parts = [
        (LETTER_TO_FINAL_JAMO.get(form[0], form[0]) + form[1:], get_joining_tag(form, tag), False)
        for form, tag in morphemes
    ]
    return str(get_analyser().join(parts))


def get_joining_tag(form: str, tag: str) -> str:
    """Return the tag with which the analyser conjugates `form` correctly."""
    # As an auxiliary, 못하 would give 못하아.
    if tag == "VX" and form.endswith("하"):
        return "VV"
    # The analyser tags an irregular stem -I, but when joining it guesses: 닫 would give 달아.
    is_ambiguous = tag in ("VV", "VA") and get_final_consonant(form[-1]) in ("ㄷ", "ㅂ", "ㅅ", "ㅎ")
    return tag + "-R" if is_ambiguous else tag


def replace_endings(word: Word, endings: Iterable[tuple[str, str]]) -> str:
    """Return the predicate `word` with `endings` in place of all that follows its stem."""
    stem = word.morphemes[: word.morphemes.index(word.endings[-1])]
    while stem[-1].tag == "EP":
        stem = stem[:-1]
    return join_morphemes([*((item.form, item.tag) for item in stem), *endings])


def replace_stem(word: Word, stem: str, tag: str) -> str:
    """Return the predicate `word` with another stem and the same endings."""
    stem_index = max(index for index, item in enumerate(word.morphemes) if item.is_predicate)
    endings = [(item.form, item.tag) for item in word.morphemes[stem_index + 1 :]]
    return join_morphemes([(stem, tag), *endings])
