"""The recordings that learners chose to keep."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.accounts.caller import Caller
from malmun.core.errors import NotFoundError
from malmun.core.pagination import Page, PageRequest, fetch_page, order_newest_first
from malmun.files.service import delete_file
from malmun.integrations.file_store import FileStore
from malmun.missions.models import Evidence, Participant
from malmun.missions.responses import build_audio_route
from malmun.missions.schemas import KeptAudio

NEWEST_FIRST = order_newest_first(Evidence.submitted_at, Evidence.id)
MEDIA_TYPES_BY_SIGNATURE = {b"RIFF": "audio/wav", b"\x1a\x45\xdf\xa3": "audio/webm"}


def get_media_type(audio: bytes) -> str:
    """Reads the content, because the uploader's Content-Type could be anything."""
    return MEDIA_TYPES_BY_SIGNATURE.get(audio[:4], "audio/mp4")


def select_recordings(caller: Caller) -> Select[Evidence]:
    return select(Evidence).where(
        Evidence.user_id == caller.user.id, Evidence.audio_path.is_not(None)
    )


async def list_kept_audio(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> Page[KeptAudio]:
    query = (
        select_recordings(caller)
        .where(Evidence.keep_audio)
        .options(joinedload(Evidence.participant).joinedload(Participant.session))
    )
    rows, next_cursor = await fetch_page(database, query, NEWEST_FIRST, page)
    items = [
        KeptAudio(
            id=evidence.id,
            session_id=evidence.session_id,
            mission_title=evidence.participant.session.content.title,
            text=evidence.text,
            audio_path=build_audio_route(evidence),
            submitted_at=evidence.submitted_at,
        )
        for evidence in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def read_audio(
    database: AsyncSession, caller: Caller, store: FileStore, evidence_id: UUID
) -> tuple[bytes, str]:
    """Returns the recording and its media type."""
    evidence = await database.scalar(select_recordings(caller).where(Evidence.id == evidence_id))
    audio = await read_recording(store, evidence) if evidence else None
    if audio is None:
        raise NotFoundError(f"evidence {evidence_id} has no recording")
    return audio, get_media_type(audio)


async def read_recording(store: FileStore, evidence: Evidence) -> bytes | None:
    try:
        return await store.read_file(evidence.audio_path) if evidence.audio_path else None
    except FileNotFoundError:
        return None


async def delete_audio(
    database: AsyncSession, caller: Caller, store: FileStore, evidence_id: UUID
) -> None:
    evidence = await database.scalar(
        select(Evidence)
        .where(Evidence.id == evidence_id, Evidence.user_id == caller.user.id)
        .with_for_update()
    )
    if evidence is None:
        raise NotFoundError(f"evidence {evidence_id} does not exist")
    await remove_audio(database, store, evidence, caller.now)


async def remove_audio(
    database: AsyncSession, store: FileStore, evidence: Evidence, now: datetime
) -> None:
    key, evidence.audio_path, evidence.keep_audio = evidence.audio_path, None, False
    if key:
        await delete_file(database, store, key, now)
