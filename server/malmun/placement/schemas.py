from datetime import datetime
from uuid import UUID

from malmun.core.schemas import Schema
from malmun.core.vocabulary import Language, Level


class SkillLevels(Schema):
    listening: Level
    reading: Level
    writing: Level
    speaking: Level


class PlacementResultResponse(Schema):
    id: UUID
    lang: Language
    skill_levels: SkillLevels
    overall_level: Level
    taken_at: datetime
