"""Answers to Say, Rebuild and Live."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.ai.rubric import Rubric
from malmun.core.clock import clamp_device_time
from malmun.core.rate_limits import RateLimit
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.curriculum.service import assign_transfer, build_situation_rubric, record_practice
from malmun.practice.evaluation import Evaluation, evaluate_answer
from malmun.practice.models import Answer, Attempt, FeedbackItem, ObjectiveOutcome
from malmun.practice.saving import auto_save_items
from malmun.practice.schemas import AnswerRequest, RecordedAnswerRequest, TypedAnswerRequest
from malmun.practice.service import (
    check_step,
    get_attempt,
    get_attempt_without_answers,
    load_current_answers,
    lock_attempt,
)
from malmun.practice.vocabulary import AnswerStep, Step
from malmun.progress.service import ScoredText, TransferTry, record_transfer

AI_LIMIT = RateLimit("ai", timedelta(minutes=10), max_per_account=120, max_per_address=2400)

ALLOWED_STEPS: dict[AnswerStep, tuple[Step, ...]] = {
    # Say during Think is "That's not what I said".
    "say": ("say", "think"),
    "rebuild": ("think", "rebuild"),
    "live": ("live",),
}
# Live moves on to done only when its answer counts as a try.
NEXT_STEPS: dict[AnswerStep, Step] = {"say": "think", "rebuild": "rebuild", "live": "live"}
IS_STORED_QUERY = select(
    exists().where(
        Answer.attempt_id == bindparam("attempt_id"), Answer.client_id == bindparam("client_id")
    )
)


async def submit_answer(
    database: AsyncSession,
    caller: Caller,
    services: Services,
    settings: Settings,
    attempt_id: UUID,
    request: TypedAnswerRequest | RecordedAnswerRequest,
) -> Attempt:
    attempt = await get_attempt_without_answers(database, caller, attempt_id)
    if await is_answer_stored(database, attempt, request):
        # Read again with the answers. The first request may have committed between the queries.
        return await get_attempt(database, caller, attempt_id)
    check_step(attempt, request.step, ALLOWED_STEPS[request.step])
    rubric = build_situation_rubric(attempt.get_current_situation())

    # This commits, which returns the connection to the pool for the length of the AI call.
    await enforce_caller_limit(database, AI_LIMIT, caller)
    evaluation = await evaluate_answer(
        services.ai_provider,
        request.text if isinstance(request, TypedAnswerRequest) else await request.audio.read(),
        rubric,
        settings.feedback_timeout_seconds,
    )

    # Another request may have stored this answer or advanced the attempt in the meantime.
    attempt = await lock_attempt(database, caller, attempt_id)
    if await is_answer_stored(database, attempt, request):
        return attempt
    check_step(attempt, request.step, ALLOWED_STEPS[request.step])
    answer = build_answer(attempt, request, rubric, evaluation, caller.now)
    if replaced_answer := attempt.get_answer(request.step):
        replaced_answer.is_current = False
    database.add(answer)
    attempt.step = NEXT_STEPS[request.step]
    attempt.updated_at = caller.now
    await load_current_answers(database, attempt)
    if request.step == "live" and (answer.is_passed or not answer.score.is_possibly_misheard):
        await complete_attempt(database, caller, attempt, answer)
    return attempt


async def is_answer_stored(
    database: AsyncSession, attempt: Attempt, request: AnswerRequest
) -> bool:
    parameters = {"attempt_id": attempt.id, "client_id": request.id}
    return bool(await database.scalar(IS_STORED_QUERY, parameters))


def build_answer(
    attempt: Attempt, request: AnswerRequest, rubric: Rubric, evaluation: Evaluation, now: datetime
) -> Answer:
    analysis = evaluation.analysis
    return Answer(
        user_id=attempt.user_id,
        attempt_id=attempt.id,
        client_id=request.id,
        step=request.step,
        is_current=True,
        transcript=evaluation.transcript.text,
        is_typed=evaluation.transcript.is_typed,
        score=evaluation.score,
        objectives=[
            ObjectiveOutcome(objective.label, is_met)
            for objective, is_met in zip(rubric.objectives, analysis.objectives_met, strict=True)
        ],
        checked_error_classes=list(analysis.checked_error_classes),
        alternative=analysis.alternative,
        answered_at=clamp_device_time(request.recorded_at, attempt.created_at, now),
        items=build_feedback_items(attempt, evaluation),
    )


def build_feedback_items(attempt: Attempt, evaluation: Evaluation) -> list[FeedbackItem]:
    """An item inherits the learner's decision about the same mistake earlier in the attempt."""
    decided_keys = {
        item.correction_key
        for answer in attempt.current_answers
        for item in answer.items
        if item.is_save_decided
    }
    items = [
        FeedbackItem(
            user_id=attempt.user_id,
            attempt_id=attempt.id,
            position=position,
            category=item.category,
            error_class=item.error_class,
            start_index=item.span.start_index,
            end_index=item.span.end_index,
            original=item.original,
            corrected=item.corrected,
            alternative=item.alternative,
            reason=item.reason,
            confidence=item.confidence,
            confirmed=item.is_confirmed,
        )
        for position, item in enumerate(evaluation.analysis.items)
    ]
    for item in items:
        item.is_save_decided = item.correction_key in decided_keys
    return items


async def complete_attempt(
    database: AsyncSession, caller: Caller, attempt: Attempt, answer: Answer
) -> None:
    transfer = attempt.get_current_situation()
    for situation_id in {attempt.situation_id, transfer.id}:
        await record_practice(database, caller, situation_id)
    if not answer.is_passed:
        attempt.retry_situation_id = await assign_transfer(database, caller, transfer)
    attempt.progress_change = await record_transfer(
        database,
        caller,
        TransferTry(
            skill_tag=transfer.skill_tag,
            answer=ScoredText(
                transfer.title, answer.transcript, answer.score.total, answer.is_typed
            ),
            is_success=answer.is_passed,
            completes_loop=attempt.kind == "loop",
            answered_at=answer.answered_at,
            retry_situation_id=attempt.retry_situation_id,
        ),
    )
    await auto_save_items(database, caller, attempt)
    attempt.live_success = answer.is_passed
    attempt.step = "done"
