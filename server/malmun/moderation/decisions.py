"""What a moderator does with a report."""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.accounts.models import User
from malmun.accounts.suspensions import delete_retained_suspension
from malmun.core.errors import NotFoundError
from malmun.core.settings import Settings
from malmun.missions.sessions import lock_queue, remove_from_missions
from malmun.moderation.models import (
    AiDecision,
    AiReport,
    Decision,
    InheritedSuspension,
    Moderator,
    PartnerDecision,
    Report,
)
from malmun.notifications.service import enqueue_push

ReportType = TypeVar("ReportType", Report, AiReport)


async def lock_report(
    database: AsyncSession, report_class: type[ReportType], report_id: UUID
) -> ReportType:
    """Locks the queue first, as account deletion does, so that the two cannot deadlock."""
    await lock_queue(database)
    report = await database.get(report_class, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError(f"report {report_id} does not exist")
    return report


async def close_report(
    database: AsyncSession,
    report_class: type[ReportType],
    report_id: UUID,
    moderator: Moderator,
    decision: Decision,
    now: datetime,
) -> ReportType | None:
    """Returns None if the report was decided already."""
    report = await lock_report(database, report_class, report_id)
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
    report = await close_report(database, Report, report_id, moderator, decision, now)
    if report and report.reported_id and (until := report.get_suspension_end(now)):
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


async def lift_suspension(
    database: AsyncSession, moderator: Moderator, report_id: UUID, now: datetime
) -> bool:
    """Returns False if the report's suspension is over. Those of other reports remain."""
    report = await lock_report(database, Report, report_id)
    if report.get_suspension_end(now) is None:
        return False
    report.lifted_at, report.lifted_by_id = now, moderator.id
    reports = await database.scalars(select(Report).where(Report.reported_id == report.reported_id))
    remaining_ends = [end for each in reports if (end := each.get_suspension_end(now))]
    await database.execute(
        update(User)
        .where(User.id == report.reported_id)
        .values(suspended_until=max(remaining_ends, default=None))
    )
    return True


async def lift_inherited_suspension(
    database: AsyncSession, settings: Settings, moderator: Moderator, user_id: UUID, now: datetime
) -> bool:
    """Returns False if the suspension is over, or its account is deleted."""
    await lock_queue(database)
    suspension = await database.get(
        InheritedSuspension, user_id, options=[joinedload(InheritedSuspension.user)]
    )
    if suspension is None or not suspension.is_active(now):
        return False
    suspension.lifted_at, suspension.lifted_by_id = now, moderator.id
    # The account has been suspended since it registered, so it has had no call and no report.
    suspension.user.suspended_until = None
    await delete_retained_suspension(database, settings, suspension.user)
    return True
