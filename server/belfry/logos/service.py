from typing import BinaryIO
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.churches.models import Church
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.decoding import measure_upload
from belfry.file_deletions.service import begin_upload, finish_upload, schedule_deletions
from belfry.logos.files import create_logo_url, list_storage_keys, save_logo_files
from belfry.logos.rendering import render_logo


async def set_logo_url(session: AsyncSession, church_id: UUID, logo_url: str | None) -> Church:
    await increment_revision(session, church_id)
    church = await lock_church(session, church_id)
    if church.logo_url is not None:
        schedule_deletions(session, list_storage_keys(church.logo_url))
    church.logo_url = logo_url
    return church


async def replace_logo(
    session: AsyncSession, storage: FileStorage, church_id: UUID, source: BinaryIO
) -> Church:
    measure_upload(source)
    # Returns the connection to the pool while the image is decoded and stored.
    await session.commit()
    logo = await render_logo(source)
    logo_url = create_logo_url(logo)
    await begin_upload(session, list_storage_keys(logo_url))
    await save_logo_files(storage, logo_url, logo)
    church = await set_logo_url(session, church_id, logo_url)
    await finish_upload(session, list_storage_keys(logo_url))
    return church
