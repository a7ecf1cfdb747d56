from typing import Literal

from malmun.core.schemas import Note, Schema

AiReportReason = Literal["wrong", "offensive"]


class AiReportRequest(Schema):
    reason: AiReportReason
    note: Note = ""
