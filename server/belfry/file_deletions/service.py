"""Storage has no transactions, so a file's deletion is a row that commits with its cause."""

from collections.abc import Collection
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.clock import get_now
from belfry.file_deletions.models import FileDeletion

UNFINISHED_UPLOAD_LIFETIME = timedelta(hours=1)


def schedule_deletions(
    session: AsyncSession, storage_keys: Collection[str], delay: timedelta = timedelta()
) -> None:
    session.add_all(FileDeletion(storage_key=key, due_at=get_now() + delay) for key in storage_keys)


async def begin_upload(session: AsyncSession, storage_keys: Collection[str]) -> None:
    """Call before storing the files. They are deleted unless `finish_upload` commits."""
    schedule_deletions(session, storage_keys, UNFINISHED_UPLOAD_LIFETIME)
    await session.commit()


async def finish_upload(session: AsyncSession, storage_keys: Collection[str]) -> None:
    """Call in the transaction that makes a row refer to the files."""
    await session.execute(delete(FileDeletion).where(FileDeletion.storage_key.in_(storage_keys)))
