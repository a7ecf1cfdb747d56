"""Scores a mission's evidence statement against the solution."""

from malmun.ai.feedback import Analysis, Transcript
from malmun.ai.rubric import PASS_SCORE
from malmun.ai.scoring.chosen_options import find_chosen_options
from malmun.ai.scoring.phrases import get_matcher
from malmun.ai.scoring.validity import is_target_language
from malmun.ai.scoring.wrong_facts import has_wrong_fact
from malmun.ai.solution import EvidenceScore, SolutionKey, Verdict

SOLUTION_POINTS = 50
# By the number of clues that the statement cites.
REASON_POINTS = (0, 20, 30)
MAX_ACCURACY_POINTS = 20
POINTS_PER_ERROR = 5


def score_evidence(transcript: Transcript, key: SolutionKey, analysis: Analysis) -> EvidenceScore:
    if not is_target_language(transcript.text, "en"):
        return EvidenceScore(0, "wrongLanguage")
    matcher = get_matcher(transcript.text, "en")
    reason_count = sum(map(matcher.has_any, key.reason_phrases))
    chosen_indexes = find_chosen_options(transcript.text, key)
    if not chosen_indexes and not reason_count:
        return EvidenceScore(0, "noOption")

    error_count = sum(item.is_confirmed for item in analysis.items)
    total = (
        (SOLUTION_POINTS if chosen_indexes == {key.solution_index} else 0)
        + REASON_POINTS[min(reason_count, len(REASON_POINTS) - 1)]
        + max(0, MAX_ACCURACY_POINTS - POINTS_PER_ERROR * error_count)
    )
    verdict = get_verdict(chosen_indexes, key.solution_index, reason_count)
    if chosen_indexes == {key.solution_index} and has_wrong_fact(transcript, key):
        verdict = "wrongFact"
    return EvidenceScore(total if verdict == "solved" else min(total, PASS_SCORE - 1), verdict)


def get_verdict(chosen_indexes: set[int], solution_index: int, reason_count: int) -> Verdict:
    if not chosen_indexes:
        return "noOption"
    if len(chosen_indexes) > 1:
        return "severalOptions"
    if solution_index not in chosen_indexes:
        return "wrongOption"
    return "solved" if reason_count else "noReason"
