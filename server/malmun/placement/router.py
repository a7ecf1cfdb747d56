from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import AppServices, AppSettings, Database
from malmun.placement import answers, service
from malmun.placement.schemas import (
    ChoiceAnswerRequest,
    ItemRequest,
    Placement,
    PlacementResultResponse,
    SpokenAnswerRequest,
    StartCheckRequest,
    WrittenAnswerRequest,
)

router = APIRouter(tags=["placement"])


@router.get("/placement")
async def get_placement(database: Database, caller: CurrentCaller) -> Placement:
    """The check in progress and the latest result, in the target language."""
    return await service.get_placement(database, caller)


@router.post("/placement/skip")
async def skip_placement(database: Database, caller: CurrentCaller) -> PlacementResultResponse:
    """Sets A1 for the target language. A language that has a result keeps it."""
    return PlacementResultResponse.model_validate(await service.skip_placement(database, caller))


@router.post("/placement/checks")
async def start_placement_check(
    body: StartCheckRequest, database: Database, caller: CurrentCaller
) -> Placement:
    """Replaces a check in progress. The level changes only when the new check is complete."""
    return await service.start_check(database, caller, body.id)


@router.post("/placement/checks/{check_id}/answers/chosen")
async def submit_placement_choices(
    check_id: UUID, body: ChoiceAnswerRequest, database: Database, caller: CurrentCaller
) -> Placement:
    """Answers a listening or reading item. Errors: 409 step_out_of_order."""
    return await answers.submit_choices(database, caller, check_id, body)


@router.post("/placement/checks/{check_id}/answers/written")
async def submit_placement_text(
    check_id: UUID,
    body: WrittenAnswerRequest,
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> Placement:
    """Errors: 409 step_out_of_order, 429 rate_limited, 503 feedback_unavailable."""
    return await answers.submit_open_answer(database, caller, services, settings, check_id, body)


@router.post("/placement/checks/{check_id}/answers/spoken")
async def submit_placement_recording(
    check_id: UUID,
    body: Annotated[SpokenAnswerRequest, Form(media_type="multipart/form-data")],
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> Placement:
    """As the written answer, and also 413 audio_too_long, 422 invalid_audio and 422 no_speech."""
    return await answers.submit_open_answer(database, caller, services, settings, check_id, body)


@router.post("/placement/checks/{check_id}/answers/skipped")
async def skip_placement_item(
    check_id: UUID, body: ItemRequest, database: Database, caller: CurrentCaller
) -> Placement:
    """Scores the item 0. On a speaking item, it also skips the speaking item that follows."""
    return await answers.skip_item(database, caller, check_id, body.item_id)
