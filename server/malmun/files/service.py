"""Deletion of stored files that survives a crash or a failing disk."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.files.models import FileDeletion
from malmun.integrations.file_store import FileStore

logger = structlog.get_logger()


async def schedule_deletion(database: AsyncSession, key: UUID, due_at: datetime) -> None:
    await database.execute(
        insert(FileDeletion)
        .values(key=key, due_at=due_at)
        .on_conflict_do_update(index_elements=[FileDeletion.key], set_={"due_at": due_at})
    )


async def cancel_deletion(database: AsyncSession, key: UUID) -> None:
    await database.execute(delete(FileDeletion).where(FileDeletion.key == key))


async def delete_file(database: AsyncSession, store: FileStore, key: UUID, now: datetime) -> None:
    """Commits the caller's changes, then deletes the file. The worker retries a failure."""
    await schedule_deletion(database, key, now)
    await database.commit()
    await try_deletion(database, store, key)
    await database.commit()


async def delete_due_files(database: AsyncSession, store: FileStore, now: datetime) -> None:
    keys = await database.scalars(
        select(FileDeletion.key).where(FileDeletion.due_at <= now).with_for_update(skip_locked=True)
    )
    for key in keys.all():
        await try_deletion(database, store, key)


async def try_deletion(database: AsyncSession, store: FileStore, key: UUID) -> None:
    try:
        await store.delete_file(key)
    except OSError:
        logger.exception("file_deletion_failed", key=str(key))
    else:
        await cancel_deletion(database, key)
