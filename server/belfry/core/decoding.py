"""What the decoders of uploaded files share."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from belfry.core.errors import InvalidInputError

# A decoded image takes up to 256 MB, so the thread count is what bounds the process's memory.
DECODER_POOL = ThreadPoolExecutor(max_workers=2, thread_name_prefix="decoder")

Result = TypeVar("Result")


class UnsupportedFileError(InvalidInputError):
    default_code = "unsupported_file_type"


class DamagedFileError(InvalidInputError):
    default_code = "damaged_file"


async def run_decoder(decode: Callable[[], Result]) -> Result:
    return await asyncio.get_running_loop().run_in_executor(DECODER_POOL, decode)
