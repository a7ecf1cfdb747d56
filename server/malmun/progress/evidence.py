"""One can-do: its evidence, and the situation in which to practise it."""

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.accounts.caller import Caller
from malmun.ai.rubric import PASS_SCORE
from malmun.core.clock import get_local_date
from malmun.core.errors import NotFoundError
from malmun.core.pagination import Page, PageRequest, fetch_row_page, order_newest_first
from malmun.curriculum.models import Situation, SituationHistory, Skill
from malmun.curriculum.service import HISTORY_JOIN, IS_ACTIVE_BASE_SITUATION
from malmun.progress.can_dos import build_can_do_progress
from malmun.progress.models import CanDo, CanDoEvidence
from malmun.progress.schemas import CanDoDetail, EvidenceEntry
from malmun.progress.service import get_counts

NEWEST_FIRST = order_newest_first(CanDoEvidence.answered_at, CanDoEvidence.id)


async def build_can_do_detail(
    database: AsyncSession, caller: Caller, skill_tag: str
) -> CanDoDetail:
    can_do = await database.scalar(
        select(CanDo)
        .where(CanDo.user_id == caller.user.id, CanDo.skill_tag == skill_tag)
        .options(joinedload(CanDo.skill).undefer(Skill.content), joinedload(CanDo.retry_situation))
    )
    if can_do is None:
        raise NotFoundError(f"can-do {skill_tag} does not exist")
    ui_lang = caller.user.ui_lang
    return CanDoDetail(
        **dict(build_can_do_progress(get_counts(can_do), can_do.skill, ui_lang)),
        explanation=can_do.skill.content.explanation.get_text(ui_lang),
        practice_situation_id=await find_practice_situation_id(database, caller, can_do),
    )


async def find_practice_situation_id(
    database: AsyncSession, caller: Caller, can_do: CanDo
) -> str | None:
    """The pending retry, else an unseen situation, else the least recently practised one."""
    if can_do.retry_situation and not can_do.retry_situation.is_retired:
        return can_do.retry_situation.id
    query = (
        select(Situation.id)
        .outerjoin(SituationHistory, HISTORY_JOIN)
        .where(IS_ACTIVE_BASE_SITUATION, Situation.skill_tag == can_do.skill_tag)
        .order_by(
            SituationHistory.last_practised_at.nulls_first(),
            Situation.goal != caller.user.goal,
            Situation.position,
        )
        .limit(1)
    )
    return await database.scalar(query, {"user_id": caller.user.id})


async def list_evidence(
    database: AsyncSession, caller: Caller, skill_tag: str, page: PageRequest
) -> Page[EvidenceEntry]:
    query = select(
        CanDoEvidence.id,
        CanDoEvidence.source,
        CanDoEvidence.title,
        CanDoEvidence.text,
        CanDoEvidence.score,
        CanDoEvidence.is_typed,
        CanDoEvidence.answered_at,
    ).where(CanDoEvidence.user_id == caller.user.id, CanDoEvidence.skill_tag == skill_tag)
    rows, next_cursor = await fetch_row_page(database, query, NEWEST_FIRST, page)
    items = [
        EvidenceEntry(
            id=evidence_id,
            source=source,
            title=title,
            text=text,
            score=score,
            is_passed=score >= PASS_SCORE,
            is_typed=is_typed,
            date=get_local_date(answered_at, caller.user.time_zone),
        )
        for evidence_id, source, title, text, score, is_typed, answered_at in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
