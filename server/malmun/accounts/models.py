from datetime import UTC, datetime
from typing import Literal

from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.models import Base, OwnerId, PrimaryId
from malmun.core.vocabulary import Goal, Language

Tier = Literal["free", "premium"]

PERMANENT_SUSPENSION_END = datetime(9999, 1, 1, tzinfo=UTC)


class User(Base):
    __tablename__ = "users"

    id: Mapped[PrimaryId]
    # The email address in lower case.
    auth_subject: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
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

    id: Mapped[PrimaryId]
    user_id: Mapped[OwnerId] = mapped_column(index=True)
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
