from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from malmun.ai.feedback import Category
from malmun.core.schemas import Schema, Text
from malmun.core.vocabulary import Language

ReviewKind = Literal["correction", "modelAnswer", "word"]


class SaveWordRequest(Schema):
    front: Text = Field(description="The cue, such as the meaning.")
    back: Text = Field(description="What the learner says in the target language.")
    lang: Language | None = Field(default=None, description="The default is the target language.")


class ReviewItemResponse(Schema):
    id: UUID
    lang: Language
    kind: ReviewKind
    feedback_item_id: UUID | None
    front: str
    back: str
    category: Category | None
    reason: str | None
    interval_days: int
    ease: float
    due_at: datetime
    created_at: datetime
