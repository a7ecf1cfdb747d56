"""Grades and edits, which a device may send late, repeatedly, or after another device's."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.clock import clamp_device_time, get_next_local_midnight
from malmun.core.errors import NotFoundError
from malmun.review.models import ReviewEdit, ReviewGrade, ReviewItem
from malmun.review.scheduling import Schedule, apply_grade
from malmun.review.schemas import EditRequest, GradeRequest, ReviewItemResponse
from malmun.review.service import build_item_response, lock_items


async def grade_item(
    database: AsyncSession, caller: Caller, item_id: UUID, request: GradeRequest
) -> ReviewItemResponse:
    item = await lock_item(database, caller, item_id)
    if await database.get(ReviewGrade, (item.id, request.id)) is None:
        await insert_grade(database, caller, item, request)
    return await flush_item(database, caller, item)


async def insert_grade(
    database: AsyncSession, caller: Caller, item: ReviewItem, request: GradeRequest
) -> None:
    """Applies the grade at its position in time, then reapplies the item's later grades."""
    new_grade = ReviewGrade(
        item_id=item.id,
        id=request.id,
        user_id=caller.user.id,
        grade=request.grade,
        graded_at=clamp_device_time(request.graded_at, item.created_at, caller.now),
    )
    result = await database.scalars(
        select(ReviewGrade)
        .where(ReviewGrade.item_id == item.id, ReviewGrade.graded_at > new_grade.graded_at)
        .order_by(ReviewGrade.graded_at, ReviewGrade.arrival_number)
    )
    later_grades = result.all()
    schedule = item.schedule
    if later_grades:
        schedule = Schedule(later_grades[0].previous_interval_days, later_grades[0].previous_ease)
    grades = [new_grade, *later_grades]
    for grade in grades:
        grade.previous_interval_days, grade.previous_ease = schedule.interval_days, schedule.ease
        schedule = apply_grade(schedule, grade.grade)
    database.add(new_grade)
    item.interval_days, item.ease = schedule.interval_days, schedule.ease
    item.due_at = get_next_local_midnight(
        grades[-1].graded_at, caller.user.time_zone, schedule.interval_days
    )


async def edit_item(
    database: AsyncSession, caller: Caller, item_id: UUID, request: EditRequest
) -> ReviewItemResponse:
    item = await lock_item(database, caller, item_id)
    if await database.get(ReviewEdit, (item.id, request.id)) is None:
        edited_at = clamp_device_time(request.edited_at, item.created_at, caller.now)
        is_superseded = await database.scalar(
            select(exists().where(ReviewEdit.item_id == item.id, ReviewEdit.edited_at > edited_at))
        )
        if not is_superseded:
            item.front, item.back = request.front, request.back
        database.add(
            ReviewEdit(item_id=item.id, id=request.id, user_id=caller.user.id, edited_at=edited_at)
        )
    return await flush_item(database, caller, item)


async def lock_item(database: AsyncSession, caller: Caller, item_id: UUID) -> ReviewItem:
    await lock_items(database, caller)
    item = await database.scalar(
        select(ReviewItem).where(ReviewItem.id == item_id, ReviewItem.user_id == caller.user.id)
    )
    if item is None:
        raise NotFoundError(f"review item {item_id} does not exist")
    return item


async def flush_item(
    database: AsyncSession, caller: Caller, item: ReviewItem
) -> ReviewItemResponse:
    """The flush assigns the `change_number` of a modified item."""
    await database.flush()
    return build_item_response(item, caller.user.ui_lang)
