from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import AppServices, AppSettings, Database
from malmun.core.pagination import Page, RequestedPage
from malmun.practice import answers, responses, saving, service, summaries
from malmun.practice.schemas import (
    AttemptResponse,
    AttemptSummary,
    RecordedAnswerRequest,
    StartAttemptRequest,
    TypedAnswerRequest,
)
from malmun.practice.vocabulary import ModelAnswerId

router = APIRouter(tags=["practice"])


@router.post("/attempts")
async def start_attempt(
    body: StartAttemptRequest, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    """Starts a loop, or returns the situation's unfinished attempt, whose id differs from `id`.

    A transfer situation starts at Live while its skill has a pending retry. Otherwise the response
    is 409 retry_unavailable.
    """
    attempt = await service.start_attempt(database, caller, body.id, body.situation_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.get("/attempts")
async def list_attempts(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[AttemptSummary]:
    """The attempts of the target language, newest first."""
    return await summaries.list_attempts(database, caller, page)


@router.get("/attempts/{attempt_id}")
async def get_attempt(
    attempt_id: UUID, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    attempt = await service.get_attempt(database, caller, attempt_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.delete("/attempts/{attempt_id}", status_code=HTTPStatus.NO_CONTENT)
async def discard_attempt(attempt_id: UUID, database: Database, caller: CurrentCaller) -> None:
    """Discards a draft or a queued Live. Its saved items stay in Review."""
    await service.discard_attempt(database, caller, attempt_id)


@router.post("/attempts/{attempt_id}/answers/typed")
async def submit_typed_answer(
    attempt_id: UUID,
    body: TypedAnswerRequest,
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> AttemptResponse:
    """Answers Say (again during Think), Rebuild (repeatable) or Live.

    Errors: 409 step_out_of_order, 429 rate_limited, 503 feedback_unavailable.
    """
    attempt = await answers.submit_answer(database, caller, services, settings, attempt_id, body)
    return await responses.build_attempt_response(database, caller, attempt)


@router.post("/attempts/{attempt_id}/answers/recorded")
async def submit_recorded_answer(
    attempt_id: UUID,
    body: Annotated[RecordedAnswerRequest, Form(media_type="multipart/form-data")],
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> AttemptResponse:
    """As the typed answer, and also 413 audio_too_long, 422 invalid_audio and 422 no_speech."""
    attempt = await answers.submit_answer(database, caller, services, settings, attempt_id, body)
    return await responses.build_attempt_response(database, caller, attempt)


@router.post("/attempts/{attempt_id}/stuck")
async def skip_say(attempt_id: UUID, database: Database, caller: CurrentCaller) -> AttemptResponse:
    """Opens Think unscored, for "I'm stuck"."""
    attempt = await service.skip_say(database, caller, attempt_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.post("/attempts/{attempt_id}/live")
async def start_live(
    attempt_id: UUID, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    """Assigns the transfer situation after Rebuild. Live stays queued until it is answered."""
    attempt = await service.start_live(database, caller, attempt_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.put("/attempts/{attempt_id}/model-answers/{model_answer_id}/save")
async def save_model_answer(
    attempt_id: UUID, model_answer_id: ModelAnswerId, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    attempt = await saving.save_model_answer(database, caller, attempt_id, model_answer_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.delete("/attempts/{attempt_id}/model-answers/{model_answer_id}/save")
async def unsave_model_answer(
    attempt_id: UUID, model_answer_id: ModelAnswerId, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    attempt = await saving.unsave_model_answer(database, caller, attempt_id, model_answer_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.put("/feedback/{feedback_item_id}/save")
async def save_feedback_item(
    feedback_item_id: UUID, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    attempt = await saving.save_feedback_item(database, caller, feedback_item_id)
    return await responses.build_attempt_response(database, caller, attempt)


@router.delete("/feedback/{feedback_item_id}/save")
async def unsave_feedback_item(
    feedback_item_id: UUID, database: Database, caller: CurrentCaller
) -> AttemptResponse:
    """Removes the item from Review, and keeps the completion of the loop from saving it."""
    attempt = await saving.unsave_feedback_item(database, caller, feedback_item_id)
    return await responses.build_attempt_response(database, caller, attempt)
