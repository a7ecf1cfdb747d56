"""How the server asks an app store about a receipt. See docs/release.md."""

from dataclasses import dataclass
from datetime import datetime
from typing import Literal, Protocol

from malmun.core.errors import DomainError

StoreName = Literal["appStore", "googlePlay"]
# `revoked` is a refund, or a pending payment that failed.
PaymentStatus = Literal["pending", "paid", "revoked"]


class InvalidReceiptError(DomainError):
    status_code = 422
    code = "invalid_receipt"


class StoreUnreachableError(DomainError):
    status_code = 503
    code = "store_unreachable"


@dataclass(frozen=True)
class StoreSubscription:
    # The same for every receipt and renewal of one subscription.
    id: str
    payment_status: PaymentStatus
    # The end of the paid period, including any grace period. None before the first payment.
    expires_at: datetime | None
    will_renew: bool


class PurchaseVerifier(Protocol):
    async def verify_receipt(self, store: StoreName, receipt: str) -> StoreSubscription:
        """Returns the store's current state of the subscription, however old `receipt` is.

        Raises InvalidReceiptError if `receipt` is not for this app's Premium, and
        StoreUnreachableError if the store gives no verdict.
        """
