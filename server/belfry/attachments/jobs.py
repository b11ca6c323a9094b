from datetime import timedelta

from sqlalchemy import select

from belfry.attachments.files import list_storage_keys
from belfry.attachments.models import Attachment
from belfry.context import Job, Services
from belfry.core.settings import Settings
from belfry.file_deletions.service import schedule_deletions

BATCH_SIZE = 200


async def delete_detached_attachments(_: Settings, services: Services) -> None:
    async with services.database.open_transaction() as session:
        attachments = await session.scalars(
            select(Attachment)
            .where(Attachment.post_id.is_(None))
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        for attachment in attachments.all():
            schedule_deletions(session, list_storage_keys(attachment))
            await session.delete(attachment)


JOBS = [Job("delete_detached_attachments", timedelta(minutes=1), delete_detached_attachments)]
