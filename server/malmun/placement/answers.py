"""Answers to the items of a check. An item takes one answer, so a repeat changes nothing."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.accounts.service import lock_account
from malmun.ai.proficiency import OpenTask
from malmun.core.errors import InvalidRequestError, NotFoundError
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.placement.bank import OpenItem
from malmun.placement.models import PlacementCheck, ScoredAnswer
from malmun.placement.schemas import (
    ChoiceAnswerRequest,
    Placement,
    SpokenAnswerRequest,
    WrittenAnswerRequest,
)
from malmun.placement.sequence import MAX_SCORES, CurrentItem, get_current_item, score_choices
from malmun.placement.service import build_placement, create_result
from malmun.practice.answers import AI_LIMIT
from malmun.practice.errors import StepOutOfOrderError
from malmun.practice.evaluation import limit_ai_calls, transcribe_answer

# The recorder stops at 30 s. The rest allows for a timer that fires late.
MAX_AUDIO_SECONDS = 35


async def submit_choices(
    database: AsyncSession, caller: Caller, check_id: UUID, request: ChoiceAnswerRequest
) -> Placement:
    check = await lock_check(database, caller, check_id)
    if item := get_unanswered_item(check, request.item_id):
        await record_score(
            database, caller, check, item, score_choices(check, item, request.choices)
        )
    return await build_placement(database, caller, check.lang, check)


async def submit_open_answer(
    database: AsyncSession,
    caller: Caller,
    services: Services,
    settings: Settings,
    check_id: UUID,
    request: WrittenAnswerRequest | SpokenAnswerRequest,
) -> Placement:
    check = await lock_check(database, caller, check_id)
    item = get_unanswered_item(check, request.item_id)
    if item is None:
        return await build_placement(database, caller, check.lang, check)
    skill = "writing" if isinstance(request, WrittenAnswerRequest) else "speaking"
    if item.skill != skill or not isinstance(item.content, OpenItem):
        raise InvalidRequestError(f"item {request.item_id} is not a {skill} item")
    task = build_task(item.content, check.lang, is_spoken=skill == "speaking")

    # This commits, which releases the lock and the connection for the length of the AI call.
    await enforce_caller_limit(database, AI_LIMIT, caller)
    answer = (
        request.text if isinstance(request, WrittenAnswerRequest) else await request.audio.read()
    )
    provider = services.ai_provider
    async with limit_ai_calls(settings.feedback_timeout_seconds):
        transcript = await transcribe_answer(provider, answer, task.language, MAX_AUDIO_SECONDS)
        analysis = await provider.analyse_transcript(transcript, None)
        score = await provider.score_proficiency(transcript, task, analysis)

    # Another request may have answered the item or restarted the check in the meantime.
    check = await lock_check(database, caller, check_id)
    if item := get_unanswered_item(check, request.item_id):
        await record_score(database, caller, check, item, min(score.total, MAX_SCORES[item.branch]))
    return await build_placement(database, caller, check.lang, check)


async def skip_item(
    database: AsyncSession, caller: Caller, check_id: UUID, item_id: str
) -> Placement:
    check = await lock_check(database, caller, check_id)
    item = get_unanswered_item(check, item_id)
    while item:
        await record_score(database, caller, check, item, 0)
        item = get_current_item(check) if item.skill == "speaking" else None
    return await build_placement(database, caller, check.lang, check)


async def lock_check(database: AsyncSession, caller: Caller, check_id: UUID) -> PlacementCheck:
    await lock_account(database, caller)
    check = await database.scalar(
        select(PlacementCheck)
        .where(PlacementCheck.user_id == caller.user.id, PlacementCheck.id == check_id)
        .execution_options(populate_existing=True)
    )
    if check is None:
        raise NotFoundError(f"placement check {check_id} does not exist")
    return check


def get_unanswered_item(check: PlacementCheck, item_id: str) -> CurrentItem | None:
    """None if `item_id` has an answer. Raises StepOutOfOrderError if it is not the current item."""
    if any(answer.item_id == item_id for answer in check.answers):
        return None
    item = get_current_item(check)
    if item is None or item.content.id != item_id:
        raise StepOutOfOrderError(f"item {item_id} is not the current item")
    return item


async def record_score(
    database: AsyncSession, caller: Caller, check: PlacementCheck, item: CurrentItem, score: float
) -> None:
    check.answers = [*check.answers, ScoredAnswer(item.content.id, score)]
    if get_current_item(check) is None:
        await create_result(database, caller, check.lang, [each.score for each in check.answers])


def build_task(item: OpenItem, language: Language, *, is_spoken: bool) -> OpenTask:
    return OpenTask(language, item.text, item.topic, item.points, is_spoken)
