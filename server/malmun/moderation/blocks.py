"""Blocks and "Don't match us again"."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.core.errors import NotFoundError
from malmun.core.pagination import Page, PageRequest, fetch_page, order_newest_first
from malmun.core.rate_limits import RateLimit
from malmun.missions.models import MissionSession
from malmun.missions.sessions import (
    abort_session,
    find_active_call,
    get_session,
    lock_queue,
    lock_session,
)
from malmun.moderation.models import Block, RematchExclusion
from malmun.moderation.schemas import BlockResponse

NO_REMATCH_DURATION = timedelta(days=30)
# Far above real use. It keeps one account from holding the queue's lock.
EXCLUSION_LIMIT = RateLimit(
    "exclusion", timedelta(minutes=1), max_per_account=30, max_per_address=1200
)
NEWEST_FIRST = order_newest_first(Block.created_at, Block.id)


async def lock_matching(database: AsyncSession, caller: Caller, session_id: UUID) -> MissionSession:
    """Returns the caller's session `session_id`, with the queue locked."""
    await enforce_caller_limit(database, EXCLUSION_LIMIT, caller)
    await lock_queue(database)
    return await get_session(database, caller.user.id, session_id)


async def block_partner(database: AsyncSession, caller: Caller, session_id: UUID) -> None:
    session = await lock_matching(database, caller, session_id)
    partner = session.get_partner(caller.user.id)
    if partner is None:
        return
    await exclude_pair(database, caller, partner.user_id)
    await database.execute(
        insert(Block)
        .values(
            blocker_id=caller.user.id,
            blocked_id=partner.user_id,
            alias=partner.alias,
            mission_title=session.content.title,
            created_at=caller.now,
        )
        .on_conflict_do_nothing(index_elements=[Block.blocker_id, Block.blocked_id])
    )
    # The two may be in a later call than `session_id`.
    if call := await find_active_call(database, caller.user.id):
        active_session = await lock_session(database, caller.user.id, call.session_id)
        if any(each.user_id == partner.user_id for each in active_session.participants):
            await abort_session(database, active_session, caller.user.id, "left", caller.now)


async def decline_rematch(database: AsyncSession, caller: Caller, session_id: UUID) -> None:
    session = await lock_matching(database, caller, session_id)
    if partner := session.get_partner(caller.user.id):
        await exclude_pair(database, caller, partner.user_id)


async def exclude_pair(database: AsyncSession, caller: Caller, partner_id: UUID) -> None:
    expires_at = caller.now + NO_REMATCH_DURATION
    await database.execute(
        insert(RematchExclusion)
        .values(user_id=caller.user.id, partner_id=partner_id, expires_at=expires_at)
        .on_conflict_do_update(
            index_elements=[RematchExclusion.user_id, RematchExclusion.partner_id],
            set_={"expires_at": expires_at},
        )
    )


async def list_blocks(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> Page[BlockResponse]:
    query = select(Block).where(Block.blocker_id == caller.user.id)
    rows, next_cursor = await fetch_page(database, query, NEWEST_FIRST, page)
    return Page(items=[BlockResponse.model_validate(row) for row in rows], next_cursor=next_cursor)


async def unblock_partner(database: AsyncSession, caller: Caller, block_id: UUID) -> None:
    deleted_id = await database.scalar(
        delete(Block)
        .where(Block.id == block_id, Block.blocker_id == caller.user.id)
        .returning(Block.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"block {block_id} does not exist")
