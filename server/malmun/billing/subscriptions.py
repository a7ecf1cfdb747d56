"""Copies a subscription's state from its store. Only this module writes `premium_until`."""

import asyncio
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.errors import InvalidTokenError
from malmun.accounts.models import User
from malmun.billing.models import Purchase
from malmun.integrations.purchase_verifier import (
    PurchaseVerifier,
    StoreName,
    StoreSubscription,
    StoreUnreachableError,
)

# Below the app's request timeout of 15 s.
STORE_TIMEOUT_SECONDS = 10
# The longest time that a refund goes unnoticed.
ACTIVE_CHECK_INTERVAL = timedelta(hours=6)
UNPAID_CHECK_INTERVAL = timedelta(minutes=30)
# A check this long before the expiry finds an early renewal, so the tier has no gap.
RENEWAL_LEAD_TIME = timedelta(minutes=30)


@dataclass(frozen=True)
class Verification:
    store: StoreName
    receipt: str
    subscription: StoreSubscription
    started_at: datetime


async def request_verification(
    verifier: PurchaseVerifier, store: StoreName, receipt: str, now: datetime
) -> Verification:
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SECONDS):
            return Verification(store, receipt, await verifier.verify_receipt(store, receipt), now)
    except TimeoutError as error:
        raise StoreUnreachableError(
            f"{store} did not respond in {STORE_TIMEOUT_SECONDS} seconds"
        ) from error


def get_next_check_time(subscription: StoreSubscription, now: datetime) -> datetime | None:
    expires_at = subscription.expires_at
    if subscription.payment_status == "revoked":
        return None
    if subscription.payment_status == "pending":
        return now + UNPAID_CHECK_INTERVAL
    if expires_at is None or expires_at <= now:
        # `will_renew` stays true while the store retries a failed renewal payment.
        return now + UNPAID_CHECK_INTERVAL if subscription.will_renew else None
    lead_time = RENEWAL_LEAD_TIME if expires_at - now > RENEWAL_LEAD_TIME else timedelta()
    return min(now + ACTIVE_CHECK_INTERVAL, expires_at - lead_time)


async def record_verification(
    database: AsyncSession, user_id: UUID, verification: Verification
) -> Purchase:
    """Returns the subscription's row, which is unchanged if another user owns it. Commits."""
    user = await database.get(
        User, user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if user is None:
        raise InvalidTokenError("account was deleted")

    purchase = await upsert_purchase(database, user_id, verification)
    if purchase.user_id == user_id:
        # The store's date is copied and never added to, so a replayed receipt extends nothing.
        user.premium_until = await database.scalar(
            select(func.max(Purchase.expires_at)).where(
                Purchase.user_id == user_id, Purchase.payment_status == "paid"
            )
        )
    await database.commit()
    return purchase


async def upsert_purchase(
    database: AsyncSession, user_id: UUID, verification: Verification
) -> Purchase:
    subscription = verification.subscription
    key = {"store": verification.store, "subscription_id": subscription.id}
    state = {
        "receipt": verification.receipt,
        "payment_status": subscription.payment_status,
        "expires_at": subscription.expires_at,
        "will_renew": subscription.will_renew,
        "verified_at": verification.started_at,
        "next_check_at": get_next_check_time(subscription, verification.started_at),
    }
    is_claimable = Purchase.user_id == user_id
    if state["next_check_at"] is not None:
        # A store can reuse the id of an ended subscription for a new payment by another account.
        is_claimable |= Purchase.next_check_at.is_(None)
    # The unique key decides between concurrent claims. A slow response never replaces a later one.
    await database.execute(
        insert(Purchase)
        .values(user_id=user_id, **key, **state)
        .on_conflict_do_update(
            index_elements=list(key),
            set_={"user_id": user_id, **state},
            where=is_claimable & (Purchase.verified_at <= verification.started_at),
        )
    )
    query = select(Purchase).filter_by(**key).execution_options(populate_existing=True)
    return (await database.scalars(query)).one()
