"""Pure functions from an event's timing to its dates, instants and reminders."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from uuid import UUID

from dateutil.rrule import rrulestr

from belfry.core.clock import convert_to_utc
from belfry.events.models import Event, EventRow
from belfry.events.schemas import Reminder

ALL_DAY_REMINDER_TIME = time(9)
ONE_DAY = timedelta(days=1)


@dataclass(frozen=True)
class Schedule:
    """Every value that an event's occurrences depend on. It is hashable, to key their cache."""

    event_id: UUID
    time_zone: str
    local_start: datetime
    duration: timedelta
    all_day: bool
    recurrence: str | None
    cancelled_dates: frozenset[date]
    restored_dates: tuple[date, ...]
    reminder_minutes: int | None
    reminder_version: int


def build_schedule(event: Event | EventRow, time_zone: str) -> Schedule:
    return Schedule(
        event_id=event.id,
        time_zone=time_zone,
        local_start=event.local_start,
        duration=event.local_end - event.local_start,
        all_day=event.all_day,
        recurrence=event.recurrence,
        cancelled_dates=frozenset(event.cancelled_dates),
        restored_dates=tuple(event.restored_dates),
        reminder_minutes=event.reminder_minutes,
        reminder_version=event.reminder_version,
    )


def iterate_dates(first_date: date, recurrence: str | None) -> Iterator[date]:
    """Return the start date of each occurrence. Raise ValueError for an invalid UNTIL."""
    if recurrence is None:
        return iter([first_date])
    # The rule is expanded at midnight, so that a date in UNTIL includes that day's occurrence.
    rule = rrulestr(recurrence, dtstart=datetime.combine(first_date, time()))
    return (midnight.date() for midnight in rule)


def iterate_dates_since(schedule: Schedule, since: date) -> Iterator[date]:
    """Return the start date of each occurrence that ends on or after `since`."""
    start_dates = iterate_dates(schedule.local_start.date(), schedule.recurrence)
    return (day for day in start_dates if get_local_end(schedule, day).date() >= since)


def get_local_start(schedule: Schedule, day: date) -> datetime:
    return datetime.combine(day, schedule.local_start.time())


def get_local_end(schedule: Schedule, day: date) -> datetime:
    return get_local_start(schedule, day) + schedule.duration


def get_start(schedule: Schedule, day: date) -> datetime:
    return convert_to_utc(get_local_start(schedule, day), schedule.time_zone)


def get_end(schedule: Schedule, day: date) -> datetime:
    # A start that a daylight saving transition skips can move past the end.
    end = convert_to_utc(get_local_end(schedule, day), schedule.time_zone)
    return max(end, get_start(schedule, day))


def format_start(schedule: Schedule, day: date) -> str:
    return day.isoformat() if schedule.all_day else f"{get_start(schedule, day):%FT%TZ}"


def format_end(schedule: Schedule, day: date) -> str:
    if schedule.all_day:
        return get_local_end(schedule, day).date().isoformat()
    return f"{get_end(schedule, day):%FT%TZ}"


def get_push_expiry(schedule: Schedule, day: date) -> datetime:
    """Return the start or, for an all-day event, the end of its first day."""
    return get_start(schedule, day + ONE_DAY if schedule.all_day else day)


def build_reminder(schedule: Schedule, day: date) -> Reminder | None:
    if schedule.reminder_minutes is None or day in schedule.cancelled_dates:
        return None
    offset = timedelta(minutes=schedule.reminder_minutes)
    if schedule.all_day:
        local_time = datetime.combine(day - timedelta(days=offset.days), ALL_DAY_REMINDER_TIME)
        fire_at = convert_to_utc(local_time, schedule.time_zone)
    else:
        fire_at = get_start(schedule, day) - offset
    version = f"{schedule.reminder_version}.{schedule.restored_dates.count(day)}"
    key = f"reminder:{schedule.event_id}:{format_start(schedule, day)}:{version}"
    return Reminder(key=key, fire_at=fire_at)
