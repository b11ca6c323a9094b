"""Sends queued email. No database connection or row lock is held while SMTP is awaited."""

import asyncio
import logging
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, select, update

from belfry.adapters.email import Email
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.database import Database
from belfry.core.settings import Settings
from belfry.mail.models import QueuedEmail
from belfry.mail.service import SEND_EMAILS_JOB_NAME

logger = logging.getLogger(__name__)

BATCH_SIZE = 4
SEND_TIMEOUT = timedelta(seconds=45)
# A claim outlasts its send, so another process takes the email only if the claimant has died.
CLAIM_DURATION = 2 * SEND_TIMEOUT
RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (0.25, 0.5, 1, 2, 4, 5, 15, 30, 60)]


async def send_queued_emails(_: Settings, services: Services) -> None:
    await delete_expired_emails(services.database)
    while queued_emails := await claim_due_emails(services.database):
        await asyncio.gather(*(attempt_send(services, queued) for queued in queued_emails))


async def delete_expired_emails(database: Database) -> None:
    async with database.open_transaction() as session:
        expired_emails = await session.execute(
            delete(QueuedEmail)
            .where(QueuedEmail.expires_at <= get_now())
            .returning(QueuedEmail.id, QueuedEmail.attempt_count)
        )
    for email_id, attempt_count in expired_emails:
        logger.error("Email id=%s expired unsent, attempt_count=%d", email_id, attempt_count)


async def claim_due_emails(database: Database) -> Sequence[QueuedEmail]:
    now = get_now()
    async with database.open_transaction() as session:
        result = await session.scalars(
            select(QueuedEmail)
            # A send that starts now must also end before the email expires.
            .where(QueuedEmail.next_attempt_at <= now, QueuedEmail.expires_at > now + SEND_TIMEOUT)
            .order_by(QueuedEmail.next_attempt_at)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        queued_emails = result.all()
        for queued in queued_emails:
            queued.attempt_count += 1
            queued.next_attempt_at = now + CLAIM_DURATION
    return queued_emails


async def attempt_send(services: Services, queued: QueuedEmail) -> None:
    try:
        async with asyncio.timeout(SEND_TIMEOUT.total_seconds()):
            await services.email_sender.send(Email(queued.recipient, queued.subject, queued.text))
    except Exception:
        logger.exception("Email id=%s failed, attempt_count=%d", queued.id, queued.attempt_count)
        await schedule_retry(services.database, queued)
    else:
        async with services.database.open_transaction() as session:
            await session.execute(delete(QueuedEmail).filter_by(id=queued.id))


async def schedule_retry(database: Database, queued: QueuedEmail) -> None:
    retry_delay = RETRY_DELAYS[min(queued.attempt_count, len(RETRY_DELAYS)) - 1]
    async with database.open_transaction() as session:
        await session.execute(
            update(QueuedEmail)
            .filter_by(id=queued.id)
            .values(next_attempt_at=get_now() + retry_delay)
        )


JOBS = [Job(SEND_EMAILS_JOB_NAME, timedelta(seconds=15), send_queued_emails)]
