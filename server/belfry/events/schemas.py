from datetime import datetime
from uuid import UUID

from belfry.core.schemas import ApiModel


class Occurrence(ApiModel):
    """`start` and `end` are UTC instants, or inclusive dates for an all-day event."""

    start: str
    end: str
    cancelled: bool


class ReaderEvent(ApiModel):
    id: UUID
    list_ids: list[UUID]
    title: str
    all_day: bool
    location: str | None
    notes: str | None
    reminder_minutes: int | None
    occurrences: list[Occurrence]
    updated_at: datetime
