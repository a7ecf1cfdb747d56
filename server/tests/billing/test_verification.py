import asyncio
from dataclasses import replace
from datetime import datetime, timedelta

import pytest

from dev.fake_store import BILLING_PERIOD
from malmun.billing import subscriptions
from malmun.billing.schemas import MAX_RECEIPT_LENGTH
from malmun.billing.service import PURCHASE_LIMIT
from tests.support.billing import (
    STORE_ACCOUNT,
    get_tier,
    send_receipt,
    send_restore,
    verify_receipt,
)
from tests.support.learner import create_learner, get_error


async def test_a_paid_receipt_grants_premium_until_the_expiry_of_the_store(learner, store):
    subscription = store.buy_premium(STORE_ACCOUNT)

    result = await verify_receipt(learner, subscription.receipt)

    assert (result["outcome"], result["tier"]) == ("active", "premium")
    assert datetime.fromisoformat(result["premiumUntil"]) == subscription.expires_at
    assert await get_tier(learner) == "premium"


async def test_the_advertised_mission_limit_is_the_limit_of_the_lobby(subscriber):
    limits = (await subscriber.get("/purchases"))["dailyMissionLimits"]

    assert limits == {"free": 1, "premium": 10}
    assert (await subscriber.get("/missions"))["quota"]["limit"] == limits["premium"]


async def test_a_replayed_receipt_extends_nothing(learner, receipt, clock):
    first_result = await verify_receipt(learner, receipt)
    clock.advance_time(timedelta(days=10))

    assert await verify_receipt(learner, receipt) == first_result


async def test_concurrent_replays_all_succeed_with_one_expiry(learner, receipt):
    results = await asyncio.gather(*(verify_receipt(learner, receipt) for _ in range(5)))

    assert {result["tier"] for result in results} == {"premium"}
    assert len({result["premiumUntil"] for result in results}) == 1


async def test_a_receipt_of_another_account_is_refused(subscriber, other_learner, receipt):
    response = await send_receipt(other_learner, receipt)

    assert get_error(response) == (409, "purchase_in_use")
    assert (await get_tier(subscriber), await get_tier(other_learner)) == ("premium", "free")


async def test_a_new_payment_moves_an_ended_subscription_to_its_account(
    subscriber, other_learner, receipt, store
):
    store.apply_event(STORE_ACCOUNT, "refund")
    await verify_receipt(subscriber, receipt)
    store.apply_event(STORE_ACCOUNT, "approve")

    await verify_receipt(other_learner, receipt)

    assert (await get_tier(subscriber), await get_tier(other_learner)) == ("free", "premium")


async def test_an_ended_subscription_is_not_moved_without_a_new_payment(
    subscriber, other_learner, receipt, store
):
    store.apply_event(STORE_ACCOUNT, "refund")
    await verify_receipt(subscriber, receipt)

    response = await send_receipt(other_learner, receipt)

    assert get_error(response) == (409, "purchase_in_use")


async def test_concurrent_claims_grant_one_account(client, receipt):
    learners = [await create_learner(client) for _ in range(5)]

    responses = await asyncio.gather(*(send_receipt(learner, receipt) for learner in learners))

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409, 409]
    assert [await get_tier(learner) for learner in learners].count("premium") == 1


async def test_a_pending_payment_grants_nothing(learner, store):
    store.payment_outcome = "pending"

    result = await verify_receipt(learner, store.buy_premium(STORE_ACCOUNT).receipt)

    assert (result["outcome"], result["tier"], result["premiumUntil"]) == ("pending", "free", None)


async def test_an_expired_receipt_grants_nothing(learner, receipt, store, clock):
    store.apply_event(STORE_ACCOUNT, "cancel")
    clock.advance_time(BILLING_PERIOD)

    result = await verify_receipt(learner, receipt)

    assert (result["outcome"], result["tier"]) == ("expired", "free")


async def test_a_refund_leaves_the_other_subscription_of_the_account(subscriber, store):
    second_receipt = store.buy_premium("second").receipt
    store.apply_event("second", "refund")

    result = await verify_receipt(subscriber, second_receipt)

    assert (result["outcome"], result["tier"]) == ("revoked", "premium")
    assert result["subscription"]["status"] == "active"


async def test_a_slow_response_does_not_undo_a_refund(learner, receipt, store, monkeypatch):
    paid_subscription = await store.verify_receipt("appStore", receipt)

    async def respond_after_refund(*_):
        monkeypatch.undo()
        store.apply_event(STORE_ACCOUNT, "refund")
        await verify_receipt(learner, receipt)
        return paid_subscription

    monkeypatch.setattr(store, "verify_receipt", respond_after_refund)

    assert (await verify_receipt(learner, receipt))["tier"] == "free"


async def test_an_unknown_receipt_is_refused(learner):
    assert get_error(await send_receipt(learner, "unknown")) == (422, "invalid_receipt")


@pytest.mark.parametrize("text", [" ", "a\0b", "a" * (MAX_RECEIPT_LENGTH + 1)], ids=len)
async def test_a_malformed_receipt_is_refused(learner, text):
    assert get_error(await send_receipt(learner, text)) == (422, "invalid_request")


async def test_a_receipt_is_accepted_after_a_store_outage(learner, receipt, store):
    store.is_reachable = False
    response = await send_receipt(learner, receipt)
    store.is_reachable = True

    assert get_error(response) == (503, "store_unreachable")
    assert (await verify_receipt(learner, receipt))["tier"] == "premium"


async def test_a_store_that_never_responds_times_out(learner, receipt, store, monkeypatch):
    monkeypatch.setattr(subscriptions, "STORE_TIMEOUT_SECONDS", 0)
    monkeypatch.setattr(store, "verify_receipt", lambda *_: asyncio.Event().wait())

    assert get_error(await send_receipt(learner, receipt)) == (503, "store_unreachable")


async def test_store_requests_are_rate_limited(learner):
    for _ in range(PURCHASE_LIMIT.max_per_account):
        await send_restore(learner)

    assert get_error(await send_restore(learner)) == (429, "rate_limited")


@pytest.mark.parametrize("send_request", [send_receipt, send_restore])
async def test_without_a_verifier_nothing_is_granted(app, learner, receipt, send_request):
    app.state.services = replace(app.state.services, purchase_verifier=None)

    response = await send_request(learner, receipt)

    membership = await learner.get("/purchases")
    assert get_error(response) == (503, "purchases_unavailable")
    assert (membership["tier"], membership["canPurchase"]) == ("free", False)
