"""The fake store over HTTP, for the dev app's BillingClient and for end-to-end tests."""

from http import HTTPStatus

from fastapi import APIRouter

from dev.fake_store import FakeStore, PaymentOutcome, StoreEvent
from malmun.core.schemas import Schema


class StoreScript(Schema):
    payment_outcome: PaymentOutcome = "purchased"
    is_reachable: bool = True


class Payment(Schema):
    status: PaymentOutcome
    receipt: str | None = None


class ReceiptEntry(Schema):
    receipt: str
    is_finished: bool


def apply_store_script(store: FakeStore, script: StoreScript) -> None:
    store.payment_outcome = script.payment_outcome
    store.is_reachable = script.is_reachable


def create_store_router(store: FakeStore) -> APIRouter:
    router = APIRouter(prefix="/dev/store")

    @router.post("/script", status_code=HTTPStatus.NO_CONTENT)
    async def script_store(body: StoreScript) -> None:
        apply_store_script(store, body)

    @router.post("/accounts/{store_account}/payments")
    async def buy_premium(store_account: str) -> Payment:
        subscription = store.buy_premium(store_account)
        if subscription is None:
            return Payment(status="declined")
        is_pending = subscription.payment_status == "pending"
        return Payment(
            status="pending" if is_pending else "purchased", receipt=subscription.receipt
        )

    @router.get("/accounts/{store_account}/receipts")
    async def list_receipts(store_account: str) -> list[ReceiptEntry]:
        return list(map(ReceiptEntry.model_validate, store.list_subscriptions(store_account)))

    @router.post("/accounts/{store_account}/events/{event}", status_code=HTTPStatus.NO_CONTENT)
    async def apply_event(store_account: str, event: StoreEvent) -> None:
        store.apply_event(store_account, event)

    @router.post("/receipts/{receipt}/finish", status_code=HTTPStatus.NO_CONTENT)
    async def finish_purchase(receipt: str) -> None:
        store.finish_purchase(receipt)

    return router
