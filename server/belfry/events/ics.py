"""The public lists' events, as an RFC 5545 calendar."""

import asyncio
import re
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from functools import cache
from uuid import UUID
from zoneinfo import ZoneInfo

import icalendar
from sqlalchemy import select

from belfry.churches.models import Church
from belfry.core.database import Database
from belfry.core.schemas import MAX_YEAR, MIN_YEAR
from belfry.events.changes import SELECT_WINDOW_EVENTS, is_event_visible
from belfry.events.models import Event, EventRow
from belfry.events.occurrences import get_local_month, get_window_start, list_cancelled_dates
from belfry.events.schedule import (
    ONE_DAY,
    Schedule,
    build_schedule,
    get_end,
    get_local_end,
    get_local_start,
    get_start,
)
from belfry.subscriptions.access import get_reader_access

REFRESH_INTERVAL = timedelta(hours=6)
# RFC 5545 text may hold no control character but a tab and an escaped line feed.
CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f]")


def remove_control_characters(text: str) -> str:
    return CONTROL_CHARACTERS.sub("", text)


@cache
def build_time_zone_component(time_zone: str) -> icalendar.Timezone:
    return icalendar.Timezone.from_tzid(
        time_zone, first_date=date(MIN_YEAR, 1, 1), last_date=date(MAX_YEAR, 12, 31)
    )


def get_start_value(schedule: Schedule, day: date) -> date | datetime:
    if schedule.all_day:
        return day
    return get_local_start(schedule, day).replace(tzinfo=ZoneInfo(schedule.time_zone))


def build_rule(recurrence: str, schedule: Schedule) -> icalendar.vRecur:
    rule: icalendar.vRecur = icalendar.vRecur.from_ical(recurrence)
    if "UNTIL" in rule and not schedule.all_day:
        # Where DTSTART has a time zone, UNTIL must be a UTC time.
        rule["UNTIL"] = [get_start(schedule, rule["UNTIL"][0])]
    return rule


def build_component(
    row: EventRow, schedule: Schedule, day: date, *, is_cancelled: bool
) -> icalendar.Event:
    component = icalendar.Event()
    component.add("uid", str(row.id))
    component.add("dtstamp", row.updated_at)
    component.add("sequence", row.revision)
    component.add("status", "CANCELLED" if is_cancelled else "CONFIRMED")
    component.add("dtstart", get_start_value(schedule, day))
    local_end = get_local_end(schedule, day)
    if schedule.all_day:
        component.add("dtend", local_end.date() + ONE_DAY)
    elif get_end(schedule, day) > get_start(schedule, day):
        component.add("dtend", local_end.replace(tzinfo=ZoneInfo(schedule.time_zone)))

    # Some calendar apps ignore STATUS.
    summary = f"Cancelled: {row.title}" if is_cancelled else row.title
    texts = {"summary": summary, "location": row.location, "description": row.notes}
    for name, text in texts.items():
        if text:
            component.add(name, remove_control_characters(text))
    return component


def list_components(row: EventRow, schedule: Schedule) -> list[icalendar.Event]:
    """Return the event and, for a series, one override for each cancelled date."""
    first_date = schedule.local_start.date()
    cancelled_dates = list_cancelled_dates(schedule)
    if row.recurrence is None:
        return [build_component(row, schedule, first_date, is_cancelled=bool(cancelled_dates))]

    series = build_component(row, schedule, first_date, is_cancelled=False)
    series.add("rrule", build_rule(row.recurrence, schedule))
    components = [series]
    for day in cancelled_dates:
        override = build_component(row, schedule, day, is_cancelled=True)
        override.add("recurrence-id", get_start_value(schedule, day))
        components.append(override)
    return components


def serialize_calendar(church_name: str, time_zone: str, rows: Sequence[EventRow]) -> bytes:
    calendar = icalendar.Calendar()
    calendar.add("version", "2.0")
    calendar.add("prodid", "-//Belfry//Church calendar//EN")
    for name in ("name", "x-wr-calname"):
        calendar.add(name, icalendar.vText(remove_control_characters(church_name)))
    calendar.add(
        "refresh-interval", icalendar.vDuration(REFRESH_INTERVAL), parameters={"VALUE": "DURATION"}
    )
    calendar.add_component(build_time_zone_component(time_zone))
    for row in rows:
        for component in list_components(row, build_schedule(row, time_zone)):
            calendar.add_component(component)
    content: bytes = calendar.to_ical()
    return content


async def build_calendar_feed(database: Database, church_id: UUID) -> bytes:
    """Holds no connection while the calendar is serialized."""
    async with database.read_engine.connect() as connection:
        access = await get_reader_access(connection, church_id, device_id=None)
        name_result = await connection.execute(select(Church.name).where(Church.id == church_id))
        window_start = get_window_start(get_local_month(access.time_zone))
        rows = await connection.execute(
            SELECT_WINDOW_EVENTS.order_by(Event.local_start, Event.id),
            {"church_id": church_id, "window_start": window_start},
        )
    public_rows = [row for row in rows if is_event_visible(row, access)]
    return await asyncio.to_thread(
        serialize_calendar, name_result.scalar_one(), access.time_zone, public_rows
    )
