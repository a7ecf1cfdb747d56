from pydantic import Field

from malmun.core.schemas import Schema
from malmun.core.vocabulary import Goal, Language, Level, Register


class SituationSummary(Schema):
    id: str
    lang: Language
    goal: Goal
    level: Level
    title: str = Field(description="In the target language.")
    icon: str
    skill_tag: str
    skill_name: str = Field(description="In the interface language.")
    transfer_of_id: str | None


class SituationPrompt(SituationSummary):
    """All that a learner sees before answering. It has no translation or model answer."""

    prompt_text: str
    partner: str
    opening_line: str
    speech_register: Register
    mission_capable: bool


class SituationListItem(SituationSummary):
    is_completed: bool
