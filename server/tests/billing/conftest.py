from dataclasses import replace

import pytest

from dev.fake_store import FakeStore
from malmun.core.runtime import get_runtime
from malmun.jobs import JOBS, recheck_purchases, run_job
from tests.support.billing import STORE_ACCOUNT, verify_receipt


@pytest.fixture
def store(clock):
    return FakeStore(clock)


@pytest.fixture
def services(services, store):
    return replace(services, purchase_verifier=store)


@pytest.fixture
def receipt(store):
    """The receipt of a paid subscription that no account has verified."""
    return store.buy_premium(STORE_ACCOUNT).receipt


@pytest.fixture
async def subscriber(learner, receipt):
    await verify_receipt(learner, receipt)
    return learner


@pytest.fixture
def run_rechecks(app):
    job = next(job for job in JOBS if job.action is recheck_purchases)
    return lambda: run_job(job, get_runtime(app))
