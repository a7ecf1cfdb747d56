"""The current time, and its conversion to a learner's calendar."""

from datetime import UTC, date, datetime, time, timedelta
from math import ceil
from typing import Protocol
from zoneinfo import ZoneInfo


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(ZoneInfo(time_zone)).date()


def get_next_local_midnight(instant: datetime, time_zone: str, day_count: int = 1) -> datetime:
    """The start of the local day that is `day_count` days after the day of `instant`."""
    next_date = get_local_date(instant, time_zone) + timedelta(days=day_count)
    return datetime.combine(next_date, time.min, ZoneInfo(time_zone)).astimezone(UTC)


def get_seconds_until_next_day(instant: datetime, time_zone: str) -> int:
    return ceil((get_next_local_midnight(instant, time_zone) - instant).total_seconds())


def clamp_device_time(device_time: datetime | None, earliest: datetime, now: datetime) -> datetime:
    """A device's clock can be wrong, so its time is held between `earliest` and `now`."""
    return min(max(device_time or now, earliest), now)
