"""Fixed-window rate limits, counted in PostgreSQL so that every worker shares them."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from hashlib import sha256
from math import ceil

from sqlalchemy import ARRAY, DateTime, Text, bindparam, case, delete, func, literal, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Mapped, mapped_column

from malmun.core.errors import DomainError
from malmun.core.models import Base


class RateLimitedError(DomainError):
    status_code = 429
    code = "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(f"too many requests; retry in {retry_after_seconds} seconds")
        self.retry_after_seconds = retry_after_seconds
        self.retry_after_minutes = ceil(retry_after_seconds / 60)


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]


IS_EXPIRED = RateLimitCounter.expires_at <= bindparam("now")
WINDOW_END = bindparam("window_end", type_=DateTime(timezone=True))
# The keys are one array, because SQLAlchemy compiles a list of VALUES again on every call.
COUNT_STATEMENT = (
    insert(RateLimitCounter)
    .from_select(
        ["key", "request_count", "expires_at"],
        select(func.unnest(bindparam("keys", type_=ARRAY(Text))), literal(1), WINDOW_END),
    )
    .on_conflict_do_update(
        index_elements=[RateLimitCounter.key],
        set_={
            "request_count": case((IS_EXPIRED, 1), else_=RateLimitCounter.request_count + 1),
            "expires_at": case((IS_EXPIRED, WINDOW_END), else_=RateLimitCounter.expires_at),
        },
    )
    .returning(RateLimitCounter.key, RateLimitCounter.request_count, RateLimitCounter.expires_at)
    # By default, the ORM takes parameters as rows to insert.
    .execution_options(dml_strategy="raw")
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    window: timedelta
    max_per_account: int
    # Higher than max_per_account, because a school or a mobile carrier shares one address.
    max_per_address: int
    # For a route on which anyone can name the account. It is lower than max_per_account, so that
    # the requests from one address cannot lock the owner out.
    max_per_account_and_address: int | None = None

    def build_key(self, scope: str, *subjects: str) -> str:
        """The digest keeps email and IP addresses out of the table."""
        return f"{self.name}:{scope}:{sha256(' '.join(subjects).encode()).hexdigest()}"


async def enforce_rate_limit(
    database: AsyncSession, limit: RateLimit, account: str, client_address: str, now: datetime
) -> None:
    """Counts one request and raises RateLimitedError past any maximum.

    A refused request rolls back and counts nowhere. One client could otherwise use up the maximum
    of a shared address, or those of any number of accounts.

    Commits, so that the request counts even if it fails later. The session then holds no
    connection, so this is the last statement before slow work such as bcrypt or an AI call.
    """
    maximums = {
        limit.build_key("account", account): limit.max_per_account,
        limit.build_key("address", client_address): limit.max_per_address,
    }
    if limit.max_per_account_and_address:
        pair_key = limit.build_key("pair", account, client_address)
        maximums[pair_key] = limit.max_per_account_and_address
    parameters = {"keys": list(maximums), "now": now, "window_end": now + limit.window}
    result = await database.execute(COUNT_STATEMENT, parameters)
    exceeded_until = [row.expires_at for row in result if row.request_count > maximums[row.key]]
    if exceeded_until:
        await database.rollback()
        raise RateLimitedError(ceil((max(exceeded_until) - now).total_seconds()))
    await database.commit()


async def reset_account_limit(
    database: AsyncSession, limit: RateLimit, account: str, client_address: str
) -> None:
    """Clears the count of `account` from `client_address`. The two other counts remain."""
    key = limit.build_key("pair", account, client_address)
    await database.execute(delete(RateLimitCounter).where(RateLimitCounter.key == key))
