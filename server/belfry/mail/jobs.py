import logging
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.email import Email, EmailSender
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings
from belfry.mail.models import QueuedEmail
from belfry.mail.service import SEND_EMAILS_JOB_NAME

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_ATTEMPTS = 12


async def send_queued_emails(_: Settings, services: Services) -> None:
    while True:
        async with services.database.open_transaction() as session:
            queued_email = await session.scalar(
                select(QueuedEmail)
                .where(QueuedEmail.next_attempt_at <= get_now())
                .order_by(QueuedEmail.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if queued_email is None:
                return
            await attempt_send(session, services.email_sender, queued_email)


async def attempt_send(session: AsyncSession, sender: EmailSender, queued: QueuedEmail) -> None:
    try:
        await sender.send(Email(queued.recipient, queued.subject, queued.text))
    except Exception:
        queued.next_attempt_at = get_now() + FIRST_RETRY_DELAY * 2**queued.attempt_count
        queued.attempt_count += 1
        logger.exception("Email id=%s failed, attempt_count=%d", queued.id, queued.attempt_count)
        if queued.attempt_count < MAX_ATTEMPTS:
            return
    await session.delete(queued)


JOBS = [Job(SEND_EMAILS_JOB_NAME, timedelta(seconds=15), send_queued_emails)]
