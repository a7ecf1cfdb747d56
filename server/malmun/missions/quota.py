"""The number of missions a day."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.models import Tier, User
from malmun.core.clock import get_next_local_midnight
from malmun.missions.models import Participant
from malmun.missions.schemas import MissionQuota

DAILY_LIMITS: dict[Tier, int] = {"free": 1, "premium": 10}
# The shortest local day, at the start of daylight saving time.
MIN_QUOTA_DAY = timedelta(hours=23)

LATEST_DAY_QUERY = (
    select(Participant.quota_resets_at, func.count())
    .where(Participant.user_id == bindparam("user_id"), Participant.quota_resets_at.is_not(None))
    .group_by(Participant.quota_resets_at)
    .order_by(Participant.quota_resets_at.desc())
    .limit(1)
)


async def get_quota(database: AsyncSession, user: User, now: datetime) -> MissionQuota:
    """A quota day ends at the local midnight of its first call, whatever the zone becomes."""
    latest_day = (await database.execute(LATEST_DAY_QUERY, {"user_id": user.id})).first()
    latest_reset, used_count = latest_day or (None, 0)
    resets_at = get_next_local_midnight(now, user.time_zone)
    if latest_reset and latest_reset > now:
        resets_at = latest_reset
    elif latest_reset:
        resets_at, used_count = max(resets_at, latest_reset + MIN_QUOTA_DAY), 0
    tier = user.get_tier(now)
    limit = DAILY_LIMITS[tier]
    return MissionQuota(
        tier=tier, limit=limit, remaining=max(0, limit - used_count), resets_at=resets_at
    )
