"""A predicate with a wrong stem or ending: 먹아요, 춥어요, 만들습니다.

The analyser accepts some of these silently and misreads others, so the text is matched against
generated wrong forms, and the analyser only judges whether the correction reads better.
"""

import re
from collections.abc import Iterator
from functools import cache

from rapidfuzz.distance import Postfix

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_word_lists
from malmun.ai.rules.korean.answer import Answer, Comparison
from malmun.ai.rules.korean.conjugation_table import Stem, WrongForm, generate_wrong_forms
from malmun.ai.rules.korean.inflection import attach_particle, join_morphemes
from malmun.ai.rules.korean.morphology import STEM_TAGS, Word, group_words
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.word_lists import get_words
from malmun.language.korean import remove_final_consonant

# The part of a generated form that lies after the predicate.
NEXT_WORD_PATTERN = re.compile(
    r"(\.|거예요|거야|겁니|수있|수없|때|싶|않|(?<=[^요])[주줘보봐봤버])$"
)
MAX_FORM_LENGTH = 8
MIN_SCORE_GAIN = 4.0
MIN_SAME_STEM_GAIN = -3.0
HOMOGRAPH_CONTEXT_LENGTH = 10


@cache
def load_homograph_contexts() -> dict[str, frozenset[str]]:
    return read_word_lists("ko", "homograph_stems")


@cache
def load_listed_wrong_forms() -> dict[str, list[WrongForm]]:
    """Index the wrong forms of the listed stems by their first two characters."""
    forms: dict[str, list[WrongForm]] = {}
    for tag in STEM_TAGS:
        for text in sorted(get_words(tag)):
            for form in generate_wrong_forms(Stem(text, tag)).values():
                forms.setdefault(form.text[:2], []).append(form)
    return forms


def find_conjugation_errors(answer: Answer) -> Iterator[Finding]:
    analysed_stems = collect_analysed_stems(answer)
    listed_forms = load_listed_wrong_forms()
    # A generated form marks the end of its sentence with a full stop.
    text = answer.text.replace("?", ".").replace("!", ".")
    next_index = 0
    for index in range(len(text)):
        stem = analysed_stems.get(index)
        if index < next_index or not (stem or text[index : index + 2] in listed_forms):
            continue
        checked = [
            (form, comparison)
            for form in list_matching_forms(text[index : index + MAX_FORM_LENGTH], stem)
            if (comparison := verify_form(answer, index, form))
        ]
        if checked:
            form, comparison = max(checked, key=lambda pair: pair[1].score_gain)
            next_index = index + len(form.text)
            yield build_finding(answer, index, form, comparison)


def collect_analysed_stems(answer: Answer) -> dict[int, Stem]:
    """Map text indexes to the analyser's stems, which extend the listed ones."""
    stems = {}
    for word in answer.words:
        for morpheme in word.morphemes:
            if not morpheme.is_predicate or morpheme.is_unknown or morpheme.tag == "VCN":
                continue
            tag = morpheme.tag.replace("XSV", "VV").replace("XSA", "VA")
            stems[morpheme.start_index] = Stem(morpheme.form, tag)
    return stems


def list_matching_forms(text: str, stem: Stem | None) -> list[WrongForm]:
    """Return the wrong forms that `text` starts with."""
    listed_forms = load_listed_wrong_forms().get(text[:2], [])
    forms = [form for form in listed_forms if text.startswith(form.text)]
    if stem:
        stem_forms = generate_wrong_forms(stem)
        # The analyser explains a misspelt word with a rare stem, so the stem must be intact.
        written_stem = text[: len(stem.text)]
        is_intact = stem.text in (written_stem, remove_final_consonant(written_stem))
        lengths = range(2, MAX_FORM_LENGTH + 1) if is_intact else ()
        prefixes = (text[:length] for length in lengths)
        forms += [stem_forms[prefix] for prefix in prefixes if prefix in stem_forms]
    return list(dict.fromkeys(forms))


def verify_form(answer: Answer, index: int, form: WrongForm) -> Comparison | None:
    """Return the comparison that supports replacing `form` at `index`, or None."""
    morpheme = answer.get_morpheme(index)
    is_same_stem = is_analysed_as_stem(answer, index, form)
    is_lookalike = form.text[:2] in get_words("conjugation_lookalikes")
    if is_lookalike and form.text[:2] != form.corrected[:2] and not is_same_stem:
        return None
    if answer.text.startswith(tuple(get_words("standard_variants")), index):
        return None
    if morpheme.start_index < index and morpheme.is_predicate and not morpheme.is_unknown:
        return None
    if is_homograph(answer, index, form) or is_other_predicate(answer, index, form):
        return None
    text, corrected = form.text.removesuffix("."), form.corrected.removesuffix(".")
    comparison = answer.compare_replacement(index, index + len(text), corrected)
    if follows_fragment(comparison, index) or is_noun_with_particle(answer, index, form):
        return None
    if is_other_auxiliary(comparison, index, form):
        return None
    if is_same_stem and (
        comparison.has_same_morphemes or comparison.score_gain > MIN_SAME_STEM_GAIN
    ):
        return comparison
    is_better = is_read_as_stem(comparison, index) and comparison.score_gain > MIN_SCORE_GAIN
    return comparison if is_better else None


