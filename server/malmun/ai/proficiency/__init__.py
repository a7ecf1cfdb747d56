"""Rates a free answer of the placement check. See docs/placement.md."""

from malmun.ai.proficiency.score import score_proficiency
from malmun.ai.proficiency.task import OpenTask, ProficiencyScore

__all__ = ["OpenTask", "ProficiencyScore", "score_proficiency"]
