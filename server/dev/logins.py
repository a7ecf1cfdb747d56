"""The test logins of the development server."""

from dataclasses import dataclass
from datetime import datetime
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.models import User
from malmun.accounts.passwords import hash_password
from malmun.console.accounts import NewModerator, save_moderator
from malmun.core.settings import Settings
from malmun.core.vocabulary import Language
from malmun.moderation.models import Moderator
from malmun.placement.service import skip_placement

PASSWORD = "malmun-dev"
MODERATOR_EMAIL = "moderator@example.com"


@dataclass(frozen=True)
class Login:
    email: str
    description: str
    ui_lang: Language
    target_lang: Language


LOGINS = (
    Login("alex@example.com", "learns Korean, English interface", "en", "ko"),
    Login("minji@example.com", "learns English, Korean interface", "ko", "en"),
    Login("sofia@example.com", "learns English, English interface", "en", "en"),
)


async def add_logins(database: AsyncSession, settings: Settings, now: datetime) -> None:
    """Leaves an existing account as it is."""
    if not await database.scalar(select(Moderator.id).where(Moderator.email == MODERATOR_EMAIL)):
        moderator = NewModerator(email=MODERATOR_EMAIL, password=PASSWORD)
        await save_moderator(database, settings, moderator, now)
    for login in LOGINS:
        if not await database.scalar(select(User.id).where(User.auth_subject == login.email)):
            await add_learner(database, login, await hash_password(settings, PASSWORD), now)


async def add_learner(
    database: AsyncSession, login: Login, password_hash: str, now: datetime
) -> User:
    user = User(
        auth_subject=login.email,
        password_hash=password_hash,
        birth_year=1990,
        ui_lang=login.ui_lang,
        time_zone="UTC",
        target_lang=login.target_lang,
        goal="travel",
        daily_target=3,
        terms_accepted_at=now,
        created_at=now,
    )
    database.add(user)
    await database.flush()
    caller = Caller(user, session_id=uuid4(), level=None, client_address="", now=now)
    await skip_placement(database, caller)
    return user


def describe_logins() -> str:
    lines = [f"  {login.email:<24}{login.description}" for login in LOGINS]
    lines.append(f"  {MODERATOR_EMAIL:<24}moderator, at /console on this server")
    return "\n".join([f"Test logins (password {PASSWORD}):", *lines])
