"""Starting, finding and advancing attempts."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, undefer
from sqlalchemy.orm.attributes import set_committed_value

from malmun.accounts.caller import Caller
from malmun.accounts.service import lock_account
from malmun.core.errors import NotFoundError
from malmun.curriculum.models import Situation, Skill
from malmun.curriculum.service import assign_transfer, get_active_situation
from malmun.practice.errors import RetryUnavailableError, StepOutOfOrderError
from malmun.practice.models import IS_UNFINISHED, Answer, Attempt
from malmun.practice.vocabulary import Step
from malmun.progress.service import find_can_do

ATTEMPT_QUERY = (
    select(Attempt)
    .where(Attempt.id == bindparam("attempt_id"), Attempt.user_id == bindparam("user_id"))
    .options(
        *(
            joinedload(relation).options(
                undefer(Situation.content), joinedload(Situation.skill).undefer(Skill.content)
            )
            for relation in (Attempt.situation, Attempt.live_situation)
        ),
    )
    # A request reads the attempt again after a lock or a write, and must not see its earlier copy.
    .execution_options(populate_existing=True)
)
# Built once. `selectinload` would build the same statement again for every attempt.
CURRENT_ANSWERS_QUERY = (
    select(Answer)
    .where(Answer.attempt_id == bindparam("attempt_id"), Answer.is_current)
    .options(joinedload(Answer.items))
    .execution_options(populate_existing=True)
)


async def get_attempt(database: AsyncSession, caller: Caller, attempt_id: UUID) -> Attempt:
    """Loads the attempt with its situations' content, its current answers and their items."""
    attempt = await get_attempt_without_answers(database, caller, attempt_id)
    await load_current_answers(database, attempt)
    return attempt


async def get_attempt_without_answers(
    database: AsyncSession, caller: Caller, attempt_id: UUID
) -> Attempt:
    parameters = {"attempt_id": attempt_id, "user_id": caller.user.id}
    attempt = await database.scalar(ATTEMPT_QUERY, parameters)
    if attempt is None:
        raise NotFoundError(f"attempt {attempt_id} does not exist")
    return attempt


async def load_current_answers(database: AsyncSession, attempt: Attempt) -> None:
    """Flushes the session, and sets `attempt.current_answers` with their items."""
    answers = await database.scalars(CURRENT_ANSWERS_QUERY, {"attempt_id": attempt.id})
    set_committed_value(attempt, "current_answers", answers.unique().all())


async def lock_attempt(database: AsyncSession, caller: Caller, attempt_id: UUID) -> Attempt:
    await lock_account(database, caller)
    return await get_attempt(database, caller, attempt_id)


async def start_attempt(
    database: AsyncSession, caller: Caller, attempt_id: UUID, situation_id: str
) -> Attempt:
    await lock_account(database, caller)
    attempt_ids = select(Attempt.id).where(Attempt.user_id == caller.user.id)
    existing_id = await database.scalar(
        attempt_ids.where(Attempt.id == attempt_id)
    ) or await database.scalar(
        attempt_ids.where(Attempt.situation_id == situation_id, IS_UNFINISHED)
    )
    if existing_id is None:
        situation = await get_active_situation(database, situation_id)
        await insert_attempt(database, caller, attempt_id, situation)
    return await get_attempt(database, caller, existing_id or attempt_id)


async def insert_attempt(
    database: AsyncSession, caller: Caller, attempt_id: UUID, situation: Situation
) -> None:
    is_retry = situation.transfer_of_id is not None
    if is_retry:
        can_do = await find_can_do(database, caller, situation.skill_tag)
        if can_do is None or can_do.retry_situation_id is None:
            raise RetryUnavailableError(f"skill {situation.skill_tag} has no failed transfer")
    await database.execute(
        insert(Attempt)
        .values(
            id=attempt_id,
            user_id=caller.user.id,
            lang=situation.lang,
            kind="retry" if is_retry else "loop",
            step="live" if is_retry else "say",
            situation_id=situation.id,
            live_situation_id=situation.id if is_retry else None,
            created_at=caller.now,
            updated_at=caller.now,
        )
        # The id is another user's, which the read that follows reports as not found.
        .on_conflict_do_nothing(index_elements=[Attempt.id])
    )


async def discard_attempt(database: AsyncSession, caller: Caller, attempt_id: UUID) -> None:
    attempt = await lock_attempt(database, caller, attempt_id)
    check_step(attempt, "discard", ("say", "think", "rebuild", "live"))
    await database.execute(delete(Attempt).where(Attempt.id == attempt_id))


async def skip_say(database: AsyncSession, caller: Caller, attempt_id: UUID) -> Attempt:
    attempt = await lock_attempt(database, caller, attempt_id)
    check_step(attempt, "stuck", ("say", "think"))
    attempt.step = "think"
    attempt.updated_at = caller.now
    return attempt


async def start_live(database: AsyncSession, caller: Caller, attempt_id: UUID) -> Attempt:
    attempt = await lock_attempt(database, caller, attempt_id)
    if attempt.live_situation_id:
        return attempt
    check_step(attempt, "live", ("rebuild",))
    attempt.live_situation_id = await assign_transfer(database, caller, attempt.situation)
    attempt.step = "live"
    attempt.updated_at = caller.now
    return await get_attempt(database, caller, attempt_id)


def check_step(attempt: Attempt, action: str, allowed_steps: tuple[Step, ...]) -> None:
    if attempt.step not in allowed_steps:
        raise StepOutOfOrderError(
            f"{action} needs step {' or '.join(allowed_steps)}; the attempt is at {attempt.step}"
        )
