from collections.abc import Iterable
from dataclasses import asdict
from functools import lru_cache
from uuid import UUID

from sqlalchemy import ColumnElement, Text, bindparam, delete, exists, func, select, true
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.clock import get_next_local_midnight
from malmun.core.database import convert_to_dicts, fetch_rows
from malmun.core.errors import NotFoundError
from malmun.core.models import extract_ui_text
from malmun.core.pagination import Page, PageRequest, fetch_row_page, order_newest_first
from malmun.core.vocabulary import Language
from malmun.review.card import Card
from malmun.review.models import ReviewDeletion, ReviewItem
from malmun.review.scheduling import INITIAL_SCHEDULE, Schedule, apply_grade
from malmun.review.schemas import NextIntervalDays, ReviewItemResponse, SaveWordRequest

# An arbitrary first key that no other two-key advisory lock uses.
ITEMS_LOCK_KEY = 5001

NEWEST_FIRST = order_newest_first(ReviewItem.created_at, ReviewItem.id)
LIST_QUERY = select(
    ReviewItem.id,
    ReviewItem.lang,
    ReviewItem.kind,
    ReviewItem.feedback_item_id,
    ReviewItem.front,
    ReviewItem.back,
    ReviewItem.category,
    extract_ui_text(ReviewItem.reason).label("reason"),
    ReviewItem.interval_days,
    ReviewItem.ease,
    ReviewItem.due_at,
    ReviewItem.created_at,
    ReviewItem.change_number,
).where(ReviewItem.user_id == bindparam("user_id"), ReviewItem.lang == bindparam("lang"))
DUE_COUNT_QUERY = select(func.count()).where(
    ReviewItem.user_id == bindparam("user_id"),
    ReviewItem.lang == bindparam("lang"),
    ReviewItem.due_at <= bindparam("now"),
)
REQUESTED_KEY = func.unnest(bindparam("keys", type_=ARRAY(Text))).column_valued("requested_key")
# One index look-up for each key. With IN, a prepared plan that suits the average account filters
# all of the user's items.
SAVED_KEYS_QUERY = select(REQUESTED_KEY).where(
    select(true())
    .where(ReviewItem.user_id == bindparam("user_id"), ReviewItem.source_key == REQUESTED_KEY)
    .scalar_subquery()
)


async def lock_items(database: AsyncSession, caller: Caller) -> None:
    """Serialises the caller's writes, so that their change numbers commit in ascending order."""
    user_key = func.hashtext(str(caller.user.id))
    await database.execute(select(func.pg_advisory_xact_lock(ITEMS_LOCK_KEY, user_key)))


async def save_card(database: AsyncSession, caller: Caller, card: Card) -> ReviewItem:
    """Returns the new item, or the existing one with its schedule unchanged."""
    await lock_items(database, caller)
    result = await database.scalars(
        insert(ReviewItem)
        .values(
            **asdict(card),
            **asdict(INITIAL_SCHEDULE),
            user_id=caller.user.id,
            source_key=card.source_key,
            due_at=get_next_local_midnight(caller.now, caller.user.time_zone),
            created_at=caller.now,
        )
        # An update that changes nothing, because DO NOTHING would return no row.
        .on_conflict_do_update(
            index_elements=[ReviewItem.user_id, ReviewItem.source_key],
            set_={"source_key": card.source_key},
        )
        .returning(ReviewItem)
    )
    return result.one()


async def unsave_card(database: AsyncSession, caller: Caller, card: Card) -> None:
    await replace_with_tombstone(database, caller, ReviewItem.source_key == card.source_key)


async def replace_with_tombstone(
    database: AsyncSession, caller: Caller, condition: ColumnElement[bool]
) -> None:
    """Deletes the caller's item that matches `condition`, if there is one."""
    await lock_items(database, caller)
    deleted_id = await database.scalar(
        delete(ReviewItem)
        .where(ReviewItem.user_id == caller.user.id, condition)
        .returning(ReviewItem.id)
    )
    if deleted_id:
        await database.execute(insert(ReviewDeletion).values(id=deleted_id, user_id=caller.user.id))


async def find_saved_keys(
    database: AsyncSession, caller: Caller, cards: Iterable[Card]
) -> set[str]:
    """The `source_key` of each of `cards` that the caller has saved."""
    parameters = {"user_id": caller.user.id, "keys": [card.source_key for card in cards]}
    return set(await database.scalars(SAVED_KEYS_QUERY, parameters))


async def save_word(
    database: AsyncSession, caller: Caller, request: SaveWordRequest
) -> ReviewItemResponse:
    card = Card(request.lang or caller.get_target_language(), "word", request.front, request.back)
    return build_item_response(await save_card(database, caller, card), caller.user.ui_lang)


async def delete_item(database: AsyncSession, caller: Caller, item_id: UUID) -> None:
    await replace_with_tombstone(database, caller, ReviewItem.id == item_id)
    is_deleted = exists().where(
        ReviewDeletion.id == item_id, ReviewDeletion.user_id == caller.user.id
    )
    if not await database.scalar(select(is_deleted)):
        raise NotFoundError(f"review item {item_id} does not exist")


async def list_items(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> Page[ReviewItemResponse]:
    query = LIST_QUERY.params(caller.get_query_parameters())
    rows, next_cursor = await fetch_row_page(database, query, NEWEST_FIRST, page)
    items = convert_to_dicts(rows)
    for item in items:
        item["next_interval_days"] = get_next_interval_days(item["interval_days"], item["ease"])
    return Page[ReviewItemResponse](items=items, next_cursor=next_cursor)


async def count_due_items(database: AsyncSession, caller: Caller) -> int:
    parameters = {**caller.get_query_parameters(), "now": caller.now}
    ((due_count,),) = await fetch_rows(database, DUE_COUNT_QUERY, parameters)
    return int(due_count)


def build_item_response(item: ReviewItem, ui_lang: Language) -> ReviewItemResponse:
    return ReviewItemResponse(
        id=item.id,
        lang=item.lang,
        kind=item.kind,
        feedback_item_id=item.feedback_item_id,
        front=item.front,
        back=item.back,
        category=item.category,
        reason=item.reason.get_text(ui_lang) if item.reason else None,
        interval_days=item.interval_days,
        ease=item.ease,
        due_at=item.due_at,
        created_at=item.created_at,
        next_interval_days=get_next_interval_days(item.interval_days, item.ease),
        change_number=item.change_number,
    )


@lru_cache(maxsize=1024)
def get_next_interval_days(interval_days: int, ease: float) -> NextIntervalDays:
    """Cached, because decimal arithmetic is slow and most items share a few schedules."""
    schedule = Schedule(interval_days, ease)
    return NextIntervalDays(
        got_it=apply_grade(schedule, "gotIt").interval_days,
        again=apply_grade(schedule, "again").interval_days,
    )
