from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.core.pagination import Page, RequestedPage
from malmun.core.vocabulary import Goal, Level
from malmun.curriculum import service
from malmun.curriculum.content_schema import Identifier
from malmun.curriculum.schemas import SituationListItem, SituationPrompt

router = APIRouter(tags=["situations"])


@router.get("/situations")
async def list_situations(
    database: Database,
    caller: CurrentCaller,
    page: RequestedPage,
    goal: Goal | None = None,
    level: Level | None = None,
) -> Page[SituationListItem]:
    """The base situations of the target language, in teaching order."""
    return await service.list_situations(database, caller, goal, level, page)


@router.get("/situations/{situation_id}")
async def get_situation(
    situation_id: Identifier, database: Database, caller: CurrentCaller
) -> SituationPrompt:
    situation = await service.get_active_situation(database, situation_id)
    return service.build_prompt(situation, caller.user.ui_lang)
