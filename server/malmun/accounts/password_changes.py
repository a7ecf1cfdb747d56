"""Changing a password, with the current one or with a mailed code."""

import hmac
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.accounts.errors import InvalidCodeError, WrongPasswordError
from malmun.accounts.models import PasswordReset, User, UserSession
from malmun.accounts.passwords import hash_password, verify_password
from malmun.accounts.schemas import AuthResponse, PasswordChange, PasswordResetConfirmation
from malmun.accounts.service import LOGIN_LIMIT, build_profile
from malmun.accounts.sessions import CURRENT_LEVEL, create_session, load_caller
from malmun.core.digests import compute_digest
from malmun.core.rate_limits import RateLimit, enforce_rate_limit, reset_account_limit
from malmun.core.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
MAX_WRONG_CODE_COUNT = 5
CHANGE_LIMIT = RateLimit("password", timedelta(minutes=15), max_per_account=10, max_per_address=100)
REQUEST_LIMIT = RateLimit(
    "reset",
    timedelta(hours=1),
    max_per_account=15,
    max_per_address=50,
    max_per_account_and_address=5,
)
# Bounds the guesses across resent codes at 20 in a million a day.
CONFIRM_LIMIT = RateLimit(
    "code",
    timedelta(days=1),
    max_per_account=20,
    max_per_address=300,
    max_per_account_and_address=10,
)


def compute_email_digest(settings: Settings, email: str) -> str:
    return compute_digest(settings, "reset-email", email)


def compute_code_digest(settings: Settings, email: str, code: str) -> str:
    return compute_digest(settings, "reset-code", f"{email}:{code}")


async def change_password(
    database: AsyncSession, settings: Settings, caller: Caller, change: PasswordChange
) -> None:
    user = caller.user
    await enforce_caller_limit(database, CHANGE_LIMIT, caller)
    if not await verify_password(settings, change.current_password, user.password_hash):
        raise WrongPasswordError("currentPassword is wrong")
    password_hash = await hash_password(settings, change.new_password)
    await replace_password(database, user.id, password_hash, caller.session_id)
    # Raises, and so rolls back, if a reset revoked this session during the hashing.
    await load_caller(database, caller.session_id, caller.client_address, caller.now)


async def replace_password(
    database: AsyncSession, user_id: UUID, password_hash: str, kept_session_id: UUID | None
) -> None:
    """Also revokes a pending code and every session but `kept_session_id`."""
    await database.execute(
        update(User).where(User.id == user_id).values(password_hash=password_hash)
    )
    await database.execute(delete(PasswordReset).where(PasswordReset.user_id == user_id))
    await database.execute(
        delete(UserSession).where(UserSession.user_id == user_id, UserSession.id != kept_session_id)
    )


async def request_reset(
    database: AsyncSession, settings: Settings, email: str, client_address: str, now: datetime
) -> None:
    """Runs the same statements whether or not `email` has an account. The worker mails the code."""
    await enforce_rate_limit(database, REQUEST_LIMIT, email, client_address, now)
    values = {
        "user_id": select(User.id).where(User.auth_subject == email).scalar_subquery(),
        "code_digest": None,
        "wrong_code_count": 0,
        "next_mail_at": now,
        "expires_at": now + CODE_LIFETIME,
    }
    await database.execute(
        insert(PasswordReset)
        .values(email_digest=compute_email_digest(settings, email), **values)
        .on_conflict_do_update(index_elements=[PasswordReset.email_digest], set_=values)
    )


async def confirm_reset(
    database: AsyncSession,
    settings: Settings,
    request: PasswordResetConfirmation,
    client_address: str,
    now: datetime,
) -> AuthResponse:
    await enforce_rate_limit(database, CONFIRM_LIMIT, request.email, client_address, now)
    # Before the code is checked, so that no row is locked during bcrypt.
    password_hash = await hash_password(settings, request.new_password)
    user_id = await check_code(database, settings, request, now)
    await replace_password(database, user_id, password_hash, None)
    await reset_account_limit(database, LOGIN_LIMIT, request.email, client_address)
    query = select(User, CURRENT_LEVEL).where(User.id == user_id)
    user, level = (await database.execute(query)).one()
    token = create_session(database, settings, user_id, now)
    return AuthResponse(token=token, user=build_profile(user, level, now))


async def check_code(
    database: AsyncSession, settings: Settings, request: PasswordResetConfirmation, now: datetime
) -> UUID:
    """Returns the user's id and leaves the reset locked. Commits the count of a wrong code."""
    email_digest = compute_email_digest(settings, request.email)
    reset = await database.get(PasswordReset, email_digest, with_for_update=True)
    if reset and reset.expires_at > now and reset.wrong_code_count < MAX_WRONG_CODE_COUNT:
        code_digest = compute_code_digest(settings, request.email, request.code)
        if hmac.compare_digest(code_digest, reset.code_digest or "") and reset.user_id:
            return reset.user_id
        reset.wrong_code_count += 1
        await database.commit()
    raise InvalidCodeError("code is wrong, expired or used")
