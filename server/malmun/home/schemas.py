from typing import Literal
from uuid import UUID

from pydantic import Field

from malmun.accounts.models import Tier
from malmun.core.schemas import Schema
from malmun.core.vocabulary import Goal, Language, Level
from malmun.curriculum.schemas import SituationSummary
from malmun.practice.schemas import AttemptSummary
from malmun.progress.schemas import CanDoProgress, DayActivity, SecondsUntilNextDay

RecommendationReason = Literal[
    "retry", "draft", "queuedLive", "nearCanDo", "unseen", "leastRecent", "otherGoal", "nextLevel"
]


class Recommendation(Schema):
    reason: RecommendationReason
    situation: SituationSummary
    attempt_id: UUID | None = Field(
        description="The attempt to resume. When null, start an attempt on the situation."
    )


class Home(Schema):
    target_lang: Language
    goal: Goal
    level: Level
    tier: Tier
    today: DayActivity
    seconds_until_next_day: SecondsUntilNextDay
    week: list[DayActivity] = Field(description="Monday to Sunday of the local week.")
    recommendation: Recommendation | None = Field(description="Null when no content fits.")
    new_loop: Recommendation | None = Field(
        description="A loop to start instead, when `recommendation` is a retry, draft or Live."
    )
    alternatives: list[Recommendation] = Field(
        description="Other goals and the next level, once none is unseen at this goal and level."
    )
    drafts: list[AttemptSummary] = Field(description="Includes a recommended one.")
    queued_lives: list[AttemptSummary] = Field(description="Includes a recommended one.")
    due_review_count: int
    can_dos: list[CanDoProgress] = Field(description="Achieved first, then the nearest.")
