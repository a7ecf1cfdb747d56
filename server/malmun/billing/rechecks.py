"""Finds renewals, refunds and settled payments without the app."""

from collections.abc import Sequence
from contextlib import suppress
from datetime import datetime, timedelta

import structlog
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from malmun.accounts.errors import InvalidTokenError
from malmun.billing.models import Purchase
from malmun.billing.subscriptions import record_verification, request_verification
from malmun.core.clock import Clock
from malmun.integrations.purchase_verifier import (
    InvalidReceiptError,
    PurchaseVerifier,
    StoreUnreachableError,
)

# A claim expires after this long, which also retries a failed check.
RETRY_INTERVAL = timedelta(minutes=10)
# With STORE_TIMEOUT_SECONDS, a batch ends within RETRY_INTERVAL.
BATCH_SIZE = 20

logger = structlog.get_logger()


async def recheck_due_purchases(
    database: AsyncSession, verifier: PurchaseVerifier, clock: Clock
) -> None:
    while purchases := await claim_due_purchases(database, clock.get_time()):
        for purchase in purchases:
            await recheck_purchase(database, verifier, purchase, clock.get_time())


async def claim_due_purchases(database: AsyncSession, now: datetime) -> Sequence[Purchase]:
    """Commits, so that no connection is held while the store responds."""
    result = await database.scalars(
        select(Purchase)
        .where(Purchase.next_check_at <= now)
        .order_by(Purchase.next_check_at)
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
        .execution_options(populate_existing=True)
    )
    purchases = result.all()
    for purchase in purchases:
        purchase.next_check_at = now + RETRY_INTERVAL
    await database.commit()
    return purchases


async def recheck_purchase(
    database: AsyncSession, verifier: PurchaseVerifier, purchase: Purchase, now: datetime
) -> None:
    try:
        verification = await request_verification(verifier, purchase.store, purchase.receipt, now)
    except StoreUnreachableError:
        logger.warning("store_unreachable", purchase_id=str(purchase.id))
    except InvalidReceiptError:
        # A misconfigured verifier must not end a paid period. Only `revoked` does that.
        logger.warning("stored_receipt_refused", purchase_id=str(purchase.id))
        if purchase.get_status(now) != "active":
            await database.execute(
                update(Purchase)
                # The app may have sent a valid receipt while the store responded.
                .where(Purchase.id == purchase.id, Purchase.verified_at == purchase.verified_at)
                .values(next_check_at=None)
            )
    else:
        # The account can be deleted while the store responds.
        with suppress(InvalidTokenError):
            await record_verification(database, purchase.user_id, verification)
    await database.commit()
