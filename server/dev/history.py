"""Gives an account 30 days of history by running the real services on an earlier clock."""

from collections.abc import Iterator
from dataclasses import dataclass, replace
from datetime import timedelta
from itertools import cycle, groupby, islice
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.clock import AdjustableClock
from dev.history_answers import insert_mistake, truncate_answer
from malmun.accounts.caller import Caller
from malmun.core.runtime import Runtime
from malmun.curriculum.models import Situation
from malmun.curriculum.service import IS_ACTIVE_BASE_SITUATION
from malmun.practice.answers import submit_answer
from malmun.practice.models import Attempt
from malmun.practice.saving import save_model_answer
from malmun.practice.schemas import TypedAnswerRequest
from malmun.practice.service import start_attempt, start_live
from malmun.practice.vocabulary import AnswerStep
from malmun.review.models import ReviewItem
from malmun.review.schemas import GradeRequest
from malmun.review.updates import grade_item

# From 29 days ago to today.
LOOP_COUNTS_BY_DAY = (
    *(1, 2, 0, 1, 1, 2, 0, 0, 1, 2),
    *(1, 3, 1, 0, 1, 2, 1, 0, 2, 1),
    *(3, 2, 0, 1, 2, 4, 3, 3, 3, 1),
)
# In teaching order. The last skills have too few loops for a can-do.
LOOP_COUNTS_BY_SKILL = (8, 7, 7, 6, 6, 5, 2, 2, 1)
# The chance that a Live answer is complete rises with each day.
FIRST_PASS_PROBABILITY = 0.5
LAST_PASS_PROBABILITY = 0.85
LIVE_MISTAKE_PROBABILITY = 0.3
GOT_IT_PROBABILITY = 0.8
# The items that fall due on these last days stay due.
UNREVIEWED_DAY_COUNT = 2
ANSWER_DURATION = timedelta(seconds=5)
SESSION_DURATION = timedelta(minutes=1)
RANDOM_SEED = 7


@dataclass
class SimulatedLearner:
    database: AsyncSession
    runtime: Runtime
    initial_caller: Caller
    clock: AdjustableClock
    random: Random

    @property
    def caller(self) -> Caller:
        return replace(self.initial_caller, now=self.clock.get_time())

    async def answer_step(self, attempt: Attempt, step: AnswerStep, text: str) -> Attempt:
        self.clock.advance_time(ANSWER_DURATION)
        request = TypedAnswerRequest(id=uuid4(), step=step, text=text)
        services, settings = self.runtime.services, self.runtime.settings
        return await submit_answer(
            self.database, self.caller, services, settings, attempt.id, request
        )

    async def reach_think(self, situation_id: str) -> Attempt:
        attempt = await start_attempt(self.database, self.caller, uuid4(), situation_id)
        model_answer = self.random.choice(attempt.situation.content.model_answers)
        text = insert_mistake(model_answer, attempt.lang, self.random)
        return await self.answer_step(attempt, "say", text)

    async def reach_live(self, situation_id: str) -> Attempt:
        attempt = await self.reach_think(situation_id)
        await self.answer_step(attempt, "rebuild", attempt.situation.content.model_answers[0])
        return await start_live(self.database, self.caller, attempt.id)

    async def complete_loop(self, situation_id: str, pass_probability: float) -> Attempt:
        attempt = await self.reach_live(situation_id)
        text = self.random.choice(attempt.get_current_situation().content.model_answers)
        if self.random.random() >= pass_probability:
            text = truncate_answer(text)
        if self.random.random() < LIVE_MISTAKE_PROBABILITY:
            text = insert_mistake(text, attempt.lang, self.random)
        return await self.answer_step(attempt, "live", text)

    async def review_due_items(self) -> None:
        item_ids = await self.database.scalars(
            select(ReviewItem.id)
            .where(ReviewItem.user_id == self.caller.user.id, ReviewItem.due_at <= self.caller.now)
            .order_by(ReviewItem.created_at)
        )
        for item_id in item_ids.all():
            is_recalled = self.random.random() < GOT_IT_PROBABILITY
            request = GradeRequest(id=uuid4(), grade="gotIt" if is_recalled else "again")
            await grade_item(self.database, self.caller, item_id, request)


async def list_situation_ids(database: AsyncSession, caller: Caller) -> Iterator[str]:
    """An endless sequence that stays on each skill for its entry of LOOP_COUNTS_BY_SKILL."""
    rows = await database.execute(
        select(Situation.skill_tag, Situation.id)
        .where(IS_ACTIVE_BASE_SITUATION, Situation.lang == caller.get_target_language())
        .order_by(
            Situation.level,
            Situation.skill_tag,
            Situation.goal != caller.user.goal,
            Situation.position,
        )
    )
    ids_by_skill = [[row.id for row in group] for _, group in groupby(rows, lambda row: row[0])]
    return cycle(
        situation_id
        for situation_ids, loop_count in zip(ids_by_skill, LOOP_COUNTS_BY_SKILL, strict=False)
        for situation_id in islice(cycle(situation_ids), loop_count)
    )


async def add_history(database: AsyncSession, runtime: Runtime, caller: Caller) -> None:
    """Commits as it goes. Ends at `caller.now` with a queued Live step and a draft."""
    learner = SimulatedLearner(database, runtime, caller, AdjustableClock(), Random(RANDOM_SEED))
    situation_ids = await list_situation_ids(database, caller)
    last_index = len(LOOP_COUNTS_BY_DAY) - 1
    daily_gain = (LAST_PASS_PROBABILITY - FIRST_PASS_PROBABILITY) / last_index

    for day_index, loop_count in enumerate(LOOP_COUNTS_BY_DAY):
        days_ago = last_index - day_index
        learner.clock.set_time(caller.now - timedelta(days=days_ago) - SESSION_DURATION)
        if loop_count and days_ago >= UNREVIEWED_DAY_COUNT:
            await learner.review_due_items()
        for loop_index in range(loop_count):
            pass_probability = FIRST_PASS_PROBABILITY + daily_gain * day_index
            attempt = await learner.complete_loop(next(situation_ids), pass_probability)
            if loop_index == 1:
                await save_model_answer(database, learner.caller, attempt.id, "live-0")

    await learner.reach_live(next(situation_ids))
    await learner.reach_think(next(situation_ids))
