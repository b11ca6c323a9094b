from io import SEEK_END
from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.churches.models import Church
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.errors import PayloadTooLargeError
from belfry.core.limits import MAX_ATTACHMENT_BYTES
from belfry.logos.files import delete_logo_files, save_logo_files
from belfry.logos.rendering import render_logo


async def set_logo_url(
    session: AsyncSession, storage: FileStorage, church_id: UUID, logo_url: str | None
) -> Church:
    """Commit before deleting the old files, so that no church ever refers to a missing file."""
    await increment_revision(session, church_id)
    church = await lock_church(session, church_id)
    old_logo_url, church.logo_url = church.logo_url, logo_url
    await session.commit()
    if old_logo_url is not None:
        await delete_logo_files(storage, old_logo_url)
    return church


async def replace_logo(
    session: AsyncSession, storage: FileStorage, church_id: UUID, source: BinaryIO
) -> Church:
    if source.seek(0, SEEK_END) > MAX_ATTACHMENT_BYTES:
        raise PayloadTooLargeError(f"The logo exceeds MAX_ATTACHMENT_BYTES={MAX_ATTACHMENT_BYTES}")
    # Returns the connection to the pool while the image is decoded and stored.
    await session.commit()
    logo_url = await save_logo_files(storage, await render_logo(source))
    return await set_logo_url(session, storage, church_id, logo_url)
