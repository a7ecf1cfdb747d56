"""Derives each rule's confidence from its measured precision."""

from functools import cache
from typing import Literal

from pydantic import BaseModel

from malmun.ai.rules.data_files import read_rule_data
from malmun.core.vocabulary import Language

PRECISION_FILE_NAME = "precision"
# Under CONFIRMED_CONFIDENCE: for unmeasured rules and for patterns with a correct reading.
DOUBTFUL_CONFIDENCE = 0.5


class RulePrecision(BaseModel):
    match_count: int
    correct_count: int
    source: Literal["public", "model_written", "public_and_model_written"]

    @property
    def confidence(self) -> float:
        """Precision with Laplace smoothing, so that one correct match does not confirm a rule."""
        return round((self.correct_count + 1) / (self.match_count + 2), 2)


@cache
def load_precisions(language: Language) -> dict[str, RulePrecision]:
    return read_rule_data(language, PRECISION_FILE_NAME, dict[str, RulePrecision])


def get_confidence(language: Language, rule_id: str) -> float:
    precision = load_precisions(language).get(rule_id)
    return precision.confidence if precision else DOUBTFUL_CONFIDENCE
