from uuid import UUID

from pydantic import Field

from malmun.core.schemas import Schema
from malmun.core.vocabulary import Goal, Level
from malmun.curriculum.schemas import SituationListItem
from malmun.progress.schemas import CanDoProgress


class CatalogSituation(SituationListItem):
    attempt_id: UUID | None = Field(description="The draft or queued Live of this situation.")


class CatalogSkill(Schema):
    can_do: CanDoProgress
    situations: list[CatalogSituation]


class Catalog(Schema):
    goal: Goal
    level: Level
    skills: list[CatalogSkill]
