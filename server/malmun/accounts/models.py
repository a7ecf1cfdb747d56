from datetime import UTC, datetime
from typing import Literal
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import NOT_EXPORTED, Base, OwnerId, PrimaryId
from malmun.core.vocabulary import Goal, Language

Tier = Literal["free", "premium"]

PERMANENT_SUSPENSION_END = datetime(9999, 1, 1, tzinfo=UTC)


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    # The email address in lower case.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str] = mapped_column(info=NOT_EXPORTED)
    birth_year: Mapped[int]
    ui_lang: Mapped[Language]
    time_zone: Mapped[str]
    # These three are null until onboarding sets them.
    target_lang: Mapped[Language | None]
    goal: Mapped[Goal | None]
    daily_target: Mapped[int | None]
    premium_until: Mapped[datetime | None]
    suspended_until: Mapped[datetime | None]
    terms_accepted_at: Mapped[datetime]
    ground_rules_accepted_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    def get_tier(self, now: datetime) -> Tier:
        return "premium" if self.premium_until and self.premium_until > now else "free"

    def is_suspended(self, now: datetime) -> bool:
        return self.suspended_until is not None and self.suspended_until > now


class UserSession(Base):
    """A token is valid only while its row exists. Deleting the row also closes its sockets."""

    __tablename__ = "sessions"

    id: Mapped[PrimaryId] = mapped_column(info=NOT_EXPORTED)
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]


class PasswordReset(Base):
    """The latest request for an address. An unknown address gets a row too, without a user."""

    __tablename__ = "password_resets"

    email_digest: Mapped[str] = mapped_column(primary_key=True, info=NOT_EXPORTED)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # Null until the worker generates the code.
    code_digest: Mapped[str | None] = mapped_column(info=NOT_EXPORTED)
    wrong_code_count: Mapped[int]
    # Null once the mail is sent.
    next_mail_at: Mapped[datetime | None]
    expires_at: Mapped[datetime]


class RetainedSuspension(Base):
    """The suspension of a deleted account."""

    __tablename__ = "retained_suspensions"

    email_digest: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
