from sqlalchemy import and_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.catalog.schemas import Catalog, CatalogSituation, CatalogSkill
from malmun.core.vocabulary import Goal, Level
from malmun.curriculum.models import Situation, SituationHistory
from malmun.curriculum.service import HISTORY_JOIN, IS_ACTIVE_BASE_SITUATION, build_summary
from malmun.practice.models import IS_UNFINISHED, Attempt
from malmun.progress.can_dos import build_can_do_progress, list_can_dos
from malmun.progress.service import CanDoCounts

UNTRIED_COUNTS = CanDoCounts(0, 0, 0, None)

SITUATIONS_QUERY = (
    select(Situation, SituationHistory.last_practised_at.is_not(None), Attempt.id)
    .outerjoin(SituationHistory, HISTORY_JOIN)
    .outerjoin(
        Attempt,
        and_(
            Attempt.user_id == bindparam("user_id"),
            Attempt.situation_id == Situation.id,
            IS_UNFINISHED,
        ),
    )
    .where(
        IS_ACTIVE_BASE_SITUATION,
        Situation.lang == bindparam("lang"),
        Situation.goal == bindparam("goal"),
        Situation.level == bindparam("level"),
    )
    .order_by(Situation.position)
)


async def build_catalog(
    database: AsyncSession, caller: Caller, goal: Goal, level: Level
) -> Catalog:
    ui_lang = caller.user.ui_lang
    can_dos = await list_can_dos(database, caller)
    progress_by_tag = {each.progress.skill_tag: each.progress for each in can_dos}
    rows = await database.execute(
        SITUATIONS_QUERY,
        {
            "user_id": caller.user.id,
            "lang": caller.get_target_language(),
            "goal": goal,
            "level": level,
        },
    )
    skills: dict[str, CatalogSkill] = {}
    for situation, is_completed, attempt_id in rows:
        if situation.skill_tag not in skills:
            can_do = progress_by_tag.get(situation.skill_tag) or build_can_do_progress(
                UNTRIED_COUNTS, situation.skill, ui_lang
            )
            skills[situation.skill_tag] = CatalogSkill(can_do=can_do, situations=[])
        skills[situation.skill_tag].situations.append(
            CatalogSituation(
                **dict(build_summary(situation, ui_lang)),
                is_completed=is_completed,
                attempt_id=attempt_id,
            )
        )
    return Catalog(goal=goal, level=level, skills=list(skills.values()))
