"""The missions on offer, and whether the learner may queue."""

from datetime import timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.accounts.caller import Caller
from malmun.accounts.models import PERMANENT_SUSPENSION_END
from malmun.core.errors import DomainError
from malmun.core.vocabulary import LEVELS
from malmun.missions.errors import EnglishOnlyError, QuotaExceededError, SuspendedError
from malmun.missions.models import Mission, Participant
from malmun.missions.quota import get_quota
from malmun.missions.responses import build_mission_summary
from malmun.missions.schemas import LobbyMission, MissionLobby, MissionQuota, Suspension
from malmun.missions.sessions import EVIDENCE_REASONS

EVIDENCE_REMINDER_DURATION = timedelta(days=1)

MISSIONS_QUERY = select(Mission).where(~Mission.is_retired).order_by(Mission.position)
LATEST_CALL_QUERY = (
    select(Participant)
    .where(Participant.user_id == bindparam("user_id"), Participant.created_at > bindparam("since"))
    .order_by(Participant.created_at.desc())
    .options(joinedload(Participant.evidence))
    .limit(1)
)


async def get_lobby(database: AsyncSession, caller: Caller) -> MissionLobby:
    plan, user = caller.get_plan(), caller.user
    missions = sorted(
        await database.scalars(MISSIONS_QUERY),
        key=lambda mission: (
            abs(LEVELS.index(mission.skill.level) - LEVELS.index(plan.level)),
            mission.skill.level,
            mission.content.goal != plan.goal,
        ),
    )
    quota = await get_quota(database, user, caller.now)
    refusal = find_refusal(caller, quota)
    call = await database.scalar(
        LATEST_CALL_QUERY, {"user_id": user.id, "since": caller.now - EVIDENCE_REMINDER_DURATION}
    )
    return MissionLobby(
        missions=[
            LobbyMission(
                **dict(build_mission_summary(mission.content, mission.skill, user.ui_lang)),
                is_recommended=plan.language == "en" and mission.skill.level == plan.level,
            )
            for mission in missions
        ],
        unavailable_reason=refusal.code if refusal else None,
        quota=quota,
        suspension=build_suspension(caller),
        has_accepted_ground_rules=user.ground_rules_accepted_at is not None,
        active_session_id=call.session_id if call and call.end_reason is None else None,
        evidence_due_session_id=call.session_id if call and is_evidence_due(call) else None,
    )


def is_evidence_due(participant: Participant) -> bool:
    evidence = participant.evidence
    is_submitted = evidence is not None and evidence.status != "failed"
    return participant.end_reason in EVIDENCE_REASONS and not is_submitted


def build_suspension(caller: Caller) -> Suspension | None:
    if not caller.user.is_suspended(caller.now):
        return None
    until = caller.user.suspended_until
    return Suspension(until=None if until == PERMANENT_SUSPENSION_END else until)


def find_refusal(caller: Caller, quota: MissionQuota) -> DomainError | None:
    if caller.user.is_suspended(caller.now):
        return SuspendedError(f"account is suspended until {caller.user.suspended_until}")
    if caller.user.target_lang != "en":
        return EnglishOnlyError("missions need targetLang en")
    if quota.remaining == 0:
        return QuotaExceededError(f"the limit of {quota.limit} a day resets at {quota.resets_at}")
    return None


def accept_ground_rules(caller: Caller) -> None:
    caller.user.ground_rules_accepted_at = caller.user.ground_rules_accepted_at or caller.now
