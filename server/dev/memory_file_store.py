from dataclasses import dataclass, field
from uuid import UUID


@dataclass
class MemoryFileStore:
    """Loses its files when the process ends."""

    files: dict[UUID, bytes] = field(default_factory=dict)

    async def save_file(self, key: UUID, content: bytes) -> None:
        self.files[key] = content

    async def read_file(self, key: UUID) -> bytes:
        if key not in self.files:
            raise FileNotFoundError(key)
        return self.files[key]

    async def delete_file(self, key: UUID) -> None:
        self.files.pop(key, None)
