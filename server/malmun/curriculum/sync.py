"""Loads the content files into the database."""

from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.core.content_files import ContentError
from malmun.core.database import open_transaction
from malmun.core.settings import DatabaseSettings
from malmun.curriculum.content_loader import (
    Curriculum,
    LoadedSituation,
    LoadedSkill,
    load_curriculum,
)
from malmun.curriculum.models import Situation, Skill
from malmun.missions.content import MissionContent, load_missions
from malmun.missions.models import Mission


@dataclass(frozen=True)
class SyncResult:
    skill_count: int
    situation_count: int
    mission_count: int
    retired_count: int


async def sync_content_directory(settings: DatabaseSettings, content_directory: Path) -> SyncResult:
    curriculum = load_curriculum(content_directory)
    if not curriculum.situations:
        # A mistyped directory would otherwise retire every situation.
        raise ContentError(content_directory, "situations", "no situation file was found")
    missions = load_missions(content_directory, curriculum)
    async with open_transaction(settings) as database:
        return await sync_curriculum(database, curriculum, missions)


async def sync_curriculum(
    database: AsyncSession, curriculum: Curriculum, missions: list[MissionContent]
) -> SyncResult:
    mission_skill_tags = {mission.skill for mission in missions}
    situation_rows = [
        build_situation_row(situation, position, mission_skill_tags)
        for position, situation in enumerate(curriculum.situations)
    ]
    await upsert_rows(database, Skill, [build_skill_row(skill) for skill in curriculum.skills])
    await upsert_rows(database, Situation, situation_rows)
    retired_ids = await database.scalars(
        update(Situation)
        .where(~Situation.is_retired, Situation.id.not_in([row["id"] for row in situation_rows]))
        .values(is_retired=True)
        .returning(Situation.id)
    )
    await sync_missions(database, missions)
    return SyncResult(
        len(curriculum.skills), len(situation_rows), len(missions), len(retired_ids.all())
    )


async def sync_missions(database: AsyncSession, missions: list[MissionContent]) -> None:
    await database.execute(update(Mission).values(is_retired=True))
    if missions:
        await upsert_rows(
            database,
            Mission,
            [build_mission_row(mission, position) for position, mission in enumerate(missions)],
        )


async def upsert_rows(
    database: AsyncSession, model: type[Skill | Situation | Mission], rows: list[dict[str, object]]
) -> None:
    statement = insert(model)
    await database.execute(
        statement.on_conflict_do_update(
            index_elements=model.__table__.primary_key,
            set_={name: statement.excluded[name] for name in rows[0]},
        ),
        rows,
        execution_options={"render_nulls": True},
    )


def build_skill_row(skill: LoadedSkill) -> dict[str, object]:
    return {
        "tag": skill.content.tag,
        "lang": skill.language,
        "level": skill.level,
        "name": skill.content.name,
        "statement": skill.content.statement,
        "content": skill.content,
    }


def build_situation_row(
    situation: LoadedSituation, position: int, mission_skill_tags: set[str]
) -> dict[str, object]:
    content = situation.content
    return {
        "id": content.id,
        "lang": situation.skill.language,
        "goal": situation.goal,
        "level": situation.skill.level,
        "skill_tag": situation.skill.content.tag,
        "title": content.title,
        "icon": content.icon,
        "prompt_text": content.prompt,
        "transfer_of_id": content.transfer_of,
        "mission_capable": situation.skill.content.tag in mission_skill_tags,
        "position": position,
        "is_retired": False,
        "content": content,
    }


def build_mission_row(mission: MissionContent, position: int) -> dict[str, object]:
    return {
        "id": mission.id,
        "skill_tag": mission.skill,
        "position": position,
        "is_retired": False,
        "content": mission,
    }
