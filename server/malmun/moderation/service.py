from dataclasses import asdict, dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.ai import feedback
from malmun.core.rate_limits import RateLimit
from malmun.core.vocabulary import Language
from malmun.missions.sessions import get_session, lock_queue
from malmun.moderation.models import IS_OPEN, AiOutputKind, AiReport, Report
from malmun.moderation.schemas import AiReportRequest, ReportRequest
from malmun.practice.models import FeedbackItem
from malmun.practice.saving import lock_feedback_item

REPORT_LIMIT = RateLimit("report", timedelta(hours=1), max_per_account=30, max_per_address=300)


@dataclass(frozen=True)
class AiOutput:
    output_kind: AiOutputKind
    output_id: UUID
    lang: Language
    learner_text: str
    output_text: str


async def enforce_report_limit(database: AsyncSession, caller: Caller) -> None:
    await enforce_caller_limit(database, REPORT_LIMIT, caller)


def describe_feedback_item(item: FeedbackItem | feedback.FeedbackItem, ui_lang: Language) -> str:
    reason = item.reason.get_text(ui_lang)
    return f"{item.original} → {item.corrected}\n{reason}\n{item.alternative}"


async def report_feedback_item(
    database: AsyncSession, caller: Caller, item_id: UUID, request: AiReportRequest
) -> None:
    await enforce_report_limit(database, caller)
    located = await lock_feedback_item(database, caller, item_id)
    item = located.item
    item.is_reported = True
    item.is_save_decided = True
    output = AiOutput(
        output_kind="feedbackItem",
        output_id=item.id,
        lang=located.attempt.lang,
        learner_text=located.answer.transcript,
        output_text=describe_feedback_item(item, caller.user.ui_lang),
    )
    await store_ai_report(database, caller, output, request)


async def store_ai_report(
    database: AsyncSession, caller: Caller, output: AiOutput, request: AiReportRequest
) -> None:
    await database.execute(
        insert(AiReport)
        .values(
            **asdict(output),
            **request.model_dump(),
            reporter_id=caller.user.id,
            status="open",
            created_at=caller.now,
        )
        .on_conflict_do_update(
            index_elements=[AiReport.reporter_id, AiReport.output_kind, AiReport.output_id],
            set_=request.model_dump(),
            # The history shows what the moderator read.
            where=AiReport.status == "open",
        )
    )


async def report_partner(database: AsyncSession, caller: Caller, request: ReportRequest) -> None:
    await enforce_report_limit(database, caller)
    # Account deletion takes this lock too, so neither learner is deleted before the insert.
    await lock_queue(database)
    session = await get_session(database, caller.user.id, request.session_id)
    partner = session.get_partner(caller.user.id)
    # Deletion erases the notes about an account, because a note may name its owner.
    note = request.note if partner else ""
    await database.execute(
        insert(Report)
        .values(
            session_id=session.id,
            reason=request.reason,
            note=note,
            reporter_id=caller.user.id,
            reported_id=partner.user_id if partner else None,
            mission_title=session.content.title,
            status="open",
            created_at=caller.now,
        )
        .on_conflict_do_update(
            index_elements=[Report.reporter_id, Report.session_id, Report.reason],
            index_where=IS_OPEN,
            set_={"note": note or Report.note},
        )
    )
