"""Uses the learner's own spaces as evidence against a reading of the canonical text."""

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.canonical_text import CanonicalText
from malmun.ai.rules.korean.morphology import Morpheme
from malmun.ai.rules.korean.vocabulary import is_common_morpheme

CONTEXT_LENGTH = 8
# Bound nouns that are written with the ending before them: 좋은데, 먹는거.
ATTACHED_NOUNS = ("데", "것", "거", "수", "때")
# These rules correct one word, so a match across a space joins two: 도 in 방문율을 도 배로.
SINGLE_WORD_RULE_IDS = ("word_spelling", "sound_spelling", "stacked_particles", "vowel_contraction")


def is_inside_written_word(canonical: CanonicalText, index: int) -> bool:
    """True when `index` continues a word of an answer that is spaced as words."""
    if not canonical.has_word_spacing or canonical.has_space_before(index):
        return False
    return canonical.text[index - 1 : index + 1].isalpha()


def is_written_word_start(canonical: CanonicalText, index: int) -> bool:
    """True when `index` starts a word of an answer that is spaced as words."""
    return canonical.has_word_spacing and canonical.has_space_before(index)


def is_contradicted_by_spacing(answer: Answer, finding: Finding) -> bool:
    canonical, span = answer.canonical, finding.span
    has_space = any(map(canonical.has_space_before, range(span.start_index + 1, span.end_index)))
    if has_space and canonical.has_word_spacing and finding.rule_id in SINGLE_WORD_RULE_IDS:
        return True
    cut_indexes = [
        index
        for index in (span.start_index, span.end_index)
        if is_inside_written_word(canonical, index)
    ]
    if not cut_indexes:
        return False
    # Without a space, a finding may start inside a compound noun: 친구을 in 여자친구을.
    checked_indexes = [index for index in cut_indexes if has_space or index == span.end_index]
    if not all(has_word_remainder(answer, finding, index) for index in checked_indexes):
        return True
    return any(splits_written_morpheme(answer, index) for index in cut_indexes)


def has_word_remainder(answer: Answer, finding: Finding, index: int) -> bool:
    """True when the rest of the written word is a word: 타요 in 기차을타요, not 소 in 공원에소."""
    span = finding.span
    comparison = answer.analyse_replacement(span.start_index, span.end_index, finding.corrected)
    if index == span.start_index:
        rest = [item for item in comparison.corrected_morphemes if item.end_index == index]
        if not rest:
            return False
    else:
        index = span.start_index + len(finding.corrected)
        rest = [item for item in comparison.corrected_morphemes if item.start_index == index]
    return all(map(is_reliable, rest))


def is_reliable(morpheme: Morpheme) -> bool:
    is_short_noun = (morpheme.is_noun or morpheme.tag == "XPN") and len(morpheme.form) == 1
    return morpheme.form in ATTACHED_NOUNS or (is_common_morpheme(morpheme) and not is_short_noun)


def splits_written_morpheme(answer: Answer, index: int) -> bool:
    """True when the text as written has one known word across `index`: 안|내, 내|복."""
    canonical = answer.canonical
    source_index = canonical.source_spans[index].start_index
    offset = max(source_index - CONTEXT_LENGTH, 0)
    passage = canonical.source[offset : source_index + CONTEXT_LENGTH]
    printable = "".join(character if character.isprintable() else " " for character in passage)
    morphemes, _ = answer.analyse_text(printable, offset)
    return any(
        item.start_index < source_index < item.end_index
        and not item.is_unknown
        and item.tag.startswith(("NNG", "VV", "VA", "MA", "XR"))
        for item in morphemes
    )
