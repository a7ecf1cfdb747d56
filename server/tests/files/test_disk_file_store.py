from uuid import uuid4

import pytest

from malmun.integrations.file_store import DiskFileStore, StorageUnavailableError
from tests.support.disk import limit_file_size

KEY = uuid4()


async def test_a_saved_file_is_read_back_from_a_new_private_directory(tmp_path):
    store = DiskFileStore(tmp_path / "files")

    await store.save_file(KEY, b"audio")

    assert await store.read_file(KEY) == b"audio"
    assert (tmp_path / "files").stat().st_mode & 0o077 == 0


async def test_deleting_twice_succeeds_and_leaves_no_file(tmp_path):
    store = DiskFileStore(tmp_path)
    await store.save_file(KEY, b"audio")

    for _ in range(2):
        await store.delete_file(KEY)

    with pytest.raises(FileNotFoundError):
        await store.read_file(KEY)


async def test_a_write_that_fails_midway_leaves_no_partial_file(tmp_path):
    with limit_file_size(1024), pytest.raises(StorageUnavailableError):
        await DiskFileStore(tmp_path).save_file(KEY, bytes(100_000))

    assert list(tmp_path.iterdir()) == []
