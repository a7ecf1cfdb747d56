"""Evaluates stored evidence, in its request or later in the worker."""

import asyncio
from dataclasses import replace
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.models import User
from malmun.ai.errors import AudioTooLongError, InvalidAudioError, NoSpeechError
from malmun.ai.feedback import Transcript
from malmun.ai.rubric import PASS_SCORE
from malmun.ai.solution import SolutionKey
from malmun.core.services import Services
from malmun.core.settings import Settings
from malmun.missions.kept_audio import read_recording, remove_audio
from malmun.missions.models import IS_PENDING, Correction, Evidence, EvidenceOutcome
from malmun.missions.sessions import get_session, lock_session
from malmun.notifications.service import enqueue_push
from malmun.practice.evaluation import MAX_AUDIO_SECONDS
from malmun.practice.mission_live import MissionResult, record_mission
from malmun.progress.service import ScoredText

# An hour under the promised 24, which leaves time to retry the deletion of the audio.
RETRY_PERIOD = timedelta(hours=23)
MIN_RETRY_DELAY = timedelta(seconds=10)
MAX_RETRY_DELAY = timedelta(minutes=30)
UNUSABLE_AUDIO_ERRORS = (AudioTooLongError, InvalidAudioError, NoSpeechError)

logger = structlog.get_logger()


def get_claim_end(settings: Settings, now: datetime) -> datetime:
    return now + timedelta(seconds=settings.feedback_timeout_seconds) + MIN_RETRY_DELAY


async def evaluate_evidence(
    database: AsyncSession, services: Services, settings: Settings, evidence: Evidence
) -> None:
    """Commits. Leaves `evidence` pending if the AI fails. Raises only UNUSABLE_AUDIO_ERRORS."""
    session = await get_session(database, evidence.user_id, evidence.session_id)
    # Returns the connection to the pool for the length of the AI calls.
    await database.commit()
    try:
        async with asyncio.timeout(settings.feedback_timeout_seconds):
            transcript = await transcribe_evidence(services, evidence)
            outcome = await score_transcript(
                services, transcript, session.content.build_solution_key()
            )
    except UNUSABLE_AUDIO_ERRORS:
        raise
    except Exception:
        logger.exception("evidence_evaluation_failed", evidence_id=str(evidence.id))
        return
    await store_outcome(database, services, evidence, transcript, outcome)


async def transcribe_evidence(services: Services, evidence: Evidence) -> Transcript:
    if evidence.text is not None:
        return Transcript(evidence.text, "en", is_typed=True)
    audio = await read_recording(services.file_store, evidence)
    if audio is None:
        raise InvalidAudioError("the recording was deleted")
    return await services.ai_provider.transcribe_audio(audio, "en", MAX_AUDIO_SECONDS)


async def score_transcript(
    services: Services, transcript: Transcript, key: SolutionKey
) -> EvidenceOutcome:
    analysis = await services.ai_provider.analyse_transcript(transcript, None)
    score = await services.ai_provider.score_evidence(transcript, key, analysis)
    corrections = tuple(
        Correction(item.original, item.corrected, item.reason)
        for item in analysis.items
        if item.is_confirmed
    )
    return EvidenceOutcome(score.total, score.verdict, corrections, is_loop_completed=False)


async def store_outcome(
    database: AsyncSession,
    services: Services,
    evidence: Evidence,
    transcript: Transcript,
    outcome: EvidenceOutcome,
) -> None:
    user = await database.get(User, evidence.user_id, with_for_update={"key_share": True})
    if user is None:
        return
    session = await lock_session(database, user.id, evidence.session_id)
    participant = session.get_participant(user.id)
    if participant.evidence is not evidence or evidence.status != "pending":
        return
    now = services.clock.get_time()
    caller = Caller(user, participant.device_id, participant.level, "", now)
    statement = ScoredText(
        session.content.title, transcript.text, outcome.score, transcript.is_typed
    )
    result = MissionResult(
        session_id=session.id,
        skill_tag=session.content.skill,
        is_passed=outcome.score >= PASS_SCORE,
        statement=statement,
        answered_at=evidence.answered_at,
    )
    day = await record_mission(database, caller, participant.attempt_id, result)
    evidence.status = "evaluated"
    evidence.text = transcript.text
    evidence.outcome = replace(
        outcome,
        is_loop_completed=day is not None,
        target_day=day if day and day.is_at_target else None,
    )
    if all(each.evidence and each.evidence.outcome for each in session.participants):
        session.state = "evaluated"
    enqueue_push(database, user.id, "evidenceEvaluated", f"/mission/{session.id}", now)
    if not evidence.keep_audio:
        await remove_audio(database, services.file_store, evidence, now)
    await database.commit()


async def retry_pending_evidence(
    database: AsyncSession, services: Services, settings: Settings
) -> None:
    while evidence := await claim_evidence(database, settings, services.clock.get_time()):
        is_failed = services.clock.get_time() >= evidence.submitted_at + RETRY_PERIOD
        try:
            if not is_failed:
                await evaluate_evidence(database, services, settings, evidence)
        except UNUSABLE_AUDIO_ERRORS:
            is_failed = True
        if is_failed:
            evidence.status = "failed"
            await remove_audio(database, services.file_store, evidence, services.clock.get_time())
        await database.commit()


async def claim_evidence(
    database: AsyncSession, settings: Settings, now: datetime
) -> Evidence | None:
    """Postpones the next attempt, which keeps other workers off. The delay doubles each time."""
    evidence = await database.scalar(
        select(Evidence)
        .where(IS_PENDING, Evidence.next_attempt_at <= now)
        .order_by(Evidence.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if evidence:
        delay = min(now - evidence.submitted_at, MAX_RETRY_DELAY)
        evidence.next_attempt_at = max(now + delay, get_claim_end(settings, now))
    await database.commit()
    return evidence
