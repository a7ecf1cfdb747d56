"""Tells each moderator, at most once a UTC day, that reports are open."""

from datetime import UTC, datetime

import structlog
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.integrations.mailer import Mail, Mailer, MailError
from malmun.moderation.models import Moderator
from malmun.moderation.report_queue import count_open_reports

logger = structlog.get_logger()


async def send_daily_mails(database: AsyncSession, mailer: Mailer, now: datetime) -> None:
    """The mail has counts only, so that no learner's data leaves the server."""
    counts = await count_open_reports(database)
    total_count = counts.report_count + counts.ai_report_count
    if total_count == 0:
        return
    subject = f"Open Malmun reports: {total_count}"
    body = (
        f"Partner reports: {counts.report_count}\n"
        f"Reports on AI output: {counts.ai_report_count}\n\n"
        "Sign in to the moderator console to review them.\n"
    )
    today = now.astimezone(UTC).date()
    is_due = Moderator.last_mailed_on.is_distinct_from(today)
    for moderator_id in (await database.scalars(select(Moderator.id).where(is_due))).all():
        moderator = await database.scalar(
            select(Moderator)
            .where(Moderator.id == moderator_id, is_due)
            .with_for_update(key_share=True, skip_locked=True)
        )
        if moderator is None:
            continue
        try:
            await mailer.send_mail(Mail(moderator.email, subject, body))
        except MailError:
            logger.exception("daily_mail_failed")
        else:
            moderator.last_mailed_on = today
        await database.commit()
