"""Settings read from environment variables. See docs/configuration.md."""

import re
from pathlib import Path
from typing import Literal, TypeVar

from pydantic import EmailStr, Field, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import make_url
from sqlalchemy.exc import ArgumentError

DEFAULT_FEEDBACK_TIMEOUT_SECONDS = 20
MIN_SECRET_LENGTH = 32
MIN_SECRET_DISTINCT_CHARACTERS = 8
PLACEHOLDER_PATTERN = re.compile(r"change|replace|example|placeholder|secret|password", re.I)
TURN_URLS_PATTERN = r"^turns?:[^\s,/]+(,\s*turns?:[^\s,/]+)*$"

SettingsClass = TypeVar("SettingsClass", bound=BaseSettings)


class StartupError(Exception):
    """A one-line reason why a process cannot start, with its fix."""


class DatabaseSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(repr=False)
    database_pool_size: int = Field(default=10, ge=1)

    @field_validator("database_url")
    @classmethod
    def check_database_url(cls, value: str) -> str:
        try:
            scheme = make_url(value).drivername
        except (ArgumentError, ValueError):
            scheme = None
        # libpq, which opens the LISTEN connection, refuses a scheme that names a driver.
        if scheme not in ("postgresql", "postgres"):
            raise ValueError("expected postgresql://USER:PASSWORD@HOST:PORT/DATABASE")
        return value


class PasswordSettings(DatabaseSettings):
    password_hash_rounds: int = Field(default=12, ge=4, le=31)


class FeedbackSettings(BaseSettings):
    feedback_timeout_seconds: float = Field(default=DEFAULT_FEEDBACK_TIMEOUT_SECONDS, gt=0)


class Settings(FeedbackSettings, PasswordSettings):
    session_secret: SecretStr
    # The legal texts, mails and the app name these two.
    operator_name: str
    support_email: EmailStr
    # A browser then sends the console's cookie over HTTPS only.
    is_cookie_secure: bool = True
    # Without these two, partners connect directly and see each other's IP address.
    turn_url: str | None = Field(default=None, pattern=TURN_URLS_PATTERN)
    turn_secret: SecretStr | None = None

    @field_validator("session_secret", "turn_secret")
    @classmethod
    def check_secret(cls, value: SecretStr | None) -> SecretStr | None:
        if value is None:
            return None
        secret = value.get_secret_value()
        if (
            len(secret) < MIN_SECRET_LENGTH
            or len(set(secret)) < MIN_SECRET_DISTINCT_CHARACTERS
            or PLACEHOLDER_PATTERN.search(secret)
        ):
            raise ValueError(
                f"expected at least {MIN_SECRET_LENGTH} random characters and no placeholder; "
                "generate them with `openssl rand -hex 32`"
            )
        return value


class SmtpSettings(BaseSettings):
    model_config = DatabaseSettings.model_config

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    # Empty for a server that takes no login.
    smtp_username: str = ""
    smtp_password: SecretStr = SecretStr("")
    smtp_sender: EmailStr


class ProductionSettings(Settings, SmtpSettings):
    turn_url: str = Field(pattern=TURN_URLS_PATTERN)
    turn_secret: SecretStr
    file_store_directory: Path = Path(__file__).parents[2] / "var" / "files"


def load_settings(settings_class: type[SettingsClass]) -> SettingsClass:
    """Raises StartupError, which names each missing or invalid environment variable."""
    try:
        return settings_class()
    except ValidationError as error:
        problems = [
            f"{'_'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        raise StartupError(f"Invalid settings. {'. '.join(problems)}") from None
