"""The caller's membership, and the receipts that change it."""

import asyncio
from datetime import datetime, timedelta
from typing import get_args

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.caller import Caller, enforce_caller_limit
from malmun.billing.errors import PurchaseInUseError, PurchasesUnavailableError
from malmun.billing.models import Purchase, PurchaseStatus
from malmun.billing.schemas import (
    Membership,
    MissionLimits,
    PurchaseOutcome,
    PurchaseResult,
    RestoreRequest,
    Subscription,
    VerifyRequest,
)
from malmun.billing.subscriptions import Verification, record_verification, request_verification
from malmun.core.rate_limits import RateLimit
from malmun.integrations.purchase_verifier import InvalidReceiptError, PurchaseVerifier
from malmun.missions.quota import DAILY_LIMITS

PURCHASE_LIMIT = RateLimit(
    "purchase", timedelta(minutes=10), max_per_account=30, max_per_address=600
)
# From the most to the least relevant to the learner.
STATUS_ORDER: tuple[PurchaseStatus, ...] = get_args(PurchaseStatus)


async def get_membership(
    database: AsyncSession, verifier: PurchaseVerifier | None, caller: Caller
) -> Membership:
    purchases = await database.scalars(
        select(Purchase)
        .where(Purchase.user_id == caller.user.id)
        .order_by(Purchase.expires_at.desc().nulls_last())
    )
    subscriptions = [build_subscription(purchase, caller.now) for purchase in purchases]
    return Membership(
        user_id=caller.user.id,
        tier=caller.user.get_tier(caller.now),
        premium_until=caller.user.premium_until,
        subscription=min(
            subscriptions, key=lambda item: STATUS_ORDER.index(item.status), default=None
        ),
        can_purchase=verifier is not None,
        daily_mission_limits=MissionLimits.model_validate(DAILY_LIMITS),
    )


def build_subscription(purchase: Purchase, now: datetime) -> Subscription:
    return Subscription(
        store=purchase.store, status=purchase.get_status(now), will_renew=purchase.will_renew
    )


async def verify_purchase(
    database: AsyncSession, verifier: PurchaseVerifier | None, caller: Caller, body: VerifyRequest
) -> PurchaseResult:
    verifier = await authorize_store_request(database, verifier, caller)
    verification = await request_verification(verifier, body.store, body.receipt, caller.now)
    purchase = await record_verification(database, caller.user.id, verification)
    if purchase.user_id != caller.user.id:
        raise PurchaseInUseError("receipt belongs to another account")
    return await build_result(database, verifier, caller, purchase.get_status(caller.now))


async def restore_purchases(
    database: AsyncSession, verifier: PurchaseVerifier | None, caller: Caller, body: RestoreRequest
) -> PurchaseResult:
    verifier = await authorize_store_request(database, verifier, caller)
    purchases = [
        await record_verification(database, caller.user.id, verification)
        for verification in await verify_valid_receipts(verifier, body, caller.now)
    ]
    # Each entry is a status and whether the caller owns that purchase.
    found = {(item.get_status(caller.now), item.user_id == caller.user.id) for item in purchases}
    if ("active", True) in found:
        return await build_result(database, verifier, caller, "active")
    if ("pending", True) in found:
        return await build_result(database, verifier, caller, "pending")
    if ("active", False) in found:
        raise PurchaseInUseError("the active subscription belongs to another account")
    return await build_result(database, verifier, caller, "nothingToRestore")


async def verify_valid_receipts(
    verifier: PurchaseVerifier, body: RestoreRequest, now: datetime
) -> list[Verification]:
    """Skips refused receipts: a store account can hold ones that the store no longer knows."""

    async def verify_if_valid(receipt: str) -> Verification | None:
        try:
            return await request_verification(verifier, body.store, receipt, now)
        except InvalidReceiptError:
            return None

    verifications = await asyncio.gather(*map(verify_if_valid, set(body.receipts)))
    return [verification for verification in verifications if verification]


async def authorize_store_request(
    database: AsyncSession, verifier: PurchaseVerifier | None, caller: Caller
) -> PurchaseVerifier:
    if verifier is None:
        raise PurchasesUnavailableError("the server has no PurchaseVerifier")
    await enforce_caller_limit(database, PURCHASE_LIMIT, caller)
    return verifier


async def build_result(
    database: AsyncSession, verifier: PurchaseVerifier, caller: Caller, outcome: PurchaseOutcome
) -> PurchaseResult:
    membership = await get_membership(database, verifier, caller)
    return PurchaseResult(**dict(membership), outcome=outcome)
