"""What a moderator does with a report."""

from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, update
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import PERMANENT_SUSPENSION_END, User
from malmun.core.errors import NotFoundError
from malmun.missions.sessions import lock_queue, remove_from_missions
from malmun.moderation.models import (
    AiDecision,
    AiReport,
    Decision,
    Moderator,
    PartnerDecision,
    Report,
)
from malmun.notifications.service import enqueue_push

SUSPENSION_DURATIONS = {"suspend1Day": timedelta(days=1), "suspend7Days": timedelta(days=7)}

ReportType = TypeVar("ReportType", Report, AiReport)


async def close_report(
    database: AsyncSession,
    report_class: type[ReportType],
    report_id: UUID,
    moderator: Moderator,
    decision: Decision,
    now: datetime,
) -> ReportType | None:
    """Returns None if the report was decided already."""
    report = await database.get(report_class, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError(f"report {report_id} does not exist")
    if report.status != "open":
        return None
    report.status = "dismissed" if decision == "dismiss" else "actioned"
    report.decision, report.decided_at, report.moderator_id = decision, now, moderator.id
    if report.reporter_id:
        enqueue_push(database, report.reporter_id, "reportHandled", "/", now)
    return report


async def decide_report(
    database: AsyncSession,
    moderator: Moderator,
    report_id: UUID,
    decision: PartnerDecision,
    now: datetime,
) -> bool:
    """Returns False if the report was decided already."""
    await lock_queue(database)
    report = await close_report(database, Report, report_id, moderator, decision, now)
    if report and report.reported_id and decision != "dismiss":
        duration = SUSPENSION_DURATIONS.get(decision)
        until = now + duration if duration else PERMANENT_SUSPENSION_END
        await suspend_user(database, report.reported_id, until, now)
    return report is not None


async def decide_ai_report(
    database: AsyncSession,
    moderator: Moderator,
    report_id: UUID,
    decision: AiDecision,
    now: datetime,
) -> bool:
    """Returns False if the report was decided already."""
    return await close_report(database, AiReport, report_id, moderator, decision, now) is not None


async def suspend_user(
    database: AsyncSession, user_id: UUID, until: datetime, now: datetime
) -> None:
    """Never shortens a suspension. The queue must be locked."""
    await database.execute(
        update(User)
        .where(User.id == user_id)
        .values(suspended_until=func.greatest(User.suspended_until, until))
    )
    await remove_from_missions(database, user_id, now, is_suspended=True)
