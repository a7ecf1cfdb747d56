from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from malmun.accounts.dependencies import CurrentCaller
from malmun.core.dependencies import Database
from malmun.core.pagination import Page, RequestedPage
from malmun.review import changes, service, updates
from malmun.review.schemas import (
    EditRequest,
    GradeRequest,
    ReviewChanges,
    ReviewItemResponse,
    SaveWordRequest,
)

MAX_CHANGE_NUMBER = 2**53 - 1
MAX_CHANGES_PER_PAGE = 500

router = APIRouter(tags=["review"])


@router.get("/review")
async def list_review_items(
    database: Database, caller: CurrentCaller, page: RequestedPage
) -> Page[ReviewItemResponse]:
    """The saved items of the target language, newest first."""
    return await service.list_items(database, caller, page)


@router.get("/review/changes")
async def list_review_changes(
    database: Database,
    caller: CurrentCaller,
    after: Annotated[int, Query(ge=0, le=MAX_CHANGE_NUMBER)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_CHANGES_PER_PAGE)] = MAX_CHANGES_PER_PAGE,
) -> ReviewChanges:
    """The items that were created, changed or deleted after the cursor `after`, oldest first."""
    return await changes.list_changes(database, caller, after, limit)


@router.post("/review")
async def save_word(
    body: SaveWordRequest, database: Database, caller: CurrentCaller
) -> ReviewItemResponse:
    """Saving the same front and back again returns the existing item."""
    return await service.save_word(database, caller, body)


@router.post("/review/{review_item_id}/grades")
async def grade_review_item(
    review_item_id: UUID, body: GradeRequest, database: Database, caller: CurrentCaller
) -> ReviewItemResponse:
    """An item's grades apply in the order of `gradedAt`, whatever order they arrive in."""
    return await updates.grade_item(database, caller, review_item_id, body)


@router.patch("/review/{review_item_id}")
async def edit_review_item(
    review_item_id: UUID, body: EditRequest, database: Database, caller: CurrentCaller
) -> ReviewItemResponse:
    """The edit with the latest `editedAt` wins. The schedule does not change."""
    return await updates.edit_item(database, caller, review_item_id, body)


@router.delete("/review/{review_item_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_review_item(
    review_item_id: UUID, database: Database, caller: CurrentCaller
) -> None:
    """Deleting an item again succeeds."""
    await service.delete_item(database, caller, review_item_id)
