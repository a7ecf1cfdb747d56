from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.dictionary import service
from malmun.dictionary.schemas import LookupRequest, LookupResponse

router = APIRouter(tags=["dictionary"])


@router.post("/dictionary/lookup")
async def look_up_word(
    body: LookupRequest, database: Database, caller: CurrentCaller
) -> LookupResponse:
    """Changes nothing. It is a POST so that the learner's sentence stays out of URLs and logs."""
    return await service.look_up_word(database, caller, body)
