"""A mission as the Live step of a loop."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.curriculum.service import record_practice
from malmun.practice.errors import StepOutOfOrderError
from malmun.practice.saving import auto_save_items
from malmun.practice.service import check_step, get_attempt
from malmun.progress.schemas import DayProgress
from malmun.progress.service import ScoredText, add_evidence, add_to_daily_log


@dataclass(frozen=True)
class MissionResult:
    session_id: UUID
    skill_tag: str
    is_passed: bool
    statement: ScoredText
    answered_at: datetime


async def get_queued_skill_tag(database: AsyncSession, caller: Caller, attempt_id: UUID) -> str:
    attempt = await get_attempt(database, caller, attempt_id)
    check_step(attempt, "a mission", ("live",))
    if attempt.kind != "loop":
        raise StepOutOfOrderError("a mission needs an attempt of kind loop")
    return attempt.situation.skill_tag


async def record_mission(
    database: AsyncSession, caller: Caller, attempt_id: UUID | None, result: MissionResult
) -> DayProgress | None:
    """Returns the day if it completed the loop `attempt_id`. The account must be locked."""
    if result.is_passed:
        await add_evidence(database, caller, result.skill_tag, result.statement, result.answered_at)
    attempt = await get_attempt(database, caller, attempt_id) if attempt_id else None
    if attempt is None or attempt.step != "live":
        return None
    await record_practice(database, caller, attempt.situation_id)
    day = await add_to_daily_log(database, caller, result.answered_at, loops_completed=1)
    await auto_save_items(database, caller, attempt)
    attempt.mission_session_id = result.session_id
    attempt.live_success = result.is_passed
    attempt.step = "done"
    attempt.updated_at = caller.now
    return day
