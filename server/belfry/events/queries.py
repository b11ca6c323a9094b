"""Staff's queries for events."""

from datetime import UTC, date, datetime, time
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.models import Church
from belfry.core.errors import NotFoundError
from belfry.core.schemas import Page
from belfry.core.sort_keys import build_sort_key, parse_sort_key, split_page
from belfry.events.models import Event
from belfry.events.occurrences import (
    build_occurrence,
    get_local_month,
    get_local_today,
    list_window_dates,
)
from belfry.events.schedule import (
    build_schedule,
    get_local_end,
    get_local_start,
    iterate_dates_since,
)
from belfry.events.schemas import EventContent, StaffEvent, StaffEventDetail

PAGE_SIZE = 30


def build_upcoming_filter(church: Church) -> ColumnElement[bool]:
    """Match the church's events that have an occurrence that ends today or later."""
    is_unfinished = Event.last_date.is_(None) | (
        Event.last_date >= get_local_today(church.time_zone)
    )
    return (Event.church_id == church.id) & Event.deleted_at.is_(None) & is_unfinished


async def count_upcoming_events(session: AsyncSession, church: Church) -> int:
    statement = select(func.count()).where(build_upcoming_filter(church))
    return (await session.execute(statement)).scalar_one()


async def get_church_event(session: AsyncSession, church_id: UUID, event_id: UUID) -> Event:
    """Raise NotFoundError if the event is deleted or is in another church."""
    event = await session.get(Event, event_id)
    if event is None or event.church_id != church_id or event.deleted_at is not None:
        raise NotFoundError(f"No event with event_id={event_id}")
    return event


def format_wall_clock(value: datetime, all_day: bool) -> str:
    return value.date().isoformat() if all_day else value.isoformat(timespec="minutes")


def build_staff_event(event: Event, time_zone: str, next_date: date | None) -> StaffEvent:
    schedule = build_schedule(event, time_zone)
    return StaffEvent(
        **dict(EventContent.model_validate(event)),
        start=format_wall_clock(event.local_start, event.all_day),
        end=format_wall_clock(event.local_end, event.all_day),
        version=event.version,
        next_occurrence=build_occurrence(schedule, next_date) if next_date else None,
    )


def build_staff_event_detail(event: Event, time_zone: str) -> StaffEventDetail:
    schedule = build_schedule(event, time_zone)
    today = get_local_today(time_zone)
    dates = [
        day
        for day in list_window_dates(schedule, get_local_month(time_zone))
        if get_local_end(schedule, day).date() >= today
    ]
    return StaffEventDetail(
        **dict(build_staff_event(event, time_zone, min(dates, default=None))),
        occurrences=[build_occurrence(schedule, day) for day in dates],
    )


async def list_upcoming_events(session: AsyncSession, church: Church) -> Page[StaffEvent]:
    """Return one page, soonest first. MAX_UPCOMING_EVENTS_PER_CHURCH bounds its size."""
    today = get_local_today(church.time_zone)
    entries = []
    for event in await session.scalars(select(Event).where(build_upcoming_filter(church))):
        schedule = build_schedule(event, church.time_zone)
        next_date = next(iterate_dates_since(schedule, today), today)
        entries.append((get_local_start(schedule, next_date), event.id, event))
    items = [
        build_staff_event(event, church.time_zone, next_start.date())
        for next_start, _, event in sorted(entries)
    ]
    return Page(items=items, next_cursor=None)


def build_past_sort_key(event: Event) -> str:
    assert event.last_date is not None
    return build_sort_key(datetime.combine(event.last_date, time(), UTC), event.id)


async def list_past_events(
    session: AsyncSession, church: Church, cursor: str | None
) -> Page[StaffEvent]:
    statement = (
        select(Event)
        .where(Event.church_id == church.id, Event.deleted_at.is_(None))
        .where(Event.last_date < get_local_today(church.time_zone))
        .order_by(Event.last_date.desc(), Event.id.desc())
        .limit(PAGE_SIZE + 1)
    )
    if cursor is not None:
        last_time, event_id = parse_sort_key(cursor)
        statement = statement.where(
            tuple_(Event.last_date, Event.id) < (last_time.date(), event_id)
        )

    events, next_cursor = split_page(
        (await session.scalars(statement)).all(), PAGE_SIZE, build_past_sort_key
    )
    items = [build_staff_event(event, church.time_zone, None) for event in events]
    return Page(items=items, next_cursor=next_cursor)
