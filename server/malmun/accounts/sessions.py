"""Session rows and the signed tokens that name them."""

from datetime import datetime, timedelta
from uuid import UUID, uuid4

import jwt
from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller
from malmun.accounts.errors import InvalidTokenError
from malmun.accounts.models import User, UserSession
from malmun.core.settings import Settings
from malmun.placement.models import PlacementResult

SESSION_LIFETIME = timedelta(days=365)
TOKEN_ALGORITHM = "HS256"

CURRENT_LEVEL = (
    select(PlacementResult.overall_level)
    .where(PlacementResult.user_id == User.id, PlacementResult.lang == User.target_lang)
    .order_by(PlacementResult.taken_at.desc())
    .limit(1)
    .scalar_subquery()
)
# Built once, because every signed-in request runs it.
CALLER_QUERY = (
    select(User, CURRENT_LEVEL)
    .join(UserSession)
    .where(UserSession.id == bindparam("session_id"), UserSession.expires_at > bindparam("now"))
)


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.session_secret.get_secret_value(), TOKEN_ALGORITHM)


def create_session(database: AsyncSession, settings: Settings, user_id: UUID, now: datetime) -> str:
    """Returns the token of a new session."""
    session_id = uuid4()
    database.add(
        UserSession(
            id=session_id, user_id=user_id, created_at=now, expires_at=now + SESSION_LIFETIME
        )
    )
    claims = {"sub": str(user_id), "sid": str(session_id)}
    return jwt.encode(claims, load_signing_key(settings), TOKEN_ALGORITHM)


async def authenticate_token(
    database: AsyncSession, settings: Settings, token: str, client_address: str, now: datetime
) -> Caller:
    try:
        claims = jwt.decode(
            token, load_signing_key(settings), [TOKEN_ALGORITHM], options={"require": ["sid"]}
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError("token is malformed or has a wrong signature") from None
    return await load_caller(database, UUID(claims["sid"]), client_address, now)


async def load_caller(
    database: AsyncSession, session_id: UUID, client_address: str, now: datetime
) -> Caller:
    row = (await database.execute(CALLER_QUERY, {"session_id": session_id, "now": now})).first()
    if row is None:
        raise InvalidTokenError("session has expired or was revoked")
    user, level = row
    return Caller(user, session_id, level, client_address, now)


async def revoke_session(database: AsyncSession, session_id: UUID) -> None:
    await database.execute(delete(UserSession).where(UserSession.id == session_id))
