"""The item bank under `content/placement/`. See docs/placement.md."""

from functools import cache
from typing import Annotated, Generic, Literal, TypeVar, get_args

from pydantic import BaseModel, ConfigDict, Field

from malmun.core.content_files import CONTENT_DIRECTORY, read_content_file
from malmun.core.vocabulary import Language
from malmun.curriculum.content_schema import Identifier

PlacementSkill = Literal["listening", "reading", "writing", "speaking"]
Branch = Literal["first", "easier", "harder"]

PLACEMENT_SKILLS: tuple[PlacementSkill, ...] = get_args(PlacementSkill)
MIN_ALTERNATIVE_COUNT = 3

Phrases = Annotated[tuple[str, ...], Field(min_length=1)]


class BankModel(BaseModel):
    model_config = ConfigDict(frozen=True, extra="forbid", str_min_length=1)


class Question(BankModel):
    question: str
    answer: str
    distractors: tuple[str, str, str]


class ChoiceItem(BankModel):
    id: Identifier
    text: str
    questions: tuple[Question, ...] = Field(min_length=1, max_length=2)


class OpenItem(BankModel):
    id: Identifier
    text: str
    topic: Phrases
    points: tuple[Phrases, ...] = Field(min_length=1)


Item = ChoiceItem | OpenItem
ItemType = TypeVar("ItemType", ChoiceItem, OpenItem)


class BankFile(BankModel, Generic[ItemType]):
    first: tuple[ItemType, ...] = Field(min_length=MIN_ALTERNATIVE_COUNT)
    easier: tuple[ItemType, ...] = Field(min_length=MIN_ALTERNATIVE_COUNT)
    harder: tuple[ItemType, ...] = Field(min_length=MIN_ALTERNATIVE_COUNT)


@cache
def load_items(language: Language, skill: PlacementSkill) -> dict[Branch, tuple[Item, ...]]:
    path = CONTENT_DIRECTORY / "placement" / language / f"{skill}.yaml"
    bank = (
        read_content_file(path, BankFile[ChoiceItem])
        if skill in ("listening", "reading")
        else read_content_file(path, BankFile[OpenItem])
    )
    return {"first": bank.first, "easier": bank.easier, "harder": bank.harder}
