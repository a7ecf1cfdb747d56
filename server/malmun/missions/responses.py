"""Presents a session to one learner, withholding the partner's facts until evaluation."""

from dataclasses import asdict, dataclass
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload, selectinload

from malmun.accounts.caller import Caller
from malmun.ai.rubric import PASS_SCORE
from malmun.core.pagination import Page, PageRequest, fetch_page, order_newest_first
from malmun.core.vocabulary import Language
from malmun.curriculum.models import Skill
from malmun.missions import schemas
from malmun.missions.content import MissionContent
from malmun.missions.models import Evidence, EvidenceOutcome, MissionSession, Participant
from malmun.missions.sessions import get_session
from malmun.missions.verdict_notes import VERDICT_NOTES
from malmun.moderation.models import Block, RematchExclusion, Report

NEWEST_FIRST = order_newest_first(Participant.created_at, Participant.session_id)


@dataclass(frozen=True)
class PartnerControls:
    is_blocked: bool = False
    is_rematch_declined: bool = False
    is_reported: bool = False


async def load_controls(
    database: AsyncSession, caller: Caller, partner: Participant | None
) -> PartnerControls:
    if partner is None:
        return PartnerControls()
    user_id = caller.user.id
    query = select(
        exists().where(Block.blocker_id == user_id, Block.blocked_id == partner.user_id),
        exists().where(
            RematchExclusion.user_id == user_id,
            RematchExclusion.partner_id == partner.user_id,
            RematchExclusion.expires_at > caller.now,
        ),
        exists().where(Report.reporter_id == user_id, Report.session_id == partner.session_id),
    )
    return PartnerControls(*(await database.execute(query)).one())


async def get_session_response(
    database: AsyncSession, caller: Caller, session_id: UUID
) -> schemas.MissionSessionResponse:
    user = caller.user
    session = await get_session(database, user.id, session_id)
    controls = await load_controls(database, caller, session.get_partner(user.id))
    return build_session_response(session, session.get_participant(user.id), user.ui_lang, controls)


async def list_sessions(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> Page[schemas.MissionSessionSummary]:
    query = (
        select(Participant)
        .where(Participant.user_id == caller.user.id)
        .options(
            joinedload(Participant.evidence),
            joinedload(Participant.session).options(
                joinedload(MissionSession.mission), selectinload(MissionSession.participants)
            ),
        )
    )
    participants, next_cursor = await fetch_page(database, query, NEWEST_FIRST, page)
    items = [build_session_summary(each, caller.user.ui_lang) for each in participants]
    return Page(items=items, next_cursor=next_cursor)


def build_session_summary(
    participant: Participant, ui_lang: Language
) -> schemas.MissionSessionSummary:
    session, evidence = participant.session, participant.evidence
    partner = session.get_partner(participant.user_id)
    return schemas.MissionSessionSummary(
        id=session.id,
        state=session.state,
        mission=build_mission_summary(session.content, session.mission.skill, ui_lang),
        partner_alias=partner.alias if partner else None,
        created_at=participant.created_at,
        end_reason=participant.end_reason,
        evidence_status=evidence.status if evidence else None,
        eval_score=evidence.outcome.score if evidence and evidence.outcome else None,
    )


def build_mission_summary(
    content: MissionContent, skill: Skill, ui_lang: Language
) -> schemas.MissionSummary:
    return schemas.MissionSummary(
        id=content.id,
        title=content.title,
        icon=content.icon,
        goal=content.goal,
        level=skill.level,
        skill_tag=skill.tag,
        skill_name=skill.name.get_text(ui_lang),
        shared_goal=content.shared_goal,
        shared_goal_translation=content.shared_goal_translation,
        duration_sec=content.duration_sec,
    )


def build_session_response(
    session: MissionSession, participant: Participant, ui_lang: Language, controls: PartnerControls
) -> schemas.MissionSessionResponse:
    content, evidence = session.content, participant.evidence
    role = content.get_role(participant.role_key)
    partner = session.get_partner(participant.user_id)
    return schemas.MissionSessionResponse(
        id=session.id,
        state=session.state,
        mission=build_mission_summary(content, session.mission.skill, ui_lang),
        options=list(content.option_names),
        role=schemas.MissionRole(
            role_key=role.key,
            name=role.name,
            private_info=content.list_facts(role.key),
            useful_phrases=list(role.phrases),
        ),
        alias=participant.alias,
        partner=build_partner(content, partner, controls) if partner else None,
        attempt_id=participant.attempt_id,
        started_at=session.started_at,
        ends_at=session.ends_at,
        ended_at=session.ended_at,
        end_reason=participant.end_reason,
        is_quota_used=participant.quota_resets_at is not None,
        evidence=build_evidence(content, role.key, evidence, ui_lang) if evidence else None,
    )


def build_partner(
    content: MissionContent, partner: Participant, controls: PartnerControls
) -> schemas.MissionPartner:
    role_name = content.get_role(partner.role_key).name
    return schemas.MissionPartner(
        alias=partner.alias, level=partner.level, role_name=role_name, **asdict(controls)
    )


def build_audio_route(evidence: Evidence) -> str:
    return f"/missions/audio/{evidence.id}"


def build_evidence(
    content: MissionContent, role_key: str, evidence: Evidence, ui_lang: Language
) -> schemas.EvidenceResponse:
    outcome = evidence.outcome
    return schemas.EvidenceResponse(
        id=evidence.id,
        status=evidence.status,
        text=evidence.text,
        audio_path=build_audio_route(evidence) if evidence.audio_path else None,
        keep_audio=evidence.keep_audio,
        solved_claim=evidence.solved_claim,
        submitted_at=evidence.submitted_at,
        result=build_result(content, role_key, outcome, ui_lang) if outcome else None,
    )


def build_result(
    content: MissionContent, role_key: str, outcome: EvidenceOutcome, ui_lang: Language
) -> schemas.EvidenceResult:
    partner_key = next(role.key for role in content.roles if role.key != role_key)
    return schemas.EvidenceResult(
        eval_score=outcome.score,
        is_passed=outcome.score >= PASS_SCORE,
        verdict=outcome.verdict,
        eval_note=VERDICT_NOTES[outcome.verdict].get_text(ui_lang),
        corrections=[
            schemas.EvidenceCorrection(
                original=each.original,
                corrected=each.corrected,
                reason=each.reason.get_text(ui_lang),
            )
            for each in outcome.corrections
        ],
        solution=schemas.MissionSolution(
            option=content.solution,
            explanation=content.explanation,
            partner_info=content.list_facts(partner_key),
        ),
        is_loop_completed=outcome.is_loop_completed,
        target_day=outcome.target_day,
    )
