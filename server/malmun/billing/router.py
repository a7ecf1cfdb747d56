from fastapi import APIRouter

from malmun.accounts.dependencies import CurrentCaller
from malmun.billing import service
from malmun.billing.schemas import Membership, PurchaseResult, RestoreRequest, VerifyRequest
from malmun.core.dependencies import AppServices, Database

router = APIRouter(prefix="/purchases", tags=["billing"])


@router.get("")
async def get_membership(
    database: Database, services: AppServices, caller: CurrentCaller
) -> Membership:
    return await service.get_membership(database, services.purchase_verifier, caller)


@router.post("/verify")
async def verify_purchase(
    body: VerifyRequest, database: Database, services: AppServices, caller: CurrentCaller
) -> PurchaseResult:
    """Binds the subscription to the caller and copies its state. A repeat extends nothing."""
    return await service.verify_purchase(database, services.purchase_verifier, caller, body)


@router.post("/restore")
async def restore_purchases(
    body: RestoreRequest, database: Database, services: AppServices, caller: CurrentCaller
) -> PurchaseResult:
    """Verifies each receipt. The outcome is `active`, `pending` or `nothingToRestore`."""
    return await service.restore_purchases(database, services.purchase_verifier, caller, body)
