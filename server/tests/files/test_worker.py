import asyncio
import os
import signal
import sys
from uuid import uuid4

from sqlalchemy import text

from tests.core.test_startup import VALID_ENVIRONMENT
from tests.support.waiting import wait_until


async def test_the_production_worker_deletes_a_due_file_and_stops_on_sigterm(
    database_url, connection, tmp_path
):
    key = uuid4()
    (tmp_path / str(key)).write_bytes(b"audio")
    connection.execute(text("INSERT INTO file_deletions VALUES (:key, now())"), {"key": key})
    variables = {"DATABASE_URL": database_url, "FILE_STORE_DIRECTORY": str(tmp_path)}

    worker = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "malmun.worker", env=os.environ | VALID_ENVIRONMENT | variables
    )
    try:
        await wait_until(lambda: not (tmp_path / str(key)).exists())
    finally:
        worker.send_signal(signal.SIGTERM)
        exit_code = await worker.wait()

    assert exit_code == 0
