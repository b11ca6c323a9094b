from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.email import Email
from belfry.core.channels import Channel, notify_channel
from belfry.mail.models import QueuedEmail

SEND_EMAILS_JOB_NAME = "send_queued_emails"


async def queue_email(session: AsyncSession, email: Email) -> None:
    """Store `email`, to be sent after `session` commits."""
    session.add(QueuedEmail(recipient=email.recipient, subject=email.subject, text=email.text))
    await notify_channel(session, Channel.JOB_DUE, SEND_EMAILS_JOB_NAME)
