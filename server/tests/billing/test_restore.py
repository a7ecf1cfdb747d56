from dev.fake_store import BILLING_PERIOD
from tests.support.billing import (
    STORE_ACCOUNT,
    get_tier,
    restore_receipts,
    send_restore,
)
from tests.support.learner import get_error


async def test_no_receipts_is_nothing_to_restore(learner):
    result = await restore_receipts(learner)

    assert (result["outcome"], result["tier"]) == ("nothingToRestore", "free")


async def test_an_active_receipt_is_restored_beside_an_unknown_one(learner, receipt):
    result = await restore_receipts(learner, "unknown", receipt)

    assert (result["outcome"], result["tier"]) == ("active", "premium")


async def test_an_expired_receipt_is_nothing_to_restore(learner, receipt, store, clock):
    store.apply_event(STORE_ACCOUNT, "cancel")
    clock.advance_time(BILLING_PERIOD)

    assert (await restore_receipts(learner, receipt))["outcome"] == "nothingToRestore"


async def test_a_pending_payment_is_reported(learner, store):
    store.payment_outcome = "pending"

    result = await restore_receipts(learner, store.buy_premium(STORE_ACCOUNT).receipt)

    assert (result["outcome"], result["tier"]) == ("pending", "free")


async def test_a_store_outage_is_not_nothing_to_restore(learner, receipt, store):
    store.is_reachable = False

    assert get_error(await send_restore(learner, receipt)) == (503, "store_unreachable")


async def test_a_subscription_of_another_account_is_not_moved(subscriber, other_learner, receipt):
    response = await send_restore(other_learner, receipt)

    assert get_error(response) == (409, "purchase_in_use")
    assert (await get_tier(subscriber), await get_tier(other_learner)) == ("premium", "free")


async def test_the_subscription_of_a_deleted_account_is_restored_with_its_expiry(
    subscriber, other_learner, receipt
):
    expected_expiry = (await subscriber.get("/me"))["premiumUntil"]
    await subscriber.delete_account()

    result = await restore_receipts(other_learner, receipt)

    assert (result["outcome"], result["premiumUntil"]) == ("active", expected_expiry)
