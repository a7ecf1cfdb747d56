"""A suspension outlives its account, so that registering again does not end it."""

from datetime import datetime

from sqlalchemy import ScalarSelect, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import RetainedSuspension, User
from malmun.core.digests import compute_digest
from malmun.core.settings import Settings

DIGEST_PURPOSE = "suspension"


async def retain_suspension(
    database: AsyncSession, settings: Settings, user: User, now: datetime
) -> None:
    if user.is_suspended(now):
        email_digest = compute_digest(settings, DIGEST_PURPOSE, user.auth_subject)
        await database.merge(
            RetainedSuspension(email_digest=email_digest, expires_at=user.suspended_until)
        )


def select_suspension_end(settings: Settings, email: str, now: datetime) -> ScalarSelect[datetime]:
    """Null unless a deleted account with `email` is still suspended."""
    return (
        select(RetainedSuspension.expires_at)
        .where(
            RetainedSuspension.email_digest == compute_digest(settings, DIGEST_PURPOSE, email),
            RetainedSuspension.expires_at > now,
        )
        .scalar_subquery()
    )
