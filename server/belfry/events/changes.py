"""The events part of a sync."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.events.models import Event, EventRow
from belfry.events.occurrences import expand_schedule, get_local_month, get_window_start
from belfry.events.push_text import format_reminder_text
from belfry.events.schedule import build_schedule
from belfry.events.schemas import EventContent, ReaderEvent
from belfry.subscriptions.access import ReaderAccess

SELECT_CHURCH_EVENTS = select(Event.__table__).where(Event.church_id == bindparam("church_id"))
SELECT_CHANGED_EVENTS = SELECT_CHURCH_EVENTS.where(Event.revision > bindparam("since_revision"))
SELECT_WINDOW_EVENTS = SELECT_CHURCH_EVENTS.where(
    Event.deleted_at.is_(None),
    Event.last_date.is_(None) | (Event.last_date >= bindparam("window_start")),
)


@dataclass(frozen=True)
class EventChanges:
    events: list[ReaderEvent]
    removed_ids: list[UUID]


def is_event_visible(row: EventRow, access: ReaderAccess) -> bool:
    return row.deleted_at is None and not set(row.list_ids).isdisjoint(access.visible_list_ids)


def build_reader_event(event: Event | EventRow, time_zone: str) -> ReaderEvent | None:
    """Return None if the calendar window holds no occurrence of `event`."""
    schedule = build_schedule(event, time_zone)
    occurrences = expand_schedule(schedule, get_local_month(time_zone))
    if not occurrences:
        return None
    return ReaderEvent(
        **{name: getattr(event, name) for name in EventContent.model_fields},
        reminder_text=format_reminder_text(event.title, schedule),
        occurrences=list(occurrences),
    )


async def list_event_changes(
    connection: AsyncConnection, access: ReaderAccess, since_revision: int | None
) -> EventChanges:
    """Return the changes after `since_revision`, or every visible event if it is None."""
    rows = await connection.execute(
        SELECT_WINDOW_EVENTS if since_revision is None else SELECT_CHANGED_EVENTS,
        {
            "church_id": access.church_id,
            "since_revision": since_revision,
            "window_start": get_window_start(get_local_month(access.time_zone)),
        },
    )
    changes = EventChanges(events=[], removed_ids=[])
    for row in rows:
        if is_event_visible(row, access) and (event := build_reader_event(row, access.time_zone)):
            changes.events.append(event)
        elif since_revision is not None:
            changes.removed_ids.append(row.id)
    return changes
