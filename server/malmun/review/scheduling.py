"""When a saved item is due again."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from typing import Literal

Grade = Literal["gotIt", "again"]

MIN_INTERVAL_DAYS = 1
MAX_INTERVAL_DAYS = 3650
MIN_EASE = Decimal("1.3")
MAX_EASE = Decimal("3.0")
EASE_INCREASE = Decimal("0.1")
EASE_DECREASE = Decimal("0.2")


@dataclass(frozen=True)
class Schedule:
    interval_days: int
    ease: float


INITIAL_SCHEDULE = Schedule(interval_days=1, ease=2.5)


def apply_grade(schedule: Schedule, grade: Grade) -> Schedule:
    # Decimal, because 25 * 2.3 is 57.49999999999999 in binary floating point.
    ease = Decimal(str(schedule.ease))
    if grade == "again":
        return Schedule(MIN_INTERVAL_DAYS, float(max(MIN_EASE, ease - EASE_DECREASE)))
    interval_days = int((schedule.interval_days * ease).to_integral_value(ROUND_HALF_UP))
    return Schedule(
        min(MAX_INTERVAL_DAYS, max(MIN_INTERVAL_DAYS, interval_days)),
        float(min(MAX_EASE, ease + EASE_INCREASE)),
    )
