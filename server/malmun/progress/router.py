from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.core.pagination import Page, RequestedPage
from malmun.curriculum.content_schema import Identifier
from malmun.progress import evidence, overview
from malmun.progress.schemas import CanDoDetail, EvidenceEntry, Progress

router = APIRouter(tags=["progress"])


@router.get("/cando")
async def get_progress(database: Database, caller: CurrentCaller) -> Progress:
    """All that Progress shows, for the target language."""
    return await overview.build_progress(database, caller)


@router.get("/cando/{skill_tag}")
async def get_can_do(
    skill_tag: Identifier, database: Database, caller: CurrentCaller
) -> CanDoDetail:
    """404 until the learner has a transfer try or a passed mission in the skill."""
    return await evidence.build_can_do_detail(database, caller, skill_tag)


@router.get("/cando/{skill_tag}/evidence")
async def list_can_do_evidence(
    skill_tag: Identifier, database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[EvidenceEntry]:
    """Transfer tries, passed or failed, and passed missions, newest first."""
    return await evidence.list_evidence(database, caller, skill_tag, page)
