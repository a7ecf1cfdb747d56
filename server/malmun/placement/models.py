from datetime import datetime

from sqlalchemy import Index
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base, OwnerId, PrimaryId, TypedJson
from malmun.core.vocabulary import Language, Level
from malmun.placement.schemas import SkillLevels


class PlacementResult(Base):
    """The latest result in a language gives the learner's level in it."""

    __tablename__ = "placement_results"
    __table_args__ = (Index(None, "user_id", "lang", "taken_at"),)

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId]
    lang: Mapped[Language]
    skill_levels: Mapped[SkillLevels] = mapped_column(TypedJson(SkillLevels))
    overall_level: Mapped[Level]
    taken_at: Mapped[datetime]
