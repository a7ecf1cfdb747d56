"""The schema to which the language model's output is constrained.

The model writes fields in this order, so a verdict follows the text that it rests on.
"""

from typing import Literal

from pydantic import BaseModel, ConfigDict, Field

from malmun.ai.feedback import Category

MAX_CORRECTION_COUNT = 4
MAX_OBJECTIVE_COUNT = 3
MAX_PHRASE_LENGTH = 120
MAX_REASON_LENGTH = 240
MAX_ALTERNATIVE_LENGTH = 600


class OutputModel(BaseModel):
    model_config = ConfigDict(extra="forbid")


class Correction(OutputModel):
    original: str = Field(min_length=1, max_length=MAX_PHRASE_LENGTH)
    corrected: str = Field(min_length=1, max_length=MAX_PHRASE_LENGTH)
    alternative: str = Field(max_length=MAX_PHRASE_LENGTH)
    category: Literal[Category, "spelling"]
    reason_en: str = Field(min_length=1, max_length=MAX_REASON_LENGTH)
    reason_ko: str = Field(min_length=1, max_length=MAX_REASON_LENGTH)
    # llama-server enforces the range of an integer, but not that of a float.
    confidence: int = Field(ge=0, le=100)


class ObjectiveJudgement(OutputModel):
    number: int = Field(ge=1, le=MAX_OBJECTIVE_COUNT)
    quotation: str = Field(max_length=MAX_PHRASE_LENGTH)
    is_met: bool


class ModelOutput(OutputModel):
    corrections: list[Correction] = Field(max_length=MAX_CORRECTION_COUNT)
    objectives: list[ObjectiveJudgement] = Field(max_length=MAX_OBJECTIVE_COUNT)
    alternative: str = Field(max_length=MAX_ALTERNATIVE_LENGTH)
