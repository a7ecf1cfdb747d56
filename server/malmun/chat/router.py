from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form

from malmun.accounts.dependencies import CurrentCaller
from malmun.chat import service, summary, turns
from malmun.chat.responses import build_chat_response, build_list_item
from malmun.chat.schemas import ChatListItem, ChatResponse, RecordedTurnRequest, StartChatRequest
from malmun.core.dependencies import AppServices, AppSettings, Database
from malmun.core.pagination import Page, RequestedPage
from malmun.moderation.schemas import AiReportRequest
from malmun.review.service import save_card, unsave_card

router = APIRouter(prefix="/chat", tags=["chat"])


@router.post("")
async def start_chat(
    body: StartChatRequest, database: Database, caller: CurrentCaller, services: AppServices
) -> ChatResponse:
    """Starts the 10 minutes, or returns the chat `id`. Send `chat.resume` within 30 s."""
    chat = await service.start_chat(database, caller, services.ai_provider, body)
    return await build_chat_response(database, caller, chat)


@router.get("")
async def list_chats(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[ChatListItem]:
    """The chats of the target language in which the learner took a turn, newest first."""
    chats, next_cursor = await service.list_chats(database, caller, page)
    return Page(items=[build_list_item(chat) for chat in chats], next_cursor=next_cursor)


@router.get("/{chat_id}")
async def get_chat(chat_id: UUID, database: Database, caller: CurrentCaller) -> ChatResponse:
    chat = await service.get_chat(database, caller, chat_id)
    return await build_chat_response(database, caller, chat)


@router.delete("/{chat_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_chat(chat_id: UUID, database: Database, caller: CurrentCaller) -> None:
    """Its saved items stay in Review."""
    await service.delete_chat(database, caller, chat_id)


@router.post("/{chat_id}/recordings")
async def submit_chat_recording(
    chat_id: UUID,
    body: Annotated[RecordedTurnRequest, Form(media_type="multipart/form-data")],
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> ChatResponse:
    """Transcribes a spoken turn and discards the audio. `chat.turn` then requests the reply.

    Errors: 409 chat_ended, 413 audio_too_long, 422 invalid_audio, 422 no_speech,
    429 rate_limited, 503 feedback_unavailable.
    """
    chat = await turns.store_recorded_turn(database, caller, services, settings, chat_id, body)
    return await build_chat_response(database, caller, chat)


@router.post("/{chat_id}/summary")
async def summarise_chat(
    chat_id: UUID,
    database: Database,
    caller: CurrentCaller,
    services: AppServices,
    settings: AppSettings,
) -> ChatResponse:
    """Ends the chat and analyses its turns. Repeat it until `unanalysedTurnCount` is 0.

    Errors: 429 rate_limited, 503 feedback_unavailable.
    """
    chat = await summary.summarise_chat(database, caller, services, settings, chat_id)
    return await build_chat_response(database, caller, chat)


@router.put("/{chat_id}/items/{item_id}/save", status_code=HTTPStatus.NO_CONTENT)
async def save_chat_item(
    chat_id: UUID, item_id: UUID, database: Database, caller: CurrentCaller
) -> None:
    """Saves a feedback item, or an objective's example, for review."""
    await save_card(database, caller, await summary.get_card(database, caller, chat_id, item_id))


@router.delete("/{chat_id}/items/{item_id}/save", status_code=HTTPStatus.NO_CONTENT)
async def unsave_chat_item(
    chat_id: UUID, item_id: UUID, database: Database, caller: CurrentCaller
) -> None:
    await unsave_card(database, caller, await summary.get_card(database, caller, chat_id, item_id))


@router.post("/{chat_id}/items/{item_id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_chat_item(
    chat_id: UUID, item_id: UUID, body: AiReportRequest, database: Database, caller: CurrentCaller
) -> None:
    """Reports a partner's line or a feedback item. A repeat replaces the reason and note."""
    await summary.report_item(database, caller, chat_id, item_id, body)
