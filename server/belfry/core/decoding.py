"""What the decoders of uploaded files share."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from io import SEEK_END
from typing import BinaryIO, TypeVar

from belfry.core.errors import InvalidInputError, PayloadTooLargeError
from belfry.core.limits import MAX_ATTACHMENT_BYTES

# A decoded image takes up to 256 MB, so the thread count is what bounds the process's memory.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="decoder")

Result = TypeVar("Result")


class UnsupportedFileError(InvalidInputError):
    default_code = "unsupported_file_type"


class DamagedFileError(InvalidInputError):
    default_code = "damaged_file"


def measure_upload(source: BinaryIO) -> int:
    """Return the size of `source` in bytes. Raise PayloadTooLargeError if it is over the limit."""
    size_bytes = source.seek(0, SEEK_END)
    if size_bytes > MAX_ATTACHMENT_BYTES:
        raise PayloadTooLargeError(
            f"Upload size_bytes={size_bytes} exceeds MAX_ATTACHMENT_BYTES={MAX_ATTACHMENT_BYTES}"
        )
    return size_bytes


async def run_decoder(decode: Callable[[], Result]) -> Result:
    return await asyncio.get_running_loop().run_in_executor(DECODER_POOL, decode)
