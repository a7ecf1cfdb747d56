"""Receives a learner's evidence statement."""

from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.accounts.service import lock_account
from malmun.ai.errors import InvalidAudioError
from malmun.core.clock import clamp_device_time
from malmun.core.errors import DomainError
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.files.service import cancel_deletion, delete_file, schedule_deletion
from malmun.integrations.file_store import FileStore
from malmun.missions.errors import EvidenceNotDueError
from malmun.missions.evaluation import RETRY_PERIOD, evaluate_evidence, get_claim_end
from malmun.missions.lobby import is_evidence_due
from malmun.missions.models import Evidence, MissionSession
from malmun.missions.schemas import EvidenceRequest, RecordedEvidenceRequest, TypedEvidenceRequest
from malmun.missions.sessions import get_session
from malmun.practice.answers import AI_LIMIT


async def submit_evidence(
    database: AsyncSession,
    caller: Caller,
    services: Services,
    settings: Settings,
    session_id: UUID,
    request: TypedEvidenceRequest | RecordedEvidenceRequest,
) -> None:
    session = await get_session(database, caller.user.id, session_id)
    if is_repeated(session, caller, request):
        return
    user_id, now, store = caller.user.id, caller.now, services.file_store
    await enforce_caller_limit(database, AI_LIMIT, caller)
    evidence = Evidence(
        id=uuid4(),
        session_id=session_id,
        user_id=user_id,
        client_id=request.id,
        status="pending",
        keep_audio=False,
        solved_claim=request.solved_claim,
        answered_at=clamp_device_time(request.recorded_at, session.ended_at or now, now),
        submitted_at=now,
        next_attempt_at=get_claim_end(settings, now),
    )
    if isinstance(request, TypedEvidenceRequest):
        evidence.text = request.text
    else:
        evidence.audio_path = await store_audio(database, caller, store, await request.audio.read())
        evidence.keep_audio = request.keep_audio

    try:
        if await insert_evidence(database, caller, evidence, request):
            await evaluate_evidence(database, services, settings, evidence)
        else:
            await discard_evidence(database, store, evidence, now)
    except DomainError:
        await discard_evidence(database, store, evidence, now)
        raise


async def discard_evidence(
    database: AsyncSession, store: FileStore, evidence: Evidence, now: datetime
) -> None:
    """Commits. After an unusable recording, this lets the learner submit another."""
    await database.execute(delete(Evidence).where(Evidence.id == evidence.id))
    if evidence.audio_path:
        await delete_file(database, store, evidence.audio_path, now)
    await database.commit()


def is_repeated(session: MissionSession, caller: Caller, request: EvidenceRequest) -> bool:
    """Raises EvidenceNotDueError if `request` is new and the session takes no evidence."""
    participant = session.get_participant(caller.user.id)
    if participant.evidence and participant.evidence.client_id == request.id:
        return True
    if not is_evidence_due(participant):
        raise EvidenceNotDueError("the call did not run to its end, or has evidence already")
    return False


async def store_audio(
    database: AsyncSession, caller: Caller, store: FileStore, audio: bytes
) -> UUID:
    """Commits the file's deletion first, so that no crash leaves a file without one."""
    if not audio:
        raise InvalidAudioError("audio is empty")
    key = uuid4()
    await schedule_deletion(database, key, caller.now + RETRY_PERIOD)
    await database.commit()
    await store.save_file(key, audio)
    return key


async def insert_evidence(
    database: AsyncSession, caller: Caller, evidence: Evidence, request: EvidenceRequest
) -> bool:
    """Commits. Returns False if a concurrent request stored the same evidence."""
    await lock_account(database, caller)
    session = await get_session(database, caller.user.id, evidence.session_id)
    is_new = not is_repeated(session, caller, request)
    if is_new:
        # Only failed evidence can exist here, and it has no audio.
        await database.execute(
            delete(Evidence).where(
                Evidence.session_id == evidence.session_id, Evidence.user_id == evidence.user_id
            )
        )
        database.add(evidence)
        if evidence.audio_path and evidence.keep_audio:
            await cancel_deletion(database, evidence.audio_path)
    await database.commit()
    return is_new
