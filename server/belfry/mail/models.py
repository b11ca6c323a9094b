from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.clock import get_now
from belfry.core.database import Base, UuidPrimaryKey


class QueuedEmail(Base):
    """An email that is not sent yet. Sending or expiry deletes the row, and any secret in it."""

    __tablename__ = "queued_emails"

    id: Mapped[UuidPrimaryKey]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_now, index=True)
    expires_at: Mapped[datetime]
    # A newer email with the same key replaces this one.
    replacement_key: Mapped[str | None] = mapped_column(unique=True)
