"""Removal of the rows that have no use after their expiry."""

from datetime import datetime

from sqlalchemy import delete, inspect, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import PasswordReset, RetainedSuspension, UserSession
from malmun.core.rate_limits import RateLimitCounter
from malmun.moderation.models import ModeratorSession, RematchExclusion
from malmun.notifications.models import PendingPush

EXPIRY_COLUMNS = (
    UserSession.expires_at,
    ModeratorSession.expires_at,
    PasswordReset.expires_at,
    RateLimitCounter.expires_at,
    RetainedSuspension.expires_at,
    RematchExclusion.expires_at,
    PendingPush.expires_at,
)


async def delete_expired_rows(database: AsyncSession, now: datetime) -> None:
    """Skips locked rows, so that it cannot deadlock with a request or another worker."""
    for column in EXPIRY_COLUMNS:
        key_columns = inspect(column.class_).primary_key
        expired_keys = select(*key_columns).where(column <= now).with_for_update(skip_locked=True)
        await database.execute(delete(column.class_).where(tuple_(*key_columns).in_(expired_keys)))
        await database.commit()
