"""The change feed that keeps a device's copy of the saved items current."""

from sqlalchemy import bindparam, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.review.models import ReviewDeletion, ReviewItem
from malmun.review.schemas import ReviewChanges
from malmun.review.service import build_item_response

CHANGES = union_all(
    *(
        select(table.id, table.change_number)
        .where(table.user_id == bindparam("user_id"), table.change_number > bindparam("after"))
        .order_by(table.change_number)
        .limit(bindparam("row_limit"))
        for table in (ReviewItem, ReviewDeletion)
    )
).subquery()
# One statement reads both tables from one snapshot, so the cursor cannot skip a change.
CHANGES_QUERY = (
    select(CHANGES.c.id, CHANGES.c.change_number, ReviewItem)
    .select_from(CHANGES)
    .outerjoin(ReviewItem, ReviewItem.id == CHANGES.c.id)
    .order_by(CHANGES.c.change_number)
    .limit(bindparam("row_limit"))
)


async def list_changes(
    database: AsyncSession, caller: Caller, after: int, limit: int
) -> ReviewChanges:
    result = await database.execute(
        CHANGES_QUERY, {"user_id": caller.user.id, "after": after, "row_limit": limit + 1}
    )
    rows = result.all()
    page = rows[:limit]
    return ReviewChanges(
        items=[build_item_response(item, caller.user.ui_lang) for _, _, item in page if item],
        deleted_ids=[item_id for item_id, _, item in page if item is None],
        cursor=page[-1].change_number if page else after,
        has_more=len(rows) > limit,
    )
