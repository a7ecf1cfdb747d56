import datetime
from typing import Literal

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from malmun.core.models import Base, OwnerId, PrimaryId
from malmun.curriculum.models import Situation, Skill

EvidenceSource = Literal["transfer", "mission"]


class CanDo(Base):
    """The language and the statement are the skill's."""

    __tablename__ = "can_dos"
    __table_args__ = (UniqueConstraint("user_id", "skill_tag"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    skill_tag: Mapped[str] = mapped_column(ForeignKey("skills.tag"))
    evidence_count: Mapped[int]
    transfer_successes: Mapped[int]
    transfer_tries: Mapped[int]
    achieved_at: Mapped[datetime.datetime | None]
    last_tried_at: Mapped[datetime.datetime]
    # The transfer to offer as a retry. Set while the latest try of the skill is a failure.
    retry_situation_id: Mapped[str | None] = mapped_column(ForeignKey("situations.id"))

    skill: Mapped[Skill] = relationship(lazy="raise")
    retry_situation: Mapped[Situation | None] = relationship(lazy="raise")


class CanDoEvidence(Base):
    """A transfer try, passed or failed, or a passed mission.

    It copies the text and the score, so that one index lists both sources for a skill.
    """

    __tablename__ = "can_do_evidence"
    __table_args__ = (Index(None, "user_id", "skill_tag", "answered_at", "id"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    skill_tag: Mapped[str] = mapped_column(ForeignKey("skills.tag"))
    source: Mapped[EvidenceSource] = mapped_column(Text)
    # The title of the situation or the mission.
    title: Mapped[str]
    text: Mapped[str]
    score: Mapped[int]
    is_typed: Mapped[bool]
    answered_at: Mapped[datetime.datetime]


class DailyLog(Base):
    __tablename__ = "daily_logs"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    # In the learner's time zone.
    date: Mapped[datetime.date] = mapped_column(primary_key=True)
    loops_completed: Mapped[int]
    successful_reuses: Mapped[int]
    # The target on that day, so that a later change does not rewrite the week.
    daily_target: Mapped[int]
