"""The format of the skill and situation files under `content/`. See docs/content.md."""

from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from malmun.ai.feedback import ErrorClass
from malmun.core.vocabulary import Goal, Language, Level, LocalizedText, Register

Identifier = Annotated[str, Field(pattern=r"^[a-z0-9]+(-[a-z0-9]+)*$", max_length=80)]
AnswerPair = tuple[str, str]


class ContentModel(BaseModel):
    model_config = ConfigDict(
        frozen=True, extra="forbid", str_strip_whitespace=True, str_min_length=1
    )


class SkillContent(ContentModel):
    tag: Identifier
    name: LocalizedText
    statement: LocalizedText
    explanation: LocalizedText
    examples: tuple[str, ...] = Field(min_length=1)
    patterns: tuple[str, ...] = Field(min_length=1)
    error_classes: tuple[ErrorClass, ...] = ()


class SkillFile(ContentModel):
    language: Language
    level: Level
    skills: tuple[SkillContent, ...]


class ObjectiveContent(ContentModel):
    label: LocalizedText
    phrases: tuple[str, ...] = Field(min_length=1)
    follow_up: str


class TranslationContent(ContentModel):
    """Korean for an English situation, English for a Korean one."""

    title: str
    prompt: str
    opening_line: str
    model_answers: AnswerPair


class SituationContent(ContentModel):
    id: Identifier
    transfer_of: Identifier | None = None
    title: str
    icon: Identifier
    # The key is `register`, which is also the name of a method of every pydantic model class.
    speech_register: Register = Field(alias="register")
    partner: str
    prompt: str
    opening_line: str
    objectives: tuple[ObjectiveContent, ...] = Field(min_length=2, max_length=3)
    model_answers: AnswerPair
    translation: TranslationContent
    open_question: bool = False


class SituationFile(ContentModel):
    skill: Identifier
    goal: Goal
    situations: tuple[SituationContent, ...]
