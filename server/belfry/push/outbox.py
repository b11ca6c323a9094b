"""What other features call to queue, retarget and cancel push messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.channels import Channel, notify_channel
from belfry.core.clock import get_now
from belfry.push.models import PushKind, PushMessage

SEND_PUSHES_JOB_NAME = "send_due_pushes"
MAX_PUSH_LIFETIME = timedelta(hours=48)


async def queue_push(
    session: AsyncSession,
    *,
    key: str,
    kind: PushKind,
    church_id: UUID,
    list_ids: list[UUID],
    text: str,
    post_id: UUID | None = None,
    event_id: UUID | None = None,
    occurrence_start: str | None = None,
    expires_at: datetime | None = None,
) -> None:
    """Queue a message, to be sent after `session` commits. A repeated `key` queues nothing."""
    latest_expiry = get_now() + MAX_PUSH_LIFETIME
    await session.execute(
        insert(PushMessage)
        .values(
            key=key,
            kind=kind,
            church_id=church_id,
            list_ids=list_ids,
            text=text,
            post_id=post_id,
            event_id=event_id,
            occurrence_start=occurrence_start,
            expires_at=min(expires_at or latest_expiry, latest_expiry),
        )
        .on_conflict_do_nothing()
    )
    await notify_channel(session, Channel.JOB_DUE, SEND_PUSHES_JOB_NAME)


async def update_pending_pushes(
    session: AsyncSession, *filters: ColumnElement[bool], list_ids: list[UUID], text: str
) -> None:
    """Apply an edit to the matching messages, for the devices that have not received them."""
    await session.execute(update(PushMessage).where(*filters).values(list_ids=list_ids, text=text))


async def expire_pushes(session: AsyncSession, *filters: ColumnElement[bool]) -> None:
    """Stop the matching messages from reaching the devices that have not received them."""
    now = get_now()
    await session.execute(
        update(PushMessage).where(*filters, PushMessage.expires_at > now).values(expires_at=now)
    )
