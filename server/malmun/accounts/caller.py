"""Who is making a request, as services receive it."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.errors import OnboardingIncompleteError
from malmun.accounts.models import User
from malmun.core.rate_limits import RateLimit, enforce_rate_limit
from malmun.core.vocabulary import Goal, Language, Level


@dataclass(frozen=True)
class LearningPlan:
    language: Language
    goal: Goal
    level: Level
    daily_target: int


@dataclass(frozen=True)
class Caller:
    user: User
    session_id: UUID
    # The overall level of the latest placement result in the user's target language.
    level: Level | None
    client_address: str
    now: datetime

    def get_target_language(self) -> Language:
        if self.user.target_lang is None:
            raise OnboardingIncompleteError("targetLang is not set")
        return self.user.target_lang

    def get_query_parameters(self) -> dict[str, object]:
        """The values of the bound parameters that scope a query to the caller."""
        return {
            "user_id": self.user.id,
            "lang": self.get_target_language(),
            "ui_lang": self.user.ui_lang,
        }

    def get_plan(self) -> LearningPlan:
        user = self.user
        if not (user.target_lang and user.goal and user.daily_target and self.level):
            raise OnboardingIncompleteError("targetLang, goal, dailyTarget and level must be set")
        return LearningPlan(user.target_lang, user.goal, self.level, user.daily_target)


async def enforce_caller_limit(database: AsyncSession, limit: RateLimit, caller: Caller) -> None:
    """`enforce_rate_limit` for the caller's account and address. Commits."""
    await enforce_rate_limit(
        database, limit, str(caller.user.id), caller.client_address, caller.now
    )
