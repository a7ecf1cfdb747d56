"""A suspension outlives its account, so that registering again does not end it."""

from datetime import datetime

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import RetainedSuspension, User
from malmun.core.digests import compute_digest
from malmun.core.settings import Settings
from malmun.moderation.models import InheritedSuspension

DIGEST_PURPOSE = "suspension"


def compute_email_digest(settings: Settings, user: User) -> str:
    return compute_digest(settings, DIGEST_PURPOSE, user.auth_subject)


async def retain_suspension(
    database: AsyncSession, settings: Settings, user: User, now: datetime
) -> None:
    if user.is_suspended(now):
        email_digest = compute_email_digest(settings, user)
        await database.merge(
            RetainedSuspension(email_digest=email_digest, expires_at=user.suspended_until)
        )


async def inherit_suspension(
    database: AsyncSession, settings: Settings, user: User, now: datetime
) -> None:
    """Suspends the new `user` if a deleted account with the same email is still suspended."""
    retained = await database.get(RetainedSuspension, compute_email_digest(settings, user))
    if retained and retained.expires_at > now:
        user.suspended_until = retained.expires_at
        database.add(
            InheritedSuspension(user_id=user.id, created_at=now, expires_at=retained.expires_at)
        )


async def delete_retained_suspension(
    database: AsyncSession, settings: Settings, user: User
) -> None:
    email_digest = compute_email_digest(settings, user)
    await database.execute(
        delete(RetainedSuspension).where(RetainedSuspension.email_digest == email_digest)
    )
