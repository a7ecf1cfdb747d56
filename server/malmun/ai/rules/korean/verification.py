"""Rejects a finding that may rest on a misreading or on a misspelt word. Applies to every rule."""

from malmun.ai.feedback import Finding
from malmun.ai.rules.korean.answer import Answer
from malmun.ai.rules.korean.morphology import Morpheme
from malmun.ai.rules.korean.particle_form import is_name
from malmun.ai.rules.korean.vocabulary import is_common_morpheme, list_neighbours, list_respellings
from malmun.ai.rules.korean.written_spacing import is_contradicted_by_spacing

# A slip of one letter in another verb gives these errors too: 막어요, meant as 먹어요.
ONE_LETTER_RULE_IDS = ("vowel_harmony", "vowel_contraction", "polite_ending")
MAX_RIVALS = 6
# The score by which a respelling must exceed the correction to reject it.
RIVAL_MARGIN_OVER_COMMON_WORD = 5.0
RIVAL_MARGIN_OVER_UNCOMMON_WORD = -2.0
# A replacement can be the rarer word, as 저 is against 나, but not by this much.
MIN_SCORE_GAIN = -8.0


def is_verified(answer: Answer, finding: Finding) -> bool:
    if is_contradicted_by_spacing(answer, finding):
        return False
    first = answer.get_morpheme(finding.span.start_index)
    if finding.rule_id == "casual_pronoun":
        return is_read_as_pronoun(answer, finding)
    if finding.error_class == "particle_choice":
        return not first.is_unknown
    if finding.error_class == "particle_form":
        is_common_noun = first.is_noun and len(first.form) > 1 and is_common_morpheme(first)
        return is_common_noun or is_best_repair(answer, finding)
    return finding.error_class != "conjugation" or is_best_repair(answer, finding)


def analyse_correction(answer: Answer, finding: Finding) -> tuple[list[Morpheme], float]:
    """Return the morphemes of `finding.corrected` in its context, and its score gain."""
    span, corrected = finding.span, finding.corrected.replace(" ", "")
    comparison = answer.analyse_replacement(span.start_index, span.end_index, corrected)
    morphemes = [
        item
        for item in comparison.corrected_morphemes
        if span.start_index <= item.start_index < span.start_index + len(corrected)
    ]
    return morphemes, comparison.score_gain


def is_read_as_pronoun(answer: Answer, finding: Finding) -> bool:
    """False when the replacement makes another word, as 제복 from 내복."""
    morphemes, score_gain = analyse_correction(answer, finding)
    return score_gain > MIN_SCORE_GAIN and any(item.tag in ("NP", "MM") for item in morphemes[:1])


def is_best_repair(answer: Answer, finding: Finding) -> bool:
    """False when the wrong form is more probably a misspelling of another word."""
    morphemes, score_gain = analyse_correction(answer, finding)
    if score_gain < MIN_SCORE_GAIN:
        return False
    if any(map(is_name, morphemes)):
        return True
    if uncommon := [item for item in morphemes if not is_common_morpheme(item)]:
        # The analyser explains a misspelt verb with a rare one: 골었어요, meant as 걸었어요.
        if any(item.is_predicate and len(item.form) == 1 for item in uncommon):
            return False
        margin = RIVAL_MARGIN_OVER_UNCOMMON_WORD
    elif finding.rule_id in ONE_LETTER_RULE_IDS:
        margin = RIVAL_MARGIN_OVER_COMMON_WORD
    else:
        return True
    return not has_better_respelling(answer, finding, score_gain + margin)


def has_better_respelling(answer: Answer, finding: Finding, min_score_gain: float) -> bool:
    """True when another word with one letter changed reads better: 토요일 for 토요을."""
    start_index, end_index = finding.span.start_index, finding.span.end_index
    original = answer.text[start_index:end_index]
    respellings = list_respellings(original, list_neighbours)
    rivals = [form + original[length:] for length, form in respellings[:MAX_RIVALS]]
    return any(
        answer.analyse_replacement(start_index, end_index, rival).score_gain > min_score_gain
        for rival in rivals
    )
