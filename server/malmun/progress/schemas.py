import datetime

from pydantic import Field

from malmun.core.schemas import Schema


class CanDoProgress(Schema):
    skill_tag: str
    skill_name: str
    statement: str
    evidence_count: int
    transfer_successes: int
    transfer_tries: int
    required_successes: int = Field(
        description="The transferSuccesses at which it is achieved if no further try fails."
    )
    achieved_at: datetime.datetime | None


class DayProgress(Schema):
    date: datetime.date
    loops_completed: int
    daily_target: int
    is_target_met: bool
