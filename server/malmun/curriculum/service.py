from collections.abc import Mapping
from pathlib import Path
from typing import Annotated, Any

from pydantic import Field, TypeAdapter
from sqlalchemy import and_, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import undefer

from malmun.accounts.caller import Caller
from malmun.ai.rubric import Rubric
from malmun.core.database import convert_to_dicts
from malmun.core.errors import NotFoundError
from malmun.core.models import extract_ui_text
from malmun.core.pagination import Ordering, Page, PageRequest, fetch_row_page
from malmun.core.vocabulary import Goal, Language, Level
from malmun.curriculum.content_loader import LoadedSituation, LoadedSkill, build_rubric
from malmun.curriculum.models import Situation, SituationHistory, Skill
from malmun.curriculum.schemas import SituationListItem, SituationPrompt, SituationSummary

TEACHING_ORDER = Ordering(
    (Situation.position,), TypeAdapter(tuple[Annotated[int, Field(ge=0, lt=2**31)]])
)
IS_ACTIVE_BASE_SITUATION = and_(~Situation.is_retired, Situation.transfer_of_id.is_(None))
# The condition that joins a situation to the history of the learner `user_id`.
HISTORY_JOIN = and_(
    SituationHistory.situation_id == Situation.id, SituationHistory.user_id == bindparam("user_id")
)
# The fields of SituationSummary, for a query that joins `Situation.skill` and binds `ui_lang`.
SUMMARY_COLUMNS = (
    # Labelled, so that `id` can name another table's column in the same row.
    Situation.id.label("situation_id"),
    Situation.lang,
    Situation.goal,
    Situation.level,
    Situation.title,
    Situation.icon,
    Situation.skill_tag,
    extract_ui_text(Skill.name).label("skill_name"),
    Situation.transfer_of_id,
)
LIST_QUERY = (
    select(*SUMMARY_COLUMNS, exists().where(HISTORY_JOIN).label("is_completed"), Situation.position)
    .join(Situation.skill)
    .where(IS_ACTIVE_BASE_SITUATION, Situation.lang == bindparam("lang"))
)


async def list_situations(
    database: AsyncSession,
    caller: Caller,
    goal: Goal | None,
    level: Level | None,
    page: PageRequest,
) -> Page[SituationListItem]:
    query = LIST_QUERY.params(caller.get_query_parameters())
    if goal:
        query = query.where(Situation.goal == goal)
    if level:
        query = query.where(Situation.level == level)
    rows, next_cursor = await fetch_row_page(database, query, TEACHING_ORDER, page)
    items = [
        SituationListItem(**get_summary_fields(row), is_completed=row["is_completed"])
        for row in convert_to_dicts(rows)
    ]
    return Page(items=items, next_cursor=next_cursor)


async def get_active_situation(database: AsyncSession, situation_id: str) -> Situation:
    situation = await database.scalar(
        select(Situation)
        .where(Situation.id == situation_id, ~Situation.is_retired)
        .options(undefer(Situation.content))
    )
    if situation is None:
        raise NotFoundError(f"situation {situation_id} does not exist")
    return situation


async def assign_transfer(database: AsyncSession, caller: Caller, source: Situation) -> str:
    """Returns the id of an unseen transfer of `source`'s skill, else the least recently tried.

    The transfer counts as seen from now on, so that two queued Live steps differ.
    """
    query = (
        select(Situation.id)
        .outerjoin(SituationHistory, HISTORY_JOIN)
        .where(Situation.skill_tag == source.skill_tag, Situation.transfer_of_id.is_not(None))
        .order_by(
            # A loop on a retired skill can still be finished.
            Situation.is_retired,
            SituationHistory.last_practised_at.nulls_first(),
            Situation.goal != source.goal,
            Situation.transfer_of_id != source.id,
            Situation.position,
        )
        .limit(1)
    )
    situation_id = await database.scalar(query, {"user_id": caller.user.id})
    if situation_id is None:
        raise NotFoundError(f"skill {source.skill_tag} has no transfer situation")
    await record_practice(database, caller, situation_id)
    return situation_id


async def record_practice(database: AsyncSession, caller: Caller, situation_id: str) -> None:
    await database.execute(
        insert(SituationHistory)
        .values(user_id=caller.user.id, situation_id=situation_id, last_practised_at=caller.now)
        .on_conflict_do_update(
            index_elements=[SituationHistory.user_id, SituationHistory.situation_id],
            set_={"last_practised_at": caller.now},
        )
    )


def build_situation_rubric(situation: Situation) -> Rubric:
    skill = LoadedSkill(situation.lang, situation.level, situation.skill.content)
    # The database does not keep the path of the file, and a rubric does not use it.
    return build_rubric(LoadedSituation(skill, situation.goal, situation.content, Path()))


def get_summary_fields(row: Mapping[str, Any]) -> dict[str, Any]:
    """The fields of SituationSummary from a `row` that includes SUMMARY_COLUMNS."""
    return {
        "id": row["situation_id"],
        "lang": row["lang"],
        "goal": row["goal"],
        "level": row["level"],
        "title": row["title"],
        "icon": row["icon"],
        "skill_tag": row["skill_tag"],
        "skill_name": row["skill_name"],
        "transfer_of_id": row["transfer_of_id"],
    }


def build_summary(situation: Situation, ui_lang: Language) -> SituationSummary:
    return SituationSummary(
        id=situation.id,
        lang=situation.lang,
        goal=situation.goal,
        level=situation.level,
        title=situation.title,
        icon=situation.icon,
        skill_tag=situation.skill_tag,
        skill_name=situation.skill.name.get_text(ui_lang),
        transfer_of_id=situation.transfer_of_id,
    )


def build_prompt(situation: Situation, ui_lang: Language) -> SituationPrompt:
    return SituationPrompt(
        **dict(build_summary(situation, ui_lang)),
        prompt_text=situation.prompt_text,
        partner=situation.content.partner,
        opening_line=situation.content.opening_line,
        speech_register=situation.content.speech_register,
        mission_capable=situation.mission_capable,
    )
