from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index, Text, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from malmun.ai.solution import Verdict
from malmun.core.models import NOT_EXPORTED, Base, OwnerId, PrimaryId, TypedJson
from malmun.core.vocabulary import Level, LocalizedText
from malmun.curriculum.models import Skill
from malmun.missions.content import MissionContent
from malmun.missions.vocabulary import EndReason, EvidenceStatus, SessionState
from malmun.progress.schemas import DayProgress

# Literals and not bound parameters, so that prepared statements can use the partial indexes.
IS_IN_CALL = text("end_reason IS NULL")
IS_PENDING = text("status = 'pending'")


class Mission(Base):
    __tablename__ = "missions"

    id: Mapped[str] = mapped_column(primary_key=True)
    skill_tag: Mapped[str] = mapped_column(ForeignKey("skills.tag"))
    position: Mapped[int]
    is_retired: Mapped[bool]
    content: Mapped[MissionContent] = mapped_column(TypedJson(MissionContent))

    # The skill gives the mission its level.
    skill: Mapped[Skill] = relationship(lazy="joined", innerjoin=True)


class QueueEntry(Base):
    """A learner who waits for a partner. It is matched only while its socket is open."""

    __tablename__ = "mission_queue_entries"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    # Null accepts any mission.
    mission_id: Mapped[str | None] = mapped_column(ForeignKey("missions.id"))
    attempt_id: Mapped[UUID | None] = mapped_column(ForeignKey("attempts.id", ondelete="SET NULL"))
    level: Mapped[Level]
    connection_id: Mapped[UUID | None] = mapped_column(info=NOT_EXPORTED)
    # The sign-in session, which tells a reconnect from another device.
    device_id: Mapped[UUID] = mapped_column(info=NOT_EXPORTED)
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class Correction:
    original: str
    corrected: str
    reason: LocalizedText


@dataclass(frozen=True)
class EvidenceOutcome:
    score: int
    verdict: Verdict
    corrections: tuple[Correction, ...]
    is_loop_completed: bool
    # The day whose target the completed loop reached.
    target_day: DayProgress | None = None


class Evidence(Base):
    __tablename__ = "mission_evidence"
    __table_args__ = (
        ForeignKeyConstraint(
            ["session_id", "user_id"],
            ["mission_participants.session_id", "mission_participants.user_id"],
            ondelete="CASCADE",
        ),
        UniqueConstraint("session_id", "user_id"),
        Index(None, "user_id", "submitted_at", "id"),
        Index(None, "next_attempt_at", postgresql_where=IS_PENDING),
    )

    id: Mapped[PrimaryId]
    session_id: Mapped[UUID]
    user_id: Mapped[OwnerId]
    client_id: Mapped[UUID]
    status: Mapped[EvidenceStatus] = mapped_column(Text)
    text: Mapped[str | None]
    # The recording's key in the FileStore, while the file is stored.
    audio_path: Mapped[UUID | None] = mapped_column(info=NOT_EXPORTED)
    keep_audio: Mapped[bool]
    solved_claim: Mapped[bool]
    outcome: Mapped[EvidenceOutcome | None] = mapped_column(TypedJson(EvidenceOutcome))
    # Earlier than `submitted_at` after a late upload.
    answered_at: Mapped[datetime]
    submitted_at: Mapped[datetime]
    # Until then, the request or worker that is evaluating it has it to itself.
    next_attempt_at: Mapped[datetime]

    participant: Mapped["Participant"] = relationship(viewonly=True, lazy="raise")


class Participant(Base):
    __tablename__ = "mission_participants"
    __table_args__ = (
        # A learner is in at most one call.
        Index(None, "user_id", unique=True, postgresql_where=IS_IN_CALL),
        Index(None, "user_id", "created_at", "session_id"),
        Index(None, "user_id", "quota_resets_at"),
    )

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("mission_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    role_key: Mapped[str]
    alias: Mapped[str]
    level: Mapped[Level]
    attempt_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("attempts.id", ondelete="SET NULL"), index=True
    )
    # Null while the learner has no socket.
    connection_id: Mapped[UUID | None] = mapped_column(info=NOT_EXPORTED)
    device_id: Mapped[UUID] = mapped_column(info=NOT_EXPORTED)
    is_media_connected: Mapped[bool] = mapped_column(default=False)
    is_ready_to_finish: Mapped[bool] = mapped_column(default=False)
    # Set while the socket or the audio is down.
    reconnect_deadline: Mapped[datetime | None]
    # The end of the quota day that this call counts in. Null if it does not count.
    quota_resets_at: Mapped[datetime | None]
    end_reason: Mapped[EndReason | None] = mapped_column(Text)
    created_at: Mapped[datetime]

    session: Mapped["MissionSession"] = relationship(viewonly=True, lazy="raise")
    evidence: Mapped[Evidence | None] = relationship(viewonly=True, lazy="raise")


class MissionSession(Base):
    __tablename__ = "mission_sessions"
    __table_args__ = (Index(None, "ends_at", postgresql_where=text("ended_at IS NULL")),)

    id: Mapped[PrimaryId]
    mission_id: Mapped[str] = mapped_column(ForeignKey("missions.id"))
    # A copy, so that a content sync changes no call and no pending evaluation.
    content: Mapped[MissionContent] = mapped_column(TypedJson(MissionContent), info=NOT_EXPORTED)
    state: Mapped[SessionState] = mapped_column(Text)
    started_at: Mapped[datetime | None]
    ends_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]

    mission: Mapped[Mission] = relationship(lazy="raise")
    # One is missing after an account was deleted.
    participants: Mapped[list[Participant]] = relationship(lazy="raise")

    def get_participant(self, user_id: UUID) -> Participant:
        return next(each for each in self.participants if each.user_id == user_id)

    def get_partner(self, user_id: UUID) -> Participant | None:
        return next((each for each in self.participants if each.user_id != user_id), None)
