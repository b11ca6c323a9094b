from collections.abc import AsyncIterator
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os

from belfry.core.settings import Settings

CHUNK_BYTES = 256 * 1024


class FileStorage(Protocol):
    async def save(self, key: str, chunks: AsyncIterator[bytes]) -> None: ...

    def read(self, key: str) -> AsyncIterator[bytes]: ...


class DiskFileStorage:
    def __init__(self, storage_directory: Path) -> None:
        self._storage_directory = storage_directory

    async def save(self, key: str, chunks: AsyncIterator[bytes]) -> None:
        path = self._storage_directory / key
        await aiofiles.os.makedirs(path.parent, exist_ok=True)
        async with aiofiles.open(path, "wb") as file:
            async for chunk in chunks:
                await file.write(chunk)

    async def read(self, key: str) -> AsyncIterator[bytes]:
        async with aiofiles.open(self._storage_directory / key, "rb") as file:
            while chunk := await file.read(CHUNK_BYTES):
                yield chunk


def create_file_storage(settings: Settings) -> FileStorage:
    assert settings.storage_directory is not None
    return DiskFileStorage(settings.storage_directory)
