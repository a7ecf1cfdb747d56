from tests.support.learner import get_body

STORE_ACCOUNT = "mina"


async def send_receipt(learner, receipt):
    body = {"store": "appStore", "receipt": receipt}
    return await learner.request("POST", "/purchases/verify", json=body)


async def send_restore(learner, *receipts):
    body = {"store": "appStore", "receipts": receipts}
    return await learner.request("POST", "/purchases/restore", json=body)


async def verify_receipt(learner, receipt):
    return get_body(await send_receipt(learner, receipt))


async def restore_receipts(learner, *receipts):
    return get_body(await send_restore(learner, *receipts))


async def get_tier(learner):
    return (await learner.get("/me"))["tier"]
