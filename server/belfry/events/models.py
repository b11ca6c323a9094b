from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Date, DateTime, ForeignKey, Index, Row, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.clock import get_now
from belfry.core.database import Base, CreationTime, UuidPrimaryKey

# A row of every column of Event, from a query that skips the ORM.
EventRow = Row[*tuple[Any, ...]]


class Event(Base):
    """One event, or one series. Its dates and `local_` times are in the church's time zone."""

    __tablename__ = "events"
    __table_args__ = (
        Index("ix_events_changes", "church_id", "revision"),
        Index(
            "ix_events_due",
            "reminder_check_at",
            postgresql_where=text("reminder_check_at IS NOT NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"))
    list_ids: Mapped[list[UUID]]
    title: Mapped[str]
    # The first occurrence. An all-day event holds the midnights of its first and last days.
    local_start: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    local_end: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    all_day: Mapped[bool] = mapped_column(default=False)
    location: Mapped[str | None]
    notes: Mapped[str | None]
    # An RFC 5545 rule that matches RECURRENCE_PATTERN.
    recurrence: Mapped[str | None]
    # The day on which the last occurrence ends; null for a series with no end.
    last_date: Mapped[date | None]
    cancelled_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    # One entry for each time that a date was restored. The count is part of the date's push keys.
    restored_dates: Mapped[list[date]] = mapped_column(ARRAY(Date), default=list)
    reminder_minutes: Mapped[int | None]
    # Incremented when an edit moves the reminders. It is part of their push keys.
    reminder_version: Mapped[int] = mapped_column(default=0)
    # When the reminder job next loads this row; null if no reminder remains. `onupdate` makes any
    # other write, such as the revision stamp of a new time zone, recompute it.
    reminder_check_at: Mapped[datetime | None] = mapped_column(default=get_now, onupdate=get_now)
    # Incremented by each save; a save that names an older version is stale.
    version: Mapped[int] = mapped_column(default=1)
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    deleted_at: Mapped[datetime | None]
    updated_at: Mapped[CreationTime]
