from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from malmun.accounts.models import Tier
from malmun.billing.models import PurchaseStatus
from malmun.core.schemas import CLEANED, Schema
from malmun.integrations.purchase_verifier import StoreName

MAX_RECEIPT_LENGTH = 20_000
MAX_RECEIPT_COUNT = 10

Receipt = Annotated[str, Field(min_length=1, max_length=MAX_RECEIPT_LENGTH), CLEANED]
PurchaseOutcome = PurchaseStatus | Literal["nothingToRestore"]


class VerifyRequest(Schema):
    store: StoreName
    receipt: Receipt


class RestoreRequest(Schema):
    store: StoreName
    receipts: list[Receipt] = Field(max_length=MAX_RECEIPT_COUNT)


class Subscription(Schema):
    store: StoreName
    status: PurchaseStatus
    will_renew: bool


class MissionLimits(Schema):
    free: int
    premium: int


class Membership(Schema):
    user_id: UUID
    tier: Tier
    premium_until: datetime | None
    # The subscription that decides the tier, else a pending one, else the latest.
    subscription: Subscription | None
    # False when the server has no PurchaseVerifier. The app must then take no payment.
    can_purchase: bool
    daily_mission_limits: MissionLimits


class PurchaseResult(Membership):
    outcome: PurchaseOutcome
