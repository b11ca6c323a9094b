from dataclasses import asdict
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.churches.revisions import increment_revision, lock_church
from belfry.core.clock import get_now
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.versions import check_version
from belfry.events.models import Event
from belfry.events.occurrences import get_local_month, list_window_dates
from belfry.events.pushes import queue_cancellation_push, reconcile_pushes
from belfry.events.queries import count_upcoming_events, get_church_event
from belfry.events.schedule import build_schedule
from belfry.events.schemas import EventCreation, EventInput, EventUpdate
from belfry.events.validation import parse_event_times
from belfry.lists.targets import check_target_lists

MAX_UPCOMING_EVENTS_PER_CHURCH = 1000

CONTENT_FIELDS = (
    "title",
    "list_ids",
    "all_day",
    "location",
    "notes",
    "recurrence",
    "reminder_minutes",
)
REMINDER_COLUMNS = {"local_start", "all_day", "reminder_minutes"}


async def lock_editable_event(
    session: AsyncSession, church_id: UUID, event_id: UUID
) -> tuple[Church, Event]:
    church = await lock_church(session, church_id)
    return church, await get_church_event(session, church_id, event_id)


async def build_column_values(
    session: AsyncSession, church: Church, edit: EventInput
) -> dict[str, Any]:
    times = parse_event_times(edit, church.time_zone)
    await check_target_lists(session, church.id, edit.list_ids, needs_readers=True)
    return {name: getattr(edit, name) for name in CONTENT_FIELDS} | asdict(times)


async def propagate_change(session: AsyncSession, church: Church, event: Event) -> None:
    """Carry a change to `event` to readers' caches and to its pushes."""
    event.updated_at = get_now()
    event.revision = await increment_revision(session, church.id)
    await reconcile_pushes(session, event, build_schedule(event, church.time_zone))


async def create_event(session: AsyncSession, church_id: UUID, creation: EventCreation) -> Event:
    church = await lock_church(session, church_id)
    event = await session.get(Event, creation.id)
    if event is not None:
        if event.church_id != church_id or event.deleted_at is not None:
            raise ConflictError(f"event_id={creation.id} is in use")
        # A retry after a lost response. It may carry corrections made since the first request.
        await save_if_current(session, church, event, creation, base_version=1)
        return event

    values = await build_column_values(session, church, creation)
    if await count_upcoming_events(session, church) >= MAX_UPCOMING_EVENTS_PER_CHURCH:
        raise ConflictError(
            f"The church has MAX_UPCOMING_EVENTS_PER_CHURCH={MAX_UPCOMING_EVENTS_PER_CHURCH}",
            code="too_many_events",
        )
    event = Event(id=creation.id, church_id=church_id, **values)
    session.add(event)
    await session.flush()
    await propagate_change(session, church, event)
    return event


async def update_event(
    session: AsyncSession, church_id: UUID, event_id: UUID, update: EventUpdate
) -> Event:
    church, event = await lock_editable_event(session, church_id, event_id)
    await save_if_current(session, church, event, update, base_version=update.version)
    return event


async def save_if_current(
    session: AsyncSession, church: Church, event: Event, edit: EventInput, base_version: int
) -> None:
    values = await build_column_values(session, church, edit)
    changed_columns = {name for name, value in values.items() if getattr(event, name) != value}
    if not changed_columns:
        return
    check_version(event.version, base_version)
    for name in changed_columns:
        setattr(event, name, values[name])
    event.version += 1
    if changed_columns & REMINDER_COLUMNS:
        event.reminder_version += 1
    await propagate_change(session, church, event)


async def delete_event(session: AsyncSession, church_id: UUID, event_id: UUID) -> None:
    """The row stays, so that a sync can report its removal."""
    church, event = await lock_editable_event(session, church_id, event_id)
    event.deleted_at = get_now()
    await propagate_change(session, church, event)


async def cancel_occurrence(
    session: AsyncSession, church_id: UUID, event_id: UUID, day: date, *, send_push: bool
) -> Event:
    """`version` does not change: a cancellation cannot conflict with an edit."""
    church, event = await lock_editable_event(session, church_id, event_id)
    schedule = build_schedule(event, church.time_zone)
    if day not in list_window_dates(schedule, get_local_month(church.time_zone)):
        raise NotFoundError(f"event_id={event_id} has no occurrence on date={day}")
    if day not in event.cancelled_dates:
        event.cancelled_dates = [*event.cancelled_dates, day]
        await propagate_change(session, church, event)
    if send_push:
        await queue_cancellation_push(session, event, schedule, day)
    return event


async def restore_occurrence(
    session: AsyncSession, church_id: UUID, event_id: UUID, day: date
) -> Event:
    church, event = await lock_editable_event(session, church_id, event_id)
    if day in event.cancelled_dates:
        event.cancelled_dates = [other for other in event.cancelled_dates if other != day]
        event.restored_dates = [*event.restored_dates, day]
        await propagate_change(session, church, event)
    return event
