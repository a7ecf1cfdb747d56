from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.moderation import service
from malmun.moderation.schemas import AiReportRequest

router = APIRouter(tags=["moderation"])


@router.post("/feedback/{feedback_item_id}/report", status_code=HTTPStatus.NO_CONTENT)
async def report_feedback_item(
    feedback_item_id: UUID, body: AiReportRequest, database: Database, caller: CurrentCaller
) -> None:
    """A repeated report replaces the reason and note. A reported item is not auto-saved."""
    await service.report_feedback_item(database, caller, feedback_item_id, body)
