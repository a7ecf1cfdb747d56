"""Value types that every domain package shares."""

from typing import Literal, get_args

from pydantic import BaseModel, ConfigDict

Language = Literal["en", "ko"]
Goal = Literal["travel", "work", "daily", "interview", "study"]
Level = Literal["A1", "A2", "B1", "B2", "C1"]
Register = Literal["casual", "polite", "formal"]

LANGUAGES: tuple[Language, ...] = get_args(Language)
GOALS: tuple[Goal, ...] = get_args(Goal)
LEVELS: tuple[Level, ...] = get_args(Level)


class LocalizedText(BaseModel):
    """One text in both interface languages."""

    model_config = ConfigDict(frozen=True, extra="forbid", str_min_length=1)

    en: str
    ko: str

    def get_text(self, language: Language) -> str:
        return self.en if language == "en" else self.ko
