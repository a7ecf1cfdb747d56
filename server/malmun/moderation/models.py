from datetime import date, datetime, timedelta
from typing import Annotated, Any, Literal
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    ForeignKey,
    Index,
    SQLColumnExpression,
    Text,
    UniqueConstraint,
    exists,
    or_,
    text,
)
from sqlalchemy.orm import Mapped, declared_attr, mapped_column, relationship

from malmun.accounts.models import PERMANENT_SUSPENSION_END, User
from malmun.core.models import NOT_EXPORTED, Base, OwnerId, PrimaryId
from malmun.core.vocabulary import Language
from malmun.moderation.schemas import AiReportReason, ReportReason

AiOutputKind = Literal["feedbackItem", "chatReply"]
ReportStatus = Literal["open", "dismissed", "actioned"]
PartnerDecision = Literal["dismiss", "suspend1Day", "suspend7Days", "suspendPermanently"]
AiDecision = Literal["dismiss", "confirm"]
Decision = Literal[PartnerDecision, AiDecision]

# Deleting the user keeps the row and anonymises it.
AnonymisedId = Annotated[UUID | None, mapped_column(ForeignKey("users.id", ondelete="SET NULL"))]

IS_OPEN = text("status = 'open'")
SUSPENSION_DURATIONS = {"suspend1Day": timedelta(days=1), "suspend7Days": timedelta(days=7)}


class Moderator(Base):
    """Separate from learners' accounts."""

    __tablename__ = "moderators"

    id: Mapped[PrimaryId]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    # The UTC day of the latest mail about open reports.
    last_mailed_on: Mapped[date | None]
    created_at: Mapped[datetime]


class ModeratorSession(Base):
    __tablename__ = "moderator_sessions"

    # The SHA-256 of the cookie's value.
    token_hash: Mapped[str] = mapped_column(primary_key=True)
    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("moderators.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]


class BaseReport(Base):
    __abstract__ = True

    id: Mapped[PrimaryId]
    note: Mapped[str]
    # Not exported, like `decision`, because it tells the reporter of a partner's suspension.
    status: Mapped[ReportStatus] = mapped_column(Text, info=NOT_EXPORTED)
    created_at: Mapped[datetime]
    # These three record who closed the report, and how.
    decision: Mapped[Decision | None] = mapped_column(Text, info=NOT_EXPORTED)
    decided_at: Mapped[datetime | None]
    moderator_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderators.id"))

    @declared_attr
    @classmethod
    def moderator(cls) -> Mapped[Moderator | None]:
        return relationship(foreign_keys=cls.moderator_id, lazy="raise")


class Report(BaseReport):
    """A learner's report on a mission partner."""

    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "reporter_id", "session_id", "reason", unique=True, postgresql_where=IS_OPEN),
        Index(None, "status", "created_at"),
    )

    reporter_id: Mapped[AnonymisedId] = mapped_column(index=True)
    reported_id: Mapped[AnonymisedId] = mapped_column(index=True)
    session_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("mission_sessions.id", ondelete="SET NULL")
    )
    mission_title: Mapped[str]
    reason: Mapped[ReportReason] = mapped_column(Text)
    # These two record who lifted the suspension that `decision` imposed.
    lifted_at: Mapped[datetime | None] = mapped_column(info=NOT_EXPORTED)
    lifted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderators.id"))

    reporter: Mapped[User | None] = relationship(foreign_keys=reporter_id, lazy="raise")
    reported: Mapped[User | None] = relationship(foreign_keys=reported_id, lazy="raise")
    lifted_by: Mapped[Moderator | None] = relationship(foreign_keys=lifted_by_id, lazy="raise")

    def get_suspension_end(self, now: datetime) -> datetime | None:
        """None unless this report's decision suspends an existing account at `now`."""
        if self.status != "actioned" or self.lifted_at or self.reported_id is None:
            return None
        if self.decided_at and self.decision in SUSPENSION_DURATIONS:
            end = self.decided_at + SUSPENSION_DURATIONS[self.decision]
            return end if end > now else None
        return PERMANENT_SUSPENSION_END


class InheritedSuspension(Base):
    """What an account took over from a deleted one with its email. It names none of the reports."""

    __tablename__ = "inherited_suspensions"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    lifted_at: Mapped[datetime | None]
    lifted_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("moderators.id"))

    user: Mapped[User] = relationship(lazy="raise")
    lifted_by: Mapped[Moderator | None] = relationship(lazy="raise")

    def is_active(self, now: datetime) -> bool:
        return self.lifted_at is None and self.expires_at > now


class AiReport(BaseReport):
    """A learner's report on AI output. It copies the text, because the source may be deleted."""

    __tablename__ = "ai_reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "output_kind", "output_id"),
        Index(None, "status", "created_at"),
    )

    # It is deleted with the learner, whose words it quotes.
    reporter_id: Mapped[OwnerId]
    output_kind: Mapped[AiOutputKind] = mapped_column(Text)
    output_id: Mapped[UUID]
    lang: Mapped[Language]
    # What the AI responded to, and what the learner was shown.
    learner_text: Mapped[str]
    output_text: Mapped[str]
    reason: Mapped[AiReportReason] = mapped_column(Text)

    reporter: Mapped[User] = relationship(lazy="raise")


class Block(Base):
    __tablename__ = "blocks"
    __table_args__ = (UniqueConstraint("blocker_id", "blocked_id"),)

    id: Mapped[PrimaryId]
    blocker_id: Mapped[OwnerId]
    blocked_id: Mapped[OwnerId] = mapped_column(index=True)
    # How the blocker recognises the entry.
    alias: Mapped[str]
    mission_title: Mapped[str]
    created_at: Mapped[datetime]


class RematchExclusion(Base):
    """`user_id` blocked `partner_id` or declined a rematch. Unblocking leaves the row."""

    __tablename__ = "rematch_exclusions"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    partner_id: Mapped[OwnerId] = mapped_column(primary_key=True, index=True)
    expires_at: Mapped[datetime]


def is_pair_excluded(
    user_id: SQLColumnExpression[Any],
    other_id: SQLColumnExpression[Any],
    now: SQLColumnExpression[Any],
) -> ColumnElement[bool]:
    """Whether a block or an exclusion stands between the two users, in either direction."""
    return or_(
        *(
            exists().where(Block.blocker_id == first, Block.blocked_id == second)
            | exists().where(
                RematchExclusion.user_id == first,
                RematchExclusion.partner_id == second,
                RematchExclusion.expires_at > now,
            )
            for first, second in ((user_id, other_id), (other_id, user_id))
        )
    )
