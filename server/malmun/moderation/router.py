from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.core.pagination import Page, RequestedPage
from malmun.moderation import blocks, service
from malmun.moderation.schemas import AiReportRequest, BlockResponse, PartnerRequest, ReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/feedback/{feedback_item_id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_feedback_item(
    feedback_item_id: UUID, body: AiReportRequest, database: Database, caller: CurrentCaller
) -> None:
    """A repeated report replaces the reason and note. A reported item is not auto-saved."""
    await service.report_feedback_item(database, caller, feedback_item_id, body)


@router.post("/reports", status_code=HTTPStatus.NO_CONTENT)
async def report_partner(body: ReportRequest, database: Database, caller: CurrentCaller) -> None:
    """During the call or after it. A repeat with the same call and reason replaces the note."""
    await service.report_partner(database, caller, body)


@router.post("/blocks", status_code=HTTPStatus.NO_CONTENT)
async def block_partner(body: PartnerRequest, database: Database, caller: CurrentCaller) -> None:
    """Ends a call between the two at once. The partner sees only that the caller left."""
    await blocks.block_partner(database, caller, body.session_id)


@router.get("/blocks")
async def list_blocks(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[BlockResponse]:
    return await blocks.list_blocks(database, caller, page)


@router.delete("/blocks/{block_id}", status_code=HTTPStatus.NO_CONTENT)
async def unblock_partner(block_id: UUID, database: Database, caller: CurrentCaller) -> None:
    """The pair stays excluded until 30 days after the block."""
    await blocks.unblock_partner(database, caller, block_id)


@router.post("/no-rematches", status_code=HTTPStatus.NO_CONTENT)
async def decline_rematch(body: PartnerRequest, database: Database, caller: CurrentCaller) -> None:
    """Excludes the pair from matching for 30 days. A call in progress continues."""
    await blocks.decline_rematch(database, caller, body.session_id)
