import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.push import PushSender
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.push.models import PushMessage, PushStatus
from belfry.push.outbox import SEND_PUSHES_JOB_NAME
from belfry.push.recipients import select_recipient_tokens

logger = logging.getLogger(__name__)


async def send_due_pushes(_: Settings, services: Services) -> None:
    while True:
        async with services.database.open_transaction() as session:
            message = await claim_due_message(session)
            if message is None:
                return
            await send_message(session, services.push_sender, message)


async def claim_due_message(session: AsyncSession) -> PushMessage | None:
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
    recipient_tokens = await session.scalars(select_recipient_tokens(message.list_ids))
    tokens = [token for token in recipient_tokens if token]
    message.recipient_count = len(tokens)
    try:
        await sender.send(tokens, message.text, {"id": str(message.id), "key": message.key})
    except Exception:
        logger.exception("Push message_id=%s failed", message.id)
        message.status = PushStatus.FAILED
    else:
        message.status = PushStatus.SENT


JOBS = [Job(SEND_PUSHES_JOB_NAME, timedelta(seconds=5), send_due_pushes)]
