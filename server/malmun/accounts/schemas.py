from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field

from malmun.accounts.models import Tier
from malmun.core.clock import parse_time_zone
from malmun.core.schemas import CLEANED, NORMALIZED, Schema, clean_text
from malmun.core.vocabulary import Goal, Language, Level

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256
CODE_LENGTH = 6
MIN_BIRTH_YEAR = 1900
MAX_DAILY_TARGET = 10


def check_time_zone(name: str) -> str:
    parse_time_zone(name)
    return name


def normalize_email(email: str) -> str:
    """A phone's smart punctuation turns the apostrophe of o'brien@ into a curly one."""
    return email.lower().replace("’", "'")


def normalize_code(value: object) -> object:
    """Accepts a code with spaces between its digits."""
    return clean_text("".join(value.split())) if isinstance(value, str) else value


Email = Annotated[EmailStr, CLEANED, AfterValidator(normalize_email)]
TimeZone = Annotated[str, AfterValidator(check_time_zone)]
Code = Annotated[str, Field(pattern=f"^[0-9]{{{CODE_LENGTH}}}$"), BeforeValidator(normalize_code)]
Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_LENGTH), NORMALIZED]
NewPassword = Annotated[
    str, Field(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH), NORMALIZED
]


class RegisterRequest(Schema):
    email: Email
    password: NewPassword
    birth_year: int = Field(ge=MIN_BIRTH_YEAR)
    is_adult_confirmed: bool
    has_accepted_terms: bool
    ui_lang: Language
    time_zone: TimeZone


class LoginRequest(Schema):
    email: Email
    password: Password


class PasswordChange(Schema):
    current_password: Password
    new_password: NewPassword


class PasswordResetRequest(Schema):
    email: Email


class PasswordResetConfirmation(PasswordResetRequest):
    code: Code
    new_password: NewPassword


class ProfileUpdate(Schema):
    """An omitted or null field keeps its value."""

    target_lang: Language | None = None
    goal: Goal | None = None
    daily_target: int | None = Field(default=None, ge=1, le=MAX_DAILY_TARGET, strict=True)
    ui_lang: Language | None = None
    time_zone: TimeZone | None = None


class Profile(Schema):
    """Onboarding is complete when targetLang, goal, dailyTarget and level are all set."""

    id: UUID
    email: str
    birth_year: int
    ui_lang: Language
    time_zone: str
    target_lang: Language | None
    goal: Goal | None
    daily_target: int | None
    level: Level | None = Field(description="Null until targetLang has a placement result.")
    tier: Tier
    premium_until: datetime | None
    suspended_until: datetime | None
    created_at: datetime


class AuthResponse(Schema):
    token: str
    user: Profile
