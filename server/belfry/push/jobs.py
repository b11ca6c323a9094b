import asyncio
import logging
from datetime import timedelta

from sqlalchemy import delete, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.push import PushSender, TransientPushError
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.push.models import PushDelivery, PushMessage, PushStatus
from belfry.push.outbox import SEND_PUSHES_JOB_NAME
from belfry.push.recipients import list_recipient_tokens

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 30
FIRST_RETRY_DELAY_SECONDS = 2
MAX_RETRY_DELAY_SECONDS = 5 * 60
# Both run from the expiry. A phone can acknowledge a push that it showed just before that.
DELIVERY_RETENTION = timedelta(days=1)
EVENT_MESSAGE_RETENTION = timedelta(days=30)


async def send_due_pushes(_: Settings, services: Services) -> None:
    while True:
        async with services.database.open_transaction() as session:
            message = await claim_due_message(session)
            if message is None:
                return
            await send_message(session, services.push_sender, message)


async def claim_due_message(session: AsyncSession) -> PushMessage | None:
    """The row lock is the claim, so the message of a process that dies is due again at once."""
    now = get_now()
    return await session.scalar(
        select(PushMessage)
        .where(PushMessage.status == PushStatus.QUEUED)
        .where(PushMessage.next_attempt_at <= now, PushMessage.expires_at > now)
        .order_by(PushMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )


async def send_message(session: AsyncSession, sender: PushSender, message: PushMessage) -> None:
    tokens = await list_recipient_tokens(session, message.list_ids)
    message.recipient_count = len(tokens)
    try:
        async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
            await sender.send(tokens, message.text, {"id": str(message.id), "key": message.key})
    except (TimeoutError, TransientPushError) as error:
        logger.warning("Push message_id=%s will be retried after error=%r", message.id, error)
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**message.attempt_count
        message.next_attempt_at = get_now() + timedelta(
            seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS)
        )
    except Exception:
        logger.exception("Push message_id=%s failed", message.id)
        message.status = PushStatus.FAILED
    else:
        message.status = PushStatus.SENT
    message.attempt_count += 1


async def count_acknowledgements(_: Settings, services: Services) -> None:
    """Add the new acknowledgements to `displayed_count`, with one update for each message."""
    is_uncounted = PushDelivery.acknowledged_at.is_not(None) & ~PushDelivery.is_counted
    # A send locks the message before its deliveries; the same order here prevents a deadlock.
    message_ids = (
        select(PushMessage.id)
        .where(PushMessage.id.in_(select(PushDelivery.message_id).where(is_uncounted)))
        .with_for_update(skip_locked=True)
        .cte()
    )
    counted = (
        update(PushDelivery)
        .where(PushDelivery.message_id == message_ids.c.id, is_uncounted)
        .values(is_counted=True)
        .returning(PushDelivery.message_id)
        .cte()
    )
    totals = (
        select(counted.c.message_id, func.count().label("total"))
        .group_by(counted.c.message_id)
        .subquery()
    )
    async with services.database.write_engine.begin() as connection:
        await connection.execute(
            update(PushMessage)
            .where(PushMessage.id == totals.c.message_id)
            .values(displayed_count=PushMessage.displayed_count + totals.c.total)
        )


async def close_expired_messages(_: Settings, services: Services) -> None:
    """Stop showing a message that can no longer be sent as queued or failed."""
    async with services.database.write_engine.begin() as connection:
        await connection.execute(
            update(PushMessage)
            .where(PushMessage.status.in_([PushStatus.QUEUED, PushStatus.FAILED]))
            .where(PushMessage.expires_at <= get_now())
            .values(status=PushStatus.NONE)
        )


async def prune_pushes(_: Settings, services: Services) -> None:
    """A post's message is kept, since it holds the counts that staff see."""
    now = get_now()
    async with services.database.write_engine.begin() as connection:
        await connection.execute(
            delete(PushDelivery).where(
                PushDelivery.message_id == PushMessage.id,
                PushMessage.expires_at < now - DELIVERY_RETENTION,
            )
        )
        await connection.execute(
            delete(PushMessage).where(
                PushMessage.post_id.is_(None),
                PushMessage.expires_at < now - EVENT_MESSAGE_RETENTION,
            )
        )


JOBS = [
    Job(SEND_PUSHES_JOB_NAME, timedelta(seconds=2), send_due_pushes),
    Job("count_acknowledgements", timedelta(seconds=1), count_acknowledgements),
    Job("close_expired_messages", timedelta(seconds=10), close_expired_messages),
    Job("prune_pushes", timedelta(hours=1), prune_pushes),
]
