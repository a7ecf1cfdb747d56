"""Where uploaded audio is kept."""

import asyncio
import os
from contextlib import suppress
from pathlib import Path
from typing import Protocol
from uuid import UUID

import aiofiles
import aiofiles.os

from malmun.core.errors import DomainError

PRIVATE_DIRECTORY_MODE = 0o700


class StorageUnavailableError(DomainError):
    status_code = 507
    code = "storage_unavailable"


class FileStore(Protocol):
    async def save_file(self, key: UUID, content: bytes) -> None:
        """Raises StorageUnavailableError, and stores nothing, if `content` cannot be written."""

    async def read_file(self, key: UUID) -> bytes:
        """Raises FileNotFoundError if no file has `key`."""

    async def delete_file(self, key: UUID) -> None:
        """Succeeds if no file has `key`. Raises OSError if the file remains."""


class DiskFileStore:
    def __init__(self, directory: Path) -> None:
        self._directory = directory

    async def save_file(self, key: UUID, content: bytes) -> None:
        try:
            await aiofiles.os.makedirs(self._directory, PRIVATE_DIRECTORY_MODE, exist_ok=True)
            async with aiofiles.open(self._get_path(key), "wb") as file:
                await file.write(content)
                # The caller commits a row that names the file, so it must survive a power loss.
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
        except OSError as error:
            with suppress(OSError):
                await self.delete_file(key)
            raise StorageUnavailableError(f"cannot store the file: {error.strerror}") from error

    async def read_file(self, key: UUID) -> bytes:
        async with aiofiles.open(self._get_path(key), "rb") as file:
            return await file.read()

    async def delete_file(self, key: UUID) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._get_path(key))

    def _get_path(self, key: UUID) -> Path:
        return self._directory / str(key)
