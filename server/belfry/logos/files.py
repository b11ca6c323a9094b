"""A logo's name is a random version and the header's size, so the app can lay it out unloaded."""

import logging
from io import BytesIO
from typing import Literal, get_args
from uuid import uuid4

from belfry.adapters.storage import FileStorage
from belfry.adapters.storage_common import StorageUnavailableError
from belfry.logos.rendering import RenderedLogo

logger = logging.getLogger(__name__)

LOGO_PATH_PREFIX = "/logos/"
LOGO_NAME_PATTERN = r"^[0-9a-f]{32}-[0-9]{1,4}x[0-9]{1,4}$"
LOGO_MIME_TYPE = "image/webp"

LogoVariant = Literal["header", "tile"]


def build_storage_key(logo_name: str, variant: LogoVariant) -> str:
    return f"logos/{logo_name}-{variant}.webp"


async def save_logo_files(storage: FileStorage, logo: RenderedLogo) -> str:
    """Store `logo` under a new name, and return the value for `Church.logo_url`."""
    logo_name = f"{uuid4().hex}-{logo.width}x{logo.height}"
    await storage.save(build_storage_key(logo_name, "tile"), BytesIO(logo.tile))
    await storage.save(build_storage_key(logo_name, "header"), BytesIO(logo.header))
    return LOGO_PATH_PREFIX + logo_name


async def delete_logo_files(storage: FileStorage, logo_url: str) -> None:
    """Log a failure and continue: no church refers to the files any more."""
    try:
        for variant in get_args(LogoVariant):
            await storage.delete(
                build_storage_key(logo_url.removeprefix(LOGO_PATH_PREFIX), variant)
            )
    except (StorageUnavailableError, OSError):
        logger.exception("Cannot delete the files of logo_url=%s", logo_url)
