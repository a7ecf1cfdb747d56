"""Turns an analysed answer into a score of 0 to 100."""

from malmun.ai.feedback import Analysis, FeedbackItem, Transcript
from malmun.ai.rubric import (
    MAX_ACCURACY_POINTS,
    MAX_OBJECTIVE_POINTS,
    MAX_SKILL_POINTS,
    PASS_SCORE,
    CapReason,
    Rubric,
    Score,
)
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.topic import is_on_topic
from malmun.ai.scoring.validity import find_invalid_reason, is_scrambled, is_too_short

POINTS_PER_ERROR = 8


def match_objectives(transcript: Transcript, rubric: Rubric) -> tuple[bool, ...]:
    is_valid = find_invalid_reason(transcript.text, rubric) is None
    matcher = get_matcher(transcript.text, rubric.language)
    return tuple(is_valid and matcher.has_any(each.phrases) for each in rubric.objectives)


def score_answer(transcript: Transcript, rubric: Rubric, analysis: Analysis) -> Score:
    if invalid_reason := find_invalid_reason(transcript.text, rubric):
        is_misheard = is_mostly_uncertain(transcript)
        return Score(0, 0, 0, 0, False, invalid_reason, is_possibly_misheard=is_misheard)

    errors = [
        item for item in analysis.items if item.is_confirmed and item.error_class != "objective"
    ]
    is_skill_used = get_matcher(transcript.text, rubric.language).has_any(rubric.skill_patterns)
    objective_points = get_objective_points(sum(analysis.objectives_met), rubric)
    skill_points = MAX_SKILL_POINTS if is_skill_used else 0
    accuracy_points = max(0, MAX_ACCURACY_POINTS - POINTS_PER_ERROR * len(errors))
    cap_reason = find_cap_reason(transcript, rubric, analysis, errors, is_skill_used)

    total = objective_points + skill_points + accuracy_points
    if cap_reason:
        total = min(total, PASS_SCORE - 1)
    is_possibly_misheard = total < PASS_SCORE and can_pass_if_misheard(
        transcript, rubric, analysis, cap_reason, accuracy_points
    )
    return Score(
        total,
        objective_points,
        skill_points,
        accuracy_points,
        is_skill_used,
        cap_reason,
        is_possibly_misheard,
    )


def get_objective_points(met_count: int, rubric: Rubric) -> int:
    return round(MAX_OBJECTIVE_POINTS * min(1, met_count / len(rubric.objectives)))


def find_cap_reason(
    transcript: Transcript,
    rubric: Rubric,
    analysis: Analysis,
    errors: list[FeedbackItem],
    is_skill_used: bool,
) -> CapReason | None:
    matcher = get_matcher(transcript.text, rubric.language)
    if is_too_short(matcher, rubric):
        return "too_short"
    if not any(analysis.objectives_met) or not is_on_topic(matcher, rubric):
        return "off_topic"
    if any(error.error_class in rubric.skill_error_classes for error in errors):
        return "skill_error"
    if not is_skill_used:
        return "skill_not_used"
    # The answer may well be on topic, but has too little of the scene to excuse what it misses.
    missed_share = analysis.objectives_met.count(False) / len(rubric.objectives)
    if not is_on_topic(matcher, rubric, missed_share):
        return "incomplete"
    # Last, because it is a statistical judgement and each reason above is more specific.
    return "scrambled" if is_scrambled(matcher, rubric) else None


def is_mostly_uncertain(transcript: Transcript) -> bool:
    length = sum(span.end_index - span.start_index for span in transcript.uncertain_spans)
    return length * 2 > len(transcript.text)


def can_pass_if_misheard(
    transcript: Transcript,
    rubric: Rubric,
    analysis: Analysis,
    cap_reason: CapReason | None,
    accuracy_points: int,
) -> bool:
    """Whether the answer passes when each uncertain span supplies the skill or one objective."""
    if cap_reason == "skill_error" or not transcript.uncertain_spans:
        return False
    if cap_reason in ("too_short", "off_topic", "scrambled"):
        return is_mostly_uncertain(transcript)
    spare_count = len(transcript.uncertain_spans) - (cap_reason == "skill_not_used")
    objective_points = get_objective_points(sum(analysis.objectives_met) + spare_count, rubric)
    return objective_points + MAX_SKILL_POINTS + accuracy_points >= PASS_SCORE
