from datetime import datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base, OwnerId, PrimaryId
from malmun.core.vocabulary import Language
from malmun.moderation.schemas import AiReportReason

AiOutputKind = Literal["feedbackItem"]
ReportStatus = Literal["open", "dismissed", "actioned"]


class AiReport(Base):
    """A learner's report on AI output. It copies the text, because the source may be deleted."""

    __tablename__ = "ai_reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "output_kind", "output_id"),
        Index(None, "status", "created_at"),
    )

    id: Mapped[PrimaryId]
    reporter_id: Mapped[OwnerId]
    output_kind: Mapped[AiOutputKind] = mapped_column(Text)
    output_id: Mapped[UUID]
    lang: Mapped[Language]
    # What the AI responded to, and what the learner was shown.
    learner_text: Mapped[str]
    output_text: Mapped[str]
    reason: Mapped[AiReportReason] = mapped_column(Text)
    note: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(Text)
    created_at: Mapped[datetime]
