from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.placement import service
from malmun.placement.schemas import PlacementResultResponse

router = APIRouter(tags=["placement"])


@router.post("/placement/skip")
async def skip_placement(database: Database, caller: CurrentCaller) -> PlacementResultResponse:
    """Sets A1 for the target language. A language that has a result keeps it."""
    return PlacementResultResponse.model_validate(await service.skip_placement(database, caller))
