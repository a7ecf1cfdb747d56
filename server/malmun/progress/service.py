from dataclasses import asdict, dataclass
from datetime import date, datetime, timedelta

from sqlalchemy import bindparam, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.clock import get_local_date
from malmun.core.database import fetch_rows
from malmun.progress.models import CanDo, CanDoEvidence, DailyLog, EvidenceSource
from malmun.progress.rules import is_can_do_achieved
from malmun.progress.schemas import DayActivity, DayProgress

DAYS_PER_WEEK = 7
# For a learner who finishes a loop before onboarding has set a target.
DEFAULT_DAILY_TARGET = 1

DAILY_LOGS_QUERY = select(
    DailyLog.date, DailyLog.loops_completed, DailyLog.successful_reuses, DailyLog.daily_target
).where(
    DailyLog.user_id == bindparam("user_id"),
    DailyLog.date.between(bindparam("first_date"), bindparam("last_date")),
)


@dataclass(frozen=True)
class CanDoCounts:
    evidence_count: int
    transfer_successes: int
    transfer_tries: int
    achieved_at: datetime | None


@dataclass(frozen=True)
class ProgressChange:
    """The learner's progress right after one Live answer."""

    can_do: CanDoCounts
    is_can_do_just_achieved: bool
    day: DayProgress
    is_daily_target_just_met: bool


@dataclass(frozen=True)
class ScoredText:
    """What the learner said in the situation or mission `title`."""

    title: str
    text: str
    score: int
    is_typed: bool


@dataclass(frozen=True)
class TransferTry:
    skill_tag: str
    answer: ScoredText
    is_success: bool
    completes_loop: bool
    answered_at: datetime
    retry_situation_id: str | None


async def find_can_do(database: AsyncSession, caller: Caller, skill_tag: str) -> CanDo | None:
    return await database.scalar(
        select(CanDo).where(CanDo.user_id == caller.user.id, CanDo.skill_tag == skill_tag)
    )


async def find_or_build_can_do(database: AsyncSession, caller: Caller, skill_tag: str) -> CanDo:
    return await find_can_do(database, caller, skill_tag) or CanDo(
        user_id=caller.user.id,
        skill_tag=skill_tag,
        evidence_count=0,
        transfer_successes=0,
        transfer_tries=0,
    )


def build_evidence(
    can_do: CanDo, source: EvidenceSource, answer: ScoredText, answered_at: datetime
) -> CanDoEvidence:
    return CanDoEvidence(
        user_id=can_do.user_id,
        skill_tag=can_do.skill_tag,
        source=source,
        answered_at=answered_at,
        **asdict(answer),
    )


async def add_evidence(
    database: AsyncSession,
    caller: Caller,
    skill_tag: str,
    statement: ScoredText,
    answered_at: datetime,
) -> None:
    """Counts a passed mission, which is not a transfer. The caller's account must be locked."""
    can_do = await find_or_build_can_do(database, caller, skill_tag)
    can_do.evidence_count += 1
    can_do.last_tried_at = can_do.last_tried_at or answered_at
    database.add_all([can_do, build_evidence(can_do, "mission", statement, answered_at)])


async def record_transfer(
    database: AsyncSession, caller: Caller, transfer: TransferTry
) -> ProgressChange:
    """The caller's account must be locked."""
    can_do = await find_or_build_can_do(database, caller, transfer.skill_tag)
    # A late upload can be older than the try that set or cleared the retry.
    if can_do.transfer_tries == 0 or transfer.answered_at >= can_do.last_tried_at:
        can_do.last_tried_at = transfer.answered_at
        can_do.retry_situation_id = transfer.retry_situation_id
    can_do.transfer_tries += 1
    can_do.transfer_successes += transfer.is_success
    can_do.evidence_count += transfer.is_success
    is_just_achieved = can_do.achieved_at is None and is_can_do_achieved(
        can_do.transfer_successes, can_do.transfer_tries
    )
    if is_just_achieved:
        can_do.achieved_at = transfer.answered_at
    database.add(can_do)
    database.add(build_evidence(can_do, "transfer", transfer.answer, transfer.answered_at))

    day = await add_to_daily_log(
        database,
        caller,
        transfer.answered_at,
        loops_completed=int(transfer.completes_loop),
        successful_reuses=int(transfer.is_success),
    )
    is_target_just_met = transfer.completes_loop and day.is_at_target
    return ProgressChange(get_counts(can_do), is_just_achieved, day, is_target_just_met)


async def add_to_daily_log(
    database: AsyncSession,
    caller: Caller,
    answered_at: datetime,
    *,
    loops_completed: int,
    successful_reuses: int = 0,
) -> DayProgress:
    """A late upload leaves the target that its day had."""
    local_date = get_local_date(answered_at, caller.user.time_zone)
    is_past_day = local_date < get_local_date(caller.now, caller.user.time_zone)
    daily_target = caller.user.daily_target or DEFAULT_DAILY_TARGET
    statement = insert(DailyLog).values(
        user_id=caller.user.id,
        date=local_date,
        loops_completed=loops_completed,
        successful_reuses=successful_reuses,
        daily_target=daily_target,
    )
    added = statement.excluded
    result = await database.execute(
        statement.on_conflict_do_update(
            index_elements=[DailyLog.user_id, DailyLog.date],
            set_={
                "loops_completed": DailyLog.loops_completed + added.loops_completed,
                "successful_reuses": DailyLog.successful_reuses + added.successful_reuses,
                "daily_target": DailyLog.daily_target if is_past_day else daily_target,
            },
        ).returning(DailyLog.loops_completed, DailyLog.daily_target)
    )
    return build_day_progress(local_date, *result.one())


async def update_today_target(database: AsyncSession, caller: Caller, daily_target: int) -> None:
    """Makes today's log keep `daily_target`, also if no further loop follows."""
    today = get_local_date(caller.now, caller.user.time_zone)
    await database.execute(
        update(DailyLog)
        .where(DailyLog.user_id == caller.user.id, DailyLog.date == today)
        .values(daily_target=daily_target)
    )


async def list_week(database: AsyncSession, caller: Caller, today: date) -> list[DayActivity]:
    """Monday to Sunday."""
    monday = today - timedelta(days=today.weekday())
    return await list_days(database, caller, monday, DAYS_PER_WEEK)


async def list_days(
    database: AsyncSession, caller: Caller, first_date: date, day_count: int
) -> list[DayActivity]:
    """A past day keeps the target that it had."""
    today = get_local_date(caller.now, caller.user.time_zone)
    dates = [first_date + timedelta(days=offset) for offset in range(day_count)]
    parameters = {"user_id": caller.user.id, "first_date": dates[0], "last_date": dates[-1]}
    logs = {
        day: counts for day, *counts in await fetch_rows(database, DAILY_LOGS_QUERY, parameters)
    }
    current_target = caller.get_plan().daily_target

    def build_day(day: date) -> DayActivity:
        loop_count, reuse_count, logged_target = logs.get(day, (0, 0, current_target))
        target = logged_target if day < today else current_target
        return DayActivity(
            **dict(build_day_progress(day, loop_count, target)), successful_reuses=reuse_count
        )

    return [build_day(day) for day in dates]


def build_day_progress(day: date, loops_completed: int, daily_target: int) -> DayProgress:
    return DayProgress(
        date=day,
        loops_completed=loops_completed,
        daily_target=daily_target,
        is_target_met=loops_completed >= daily_target,
    )


def get_counts(can_do: CanDo) -> CanDoCounts:
    return CanDoCounts(
        can_do.evidence_count, can_do.transfer_successes, can_do.transfer_tries, can_do.achieved_at
    )
