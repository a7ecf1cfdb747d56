"""An app store in memory: the PurchaseVerifier, and what the dev app's BillingClient calls."""

import secrets
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Literal

from malmun.core.clock import Clock
from malmun.integrations.purchase_verifier import (
    InvalidReceiptError,
    PaymentStatus,
    StoreName,
    StoreSubscription,
    StoreUnreachableError,
)

BILLING_PERIOD = timedelta(days=30)
# The store charges a renewal this long before the period ends.
EARLY_RENEWAL_TIME = timedelta(hours=12)

PaymentOutcome = Literal["purchased", "pending", "declined"]
StoreEvent = Literal["approve", "cancel", "refund"]


@dataclass
class FakeSubscription:
    store_account: str
    receipt: str = field(default_factory=secrets.token_urlsafe)
    payment_status: PaymentStatus = "pending"
    expires_at: datetime | None = None
    will_renew: bool = True
    is_finished: bool = False


class FakeStore:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self._subscriptions: dict[str, FakeSubscription] = {}
        self.payment_outcome: PaymentOutcome = "purchased"
        # Affects verification only, so that a payment can succeed and its verification fail.
        self.is_reachable = True

    def buy_premium(self, store_account: str) -> FakeSubscription | None:
        """Returns the account's running subscription, else a new one, or None if declined."""
        for subscription in self.list_subscriptions(store_account):
            if self._is_running(subscription):
                return subscription
        if self.payment_outcome == "declined":
            return None
        subscription = FakeSubscription(store_account)
        self._subscriptions[subscription.receipt] = subscription
        if self.payment_outcome == "purchased":
            self.apply_event(store_account, "approve")
        return subscription

    def list_subscriptions(self, store_account: str) -> list[FakeSubscription]:
        """Newest first."""
        subscriptions = reversed(self._subscriptions.values())
        return [item for item in subscriptions if item.store_account == store_account]

    def apply_event(self, store_account: str, event: StoreEvent) -> None:
        """Changes the account's newest subscription, if it has one."""
        for subscription in self.list_subscriptions(store_account)[:1]:
            self._charge_renewals(subscription)
            subscription.will_renew = event == "approve"
            if event == "approve":
                subscription.payment_status = "paid"
                subscription.expires_at = self._clock.get_time() + BILLING_PERIOD
            elif event == "refund":
                subscription.payment_status = "revoked"

    def finish_purchase(self, receipt: str) -> None:
        self._get_subscription(receipt).is_finished = True

    async def verify_receipt(self, store: StoreName, receipt: str) -> StoreSubscription:
        if not self.is_reachable:
            raise StoreUnreachableError("the fake store is scripted to be unreachable")
        subscription = self._get_subscription(receipt)
        self._charge_renewals(subscription)
        return StoreSubscription(
            id=f"subscription-{receipt}",
            payment_status=subscription.payment_status,
            expires_at=subscription.expires_at,
            will_renew=subscription.will_renew,
        )

    def _get_subscription(self, receipt: str) -> FakeSubscription:
        if receipt not in self._subscriptions:
            raise InvalidReceiptError("the fake store did not issue this receipt")
        return self._subscriptions[receipt]

    def _is_running(self, subscription: FakeSubscription) -> bool:
        if subscription.payment_status == "revoked":
            return False
        expires_at = subscription.expires_at
        return subscription.will_renew or bool(expires_at and expires_at > self._clock.get_time())

    def _charge_renewals(self, subscription: FakeSubscription) -> None:
        if not (subscription.will_renew and subscription.expires_at):
            return
        while subscription.expires_at - EARLY_RENEWAL_TIME <= self._clock.get_time():
            subscription.expires_at += BILLING_PERIOD
