from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, DateTime, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from belfry.core.database import Base, CreationTime, UuidPrimaryKey


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (Index("ix_events_changes", "church_id", "revision"),)

    id: Mapped[UuidPrimaryKey]
    church_id: Mapped[UUID] = mapped_column(ForeignKey("churches.id"))
    list_ids: Mapped[list[UUID]]
    title: Mapped[str]
    # Wall-clock times in the church's time zone.
    local_start: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    local_end: Mapped[datetime] = mapped_column(DateTime(timezone=False))
    all_day: Mapped[bool] = mapped_column(default=False)
    location: Mapped[str | None]
    notes: Mapped[str | None]
    reminder_minutes: Mapped[int | None]
    revision: Mapped[int] = mapped_column(BigInteger, default=0)
    deleted_at: Mapped[datetime | None]
    updated_at: Mapped[CreationTime]
