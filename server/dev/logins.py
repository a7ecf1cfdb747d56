"""The test logins of the development server."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.history import LOOP_COUNTS_BY_DAY, add_history
from malmun.accounts.caller import Caller
from malmun.accounts.models import User
from malmun.accounts.passwords import hash_password
from malmun.console.accounts import NewModerator, save_moderator
from malmun.core.runtime import Runtime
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
    time_zone: str = "UTC"


LOGINS = (
    Login("alex@example.com", "learns Korean, English interface", "en", "ko"),
    Login("minji@example.com", "learns English, Korean interface", "ko", "en"),
    Login("sofia@example.com", "learns English, English interface", "en", "en"),
)
HISTORY_LOGINS = (
    Login("noah@example.com", "learns Korean, 30 days of history", "en", "ko"),
    Login("jiwoo@example.com", "learns English, 30 days of history, Korean interface", "ko", "en"),
)


async def add_logins(database: AsyncSession, settings: Settings, now: datetime) -> None:
    """Leaves an existing account as it is."""
    if not await database.scalar(select(Moderator.id).where(Moderator.email == MODERATOR_EMAIL)):
        moderator = NewModerator(email=MODERATOR_EMAIL, password=PASSWORD)
        await save_moderator(database, settings, moderator, now)
    for login in LOGINS:
        if not await is_registered(database, login):
            await add_learner(database, login, await hash_password(settings, PASSWORD), now)


async def is_registered(database: AsyncSession, login: Login) -> bool:
    return bool(await database.scalar(select(User.id).where(User.auth_subject == login.email)))


async def add_learner(
    database: AsyncSession, login: Login, password_hash: str, now: datetime
) -> User:
    user = User(
        auth_subject=login.email,
        password_hash=password_hash,
        birth_year=1990,
        ui_lang=login.ui_lang,
        time_zone=login.time_zone,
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


async def add_history_login(runtime: Runtime, login: Login) -> None:
    """The account gets its email last, so an interrupted history is discarded and redone."""
    now = runtime.services.clock.get_time()
    incomplete_login = replace(login, email=f"incomplete-{login.email}")
    created_at = now - timedelta(days=len(LOOP_COUNTS_BY_DAY))
    async with runtime.create_session() as database:
        if await is_registered(database, login):
            return
        await database.execute(delete(User).where(User.auth_subject == incomplete_login.email))
        password_hash = await hash_password(runtime.settings, PASSWORD)
        user = await add_learner(database, incomplete_login, password_hash, created_at)
        await add_history(database, runtime, Caller(user, uuid4(), "A1", "", now))
        user.auth_subject = login.email
        await database.commit()


def describe_logins() -> str:
    lines = [f"  {login.email:<24}{login.description}" for login in LOGINS + HISTORY_LOGINS]
    lines.append(f"  {MODERATOR_EMAIL:<24}moderator, at /console on this server")
    return "\n".join([f"Test logins (password {PASSWORD}):", *lines])
