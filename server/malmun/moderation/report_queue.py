"""The lists of reports that moderators read."""

from dataclasses import dataclass
from datetime import datetime
from typing import cast

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from malmun.moderation.models import IS_OPEN, AiReport, InheritedSuspension, Report

PAGE_SIZE = 50


@dataclass(frozen=True)
class OpenCounts:
    report_count: int
    ai_report_count: int


@dataclass(frozen=True)
class OpenReport:
    report: Report
    # About the same user, newest first.
    earlier_reports: list[Report]


@dataclass(frozen=True)
class HistoryEntry:
    time: datetime
    record: Report | AiReport | InheritedSuspension


@dataclass(frozen=True)
class History:
    entries: list[HistoryEntry]
    # The `before` of the next page.
    next_before: datetime | None


async def count_open_reports(database: AsyncSession) -> OpenCounts:
    counts = (
        select(func.count()).select_from(table).where(IS_OPEN).scalar_subquery()
        for table in (Report, AiReport)
    )
    return OpenCounts(*(await database.execute(select(*counts))).one())


async def list_open_reports(database: AsyncSession) -> list[OpenReport]:
    """The first page of the queue: reports of a minor, then the longest waiting."""
    reports = (
        await database.scalars(
            select(Report)
            .where(IS_OPEN)
            .order_by(Report.reason != "minor", Report.created_at)
            .options(joinedload(Report.reporter), joinedload(Report.reported))
            .limit(PAGE_SIZE)
        )
    ).all()
    related_reports = (
        await database.scalars(
            select(Report)
            .where(Report.reported_id.in_({report.reported_id for report in reports} - {None}))
            .order_by(Report.created_at.desc())
        )
    ).all()
    return [
        OpenReport(report, [each for each in related_reports if is_earlier_report(each, report)])
        for report in reports
    ]


def is_earlier_report(other: Report, report: Report) -> bool:
    """A later report that is decided counts too, because it bears on the decision."""
    is_earlier = other.created_at < report.created_at or other.status != "open"
    return other.reported_id == report.reported_id and is_earlier


async def list_open_ai_reports(database: AsyncSession) -> list[AiReport]:
    """The first page of the queue: offensive output, then the longest waiting."""
    return list(
        await database.scalars(
            select(AiReport)
            .where(IS_OPEN)
            .order_by(AiReport.reason != "offensive", AiReport.created_at)
            .options(joinedload(AiReport.reporter))
            .limit(PAGE_SIZE)
        )
    )


async def list_history(database: AsyncSession, before: datetime | None) -> History:
    """Decided reports and inherited suspensions from before `before`, latest first."""
    entries: list[HistoryEntry] = []
    for time_column, relationships in (
        (Report.decided_at, (Report.moderator, Report.reported, Report.lifted_by)),
        (AiReport.decided_at, (AiReport.moderator,)),
        (InheritedSuspension.created_at, (InheritedSuspension.user, InheritedSuspension.lifted_by)),
    ):
        rows = await database.execute(
            select(time_column, time_column.class_)
            .where(time_column < before if before else time_column.is_not(None))
            .order_by(time_column.desc())
            .options(*map(joinedload, relationships))
            .limit(PAGE_SIZE + 1)
        )
        entries += [HistoryEntry(cast(datetime, time), record) for time, record in rows]
    entries.sort(key=lambda entry: entry.time, reverse=True)
    page = entries[:PAGE_SIZE]
    return History(page, page[-1].time if len(entries) > PAGE_SIZE else None)
