from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, text
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class PushKind(StrEnum):
    POST = "post"
    REMINDER = "reminder"
    CANCELLATION = "cancellation"


class PushStatus(StrEnum):
    # The status of a post that has no message, and of a message that expired unsent.
    NONE = "none"
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


class PushMessage(Base):
    __tablename__ = "push_messages"
    __table_args__ = (
        Index(
            "ix_push_messages_unsent",
            "next_attempt_at",
            postgresql_where=text("status IN ('queued', 'failed')"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Idempotency key: the server queues, and the app shows, one notification for each key.
    key: Mapped[str] = mapped_column(unique=True)
    kind: Mapped[PushKind]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"))
    list_ids: Mapped[list[UUID]]
    post_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"), unique=True)
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"), index=True)
    # The `start` of the event's occurrence, exactly as readers receive it.
    occurrence_start: Mapped[str | None]
    text: Mapped[str]
    status: Mapped[PushStatus] = mapped_column(default=PushStatus.QUEUED)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[CreationTime]
    recipient_count: Mapped[int] = mapped_column(default=0)
    displayed_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    created_at: Mapped[CreationTime]


class PushDelivery(Base):
    """One message for one device. It has no foreign keys: they triple the cost of a fan-out."""

    __tablename__ = "push_deliveries"
    __table_args__ = (
        Index(
            "ix_push_deliveries_uncounted",
            "message_id",
            postgresql_where=text("acknowledged_at IS NOT NULL AND NOT is_counted"),
        ),
    )

    message_id: Mapped[UUID] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    acknowledged_at: Mapped[datetime | None]
    # True once the acknowledgement is included in the message's `displayed_count`.
    is_counted: Mapped[bool] = mapped_column(server_default=false())
