from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.clock import get_local_date, get_seconds_until_next_day
from malmun.home.recommendations import recommend_new_loops, recommend_retry, recommend_unfinished
from malmun.home.schemas import Home
from malmun.practice.summaries import list_unfinished_attempts
from malmun.progress.can_dos import list_can_dos
from malmun.progress.service import list_week
from malmun.review.service import count_due_items


async def build_home(database: AsyncSession, caller: Caller) -> Home:
    plan = caller.get_plan()
    today = get_local_date(caller.now, caller.user.time_zone)
    week = await list_week(database, caller, today)
    can_dos = await list_can_dos(database, caller)
    attempts = await list_unfinished_attempts(database, caller)
    new_loops = await recommend_new_loops(database, caller)

    pending = recommend_retry(can_dos, attempts) or recommend_unfinished(attempts)
    return Home(
        target_lang=plan.language,
        goal=plan.goal,
        level=plan.level,
        tier=caller.user.get_tier(caller.now),
        today=week[today.weekday()],
        seconds_until_next_day=get_seconds_until_next_day(caller.now, caller.user.time_zone),
        week=week,
        recommendation=pending or new_loops.best,
        new_loop=new_loops.best if pending else None,
        alternatives=new_loops.alternatives,
        drafts=[attempt for attempt in attempts if attempt.step != "live"],
        queued_lives=[attempt for attempt in attempts if attempt.step == "live"],
        due_review_count=await count_due_items(database, caller),
        can_dos=[each.progress for each in can_dos],
    )
