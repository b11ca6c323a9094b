from datetime import timedelta

from sqlalchemy import delete, select

from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.database import Database
from belfry.core.settings import Settings
from belfry.file_deletions.models import FileDeletion

RETRY_DELAY = timedelta(hours=1)


async def claim_due_key(database: Database) -> str | None:
    """The claim postpones the row, so a file that cannot be deleted blocks no other."""
    now = get_now()
    async with database.open_transaction() as session:
        deletion = await session.scalar(
            select(FileDeletion)
            .where(FileDeletion.due_at <= now)
            .order_by(FileDeletion.due_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if deletion is None:
            return None
        deletion.due_at = now + RETRY_DELAY
        return deletion.storage_key


async def delete_due_files(_: Settings, services: Services) -> None:
    while storage_key := await claim_due_key(services.database):
        await services.file_storage.delete(storage_key)
        async with services.database.open_transaction() as session:
            await session.execute(delete(FileDeletion).filter_by(storage_key=storage_key))


JOBS = [Job("delete_due_files", timedelta(minutes=1), delete_due_files)]
