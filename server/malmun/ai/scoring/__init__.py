"""Judges an answer against a situation's rubric. See docs/scoring.md."""

from malmun.ai.scoring.references import (
    find_example_sentence,
    is_backed_by_rubric,
    prefetch_indexes,
)
from malmun.ai.scoring.score import match_objectives, score_answer
from malmun.ai.scoring.solution_score import score_evidence
from malmun.ai.scoring.validity import is_target_language

__all__ = [
    "find_example_sentence",
    "is_backed_by_rubric",
    "is_target_language",
    "match_objectives",
    "prefetch_indexes",
    "score_answer",
    "score_evidence",
]
