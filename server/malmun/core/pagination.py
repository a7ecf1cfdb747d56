"""Keyset pagination with an opaque cursor."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Select, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from malmun.core.database import fetch_rows
from malmun.core.errors import InvalidRequestError
from malmun.core.models import AnyRow, AnySelect
from malmun.core.schemas import Schema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

Item = TypeVar("Item")


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None = Field(description="Null on the last page.")


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


@dataclass(frozen=True)
class Ordering:
    """`columns` are unique together, and `key_adapter` validates a tuple of their values."""

    columns: tuple[InstrumentedAttribute[Any], ...]
    key_adapter: TypeAdapter[Any]
    is_descending: bool = False


def order_newest_first(
    created_at: InstrumentedAttribute[datetime], row_id: InstrumentedAttribute[UUID]
) -> Ordering:
    return Ordering((created_at, row_id), TypeAdapter(tuple[AwareDatetime, UUID]), True)


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=400)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


RequestedPage = Annotated[PageRequest, Depends(get_page_request)]


async def fetch_page(
    database: AsyncSession, query: Select[Item], ordering: Ordering, page: PageRequest
) -> tuple[list[Item], str | None]:
    """Returns the entities after `page.cursor`, and the cursor of the next page."""
    entities = await database.scalars(restrict_to_page(query, ordering, page))
    return split_page(entities.all(), ordering, page)


async def fetch_row_page(
    database: AsyncSession, query: AnySelect, ordering: Ordering, page: PageRequest
) -> tuple[list[AnyRow], str | None]:
    """`fetch_page` through `fetch_rows`. `query` must select the columns of `ordering`."""
    rows = await fetch_rows(database, restrict_to_page(query, ordering, page))
    return split_page(rows, ordering, page)


def restrict_to_page(query: AnySelect, ordering: Ordering, page: PageRequest) -> AnySelect:
    """Selects one row more than `page.limit`, which shows whether a next page exists."""
    if page.cursor:
        key = tuple_(*ordering.columns)
        last_key = tuple_(*map(literal, decode_cursor(page.cursor, ordering)))
        query = query.where(key < last_key if ordering.is_descending else key > last_key)
    order = [column.desc() if ordering.is_descending else column for column in ordering.columns]
    return query.order_by(*order).limit(page.limit + 1)


def split_page(
    rows: Sequence[Item], ordering: Ordering, page: PageRequest
) -> tuple[list[Item], str | None]:
    if len(rows) <= page.limit:
        return list(rows), None
    return list(rows[:-1]), encode_cursor(rows[-2], ordering)


def encode_cursor(row: object, ordering: Ordering) -> str:
    key = tuple(getattr(row, column.key) for column in ordering.columns)
    return urlsafe_b64encode(ordering.key_adapter.dump_json(key)).decode()


def decode_cursor(cursor: str, ordering: Ordering) -> tuple[object, ...]:
    try:
        return tuple(ordering.key_adapter.validate_json(urlsafe_b64decode(cursor)))
    except ValueError:
        raise InvalidRequestError("cursor: expected the nextCursor of a previous page") from None
