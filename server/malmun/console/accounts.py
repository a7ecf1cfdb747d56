"""Moderators' accounts and cookie sessions."""

import secrets
from datetime import datetime, timedelta
from hashlib import sha256

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.errors import WrongCredentialsError
from malmun.accounts.passwords import hash_password, verify_password
from malmun.accounts.schemas import Email, LoginRequest, NewPassword
from malmun.core.rate_limits import RateLimit, enforce_rate_limit, reset_account_limit
from malmun.core.schemas import Schema
from malmun.core.settings import PasswordSettings
from malmun.moderation.models import Moderator, ModeratorSession

SESSION_LIFETIME = timedelta(hours=12)
SIGN_IN_LIMIT = RateLimit(
    "console",
    timedelta(minutes=15),
    max_per_account=25,
    max_per_address=30,
    max_per_account_and_address=5,
)


class NewModerator(Schema):
    email: Email
    password: NewPassword


def hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()


async def save_moderator(
    database: AsyncSession, settings: PasswordSettings, moderator: NewModerator, now: datetime
) -> None:
    """For an existing email, replaces the password and signs the moderator out."""
    password_hash = await hash_password(settings, moderator.password)
    moderator_id = await database.scalar(
        insert(Moderator)
        .values(email=moderator.email, password_hash=password_hash, created_at=now)
        .on_conflict_do_update(
            index_elements=[Moderator.email], set_={"password_hash": password_hash}
        )
        .returning(Moderator.id)
    )
    await database.execute(
        delete(ModeratorSession).where(ModeratorSession.moderator_id == moderator_id)
    )


async def sign_in(
    database: AsyncSession,
    settings: PasswordSettings,
    request: LoginRequest,
    client_address: str,
    now: datetime,
) -> str:
    """Returns the token of a new session."""
    moderator = await database.scalar(select(Moderator).where(Moderator.email == request.email))
    await enforce_rate_limit(database, SIGN_IN_LIMIT, request.email, client_address, now)
    password_hash = moderator.password_hash if moderator else None
    if not await verify_password(settings, request.password, password_hash) or moderator is None:
        raise WrongCredentialsError("wrong email or password")
    # The shared lock makes a concurrent `save_moderator` either refuse or revoke this session.
    is_unchanged = await database.scalar(
        select(Moderator.password_hash == password_hash)
        .where(Moderator.id == moderator.id)
        .with_for_update(read=True)
    )
    if not is_unchanged:
        raise WrongCredentialsError("wrong email or password")
    await reset_account_limit(database, SIGN_IN_LIMIT, request.email, client_address)
    token = secrets.token_urlsafe()
    database.add(
        ModeratorSession(
            token_hash=hash_token(token),
            moderator_id=moderator.id,
            expires_at=now + SESSION_LIFETIME,
        )
    )
    return token


async def find_moderator(database: AsyncSession, token: str, now: datetime) -> Moderator | None:
    return await database.scalar(
        select(Moderator)
        .join(ModeratorSession)
        .where(ModeratorSession.token_hash == hash_token(token), ModeratorSession.expires_at > now)
    )


async def sign_out(database: AsyncSession, token: str) -> None:
    await database.execute(
        delete(ModeratorSession).where(ModeratorSession.token_hash == hash_token(token))
    )
