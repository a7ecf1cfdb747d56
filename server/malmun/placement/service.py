from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.service import lock_account
from malmun.core.vocabulary import Language
from malmun.placement.bank import PLACEMENT_SKILLS
from malmun.placement.levels import compute_overall_level, compute_skill_level
from malmun.placement.models import PlacementCheck, PlacementResult
from malmun.placement.schemas import (
    Placement,
    PlacementItem,
    PlacementQuestion,
    PlacementResultResponse,
    SkillLevels,
)
from malmun.placement.sequence import ITEM_COUNT, ITEMS_PER_SKILL, get_current_item, list_options


async def get_placement(database: AsyncSession, caller: Caller) -> Placement:
    language = caller.get_target_language()
    check = await database.get(PlacementCheck, (caller.user.id, language))
    return await build_placement(database, caller, language, check)


async def start_check(database: AsyncSession, caller: Caller, check_id: UUID) -> Placement:
    language = caller.get_target_language()
    await lock_account(database, caller)
    check = await database.get(PlacementCheck, (caller.user.id, language))
    if check is None or check.id != check_id:
        check = await database.merge(
            PlacementCheck(
                user_id=caller.user.id,
                lang=language,
                id=check_id,
                seed=uuid4(),
                answers=[],
                seen_item_ids=list_seen_item_ids(check) if check else [],
            )
        )
    return await build_placement(database, caller, language, check)


def list_seen_item_ids(check: PlacementCheck) -> list[str]:
    shown_ids = [answer.item_id for answer in check.answers]
    if item := get_current_item(check):
        shown_ids.append(item.content.id)
    return [each for each in check.seen_item_ids if each not in shown_ids] + shown_ids


async def skip_placement(database: AsyncSession, caller: Caller) -> PlacementResult:
    language = caller.get_target_language()
    await lock_account(database, caller)
    if latest_result := await get_latest_result(database, caller, language):
        return latest_result
    return await create_result(database, caller, language, [0] * ITEM_COUNT)


async def get_latest_result(
    database: AsyncSession, caller: Caller, language: Language
) -> PlacementResult | None:
    return await database.scalar(
        select(PlacementResult)
        .where(PlacementResult.user_id == caller.user.id, PlacementResult.lang == language)
        .order_by(PlacementResult.taken_at.desc())
        .limit(1)
    )


async def create_result(
    database: AsyncSession, caller: Caller, language: Language, scores: list[float]
) -> PlacementResult:
    levels = {
        skill: compute_skill_level(scores[index * ITEMS_PER_SKILL : (index + 1) * ITEMS_PER_SKILL])
        for index, skill in enumerate(PLACEMENT_SKILLS)
    }
    result = PlacementResult(
        user_id=caller.user.id,
        lang=language,
        skill_levels=SkillLevels.model_validate(levels),
        overall_level=compute_overall_level(levels.values()),
        taken_at=caller.now,
    )
    database.add(result)
    await database.flush()
    return result


async def build_placement(
    database: AsyncSession, caller: Caller, language: Language, check: PlacementCheck | None
) -> Placement:
    result = await get_latest_result(database, caller, language)
    item = build_item(check) if check else None
    return Placement(
        lang=language,
        item_count=ITEM_COUNT,
        check_id=check.id if check and item else None,
        item=item,
        result=PlacementResultResponse.model_validate(result) if result else None,
    )


def build_item(check: PlacementCheck) -> PlacementItem | None:
    item = get_current_item(check)
    if item is None:
        return None
    return PlacementItem(
        id=item.content.id,
        number=len(check.answers) + 1,
        skill=item.skill,
        text=item.content.text,
        questions=[
            PlacementQuestion(text=question.question, options=list_options(check, question))
            for question in item.questions
        ],
    )
