"""The events part of a sync."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, select
from sqlalchemy.ext.asyncio import AsyncConnection

from belfry.events.models import Event
from belfry.events.occurrences import expand_schedule, get_local_month, get_window_start
from belfry.events.push_text import format_reminder_text
from belfry.events.schedule import build_schedule
from belfry.events.schemas import ReaderEvent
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


def is_event_visible(row: Row[*tuple[Any, ...]], access: ReaderAccess) -> bool:
    return row.deleted_at is None and not set(row.list_ids).isdisjoint(access.visible_list_ids)


async def list_event_changes(
    connection: AsyncConnection, access: ReaderAccess, since_revision: int | None
) -> EventChanges:
    """Return the changes after `since_revision`, or every visible event if it is None."""
    month = get_local_month(access.time_zone)
    rows = await connection.execute(
        SELECT_WINDOW_EVENTS if since_revision is None else SELECT_CHANGED_EVENTS,
        {
            "church_id": access.church_id,
            "since_revision": since_revision,
            "window_start": get_window_start(month),
        },
    )
    changes = EventChanges(events=[], removed_ids=[])
    for row in rows:
        schedule = build_schedule(row, access.time_zone)
        if is_event_visible(row, access) and (occurrences := expand_schedule(schedule, month)):
            reminder_text = format_reminder_text(row.title, schedule)
            changes.events.append(
                ReaderEvent(
                    **row._asdict(), reminder_text=reminder_text, occurrences=list(occurrences)
                )
            )
        elif since_revision is not None:
            changes.removed_ids.append(row.id)
    return changes
