"""The transfer rate, and when a can-do is achieved."""

from math import ceil

MIN_TRANSFER_SUCCESSES = 3
MIN_SUCCESS_PERCENT = 60


def count_required_successes(success_count: int, try_count: int) -> int:
    """The least number of successes that meets both minimums, given the failures so far."""
    failure_count = try_count - success_count
    for_rate = ceil(failure_count * MIN_SUCCESS_PERCENT / (100 - MIN_SUCCESS_PERCENT))
    return max(MIN_TRANSFER_SUCCESSES, for_rate)


def is_can_do_achieved(success_count: int, try_count: int) -> bool:
    return success_count >= count_required_successes(success_count, try_count)


def compute_transfer_rate(success_count: int, try_count: int) -> int | None:
    """A percentage, rounded down so that a rate under the minimum never shows as 60."""
    return 100 * success_count // try_count if try_count else None
