"""The current time, and its conversion to a learner's calendar."""

import re
from datetime import UTC, date, datetime, time, timedelta, timezone, tzinfo
from functools import cache
from math import ceil
from typing import Protocol
from zoneinfo import ZoneInfo, available_timezones

# The name of a zone that a phone knows only by its offset: GMT+1, GMT+05:30 or GMT-0330.
OFFSET_PATTERN = re.compile(r"GMT([+-])(0?[0-9]|1[0-4])(?::?([0-5][0-9]))?")

get_iana_names = cache(available_timezones)


class Clock(Protocol):
    def get_time(self) -> datetime: ...


class SystemClock:
    def get_time(self) -> datetime:
        return datetime.now(UTC)


def parse_time_zone(name: str) -> tzinfo:
    """Raises ValueError unless `name` is an IANA name or matches OFFSET_PATTERN."""
    if match := OFFSET_PATTERN.fullmatch(name):
        sign, hours, minutes = match.groups("0")
        offset = timedelta(hours=int(hours), minutes=int(minutes))
        return timezone(offset if sign == "+" else -offset)
    if name not in get_iana_names():
        raise ValueError("expected an IANA name such as Asia/Seoul, or an offset such as GMT+9")
    return ZoneInfo(name)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(parse_time_zone(time_zone)).date()


def get_next_local_midnight(instant: datetime, time_zone: str, day_count: int = 1) -> datetime:
    """The start of the local day that is `day_count` days after the day of `instant`."""
    next_date = get_local_date(instant, time_zone) + timedelta(days=day_count)
    return datetime.combine(next_date, time.min, parse_time_zone(time_zone)).astimezone(UTC)


def get_seconds_until_next_day(instant: datetime, time_zone: str) -> int:
    return ceil((get_next_local_midnight(instant, time_zone) - instant).total_seconds())


def clamp_device_time(device_time: datetime | None, earliest: datetime, now: datetime) -> datetime:
    """A device's clock can be wrong, so its time is held between `earliest` and `now`."""
    return min(max(device_time or now, earliest), now)
