import asyncio
from collections.abc import AsyncGenerator, Iterator
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import BinaryIO
from uuid import uuid4

import aiofiles
import aiofiles.os

from belfry.adapters.storage_common import CHUNK_BYTES, StorageUnavailableError
from belfry.core.errors import NotFoundError


@contextmanager
def convert_disk_errors(key: str) -> Iterator[None]:
    try:
        yield
    except OSError as error:
        raise StorageUnavailableError(f"The disk failed for key={key}: {error.strerror}") from error


class DiskFileStorage:
    def __init__(self, storage_directory: Path) -> None:
        self._storage_directory = storage_directory

    async def save(self, key: str, source: BinaryIO) -> None:
        path = self._storage_directory / key
        partial_path = path.with_name(f"{uuid4()}.part")
        source.seek(0)
        try:
            with convert_disk_errors(key):
                await aiofiles.os.makedirs(path.parent, exist_ok=True)
                async with aiofiles.open(partial_path, "wb") as file:
                    while chunk := await asyncio.to_thread(source.read, CHUNK_BYTES):
                        await file.write(chunk)
                await aiofiles.os.replace(partial_path, path)
        finally:
            with suppress(OSError):
                await aiofiles.os.remove(partial_path)

    async def get_size(self, key: str) -> int:
        try:
            return await aiofiles.os.path.getsize(self._storage_directory / key)
        except FileNotFoundError as error:
            raise NotFoundError(f"No file with key={key}") from error

    async def read(self, key: str, byte_range: range) -> AsyncGenerator[bytes]:
        async with aiofiles.open(self._storage_directory / key, "rb") as file:
            await file.seek(byte_range.start)
            for offset in byte_range[::CHUNK_BYTES]:
                yield await file.read(min(CHUNK_BYTES, byte_range.stop - offset))

    async def delete(self, key: str) -> None:
        with convert_disk_errors(key), suppress(FileNotFoundError):
            await aiofiles.os.remove(self._storage_directory / key)
