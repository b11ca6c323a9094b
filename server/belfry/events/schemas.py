from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field

from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.core.schemas import ApiModel, BlankAsNone, BoundedDateTime, RequestModel

RECURRENCE_PATTERN = (
    r"^FREQ=(WEEKLY(;INTERVAL=2)?|MONTHLY;BYDAY=(-1|[1-4])(MO|TU|WE|TH|FR|SA|SU))"
    r"(;UNTIL=20[0-9]{6})?$"
)

ReminderMinutes = Literal[60, 1440]


class Reminder(ApiModel):
    key: str = Field(description="Equals the `key` of the server's push for this reminder.")
    fire_at: datetime


class Occurrence(ApiModel):
    """`start` and `end` are UTC instants, or inclusive dates for an all-day event."""

    start: str
    end: str
    cancelled: bool
    reminder: Reminder | None = Field(
        default=None,
        exclude_if=lambda reminder: reminder is None,
        description="Sent only for occurrences of this month and the next.",
    )


class EventContent(ApiModel):
    id: UUID
    list_ids: list[UUID]
    title: str
    all_day: bool
    location: str | None
    notes: str | None
    recurrence: str | None
    reminder_minutes: ReminderMinutes | None
    updated_at: datetime


class ReaderEvent(EventContent):
    reminder_text: str
    occurrences: list[Occurrence]


class StaffEvent(EventContent):
    """`start` and `end` are those of the first occurrence, in the format of EventInput."""

    start: str
    end: str
    version: int
    next_occurrence: Occurrence | None


class StaffEventDetail(StaffEvent):
    occurrences: list[Occurrence] = Field(description="Those that end today or later.")


class EventInput(RequestModel):
    """`start` and `end` are in church time (`2027-03-14T10:00`), or inclusive dates if `allDay`."""

    title: str = Field(min_length=1, max_length=120)
    list_ids: list[UUID] = Field(min_length=1, max_length=MAX_LISTS_PER_CHURCH)
    start: BoundedDateTime
    end: BoundedDateTime
    all_day: bool = False
    location: Annotated[str | None, Field(max_length=200), BlankAsNone] = None
    notes: Annotated[str | None, Field(max_length=5000), BlankAsNone] = None
    recurrence: str | None = Field(
        default=None,
        pattern=RECURRENCE_PATTERN,
        description="An RFC 5545 rule that includes `start`. UNTIL is an inclusive date.",
    )
    reminder_minutes: ReminderMinutes | None = None


class EventCreation(EventInput):
    id: UUID = Field(default_factory=uuid4, description="Makes a retried request create one event.")


class EventUpdate(EventInput):
    version: int = Field(description="The version that the edit is based on.")


class Cancellation(RequestModel):
    send_push: bool = False


class EventPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"
