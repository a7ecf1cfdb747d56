from datetime import datetime, timedelta

from sqlalchemy import bindparam, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.errors import (
    AdultsOnlyError,
    EmailTakenError,
    InvalidTokenError,
    TermsNotAcceptedError,
    WrongCredentialsError,
)
from malmun.accounts.models import User
from malmun.accounts.passwords import hash_password, verify_password
from malmun.accounts.schemas import (
    AuthResponse,
    LoginRequest,
    Profile,
    ProfileUpdate,
    RegisterRequest,
)
from malmun.accounts.sessions import CURRENT_LEVEL, create_session
from malmun.accounts.suspensions import inherit_suspension
from malmun.core.clock import get_local_date
from malmun.core.errors import InvalidRequestError
from malmun.core.rate_limits import RateLimit, enforce_rate_limit, reset_account_limit
from malmun.core.settings import Settings
from malmun.core.vocabulary import Level
from malmun.progress.service import update_today_target

ADULT_AGE = 18
REGISTER_LIMIT = RateLimit("register", timedelta(hours=1), max_per_account=10, max_per_address=100)
LOGIN_LIMIT = RateLimit(
    "login",
    timedelta(minutes=15),
    max_per_account=50,
    max_per_address=100,
    max_per_account_and_address=10,
)
# Built once, because most writes run it.
LOCK_QUERY = select(User.id).where(User.id == bindparam("user_id")).with_for_update(key_share=True)


async def register_account(
    database: AsyncSession,
    settings: Settings,
    request: RegisterRequest,
    client_address: str,
    now: datetime,
) -> AuthResponse:
    # First, so that nothing about a minor is stored, not even a rate limit counter.
    check_eligibility(request, now)
    await enforce_rate_limit(database, REGISTER_LIMIT, request.email, client_address, now)
    password_hash = await hash_password(settings, request.password)
    user = await database.scalar(
        insert(User)
        .values(
            auth_subject=request.email,
            password_hash=password_hash,
            birth_year=request.birth_year,
            ui_lang=request.ui_lang,
            time_zone=request.time_zone,
            terms_accepted_at=now,
            created_at=now,
        )
        .on_conflict_do_nothing(index_elements=[User.auth_subject])
        .returning(User)
    )
    if user is None:
        raise EmailTakenError("an account with this email already exists")
    await inherit_suspension(database, settings, user, now)
    token = create_session(database, settings, user.id, now)
    return AuthResponse(token=token, user=build_profile(user, None, now))


def check_eligibility(request: RegisterRequest, now: datetime) -> None:
    age = get_local_date(now, request.time_zone).year - request.birth_year
    if age < 0:
        raise InvalidRequestError("birthYear: must not be in the future")
    if age < ADULT_AGE or not request.is_adult_confirmed:
        raise AdultsOnlyError("adults only")
    if not request.has_accepted_terms:
        raise TermsNotAcceptedError("hasAcceptedTerms must be true")


async def log_in(
    database: AsyncSession,
    settings: Settings,
    request: LoginRequest,
    client_address: str,
    now: datetime,
) -> AuthResponse:
    user, level = await verify_credentials(database, settings, request, client_address, now)
    # The shared lock makes a concurrent password change either refuse or revoke this session.
    is_unchanged = await database.scalar(
        select(User.password_hash == user.password_hash)
        .where(User.id == user.id)
        .with_for_update(read=True)
    )
    if not is_unchanged:
        raise WrongCredentialsError("wrong email or password")
    await reset_account_limit(database, LOGIN_LIMIT, request.email, client_address)
    token = create_session(database, settings, user.id, now)
    return AuthResponse(token=token, user=build_profile(user, level, now))


async def verify_credentials(
    database: AsyncSession,
    settings: Settings,
    request: LoginRequest,
    client_address: str,
    now: datetime,
) -> tuple[User, Level | None]:
    query = select(User, CURRENT_LEVEL).where(User.auth_subject == request.email)
    user, level = (await database.execute(query)).first() or (None, None)
    await enforce_rate_limit(database, LOGIN_LIMIT, request.email, client_address, now)
    is_correct = await verify_password(
        settings, request.password, user.password_hash if user else None
    )
    if user is None or not is_correct:
        raise WrongCredentialsError("wrong email or password")
    return user, level


async def update_profile(database: AsyncSession, caller: Caller, update: ProfileUpdate) -> Profile:
    await lock_account(database, caller)
    # A concurrent update may have committed, and the ORM skips a value that equals the loaded one.
    await database.refresh(caller.user)
    for field, value in update.model_dump(exclude_none=True).items():
        setattr(caller.user, field, value)
    await database.flush()
    if update.daily_target:
        await update_today_target(database, caller, update.daily_target)
    level = await database.scalar(
        select(CURRENT_LEVEL).select_from(User).where(User.id == caller.user.id)
    )
    return build_profile(caller.user, level, caller.now)


async def lock_account(database: AsyncSession, caller: Caller) -> None:
    """Makes the caller's other writes wait for this transaction, so a double tap runs in turn."""
    if await database.scalar(LOCK_QUERY, {"user_id": caller.user.id}) is None:
        raise InvalidTokenError("account was deleted")


def build_profile(user: User, level: Level | None, now: datetime) -> Profile:
    return Profile(
        id=user.id,
        email=user.auth_subject,
        birth_year=user.birth_year,
        ui_lang=user.ui_lang,
        time_zone=user.time_zone,
        target_lang=user.target_lang,
        goal=user.goal,
        daily_target=user.daily_target,
        level=level,
        tier=user.get_tier(now),
        premium_until=user.premium_until,
        suspended_until=user.suspended_until,
        created_at=user.created_at,
    )
