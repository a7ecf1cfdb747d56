from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.service import lock_account
from malmun.placement.models import PlacementResult
from malmun.placement.schemas import SkillLevels


async def skip_placement(database: AsyncSession, caller: Caller) -> PlacementResult:
    language = caller.get_target_language()
    await lock_account(database, caller)
    latest_result = await database.scalar(
        select(PlacementResult)
        .where(PlacementResult.user_id == caller.user.id, PlacementResult.lang == language)
        .order_by(PlacementResult.taken_at.desc())
        .limit(1)
    )
    if latest_result:
        return latest_result
    result = PlacementResult(
        user_id=caller.user.id,
        lang=language,
        skill_levels=SkillLevels(listening="A1", reading="A1", writing="A1", speaking="A1"),
        overall_level="A1",
        taken_at=caller.now,
    )
    database.add(result)
    await database.flush()
    return result
