"""A logo's name is a random version and the header's size, so the app can lay it out unloaded."""

from io import BytesIO
from typing import Literal, get_args
from uuid import uuid4

from belfry.adapters.storage import FileStorage
from belfry.logos.rendering import RenderedLogo

LOGO_PATH_PREFIX = "/logos/"
LOGO_NAME_PATTERN = r"^[0-9a-f]{32}-[0-9]{1,4}x[0-9]{1,4}$"
LOGO_MIME_TYPE = "image/webp"

LogoVariant = Literal["header", "tile"]


def build_storage_key(logo_name: str, variant: LogoVariant) -> str:
    return f"logos/{logo_name}-{variant}.webp"


def create_logo_url(logo: RenderedLogo) -> str:
    """Return a new value for `Church.logo_url`."""
    return f"{LOGO_PATH_PREFIX}{uuid4().hex}-{logo.width}x{logo.height}"


def list_storage_keys(logo_url: str) -> list[str]:
    logo_name = logo_url.removeprefix(LOGO_PATH_PREFIX)
    return [build_storage_key(logo_name, variant) for variant in get_args(LogoVariant)]


async def save_logo_files(storage: FileStorage, logo_url: str, logo: RenderedLogo) -> None:
    logo_name = logo_url.removeprefix(LOGO_PATH_PREFIX)
    await storage.save(build_storage_key(logo_name, "tile"), BytesIO(logo.tile))
    await storage.save(build_storage_key(logo_name, "header"), BytesIO(logo.header))
