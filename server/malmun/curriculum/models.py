"""Synced content. `content` holds the whole file entry; the other columns serve lists."""

from datetime import datetime

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from malmun.core.models import Base, OwnerId, TypedJson
from malmun.core.vocabulary import Goal, Language, Level, LocalizedText
from malmun.curriculum.content_schema import SituationContent, SkillContent


class Skill(Base):
    __tablename__ = "skills"

    tag: Mapped[str] = mapped_column(primary_key=True)
    lang: Mapped[Language]
    level: Mapped[Level]
    name: Mapped[LocalizedText]
    statement: Mapped[LocalizedText]
    content: Mapped[SkillContent] = mapped_column(TypedJson(SkillContent), deferred_raiseload=True)


class Situation(Base):
    __tablename__ = "situations"
    __table_args__ = (Index(None, "lang", "level", "goal"),)

    id: Mapped[str] = mapped_column(primary_key=True)
    lang: Mapped[Language]
    goal: Mapped[Goal]
    level: Mapped[Level]
    skill_tag: Mapped[str] = mapped_column(ForeignKey("skills.tag"), index=True)
    title: Mapped[str]
    icon: Mapped[str]
    prompt_text: Mapped[str]
    transfer_of_id: Mapped[str | None]
    mission_capable: Mapped[bool] = mapped_column(default=False)
    # The teaching order.
    position: Mapped[int]
    # A situation that left the content is no longer offered, and stays for learners' history.
    is_retired: Mapped[bool]
    content: Mapped[SituationContent] = mapped_column(
        TypedJson(SituationContent), deferred_raiseload=True
    )

    skill: Mapped[Skill] = relationship(lazy="joined")


class SituationHistory(Base):
    """One row per learner and situation, so that choosing a situation never scans attempts."""

    __tablename__ = "situation_histories"

    user_id: Mapped[OwnerId] = mapped_column(primary_key=True)
    situation_id: Mapped[str] = mapped_column(ForeignKey("situations.id"), primary_key=True)
    last_practised_at: Mapped[datetime]
