from datetime import datetime, timedelta

from malmun.core.clock import SystemClock


class AdjustableClock:
    """Runs at normal speed from wherever it was set."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_time(self) -> datetime:
        return SystemClock().get_time() + self.offset

    def set_time(self, instant: datetime) -> None:
        self.offset = instant - SystemClock().get_time()

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration
