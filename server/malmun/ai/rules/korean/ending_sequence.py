"""Endings that cannot follow each other, which the analyser accepts: 밝아고, 배우해요."""

from collections.abc import Iterator
from functools import cache

from malmun.ai.feedback import Finding
from malmun.ai.rules.data_files import read_rule_data
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.inflection import join_morphemes
from malmun.ai.rules.korean.morphology import Morpheme, Word
from malmun.ai.rules.korean.rule import Rule
from malmun.ai.rules.korean.vocabulary import load_predicate_stems
from malmun.ai.rules.korean.word_lists import get_words
from malmun.ai.rules.korean.written_spacing import is_inside_written_word

ENDING_SEQUENCE = Rule("ending_sequence", "conjugation")

MIN_SCORE_GAIN = 2.0


@cache
def load_ending_sequences() -> dict[str, str]:
    return read_rule_data("ko", "ending_sequences", dict[str, str])


def find_ending_sequence_errors(answer: Answer) -> Iterator[Finding]:
    for index, word in enumerate(answer.words):
        if not word.stem:
            continue
        # The analyser leaves a stem without endings before a redundant 하다: 배우해요.
        last_word = word if word.endings else answer.get_word(index + 1)
        morphemes = word.morphemes if word.endings else word.morphemes + last_word.morphemes
        corrected = remove_hada(morphemes) or replace_sequence(word)
        span = word.start_index, last_word.end_index
        original = answer.text[slice(*span)]
        if not corrected or corrected == original:
            continue
        if is_inside_written_word(answer.canonical, word.start_index):
            continue
        if answer.compare_replacement(*span, corrected).score_gain > MIN_SCORE_GAIN:
            yield ENDING_SEQUENCE.build_finding(*span, corrected, original=original)


def remove_hada(morphemes: tuple[Morpheme, ...]) -> str | None:
    """Return the predicate without a 하다 that directly follows a verb's stem."""
    parts = [(item.form, item.tag) for item in morphemes]
    for index, item in enumerate(morphemes[1:], start=1):
        if item.form == "하" and morphemes[index - 1].is_predicate:
            stem = "".join(form for form, _ in parts[:index])
            is_verb = stem in get_words("action_verbs", "transitive_verbs")
            return join_morphemes(parts[:index] + parts[index + 1 :]) if is_verb else None
    return None


def replace_sequence(word: Word) -> str | None:
    stem_length = max(index for index, item in enumerate(word.morphemes) if item.is_predicate) + 1
    sequence = " ".join(item.form for item in word.morphemes[stem_length:])
    expected = load_ending_sequences().get(sequence)
    # The analyser explains a misspelt word as a compound: 있찮아, meant as 있잖아.
    if expected is None or not (word.stem in load_predicate_stems() or word.stem.endswith("하")):
        return None
    stem = [(item.form, item.tag) for item in word.morphemes[:stem_length]]
    endings = [(form, tag) for form, _, tag in (item.partition("/") for item in expected.split())]
    return join_morphemes([*stem, *endings])
