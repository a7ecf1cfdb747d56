from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.core.pagination import Page, RequestedPage
from malmun.review import service
from malmun.review.schemas import ReviewItemResponse, SaveWordRequest

router = APIRouter(tags=["review"])


@router.get("/review")
async def list_review_items(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[ReviewItemResponse]:
    """The saved items of the target language, newest first."""
    return await service.list_items(database, caller, page)


@router.post("/review")
async def save_word(
    body: SaveWordRequest, database: Database, caller: CurrentCaller
) -> ReviewItemResponse:
    """Saving the same front and back again returns the existing item."""
    return await service.save_word(database, caller, body)


@router.delete("/review/{review_item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_review_item(
    review_item_id: UUID, database: Database, caller: CurrentCaller
) -> None:
    await service.delete_item(database, caller, review_item_id)
