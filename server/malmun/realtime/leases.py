"""Which sockets are open, across processes."""

from collections.abc import Collection
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Exists, Uuid, any_, delete, exists, func, literal, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from malmun.realtime.models import SocketLease

LEASE_DURATION = timedelta(seconds=15)
IS_CURRENT = SocketLease.renewed_at > func.now() - LEASE_DURATION


def is_connection_open(connection_id: QueryableAttribute[UUID | None]) -> Exists:
    return exists().where(SocketLease.id == connection_id, IS_CURRENT)


def acquire_lease(database: AsyncSession, connection_id: UUID) -> None:
    database.add(SocketLease(id=connection_id, renewed_at=func.now()))


async def renew_leases(database: AsyncSession, connection_ids: Collection[UUID]) -> set[UUID]:
    """Returns the ids that were renewed. An expired lease stays expired."""
    renewed_ids = await database.scalars(
        update(SocketLease)
        .where(SocketLease.id == any_(literal(list(connection_ids), ARRAY(Uuid))), IS_CURRENT)
        .values(renewed_at=func.now())
        .returning(SocketLease.id)
    )
    return set(renewed_ids)


async def release_lease(database: AsyncSession, connection_id: UUID) -> None:
    await database.execute(delete(SocketLease).where(SocketLease.id == connection_id))


async def delete_expired_leases(database: AsyncSession) -> None:
    await database.execute(delete(SocketLease).where(~IS_CURRENT))
