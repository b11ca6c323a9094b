from collections.abc import AsyncGenerator
from typing import BinaryIO, Protocol

from belfry.adapters.disk_storage import DiskFileStorage
from belfry.adapters.s3_storage import S3FileStorage
from belfry.core.settings import Settings


class FileStorage(Protocol):
    """`key` is a relative path that the server generates; it never contains a user's text."""

    async def save(self, key: str, source: BinaryIO) -> None:
        """Store all of `source`, or store nothing and raise StorageUnavailableError."""

    async def get_size(self, key: str) -> int:
        """Raise NotFoundError if `key` is not stored."""

    def read(self, key: str, byte_range: range) -> AsyncGenerator[bytes]:
        """Yield the non-empty `byte_range` of a stored file, in chunks of bounded size."""

    async def delete(self, key: str) -> None:
        """Do nothing if `key` is not stored."""


def create_file_storage(settings: Settings) -> FileStorage:
    if settings.storage_directory is not None:
        return DiskFileStorage(settings.storage_directory)
    assert settings.s3_bucket is not None
    return S3FileStorage(settings.s3_bucket)
