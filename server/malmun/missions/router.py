from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import AppServices, AppSettings, Database
from malmun.core.pagination import Page, RequestedPage
from malmun.missions import evidence, kept_audio, lobby, responses
from malmun.missions.schemas import (
    KeptAudio,
    MissionLobby,
    MissionSessionResponse,
    MissionSessionSummary,
    RecordedEvidenceRequest,
    TypedEvidenceRequest,
)

router = APIRouter(prefix="/missions", tags=["missions"])


@router.get("")
async def get_mission_lobby(database: Database, caller: CurrentCaller) -> MissionLobby:
    return await lobby.get_lobby(database, caller)


@router.put("/ground-rules", status_code=HTTPStatus.NO_CONTENT)
async def accept_ground_rules(caller: CurrentCaller) -> None:
    """Required once before the first `queue`."""
    lobby.accept_ground_rules(caller)


@router.get("/sessions")
async def list_mission_sessions(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[MissionSessionSummary]:
    """The caller's calls, newest first."""
    return await responses.list_sessions(database, caller, page)


@router.get("/sessions/{session_id}")
async def get_mission_session(
    session_id: UUID, database: Database, caller: CurrentCaller
) -> MissionSessionResponse:
    return await responses.get_session_response(database, caller, session_id)


@router.post("/sessions/{session_id}/evidence/typed")
async def submit_typed_evidence(
    session_id: UUID,
    body: TypedEvidenceRequest,
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> MissionSessionResponse:
    """Stores and evaluates the evidence. If the AI fails, its status is `pending`.

    Errors: 409 evidence_not_due, 429 rate_limited.
    """
    await evidence.submit_evidence(database, caller, services, settings, session_id, body)
    return await responses.get_session_response(database, caller, session_id)


@router.post("/sessions/{session_id}/evidence/recorded")
async def submit_recorded_evidence(
    session_id: UUID,
    body: Annotated[RecordedEvidenceRequest, Form(media_type="multipart/form-data")],
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> MissionSessionResponse:
    """As the typed evidence.

    Also 413 audio_too_long, 422 invalid_audio, 422 no_speech and 507 storage_unavailable, which
    store nothing.
    """
    await evidence.submit_evidence(database, caller, services, settings, session_id, body)
    return await responses.get_session_response(database, caller, session_id)


@router.get("/audio")
async def list_kept_audio(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[KeptAudio]:
    return await kept_audio.list_kept_audio(database, caller, page)


@router.get(
    "/audio/{evidence_id}",
    response_class=Response,
    responses={200: {"content": {"audio/*": {}}, "description": "The recording as uploaded"}},
)
async def play_kept_audio(
    evidence_id: UUID, database: Database, caller: CurrentCaller, services: AppServices
) -> Response:
    audio, media_type = await kept_audio.read_audio(
        database, caller, services.file_store, evidence_id
    )
    return Response(audio, media_type=media_type, headers={"X-Content-Type-Options": "nosniff"})


@router.delete("/audio/{evidence_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_kept_audio(
    evidence_id: UUID, database: Database, caller: CurrentCaller, services: AppServices
) -> None:
    """The evidence's text and result stay."""
    await kept_audio.delete_audio(database, caller, services.file_store, evidence_id)
