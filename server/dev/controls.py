"""Routes through which end-to-end tests control the server. They affect every account."""

from dataclasses import replace
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Request
from pydantic import AwareDatetime, Field
from sqlalchemy import delete

from dev.clock import AdjustableClock
from dev.fake_ai_provider import FakeAiProvider
from dev.fake_store import FakeStore
from dev.logging_mailer import LoggingMailer
from dev.logins import PASSWORD, Login, add_history_login
from dev.memory_file_store import MemoryFileStore
from dev.store_router import StoreScript, apply_store_script
from malmun.ai.errors import FeedbackUnavailableError, NoSpeechError
from malmun.core.dependencies import Database
from malmun.core.rate_limits import RateLimitCounter
from malmun.core.runtime import get_runtime
from malmun.core.schemas import Schema
from malmun.core.services import Services
from malmun.core.vocabulary import Language
from malmun.integrations.mailer import Mail
from malmun.jobs import JOBS, run_job
from malmun.missions.models import QueueEntry

ERRORS = {"feedback_unavailable": FeedbackUnavailableError, "no_speech": NoSpeechError}


class ClockChange(Schema):
    time: AwareDatetime | None = None
    advance_seconds: float = 0


class ClockState(Schema):
    time: datetime


class HistoryRequest(Schema):
    ui_lang: Language
    target_lang: Language
    time_zone: str


class Credentials(Schema):
    email: str
    password: str


class AiScript(Schema):
    """The fields after `provider` apply to the fake. An omitted field takes its default."""

    provider: Literal["real", "fake"] = "fake"
    score: int = Field(default=FakeAiProvider.score, ge=0, le=100)
    transcript_text: str | None = None
    is_possibly_misheard: bool = False
    delay_seconds: float = 0
    error: Literal["feedback_unavailable", "no_speech"] | None = None


def create_fake_provider(script: AiScript) -> FakeAiProvider:
    return FakeAiProvider(
        **script.model_dump(exclude={"provider", "error"}),
        error=ERRORS[script.error]("scripted failure") if script.error else None,
    )


def create_control_router(
    initial_services: Services,
    clock: AdjustableClock,
    file_store: MemoryFileStore,
    mailer: LoggingMailer,
    fake_store: FakeStore,
) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/clock")
    async def change_clock(body: ClockChange, request: Request) -> ClockState:
        """Returns when the timers and jobs that became due have run."""
        if body.time:
            clock.set_time(body.time)
        clock.advance_time(timedelta(seconds=body.advance_seconds))
        for job in JOBS:
            await run_job(job, get_runtime(request.app))
        return ClockState(time=clock.get_time())

    @router.post("/ai", status_code=HTTPStatus.NO_CONTENT)
    async def select_ai_provider(body: AiScript, request: Request) -> None:
        request.app.state.services = (
            replace(initial_services, ai_provider=create_fake_provider(body))
            if body.provider == "fake"
            else initial_services
        )

    @router.post("/history")
    async def get_history_login(body: HistoryRequest, request: Request) -> Credentials:
        """An account with 30 days of history. Requests with the same languages share it."""
        email = f"history-{body.ui_lang}-{body.target_lang}@example.com"
        await add_history_login(get_runtime(request.app), Login(email, "", **dict(body)))
        return Credentials(email=email, password=PASSWORD)

    @router.get("/files")
    async def list_files() -> list[UUID]:
        return list(file_store.files)

    @router.get("/mails")
    async def list_mails(recipient: str) -> list[Mail]:
        return [mail for mail in mailer.sent_mails if mail.recipient == recipient]

    @router.post("/rate-limits/reset", status_code=HTTPStatus.NO_CONTENT)
    async def reset_rate_limits(database: Database) -> None:
        await database.execute(delete(RateLimitCounter))

    @router.post("/reset", status_code=HTTPStatus.NO_CONTENT)
    async def reset_controls(request: Request, database: Database) -> None:
        """Restores the clock, provider, store script, rate limits and queue. Accounts stay."""
        clock.offset = timedelta()
        apply_store_script(fake_store, StoreScript())
        request.app.state.services = initial_services
        await reset_rate_limits(database)
        await database.execute(delete(QueueEntry))

    return router
