"""An everyday word typed as it sounds, or with one confusable letter: 이러나요, 숙재, 운둥."""

import math
from collections.abc import Iterator

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer, Comparison
from malmun.ai.rules.korean.inflection import join_morphemes
from malmun.ai.rules.korean.morphology import group_words
from malmun.ai.rules.korean.particle_form import is_name
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.vocabulary import (
    MAX_FORM_LENGTH,
    MIN_FORM_LENGTH,
    Respelling,
    is_common_morpheme,
    list_homophones,
    list_neighbours,
    list_respellings,
    load_word_forms,
)
from malmun.ai.rules.korean.written_spacing import is_inside_written_word

WORD_SPELLING = Rule("word_spelling", "other")

MIN_SCORE_GAIN = 9.0
# For a match that the analyser reads as an uncommon word: 맏이.
MIN_SCORE_GAIN_OVER_WORD = 13.0
MIN_MARGIN_OVER_RIVAL = 1.0
MAX_CANDIDATES = 3
MAX_RIVALS = 6


def find_word_spelling_errors(answer: Answer, findings: list[Finding]) -> Iterator[Finding]:
    """Check the uncommon morphemes that none of the other rules' `findings` explains."""
    uncommon_indexes = {
        index
        for word in answer.words
        for morpheme in word.morphemes
        if morpheme.is_fragment or not is_common_morpheme(morpheme)
        for index in range(morpheme.start_index, morpheme.end_index)
    }
    for item in findings:
        uncommon_indexes -= set(range(item.span.start_index, item.span.end_index))
    for index in range(len(answer.text) - 1):
        if uncommon_indexes.isdisjoint(range(index, index + MAX_FORM_LENGTH)):
            continue
        if is_inside_written_word(answer.canonical, index):
            continue
        text = answer.text[index : index + MAX_FORM_LENGTH]
        candidates = [
            candidate
            for candidate in list_respellings(text, list_homophones)
            if not uncommon_indexes.isdisjoint(range(index, index + candidate.original_length))
        ]
        if finding := check_candidates(answer, index, candidates[:MAX_CANDIDATES]):
            yield finding


def compare_respelling(answer: Answer, index: int, respelling: Respelling) -> Comparison:
    return answer.compare_replacement(index, index + respelling.original_length, respelling.form)


def check_candidates(answer: Answer, index: int, candidates: list[Respelling]) -> Finding | None:
    if not candidates:
        return None
    comparisons = {item: compare_respelling(answer, index, item) for item in candidates}
    best, comparison = max(comparisons.items(), key=lambda pair: pair[1].score_gain)
    end_index = index + best.original_length
    if comparison.score_gain < get_min_score_gain(answer, index, end_index):
        return None
    corrected_text = answer.text[:index] + best.form + answer.text[end_index:]
    if not is_well_formed(corrected_text, comparison, index, index + len(best.form)):
        return None
    if has_rival(answer, index, best, comparison.score_gain):
        return None
    return WORD_SPELLING.build_finding(
        index, end_index, best.form, original=answer.text[index:end_index]
    )


def get_min_score_gain(answer: Answer, index: int, end_index: int) -> float:
    word = answer.words[answer.get_word_index(index)]
    first = word.morphemes[0]
    # A name that the analyser knows is as probable as the common word it resembles: 청도, 정도.
    if is_name(first) and not first.is_unknown and first.end_index - index >= MIN_FORM_LENGTH:
        return math.inf
    is_one_word = word.start_index == index and word.end_index >= end_index
    return MIN_SCORE_GAIN_OVER_WORD if is_one_word and not first.is_unknown else MIN_SCORE_GAIN


def is_well_formed(text: str, comparison: Comparison, index: int, end_index: int) -> bool:
    """True when the form starts one word of common morphemes, inflected by the rules."""
    words = group_words(text, comparison.corrected_morphemes)
    word = next((item for item in words if item.start_index == index), None)
    if word is None or word.end_index < end_index or word.tag.startswith(("J", "E", "XS", "IC")):
        return False
    if word.noun not in load_word_forms() and not all(map(is_common_morpheme, word.morphemes)):
        return False
    if not word.stem:
        return not word.endings or word.has_tag("VCP")
    inflected = join_morphemes((item.form, item.tag) for item in word.morphemes)
    return bool(word.endings) and inflected == word.text


def has_rival(answer: Answer, index: int, best: Respelling, score_gain: float) -> bool:
    """True when another one-letter edit reads about as well: 지갑을 against 직업을 for 지겁을."""
    text = answer.text[index : index + MAX_FORM_LENGTH]
    corrected = best.form + text[best.original_length :]
    rivals = [
        item
        for item in list_respellings(text, list_neighbours)
        if item.form + text[item.original_length :] != corrected
    ]
    return any(
        compare_respelling(answer, index, item).score_gain > score_gain - MIN_MARGIN_OVER_RIVAL
        for item in rivals[:MAX_RIVALS]
    )
