"""Lists of attempts."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.core.database import convert_to_dicts, fetch_rows
from malmun.core.pagination import Page, PageRequest, fetch_row_page, order_newest_first
from malmun.curriculum.models import Situation
from malmun.curriculum.service import SUMMARY_COLUMNS, get_summary_fields
from malmun.practice.models import IS_UNFINISHED, Attempt
from malmun.practice.schemas import AttemptSummary

MAX_LISTED_UNFINISHED_ATTEMPTS = 50

NEWEST_FIRST = order_newest_first(Attempt.created_at, Attempt.id)
SUMMARIES_QUERY = (
    select(
        *SUMMARY_COLUMNS,
        Attempt.id,
        Attempt.kind,
        Attempt.step,
        Attempt.live_success,
        Attempt.created_at,
    )
    .join_from(
        Attempt,
        Situation,
        Situation.id == func.coalesce(Attempt.live_situation_id, Attempt.situation_id),
    )
    .join(Situation.skill)
    .where(Attempt.user_id == bindparam("user_id"), Attempt.lang == bindparam("lang"))
)
UNFINISHED_QUERY = (
    SUMMARIES_QUERY.where(IS_UNFINISHED)
    .order_by(Attempt.updated_at.desc())
    .limit(MAX_LISTED_UNFINISHED_ATTEMPTS)
)


async def list_attempts(
    database: AsyncSession, caller: Caller, page: PageRequest
) -> Page[AttemptSummary]:
    query = SUMMARIES_QUERY.params(caller.get_query_parameters())
    rows, next_cursor = await fetch_row_page(database, query, NEWEST_FIRST, page)
    items = list(map(build_attempt_summary, convert_to_dicts(rows)))
    return Page(items=items, next_cursor=next_cursor)


async def list_unfinished_attempts(database: AsyncSession, caller: Caller) -> list[AttemptSummary]:
    """The drafts and queued Live steps of the target language, last used first."""
    rows = await fetch_rows(database, UNFINISHED_QUERY, caller.get_query_parameters())
    return list(map(build_attempt_summary, convert_to_dicts(rows)))


def build_attempt_summary(row: Mapping[str, Any]) -> AttemptSummary:
    return AttemptSummary(
        id=row["id"],
        kind=row["kind"],
        step=row["step"],
        situation=get_summary_fields(row),
        live_success=row["live_success"],
        created_at=row["created_at"],
    )
