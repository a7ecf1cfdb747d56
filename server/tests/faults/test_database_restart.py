import asyncio
from uuid import uuid4

import pytest

from malmun.core.migrations import migrate_database
from tests.faults.database_cluster import find_pg_ctl, run_database_cluster
from tests.support.waiting import wait_until

WRITER_COUNT = 4

pytestmark = pytest.mark.skipif(not find_pg_ctl(), reason="pg_config does not lead to a pg_ctl")


@pytest.fixture(scope="module")
def database_cluster():
    with run_database_cluster() as cluster:
        migrate_database(cluster.database_url)
        yield cluster


@pytest.fixture
def database_url(database_cluster):
    return database_cluster.database_url


class WriteLoad:
    """Saves review items without pause, and records each outcome."""

    def __init__(self, learner):
        self.learner = learner
        self.is_running = True
        self.saved_words = set()
        self.status_codes = set()

    async def save_words(self):
        while self.is_running:
            body = {"front": "cue", "back": uuid4().hex}
            response = await self.learner.request("POST", "/review", json=body)
            self.status_codes.add(response.status_code)
            if response.is_success:
                self.saved_words.add(body["back"])

    async def wait_until_saving(self):
        expected_count = len(self.saved_words) + 2 * WRITER_COUNT
        await wait_until(lambda: len(self.saved_words) >= expected_count)


# "immediate" is a crash: the server recovers from its write-ahead log.
@pytest.mark.parametrize("shutdown_mode", ["fast", "immediate"])
async def test_writes_resume_after_a_restart_and_none_is_lost(
    database_cluster, learner, shutdown_mode
):
    load = WriteLoad(learner)

    async with asyncio.TaskGroup() as task_group:
        for _ in range(WRITER_COUNT):
            task_group.create_task(load.save_words())
        await load.wait_until_saving()
        await asyncio.to_thread(database_cluster.restart_server, shutdown_mode)
        await load.wait_until_saving()
        load.is_running = False

    stored_items = (await learner.get("/review/changes"))["items"]
    assert load.status_codes == {200, 503}
    assert load.saved_words <= {item["back"] for item in stored_items}
