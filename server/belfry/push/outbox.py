"""What other features call to queue, retarget, cancel and retry push messages."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.core.channels import Channel, notify_channel
from belfry.core.clock import get_now
from belfry.core.errors import ConflictError, NotFoundError
from belfry.push.models import PushKind, PushMessage, PushStatus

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


async def retry_post_push(session: AsyncSession, church_id: UUID, post_id: UUID) -> None:
    """Queue the post's failed message again. A queued or sent message stays as it is."""
    message = await session.scalar(
        select(PushMessage).filter_by(church_id=church_id, post_id=post_id).with_for_update()
    )
    if message is None:
        raise NotFoundError(f"No push message with post_id={post_id}")
    if message.expires_at <= get_now():
        raise ConflictError(f"The message has expires_at={message.expires_at}", code="push_expired")
    if message.status == PushStatus.FAILED:
        message.status = PushStatus.QUEUED
        await notify_channel(session, Channel.JOB_DUE, SEND_PUSHES_JOB_NAME)