def is_analysed_as_stem(answer: Answer, index: int, form: WrongForm) -> bool:
    """True when the analyser accepted the wrong form as its stem with an ending."""
    morpheme, word = answer.get_morpheme(index), answer.words[answer.get_word_index(index)]
    is_stem = morpheme.is_predicate and (morpheme.form, morpheme.start_index) == (form.stem, index)
    form_length = len(NEXT_WORD_PATTERN.sub("", form.text))
    return is_stem and bool(word.endings) and word.end_index >= index + form_length


def follows_fragment(comparison: Comparison, index: int) -> bool:
    """True when the match is only the end of a misspelt word: 다러요 in 기다러요."""
    previous = [item for item in comparison.corrected_morphemes if item.end_index == index]
    return any(item.is_fragment or item.is_predicate for item in previous[-1:])


def is_noun_with_particle(answer: Answer, index: int, form: WrongForm) -> bool:
    """True when the stem reads better as a noun with 는 in place of 은: 말는, 물는."""
    if form.text != form.stem + "는" or form.stem not in get_words("one_syllable_nouns"):
        return False
    end_index = index + len(form.text)
    as_noun = answer.compare_replacement(index, end_index, attach_particle(form.stem, "은"))
    as_predicate = answer.compare_replacement(index, end_index, form.corrected)
    return as_noun.score_gain > as_predicate.score_gain or not is_read_as_stem(as_predicate, index)


def is_read_as_stem(comparison: Comparison, index: int) -> bool:
    """True when the corrected passage has a known predicate that starts at `index`."""
    return any(
        item.is_predicate and item.start_index == index and not item.is_unknown
        for item in comparison.corrected_morphemes
    )


def is_other_auxiliary(comparison: Comparison, index: int, form: WrongForm) -> bool:
    """True when the correction reads as an auxiliary: 지어서 in 느껴지어서 is no form of 짓다."""
    return any(
        item.tag == "VX" and item.start_index == index and item.form != form.stem
        for item in comparison.corrected_morphemes
    )


def is_other_predicate(answer: Answer, index: int, form: WrongForm) -> bool:
    """True when the match is a correct form of another predicate: 그럽니다, from 그러다."""
    word = answer.words[answer.get_word_index(index)]
    if word.start_index != index or not word.is_final or word.stem in ("", form.stem):
        return False
    is_whole_match = word.end_index >= index + len(form.text)
    conjugated = join_morphemes((item.form, item.tag) for item in word.morphemes)
    return is_whole_match and conjugated == word.text and word.is_listed(*STEM_TAGS)


def is_homograph(answer: Answer, index: int, form: WrongForm) -> bool:
    if form.rule_id == "adjective_ending":
        return form.stem in get_words("verb_homographs") or is_possible_verb(answer, index, form)
    context_words = load_homograph_contexts().get(form.stem)
    if context_words is None:
        return False
    context = answer.text[max(index - HOMOGRAPH_CONTEXT_LENGTH, 0) : index]
    return not any(word in context for word in context_words)


def is_possible_verb(answer: Answer, index: int, form: WrongForm) -> bool:
    """A noun with 하다 can be a verb too (만족하다), unless it is listed as only an adjective."""
    word = answer.words[answer.get_word_index(index)]
    return form.stem.endswith("하") and not word.is_listed("hada_adjectives", "inseparable_stems")


def find_corrected_word(text: str, comparison: Comparison, index: int) -> Word:
    words = group_words(text, comparison.corrected_morphemes)
    return next(word for word in words if word.end_index > index)


def build_finding(answer: Answer, index: int, form: WrongForm, comparison: Comparison) -> Finding:
    text, corrected = form.text.removesuffix("."), form.corrected.removesuffix(".")
    corrected_text = answer.text[:index] + corrected + answer.text[index + len(text) :]
    word = find_corrected_word(corrected_text, comparison, index)
    corrected_end_index = max(word.end_index, index + count_changed_syllables(text, corrected))
    end_index = corrected_end_index + len(text) - len(corrected)
    return Rule(form.rule_id, "conjugation").build_finding(
        word.start_index,
        end_index,
        corrected_text[word.start_index : corrected_end_index],
        original=answer.text[word.start_index : end_index],
        lemma=corrected_text[word.start_index : index] + form.stem + "다",
    )


def count_changed_syllables(text: str, corrected: str) -> int:
    """Return the length of `corrected` without the end that it shares with `text`."""
    return max(len(corrected) - Postfix.similarity(text, corrected), 1)
