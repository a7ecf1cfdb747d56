from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.home import service
from malmun.home.schemas import Home

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(database: Database, caller: CurrentCaller) -> Home:
    """All that Home shows. 409 onboarding_incomplete until the profile has a level."""
    return await service.build_home(database, caller)
