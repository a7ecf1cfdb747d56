"""The background jobs. A job only calls a service. See docs/worker.md."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.reset_mail import send_reset_mails
from malmun.api import EVENT_ROUTER
from malmun.billing.rechecks import recheck_due_purchases
from malmun.core.runtime import Runtime
from malmun.files.service import delete_due_files
from malmun.missions.evaluation import retry_pending_evidence
from malmun.moderation.daily_mail import send_daily_mails
from malmun.notifications.service import send_due_pushes
from malmun.privacy.retention import delete_expired_rows
from malmun.realtime.leases import delete_expired_leases

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """Several workers may run a job at once, so its service locks or claims each row."""

    action: Callable[[AsyncSession, Runtime, datetime], Awaitable[None]]
    interval: timedelta


async def expire_timers(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await EVENT_ROUTER.run_timers(database, now)


async def retry_evaluations(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await retry_pending_evidence(database, runtime.services, runtime.settings)


async def recheck_purchases(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    if verifier := runtime.services.purchase_verifier:
        await recheck_due_purchases(database, verifier, runtime.services.clock)


async def delete_files(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await delete_due_files(database, runtime.services.file_store, now)


async def delete_leases(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await delete_expired_leases(database)


async def mail_reset_codes(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await send_reset_mails(database, runtime.services, runtime.settings)


async def mail_moderators(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await send_daily_mails(database, runtime.services.mailer, now)


async def send_pushes(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await send_due_pushes(database, runtime.services.push_sender, runtime.services.clock)


async def delete_expired(database: AsyncSession, runtime: Runtime, now: datetime) -> None:
    await delete_expired_rows(database, now)


JOBS = (
    Job(expire_timers, timedelta(seconds=1)),
    Job(retry_evaluations, timedelta(seconds=5)),
    Job(recheck_purchases, timedelta(seconds=30)),
    Job(delete_files, timedelta(seconds=30)),
    Job(delete_leases, timedelta(minutes=10)),
    Job(mail_reset_codes, timedelta(seconds=1)),
    Job(mail_moderators, timedelta(minutes=10)),
    Job(send_pushes, timedelta(seconds=5)),
    Job(delete_expired, timedelta(minutes=10)),
)


async def run_job(job: Job, runtime: Runtime) -> None:
    try:
        async with runtime.create_session() as database:
            await job.action(database, runtime, runtime.services.clock.get_time())
            await database.commit()
    except Exception:
        # APScheduler would log the exception's message, which may quote learner text.
        logger.exception("job_failed", job=job.action.__name__)


@asynccontextmanager
async def schedule_jobs(get_runtime: Callable[[], Runtime]) -> AsyncIterator[None]:
    """Runs each job at once and then at its interval, until the context ends."""
    tasks: dict[Job, asyncio.Task[None]] = {}

    async def start_job(job: Job) -> None:
        # A run that outlasts its interval is normal, and APScheduler would warn about each one.
        if job not in tasks or tasks[job].done():
            tasks[job] = asyncio.create_task(run_job(job, get_runtime()))

    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job in JOBS:
        seconds = job.interval.total_seconds()
        scheduler.add_job(
            start_job, "interval", [job], seconds=seconds, next_run_time=datetime.now(UTC)
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)
        for task in tasks.values():
            task.cancel()
        await asyncio.gather(*tasks.values(), return_exceptions=True)
