"""The figures of the Progress screen."""

from datetime import timedelta

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.clock import get_local_date, get_seconds_until_next_day
from malmun.core.database import fetch_rows
from malmun.practice.models import Answer, Attempt, FeedbackItem
from malmun.progress.can_dos import CanDoEntry, list_can_dos
from malmun.progress.models import DailyLog
from malmun.progress.rules import compute_transfer_rate
from malmun.progress.schemas import FrequentMistake, Progress
from malmun.progress.service import list_days

CHART_DAY_COUNT = 30
# Bounds the cost for a large account, and drops a mistake that the learner no longer makes.
RECENT_ATTEMPT_COUNT = 50
MAX_MISTAKE_COUNT = 5

LOOP_COUNT_QUERY = select(func.sum(DailyLog.loops_completed)).where(
    DailyLog.user_id == bindparam("user_id")
)
RECENT_ATTEMPT_IDS = (
    select(Attempt.id)
    .where(Attempt.user_id == bindparam("user_id"), Attempt.lang == bindparam("lang"))
    .order_by(Attempt.created_at.desc(), Attempt.id.desc())
    .limit(RECENT_ATTEMPT_COUNT)
    .scalar_subquery()
)
LATEST_FIRST = (Answer.answered_at.desc(), FeedbackItem.position, FeedbackItem.id)
ATTEMPT_COUNT = func.count(FeedbackItem.attempt_id.distinct()).label("attempt_count")
MISTAKES_QUERY = (
    select(
        FeedbackItem.error_class,
        ATTEMPT_COUNT,
        func.array_agg(aggregate_order_by(FeedbackItem.original, *LATEST_FIRST))[1].label(
            "original"
        ),
        func.array_agg(aggregate_order_by(FeedbackItem.corrected, *LATEST_FIRST))[1].label(
            "corrected"
        ),
    )
    .join(Answer, Answer.id == FeedbackItem.answer_id)
    .where(
        # With an array, PostgreSQL uses the index. With IN, it may scan the table for a hash join.
        FeedbackItem.attempt_id == any_(func.array(RECENT_ATTEMPT_IDS)),
        Answer.is_current,
        FeedbackItem.confirmed,
        ~FeedbackItem.is_reported,
        FeedbackItem.error_class != "objective",
    )
    .group_by(FeedbackItem.error_class)
    .order_by(ATTEMPT_COUNT.desc(), FeedbackItem.error_class)
    .limit(MAX_MISTAKE_COUNT)
)


async def build_progress(database: AsyncSession, caller: Caller) -> Progress:
    plan, user = caller.get_plan(), caller.user
    first_date = get_local_date(caller.now, user.time_zone) - timedelta(days=CHART_DAY_COUNT - 1)
    can_dos = await list_can_dos(database, caller)
    mistakes = await fetch_rows(
        database, MISTAKES_QUERY, {"user_id": user.id, "lang": plan.language}
    )
    return Progress(
        target_lang=plan.language,
        level=plan.level,
        transfer_rate=compute_transfer_rate(
            sum(each.progress.transfer_successes for each in can_dos),
            sum(each.progress.transfer_tries for each in can_dos),
        ),
        achieved_count=sum(each.progress.achieved_at is not None for each in can_dos),
        loop_count=await database.scalar(LOOP_COUNT_QUERY, {"user_id": user.id}) or 0,
        days=await list_days(database, caller, first_date, CHART_DAY_COUNT),
        seconds_until_next_day=get_seconds_until_next_day(caller.now, user.time_zone),
        can_dos=[each.progress for each in can_dos],
        next_skill_tag=select_next_skill_tag(can_dos),
        mistakes=[FrequentMistake(**row._asdict()) for row in mistakes],
    )


def select_next_skill_tag(can_dos: list[CanDoEntry]) -> str | None:
    """The skill that failed most recently, else the first of `can_dos` that is not achieved."""
    failed = [each for each in can_dos if each.is_last_try_failed]
    if failed:
        return max(failed, key=lambda can_do: can_do.last_tried_at).progress.skill_tag
    return next(
        (each.progress.skill_tag for each in can_dos if each.progress.achieved_at is None), None
    )
