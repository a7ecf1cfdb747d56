from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from malmun.ai.feedback import Category
from malmun.core.models import Base, OwnerId, PrimaryId
from malmun.core.vocabulary import Language, LocalizedText
from malmun.review.schemas import ReviewKind


class ReviewItem(Base):
    __tablename__ = "review_items"
    __table_args__ = (
        UniqueConstraint("user_id", "source_key"),
        Index(None, "user_id", "lang", "due_at"),
        Index(None, "user_id", "lang", "created_at", "id"),
    )

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    lang: Mapped[Language]
    kind: Mapped[ReviewKind] = mapped_column(Text)
    # Identifies the text as it was saved, so that it is not saved twice. See `Card.source_key`.
    source_key: Mapped[str]
    feedback_item_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("feedback_items.id", ondelete="SET NULL"), index=True
    )
    front: Mapped[str]
    back: Mapped[str]
    category: Mapped[Category | None] = mapped_column(Text)
    reason: Mapped[LocalizedText | None]
    interval_days: Mapped[int]
    ease: Mapped[float]
    due_at: Mapped[datetime]
    created_at: Mapped[datetime]
