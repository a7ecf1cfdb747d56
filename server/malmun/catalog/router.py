from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.catalog import service
from malmun.catalog.schemas import Catalog
from malmun.core.dependencies import Database
from malmun.core.vocabulary import Goal, Level

router = APIRouter(tags=["situations"])


@router.get("/catalog")
async def get_catalog(
    goal: Goal, level: Level, database: Database, caller: CurrentCaller
) -> Catalog:
    """The base situations of a goal and level by skill, with the caller's progress."""
    return await service.build_catalog(database, caller, goal, level)
