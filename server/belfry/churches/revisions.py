"""The church row is the lock that orders a church's writes. Take it before any other row lock."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.core.channels import Channel, notify_channel
from belfry.core.errors import NotFoundError


async def lock_church(session: AsyncSession, church_id: UUID) -> Church:
    """Lock and reload the church. FOR NO KEY UPDATE does not block inserts that reference it."""
    church = await session.scalar(
        select(Church)
        .where(Church.id == church_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if church is None:
        raise NotFoundError(f"No church with church_id={church_id}")
    return church


async def increment_revision(session: AsyncSession, church_id: UUID) -> int:
    """Record a change that readers can see. Return the revision to stamp the changed rows with.

    The row lock makes revisions commit in order, so a sync cursor never skips a late commit.
    """
    church = await lock_church(session, church_id)
    church.revision += 1
    await notify_channel(session, Channel.CHURCH_CHANGED, church_id)
    return church.revision
