from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from malmun.core.schemas import Note, Schema

AiReportReason = Literal["wrong", "offensive"]
ReportReason = Literal["harassment", "minor", "offTopic", "other"]


class AiReportRequest(Schema):
    reason: AiReportReason
    note: Note = ""


class PartnerRequest(Schema):
    """A learner knows no partner's id, so the partner is named by a call."""

    session_id: UUID


class ReportRequest(PartnerRequest):
    reason: ReportReason
    note: Note = ""


class BlockResponse(Schema):
    id: UUID
    alias: str = Field(description="The partner's alias in the call that led to the block.")
    mission_title: str
    created_at: datetime
