import asyncio
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import pytest
from structlog.testing import capture_logs

from dev.fake_store import BILLING_PERIOD
from malmun.billing.rechecks import RETRY_INTERVAL
from malmun.billing.subscriptions import (
    ACTIVE_CHECK_INTERVAL,
    RENEWAL_LEAD_TIME,
    UNPAID_CHECK_INTERVAL,
    get_next_check_time,
)
from malmun.integrations.purchase_verifier import InvalidReceiptError, StoreSubscription
from tests.support.billing import STORE_ACCOUNT, get_tier, verify_receipt

NOW = datetime(2027, 3, 10, tzinfo=UTC)


@pytest.mark.parametrize(
    ("payment_status", "remaining_time", "will_renew", "expected_delay"),
    [
        ("paid", timedelta(days=20), True, ACTIVE_CHECK_INTERVAL),
        ("paid", timedelta(hours=2), True, timedelta(hours=2) - RENEWAL_LEAD_TIME),
        ("paid", RENEWAL_LEAD_TIME, True, RENEWAL_LEAD_TIME),
        ("paid", timedelta(), True, UNPAID_CHECK_INTERVAL),
        ("paid", timedelta(), False, None),
        ("pending", timedelta(), True, UNPAID_CHECK_INTERVAL),
        ("revoked", timedelta(days=20), False, None),
    ],
)
def test_the_next_check_time(payment_status, remaining_time, will_renew, expected_delay):
    subscription = StoreSubscription("id", payment_status, NOW + remaining_time, will_renew)

    assert get_next_check_time(subscription, NOW) == (expected_delay and NOW + expected_delay)


async def test_a_renewal_leaves_no_gap_in_the_tier(subscriber, clock, run_rechecks):
    clock.advance_time(BILLING_PERIOD - RENEWAL_LEAD_TIME)
    await run_rechecks()

    clock.advance_time(timedelta(days=1))

    assert await get_tier(subscriber) == "premium"


async def test_a_cancelled_subscription_lasts_until_its_expiry(
    subscriber, store, clock, run_rechecks
):
    store.apply_event(STORE_ACCOUNT, "cancel")
    clock.advance_time(ACTIVE_CHECK_INTERVAL)
    await run_rechecks()
    cancelled = await subscriber.get("/purchases")

    clock.advance_time(BILLING_PERIOD)

    expired = await subscriber.get("/purchases")
    assert (cancelled["tier"], cancelled["subscription"]["willRenew"]) == ("premium", False)
    assert (expired["tier"], expired["subscription"]["status"]) == ("free", "expired")


async def test_a_refund_ends_premium(subscriber, store, clock, run_rechecks):
    store.apply_event(STORE_ACCOUNT, "refund")
    clock.advance_time(ACTIVE_CHECK_INTERVAL)

    await run_rechecks()

    membership = await subscriber.get("/purchases")
    assert (membership["tier"], membership["subscription"]["status"]) == ("free", "revoked")


async def test_an_approved_payment_grants_premium(learner, store, clock, run_rechecks):
    store.payment_outcome = "pending"
    await verify_receipt(learner, store.buy_premium(STORE_ACCOUNT).receipt)
    store.apply_event(STORE_ACCOUNT, "approve")
    clock.advance_time(UNPAID_CHECK_INTERVAL)

    await run_rechecks()

    assert await get_tier(learner) == "premium"


async def test_a_check_during_an_outage_changes_nothing_and_is_retried(
    subscriber, store, clock, run_rechecks
):
    store.apply_event(STORE_ACCOUNT, "refund")
    store.is_reachable = False
    clock.advance_time(ACTIVE_CHECK_INTERVAL)
    await run_rechecks()
    tier_during_outage = await get_tier(subscriber)

    store.is_reachable = True
    clock.advance_time(RETRY_INTERVAL)
    await run_rechecks()

    assert (tier_during_outage, await get_tier(subscriber)) == ("premium", "free")


async def test_a_refused_stored_receipt_keeps_the_paid_period(
    subscriber, store, clock, run_rechecks
):
    store.verify_receipt = AsyncMock(side_effect=InvalidReceiptError("unknown"))
    clock.advance_time(ACTIVE_CHECK_INTERVAL)

    await run_rechecks()

    assert (store.verify_receipt.await_count, await get_tier(subscriber)) == (1, "premium")


@pytest.mark.usefixtures("subscriber")
async def test_a_refused_receipt_is_not_checked_again_after_its_expiry(store, clock, run_rechecks):
    store.verify_receipt = AsyncMock(side_effect=InvalidReceiptError("unknown"))

    for _ in range(2):
        clock.advance_time(BILLING_PERIOD)
        await run_rechecks()

    assert store.verify_receipt.await_count == 1


async def test_a_slow_refusal_does_not_stop_the_checks_of_a_renewed_subscription(
    subscriber, receipt, store, clock, run_rechecks, monkeypatch
):
    async def refuse_after_verification(*_):
        monkeypatch.undo()
        await verify_receipt(subscriber, receipt)
        raise InvalidReceiptError("unknown")

    monkeypatch.setattr(store, "verify_receipt", refuse_after_verification)
    clock.advance_time(BILLING_PERIOD)
    await run_rechecks()
    store.apply_event(STORE_ACCOUNT, "refund")
    clock.advance_time(ACTIVE_CHECK_INTERVAL)

    await run_rechecks()

    assert await get_tier(subscriber) == "free"


@pytest.mark.usefixtures("subscriber")
async def test_two_workers_check_a_purchase_once(store, clock, run_rechecks):
    store.verify_receipt = AsyncMock(wraps=store.verify_receipt)
    clock.advance_time(ACTIVE_CHECK_INTERVAL)

    await asyncio.gather(run_rechecks(), run_rechecks())

    assert store.verify_receipt.await_count == 1


async def test_an_account_deleted_during_a_check_leaves_no_purchase(
    subscriber, store, clock, connection, run_rechecks
):
    verify_with_store = store.verify_receipt

    async def respond_after_deletion(*arguments):
        await subscriber.delete_account()
        return await verify_with_store(*arguments)

    store.verify_receipt = respond_after_deletion
    clock.advance_time(ACTIVE_CHECK_INTERVAL)

    with capture_logs() as logs:
        await run_rechecks()

    assert "job_failed" not in [log["event"] for log in logs]
    assert connection.exec_driver_sql("SELECT count(*) FROM purchases").scalar() == 0
