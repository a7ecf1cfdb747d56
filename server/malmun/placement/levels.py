"""From item scores to levels."""

from collections.abc import Iterable, Sequence
from statistics import fmean, median

from malmun.core.vocabulary import LEVELS, Level

# A mean score below the limit gives the level. From the last limit, the level is C1.
SCORE_LIMITS: dict[Level, float] = {"A1": 0.3, "A2": 0.5, "B1": 0.7, "B2": 0.85}


def compute_skill_level(item_scores: Sequence[float]) -> Level:
    # Rounding keeps a mean that is exactly on a limit from falling below it in binary.
    mean_score = round(fmean(item_scores), 6)
    return next((level for level, limit in SCORE_LIMITS.items() if mean_score < limit), "C1")


def compute_overall_level(skill_levels: Iterable[Level]) -> Level:
    """The median, rounded down."""
    return LEVELS[int(median(map(LEVELS.index, skill_levels)))]
