from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.email import Email
from belfry.core.channels import Channel, notify_channel
from belfry.core.clock import get_now
from belfry.mail.models import QueuedEmail

SEND_EMAILS_JOB_NAME = "send_queued_emails"
DEFAULT_EMAIL_LIFETIME = timedelta(days=3)


async def queue_email(
    session: AsyncSession,
    email: Email,
    *,
    lifetime: timedelta = DEFAULT_EMAIL_LIFETIME,
    replacement_key: str | None = None,
) -> None:
    """Store `email`, to be sent after `session` commits and retried until `lifetime` ends.

    It replaces an unsent email that has the same `replacement_key`.
    """
    if replacement_key is not None:
        await session.execute(delete(QueuedEmail).filter_by(replacement_key=replacement_key))
    session.add(
        QueuedEmail(
            recipient=email.recipient,
            subject=email.subject,
            text=email.text,
            expires_at=get_now() + lifetime,
            replacement_key=replacement_key,
        )
    )
    await notify_channel(session, Channel.JOB_DUE, SEND_EMAILS_JOB_NAME)
