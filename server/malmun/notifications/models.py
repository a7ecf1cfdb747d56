from datetime import datetime
from typing import Literal

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base, OwnerId, PrimaryId

PushKind = Literal["evidenceEvaluated", "reportHandled"]


class PendingPush(Base):
    """Written in the transaction of its event, and deleted when the worker has sent it."""

    __tablename__ = "pending_pushes"

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    kind: Mapped[PushKind] = mapped_column(Text)
    path: Mapped[str]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
