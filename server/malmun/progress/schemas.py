import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from malmun.ai.feedback import ErrorClass
from malmun.core.schemas import Schema
from malmun.core.vocabulary import Language, Level
from malmun.progress.models import EvidenceSource

TransferRate = Annotated[int | None, Field(description="0 to 100. Null before the first try.")]
SecondsUntilNextDay = Annotated[int, Field(description="Until the learner's local midnight.")]


class CanDoProgress(Schema):
    skill_tag: str
    skill_name: str
    statement: str
    evidence_count: int
    transfer_successes: int
    transfer_tries: int
    transfer_rate: TransferRate
    required_successes: int = Field(
        description="The transferSuccesses at which it is achieved if no further try fails."
    )
    achieved_at: datetime.datetime | None


class DayProgress(Schema):
    date: datetime.date
    loops_completed: int
    daily_target: int
    is_target_met: bool

    @property
    def is_at_target(self) -> bool:
        """True from the loop that reaches the target until the next loop."""
        return self.loops_completed == self.daily_target


class DayActivity(DayProgress):
    successful_reuses: int = Field(description="Passed transfers, including retries.")


class FrequentMistake(Schema):
    error_class: ErrorClass
    attempt_count: int = Field(description="The recent attempts that have this kind of mistake.")
    original: str = Field(description="With `corrected`, the latest example.")
    corrected: str


class Progress(Schema):
    target_lang: Language
    level: Level
    transfer_rate: TransferRate
    achieved_count: int
    loop_count: int = Field(description="In both languages, like `days`.")
    days: list[DayActivity] = Field(description="The last 30 local days. The last is today.")
    seconds_until_next_day: SecondsUntilNextDay
    can_dos: list[CanDoProgress] = Field(description="Achieved first, then the nearest.")
    next_skill_tag: str | None = Field(description="The can-do to practise next.")
    mistakes: list[FrequentMistake] = Field(description="The most frequent first.")


class CanDoDetail(CanDoProgress):
    explanation: str
    practice_situation_id: str | None = Field(description="Null when the skill is retired.")


class EvidenceEntry(Schema):
    id: UUID
    source: EvidenceSource
    title: str
    text: str
    score: int
    is_passed: bool
    is_typed: bool
    date: datetime.date = Field(description="In the learner's current time zone.")
